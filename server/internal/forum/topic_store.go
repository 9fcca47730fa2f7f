package forum

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

const isTopicVisible = `NOT topics.removed
	AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $1 AND hidden_id = topics.author_id)`

const topicHeaderQuery = `
	SELECT id, author_id, title, reply_count, last_sequence FROM topics WHERE id = $2 AND ` + isTopicVisible

// topicHeader is what the rules need of a topic.
type topicHeader struct {
	ID           uuid.UUID
	AuthorID     uuid.UUID
	Title        string
	ReplyCount   int
	LastSequence int
}

func getTopicHeader(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) (topicHeader, error) {
	return findRequiredRow[topicHeader](ctx, q, "topic", topicHeaderQuery, viewerID, topicID)
}

func lockTopic(ctx context.Context, tx *database.Tx, viewerID, topicID uuid.UUID) (topicHeader, error) {
	return findRequiredRow[topicHeader](ctx, tx, "topic", topicHeaderQuery+` FOR NO KEY UPDATE`, viewerID, topicID)
}

func getTopic(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) (api.Topic, error) {
	return findRequiredRow[api.Topic](ctx, q, "topic", `
		SELECT id, category_id, title, body, upvotes, reply_count, last_sequence, last_reply_at, edited_at, created_at,
			last_read_sequence, coalesce(is_muted, false) AS is_muted,
			(SELECT name FROM categories WHERE id = category_id) AS category_name,
			(SELECT summary FROM user_summaries WHERE id = author_id) AS author,
			coalesce((SELECT images FROM content_images WHERE content_type = 'topic' AND content_id = topics.id), '[]') AS images,
			(SELECT `+pollObject+` FROM polls WHERE topic_id = topics.id) AS poll,
			EXISTS (SELECT FROM upvotes WHERE post_id = topics.id AND post_type = 'topic' AND user_id = $1) AS is_upvoted
		FROM topics LEFT JOIN topic_readers ON topic_id = topics.id AND user_id = $1
		WHERE id = $2 AND `+isTopicVisible, viewerID, topicID)
}

// listTopics uses scalar subqueries where EXISTS would do, because the planner may answer EXISTS by
// hashing the whole table.
func listTopics(ctx context.Context, q database.Querier, viewerID, categoryID uuid.UUID, request pagination.Request) (pagination.Page[api.TopicSummary], error) {
	return pagination.QueryNewestFirst[api.TopicSummary](ctx, q, request, `
		WITH hidden AS (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		SELECT id, title, reply_count, last_reply_at,
			(SELECT summary FROM user_summaries WHERE id = author_id) AS author,
			CASE WHEN last_replier_id NOT IN (SELECT hidden_id FROM hidden)
				THEN (SELECT summary FROM user_summaries WHERE id = last_replier_id) END AS last_replier,
			least(reply_count, last_sequence - coalesce(
				(SELECT last_read_sequence FROM topic_readers WHERE user_id = $4 AND topic_id = topics.id), last_sequence
			)) AS new_reply_count,
			(SELECT true FROM polls WHERE topic_id = topics.id) IS NOT NULL AS has_poll,
			(SELECT true FROM image_attachments WHERE content_id = topics.id AND content_type = 'topic' LIMIT 1) IS NOT NULL AS has_images,
			coalesce((SELECT host_id NOT IN (SELECT hidden_id FROM hidden) FROM rooms WHERE topic_id = topics.id AND state = 'live'), false) AS has_live_room,
			last_reply_at, position
		FROM topics
		WHERE category_id = $5 AND NOT removed AND (last_reply_at, position) < ($1, $2)
			AND author_id NOT IN (SELECT hidden_id FROM hidden)
		ORDER BY last_reply_at DESC, position DESC LIMIT $3`, viewerID, categoryID)
}

// insertTopic also makes the author a reader, so that the list shows them their new replies.
func insertTopic(ctx context.Context, tx *database.Tx, authorID uuid.UUID, request api.CreateTopicRequest) error {
	_, err := tx.Exec(ctx, `
		WITH reader AS (INSERT INTO topic_readers (user_id, topic_id, last_read_sequence) VALUES ($1, $2, 0) ON CONFLICT DO NOTHING)
		INSERT INTO topics (author_id, id, category_id, title, body, last_reply_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $6)`,
		authorID, request.ID, request.CategoryID, request.Title, request.Body, tx.Now)
	return describeIDConflict(err, topicPosts, request.ID)
}

func updateTopicText(ctx context.Context, tx *database.Tx, topicID uuid.UUID, title, body string) error {
	_, err := tx.Exec(ctx, `UPDATE topics SET title = $2, body = $3, edited_at = $4 WHERE id = $1`, topicID, title, body, tx.Now)
	return err
}
