package database

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"floodlight/internal/pubsub"
)

const maxTransactionAttempts = 4

// Tx is a transaction that buffers queued statements, user events and pub/sub messages.
type Tx struct {
	// Now is the time of everything that the transaction writes.
	Now time.Time

	connection *pgx.Conn
	queued     pgx.Batch
	events     []userEvent
	messages   []pubsub.Message
}

// PublishAfterCommit sends a wake-up about the entity id to every instance once the transaction has
// committed.
func (tx *Tx) PublishAfterCommit(subject string, id uuid.UUID) {
	tx.messages = append(tx.messages, pubsub.Message{Subject: subject, ID: id})
}

// RunTransaction runs work in a transaction, writes its buffered events last, commits, and then
// publishes. After a deadlock it runs work again, so work must have no other side effects.
//
// Take row locks with FOR NO KEY UPDATE, in this order: users rows by id; the parent (topic,
// conversation, room, game); its children; user_points rows by id.
func RunTransaction(ctx context.Context, db *DB, work func(tx *Tx) error) error {
	var err error
	for range maxTransactionAttempts {
		if err = attemptTransaction(ctx, db, work); !isDeadlock(err) {
			break
		}
	}
	return err
}

func attemptTransaction(ctx context.Context, db *DB, work func(tx *Tx) error) error {
	var tx *Tx
	// The pool closes a connection that is released inside a transaction, which also rolls it back.
	err := db.AcquireFunc(ctx, func(pooled *pgxpool.Conn) error {
		tx = &Tx{Now: db.Now(), connection: pooled.Conn()}
		tx.Queue(`BEGIN`)
		err := work(tx)
		if err == nil {
			err = tx.commit(ctx)
		}
		if err != nil {
			tx.rollBack(ctx)
		}
		return err
	})
	if err != nil {
		return err
	}
	for _, message := range tx.messages {
		db.bus.Publish(message)
	}
	return nil
}

func (tx *Tx) commit(ctx context.Context) error {
	// The callback of a queued statement can still append an event or refuse the transaction.
	if err := tx.SendQueued(ctx); err != nil {
		return err
	}
	tx.queueEvents()
	tx.Queue(`COMMIT`).Exec(func(result pgconn.CommandTag) error {
		if result.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return tx.SendQueued(ctx)
}

func (tx *Tx) rollBack(ctx context.Context) {
	if _, err := tx.connection.Exec(ctx, `ROLLBACK`); err != nil {
		slog.DebugContext(ctx, "rolling back failed", "error", err)
	}
}

func isDeadlock(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.DeadlockDetected
}
