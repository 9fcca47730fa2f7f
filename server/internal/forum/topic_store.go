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

const (
	topicHeaderColumns = `id, author_id, title, last_sequence`
	topicHeaderQuery   = `SELECT ` + topicHeaderColumns + ` FROM topics WHERE id = $2 AND ` + isTopicVisible
)

// topicHeader is what the rules need of a topic.
type topicHeader struct {
	ID           uuid.UUID
	AuthorID     uuid.UUID
	Title        string
	LastSequence int
}

func getTopicHeader(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) (topicHeader, error) {
	return database.GetRow[topicHeader](ctx, q, "topic", topicHeaderQuery, viewerID, topicID)
}

func lockTopic(ctx context.Context, tx *database.Tx, viewerID, topicID uuid.UUID) (topicHeader, error) {
	return database.GetRow[topicHeader](ctx, tx, "topic", topicHeaderQuery+` FOR NO KEY UPDATE`, viewerID, topicID)
}

func getTopic(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) (api.Topic, error) {
	return database.GetRow[api.Topic](ctx, q, "topic", `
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

func listTopics(ctx context.Context, q database.Querier, viewerID, categoryID uuid.UUID, request pagination.Request) (pagination.Page[api.TopicSummary], error) {
	return pagination.QueryNewestFirst[api.TopicSummary](ctx, q, request, `
		WITH hidden AS (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		SELECT id, title, reply_count, last_reply_at, has_poll, has_images, replier_id IS NOT NULL AS is_last_post_reply,
			(SELECT summary FROM user_summaries WHERE id = coalesce(replier_id, author_id)) AS last_poster,
			least(reply_count, last_sequence - coalesce(
				(SELECT last_read_sequence FROM topic_readers WHERE user_id = $4 AND topic_id = page.id), last_sequence
			)) AS new_reply_count,
			coalesce((SELECT host_id NOT IN (TABLE hidden) FROM rooms WHERE topic_id = page.id AND state = 'live'), false) AS has_live_room,
			last_reply_at, position
		FROM (
			SELECT *, CASE WHEN last_replier_id NOT IN (TABLE hidden) THEN last_replier_id END AS replier_id FROM topics
			WHERE category_id = $5 AND NOT removed AND (last_reply_at, position) < ($1, $2) AND author_id NOT IN (TABLE hidden)
			ORDER BY last_reply_at DESC, position DESC LIMIT $3
		) AS page
		ORDER BY last_reply_at DESC, position DESC`, viewerID, categoryID)
}

// insertTopic also makes the author a reader, so that the list shows them their new replies.
func insertTopic(ctx context.Context, tx *database.Tx, authorID uuid.UUID, request api.CreateTopicRequest) error {
	_, err := tx.Exec(ctx, `
		WITH reader AS (INSERT INTO topic_readers (user_id, topic_id, last_read_sequence) VALUES ($1, $2, 0))
		INSERT INTO topics (author_id, id, category_id, title, body, has_poll, has_images, last_reply_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)`,
		authorID, request.ID, request.CategoryID, request.Title, request.Body, request.Poll != nil, len(request.ImageIds) > 0, tx.Now)
	return describeIDConflict(err, topicPosts, request.ID)
}

// updateTopic stores an edit whose poll and images are already applied.
func updateTopic(ctx context.Context, tx *database.Tx, topicID uuid.UUID, request api.UpdateTopicRequest) error {
	_, err := tx.Exec(ctx, `
		UPDATE topics SET title = $2, body = $3, has_images = $4, has_poll = EXISTS (SELECT FROM polls WHERE topic_id = $1), edited_at = $5
		WHERE id = $1`, topicID, request.Title, request.Body, len(request.ImageIds) > 0, tx.Now)
	return err
}
