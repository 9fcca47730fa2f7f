package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

// UpdateEligibility follows a change of the user's status. A suspended or deleted user leaves the
// leaderboard, and what they gave stops counting; both return when a suspension ends.
//
// It makes every other score change wait, so call it last in the transaction.
func UpdateEligibility(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	var isEligible bool
	var suspendedUntil *time.Time
	err := tx.QueryRow(ctx, `
		SELECT status = 'active' OR coalesce(suspended_until <= $2, false), suspended_until
		FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID, tx.Now).Scan(&isEligible, &suspendedUntil)
	if err != nil {
		return fmt.Errorf("load the status of user %s: %w", userID, err)
	}
	if err := lockScores(ctx, tx); err != nil {
		return err
	}
	if isEligible {
		return includeUser(ctx, tx, userID)
	}
	return excludeUser(ctx, tx, userID, suspendedUntil)
}

// RecountScores rebuilds every score from the upvotes, likes and friendships.
func RecountScores(ctx context.Context, tx *database.Tx) error {
	if err := lockScores(ctx, tx); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM popularity_scores`); err != nil {
		return fmt.Errorf("delete the popularity scores: %w", err)
	}
	if err := changeScores(ctx, tx, 1, `SELECT * FROM popularity_credits`); err != nil {
		return err
	}
	return mergeHistogram(ctx, tx)
}

// lockScores waits for the transactions that have changed a score and blocks the others, so that
// a credit that is given or withdrawn during a recount is counted once. Reads continue.
func lockScores(ctx context.Context, tx *database.Tx) error {
	_, err := tx.Exec(ctx, `LOCK TABLE popularity_scores IN SHARE ROW EXCLUSIVE MODE`)
	return err
}

func excludeUser(ctx context.Context, tx *database.Tx, userID uuid.UUID, endsAt *time.Time) error {
	// This subtracts nothing if the user is excluded already.
	if err := changeScores(ctx, tx, -1, `SELECT * FROM popularity_credits WHERE giver_id = $3`, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		WITH own_scores AS (DELETE FROM popularity_scores WHERE user_id = $1)
		INSERT INTO leaderboard_exclusions (user_id, ends_at) VALUES ($1, $2)
		ON CONFLICT (user_id) DO UPDATE SET ends_at = $2`, userID, endsAt)
	return err
}

func includeUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, `DELETE FROM leaderboard_exclusions WHERE user_id = $1`, userID)
	if err != nil || result.RowsAffected() == 0 {
		return err
	}
	return changeScores(ctx, tx, 1, `
		SELECT * FROM popularity_credits WHERE giver_id = $3
		UNION ALL
		SELECT * FROM popularity_credits WHERE recipient_id = $3`, userID)
}
