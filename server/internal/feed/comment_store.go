package feed

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

const commentColumns = `id, text, created_at, (SELECT summary FROM user_summaries WHERE id = author_id) AS author`

type storedComment struct {
	api.Comment
	FeedItemID uuid.UUID
	Removed    bool
}

func listComments(ctx context.Context, q database.Querier, viewerID, postID uuid.UUID, request pagination.Request) (pagination.Page[api.Comment], error) {
	return pagination.QueryNewestFirst[api.Comment](ctx, q, request, `
		SELECT `+commentColumns+`, created_at, position FROM comments
		WHERE feed_item_id = $5 AND NOT removed AND (created_at, position) < ($1, $2)
			AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		ORDER BY created_at DESC, position DESC LIMIT $3`,
		viewerID, postID)
}

// findComment returns a removed comment too, and nil for one that is missing or hidden from viewerID.
func findComment(ctx context.Context, q database.Querier, viewerID, commentID uuid.UUID) (*storedComment, error) {
	return database.FindRow[storedComment](ctx, q, `
		SELECT `+commentColumns+`, feed_item_id, removed FROM comments
		WHERE id = $1 AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $2 AND hidden_id = author_id)`,
		commentID, viewerID)
}

// insertComment also counts the comment. It returns nil if the id exists.
func insertComment(ctx context.Context, tx *database.Tx, authorID, postID uuid.UUID, request api.CreateCommentRequest) (*api.Comment, error) {
	return database.FindRow[api.Comment](ctx, tx, `
		WITH inserted AS (
			INSERT INTO comments (id, feed_item_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (id) DO NOTHING RETURNING *
		), counted AS (
			UPDATE feed_items SET comment_count = comment_count + 1 FROM inserted WHERE feed_items.id = feed_item_id
		)
		SELECT `+commentColumns+` FROM inserted`,
		request.ID, postID, authorID, request.Text, tx.Now)
}

func lockPostOfComment(ctx context.Context, tx *database.Tx, commentID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`SELECT FROM feed_items WHERE id = (SELECT feed_item_id FROM comments WHERE id = $1) FOR NO KEY UPDATE`, commentID)
	return err
}

// markCommentRemoved also lowers the count. It returns the comment's author, or nil if the comment is
// missing or already removed.
func markCommentRemoved(ctx context.Context, tx *database.Tx, commentID uuid.UUID) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, tx, `
		WITH marked AS (
			UPDATE comments SET removed = true, text = '' WHERE id = $1 AND NOT removed RETURNING feed_item_id, author_id
		)
		UPDATE feed_items SET comment_count = comment_count - 1 FROM marked WHERE id = feed_item_id
		RETURNING marked.author_id`,
		commentID)
}

func markPostCommentsRemoved(ctx context.Context, tx *database.Tx, postID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE comments SET removed = true, text = '' WHERE feed_item_id = $1 AND NOT removed`, postID)
	return err
}
