// Package friends holds friend requests and friendships, and suggests new friends.
//
// Every change of a pair's row happens under the locks of both users' rows.
package friends

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
	"floodlight/internal/realtime"
	"floodlight/internal/users"
)

// Service implements the friendship operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// RegisterEvents registers the loader of the friendship event.
func (s *Service) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleEvent(hub, string(api.FriendshipChangedEventTypeFriendshipChanged), s.loadChangedEvent)
}

// ListFriendships returns how viewerID is related to each of userIDs.
func (s *Service) ListFriendships(ctx context.Context, viewerID uuid.UUID, userIDs []uuid.UUID) ([]api.Friendship, error) {
	return listFriendships(ctx, s.db, viewerID, userIDs)
}

// ListFriends returns a page of the friends of userID that viewerID can see, latest first.
func (s *Service) ListFriends(ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request) (api.FriendPage, error) {
	if _, err := users.GetVisibleUser(ctx, s.db, viewerID, userID); err != nil {
		return api.FriendPage{}, err
	}
	return listFriends(ctx, s.db, viewerID, userID, request)
}

// ListRequests returns a page of the pending requests that userID has received or sent, newest first.
func (s *Service) ListRequests(ctx context.Context, userID uuid.UUID, direction api.FriendRequestDirection, request pagination.Request) (pagination.Page[api.FriendRequest], error) {
	return listRequests(ctx, s.db, userID, direction, request)
}

// CountReceivedRequests returns the number of requests that wait for the answer of userID.
func (s *Service) CountReceivedRequests(ctx context.Context, userID uuid.UUID) (int, error) {
	return countReceivedRequests(ctx, s.db, userID)
}

// ListSuggestions returns users whom userID could add: friends of friends, then active users.
func (s *Service) ListSuggestions(ctx context.Context, userID uuid.UUID) ([]api.FriendSuggestion, error) {
	return listSuggestions(ctx, s.db, userID, s.db.Now())
}

func (s *Service) loadChangedEvent(ctx context.Context, viewerID, otherID uuid.UUID) (*api.FriendshipChangedEvent, error) {
	friendships, err := listFriendships(ctx, s.db, viewerID, []uuid.UUID{otherID})
	if err != nil {
		return nil, err
	}
	return &api.FriendshipChangedEvent{Type: api.FriendshipChangedEventTypeFriendshipChanged, Friendship: friendships[0]}, nil
}
