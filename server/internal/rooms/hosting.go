package rooms

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// SetRole promotes or demotes a participant. A listener who has not raised a hand is only invited.
func (s *Service) SetRole(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID, role api.RoomRole) error {
	return s.updateTarget(ctx, session, roomID, targetID, actionSetRole, func(room *lockedRoom, target *participant) error {
		switch {
		case role == api.RoomRoleListener:
			target.becomeListener()
		case !target.isPresent():
			return errParticipantLeft
		case target.Role == role:
		case target.hasSpeakerSlot():
			target.Role, target.SpeakingUntil = role, nil
		case target.hasRaisedHand():
			return room.assignSpeakerSlot(ctx, target, role)
		default:
			target.InvitedRole = &role
			// An invitation reserves no slot, but one that could not be accepted now is refused.
			_, err := room.findFreeSpeakerSlot(ctx)
			return err
		}
		return nil
	})
}

// Mute closes a participant's microphone until the host clears the mute.
func (s *Service) Mute(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID) error {
	return s.updateTarget(ctx, session, roomID, targetID, actionMute, func(_ *lockedRoom, target *participant) error {
		target.MutedByHost, target.IsMicrophoneOn = true, false
		return nil
	})
}

// ClearMute lets a participant open their microphone again.
func (s *Service) ClearMute(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID) error {
	return s.updateTarget(ctx, session, roomID, targetID, actionClearMute, func(_ *lockedRoom, target *participant) error {
		target.MutedByHost = false
		return nil
	})
}

// RemoveParticipant removes a participant from the room permanently.
func (s *Service) RemoveParticipant(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID) error {
	return s.updateTarget(ctx, session, roomID, targetID, actionRemove, func(_ *lockedRoom, target *participant) error {
		target.leaveRoom(api.RoomLeaveReasonRemoved)
		return nil
	})
}

// DismissHand lowers a participant's hand.
func (s *Service) DismissHand(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID) error {
	return s.updateTarget(ctx, session, roomID, targetID, actionDismissHand, func(_ *lockedRoom, target *participant) error {
		target.lowerHand()
		return nil
	})
}

// ListRaisedHands returns the hand queue with its subjects, except those of blocked users.
func (s *Service) ListRaisedHands(ctx context.Context, session httpserver.Session, roomID uuid.UUID) ([]api.RaisedHand, error) {
	actor, err := getActor(ctx, s.db, session, roomID)
	if err != nil {
		return nil, err
	}
	if err := checkQueuePermission(actor.Role); err != nil {
		return nil, err
	}
	var hasCallIns bool
	var hiddenIDs []uuid.UUID
	err = s.db.QueryRow(ctx, `
		SELECT call_in_seconds IS NOT NULL, array(SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $2)
		FROM rooms WHERE id = $1`, roomID, session.UserID).Scan(&hasCallIns, &hiddenIDs)
	if err != nil {
		return nil, err
	}
	queue, err := listHandQueue(ctx, s.db, roomID, hasCallIns)
	hands := make([]api.RaisedHand, len(queue))
	for index, waiting := range queue {
		hands[index] = api.RaisedHand{UserID: waiting.UserID, HasSpoken: waiting.HasSpoken}
		if !slices.Contains(hiddenIDs, waiting.UserID) {
			hands[index].Subject = waiting.HandSubject
		}
	}
	return hands, err
}
