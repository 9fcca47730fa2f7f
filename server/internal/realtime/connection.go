package realtime

import (
	"encoding/json"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Close codes. A client signs out after closeUnauthenticated and reconnects after any other.
const (
	closeUnauthenticated = 4401
	closeTooSlow         = 4408
	closeTooManySockets  = 4409
	closeTooManyMessages = 4429
)

const (
	maxQueuedFrames = 512
	writeTimeout    = 10 * time.Second
	closeTimeout    = time.Second
)

// Frame is an encoded server message. Encode it once to send it to many sockets.
type Frame []byte

// EncodeFrame encodes a member of the contract's ServerMessage.
func EncodeFrame(message any) Frame {
	encoded, err := json.Marshal(message)
	if err != nil {
		panic(fmt.Errorf("encode a %T: %w", message, err))
	}
	return encoded
}

// Connection is one authenticated socket. Its methods are safe for concurrent use and never block.
type Connection struct {
	// ID is unique across instances.
	ID      uuid.UUID
	Session httpserver.Session

	hub         *Hub
	socket      *websocket.Conn
	lastEventID atomic.Int64
	// channels is guarded by the hub's mutex.
	channels []api.Channel

	mutex           sync.Mutex
	queue           []Frame
	hasPendingEvent bool
	isWriting       bool
	isClosed        bool
	blockedUserIDs  []uuid.UUID
}

// Send queues a member of the contract's ServerMessage.
func (c *Connection) Send(message any) {
	c.SendFrame(EncodeFrame(message))
}

// SendFrame queues frame. A client that lets its queue fill up is disconnected.
func (c *Connection) SendFrame(frame Frame) {
	c.mutex.Lock()
	isFull := len(c.queue) >= maxQueuedFrames
	if !isFull {
		c.queue = append(c.queue, frame)
		c.startWriterLocked()
	}
	c.mutex.Unlock()
	if isFull {
		c.Close(closeTooSlow)
	}
}

// IsBlocked reports whether a block exists between this socket's user and userID.
func (c *Connection) IsBlocked(userID uuid.UUID) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Contains(c.blockedUserIDs, userID)
}

// Close sends a close frame with code and closes the socket, which ends the reader.
func (c *Connection) Close(code int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.isClosed {
		c.isClosed = true
		go c.hub.closeSocket(c.socket, code)
	}
}

func (h *Hub) closeSocket(socket *websocket.Conn, code int) {
	// Shutdown also fails the reads and queries in progress, which must not choose the code.
	if h.ctx.Err() != nil {
		code = websocket.CloseServiceRestart
	}
	// The peer may be gone; the socket is closed either way.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	socket.Close()
}

func (c *Connection) applyState(state connectionState) {
	c.mutex.Lock()
	c.blockedUserIDs = state.BlockedUserIDs
	c.mutex.Unlock()
	if state.LastEventID > c.lastEventID.Load() {
		c.scheduleEventDelivery()
	}
}

func (c *Connection) scheduleEventDelivery() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.hasPendingEvent = true
	c.startWriterLocked()
}

func (c *Connection) startWriterLocked() {
	if !c.isWriting && !c.isClosed {
		c.isWriting = true
		go c.runWriter()
	}
}

// runWriter writes until nothing is pending. At most one runs per connection.
func (c *Connection) runWriter() {
	for {
		c.mutex.Lock()
		frames, hasPendingEvent := c.queue, c.hasPendingEvent
		c.queue, c.hasPendingEvent = nil, false
		isIdle := c.isClosed || (len(frames) == 0 && !hasPendingEvent)
		c.isWriting = !isIdle
		c.mutex.Unlock()
		if isIdle {
			return
		}

		err := c.writeFrames(frames...)
		if err == nil && hasPendingEvent {
			err = c.deliverEvents()
		}
		if err != nil {
			c.Close(websocket.CloseTryAgainLater)
		}
	}
}

func (c *Connection) writeFrames(frames ...Frame) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	for _, frame := range frames {
		if err := c.socket.WriteMessage(websocket.TextMessage, frame); err != nil {
			return err
		}
	}
	return nil
}
