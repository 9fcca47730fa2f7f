package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestInvalidTokenClosesSocketWith4401(t *testing.T) {
	t.Parallel()

	err := readFirstMessage(t, testserver.Start(t).CreateAnonymousClient())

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

func TestSocketOverUserLimitIsClosedBeforeReady(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	sockets := openSocketsUpToLimit(user)

	err := readFirstMessage(t, user)

	assert.True(t, websocket.IsCloseError(err, 4409), "actual error: %v", err)
	for _, socket := range sockets {
		assert.Empty(t, socket.ReadUntilPong())
	}
}

func TestSocketLimitIsPerUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	openSocketsUpToLimit(server.CreateUser())

	assert.NoError(t, readFirstMessage(t, server.CreateUser()))
}

func TestClosedSocketDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	require.NoError(t, openSocketsUpToLimit(user)[0].Conn.Close())

	testserver.WaitUntil(t, "a new socket is accepted", func() bool { return readFirstMessage(t, user) == nil })
}

func openSocketsUpToLimit(user *testserver.Client) []*testserver.Socket {
	sockets := make([]*testserver.Socket, 20)
	for index := range sockets {
		sockets[index] = user.Connect()
	}
	return sockets
}

// readFirstMessage opens a socket and returns the error of its first read.
func readFirstMessage(t *testing.T, client *testserver.Client) error {
	connection, err := client.API.Dial(t.Context(), nil)
	require.NoError(t, err)
	defer connection.Close()
	_, _, err = connection.ReadMessage()
	return err
}
