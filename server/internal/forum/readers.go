package forum

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/users"
)

// MarkRead moves the user's read position forward to sequence. Reaching the newest reply also marks
// the topic's notification as read.
func (s *Service) MarkRead(ctx context.Context, userID, topicID uuid.UUID, sequence int) error {
	return users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		topic, err := getTopicHeader(ctx, tx, userID, topicID)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO topic_readers (user_id, topic_id, last_read_sequence) VALUES ($1, $2, $3)
			ON CONFLICT (user_id, topic_id) DO UPDATE SET last_read_sequence = $3 WHERE topic_readers.last_read_sequence < $3`,
			userID, topicID, min(sequence, topic.LastSequence))
		if err != nil || sequence < topic.LastSequence {
			return err
		}
		return notifications.MarkTargetRead(ctx, tx, userID, topicID)
	})
}

// SetMuted turns the user's notifications about a topic off or on.
func (s *Service) SetMuted(ctx context.Context, userID, topicID uuid.UUID, isMuted bool) error {
	return users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		if _, err := getTopicHeader(ctx, tx, userID, topicID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO topic_readers (user_id, topic_id, last_read_sequence, is_muted) VALUES ($1, $2, 0, $3)
			ON CONFLICT (user_id, topic_id) DO UPDATE SET is_muted = $3`, userID, topicID, isMuted)
		return err
	})
}

// acceptsNotifications reports whether the user has not muted the topic and can still open it.
func acceptsNotifications(ctx context.Context, q database.Querier, userID uuid.UUID, topic topicHeader) (bool, error) {
	return database.QueryValue[bool](ctx, q, `
		SELECT NOT EXISTS (SELECT FROM topic_readers WHERE user_id = $1 AND topic_id = $2 AND is_muted)
			AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $1 AND hidden_id = $3)`,
		userID, topic.ID, topic.AuthorID)
}
