package rooms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

const (
	minScheduleLead     = 10 * time.Minute
	maxScheduleLead     = 366 * 24 * time.Hour
	maxOpenRoomsPerHost = 20
)

// CreateRoom schedules a room, or starts it if the request has no time.
func (s *Service) CreateRoom(ctx context.Context, hostID uuid.UUID, request api.CreateRoomRequest) (api.Room, error) {
	err := users.RunAsUser(ctx, s.db, hostID, func(tx *database.Tx) error {
		existingHostID, err := database.FindValue[uuid.UUID](ctx, tx, `SELECT host_id FROM rooms WHERE id = $1`, request.ID)
		switch {
		case err != nil:
			return err
		case existingHostID == nil:
			return createRoom(ctx, tx, hostID, request)
		case *existingHostID != hostID:
			return apierror.IDConflict(request.ID)
		default:
			return nil
		}
	})
	if err != nil {
		return api.Room{}, err
	}
	return s.GetRoom(ctx, hostID, request.ID)
}

func createRoom(ctx context.Context, tx *database.Tx, hostID uuid.UUID, request api.CreateRoomRequest) error {
	if err := checkSchedule(request.ScheduledAt, tx.Now); err != nil {
		return err
	}
	if err := checkRoomReferences(ctx, tx, hostID, request); err != nil {
		return err
	}
	if err := insertScheduledRoom(ctx, tx, hostID, request); err != nil || request.ScheduledAt != nil {
		return err
	}
	room, err := lockRoom(ctx, tx, hostID, request.ID)
	if err != nil {
		return err
	}
	return room.start(ctx)
}

func checkSchedule(scheduledAt *time.Time, now time.Time) error {
	switch {
	case scheduledAt == nil:
		return nil
	case scheduledAt.Before(now.Add(minScheduleLead)):
		return errScheduleTooSoon
	case scheduledAt.After(now.Add(maxScheduleLead)):
		return errScheduleTooLate
	default:
		return nil
	}
}

// GetRoom returns a room that the viewer can see.
func (s *Service) GetRoom(ctx context.Context, viewerID, roomID uuid.UUID) (api.Room, error) {
	return database.GetRow[api.Room](ctx, s.db, "room", getRoomQuery, roomID, viewerID, s.db.Now())
}

// StartRoom makes the host's scheduled room live.
func (s *Service) StartRoom(ctx context.Context, hostID, roomID uuid.UUID) (api.Room, error) {
	err := s.runInRoom(ctx, hostID, roomID, func(room *lockedRoom) error {
		if err := room.checkHost(hostID); err != nil {
			return err
		}
		if room.State != api.RoomStateScheduled {
			return room.checkLive()
		}
		return room.start(ctx)
	})
	if err != nil {
		return api.Room{}, err
	}
	return s.GetRoom(ctx, hostID, roomID)
}

// EndRoom ends the host's live room.
func (s *Service) EndRoom(ctx context.Context, hostID, roomID uuid.UUID) error {
	return s.runInRoom(ctx, hostID, roomID, func(room *lockedRoom) error {
		if err := room.checkHost(hostID); err != nil || room.State == api.RoomStateEnded {
			return err
		}
		if err := room.checkLive(); err != nil {
			return err
		}
		return room.end(ctx)
	})
}

// DeleteRoom deletes the host's scheduled room.
func (s *Service) DeleteRoom(ctx context.Context, hostID, roomID uuid.UUID) error {
	return s.runInRoom(ctx, hostID, roomID, func(room *lockedRoom) error {
		if room.HostID == hostID && room.State == api.RoomStateDeleted {
			return nil
		}
		if err := room.checkHost(hostID); err != nil {
			return err
		}
		if err := room.checkScheduled(); err != nil {
			return err
		}
		if _, err := room.tx.Exec(ctx, `UPDATE rooms SET state = 'deleted' WHERE id = $1`, roomID); err != nil {
			return err
		}
		return room.sendReminders(ctx, api.NotificationTypeRoomDeleted)
	})
}

// SetReminder asks for a notification when a scheduled room starts or is deleted.
func (s *Service) SetReminder(ctx context.Context, userID, roomID uuid.UUID) error {
	return s.runInRoom(ctx, userID, roomID, func(room *lockedRoom) error {
		if err := room.checkScheduled(); err != nil {
			return err
		}
		_, err := room.tx.Exec(ctx, `INSERT INTO room_reminders (room_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, roomID, userID)
		return err
	})
}

// DeleteReminder withdraws the user's reminder, if there is one.
func (s *Service) DeleteReminder(ctx context.Context, userID, roomID uuid.UUID) error {
	return s.runInRoom(ctx, userID, roomID, func(room *lockedRoom) error {
		_, err := room.tx.Exec(ctx, `DELETE FROM room_reminders WHERE room_id = $1 AND user_id = $2`, roomID, userID)
		return err
	})
}

// start makes the room live. Its countdown runs until the host joins.
func (r *lockedRoom) start(ctx context.Context) error {
	_, err := r.tx.Exec(ctx, `UPDATE rooms SET state = 'live', started_at = $2 WHERE id = $1`, r.ID, r.tx.Now)
	if database.IsUniqueViolation(err, liveTopicConstraint) {
		return errTopicHasLiveRoom
	}
	if err != nil {
		return fmt.Errorf("start room %s: %w", r.ID, err)
	}
	if err := r.saveNextVersion(ctx); err != nil {
		return err
	}
	if err := r.sendReminders(ctx, api.NotificationTypeRoomStarted); err != nil {
		return err
	}
	trophies.Award(r.tx, r.HostID, trophies.FirstHostedRoom)
	return nil
}

func (r *lockedRoom) end(ctx context.Context) error {
	_, err := r.tx.Exec(ctx, `
		WITH dismissed AS (
			UPDATE room_participants SET leave_reason = 'ended', speaker_slot = NULL, is_microphone_on = false,
				hand_order = NULL, hand_subject = '', version = $4
			WHERE room_id = $1 AND is_present)
		UPDATE rooms SET state = 'ended', ended_at = $2, purge_at = $3 WHERE id = $1`,
		r.ID, r.tx.Now, r.tx.Now.Add(chatRetention), r.getNextVersion())
	if err != nil {
		return fmt.Errorf("end room %s: %w", r.ID, err)
	}
	return r.saveNextVersion(ctx)
}

// sendReminders notifies the users with a reminder, and deletes the reminders.
func (r *lockedRoom) sendReminders(ctx context.Context, notificationType api.NotificationType) error {
	recipientIDs, err := database.QueryValues[uuid.UUID](ctx, r.tx, `DELETE FROM room_reminders WHERE room_id = $1 RETURNING user_id`, r.ID)
	if err != nil || len(recipientIDs) == 0 {
		return err
	}
	notifications.Create(r.tx, notifications.Occurrence{
		Type:        notificationType,
		ActorID:     &r.HostID,
		SourceID:    r.ID,
		TargetID:    r.ID,
		TargetRoute: "/rooms/" + r.ID.String(),
		Subject:     r.Title,
	}, recipientIDs...)
	return nil
}
