package points

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// ListEntries returns a page of a user's own ledger, newest first. It never names a voter.
func ListEntries(ctx context.Context, q database.Querier, userID uuid.UUID, page pagination.Request) (pagination.Page[api.PointEntry], error) {
	return pagination.QueryNewestFirst[api.PointEntry](ctx, q, page, `
		SELECT entries.id, amount, reason, entries.created_at,
			(
				SELECT json_build_object('id', id, 'title', title, 'replySequence', replies.sequence)
				FROM topics
				WHERE id = CASE source_type WHEN 'topic' THEN source_id ELSE replies.topic_id END
					AND NOT removed
					AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
			) AS topic,
			entries.created_at, entries.id
		FROM (
			SELECT * FROM point_entries
			WHERE user_id = $4 AND (created_at, id) < ($1, $2)
			ORDER BY created_at DESC, id DESC LIMIT $3
		) AS entries
		LEFT JOIN replies ON source_type = 'reply' AND replies.id = source_id AND NOT replies.removed
		ORDER BY entries.created_at DESC, entries.id DESC`, userID)
}
