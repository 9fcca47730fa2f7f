package rooms

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/sfu"
	"floodlight/internal/users"
)

const (
	maxSpeakers     = sfu.SlotCount
	maxParticipants = 500
	// hostSlot, and one of maxParticipants, stay reserved, so that the host can always return.
	hostSlot = 0

	hostlessTimeout = 5 * time.Minute
	chatRetention   = 24 * time.Hour
	// presenceTimeout exceeds the client's 30 s of retries. A presence is renewed once it is
	// presenceRenewalAge old.
	presenceTimeout    = 50 * time.Second
	presenceRenewalAge = 8 * time.Second
)

// Subjects of the pub/sub messages. The message's ID is the room's.
const (
	subjectRoomChanged    = "room.changed"
	subjectChatChanged    = "room.chat"
	subjectReaction       = "room.reaction"
	subjectActiveSpeakers = "room.activeSpeakers"
	subjectOffer          = "room.offer"
	subjectAnswer         = "room.answer"
)

// Service implements the commands and queries of rooms.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// runInRoom runs work with the locks of the user and the room.
func (s *Service) runInRoom(ctx context.Context, userID, roomID uuid.UUID, work func(room *lockedRoom) error) error {
	return users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		room, err := lockRoom(ctx, tx, userID, roomID)
		if err != nil {
			return err
		}
		return work(room)
	})
}

// runAsParticipant is runInRoom for a session that must be inside the live room.
func (s *Service) runAsParticipant(ctx context.Context, session httpserver.Session, roomID uuid.UUID, work func(room *lockedRoom, actor *participant) error) error {
	return s.runInRoom(ctx, session.UserID, roomID, func(room *lockedRoom) error {
		if err := room.checkLive(); err != nil {
			return err
		}
		actor, err := getActor(ctx, room.tx, session, roomID)
		if err != nil {
			return err
		}
		return work(room, actor)
	})
}

// updateSelf saves the changes that edit makes to the session's own participant.
func (s *Service) updateSelf(ctx context.Context, session httpserver.Session, roomID uuid.UUID, edit func(room *lockedRoom, actor *participant) error) error {
	return s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		if err := edit(room, actor); err != nil {
			return err
		}
		return room.saveParticipants(ctx, actor)
	})
}

// updateTarget checks that the session may perform the action on a participant, who may have left,
// and saves the changes that edit makes to them.
func (s *Service) updateTarget(ctx context.Context, session httpserver.Session, roomID, targetID uuid.UUID, performed action, edit func(room *lockedRoom, target *participant) error) error {
	return s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		target, err := getTarget(ctx, room.tx, roomID, targetID)
		if err != nil {
			return err
		}
		if err := checkPermission(actor.Role, performed, target.Role); err != nil {
			return err
		}
		if err := edit(room, target); err != nil {
			return err
		}
		return room.saveParticipants(ctx, target)
	})
}

// getActor returns the session's participant, which must be present.
func getActor(ctx context.Context, q database.Querier, session httpserver.Session, roomID uuid.UUID) (*participant, error) {
	actor, err := findParticipant(ctx, q, roomID, session.UserID)
	if err != nil {
		return nil, err
	}
	if !actor.isPresentWith(session.ID) {
		return nil, errNotInRoom
	}
	return actor, nil
}

func getTarget(ctx context.Context, q database.Querier, roomID, userID uuid.UUID) (*participant, error) {
	target, err := findParticipant(ctx, q, roomID, userID)
	if err == nil && target == nil {
		return nil, errParticipantNotFound
	}
	return target, err
}
