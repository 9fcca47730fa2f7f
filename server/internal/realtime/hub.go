// Package realtime serves the WebSocket: the durable user stream, transient channels, and the
// client messages that features handle. docs/realtime.md describes the protocol.
//
// Each connection has one reader goroutine, which runs message and channel handlers in order, and a
// writer goroutine that exists only while there is something to write. Features register handlers
// before Run. When Run's context ends, it closes every socket and waits for the readers.
package realtime

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/pubsub"
)

const (
	subjectAccessChanged = "user.access"
	subjectUserMessage   = "user.message"

	// refreshInterval bounds the delay that a lost wake-up causes.
	refreshInterval = 5 * time.Second
	// maxConnectionsPerUser covers several devices, and the sockets that they lose on a network change,
	// which stay open until heartbeatTimeout.
	maxConnectionsPerUser = 20
)

var openSocketCount = promauto.NewGauge(prometheus.GaugeOpts{
	Name: "floodlight_open_sockets",
	Help: "Number of authenticated WebSockets.",
})

type connectionSet map[*Connection]struct{}

// Hub holds the sockets of one instance.
type Hub struct {
	db           *database.DB
	bus          *pubsub.Bus
	authenticate httpserver.AuthenticateFunc

	eventLoaders    map[string]eventLoader
	messageHandlers map[string]messageHandler
	channelHandlers map[api.ChannelKind]ChannelHandler

	// ctx ends when the hub shuts down. Sockets outlive the requests that opened them.
	ctx        context.Context
	stop       context.CancelFunc
	goroutines sync.WaitGroup

	mutex           sync.RWMutex
	userConnections map[uuid.UUID]connectionSet
	subscribers     map[api.Channel]connectionSet
}

// NewHub returns a hub that accepts the tokens that authenticate accepts.
func NewHub(db *database.DB, bus *pubsub.Bus, authenticate httpserver.AuthenticateFunc) *Hub {
	hub := &Hub{
		db:              db,
		bus:             bus,
		authenticate:    authenticate,
		eventLoaders:    map[string]eventLoader{},
		messageHandlers: map[string]messageHandler{},
		channelHandlers: map[api.ChannelKind]ChannelHandler{},
		userConnections: map[uuid.UUID]connectionSet{},
		subscribers:     map[api.Channel]connectionSet{},
	}
	hub.ctx, hub.stop = context.WithCancel(context.Background())

	HandleMessage(hub, string(api.PingMessageTypePing), answerPing)
	HandleMessage(hub, string(api.SubscribeMessageTypeSubscribe), hub.handleSubscribe)
	HandleMessage(hub, string(api.UnsubscribeMessageTypeUnsubscribe), hub.handleUnsubscribe)

	bus.Subscribe(database.SubjectUserEvents, func(message pubsub.Message) {
		for _, connection := range hub.listUserConnections(message.ID) {
			connection.scheduleEventDelivery()
		}
	})
	bus.Subscribe(subjectUserMessage, func(message pubsub.Message) {
		for _, connection := range hub.listUserConnections(message.ID) {
			connection.SendFrame(Frame(message.Payload))
		}
	})
	bus.Subscribe(subjectAccessChanged, func(message pubsub.Message) {
		if connections := hub.listUserConnections(message.ID); len(connections) > 0 {
			go hub.refreshConnections(connections)
		}
	})
	return hub
}

// SendToUser sends a transient message to the user's sockets on every instance.
func (h *Hub) SendToUser(userID uuid.UUID, frame Frame) {
	h.bus.Publish(pubsub.Message{Subject: subjectUserMessage, ID: userID, Payload: json.RawMessage(frame)})
}

// Run refreshes the sockets until ctx is cancelled, then closes them with a reconnect code.
func (h *Hub) Run(ctx context.Context) error {
	ticker := time.NewTicker(refreshInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			h.refreshConnections(h.listConnections())
		case <-ctx.Done():
			h.mutex.Lock()
			h.stop()
			h.mutex.Unlock()
			h.goroutines.Wait()
			return nil
		}
	}
}

// startGoroutine runs work unless the hub has stopped, and reports whether it did.
func (h *Hub) startGoroutine(work func()) bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	if h.ctx.Err() != nil {
		return false
	}
	h.goroutines.Go(work)
	return true
}

// addConnection reports false if the user already has maxConnectionsPerUser on this instance. Closing
// the oldest instead would make the user's devices disconnect each other in a loop.
func (h *Hub) addConnection(connection *Connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.userConnections[connection.Session.UserID]) >= maxConnectionsPerUser {
		return false
	}
	addToSet(h.userConnections, connection.Session.UserID, connection)
	openSocketCount.Inc()
	return true
}

func (h *Hub) removeConnection(connection *Connection) {
	for _, channel := range connection.listChannels() {
		h.Unsubscribe(connection, channel)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	removeFromSet(h.userConnections, connection.Session.UserID, connection)
	openSocketCount.Dec()
}

func (h *Hub) listUserConnections(userID uuid.UUID) []*Connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return slices.Collect(maps.Keys(h.userConnections[userID]))
}

func (h *Hub) listConnections() []*Connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var connections []*Connection
	for _, set := range h.userConnections {
		connections = slices.AppendSeq(connections, maps.Keys(set))
	}
	return connections
}

func addToSet[Key comparable](sets map[Key]connectionSet, key Key, connection *Connection) {
	if sets[key] == nil {
		sets[key] = connectionSet{}
	}
	sets[key][connection] = struct{}{}
}

func removeFromSet[Key comparable](sets map[Key]connectionSet, key Key, connection *Connection) {
	delete(sets[key], connection)
	if len(sets[key]) == 0 {
		delete(sets, key)
	}
}
