package database

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"floodlight/internal/pubsub"
)

const maxTransactionAttempts = 4

// Tx is a transaction that buffers user events and pub/sub messages.
type Tx struct {
	pgx.Tx
	// Now is the time of everything that the transaction writes.
	Now time.Time

	events   []userEvent
	messages []pubsub.Message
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
	err := pgx.BeginFunc(ctx, db, func(transaction pgx.Tx) error {
		tx = &Tx{Tx: transaction, Now: db.Now()}
		if err := work(tx); err != nil {
			return err
		}
		return tx.writeEvents(ctx)
	})
	if err != nil {
		return err
	}
	for _, message := range tx.messages {
		db.bus.Publish(message)
	}
	return nil
}

func isDeadlock(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.DeadlockDetected
}
