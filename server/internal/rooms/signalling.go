package rooms

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/httpserver"
	"floodlight/internal/realtime"
)

// offer is a client's message with the socket that sent it.
type offer struct {
	api.RoomOfferMessage
	SessionID    uuid.UUID `json:"sessionId"`
	ConnectionID uuid.UUID `json:"connectionId"`
	// HolderID is the instance that a forwarded offer is addressed to.
	HolderID uuid.UUID `json:"holderId"`
}

// answer carries a server message to a socket on another instance.
type answer struct {
	ConnectionID uuid.UUID       `json:"connectionId"`
	Message      json.RawMessage `json:"message"`
}

func (l *Live) handleOfferMessage(ctx context.Context, connection *realtime.Connection, message api.RoomOfferMessage) error {
	received := offer{RoomOfferMessage: message, SessionID: connection.Session.ID, ConnectionID: connection.ID}
	switch _, current := l.findSubscription(connection, message.RoomID); {
	case current == nil:
		connection.Send(createOfferFailure(ctx, received, errNotInRoom))
	case !current.limits.offers.Allow():
		l.refuseOffer(ctx, received, apierror.TooManyRequests(api.ErrorCodeRateLimited, "too many offers", time.Second))
	default:
		l.enqueueOffer(ctx, received)
	}
	return nil
}

func (l *Live) enqueueOffer(ctx context.Context, received offer) {
	isQueued := false
	l.audioWorkers.addWork(received.RoomID, func(worker *audioWorker) {
		select {
		case worker.offers <- received:
			isQueued = true
		default:
		}
	})
	if !isQueued {
		l.refuseOffer(ctx, received, errAudioUnavailable)
	}
}

// forwardOffer is best effort. A client that gets no answer offers again.
func (l *Live) forwardOffer(received offer, holderID uuid.UUID) {
	received.HolderID = holderID
	l.publishPayload(subjectOffer, received.RoomID, received)
}

func (l *Live) receiveForwardedOffer(_ uuid.UUID, received offer) {
	if received.HolderID == l.bus.InstanceID {
		l.enqueueOffer(context.Background(), received)
	}
}

func (l *Live) answerOffer(received offer, sdp string) {
	l.sendAnswer(received, api.RoomAnswerMessage{
		Type:    api.RoomAnswerMessageTypeRoomAnswer,
		RoomID:  received.RoomID,
		OfferID: received.OfferID,
		Sdp:     sdp,
	})
}

func (l *Live) refuseOffer(ctx context.Context, received offer, cause error) {
	l.sendAnswer(received, createOfferFailure(ctx, received, cause))
}

func createOfferFailure(ctx context.Context, received offer, cause error) api.RoomOfferFailedMessage {
	return api.RoomOfferFailedMessage{
		Type:    api.RoomOfferFailedMessageTypeRoomOfferFailed,
		RoomID:  received.RoomID,
		OfferID: received.OfferID,
		Error:   httpserver.ClassifyError(ctx, "room offer", cause).Body,
	}
}

// sendAnswer uses Redis only for a socket that is not on this instance.
func (l *Live) sendAnswer(received offer, message any) {
	reply := answer{ConnectionID: received.ConnectionID, Message: json.RawMessage(realtime.EncodeFrame(message))}
	if !l.deliverAnswer(received.RoomID, reply) {
		l.publishPayload(subjectAnswer, received.RoomID, reply)
	}
}

// deliverAnswer reports whether the socket is a subscriber on this instance.
func (l *Live) deliverAnswer(roomID uuid.UUID, reply answer) bool {
	worker, isRunning := l.channelWorkers.findWorker(roomID)
	if !isRunning {
		return false
	}
	for _, current := range worker.subscribers.listSubscriptions() {
		if current.connection.ID == reply.ConnectionID {
			current.connection.SendFrame(realtime.Frame(reply.Message))
			return true
		}
	}
	return false
}
