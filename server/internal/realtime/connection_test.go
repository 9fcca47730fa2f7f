package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/pubsub"
)

func TestClientThatStopsReadingIsDisconnectedWithoutBlockingSender(t *testing.T) {
	hub := NewHub(nil, pubsub.NewLocalBus(), nil)
	stalled, _ := openConnection(t, hub)
	healthy, healthyClient := openConnection(t, hub)
	largeFrame := Frame(bytes.Repeat([]byte("x"), 64<<10))

	for range 4 * maxQueuedFrames {
		stalled.SendFrame(largeFrame)
	}
	healthy.SendFrame(Frame("delivered"))

	_, _, err := stalled.socket.ReadMessage()
	require.ErrorContains(t, err, "closed")
	_, actual, err := healthyClient.ReadMessage()
	require.NoError(t, err)
	assert.Equal(t, "delivered", string(actual))
}

func FuzzDispatchMessage(f *testing.F) {
	for _, seed := range []string{`{"type":"ping"}`, `{"type":"subscribe","channel":{"kind":"topic","id":"0b0e7c1e-6f0a-4d53-9a55-3f1f5a1c2d10"}}`, `{"type":"unsubscribe","channel":null}`, `[[[`} {
		f.Add([]byte(seed))
	}
	hub := NewHub(nil, pubsub.NewLocalBus(), nil)
	hub.HandleChannel(api.ChannelKindTopic, ChannelHandler{Authorize: func(context.Context, *Connection, api.ID) error { return nil }})

	f.Fuzz(func(t *testing.T, encoded []byte) {
		// isWriting keeps the answers in the queue.
		connection := &Connection{hub: hub, isWriting: true}
		defer hub.removeConnection(connection)

		hub.dispatchMessage(connection, encoded)

		for _, frame := range connection.queue {
			var answer api.FailureMessage
			require.NoError(t, json.Unmarshal(frame, &answer))
			assert.NotEqual(t, api.ErrorCodeInternal, answer.Error.Code)
		}
	})
}

// openConnection returns the server's and the client's end of a socket.
func openConnection(t *testing.T, hub *Hub) (*Connection, *websocket.Conn) {
	accepted := make(chan *websocket.Conn, 1)
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		socket, err := upgrader.Upgrade(w, r, nil)
		assert.NoError(t, err)
		accepted <- socket
	}))
	t.Cleanup(server.Close)
	client, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { client.Close() })
	return &Connection{hub: hub, socket: <-accepted}, client
}
