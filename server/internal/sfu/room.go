package sfu

import (
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/pion/webrtc/v4"
)

// SlotCount is the number of voices in a room, and of tracks on a listener's connection.
const SlotCount = 10

// ErrNotPermitted means that the peer's permit does not cover the offered connection.
var ErrNotPermitted = errors.New("the peer has no permit for this connection")

// Permit allows a peer to listen. The zero value allows nothing more.
type Permit struct {
	CanPublish bool
	// SlotIndex is below SlotCount, and unique among the permits with CanPublish.
	SlotIndex int
	// PublishDeadline, unless zero, is the time from which no packet of the peer is forwarded.
	PublishDeadline time.Time
}

// Room is a set of peers that hear each other. It is safe for concurrent use.
type Room struct {
	relay *Relay
	slots [SlotCount]slot
	// connectedListeners is replaced, never modified, so a fan-out reads it without the mutex.
	connectedListeners atomic.Pointer[[]*listener]

	// mutex is taken before a slot's mutex.
	mutex      sync.Mutex
	permits    map[uuid.UUID]Permit
	listeners  map[uuid.UUID]*listener
	publishers map[uuid.UUID]*publisher
}

// NewRoom returns a room without permits.
func (r *Relay) NewRoom() *Room {
	room := &Room{relay: r, listeners: map[uuid.UUID]*listener{}, publishers: map[uuid.UUID]*publisher{}}
	room.connectedListeners.Store(&[]*listener{})
	for index := range room.slots {
		room.slots[index].index, room.slots[index].listeners = index, &room.connectedListeners
	}
	return room
}

// SetPermits replaces the permits, by peer id, and closes the connections that they do not cover.
// Once it returns, no further packet of a revoked publisher is forwarded. The room keeps the map.
func (r *Room) SetPermits(permits map[uuid.UUID]Permit) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.permits = permits
	for peerID, source := range r.publishers {
		if permit := permits[peerID]; permit.CanPublish && permit.SlotIndex == source.slot.index {
			source.slot.attachPublisher(source, permit.PublishDeadline)
		} else {
			r.removePublisher(source)
		}
	}
	for peerID, recipient := range r.listeners {
		if _, isPermitted := permits[peerID]; !isPermitted {
			r.removeListener(recipient)
		}
	}
}

// Close revokes all permits.
func (r *Room) Close() {
	r.SetPermits(nil)
}

// AddListener answers an offer of SlotCount recvonly audio sections. The new connection replaces
// the peer's previous listener connection.
func (r *Room) AddListener(peerID uuid.UUID, offer string) (answer string, err error) {
	if _, isPermitted := r.getPermit(peerID); !isPermitted {
		return "", ErrNotPermitted
	}
	opened, err := r.relay.openConnection(r.relay.listenerAPI)
	if err != nil {
		return "", err
	}
	recipient := &listener{connection: opened, peerID: peerID}
	recipient.OnConnectionStateChange(func(state webrtc.PeerConnectionState) { r.handleListenerState(recipient, state) })
	if answer, err = recipient.negotiate(offer); err == nil {
		err = r.registerListener(recipient)
	}
	if err != nil {
		recipient.closeInBackground()
		return "", err
	}
	return answer, nil
}

// AddPublisher answers an offer of one sendonly audio section. The new connection replaces the
// peer's previous publisher connection.
func (r *Room) AddPublisher(peerID uuid.UUID, offer string) (answer string, err error) {
	permit, _ := r.getPermit(peerID)
	if !permit.CanPublish {
		return "", ErrNotPermitted
	}
	opened, err := r.relay.openConnection(r.relay.publisherAPI)
	if err != nil {
		return "", err
	}
	source := &publisher{connection: opened, peerID: peerID, slot: &r.slots[permit.SlotIndex]}
	source.OnConnectionStateChange(func(state webrtc.PeerConnectionState) { r.handlePublisherState(source, state) })
	if answer, err = source.negotiate(offer); err == nil {
		err = r.registerPublisher(source)
	}
	if err != nil {
		source.closeInBackground()
		return "", err
	}
	return answer, nil
}

// ListActiveSlots returns the indexes of the slots with audible speech, in ascending order.
func (r *Room) ListActiveSlots() []int {
	var indexes []int
	for index := range r.slots {
		if r.slots[index].isActive() {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// HasConnections reports whether any peer is connected or connecting.
func (r *Room) HasConnections() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.listeners)+len(r.publishers) > 0
}

func (r *Room) getPermit(peerID uuid.UUID) (Permit, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	permit, isPermitted := r.permits[peerID]
	return permit, isPermitted
}

// registerListener checks the permit again, because it can change during negotiation.
func (r *Room) registerListener(recipient *listener) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if _, isPermitted := r.permits[recipient.peerID]; !isPermitted {
		return ErrNotPermitted
	}
	if previous, exists := r.listeners[recipient.peerID]; exists {
		r.removeListener(previous)
	}
	r.listeners[recipient.peerID] = recipient
	return nil
}

// registerPublisher checks the permit again, because it can change during negotiation.
func (r *Room) registerPublisher(source *publisher) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	permit := r.permits[source.peerID]
	if !permit.CanPublish || permit.SlotIndex != source.slot.index {
		return ErrNotPermitted
	}
	if previous, exists := r.publishers[source.peerID]; exists {
		r.removePublisher(previous)
	}
	r.publishers[source.peerID] = source
	source.slot.attachPublisher(source, permit.PublishDeadline)
	return nil
}

func (r *Room) handleListenerState(recipient *listener, state webrtc.PeerConnectionState) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.listeners[recipient.peerID] != recipient {
		return
	}
	connected := *r.connectedListeners.Load()
	if state == webrtc.PeerConnectionStateConnected && !slices.Contains(connected, recipient) {
		r.connectedListeners.Store(new(append(slices.Clone(connected), recipient)))
	} else if isTerminalState(state) {
		r.removeListener(recipient)
	}
}

func (r *Room) handlePublisherState(source *publisher, state webrtc.PeerConnectionState) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.publishers[source.peerID] == source && isTerminalState(state) {
		r.removePublisher(source)
	}
}

func (r *Room) removeListener(recipient *listener) {
	delete(r.listeners, recipient.peerID)
	remaining := slices.DeleteFunc(slices.Clone(*r.connectedListeners.Load()), func(other *listener) bool {
		return other == recipient
	})
	r.connectedListeners.Store(&remaining)
	recipient.closeInBackground()
}

func (r *Room) removePublisher(source *publisher) {
	delete(r.publishers, source.peerID)
	source.slot.detachPublisher(source)
	source.closeInBackground()
}
