// Package trophies awards and lists trophies.
package trophies

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
)

// Award gives trophy to a user and notifies them. It does nothing if they already have it.
func Award(tx *database.Tx, userID uuid.UUID, trophy Trophy) {
	id := uuid.New()
	tx.Queue(`
		INSERT INTO trophies (id, code, name, awarded_to, awarded_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (awarded_to, code) DO NOTHING`,
		id, trophy.Code, trophy.Name, userID, tx.Now,
	).Exec(func(result pgconn.CommandTag) error {
		if result.RowsAffected() > 0 {
			notifyOfTrophy(tx, userID, id, trophy)
		}
		return nil
	})
}

func notifyOfTrophy(tx *database.Tx, userID, trophyID uuid.UUID, trophy Trophy) {
	notifications.Create(tx, notifications.Occurrence{
		Type:        api.NotificationTypeTrophy,
		SourceID:    trophyID,
		TargetID:    trophyID,
		TargetRoute: "/trophies",
		Subject:     trophy.Name,
		Preview:     trophy.Description,
	}, userID)
}
