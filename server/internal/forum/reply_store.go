package forum

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const (
	isReplyVisible      = `NOT replies.removed AND replies.author_id NOT IN ` + hiddenUserIDs
	isReplyTopicVisible = `EXISTS (SELECT FROM topics WHERE topics.id = replies.topic_id AND ` + isTopicVisible + `)`

	// replyColumns has the shape of the contract's Reply. Whoever can see a reply can see its topic, so
	// only a quoted reply can be unavailable.
	replyColumns = `
		id, topic_id, sequence, body, upvotes, edited_at, created_at,
		(SELECT summary FROM user_summaries WHERE id = author_id) AS author,
		CASE WHEN upvotes = 0 THEN false
			ELSE (SELECT true FROM upvotes WHERE post_id = replies.id AND post_type = 'reply' AND user_id = $1) IS NOT NULL
		END AS is_upvoted,
		CASE WHEN quotes_topic OR quoted_reply_id IS NOT NULL THEN json_build_object('source', (
			SELECT json_build_object(
				'sequence', source.sequence,
				'author', (SELECT summary FROM user_summaries WHERE id = source.author_id),
				'excerpt', left(source.body, 280))
			FROM (
				SELECT 0 AS sequence, author_id, coalesce(nullif(body, ''), title) AS body FROM topics
				WHERE replies.quotes_topic AND id = replies.topic_id
				UNION ALL
				SELECT sequence, author_id, body FROM replies AS quoted
				WHERE id = replies.quoted_reply_id AND NOT removed
					AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $1 AND hidden_id = quoted.author_id)
			) AS source
		)) END AS quote`

	maxNewReplyCount = 100
)

// replyTarget is a locked topic, with the other facts that a new reply needs, read in one round trip.
type replyTarget struct {
	topicHeader
	IsMutedByAuthor bool
	// StoredReplyAuthorID is the author of the reply that already has the new reply's id, if any.
	StoredReplyAuthorID *uuid.UUID
}

func lockReplyTarget(ctx context.Context, tx *database.Tx, viewerID, topicID, replyID uuid.UUID) (replyTarget, error) {
	return database.GetRow[replyTarget](ctx, tx, "topic", `
		SELECT `+topicHeaderColumns+`,
			coalesce((SELECT is_muted FROM topic_readers WHERE user_id = topics.author_id AND topic_id = $2), false) AS is_muted_by_author,
			(SELECT author_id FROM replies WHERE id = $3) AS stored_reply_author_id
		FROM topics WHERE id = $2 AND `+isTopicVisible+` FOR NO KEY UPDATE`, viewerID, topicID, replyID)
}

func getReply(ctx context.Context, q database.Querier, viewerID, replyID uuid.UUID) (api.Reply, error) {
	return database.GetRow[api.Reply](ctx, q, "reply",
		`SELECT `+replyColumns+` FROM replies WHERE id = $2 AND `+replyPosts.isVisible, viewerID, replyID)
}

// listRepliesAscending returns the first limit visible replies with a sequence number from first to last.
func listRepliesAscending(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID, first, last, limit int) ([]api.Reply, error) {
	return database.QueryRows[api.Reply](ctx, q, `
		SELECT `+replyColumns+` FROM replies WHERE topic_id = $2 AND sequence BETWEEN $3 AND $4 AND `+isReplyVisible+`
		ORDER BY sequence LIMIT $5`, viewerID, topicID, first, last, limit)
}

// listRepliesDescending returns the last limit visible replies with a sequence number up to last.
func listRepliesDescending(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID, last, limit int) ([]api.Reply, error) {
	return database.QueryRows[api.Reply](ctx, q, `
		SELECT `+replyColumns+` FROM replies WHERE topic_id = $2 AND sequence <= $3 AND `+isReplyVisible+`
		ORDER BY sequence DESC LIMIT $4`, viewerID, topicID, last, limit)
}

// listRepliesBySequence looks up each id separately. With sequence = ANY($3), the planner expects a
// topic of average length and reads all of its replies.
func listRepliesBySequence(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID, sequences []int) ([]api.Reply, error) {
	return database.QueryRows[api.Reply](ctx, q, `
		SELECT `+replyColumns+` FROM replies
		WHERE id = ANY (ARRAY(
			SELECT (SELECT id FROM replies WHERE topic_id = $2 AND sequence = selected) FROM unnest($3::integer[]) AS selected
		)) AND `+isReplyVisible, viewerID, topicID, sequences)
}

func countRepliesAfter(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID, sequence int) (int, error) {
	return database.GetValue[int](ctx, q, "topic", `
		SELECT (
			SELECT count(*) FROM (
				SELECT FROM replies WHERE topic_id = $2 AND sequence > $3 AND author_id <> $1 AND `+isReplyVisible+` ORDER BY sequence LIMIT $4
			) AS visible
		) AS count
		FROM topics WHERE id = $2 AND `+isTopicVisible, viewerID, topicID, sequence, maxNewReplyCount)
}

// insertReply appends a reply to a locked topic. An author who had read every reply has then read
// this one too.
func insertReply(ctx context.Context, tx *database.Tx, authorID uuid.UUID, topic topicHeader, request api.CreateReplyRequest) (api.Reply, error) {
	reply, err := database.QueryRow[api.Reply](ctx, tx, `
		WITH counted AS (
			UPDATE topics SET reply_count = reply_count + 1, last_sequence = $3,
				last_reply_at = greatest(last_reply_at, $8), last_replier_id = $1
			WHERE id = $2
		), reader AS (
			UPDATE topic_readers SET last_read_sequence = $3 WHERE user_id = $1 AND topic_id = $2 AND last_read_sequence = $3 - 1
		), inserted AS (
			INSERT INTO replies (author_id, topic_id, sequence, id, body, quoted_reply_id, quotes_topic, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, false), $8)
			RETURNING *
		)
		SELECT `+replyColumns+` FROM inserted AS replies`,
		authorID, topic.ID, topic.LastSequence+1, request.ID, request.Body, request.QuotedReplyID, request.QuotesTopic, tx.Now)
	return reply, describeIDConflict(err, replyPosts, request.ID)
}

func isReplyQuotable(ctx context.Context, q database.Querier, viewerID, topicID, replyID uuid.UUID) (bool, error) {
	return database.QueryValue[bool](ctx, q,
		`SELECT EXISTS (SELECT FROM replies WHERE topic_id = $2 AND id = $3 AND `+isReplyVisible+`)`, viewerID, topicID, replyID)
}

func updateReplyBody(ctx context.Context, tx *database.Tx, replyID uuid.UUID, body string) error {
	_, err := tx.Exec(ctx, `UPDATE replies SET body = $2, edited_at = $3 WHERE id = $1 AND body <> $2 AND NOT removed`, replyID, body, tx.Now)
	return err
}
