package friends

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/notifications"
)

// EndFriendship deletes the friendship or pending request of two users, if there is one, with its
// notifications and popularity. The caller holds both users' locks. It sends no friendship event.
func EndFriendship(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) error {
	deleted, err := deletePair(ctx, tx, firstID, secondID)
	if err != nil {
		return fmt.Errorf("delete the friendship of %s and %s: %w", firstID, secondID, err)
	}
	for _, friendship := range deleted {
		for _, actorID := range []uuid.UUID{firstID, secondID} {
			if err := notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: actorID, ID: friendship.ID}); err != nil {
				return err
			}
		}
	}
	return removeCredits(ctx, tx, deleted)
}

// DeleteUserData deletes a user's friendships and requests, and the popularity that they gave. Their
// notifications are left to notifications.DeleteUserData.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	deleted, err := deleteUserPairs(ctx, tx, userID)
	if err != nil {
		return fmt.Errorf("delete the friendships of %s: %w", userID, err)
	}
	return removeCredits(ctx, tx, deleted)
}

func removeCredits(ctx context.Context, tx *database.Tx, deleted []deletedFriendship) error {
	var credits []leaderboard.Credit
	for _, friendship := range deleted {
		if friendship.WasAccepted {
			credits = append(credits, leaderboard.Credit{RecipientID: friendship.UserA, GiverID: friendship.UserB, GivenAt: friendship.UpdatedAt})
		}
	}
	return leaderboard.RemoveCredits(ctx, tx, leaderboard.KindFriendship, credits...)
}
