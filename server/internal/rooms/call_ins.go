package rooms

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/httpserver"
)

const callInExtension = 30 * time.Second

// SetCallInSeconds turns timed call-ins on, or off with nil.
func (s *Service) SetCallInSeconds(ctx context.Context, session httpserver.Session, roomID uuid.UUID, seconds *api.CallInSeconds) error {
	if seconds != nil && !seconds.Valid() {
		return apierror.InvalidField("seconds", "must be 60, 90 or 120")
	}
	return s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		if err := checkQueuePermission(actor.Role); err != nil {
			return err
		}
		room.CallInSeconds = seconds
		return room.saveNextVersion(ctx)
	})
}

// StartNextCallIn replaces the current caller with the first of the hand queue.
func (s *Service) StartNextCallIn(ctx context.Context, session httpserver.Session, roomID, requestID uuid.UUID) error {
	return s.runCallInCommand(ctx, session, roomID, requestID, func(room *lockedRoom) error {
		if room.CallInSeconds == nil {
			return errCallInsOff
		}
		queue, err := listHandQueue(ctx, room.tx, roomID, true)
		if err != nil {
			return err
		}
		if len(queue) == 0 {
			return errHandQueueEmpty
		}
		if err := room.editParticipants(ctx, `speaking_until IS NOT NULL`, (*participant).becomeListener); err != nil {
			return err
		}
		caller := queue[0]
		if err := room.assignSpeakerSlot(ctx, caller, api.RoomRoleSpeaker); err != nil {
			return err
		}
		caller.SpeakingUntil = new(room.tx.Now.Add(time.Duration(*room.CallInSeconds) * time.Second))
		return room.saveParticipants(ctx, caller)
	})
}

// ExtendCallIn adds callInExtension to the current caller's time.
func (s *Service) ExtendCallIn(ctx context.Context, session httpserver.Session, roomID, requestID uuid.UUID) error {
	return s.runCallInCommand(ctx, session, roomID, requestID, func(room *lockedRoom) error {
		caller, err := room.findCaller(ctx)
		if err != nil {
			return err
		}
		if caller == nil || room.isDue(caller.SpeakingUntil) {
			return errNoCaller
		}
		caller.SpeakingUntil = new(caller.SpeakingUntil.Add(callInExtension))
		return room.saveParticipants(ctx, caller)
	})
}

// runCallInCommand runs work unless requestID repeats the room's last call-in command.
func (s *Service) runCallInCommand(ctx context.Context, session httpserver.Session, roomID, requestID uuid.UUID, work func(room *lockedRoom) error) error {
	return s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		if err := checkQueuePermission(actor.Role); err != nil {
			return err
		}
		if room.LastCallInRequestID != nil && *room.LastCallInRequestID == requestID {
			return nil
		}
		room.LastCallInRequestID = &requestID
		return work(room)
	})
}

// findCaller returns the one participant with a timed call-in, or nil.
func (r *lockedRoom) findCaller(ctx context.Context) (*participant, error) {
	callers, err := listParticipants(ctx, r.tx, r.ID, `speaking_until IS NOT NULL`)
	if len(callers) == 0 {
		return nil, err
	}
	return callers[0], nil
}
