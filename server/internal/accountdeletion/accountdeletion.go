// Package accountdeletion removes a user from every feature.
package accountdeletion

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/albums"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/forum"
	"floodlight/internal/friends"
	"floodlight/internal/games"
	"floodlight/internal/leaderboard"
	"floodlight/internal/media"
	"floodlight/internal/messages"
	"floodlight/internal/notifications"
	"floodlight/internal/profiles"
	"floodlight/internal/rooms"
	"floodlight/internal/users"
)

// DeleteAccount erases a user whose row the caller has locked. Their topics, replies, photo posts and
// comments stay, with a deleted author. Open reports keep their snapshots.
func DeleteAccount(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return users.RunSteps(ctx, tx, userID,
		auth.RevokeSessions,
		rooms.DeleteUserData,
		games.WithdrawUser,
		messages.DeleteUserData,
		forum.DeleteUserData,
		feed.DeleteUserData,
		albums.DeleteUserData,
		friends.DeleteUserData,
		profiles.DeleteVisits,
		// The steps above can create notifications.
		notifications.DeleteUserData,
		media.DeleteUnattachedUploads,
		users.Anonymize,
		// This step reads the new status.
		leaderboard.UpdateEligibility,
	)
}
