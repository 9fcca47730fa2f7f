package profiles

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// loadProfileDetails returns a profile without its weekly rank and tier bounds.
func loadProfileDetails(ctx context.Context, q database.Querier, viewerID, userID uuid.UUID) (api.Profile, error) {
	return database.QueryRow[api.Profile](ctx, q, `
		WITH hidden AS (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)
		SELECT mood, about, role, created_at,
			(SELECT summary FROM user_summaries WHERE id = $2) AS user,
			(SELECT points FROM user_points WHERE user_id = $2) AS points,
			(SELECT count(*) FROM trophies WHERE awarded_to = $2) AS trophy_count,
			(SELECT count(*) FROM friend_pairs WHERE user_id = $2 AND friend_id NOT IN (TABLE hidden)) AS friend_count,
			EXISTS (
				SELECT FROM friendships
				WHERE user_a = least($1, $2) AND user_b = greatest($1, $2) AND status = 'accepted'
			) AS is_friend,
			coalesce((SELECT post_count FROM posting_counters WHERE user_id = $2 AND post_type = 'topic'), 0) AS topic_count,
			coalesce((SELECT post_count FROM posting_counters WHERE user_id = $2 AND post_type = 'reply'), 0) AS reply_count,
			(
				SELECT count(*) FROM (
					SELECT FROM profile_visits
					WHERE $1 = $2 AND profile_id = $2 AND is_new AND visitor_id NOT IN (TABLE hidden)
					LIMIT $3
				) AS new_visits
			) AS new_visitor_count
		FROM users WHERE id = $2`,
		viewerID, userID, pagination.MaxBadgeCount)
}
