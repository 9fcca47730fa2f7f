// Package consistency compares every stored total with the rows that it summarizes, for tests.
package consistency

import (
	"context"
	"fmt"

	"floodlight/internal/database"
)

// FindViolations describes each stored value that differs from its rows. Each check is one
// statement, so it is also valid while the server is taking writes.
func FindViolations(ctx context.Context, db *database.DB) ([]string, error) {
	var violations []string
	for _, check := range checks {
		found, err := database.QueryValues[string](ctx, db, `
			WITH parameters AS (SELECT $1::timestamptz AS now)
			SELECT format('%s of %s is %s, expected %s', $2::text, id, actual, expected)
			FROM (`+check.query+`) AS compared (id, actual, expected)
			WHERE actual IS DISTINCT FROM expected`, db.Now(), check.name)
		if err != nil {
			return nil, fmt.Errorf("check %s: %w", check.name, err)
		}
		violations = append(violations, found...)
	}
	return violations, nil
}
