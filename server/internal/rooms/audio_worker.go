package rooms

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/sfu"
)

const (
	activityInterval = 200 * time.Millisecond
	// maxPermitAge lets audio outlast a restart of PostgreSQL, but not a mute that cannot be read.
	maxPermitAge = 30 * time.Second
	// maxQueuedOffers holds a full room that reconnects at once.
	maxQueuedOffers = maxParticipants + maxSpeakers
)

// audioWorker relays one room's audio while this instance holds the room's lease. Otherwise it
// forwards offers to the holder.
type audioWorker struct {
	live   *Live
	roomID uuid.UUID

	// Other goroutines send work through these.
	offers  chan offer
	changes wakeUp

	// Only the worker's goroutine uses these. media is nil without the lease.
	media            *sfu.Room
	slotUserIDs      [sfu.SlotCount]uuid.UUID
	permitsLoadedAt  time.Time
	activeSpeakerIDs []uuid.UUID
}

func newAudioWorker(live *Live, roomID uuid.UUID) *audioWorker {
	return &audioWorker{live: live, roomID: roomID, offers: make(chan offer, maxQueuedOffers), changes: newWakeUp()}
}

func (w *audioWorker) hasWork() bool {
	return len(w.offers) > 0
}

func (w *audioWorker) run(ctx context.Context) {
	defer runStep(context.WithoutCancel(ctx), "releasing an audio lease", w.roomID, w.stopMedia)
	pollTicks, activityTicks := time.Tick(pollInterval), time.Tick(activityInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case received := <-w.offers:
			w.handleOffer(ctx, received)
		case <-w.changes:
			runStep(ctx, "loading audio permits", w.roomID, w.loadPermits)
		case <-activityTicks:
			w.reportActiveSpeakers(false)
		case <-pollTicks:
			if w.media == nil || !w.media.HasConnections() || time.Since(w.permitsLoadedAt) > maxPermitAge {
				return
			}
			runStep(ctx, "renewing an audio lease", w.roomID, w.renewLease)
			// An instance that missed the last change, or gained its first subscriber, catches up.
			w.reportActiveSpeakers(true)
		}
	}
}

func (w *audioWorker) handleOffer(ctx context.Context, received offer) {
	ctx, cancel := context.WithTimeout(ctx, stepTimeout)
	defer cancel()
	if w.media == nil {
		holderID, err := claimLease(ctx, w.live.db, w.roomID, w.live.bus.InstanceID)
		switch {
		case err != nil:
			w.live.refuseOffer(ctx, received, err)
			return
		case holderID == nil:
			w.live.refuseOffer(ctx, received, errNotInRoom)
			return
		case *holderID != w.live.bus.InstanceID:
			w.live.forwardOffer(received, *holderID)
			return
		}
		w.media = w.live.relay.NewRoom()
	}
	if sdp, err := w.createAnswer(ctx, received); err != nil {
		w.live.refuseOffer(ctx, received, err)
	} else {
		w.live.answerOffer(received, sdp)
	}
}

func (w *audioWorker) createAnswer(ctx context.Context, received offer) (sdp string, err error) {
	// Pion parses a client's text here, outside the recovery of the socket's goroutine.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	addConnection := w.media.AddListener
	if received.Direction == api.AudioDirectionSend {
		addConnection = w.media.AddPublisher
	}
	sdp, err = addConnection(received.SessionID, received.Sdp)
	if errors.Is(err, sfu.ErrNotPermitted) {
		// An offer can arrive before the wake-up of the command that permits it.
		if err := w.loadPermits(ctx); err != nil {
			return "", err
		}
		sdp, err = addConnection(received.SessionID, received.Sdp)
	}
	switch {
	case errors.Is(err, sfu.ErrNotPermitted):
		return "", apierror.Forbidden("the session may not " + string(received.Direction) + " audio in this room")
	case errors.Is(err, sfu.ErrInvalidOffer):
		return "", apierror.BadRequest(api.ErrorCodeInvalidRequest, err.Error())
	default:
		return sdp, err
	}
}

// loadPermits tells the relay who may listen and send. A peer is a session, so a replaced device
// loses its connections.
func (w *audioWorker) loadPermits(ctx context.Context) error {
	if w.media == nil {
		return nil
	}
	peers, err := listAudioPeers(ctx, w.live.db, w.roomID)
	if err != nil {
		return err
	}
	permits := make(map[uuid.UUID]sfu.Permit, len(peers))
	for _, peer := range peers {
		var permit sfu.Permit
		if peer.PublishingSlot != nil {
			permit.CanPublish, permit.SlotIndex = true, *peer.PublishingSlot
			w.slotUserIDs[permit.SlotIndex] = peer.UserID
		}
		if peer.SpeakingUntil != nil {
			permit.PublishDeadline = *peer.SpeakingUntil
		}
		permits[peer.SessionID] = permit
	}
	w.media.SetPermits(permits)
	w.permitsLoadedAt = time.Now()
	return nil
}

func (w *audioWorker) renewLease(ctx context.Context) error {
	holderID, err := claimLease(ctx, w.live.db, w.roomID, w.live.bus.InstanceID)
	if err != nil {
		return err
	}
	if holderID == nil || *holderID != w.live.bus.InstanceID {
		return w.stopMedia(ctx)
	}
	return w.loadPermits(ctx)
}

// stopMedia closes the room's connections and releases the lease, if this instance still holds it.
func (w *audioWorker) stopMedia(ctx context.Context) error {
	if w.media == nil {
		return nil
	}
	w.media.Close()
	w.reportActiveSpeakers(false)
	w.media = nil
	return releaseLease(ctx, w.live.db, w.roomID, w.live.bus.InstanceID)
}

func (w *audioWorker) reportActiveSpeakers(isForced bool) {
	if w.media == nil {
		return
	}
	userIDs := []uuid.UUID{}
	for _, slot := range w.media.ListActiveSlots() {
		userIDs = append(userIDs, w.slotUserIDs[slot])
	}
	if isForced || !slices.Equal(userIDs, w.activeSpeakerIDs) {
		w.activeSpeakerIDs = userIDs
		w.live.publishPayload(subjectActiveSpeakers, w.roomID, userIDs)
	}
}
