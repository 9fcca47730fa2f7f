package rooms

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"floodlight/internal/realtime"
)

const (
	reactionsPerSecond = 2
	reactionBurst      = 8
	// A speaker makes an offer for each unmute.
	offersPerSecond = 2
	offerBurst      = 10
)

// subscription stands for one subscribe message. Repeating the message replaces it.
type subscription struct {
	connection *realtime.Connection
	limits     *userLimits
	// hasSnapshot is set once the session is known to be in the room. Broadcasts require it.
	hasSnapshot atomic.Bool
}

// userLimits are shared by a user's sockets, and survive resubscribing.
type userLimits struct {
	reactions, offers *rate.Limiter
}

// subscribers holds one room's subscriptions on this instance. It is safe for concurrent use.
type subscribers struct {
	mutex         sync.Mutex
	subscriptions map[*realtime.Connection]*subscription
	limits        map[uuid.UUID]*userLimits
}

func newSubscribers() *subscribers {
	return &subscribers{subscriptions: map[*realtime.Connection]*subscription{}, limits: map[uuid.UUID]*userLimits{}}
}

func (s *subscribers) addConnection(connection *realtime.Connection) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	userID := connection.Session.UserID
	if s.limits[userID] == nil {
		s.limits[userID] = &userLimits{
			reactions: rate.NewLimiter(reactionsPerSecond, reactionBurst),
			offers:    rate.NewLimiter(offersPerSecond, offerBurst),
		}
	}
	s.subscriptions[connection] = &subscription{connection: connection, limits: s.limits[userID]}
}

func (s *subscribers) removeConnection(connection *realtime.Connection) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.subscriptions, connection)
}

// removeSubscription reports false if the subscription has already ended or been replaced.
func (s *subscribers) removeSubscription(removed *subscription) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	isCurrent := s.subscriptions[removed.connection] == removed
	if isCurrent {
		delete(s.subscriptions, removed.connection)
	}
	return isCurrent
}

func (s *subscribers) findSubscription(connection *realtime.Connection) *subscription {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.subscriptions[connection]
}

func (s *subscribers) listSubscriptions() []*subscription {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.AppendSeq(make([]*subscription, 0, len(s.subscriptions)), maps.Values(s.subscriptions))
}

func (s *subscribers) listRecipients() []*subscription {
	return slices.DeleteFunc(s.listSubscriptions(), func(current *subscription) bool { return !current.hasSnapshot.Load() })
}

func (s *subscribers) isEmpty() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.subscriptions) == 0
}

func (s *subscribers) broadcastMessage(message any) {
	frame := realtime.EncodeFrame(message)
	for _, recipient := range s.listRecipients() {
		recipient.connection.SendFrame(frame)
	}
}

// broadcastUnblocked sends each recipient a message with the items whose sender is not blocked for
// them, or nothing if none remains. The message with all items is encoded once.
func broadcastUnblocked[Item any](s *subscribers, items []Item, getSenderID func(Item) uuid.UUID, createMessage func([]Item) any) {
	if len(items) == 0 {
		return
	}
	frame := realtime.EncodeFrame(createMessage(items))
	for _, recipient := range s.listRecipients() {
		isBlocked := func(item Item) bool { return recipient.connection.IsBlocked(getSenderID(item)) }
		if !slices.ContainsFunc(items, isBlocked) {
			recipient.connection.SendFrame(frame)
		} else if unblocked := slices.DeleteFunc(slices.Clone(items), isBlocked); len(unblocked) > 0 {
			recipient.connection.Send(createMessage(unblocked))
		}
	}
}
