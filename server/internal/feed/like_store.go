package feed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
)

// insertLike also counts the like. It reports false if the like exists.
func insertLike(ctx context.Context, tx *database.Tx, userID, postID uuid.UUID) (bool, error) {
	result, err := tx.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO likes (feed_item_id, user_id, created_at) VALUES ($1, $2, $3)
			ON CONFLICT DO NOTHING RETURNING feed_item_id
		)
		UPDATE feed_items SET like_count = like_count + 1 FROM inserted WHERE id = feed_item_id`,
		postID, userID, tx.Now)
	return result.RowsAffected() > 0, err
}

// deleteLike also lowers the count. It returns the time of the like, or nil if there was none.
func deleteLike(ctx context.Context, tx *database.Tx, userID, postID uuid.UUID) (*time.Time, error) {
	return database.FindValue[time.Time](ctx, tx, `
		WITH deleted AS (
			DELETE FROM likes WHERE feed_item_id = $1 AND user_id = $2 RETURNING feed_item_id, created_at
		)
		UPDATE feed_items SET like_count = like_count - 1 FROM deleted WHERE id = feed_item_id
		RETURNING deleted.created_at`,
		postID, userID)
}

func deletePostLikes(ctx context.Context, tx *database.Tx, authorID, postID uuid.UUID) ([]leaderboard.Credit, error) {
	return database.QueryRows[leaderboard.Credit](ctx, tx, `
		DELETE FROM likes WHERE feed_item_id = $1
		RETURNING $2::uuid AS recipient_id, user_id AS giver_id, created_at AS given_at`,
		postID, authorID)
}
