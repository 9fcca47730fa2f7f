package realtime_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/database"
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

func TestInvalidTokenClosesSocketWith4401(t *testing.T) {
	t.Parallel()
	connection, err := testserver.Start(t).CreateAnonymousClient().API.Dial(t.Context(), nil)
	require.NoError(t, err)
	defer connection.Close()

	_, _, err = connection.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, 4401), "actual error: %v", err)
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	socket, otherSocket := user.Connect(), server.SignIn(user).Connect()

	user.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, 4401, socket.ReadCloseCode())
	assert.Empty(t, otherSocket.ReadUntilPong())
}

func TestShutdownClosesSocketsWithReconnectCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateUser().Connect()

	server.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestMalformedMessageIsRefusedOnOpenSocket(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateUser().Connect()

	for _, message := range []string{`{`, `{"type":"unknown"}`, `{"type":"subscribe"}`, `{"type":"subscribe","channel":{"kind":"x","id":"y"}}`} {
		require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(message)))

		failure := testserver.ReadMessage[api.FailureMessage](socket, api.FailureMessageTypeFailure)
		assert.Equal(t, api.ErrorCodeInvalidRequest, failure.Error.Code, message)
	}
}

func TestFailureRepeatsLittleOfLongMessage(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateUser().Connect()

	socket.Send(map[string]string{"type": strings.Repeat("x", 60_000)})

	failure := testserver.ReadMessage[api.FailureMessage](socket, api.FailureMessageTypeFailure)
	assert.Len(t, failure.MessageType, 200)
}

func TestOversizedFrameDisconnectsOnlyItsSender(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket, otherSocket := server.CreateUser().Connect(), server.CreateUser().Connect()

	// The write fails if the server has already closed the socket.
	_ = socket.Conn.WriteJSON(strings.Repeat("x", 65<<10))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
	assert.Empty(t, otherSocket.ReadUntilPong())
}

func TestFloodDisconnectsOnlyItsSender(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket, otherSocket := server.CreateUser().Connect(), server.CreateUser().Connect()

	for range 400 {
		// The write fails once the server has closed the socket.
		_ = socket.Conn.WriteJSON(api.PingMessage{Type: api.PingMessageTypePing})
	}

	assert.Equal(t, 4429, socket.ReadCloseCode())
	assert.Empty(t, otherSocket.ReadUntilPong())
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
