package rooms

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
)

const (
	chatHistoryLength        = 50
	chatRateWindow           = 10 * time.Second
	maxChatMessagesPerWindow = 5
)

// ListChatMessages returns the latest messages that a participant can see, the oldest first.
func (s *Service) ListChatMessages(ctx context.Context, session httpserver.Session, roomID uuid.UUID) ([]api.RoomChatMessage, error) {
	if _, err := getActor(ctx, s.db, session, roomID); err != nil {
		return nil, err
	}
	return listChatHistory(ctx, s.db, session.UserID, roomID)
}

// SendChatMessage stores a participant's message. A repeated request returns the first result.
func (s *Service) SendChatMessage(ctx context.Context, session httpserver.Session, roomID uuid.UUID, request api.SendRoomChatMessageRequest) (sent api.RoomChatMessage, err error) {
	err = s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, _ *participant) error {
		message, err := findChatMessage(ctx, room.tx, request.ID)
		if err == nil && message == nil {
			message, err = room.createChatMessage(ctx, session.UserID, request)
		}
		switch {
		case err != nil:
			return err
		case message.Author.ID != session.UserID || message.RoomID != roomID:
			return apierror.IDConflict(request.ID)
		case message.Removed:
			return errChatMessageNotFound
		}
		sent = message.RoomChatMessage
		return nil
	})
	return sent, err
}

// DeleteChatMessage removes the session's own message, or one that its role may delete.
func (s *Service) DeleteChatMessage(ctx context.Context, session httpserver.Session, roomID, messageID uuid.UUID) error {
	return s.runAsParticipant(ctx, session, roomID, func(room *lockedRoom, actor *participant) error {
		message, err := findChatMessage(ctx, room.tx, messageID)
		if err != nil {
			return err
		}
		if message == nil || message.RoomID != roomID {
			return errChatMessageNotFound
		}
		if message.Author.ID != actor.UserID {
			author, err := getTarget(ctx, room.tx, roomID, message.Author.ID)
			if err != nil {
				return err
			}
			if err := checkPermission(actor.Role, actionDeleteChatMessage, author.Role); err != nil {
				return err
			}
		}
		return room.removeChatMessages(ctx, `id = $3`, messageID)
	})
}

func (r *lockedRoom) createChatMessage(ctx context.Context, authorID uuid.UUID, request api.SendRoomChatMessageRequest) (*chatMessage, error) {
	if err := checkChatRate(ctx, r.tx, authorID); err != nil {
		return nil, err
	}
	version, err := r.takeNextChatVersion(ctx)
	if err != nil {
		return nil, err
	}
	// If another room's message has just taken the id, the caller finds that one and reports the conflict.
	_, err = r.tx.Exec(ctx, `
		INSERT INTO room_chat_messages (id, room_id, author_id, text, sequence, version, created_at)
		VALUES ($1, $2, $3, $4, $5, $5, $6) ON CONFLICT (id) DO NOTHING`,
		request.ID, r.ID, authorID, request.Text, version, r.tx.Now)
	if err != nil {
		return nil, fmt.Errorf("insert chat message %s: %w", request.ID, err)
	}
	return findChatMessage(ctx, r.tx, request.ID)
}

// removeChatMessages erases the room's messages that meet a constant SQL condition on id, which is $3.
func (r *lockedRoom) removeChatMessages(ctx context.Context, condition string, id uuid.UUID) error {
	version, err := r.takeNextChatVersion(ctx)
	if err != nil {
		return err
	}
	_, err = r.tx.Exec(ctx, `
		UPDATE room_chat_messages SET removed = true, text = '', version = $2
		WHERE room_id = $1 AND NOT removed AND `+condition, r.ID, version, id)
	return err
}

func (r *lockedRoom) takeNextChatVersion(ctx context.Context) (int64, error) {
	r.tx.PublishAfterCommit(subjectChatChanged, r.ID)
	return database.QueryValue[int64](ctx, r.tx, `UPDATE rooms SET chat_version = chat_version + 1 WHERE id = $1 RETURNING chat_version`, r.ID)
}

// checkChatRate counts stored messages under the author's lock, so the limit is exact across instances.
func checkChatRate(ctx context.Context, tx *database.Tx, authorID uuid.UUID) error {
	windowStart := tx.Now.Add(-chatRateWindow)
	recentTimes, err := database.QueryValues[time.Time](ctx, tx,
		`SELECT created_at FROM room_chat_messages WHERE author_id = $1 AND created_at > $2 ORDER BY created_at`, authorID, windowStart)
	if err != nil || len(recentTimes) < maxChatMessagesPerWindow {
		return err
	}
	message := fmt.Sprintf("the limit is %d chat messages in %s", maxChatMessagesPerWindow, chatRateWindow)
	return apierror.TooManyRequests(api.ErrorCodeRateLimited, message, recentTimes[0].Sub(windowStart))
}
