package forum

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// ListCategories returns every category in order, with the latest topic that viewerID can see.
func ListCategories(ctx context.Context, q database.Querier, viewerID uuid.UUID) ([]api.Category, error) {
	return database.QueryRows[api.Category](ctx, q, `
		SELECT id, name, description, icon, sort_order AS "order", topic_count, (
			SELECT json_build_object('title', title, 'lastReplyAt', last_reply_at) FROM topics
			WHERE category_id = categories.id AND NOT removed
				AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)
			ORDER BY last_reply_at DESC, position DESC LIMIT 1
		) AS latest_topic
		FROM categories ORDER BY sort_order, name`, viewerID)
}
