package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/testserver"
)

func TestPruningDeletesSeveralBatchesInOneRun(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO user_events (user_id, id, type, entity_id, created_at)
			SELECT $1, id, 'account.changed', $1, $2 FROM generate_series(1, 25000) AS id`, uuid.New(), tx.Now)
		return err
	})

	server.Clock.Advance(7 * 24 * time.Hour)

	testserver.WaitUntil(t, "no event remains", func() bool {
		return !testserver.QueryValue[bool](server, `SELECT EXISTS (SELECT FROM user_events)`)
	})
}

func TestHangingPushGatewayDelaysNoDeadline(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	user.JoinGameQueue()
	server.Push.IsHanging.Store(true)
	server.RunTransaction(func(_ context.Context, tx *database.Tx) error {
		for range 40 {
			occurrence := notifications.Occurrence{Type: api.NotificationTypeTrophy, SourceID: uuid.New(), TargetID: uuid.New()}
			notifications.Create(tx, occurrence, user.ID)
		}
		return nil
	})
	testserver.WaitUntil(t, "a push hangs", server.Push.HasHung.Load)

	server.Clock.Advance(10 * time.Minute)

	testserver.WaitUntil(t, "the job ends the wait in the game queue", func() bool {
		return testserver.QueryValue[bool](server, `SELECT expires_at IS NULL FROM game_queue_entries`)
	})
}
