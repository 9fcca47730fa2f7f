package rooms

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
)

// The steps in this file run in the transaction of a block, a moderator's action, a suspension or an
// account deletion. The caller has locked the affected users. Each step is idempotent.

// SeparateUsers takes each of two users out of the other's rooms, and deletes their reminders for them.
func SeparateUsers(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) error {
	locked, err := lockSelectedRooms(ctx, tx, `SELECT id FROM rooms WHERE host_id IN ($1, $2) AND state IN ('scheduled', 'live')`, firstID, secondID)
	if err != nil {
		return err
	}
	for _, room := range locked {
		guestID := firstID
		if room.HostID == firstID {
			guestID = secondID
		}
		if err := room.dismissUser(ctx, guestID, api.RoomLeaveReasonUnavailable); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM room_reminders WHERE room_id = $1 AND user_id = $2`, room.ID, guestID); err != nil {
			return err
		}
	}
	return nil
}

// RemoveRoom ends a live room or deletes a scheduled one, and hides it and its notifications.
func RemoveRoom(ctx context.Context, tx *database.Tx, roomID uuid.UUID) error {
	room, err := lockRoom(ctx, tx, uuid.Nil, roomID)
	if err != nil {
		return err
	}
	return room.remove(ctx)
}

// RemoveChatMessage erases a chat message, unless it has been deleted with its room's chat.
func RemoveChatMessage(ctx context.Context, tx *database.Tx, messageID uuid.UUID) error {
	message, err := findChatMessage(ctx, tx, messageID)
	if err != nil || message == nil {
		return err
	}
	room, err := lockRoom(ctx, tx, uuid.Nil, message.RoomID)
	if err != nil {
		return err
	}
	return room.removeChatMessages(ctx, `id = $3`, messageID)
}

// LeaveCurrentRoom takes the user out of the room that they are in, which closes their audio.
func LeaveCurrentRoom(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	roomID, err := findCurrentRoomID(ctx, tx, userID)
	if err != nil || roomID == nil {
		return err
	}
	room, err := lockRoom(ctx, tx, uuid.Nil, *roomID)
	if err != nil {
		return err
	}
	return room.dismissUser(ctx, userID, api.RoomLeaveReasonUnavailable)
}

// DeleteUserData takes the user out of their room, removes the rooms that they host, and erases their
// room titles, chat messages and reminders.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	locked, err := lockSelectedRooms(ctx, tx, `
		SELECT id FROM rooms WHERE host_id = $1 AND state IN ('scheduled', 'live')
		UNION SELECT room_id FROM room_participants WHERE user_id = $1 AND is_present
		UNION SELECT room_id FROM room_chat_messages WHERE author_id = $1`, userID)
	if err != nil {
		return err
	}
	for _, room := range locked {
		if err := room.deleteUserData(ctx, userID); err != nil {
			return err
		}
	}
	_, err = tx.Exec(ctx, `
		WITH reminders AS (DELETE FROM room_reminders WHERE user_id = $1)
		UPDATE rooms SET title = '', removed = true WHERE host_id = $1`, userID)
	return err
}

func (r *lockedRoom) deleteUserData(ctx context.Context, userID uuid.UUID) error {
	if err := r.removeChatMessages(ctx, `author_id = $3`, userID); err != nil {
		return err
	}
	if r.HostID == userID {
		return r.remove(ctx)
	}
	return r.dismissUser(ctx, userID, api.RoomLeaveReasonUnavailable)
}

func (r *lockedRoom) remove(ctx context.Context) error {
	if r.State == api.RoomStateLive {
		if err := r.end(ctx); err != nil {
			return err
		}
	}
	_, err := r.tx.Exec(ctx, `
		WITH reminders AS (DELETE FROM room_reminders WHERE room_id = $1)
		UPDATE rooms SET removed = true, state = CASE state WHEN 'scheduled' THEN 'deleted' ELSE state END WHERE id = $1`, r.ID)
	if err != nil {
		return fmt.Errorf("remove room %s: %w", r.ID, err)
	}
	return notifications.DeleteBySource(ctx, r.tx, notifications.Source{ActorID: r.HostID, ID: r.ID})
}

// lockSelectedRooms locks the rooms whose ids the query returns.
func lockSelectedRooms(ctx context.Context, tx *database.Tx, idQuery string, arguments ...any) (map[uuid.UUID]*lockedRoom, error) {
	roomIDs, err := database.QueryValues[uuid.UUID](ctx, tx, idQuery, arguments...)
	if err != nil {
		return nil, fmt.Errorf("select rooms: %w", err)
	}
	return lockRooms(ctx, tx, uuid.Nil, roomIDs)
}
