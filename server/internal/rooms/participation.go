package rooms

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/httpserver"
)

// RaiseHand appends a listener to the hand queue, or replaces their subject.
func (s *Service) RaiseHand(ctx context.Context, session httpserver.Session, roomID uuid.UUID, request api.RaiseHandRequest) error {
	return s.updateSelf(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		if actor.hasSpeakerSlot() {
			return apierror.Forbidden("only a listener can raise a hand")
		}
		if !actor.hasRaisedHand() {
			actor.HandOrder = new(room.getNextVersion())
		}
		actor.HandSubject = ""
		if request.Subject != nil {
			actor.HandSubject = *request.Subject
		}
		return nil
	})
}

// LowerHand takes the user out of the hand queue.
func (s *Service) LowerHand(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(_ *lockedRoom, actor *participant) error {
		actor.lowerHand()
		return nil
	})
}

// AcceptInvitation gives the user the role that they were invited to.
func (s *Service) AcceptInvitation(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		switch {
		case actor.hasSpeakerSlot():
			return nil
		case actor.InvitedRole == nil:
			return errNoInvitation
		default:
			return room.assignSpeakerSlot(ctx, actor, *actor.InvitedRole)
		}
	})
}

// DeclineInvitation deletes the user's invitation.
func (s *Service) DeclineInvitation(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(_ *lockedRoom, actor *participant) error {
		actor.InvitedRole = nil
		return nil
	})
}

// ReleaseSpeakerSlot makes a speaker or co-host a listener.
func (s *Service) ReleaseSpeakerSlot(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(_ *lockedRoom, actor *participant) error {
		if actor.Role == api.RoomRoleHost {
			return apierror.Forbidden("the host cannot become a listener")
		}
		actor.becomeListener()
		return nil
	})
}

// OpenMicrophone makes the relay accept a speaker's audio.
func (s *Service) OpenMicrophone(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(_ *lockedRoom, actor *participant) error {
		if !actor.hasSpeakerSlot() {
			return apierror.Forbidden("a listener cannot open a microphone")
		}
		if actor.MutedByHost {
			return errMutedByHost
		}
		actor.IsMicrophoneOn = true
		return nil
	})
}

// CloseMicrophone makes the relay refuse the user's audio.
func (s *Service) CloseMicrophone(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.updateSelf(ctx, session, roomID, func(_ *lockedRoom, actor *participant) error {
		actor.IsMicrophoneOn = false
		return nil
	})
}
