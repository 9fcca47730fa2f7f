package faults_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/apiclient"
	"floodlight/dev/process"
	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

func TestOversizedFrameDisconnectsOnlyItsSender(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	load, otherUser := server.startWriteLoad(), server.createUser()
	socket, otherSocket := server.createUser().Connect(), otherUser.Connect()

	// The write fails if the server has already closed the socket.
	_ = socket.Conn.WriteJSON(strings.Repeat("x", 65<<10))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
	load.verifyOthersUnaffected(otherUser, otherSocket)
}

func TestFloodDisconnectsOnlyItsSender(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	load, otherUser := server.startWriteLoad(), server.createUser()
	socket, otherSocket := server.createUser().Connect(), otherUser.Connect()

	for range 1000 {
		// The write fails once the server has closed the socket.
		_ = socket.Conn.WriteJSON(api.PingMessage{Type: api.PingMessageTypePing})
	}

	assert.Equal(t, 4429, socket.ReadCloseCode())
	load.verifyOthersUnaffected(otherUser, otherSocket)
}

func TestOnlyClientThatStopsReadingIsDisconnected(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	metricsURL := cluster.enableMetrics()
	server := cluster.startInstance()
	load, user, otherUser := server.startWriteLoad(), server.createUser(), server.createUser()
	otherSocket := otherUser.Connect()
	load.appendLargeEvents(user)

	user.Resume(0)

	// Reading the socket to see that it is closed would unblock the server.
	cluster.waitForOpenSockets(metricsURL, 1)
	load.verifyOthersUnaffected(otherUser, otherSocket)
}

// verifyOthersUnaffected checks that user's socket still gets events and that no write has failed.
func (l *writeLoad) verifyOthersUnaffected(user *testserver.Client, socket *testserver.Socket) {
	expected := l.sendMessage(l.recipient, user, "Still there?")
	assert.Equal(l.t, []uuid.UUID{expected}, readMessageIDs(socket, 1))
	l.finishAndVerify()
	assert.Empty(l.t, l.failureCounts)
}

// appendLargeEvents gives user a backlog of 15 MB, which exceeds the kernel's socket buffers.
func (l *writeLoad) appendLargeEvents(user *testserver.Client) {
	messageID := l.sendMessage(l.recipient, user, strings.Repeat("🎉", 2000))
	require.NoError(l.t, database.RunTransaction(l.t.Context(), l.db, func(tx *database.Tx) error {
		for range 900 {
			tx.AppendEvent(user.ID, string(api.MessageChangedEventTypeMessageChanged), messageID)
		}
		return nil
	}))
}

// enableMetrics returns the URL at which the next instance that starts serves its metrics.
func (c *cluster) enableMetrics() string {
	address, err := process.FindFreeAddress()
	require.NoError(c.t, err)
	c.variables["METRICS_ADDRESS"] = address
	return "http://" + address
}

func (c *cluster) waitForOpenSockets(metricsURL string, expectedCount int) {
	expectedLine := fmt.Appendf(nil, "\nfloodlight_open_sockets %d\n", expectedCount)
	testserver.WaitUntil(c.t, fmt.Sprintf("%d sockets are open", expectedCount), func() bool {
		response, err := apiclient.Client{BaseURL: metricsURL}.Send(c.t.Context(), http.MethodGet, "/metrics", nil)
		require.NoError(c.t, err)
		return bytes.Contains(response.Body, expectedLine)
	})
}
