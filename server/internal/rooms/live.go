package rooms

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pubsub"
	"floodlight/internal/realtime"
	"floodlight/internal/sfu"
)

const (
	// pollInterval bounds the delay that a lost wake-up causes, and paces the renewal of leases.
	pollInterval = 2 * time.Second
	stepTimeout  = 5 * time.Second
)

// Live serves the room channels and the audio of one instance.
type Live struct {
	db    *database.DB
	bus   *pubsub.Bus
	relay *sfu.Relay

	channelWorkers *workerSet[*channelWorker]
	audioWorkers   *workerSet[*audioWorker]
}

// NewLive registers its handlers with hub and bus. It owns relay from now on.
func NewLive(db *database.DB, bus *pubsub.Bus, hub *realtime.Hub, relay *sfu.Relay) *Live {
	live := &Live{db: db, bus: bus, relay: relay}
	live.channelWorkers = newWorkerSet(func(roomID uuid.UUID) *channelWorker { return newChannelWorker(db, roomID) })
	live.audioWorkers = newWorkerSet(func(roomID uuid.UUID) *audioWorker { return newAudioWorker(live, roomID) })

	hub.HandleChannel(api.ChannelKindRoom, realtime.ChannelHandler{
		// The channel worker decides: it answers a session that is not in the room with the reason.
		Authorize:     func(context.Context, *realtime.Connection, uuid.UUID) error { return nil },
		OnSubscribe:   live.handleSubscribe,
		OnUnsubscribe: live.handleUnsubscribe,
	})
	realtime.HandleMessage(hub, string(api.RoomOfferMessageTypeRoomOffer), live.handleOfferMessage)
	realtime.HandleMessage(hub, string(api.RoomReactMessageTypeRoomReact), live.handleReactMessage)

	bus.Subscribe(subjectRoomChanged, live.wakeChannelWorker)
	bus.Subscribe(subjectRoomChanged, live.wakeAudioWorker)
	bus.Subscribe(subjectChatChanged, live.wakeChannelWorker)
	subscribeToPayload(bus, subjectReaction, live.receiveReaction)
	subscribeToPayload(bus, subjectActiveSpeakers, live.receiveActiveSpeakers)
	subscribeToPayload(bus, subjectOffer, live.receiveForwardedOffer)
	subscribeToPayload(bus, subjectAnswer, func(roomID uuid.UUID, reply answer) { live.deliverAnswer(roomID, reply) })
	return live
}

// Run waits until ctx is cancelled, then stops the workers and closes the relay.
func (l *Live) Run(ctx context.Context) error {
	<-ctx.Done()
	l.audioWorkers.stopWorkers()
	l.channelWorkers.stopWorkers()
	return l.relay.Close()
}

func (l *Live) handleSubscribe(_ context.Context, connection *realtime.Connection, roomID uuid.UUID) error {
	l.channelWorkers.addWork(roomID, func(worker *channelWorker) {
		worker.subscribers.addConnection(connection)
		worker.changes.sendSignal()
	})
	return nil
}

// handleUnsubscribe leaves the participant in the room. Their presence expires unless a socket returns.
func (l *Live) handleUnsubscribe(connection *realtime.Connection, roomID uuid.UUID) {
	if worker, isRunning := l.channelWorkers.findWorker(roomID); isRunning {
		worker.subscribers.removeConnection(connection)
	}
}

// findSubscription returns a nil subscription if the socket has none for the room.
func (l *Live) findSubscription(connection *realtime.Connection, roomID uuid.UUID) (*channelWorker, *subscription) {
	worker, isRunning := l.channelWorkers.findWorker(roomID)
	if !isRunning {
		return nil, nil
	}
	return worker, worker.subscribers.findSubscription(connection)
}

func (l *Live) handleReactMessage(_ context.Context, connection *realtime.Connection, message api.RoomReactMessage) error {
	worker, current := l.findSubscription(connection, message.RoomID)
	if current == nil || !current.hasSnapshot.Load() {
		return errNotInRoom
	}
	if current.limits.reactions.Allow() && len(worker.reactions) < maxReactionsPerBatch {
		l.publishPayload(subjectReaction, message.RoomID, api.RoomReaction{UserID: connection.Session.UserID, Kind: message.Kind})
	}
	return nil
}

func (l *Live) receiveReaction(roomID uuid.UUID, reaction api.RoomReaction) {
	if worker, isRunning := l.channelWorkers.findWorker(roomID); isRunning {
		select {
		case worker.reactions <- reaction:
		default:
		}
	}
}

func (l *Live) receiveActiveSpeakers(roomID uuid.UUID, userIDs []uuid.UUID) {
	if worker, isRunning := l.channelWorkers.findWorker(roomID); isRunning {
		worker.reportedSpeakerIDs.Store(&userIDs)
		worker.speakerChanges.sendSignal()
	}
}

func (l *Live) wakeChannelWorker(message pubsub.Message) {
	if worker, isRunning := l.channelWorkers.findWorker(message.ID); isRunning {
		worker.changes.sendSignal()
	}
}

func (l *Live) wakeAudioWorker(message pubsub.Message) {
	if worker, isRunning := l.audioWorkers.findWorker(message.ID); isRunning {
		worker.changes.sendSignal()
	}
}

func (l *Live) publishPayload(subject string, roomID uuid.UUID, payload any) {
	l.bus.Publish(pubsub.Message{Subject: subject, ID: roomID, Payload: json.RawMessage(realtime.EncodeFrame(payload))})
}

func subscribeToPayload[Payload any](bus *pubsub.Bus, subject string, handle func(roomID uuid.UUID, payload Payload)) {
	bus.Subscribe(subject, func(message pubsub.Message) {
		var payload Payload
		if err := json.Unmarshal(message.Payload, &payload); err != nil {
			slog.Error("decoding a room message failed", "subject", subject, "error", err)
			return
		}
		handle(message.ID, payload)
	})
}

// runStep runs one step of a worker with a timeout. It logs a failure, and the next poll retries.
func runStep(ctx context.Context, description string, roomID uuid.UUID, step func(context.Context) error) {
	stepCtx, cancel := context.WithTimeout(ctx, stepTimeout)
	defer cancel()
	if err := step(stepCtx); err != nil && ctx.Err() == nil {
		slog.WarnContext(ctx, "a room worker's step failed", "step", description, "room", roomID, "error", err)
	}
}
