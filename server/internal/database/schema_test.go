package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/testserver"
)

// Deleting a row checks each foreign key to it. Without an index, each check reads a whole table.
func TestForeignKeysToDeletableRowsHaveAnIndex(t *testing.T) {
	t.Parallel()
	tablesWithoutDeletes := []string{"albums", "categories", "conversations", "games", "gift_codes", "replies", "reports", "rooms", "topics", "users"}

	unindexedKeys := testserver.QueryValue[[]string](testserver.Start(t), `
		SELECT array_agg(conname::text) FROM pg_constraint
		WHERE contype = 'f' AND confrelid::regclass::text <> ALL ($1) AND NOT EXISTS (
			SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL)`,
		tablesWithoutDeletes)

	assert.Empty(t, unindexedKeys)
}
