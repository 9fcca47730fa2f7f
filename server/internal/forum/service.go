// Package forum implements categories, topics, replies, polls, upvotes and highlights.
//
// A topic's row lock guards its counters, its poll and the sequence numbers of its replies. A post's
// row lock guards its upvotes and points. In every query that has a viewer, the viewer's id is $1,
// unless the query is paged.
package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// hiddenUserIDs selects the users whom a block hides from the viewer $1.
const hiddenUserIDs = `(SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)`

// Service implements the forum's rules.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// runAsUser is users.RunAsUser for work that has a result.
func runAsUser[Result any](ctx context.Context, db *database.DB, actorID uuid.UUID, work func(tx *database.Tx) (Result, error)) (Result, error) {
	var result Result
	err := users.RunAsUser(ctx, db, actorID, func(tx *database.Tx) (err error) {
		result, err = work(tx)
		return err
	})
	return result, err
}

// findRequiredRow returns the query's row, or the 404 for resource.
func findRequiredRow[Row any](ctx context.Context, q database.Querier, resource, sql string, arguments ...any) (Row, error) {
	row, err := database.FindRow[Row](ctx, q, sql, arguments...)
	if err != nil {
		return *new(Row), fmt.Errorf("load a %s: %w", resource, err)
	}
	if row == nil {
		return *new(Row), apierror.NotFound(resource)
	}
	return *row, nil
}
