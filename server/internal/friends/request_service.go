package friends

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/notifications"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

const tenFriendsTrophyCount = 10

// SendRequest asks otherID to be a friend of actorID. If otherID has already asked, it accepts.
func (s *Service) SendRequest(ctx context.Context, actorID, otherID uuid.UUID) (api.Friendship, error) {
	return s.changeFriendship(ctx, actorID, otherID, func(tx *database.Tx, state api.FriendshipState) (api.FriendshipState, error) {
		switch state {
		case api.FriendshipStateNone:
			return api.FriendshipStateRequestSent, createRequest(ctx, tx, actorID, otherID)
		case api.FriendshipStateRequestReceived:
			return api.FriendshipStateFriends, acceptRequest(ctx, tx, actorID, otherID)
		default:
			return state, nil
		}
	})
}

// AcceptRequest accepts the request that otherID sent to actorID.
func (s *Service) AcceptRequest(ctx context.Context, actorID, otherID uuid.UUID) (api.Friendship, error) {
	return s.changeFriendship(ctx, actorID, otherID, func(tx *database.Tx, state api.FriendshipState) (api.FriendshipState, error) {
		switch state {
		case api.FriendshipStateRequestReceived:
			return api.FriendshipStateFriends, acceptRequest(ctx, tx, actorID, otherID)
		case api.FriendshipStateFriends:
			return state, nil
		default:
			return state, apierror.Conflict(api.ErrorCodeFriendRequestMissing, fmt.Sprintf("user %s has no pending request to the caller", otherID))
		}
	})
}

// DeleteRequest cancels or declines the pending request between actorID and otherID.
func (s *Service) DeleteRequest(ctx context.Context, actorID, otherID uuid.UUID) (api.Friendship, error) {
	return s.changeFriendship(ctx, actorID, otherID, func(tx *database.Tx, state api.FriendshipState) (api.FriendshipState, error) {
		if state == api.FriendshipStateFriends {
			return state, nil
		}
		return api.FriendshipStateNone, EndFriendship(ctx, tx, actorID, otherID)
	})
}

// RemoveFriend ends the friendship of actorID and otherID.
func (s *Service) RemoveFriend(ctx context.Context, actorID, otherID uuid.UUID) (api.Friendship, error) {
	return s.changeFriendship(ctx, actorID, otherID, func(tx *database.Tx, state api.FriendshipState) (api.FriendshipState, error) {
		if state != api.FriendshipStateFriends {
			return state, nil
		}
		return api.FriendshipStateNone, EndFriendship(ctx, tx, actorID, otherID)
	})
}

// transition acts on the current state, as the actor sees it, and returns the next one.
type transition func(tx *database.Tx, state api.FriendshipState) (api.FriendshipState, error)

// changeFriendship runs apply under both users' locks, and tells both users if the state changed.
func (s *Service) changeFriendship(ctx context.Context, actorID, otherID uuid.UUID, apply transition) (api.Friendship, error) {
	if actorID == otherID {
		return api.Friendship{}, apierror.InvalidField("userId", "is the caller's own id")
	}
	result := api.Friendship{UserID: otherID}
	err := users.RunWithVisibleUser(ctx, s.db, actorID, otherID, func(tx *database.Tx) error {
		current, err := listFriendships(ctx, tx, actorID, []uuid.UUID{otherID})
		if err != nil {
			return err
		}
		if result.State, err = apply(tx, current[0].State); err != nil {
			return err
		}
		if result.State != current[0].State {
			tx.AppendEvent(actorID, string(api.FriendshipChangedEventTypeFriendshipChanged), otherID)
			tx.AppendEvent(otherID, string(api.FriendshipChangedEventTypeFriendshipChanged), actorID)
		}
		return nil
	})
	return result, err
}

func createRequest(ctx context.Context, tx *database.Tx, requesterID, recipientID uuid.UUID) error {
	friendshipID, err := insertRequest(ctx, tx, requesterID, recipientID)
	if err != nil {
		return fmt.Errorf("insert a friend request to %s: %w", recipientID, err)
	}
	notifications.Create(tx, notifications.Occurrence{
		Type:        api.NotificationTypeFriendRequest,
		ActorID:     &requesterID,
		SourceID:    friendshipID,
		TargetID:    friendshipID,
		TargetRoute: "/friend-requests",
	}, recipientID)
	return nil
}

func acceptRequest(ctx context.Context, tx *database.Tx, recipientID, requesterID uuid.UUID) error {
	friendshipID, err := markAccepted(ctx, tx, recipientID, requesterID)
	if err != nil {
		return fmt.Errorf("accept the friend request of %s: %w", requesterID, err)
	}
	if err := notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: requesterID, ID: friendshipID}); err != nil {
		return err
	}
	notifications.Create(tx, notifications.Occurrence{
		Type:        api.NotificationTypeFriendAccepted,
		ActorID:     &recipientID,
		SourceID:    friendshipID,
		TargetID:    friendshipID,
		TargetRoute: "/users/" + recipientID.String(),
	}, requesterID)
	for _, userID := range []uuid.UUID{recipientID, requesterID} {
		if err := awardFriendTrophies(ctx, tx, userID); err != nil {
			return err
		}
	}
	return leaderboard.AddCredits(ctx, tx, leaderboard.KindFriendship,
		leaderboard.Credit{RecipientID: recipientID, GiverID: requesterID, GivenAt: tx.Now})
}

func awardFriendTrophies(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	trophies.Award(tx, userID, trophies.FirstFriend)
	friendCount, err := countFriends(ctx, tx, userID)
	if err != nil || friendCount < tenFriendsTrophyCount {
		return err
	}
	trophies.Award(tx, userID, trophies.TenFriends)
	return nil
}
