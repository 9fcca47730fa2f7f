package database_test

import (
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

const (
	insertTotal = `INSERT INTO sms_daily_totals (day, sent_count) VALUES ($1, 1)`
	countTotals = `SELECT count(*) FROM sms_daily_totals`
)

func TestQuerySeesQueuedStatements(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var actual int

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) (err error) {
		tx.Queue(insertTotal, "2030-01-01")
		actual, err = database.QueryValue[int](t.Context(), tx, countTotals)
		return err
	}))

	assert.Equal(t, 1, actual)
}

func TestStatementQueuedByCallbackIsCommitted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		tx.Queue(insertTotal, "2030-01-01").Exec(func(pgconn.CommandTag) error {
			tx.Queue(insertTotal, "2030-01-02")
			return nil
		})
		return nil
	}))

	assert.Equal(t, 2, testserver.QueryValue[int](server, countTotals))
}

func TestCallbackErrorRollsBack(t *testing.T) {
	t.Parallel()
	server, expected := testserver.Start(t), errors.New("refused")

	actual := database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		tx.Queue(insertTotal, "2030-01-01").Exec(func(pgconn.CommandTag) error { return expected })
		return nil
	})

	require.ErrorIs(t, actual, expected)
	assert.Zero(t, testserver.QueryValue[int](server, countTotals))
}

func TestFailedQueuedStatementFailsTheCommit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		tx.Queue(insertTotal, "2030-01-01")
		tx.Queue(insertTotal, "2030-01-01")
		return nil
	})

	assert.True(t, database.IsUniqueViolation(actual, "sms_daily_totals_pkey"), "error: %v", actual)
}

func TestIgnoredStatementErrorFailsTheCommit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		_, err := tx.Exec(t.Context(), `SELECT 1 / 0`)
		assert.Error(t, err)
		return nil
	})

	assert.ErrorIs(t, actual, pgx.ErrTxCommitRollback)
}
