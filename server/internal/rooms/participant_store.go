package rooms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"floodlight/internal/database"
)

const participantColumns = `user_id, session_id, role, invited_role, speaker_slot, speaking_until, has_spoken,
	muted_by_host, is_microphone_on, hand_order, hand_subject, leave_reason, removed, arrival_order`

func findParticipant(ctx context.Context, q database.Querier, roomID, userID uuid.UUID) (*participant, error) {
	return database.FindRow[participant](ctx, q,
		`SELECT `+participantColumns+` FROM room_participants WHERE room_id = $1 AND user_id = $2`, roomID, userID)
}

// listParticipants returns the room's participants that meet a constant SQL condition.
func listParticipants(ctx context.Context, q database.Querier, roomID uuid.UUID, condition string) ([]*participant, error) {
	return queryParticipants(ctx, q,
		`SELECT `+participantColumns+` FROM room_participants WHERE room_id = $1 AND `+condition, roomID)
}

// listChangedParticipants returns the participants that were written after version, with their User.
func listChangedParticipants(ctx context.Context, q database.Querier, roomID uuid.UUID, version int64) ([]*participant, error) {
	return queryParticipants(ctx, q, `
		SELECT `+participantColumns+`, (SELECT summary FROM user_summaries WHERE id = user_id) AS user
		FROM room_participants WHERE room_id = $1 AND version > $2 ORDER BY arrival_order`, roomID, version)
}

func queryParticipants(ctx context.Context, q database.Querier, sql string, arguments ...any) ([]*participant, error) {
	rows, err := q.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, fmt.Errorf("list participants: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToAddrOfStructByNameLax[participant])
}

func listHandQueue(ctx context.Context, q database.Querier, roomID uuid.UUID, hasCallIns bool) ([]*participant, error) {
	queue, err := listParticipants(ctx, q, roomID, `hand_raised`)
	sortHandQueue(queue, hasCallIns)
	return queue, err
}

// findCurrentRoomID returns the room that the user is in, or nil.
func findCurrentRoomID(ctx context.Context, q database.Querier, userID uuid.UUID) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, q, `SELECT room_id FROM room_participants WHERE user_id = $1 AND is_present`, userID)
}

func upsertParticipants(tx *database.Tx, roomID uuid.UUID, version int64, changed ...*participant) {
	for _, p := range changed {
		tx.Queue(`
			INSERT INTO room_participants (room_id, user_id, session_id, role, invited_role, speaker_slot, speaking_until,
				has_spoken, muted_by_host, is_microphone_on, hand_order, hand_subject, leave_reason, arrival_order,
				version, presence_expires_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, now())
			ON CONFLICT (room_id, user_id) DO UPDATE SET session_id = $3, role = $4, invited_role = $5, speaker_slot = $6,
				speaking_until = $7, has_spoken = $8, muted_by_host = $9, is_microphone_on = $10, hand_order = $11,
				hand_subject = $12, leave_reason = $13, arrival_order = $14, version = $15`,
			roomID, p.UserID, p.SessionID, p.Role, p.InvitedRole, p.SpeakerSlot, p.SpeakingUntil, p.HasSpoken,
			p.MutedByHost, p.IsMicrophoneOn, p.HandOrder, p.HandSubject, p.LeaveReason, p.ArrivalOrder, version)
	}
}

// startPresence gives a user who has just joined presenceTimeout to subscribe.
func startPresence(ctx context.Context, tx *database.Tx, roomID, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE room_participants SET presence_expires_at = now() + $3 WHERE room_id = $1 AND user_id = $2`,
		roomID, userID, presenceTimeout)
	return err
}

// renewPresences runs without the room's lock. It skips locked rows, so it cannot deadlock with a
// command, and the next call renews them.
func renewPresences(ctx context.Context, q database.Querier, roomID uuid.UUID, sessionIDs []uuid.UUID) error {
	_, err := q.Exec(ctx, `
		UPDATE room_participants SET presence_expires_at = now() + $3
		WHERE room_id = $1 AND user_id IN (
			SELECT user_id FROM room_participants
			WHERE room_id = $1 AND is_present AND presence_expires_at < now() + $4 AND session_id = ANY($2)
			FOR NO KEY UPDATE SKIP LOCKED)`,
		roomID, sessionIDs, presenceTimeout, presenceTimeout-presenceRenewalAge)
	return err
}

// audioPeer is a signed-in session that is in a room.
type audioPeer struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	// PublishingSlot is nil unless the microphone is on.
	PublishingSlot *int
	SpeakingUntil  *time.Time
}

func listAudioPeers(ctx context.Context, q database.Querier, roomID uuid.UUID) ([]audioPeer, error) {
	return database.QueryRows[audioPeer](ctx, q, `
		SELECT session_id, user_id, CASE WHEN is_microphone_on THEN speaker_slot END AS publishing_slot, speaking_until
		FROM room_participants
		WHERE room_id = $1 AND is_present AND EXISTS (SELECT FROM sessions WHERE sessions.id = session_id)`, roomID)
}
