package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Querier is a DB or a Tx.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// QueryRows scans every row into a T, matching columns to fields by name. A json column fills a
// nested struct or slice.
func QueryRows[T any](ctx context.Context, q Querier, sql string, arguments ...any) ([]T, error) {
	rows, err := q.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// QueryRow scans the first row into a T. No row is an error.
func QueryRow[T any](ctx context.Context, q Querier, sql string, arguments ...any) (T, error) {
	rows, err := q.Query(ctx, sql, arguments...)
	if err != nil {
		return *new(T), err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
}

// FindRow scans the first row into a T, and returns nil if there is none.
func FindRow[T any](ctx context.Context, q Querier, sql string, arguments ...any) (*T, error) {
	return allowNoRows(QueryRow[T](ctx, q, sql, arguments...))
}

// QueryValues scans the only column of every row.
func QueryValues[T any](ctx context.Context, q Querier, sql string, arguments ...any) ([]T, error) {
	rows, err := q.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// QueryValue scans the only column of the first row. No row is an error.
func QueryValue[T any](ctx context.Context, q Querier, sql string, arguments ...any) (T, error) {
	var value T
	err := q.QueryRow(ctx, sql, arguments...).Scan(&value)
	return value, err
}

// FindValue scans the only column of the first row, and returns nil if there is none.
func FindValue[T any](ctx context.Context, q Querier, sql string, arguments ...any) (*T, error) {
	return allowNoRows(QueryValue[T](ctx, q, sql, arguments...))
}

func allowNoRows[T any](value T, err error) (*T, error) {
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &value, nil
}
