package rooms

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

const liveTopicConstraint = "rooms_live_topic_index"

// formatVisibleCondition returns the SQL condition under which a viewer can see a row of rooms.
// The arguments are SQL placeholders.
func formatVisibleCondition(viewer, now string) string {
	return fmt.Sprintf(`(rooms.state <> 'deleted' AND NOT rooms.removed
		AND rooms.host_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = %[1]s)
		AND (rooms.state <> 'scheduled' OR rooms.host_id = %[1]s
			OR rooms.scheduled_at > %[2]s::timestamptz - interval '2 hours'))`, viewer, now)
}

// formatRoomColumns returns the SQL columns of an api.Room. viewer is an SQL placeholder.
func formatRoomColumns(viewer string) string {
	return fmt.Sprintf(`id, title, category_id, state, scheduled_at, started_at, ended_at, speaker_count,
		participant_count - speaker_count AS listener_count,
		(SELECT summary FROM user_summaries WHERE id = host_id) AS host,
		(SELECT name FROM categories WHERE id = rooms.category_id) AS category_name,
		(SELECT json_build_object('id', id, 'title', title) FROM topics
			WHERE id = topic_id AND NOT removed
				AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = %[1]s)) AS topic,
		array_to_json(array(
			SELECT (SELECT summary FROM user_summaries WHERE id = user_id) FROM room_participants
			WHERE room_id = rooms.id AND speaker_slot IS NOT NULL
				AND user_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = %[1]s)
			ORDER BY speaker_slot LIMIT 3)) AS speakers,
		EXISTS (SELECT FROM room_reminders WHERE room_id = rooms.id AND user_id = %[1]s) AS has_reminder,
		(SELECT count(*) FROM room_reminders WHERE room_id = rooms.id) AS reminder_count`, viewer)
}

var getRoomQuery = `SELECT ` + formatRoomColumns("$2") + ` FROM rooms WHERE id = $1 AND ` + formatVisibleCondition("$2", "$3")

func listRooms(ctx context.Context, db *database.DB, viewerID uuid.UUID, params api.ListRoomsParams) (pagination.Page[api.Room], error) {
	filter, arguments := formatVisibleCondition("$4", "$5"), []any{viewerID, db.Now()}
	// A condition on a parameter that can be NULL would share one plan between the two cases.
	addEqualityFilter := func(column string, id *uuid.UUID) {
		if id != nil {
			arguments = append(arguments, id)
			filter += fmt.Sprintf(` AND %s = $%d`, column, pagination.ArgumentCount+len(arguments))
		}
	}
	addEqualityFilter("category_id", params.CategoryID)
	addEqualityFilter("topic_id", params.TopicID)
	if params.HostedByFriends != nil && *params.HostedByFriends {
		// IS TRUE makes the friends a hash table, instead of an index lookup per friend.
		filter += ` AND (host_id IN (SELECT friend_id FROM friend_pairs WHERE user_id = $4)) IS TRUE`
	}
	if params.WithReminder != nil && *params.WithReminder {
		filter += ` AND id IN (SELECT room_id FROM room_reminders WHERE user_id = $4)`
	}
	request := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}

	if params.State == api.RoomListStateScheduled {
		return pagination.QueryOldestFirst[api.Room](ctx, db, request, `
			SELECT `+formatRoomColumns("$4")+`, scheduled_at, position FROM rooms
			WHERE state = 'scheduled' AND (scheduled_at, position) > ($1, $2) AND `+filter+`
			ORDER BY rooms.scheduled_at, position LIMIT $3`, arguments...)
	}
	// A cursor's first sort value is a time, so the participant count is converted to one.
	return pagination.QueryNewestFirst[api.Room](ctx, db, request, `
		SELECT `+formatRoomColumns("$4")+`, to_timestamp(participant_count), position FROM rooms
		WHERE state = 'live' AND (to_timestamp(participant_count), position) < ($1, $2) AND `+filter+`
		ORDER BY participant_count DESC, position DESC LIMIT $3`, arguments...)
}

// checkRoomReferences checks the host's room count and that the category and the topic exist for them.
func checkRoomReferences(ctx context.Context, tx *database.Tx, hostID uuid.UUID, request api.CreateRoomRequest) error {
	var hasCategory, hasTopic bool
	var openRoomCount int
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM categories WHERE id = $2),
			EXISTS (SELECT FROM topics WHERE id = $3 AND NOT removed
				AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)),
			(SELECT count(*) FROM rooms WHERE host_id = $1 AND state IN ('scheduled', 'live'))`,
		hostID, request.CategoryID, request.TopicID).Scan(&hasCategory, &hasTopic, &openRoomCount)
	switch {
	case err != nil:
		return fmt.Errorf("check the references of room %s: %w", request.ID, err)
	case !hasCategory:
		return apierror.NotFound("category")
	case request.TopicID != nil && !hasTopic:
		return apierror.NotFound("topic")
	case openRoomCount >= maxOpenRoomsPerHost:
		return errTooManyRooms
	default:
		return nil
	}
}

func insertScheduledRoom(ctx context.Context, tx *database.Tx, hostID uuid.UUID, request api.CreateRoomRequest) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO rooms (id, host_id, title, category_id, topic_id, state, scheduled_at, created_at)
		VALUES ($1, $2, $3, $4, $5, 'scheduled', $6, $7)`,
		request.ID, hostID, request.Title, request.CategoryID, request.TopicID, request.ScheduledAt, tx.Now)
	if database.IsUniqueViolation(err, "rooms_pkey") {
		return apierror.IDConflict(request.ID)
	}
	return err
}

// channelState is the part of a row of rooms that the room channel follows.
type channelState struct {
	api.RoomStatus
	Version     int64
	ChatVersion int64
}

func findChannelState(ctx context.Context, q database.Querier, roomID uuid.UUID) (*channelState, error) {
	return database.FindRow[channelState](ctx, q,
		`SELECT ends_at, call_in_seconds, version, chat_version FROM rooms WHERE id = $1`, roomID)
}
