package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

const (
	// maxMessageBytes holds a WebRTC offer with ten transceivers several times over.
	maxMessageBytes       = 64 << 10
	authenticationTimeout = 10 * time.Second
	heartbeatTimeout      = 60 * time.Second
	handlerTimeout        = 10 * time.Second
	messagesPerSecond     = 30
	messageBurst          = 100
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferSize: 4096,
	WriteBufferPool: &sync.Pool{},
	// A socket authenticates with a token, never a cookie, so its origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeHTTP upgrades the request. It returns at once, which frees the HTTP server's buffers.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	socket.SetReadLimit(maxMessageBytes)
	if !h.startGoroutine(func() { h.serveSocket(socket) }) {
		h.closeSocket(socket, websocket.CloseServiceRestart)
	}
}

func (h *Hub) serveSocket(socket *websocket.Conn) {
	cancelShutdownClose := context.AfterFunc(h.ctx, func() { h.closeSocket(socket, websocket.CloseServiceRestart) })
	defer cancelShutdownClose()

	connection, err := h.acceptConnection(socket)
	if _, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
		h.closeSocket(socket, closeUnauthenticated)
		return
	}
	if err != nil {
		h.closeSocket(socket, websocket.CloseTryAgainLater)
		return
	}

	if !h.addConnection(connection) {
		h.closeSocket(socket, closeTooManySockets)
		return
	}
	defer h.removeConnection(connection)
	// This writes the ready message, and any event that committed before addConnection.
	connection.scheduleEventDelivery()
	connection.Close(h.readMessages(connection))
}

// acceptConnection reads the authenticate message. It queues the ready message without writing it,
// because a client resets its reconnect delay on receiving one.
func (h *Hub) acceptConnection(socket *websocket.Conn) (*Connection, error) {
	encoded, err := readMessage(socket, authenticationTimeout)
	if err != nil {
		return nil, err
	}
	var request api.AuthenticateMessage
	if json.Unmarshal(encoded, &request) != nil || !request.Type.Valid() {
		return nil, apierror.Unauthenticated()
	}

	ctx, cancel := context.WithTimeout(h.ctx, handlerTimeout)
	defer cancel()
	session, err := h.authenticate(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	states, err := h.loadConnectionStates(ctx, []uuid.UUID{session.ID})
	if err != nil {
		return nil, err
	}
	if len(states) == 0 || !session.IsProfileComplete {
		return nil, apierror.Unauthenticated()
	}
	ready, err := h.planResumption(ctx, session.UserID, request.LastEventID, states[0].LastEventID)
	if err != nil {
		return nil, err
	}

	connection := &Connection{
		ID: uuid.New(), Session: session, hub: h, socket: socket,
		queue: []Frame{EncodeFrame(ready)}, blockedUserIDs: states[0].BlockedUserIDs,
	}
	connection.lastEventID.Store(ready.LastEventID)
	return connection, nil
}

// readMessages handles client messages until the socket must close, and returns the close code.
func (h *Hub) readMessages(connection *Connection) int {
	limiter := rate.NewLimiter(messagesPerSecond, messageBurst)
	for {
		encoded, err := readMessage(connection.socket, heartbeatTimeout)
		if errors.Is(err, websocket.ErrReadLimit) {
			discardInput(connection.socket)
			return websocket.CloseMessageTooBig
		}
		if err != nil {
			return websocket.CloseGoingAway
		}
		if !limiter.Allow() {
			discardInput(connection.socket)
			return closeTooManyMessages
		}
		h.dispatchMessage(connection, encoded)
	}
}

// discardInput reads for closeTimeout. Closing a socket with unread input resets the connection, and
// the client can then lose the close frame with its code.
func discardInput(socket *websocket.Conn) {
	if socket.SetReadDeadline(time.Now().Add(closeTimeout)) == nil {
		// It ends with the deadline's error, or when the client closes.
		_, _ = io.Copy(io.Discard, socket.NetConn())
	}
}

func readMessage(socket *websocket.Conn, timeout time.Duration) ([]byte, error) {
	if err := socket.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return nil, err
	}
	_, encoded, err := socket.ReadMessage()
	return encoded, err
}
