package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Queue adds a statement whose result the caller does not wait for. Consecutive queued statements
// share one round trip. They run in order, before the next Exec, Query or commit, which returns their
// error. A callback on the returned query can queue statements and append events, but cannot query.
func (tx *Tx) Queue(sql string, arguments ...any) *pgx.QueuedQuery {
	return tx.queued.Queue(sql, arguments...)
}

// SendQueued runs the queued statements, and those that their callbacks queue.
func (tx *Tx) SendQueued(ctx context.Context) error {
	for tx.queued.Len() > 0 {
		batch := tx.queued
		tx.queued = pgx.Batch{}
		if err := tx.connection.SendBatch(ctx, &batch).Close(); err != nil {
			return err
		}
	}
	return nil
}

// Exec implements Querier.
func (tx *Tx) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	if err := tx.SendQueued(ctx); err != nil {
		return pgconn.CommandTag{}, err
	}
	return tx.connection.Exec(ctx, sql, arguments...)
}

// Query implements Querier.
func (tx *Tx) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	if err := tx.SendQueued(ctx); err != nil {
		return nil, err
	}
	return tx.connection.Query(ctx, sql, arguments...)
}

// QueryRow implements Querier.
func (tx *Tx) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	if err := tx.SendQueued(ctx); err != nil {
		return failedRow{err}
	}
	return tx.connection.QueryRow(ctx, sql, arguments...)
}

type failedRow struct{ err error }

func (r failedRow) Scan(...any) error {
	return r.err
}
