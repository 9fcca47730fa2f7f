package rooms

import (
	"context"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/realtime"
)

const (
	// minRefreshInterval merges a burst of changes, such as joins, into one message.
	minRefreshInterval   = 100 * time.Millisecond
	reactionInterval     = 250 * time.Millisecond
	maxReactionsPerBatch = 20
)

// channelWorker sends one room's state to the sockets of this instance.
type channelWorker struct {
	db          *database.DB
	subscribers *subscribers

	// Other goroutines send work through these.
	changes            wakeUp
	speakerChanges     wakeUp
	reportedSpeakerIDs atomic.Pointer[[]uuid.UUID]
	reactions          chan api.RoomReaction

	// Only the worker's goroutine uses these.
	roster           roster
	chatVersion      *int64
	activeSpeakerIDs []uuid.UUID
}

func newChannelWorker(db *database.DB, roomID uuid.UUID) *channelWorker {
	return &channelWorker{
		db:               db,
		subscribers:      newSubscribers(),
		changes:          newWakeUp(),
		speakerChanges:   newWakeUp(),
		reactions:        make(chan api.RoomReaction, maxReactionsPerBatch),
		roster:           roster{roomID: roomID, participants: map[uuid.UUID]*participant{}},
		activeSpeakerIDs: []uuid.UUID{},
	}
}

func (w *channelWorker) hasWork() bool {
	return !w.subscribers.isEmpty()
}

func (w *channelWorker) run(ctx context.Context) {
	pollTicks, reactionTicks := time.Tick(pollInterval), time.Tick(reactionInterval)
	// changes is nil, and so ignored, from each refresh until the cooldown has passed.
	changes, cooldown := w.changes, time.NewTimer(0)
	for w.hasWork() {
		select {
		case <-ctx.Done():
			return
		case <-changes:
			runStep(ctx, "refreshing a room channel", w.roster.roomID, w.refreshRoom)
			changes = nil
			cooldown.Reset(minRefreshInterval)
		case <-cooldown.C:
			changes = w.changes
		case <-pollTicks:
			w.changes.sendSignal()
			runStep(ctx, "renewing presences", w.roster.roomID, w.renewPresences)
		case <-reactionTicks:
			w.broadcastReactions()
		case <-w.speakerChanges:
			w.broadcastActiveSpeakers()
		}
	}
}

// refreshRoom reads what changed, ends the subscriptions of those who are not in the room, and sends
// the others the changes or their snapshot.
func (w *channelWorker) refreshRoom(ctx context.Context) error {
	// A subscription that starts after this may follow a join that the queries below miss.
	subscriptions := w.subscribers.listSubscriptions()
	change, err := w.loadChange(ctx)
	if err != nil {
		return err
	}
	subscriptions = slices.DeleteFunc(subscriptions, w.dismissIfAbsent)
	if change != nil {
		w.subscribers.broadcastMessage(change)
	}
	if err := w.broadcastChat(ctx); err != nil {
		return err
	}
	getSnapshot := sync.OnceValue(func() realtime.Frame { return realtime.EncodeFrame(w.roster.createSnapshot(w.activeSpeakerIDs)) })
	for _, current := range subscriptions {
		if !current.hasSnapshot.Swap(true) {
			current.connection.SendFrame(getSnapshot())
		}
	}
	return nil
}

// loadChange updates the roster, and returns nil if the room's version is the same. The participants
// may be newer than the version. They are then sent again with the next change, which is harmless.
func (w *channelWorker) loadChange(ctx context.Context) (*api.RoomChangedMessage, error) {
	state, err := findChannelState(ctx, w.db, w.roster.roomID)
	if err != nil || state == nil {
		return nil, err
	}
	if state.Version == w.roster.state.Version {
		w.roster.state = *state
		return nil, nil
	}
	changed, err := listChangedParticipants(ctx, w.db, w.roster.roomID, w.roster.state.Version)
	if err != nil {
		return nil, err
	}
	return new(w.roster.applyChanges(*state, changed)), nil
}

// dismissIfAbsent ends the subscription of a session that is not in the room, and reports whether it is absent.
func (w *channelWorker) dismissIfAbsent(current *subscription) bool {
	session := current.connection.Session
	reason := w.roster.findLeaveReason(session.UserID, session.ID)
	if reason != nil && w.subscribers.removeSubscription(current) {
		current.connection.Send(api.RoomLeftMessage{Type: api.RoomLeftMessageTypeRoomLeft, RoomID: w.roster.roomID, Reason: *reason})
	}
	return reason != nil
}

// broadcastChat starts at the version that the worker first sees. Clients fetch older messages.
func (w *channelWorker) broadcastChat(ctx context.Context) error {
	latestVersion := w.roster.state.ChatVersion
	if w.chatVersion == nil || *w.chatVersion == latestVersion {
		w.chatVersion = &latestVersion
		return nil
	}
	changed, err := listChangedChatMessages(ctx, w.db, w.roster.roomID, *w.chatVersion, latestVersion)
	if err != nil {
		return err
	}
	w.chatVersion = &latestVersion
	broadcastUnblocked(w.subscribers, changed, func(message chatMessage) uuid.UUID { return message.Author.ID }, w.createChatUpdate)
	return nil
}

func (w *channelWorker) createChatUpdate(changed []chatMessage) any {
	update := api.RoomChatUpdateMessage{
		Type:              api.RoomChatUpdateMessageTypeRoomChat,
		RoomID:            w.roster.roomID,
		Messages:          []api.RoomChatMessage{},
		DeletedMessageIds: []uuid.UUID{},
	}
	for _, message := range changed {
		if message.Removed {
			update.DeletedMessageIds = append(update.DeletedMessageIds, message.ID)
		} else {
			update.Messages = append(update.Messages, message.RoomChatMessage)
		}
	}
	return update
}

func (w *channelWorker) broadcastReactions() {
	batch := make([]api.RoomReaction, len(w.reactions))
	for index := range batch {
		batch[index] = <-w.reactions
	}
	getSenderID := func(reaction api.RoomReaction) uuid.UUID { return reaction.UserID }
	broadcastUnblocked(w.subscribers, batch, getSenderID, func(reactions []api.RoomReaction) any {
		return api.RoomReactionsMessage{Type: api.RoomReactionsMessageTypeRoomReactions, RoomID: w.roster.roomID, Reactions: reactions}
	})
}

func (w *channelWorker) broadcastActiveSpeakers() {
	reported := *w.reportedSpeakerIDs.Load()
	if slices.Equal(reported, w.activeSpeakerIDs) {
		return
	}
	w.activeSpeakerIDs = reported
	w.subscribers.broadcastMessage(api.RoomActiveSpeakersMessage{
		Type:    api.RoomActiveSpeakersMessageTypeRoomActiveSpeakers,
		RoomID:  w.roster.roomID,
		UserIds: reported,
	})
}

func (w *channelWorker) renewPresences(ctx context.Context) error {
	var sessionIDs []uuid.UUID
	for _, current := range w.subscribers.listSubscriptions() {
		sessionIDs = append(sessionIDs, current.connection.Session.ID)
	}
	return renewPresences(ctx, w.db, w.roster.roomID, sessionIDs)
}
