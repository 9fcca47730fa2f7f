// Package trophies awards and lists trophies.
package trophies

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
)

// Award gives trophy to a user and notifies them. It does nothing if they already have it.
func Award(ctx context.Context, tx *database.Tx, userID uuid.UUID, trophy Trophy) error {
	id := uuid.New()
	result, err := tx.Exec(ctx, `
		INSERT INTO trophies (id, code, name, awarded_to, awarded_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (awarded_to, code) DO NOTHING`,
		id, trophy.Code, trophy.Name, userID, tx.Now)
	if err != nil {
		return fmt.Errorf("award trophy %s: %w", trophy.Code, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return notifications.Create(ctx, tx, notifications.Occurrence{
		Type:        api.NotificationTypeTrophy,
		SourceID:    id,
		TargetID:    id,
		TargetRoute: "/trophies",
		Subject:     trophy.Name,
		Preview:     trophy.Description,
	}, userID)
}
