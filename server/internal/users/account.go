// Package users owns the users table: accounts, profile setup, status and user search.
package users

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/points"
)

// Create inserts a user who has yet to complete profile setup.
func Create(ctx context.Context, tx *database.Tx, phone string) (uuid.UUID, error) {
	id := uuid.New()
	if _, err := tx.Exec(ctx, `INSERT INTO users (id, phone, created_at) VALUES ($1, $2, $3)`, id, phone, tx.Now); err != nil {
		return uuid.Nil, fmt.Errorf("insert a user: %w", err)
	}
	return id, points.OpenAccount(ctx, tx, id)
}

// GetAccount returns a user's own record.
func GetAccount(ctx context.Context, q database.Querier, userID uuid.UUID) (api.Account, error) {
	return database.QueryRow[api.Account](ctx, q, `
		SELECT id, coalesce(phone, '') AS phone, coalesce(username, '') AS username, display_name,
			avatar_url, about, mood, points, rank_tier, role, status,
			username IS NOT NULL AS is_profile_complete, created_at
		FROM users JOIN user_points ON user_id = id
		WHERE id = $1`, userID)
}

// NotifyAccountChanged sends the user's devices their account once tx commits.
func NotifyAccountChanged(tx *database.Tx, userID uuid.UUID) {
	tx.AppendEvent(userID, string(api.AccountChangedEventTypeAccountChanged), userID)
}

// SetProfileText replaces the text that a user shows on their profile.
func SetProfileText(ctx context.Context, tx *database.Tx, userID uuid.UUID, displayName, mood, about string) error {
	NotifyAccountChanged(tx, userID)
	_, err := tx.Exec(ctx, `UPDATE users SET display_name = $2, mood = $3, about = $4 WHERE id = $1`,
		userID, displayName, mood, about)
	return err
}

// SetAvatar makes one of the user's uploads their avatar. A nil imageID removes the avatar.
func SetAvatar(ctx context.Context, tx *database.Tx, userID uuid.UUID, imageID *uuid.UUID) error {
	var imageIDs []uuid.UUID
	if imageID != nil {
		imageIDs = append(imageIDs, *imageID)
	}
	if err := media.SetImages(ctx, tx, userID, media.Content{Type: media.ContentAvatar, ID: userID}, imageIDs); err != nil {
		return err
	}
	NotifyAccountChanged(tx, userID)
	_, err := tx.Exec(ctx, `UPDATE users SET avatar_url = (SELECT thumbnail_url FROM images WHERE id = $2) WHERE id = $1`,
		userID, imageID)
	return err
}

// SetRole changes a user's role.
func SetRole(ctx context.Context, tx *database.Tx, userID uuid.UUID, role api.UserRole) error {
	NotifyAccountChanged(tx, userID)
	_, err := tx.Exec(ctx, `UPDATE users SET role = $2 WHERE id = $1`, userID, role)
	return err
}

// Suspend suspends a user until the given time, or permanently if it is nil. It never shortens a
// suspension. The caller revokes their sessions.
func Suspend(ctx context.Context, tx *database.Tx, userID uuid.UUID, until *time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE users SET status = 'suspended', suspended_until = $2
		WHERE id = $1 AND (status = 'active' OR status = 'suspended' AND suspended_until < coalesce($2::timestamptz, 'infinity'))`,
		userID, until)
	return err
}

// LiftSuspension makes a suspended user active.
func LiftSuspension(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE users SET status = 'active', suspended_until = NULL WHERE id = $1 AND status = 'suspended'`, userID)
	return err
}

// Anonymize marks a user as deleted and erases everything in their row that identifies them.
func Anonymize(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := media.DetachImages(ctx, tx, media.ContentAvatar, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE users SET status = 'deleted', phone = NULL, username = NULL, display_name = '',
			avatar_url = NULL, about = '', mood = '', role = 'member', suspended_until = NULL
		WHERE id = $1`, userID)
	return err
}
