package database_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/database"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

func TestFailedTransactionWritesNoEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, expected := server.CreateUser(), errors.New("refused")

	actual := database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		users.NotifyAccountChanged(tx, user.ID)
		return expected
	})

	require.ErrorIs(t, actual, expected)
	assert.Zero(t, testserver.QueryValue[int](server, `SELECT count(*) FROM user_events`))
}

func TestEventsOfOneTransactionKeepTheirOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, other := server.CreateUser(), server.CreateUser()

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		tx.AppendEvent(user.ID, "first", user.ID)
		tx.AppendEvent(other.ID, "other", user.ID)
		tx.AppendEvent(user.ID, "second", user.ID)
		return nil
	}))

	actual := testserver.QueryValue[[]string](server, `SELECT array_agg(id || type ORDER BY id) FROM user_events WHERE user_id = $1`, user.ID)
	assert.Equal(t, []string{"1first", "2second"}, actual)
}

func TestDeadlockedTransactionIsRetried(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var firstLocksHeld sync.WaitGroup
	firstLocksHeld.Add(2)

	actual := testserver.RunConcurrently(2, func(index int) error {
		waitForOtherLock := sync.OnceFunc(func() {
			firstLocksHeld.Done()
			firstLocksHeld.Wait()
		})
		return database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
			if _, err := tx.Exec(t.Context(), `SELECT pg_advisory_xact_lock($1)`, index); err != nil {
				return err
			}
			waitForOtherLock()
			_, err := tx.Exec(t.Context(), `SELECT pg_advisory_xact_lock($1)`, 1-index)
			return err
		})
	})

	assert.Equal(t, []error{nil, nil}, actual)
}

func TestMigrateRefusesDirtyVersion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, err := server.DB.Exec(t.Context(), `UPDATE schema_migrations SET dirty = true`)
	require.NoError(t, err)

	assert.ErrorContains(t, database.Migrate(server.Config.DatabaseURL), "failed earlier")
}
