package users

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// RunAsUser runs work in a transaction that first locks the actor's row and checks that the actor is
// still active. It serializes one user's writes, so a replayed request cannot race its original.
func RunAsUser(ctx context.Context, db *database.DB, actorID uuid.UUID, work func(tx *database.Tx) error) error {
	return database.RunTransaction(ctx, db, func(tx *database.Tx) error {
		if err := LockUsers(ctx, tx, actorID); err != nil {
			return err
		}
		return work(tx)
	})
}

// RunAsUserForResult is RunAsUser for work that has a result.
func RunAsUserForResult[Result any](ctx context.Context, db *database.DB, actorID uuid.UUID, work func(tx *database.Tx) (Result, error)) (Result, error) {
	var result Result
	err := RunAsUser(ctx, db, actorID, func(tx *database.Tx) (err error) {
		result, err = work(tx)
		return err
	})
	return result, err
}

// RunWithVisibleUser is RunAsUser for work that also locks another user, so that neither a block nor
// that user's deletion can commit meanwhile. It returns a 404 unless the actor can see that user.
func RunWithVisibleUser(ctx context.Context, db *database.DB, actorID, otherID uuid.UUID, work func(tx *database.Tx) error) error {
	return database.RunTransaction(ctx, db, func(tx *database.Tx) error {
		if err := LockUsers(ctx, tx, actorID, otherID); err != nil {
			return err
		}
		if _, err := GetVisibleUser(ctx, tx, actorID, otherID); err != nil {
			return err
		}
		return work(tx)
	})
}

// LockUsers locks the rows of the actor and the others in id order, and checks that the actor is
// still active. It must be the transaction's first lock.
func LockUsers(ctx context.Context, tx *database.Tx, actorID uuid.UUID, otherIDs ...uuid.UUID) error {
	// Queued, so that it shares the round trip of BEGIN.
	tx.Queue(`
		WITH locked AS MATERIALIZED (SELECT id, status FROM users WHERE id = ANY($2) ORDER BY id FOR NO KEY UPDATE)
		SELECT count(*) > 0 FROM locked WHERE id = $1 AND status = 'active'`,
		actorID, append([]uuid.UUID{actorID}, otherIDs...),
	).QueryRow(func(row pgx.Row) error {
		var isActive bool
		if err := row.Scan(&isActive); err != nil || isActive {
			return err
		}
		return apierror.Unauthenticated()
	})
	return tx.SendQueued(ctx)
}

// RunSteps applies steps of other packages to one user, in order, and stops at the first error.
func RunSteps(ctx context.Context, tx *database.Tx, userID uuid.UUID, steps ...func(context.Context, *database.Tx, uuid.UUID) error) error {
	for _, step := range steps {
		if err := step(ctx, tx, userID); err != nil {
			return err
		}
	}
	return nil
}

// GetVisibleUser returns userID's summary, or a 404 if that user is deleted, has no profile yet, or
// is hidden from viewerID by a block.
func GetVisibleUser(ctx context.Context, q database.Querier, viewerID, userID uuid.UUID) (api.UserSummary, error) {
	return database.GetValue[api.UserSummary](ctx, q, "user", `
		SELECT summary FROM users JOIN user_summaries USING (id)
		WHERE id = $2 AND username IS NOT NULL
			AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $1 AND hidden_id = $2)`,
		viewerID, userID)
}
