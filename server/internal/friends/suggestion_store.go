package friends

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const (
	suggestionCount = 20
	// friendSampleSize bounds both hops of the search for friends of friends.
	friendSampleSize = 40
	// activitySampleSize is the number of latest point entries whose users count as active.
	activitySampleSize = 200
)

// mutualFriendCount counts the friends of other_id that are in the query's own_friends. In the FILTER
// clause, own_friends is hashed once for all rows.
const mutualFriendCount = `(
	SELECT count(*) FILTER (WHERE friend_id IN (SELECT id FROM own_friends))
	FROM friend_pairs WHERE user_id = other_id)`

// listSuggestions picks candidates from samples of fixed size, so its cost does not grow with the data.
func listSuggestions(ctx context.Context, q database.Querier, userID uuid.UUID, now time.Time) ([]api.FriendSuggestion, error) {
	return database.QueryRows[api.FriendSuggestion](ctx, q, `
		WITH own_friends AS MATERIALIZED (
			SELECT friend_id AS id, accepted_at FROM friend_pairs WHERE user_id = $1
		), mentions AS (
			SELECT friend_id AS other_id, true AS is_mutual
			FROM (SELECT id FROM own_friends ORDER BY accepted_at DESC LIMIT $3) AS sampled,
				LATERAL (SELECT friend_id FROM friend_pairs WHERE user_id = sampled.id ORDER BY accepted_at DESC LIMIT $3) AS theirs
			UNION ALL
			(SELECT user_id, false FROM point_entries ORDER BY id DESC LIMIT $4)
		), ranked AS (
			SELECT other_id, count(*) FILTER (WHERE is_mutual) AS sampled_mutual_count, count(*) AS mention_count
			FROM mentions
			WHERE other_id <> $1
				AND other_id NOT IN (SELECT other_id FROM friendship_sides WHERE user_id = $1)
				AND other_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)
			GROUP BY other_id
			ORDER BY sampled_mutual_count DESC, mention_count DESC, other_id
		), suggested AS (
			SELECT other_id, mention_count FROM ranked
			WHERE (SELECT status = 'active' OR suspended_until <= $2 FROM users WHERE id = other_id)
			ORDER BY sampled_mutual_count DESC, mention_count DESC, other_id LIMIT $5
		)
		SELECT (SELECT summary FROM user_summaries WHERE id = other_id) AS user, `+mutualFriendCount+` AS mutual_friend_count
		FROM suggested ORDER BY mutual_friend_count DESC, mention_count DESC, other_id`,
		userID, now, friendSampleSize, activitySampleSize, suggestionCount)
}
