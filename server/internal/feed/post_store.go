package feed

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// visiblePost selects the photo post $1, unless it is removed or hidden from the viewer $2.
const visiblePost = `
	FROM feed_items
	WHERE id = $1 AND type = 'photo' AND NOT removed
		AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $2 AND hidden_id = author_id)`

const postColumns = `id, author_id, caption, like_count, comment_count`

var postItemQuery = `SELECT ` + buildItemColumns("$2") + visiblePost

type photoPost struct {
	ID, AuthorID            uuid.UUID
	Caption                 string
	LikeCount, CommentCount int
}

func buildPostRoute(postID uuid.UUID) string {
	return "/posts/" + postID.String()
}

func getPostItem(ctx context.Context, q database.Querier, viewerID, postID uuid.UUID) (api.FeedItem, error) {
	return database.GetRow[api.FeedItem](ctx, q, "post", postItemQuery, postID, viewerID)
}

func getVisiblePost(ctx context.Context, q database.Querier, viewerID, postID uuid.UUID) (photoPost, error) {
	return database.GetRow[photoPost](ctx, q, "post", `SELECT `+postColumns+visiblePost, postID, viewerID)
}

func lockVisiblePost(ctx context.Context, tx *database.Tx, viewerID, postID uuid.UUID) (photoPost, error) {
	return database.GetRow[photoPost](ctx, tx, "post", `SELECT `+postColumns+visiblePost+` FOR NO KEY UPDATE`, postID, viewerID)
}

// insertPost reports false if the id exists.
func insertPost(ctx context.Context, tx *database.Tx, authorID uuid.UUID, request api.CreatePhotoPostRequest) (bool, error) {
	result, err := tx.Exec(ctx, `
		INSERT INTO feed_items (id, author_id, type, caption, created_at) VALUES ($1, $2, 'photo', $3, $4)
		ON CONFLICT (id) DO NOTHING`,
		request.ID, authorID, request.Caption, tx.Now)
	return result.RowsAffected() > 0, err
}

// isOwnPost is also true for a removed post.
func isOwnPost(ctx context.Context, q database.Querier, authorID, postID uuid.UUID) (bool, error) {
	return database.QueryValue[bool](ctx, q,
		`SELECT EXISTS (SELECT FROM feed_items WHERE id = $1 AND author_id = $2 AND type = 'photo')`, postID, authorID)
}

// markPostRemoved returns the post's author, or nil if the post is missing or already removed.
func markPostRemoved(ctx context.Context, tx *database.Tx, postID uuid.UUID) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, tx, `
		UPDATE feed_items SET removed = true, caption = '', like_count = 0, comment_count = 0
		WHERE id = $1 AND type = 'photo' AND NOT removed RETURNING author_id`, postID)
}
