// Package feed holds photo posts with their likes and comments, and forum activity, and lists both as
// a user's feed or timeline.
//
// A post's counters, likes and comments change under the lock of its feed_items row.
package feed

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
	"floodlight/internal/users"
)

// Service implements the feed, post, like and comment operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListFeed returns a page of the viewer's photo posts and of their friends' items, newest first.
func (s *Service) ListFeed(ctx context.Context, viewerID uuid.UUID, request pagination.Request) (pagination.Page[api.FeedItem], error) {
	return pagination.QueryNewestFirst[api.FeedItem](ctx, s.db, request, feedQuery, viewerID)
}

// ListTimeline returns a page of the photo posts and forum activity of userID, newest first.
func (s *Service) ListTimeline(ctx context.Context, viewerID, userID uuid.UUID, request pagination.Request) (pagination.Page[api.FeedItem], error) {
	if _, err := users.GetVisibleUser(ctx, s.db, viewerID, userID); err != nil {
		return pagination.Page[api.FeedItem]{}, err
	}
	return pagination.QueryNewestFirst[api.FeedItem](ctx, s.db, request, timelineQuery, viewerID, userID)
}
