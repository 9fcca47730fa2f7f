package rooms

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// lockedRoom is a row of rooms that its transaction has locked. Every change to a room or its
// children goes through it.
type lockedRoom struct {
	ID                  uuid.UUID
	HostID              uuid.UUID
	Title               string
	State               api.RoomState
	EndsAt              *time.Time
	PurgeAt             *time.Time
	CallInSeconds       *api.CallInSeconds
	LastCallInRequestID *uuid.UUID
	Version             int64
	// IsVisible applies to the viewer for whom the room was locked.
	IsVisible bool

	tx *database.Tx
}

var lockRoomsQuery = `
	SELECT id, host_id, title, state, ends_at, purge_at, call_in_seconds, last_call_in_request_id, version,
		` + formatVisibleCondition("$2", "$3") + ` AS is_visible
	FROM rooms WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`

// lockRooms locks the existing rooms among roomIDs in id order. A step without a viewer passes uuid.Nil.
func lockRooms(ctx context.Context, tx *database.Tx, viewerID uuid.UUID, roomIDs []uuid.UUID) (map[uuid.UUID]*lockedRoom, error) {
	rows, err := database.QueryRows[lockedRoom](ctx, tx, lockRoomsQuery, roomIDs, viewerID, tx.Now)
	if err != nil {
		return nil, fmt.Errorf("lock rooms: %w", err)
	}
	locked := make(map[uuid.UUID]*lockedRoom, len(rows))
	for _, room := range rows {
		room.tx = tx
		locked[room.ID] = &room
	}
	return locked, nil
}

func lockRoom(ctx context.Context, tx *database.Tx, viewerID, roomID uuid.UUID) (*lockedRoom, error) {
	locked, err := lockRooms(ctx, tx, viewerID, []uuid.UUID{roomID})
	if err == nil && locked[roomID] == nil {
		return nil, errRoomNotFound
	}
	return locked[roomID], err
}

func (r *lockedRoom) checkLive() error {
	switch {
	case !r.IsVisible:
		return errRoomNotFound
	case r.State == api.RoomStateScheduled:
		return errRoomNotStarted
	case r.State == api.RoomStateEnded:
		return errRoomEnded
	default:
		return nil
	}
}

func (r *lockedRoom) checkScheduled() error {
	switch {
	case !r.IsVisible:
		return errRoomNotFound
	case r.State != api.RoomStateScheduled:
		return errRoomAlreadyStarted
	default:
		return nil
	}
}

func (r *lockedRoom) checkHost(userID uuid.UUID) error {
	switch {
	case !r.IsVisible:
		return errRoomNotFound
	case r.HostID != userID:
		return apierror.Forbidden("only the host can start, end or delete the room")
	default:
		return nil
	}
}

// getNextVersion returns the version that the next saved change gets.
func (r *lockedRoom) getNextVersion() int64 {
	return r.Version + 1
}

// findFreeSpeakerSlot returns the lowest free slot other than the host's, or errSpeakerLimitReached.
func (r *lockedRoom) findFreeSpeakerSlot(ctx context.Context) (int, error) {
	usedSlots, err := database.QueryValues[int](ctx, r.tx,
		`SELECT speaker_slot FROM room_participants WHERE room_id = $1 AND speaker_slot IS NOT NULL`, r.ID)
	if err != nil {
		return 0, fmt.Errorf("list speaker slots: %w", err)
	}
	for slot := range maxSpeakers {
		if slot != hostSlot && !slices.Contains(usedSlots, slot) {
			return slot, nil
		}
	}
	return 0, errSpeakerLimitReached
}

// assignSpeakerSlot gives a listener a free slot and the role. The caller saves the participant.
func (r *lockedRoom) assignSpeakerSlot(ctx context.Context, listener *participant, role api.RoomRole) error {
	slot, err := r.findFreeSpeakerSlot(ctx)
	if err == nil {
		listener.takeSpeakerSlot(role, slot)
	}
	return err
}

// saveParticipants writes the changed participants as one version.
func (r *lockedRoom) saveParticipants(ctx context.Context, changed ...*participant) error {
	upsertParticipants(r.tx, r.ID, r.getNextVersion(), changed...)
	return r.saveNextVersion(ctx)
}

// editParticipants applies edit to the participants that meet a constant SQL condition, and saves them.
func (r *lockedRoom) editParticipants(ctx context.Context, condition string, edit func(*participant)) error {
	selected, err := listParticipants(ctx, r.tx, r.ID, condition)
	if err != nil || len(selected) == 0 {
		return err
	}
	for _, changed := range selected {
		edit(changed)
	}
	return r.saveParticipants(ctx, selected...)
}

// dismissUser makes the user leave, if they are in the room.
func (r *lockedRoom) dismissUser(ctx context.Context, userID uuid.UUID, reason api.RoomLeaveReason) error {
	leaving, err := findParticipant(ctx, r.tx, r.ID, userID)
	if err != nil || !leaving.isPresent() {
		return err
	}
	leaving.leaveRoom(reason)
	return r.saveParticipants(ctx, leaving)
}

// saveNextVersion stores the call-in settings, derives the counts and the countdown from the
// participants, and wakes the workers after commit.
func (r *lockedRoom) saveNextVersion(ctx context.Context) error {
	r.Version = r.getNextVersion()
	r.tx.PublishAfterCommit(subjectRoomChanged, r.ID)
	_, err := r.tx.Exec(ctx, `
		UPDATE rooms SET version = $2, call_in_seconds = $3, last_call_in_request_id = $4,
			participant_count = present.participant_count, speaker_count = present.speaker_count,
			ends_at = CASE WHEN state = 'live' AND present.host_count = 0 THEN coalesce(ends_at, $5) END
		FROM (
			SELECT count(*) AS participant_count, count(speaker_slot) AS speaker_count,
				count(*) FILTER (WHERE role IN ('host', 'cohost')) AS host_count
			FROM room_participants WHERE room_id = $1 AND is_present
		) present
		WHERE id = $1`,
		r.ID, r.Version, r.CallInSeconds, r.LastCallInRequestID, r.tx.Now.Add(hostlessTimeout))
	if err != nil {
		return fmt.Errorf("save version %d of room %s: %w", r.Version, r.ID, err)
	}
	return nil
}
