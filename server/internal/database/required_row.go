package database

import (
	"context"
	"fmt"

	"floodlight/internal/apierror"
)

// GetRow scans the first row into a T, and returns the 404 for resource if there is none.
func GetRow[T any](ctx context.Context, q Querier, resource, sql string, arguments ...any) (T, error) {
	row, err := FindRow[T](ctx, q, sql, arguments...)
	return requireFound(resource, row, err)
}

// GetValue scans the only column of the first row, and returns the 404 for resource if there is none.
func GetValue[T any](ctx context.Context, q Querier, resource, sql string, arguments ...any) (T, error) {
	value, err := FindValue[T](ctx, q, sql, arguments...)
	return requireFound(resource, value, err)
}

func requireFound[T any](resource string, found *T, err error) (T, error) {
	if err != nil {
		return *new(T), fmt.Errorf("load the %s: %w", resource, err)
	}
	if found == nil {
		return *new(T), apierror.NotFound(resource)
	}
	return *found, nil
}
