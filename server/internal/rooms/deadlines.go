package rooms

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

// RegisterJobs schedules the end of rooms without hosts, of call-ins and of expired presences, and
// the deletion of old chat.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.HandleDue("rooms:deadlines", `
		SELECT id FROM rooms WHERE state = 'live' AND ends_at <= $1
		UNION SELECT id FROM rooms WHERE purge_at <= $1
		UNION SELECT room_id FROM room_participants WHERE is_present AND (speaking_until <= $1 OR presence_expires_at < now())`,
		s.applyDeadlines)
}

func (s *Service) applyDeadlines(ctx context.Context, roomID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		room, err := lockRoom(ctx, tx, uuid.Nil, roomID)
		switch {
		case err != nil:
			return err
		case room.isDue(room.PurgeAt):
			return room.purge(ctx)
		case room.isDue(room.EndsAt):
			return room.end(ctx)
		}
		if err := room.endOverdueCallIn(ctx); err != nil {
			return err
		}
		return room.editParticipants(ctx, `is_present AND presence_expires_at < now()`, func(expired *participant) {
			expired.leaveRoom(api.RoomLeaveReasonTimedOut)
		})
	})
}

func (r *lockedRoom) isDue(deadline *time.Time) bool {
	return deadline != nil && !deadline.After(r.tx.Now)
}

// endOverdueCallIn only updates the role. The relay has already stopped forwarding at the deadline.
func (r *lockedRoom) endOverdueCallIn(ctx context.Context) error {
	caller, err := r.findCaller(ctx)
	if caller == nil || !r.isDue(caller.SpeakingUntil) {
		return err
	}
	caller.becomeListener()
	return r.saveParticipants(ctx, caller)
}

func (r *lockedRoom) purge(ctx context.Context) error {
	_, err := r.tx.Exec(ctx, `
		WITH chat AS (DELETE FROM room_chat_messages WHERE room_id = $1),
			participants AS (DELETE FROM room_participants WHERE room_id = $1),
			lease AS (DELETE FROM room_audio_leases WHERE room_id = $1)
		UPDATE rooms SET purge_at = NULL WHERE id = $1`, r.ID)
	return err
}
