package app

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

func deleteAccount(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := auth.RevokeSessions(ctx, tx, userID); err != nil {
		return err
	}
	return users.Anonymize(ctx, tx, userID)
}
