package realtime_test

import (
	"context"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/pubsub"
	"floodlight/internal/realtime"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

func TestEventReachesEveryDeviceOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	sockets := []*testserver.Socket{user.Connect(), server.StartInstance().SignIn(user).Connect()}

	appendEvents(server, user, 1)

	for _, socket := range sockets {
		assert.Equal(t, []int64{1}, readEventIDs(socket, 1))
	}
}

func TestEventArrivesWhenWakeUpIsLost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	unreachable := server.StartInstance(func(settings *config.Config) { settings.RedisURL = "unix://" + t.TempDir() + "/missing" })
	socket := unreachable.SignIn(user).Connect()
	socket.ReadUntilPong()

	appendEvents(server, user, 1)

	assert.Equal(t, []int64{1}, readEventIDs(socket, 1))
}

func TestResumeSendsOnlyLaterEvents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	appendEvents(server, user, 4)

	assert.Equal(t, []int64{3, 4}, readEventIDs(user.Resume(2), 2))
}

func TestResumeSendsBacklogOfSeveralBatches(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	appendEvents(server, user, 250)

	actual := readEventIDs(user.Resume(0), 250)

	assert.IsIncreasing(t, actual)
	assert.EqualValues(t, 250, actual[249])
}

func TestResumePastRetentionRequiresReload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	appendEvents(server, user, 2)
	server.Clock.Advance(8 * 24 * time.Hour)
	testserver.WaitUntil(t, "user_events is empty", func() bool {
		return testserver.QueryValue[int](server, `SELECT count(*) FROM user_events`) == 0
	})

	ready := user.Resume(1).Ready

	assert.True(t, ready.IsReloadRequired)
	assert.EqualValues(t, 2, ready.LastEventID)
}

func TestResumeAheadOfStreamRequiresReload(t *testing.T) {
	t.Parallel()

	assert.True(t, testserver.Start(t).CreateUser().Resume(7).Ready.IsReloadRequired)
}

func TestContentIsLoadedOncePerBatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	appendEvents(server, user, 250)
	client, loadCount := startLoadCountingHub(t, server, user)

	readEventIDs(client.Resume(0), 250)

	assert.EqualValues(t, 3, loadCount.Load(), "250 events about one entity are 3 batches")
}

// startLoadCountingHub serves user's stream from a second hub, whose loader counts its calls.
func startLoadCountingHub(t *testing.T, server *testserver.Server, user *testserver.Client) (*testserver.Client, *atomic.Int64) {
	sessionID := testserver.QueryValue[uuid.UUID](server, `SELECT id FROM sessions WHERE user_id = $1`, user.ID)
	hub := realtime.NewHub(server.DB, pubsub.NewLocalBus(), func(context.Context, string) (httpserver.Session, error) {
		return httpserver.Session{ID: sessionID, UserID: user.ID, IsProfileComplete: true}, nil
	})
	var loadCount atomic.Int64
	event := api.AccountChangedEvent{Type: api.AccountChangedEventTypeAccountChanged, Account: user.Account}
	realtime.HandleEvent(hub, string(event.Type), func(context.Context, uuid.UUID, uuid.UUID) (*api.AccountChangedEvent, error) {
		loadCount.Add(1)
		return &event, nil
	})
	hubServer := httptest.NewServer(hub)
	t.Cleanup(hubServer.Close)
	return testserver.NewClient(t, hubServer.URL, api.Session{}), &loadCount
}

func appendEvents(server *testserver.Server, user *testserver.Client, count int) {
	server.RunTransaction(func(_ context.Context, tx *database.Tx) error {
		for range count {
			users.NotifyAccountChanged(tx, user.ID)
		}
		return nil
	})
}

func readEventIDs(socket *testserver.Socket, count int) []int64 {
	var ids []int64
	for range count {
		ids = append(ids, testserver.ReadMessage[api.EventMessage](socket, api.EventMessageTypeEvent).ID)
	}
	return ids
}
