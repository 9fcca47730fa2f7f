package testserver

import (
	"encoding/json"
	"errors"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
)

// Socket is an authenticated WebSocket. One goroutine at a time may read it, and one may write it.
type Socket struct {
	Ready api.ReadyMessage
	// LastEventID is the id of the last event that was read.
	LastEventID int64
	Conn        *websocket.Conn
	t           testing.TB
}

// Connect opens a socket that receives new events.
func (c *Client) Connect() *Socket {
	c.t.Helper()
	return c.openSocket(nil)
}

// Resume opens a socket that receives the events after lastEventID.
func (c *Client) Resume(lastEventID int64) *Socket {
	c.t.Helper()
	return c.openSocket(&lastEventID)
}

func (c *Client) openSocket(lastEventID *int64) *Socket {
	c.t.Helper()
	connection, err := c.API.Dial(c.t.Context(), lastEventID)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	socket := &Socket{Conn: connection, t: c.t}
	socket.Ready = ReadMessage[api.ReadyMessage](socket, api.ReadyMessageTypeReady)
	socket.LastEventID = socket.Ready.LastEventID
	return socket
}

// Send writes a client message.
func (s *Socket) Send(message any) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.WriteJSON(message))
}

// Subscribe sends a subscribe message.
func (s *Socket) Subscribe(kind api.ChannelKind, id api.ID) {
	s.t.Helper()
	s.Send(api.SubscribeMessage{Type: api.SubscribeMessageTypeSubscribe, Channel: api.Channel{Kind: kind, ID: id}})
}

// ReadFrame returns the next server message and its type.
func (s *Socket) ReadFrame() (messageType string, encoded []byte) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(Timeout)))
	_, encoded, err := s.Conn.ReadMessage()
	require.NoError(s.t, err)
	require.NoError(s.t, validateServerMessage(encoded), "message: %s", encoded)

	messageType = decodeJSON[typedMessage](s.t, encoded).Type
	if messageType == string(api.EventMessageTypeEvent) {
		s.LastEventID = decodeJSON[api.EventMessage](s.t, encoded).ID
	}
	return messageType, encoded
}

// ReadUntilPong pings, and returns the messages before the pong. The server has then handled
// everything that this socket sent earlier.
func (s *Socket) ReadUntilPong() []string {
	s.t.Helper()
	s.Send(api.PingMessage{Type: api.PingMessageTypePing})
	var messages []string
	for {
		messageType, encoded := s.ReadFrame()
		if messageType == string(api.PongMessageTypePong) {
			return messages
		}
		messages = append(messages, string(encoded))
	}
}

// ReadCloseCode discards messages until the server closes the socket, and returns its code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(Timeout)))
	for {
		if _, _, err := s.Conn.ReadMessage(); err != nil {
			closeError, ok := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, ok, "expected a close frame, actual error: %v", err)
			return closeError.Code
		}
	}
}

// ReadMessage discards messages until one of messageType arrives.
func ReadMessage[Message any, Type ~string](socket *Socket, messageType Type) Message {
	socket.t.Helper()
	for {
		if actualType, encoded := socket.ReadFrame(); actualType == string(messageType) {
			return decodeJSON[Message](socket.t, encoded)
		}
	}
}

// ReadEvent discards messages until a user event of eventType arrives.
func ReadEvent[Event any, Type ~string](socket *Socket, eventType Type) Event {
	socket.t.Helper()
	for {
		content := ReadMessage[api.EventMessage](socket, api.EventMessageTypeEvent).Event
		if decodeJSON[typedMessage](socket.t, content).Type == string(eventType) {
			return decodeJSON[Event](socket.t, content)
		}
	}
}

type typedMessage struct {
	Type string `json:"type"`
}

func decodeJSON[Value any](t testing.TB, encoded []byte) Value {
	t.Helper()
	var value Value
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}
