package rooms

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/users"
)

// JoinRoom puts the session in a live room, and takes its user out of any other.
func (s *Service) JoinRoom(ctx context.Context, session httpserver.Session, roomID uuid.UUID) (admission api.RoomAdmission, err error) {
	err = users.RunAsUser(ctx, s.db, session.UserID, func(tx *database.Tx) error {
		room, err := switchRoom(ctx, tx, session.UserID, roomID)
		if err != nil {
			return err
		}
		return room.admitSession(ctx, session)
	})
	if err != nil {
		return admission, err
	}
	if admission.Room, err = s.GetRoom(ctx, session.UserID, roomID); err != nil {
		return admission, err
	}
	admission.BlockedUserIds, err = database.QueryValues[uuid.UUID](ctx, s.db, `SELECT blocked_id FROM blocks WHERE blocker_id = $1`, session.UserID)
	return admission, err
}

// LeaveRoom takes the session out of the room. It does not affect a session that replaced it.
func (s *Service) LeaveRoom(ctx context.Context, session httpserver.Session, roomID uuid.UUID) error {
	return s.runInRoom(ctx, session.UserID, roomID, func(room *lockedRoom) error {
		leaving, err := findParticipant(ctx, room.tx, roomID, session.UserID)
		if err != nil || !leaving.isPresentWith(session.ID) {
			return err
		}
		leaving.leaveRoom(api.RoomLeaveReasonLeft)
		return room.saveParticipants(ctx, leaving)
	})
}

// switchRoom locks and returns a live room, after the user has left any other. The user's lock
// keeps them from entering a third room meanwhile.
func switchRoom(ctx context.Context, tx *database.Tx, userID, roomID uuid.UUID) (*lockedRoom, error) {
	previousID, err := findCurrentRoomID(ctx, tx, userID)
	if err != nil {
		return nil, err
	}
	if previousID == nil {
		previousID = &roomID
	}
	locked, err := lockRooms(ctx, tx, userID, []uuid.UUID{roomID, *previousID})
	if err != nil {
		return nil, err
	}
	room, exists := locked[roomID]
	if !exists {
		return nil, errRoomNotFound
	}
	if err := room.checkLive(); err != nil || *previousID == roomID {
		return room, err
	}
	return room, locked[*previousID].dismissUser(ctx, userID, api.RoomLeaveReasonReplaced)
}

func (r *lockedRoom) admitSession(ctx context.Context, session httpserver.Session) error {
	joining, err := findParticipant(ctx, r.tx, r.ID, session.UserID)
	if err != nil {
		return err
	}
	isArriving := !joining.isPresent()
	if joining == nil {
		joining = &participant{UserID: session.UserID, Role: api.RoomRoleListener}
	}
	if isArriving {
		if err := r.prepareArrival(ctx, joining); err != nil {
			return err
		}
	}
	// A microphone opens only after a tap on the device that is in the room.
	joining.SessionID, joining.IsMicrophoneOn = session.ID, false
	if err := r.saveParticipants(ctx, joining); err != nil {
		return err
	}
	return startPresence(ctx, r.tx, r.ID, session.UserID)
}

// prepareArrival checks that an absent user may enter, and gives the host and co-hosts a slot.
func (r *lockedRoom) prepareArrival(ctx context.Context, arriving *participant) error {
	if arriving.Removed {
		return errRemovedFromRoom
	}
	arriving.LeaveReason, arriving.ArrivalOrder = nil, r.getNextVersion()
	if arriving.UserID == r.HostID {
		arriving.takeSpeakerSlot(api.RoomRoleHost, hostSlot)
		return nil
	}

	guestCount, err := database.QueryValue[int](ctx, r.tx,
		`SELECT count(*) FROM room_participants WHERE room_id = $1 AND is_present AND role <> 'host'`, r.ID)
	if err != nil {
		return fmt.Errorf("count participants: %w", err)
	}
	if guestCount >= maxParticipants-1 {
		return errRoomFull
	}
	if arriving.Role != api.RoomRoleCohost {
		return nil
	}
	if err := r.assignSpeakerSlot(ctx, arriving, api.RoomRoleCohost); !errors.Is(err, errSpeakerLimitReached) {
		return err
	}
	arriving.becomeListener()
	return nil
}
