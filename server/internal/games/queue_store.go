package games

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// queueEntry is a row of game_queue_entries. The zero value stands for a user who never joined.
type queueEntry struct {
	RequestID uuid.UUID
	Type      api.GameType
	JoinedAt  time.Time
	ExpiresAt *time.Time
	GameID    *uuid.UUID
}

func (e queueEntry) describe(now time.Time) api.GameQueueStatus {
	if e.ExpiresAt == nil || !now.Before(*e.ExpiresAt) {
		return api.GameQueueStatus{GameID: e.GameID}
	}
	return api.GameQueueStatus{Entry: &api.GameQueueEntry{Type: e.Type, JoinedAt: e.JoinedAt, ExpiresAt: *e.ExpiresAt}}
}

func loadQueueEntry(ctx context.Context, q database.Querier, userID uuid.UUID) (queueEntry, error) {
	entry, err := database.FindRow[queueEntry](ctx, q,
		`SELECT request_id, type, joined_at, expires_at, game_id FROM game_queue_entries WHERE user_id = $1`, userID)
	if entry == nil {
		return queueEntry{}, err
	}
	return *entry, nil
}

func saveQueueEntry(ctx context.Context, tx *database.Tx, userID uuid.UUID, entry queueEntry) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO game_queue_entries (user_id, request_id, type, joined_at, expires_at, game_id)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (user_id) DO UPDATE SET request_id = $2, type = $3, joined_at = $4, expires_at = $5, game_id = $6`,
		userID, entry.RequestID, entry.Type, entry.JoinedAt, entry.ExpiresAt, entry.GameID)
	if err != nil {
		return fmt.Errorf("save the queue entry of user %s: %w", userID, err)
	}
	announceQueueEntry(tx, userID)
	return nil
}

// lockQueue serializes joins. Without it, two users who join an empty queue at once would both wait.
func lockQueue(ctx context.Context, tx *database.Tx) error {
	_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock('game_queue_entries'::regclass::oid::bigint)`)
	return err
}

// lockLongestWaiting returns the user who has waited longest and may play userID, or nil.
func lockLongestWaiting(ctx context.Context, tx *database.Tx, userID uuid.UUID, gameType api.GameType) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, tx, `
		SELECT user_id FROM game_queue_entries
		WHERE type = $2 AND expires_at > $3 AND user_id <> $1
			AND user_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)
		ORDER BY expires_at LIMIT 1 FOR NO KEY UPDATE`, userID, gameType, tx.Now)
}

// endWait takes a waiting user out of the queue. gameID is nil unless the user was paired.
func endWait(ctx context.Context, tx *database.Tx, userID uuid.UUID, gameID *uuid.UUID) error {
	result, err := tx.Exec(ctx,
		`UPDATE game_queue_entries SET expires_at = NULL, game_id = $2 WHERE user_id = $1 AND expires_at IS NOT NULL`, userID, gameID)
	if result.RowsAffected() > 0 {
		announceQueueEntry(tx, userID)
	}
	return err
}

func announceQueueEntry(tx *database.Tx, userID uuid.UUID) {
	tx.AppendEvent(userID, string(api.GameQueueChangedEventTypeGameQueueChanged), userID)
}
