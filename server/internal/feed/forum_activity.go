package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

// RecordTopicOpened adds the forum activity of a topic that tx has inserted.
func RecordTopicOpened(tx *database.Tx, authorID, topicID uuid.UUID) {
	recordForumActivity(tx, authorID, topicID, nil)
}

// RecordReply adds the forum activity of a reply that tx has inserted. If the author already has an
// item for the topic on this UTC day, that item moves up and shows the reply.
func RecordReply(tx *database.Tx, authorID, topicID, replyID uuid.UUID) {
	recordForumActivity(tx, authorID, topicID, &replyID)
}

func recordForumActivity(tx *database.Tx, authorID, topicID uuid.UUID, replyID *uuid.UUID) {
	tx.Queue(`
		INSERT INTO feed_items (author_id, type, topic_id, topic_author_id, activity_day, reply_id, created_at)
		SELECT $1, 'forumActivity', id, author_id, ($4::timestamptz AT TIME ZONE 'UTC')::date, $3, $4
		FROM topics WHERE id = $2
		ON CONFLICT (topic_id, author_id, activity_day)
			DO UPDATE SET reply_id = $3, created_at = $4, position = DEFAULT`,
		authorID, topicID, replyID, tx.Now)
}

// RemoveReplyActivity makes the item that shows replyID fall back to its author's latest other post
// in the topic on that day, and deletes the item if there is none. The caller holds the topic's lock.
func RemoveReplyActivity(ctx context.Context, tx *database.Tx, authorID, topicID, replyID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH item AS (
			SELECT id, author_id, activity_day FROM feed_items WHERE topic_id = $1 AND author_id = $3 AND reply_id = $2
		), posts AS (
			SELECT id AS reply_id, sequence, author_id, created_at FROM replies
			WHERE author_id = $3 AND topic_id = $1 AND id <> $2 AND NOT removed
			UNION ALL
			SELECT NULL, 0, author_id, created_at FROM topics WHERE id = $1
		), fallback AS (
			SELECT item.id, posts.reply_id, posts.created_at FROM item JOIN posts USING (author_id)
			WHERE (posts.created_at AT TIME ZONE 'UTC')::date = item.activity_day
			ORDER BY sequence DESC LIMIT 1
		), updated AS (
			UPDATE feed_items SET reply_id = fallback.reply_id, created_at = fallback.created_at
			FROM fallback WHERE feed_items.id = fallback.id
		)
		DELETE FROM feed_items WHERE id IN (SELECT id FROM item) AND NOT EXISTS (SELECT FROM fallback)`,
		topicID, replyID, authorID)
	if err != nil {
		return fmt.Errorf("remove the activity of reply %s: %w", replyID, err)
	}
	return nil
}

// RemoveTopicActivity deletes every user's forum activity in a removed topic.
func RemoveTopicActivity(ctx context.Context, tx *database.Tx, topicID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM feed_items WHERE topic_id = $1`, topicID); err != nil {
		return fmt.Errorf("remove the activity of topic %s: %w", topicID, err)
	}
	return nil
}

// DeleteUserData deletes a user's forum activity. Their photo posts and comments stay.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM feed_items WHERE author_id = $1 AND type = 'forumActivity' AND NOT removed`, userID)
	if err != nil {
		return fmt.Errorf("delete the forum activity of %s: %w", userID, err)
	}
	return nil
}
