package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const (
	entryLimit = 100
	// friendWeight is the factor in the score column of popularity_scores.
	friendWeight = 3
)

// selectedWeek is the week column's value for the period $2 at the time $3.
const selectedWeek = `(
	SELECT CASE WHEN $2 = 'week' THEN get_leaderboard_week($3, time_zone) ELSE '-infinity' END
	FROM leaderboard_settings)`

// GetStanding returns userID's score, and their rank among the users that viewerID can see.
func GetStanding(ctx context.Context, db *database.DB, viewerID, userID uuid.UUID, period api.LeaderboardPeriod) (api.LeaderboardStanding, error) {
	standing, err := database.FindRow[api.LeaderboardStanding](ctx, db, `
		SELECT score, upvote_count, like_count, friend_count,
			1 + (SELECT coalesce(sum(user_count), 0) FROM popularity_histogram WHERE week = own.week AND score > own.score)
			- (
				SELECT count(DISTINCT hidden_id) FROM blocked_pairs
				WHERE viewer_id = $1 AND own.score < (
					SELECT score FROM popularity_scores WHERE user_id = hidden_id AND week = own.week)
			) AS rank
		FROM popularity_scores AS own
		WHERE user_id = $4 AND week = `+selectedWeek+` AND score > 0`,
		viewerID, period, db.Now(), userID)
	if err != nil {
		return api.LeaderboardStanding{}, fmt.Errorf("load the %s standing of user %s: %w", period, userID, err)
	}
	if standing == nil {
		return api.LeaderboardStanding{}, nil
	}
	return *standing, nil
}

func listEntries(ctx context.Context, db *database.DB, viewerID uuid.UUID, period api.LeaderboardPeriod) ([]api.LeaderboardEntry, error) {
	return database.QueryRows[api.LeaderboardEntry](ctx, db, `
		SELECT rank() OVER (ORDER BY score DESC) AS rank, score,
			(SELECT summary FROM user_summaries WHERE id = top.user_id) AS user
		FROM (
			SELECT user_id, score FROM popularity_scores
			WHERE week = `+selectedWeek+` AND score > 0
				AND user_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)
			ORDER BY score DESC, user_id DESC LIMIT $4
		) AS top
		ORDER BY score DESC, user_id DESC`,
		viewerID, period, db.Now(), entryLimit)
}

// mergeHistogram replaces the rows of each score with their sum, which changes no rank.
func mergeHistogram(ctx context.Context, q database.Querier) error {
	_, err := q.Exec(ctx, `
		WITH merged AS (
			DELETE FROM popularity_histogram
			WHERE (week, score) IN (SELECT week, score FROM popularity_histogram GROUP BY week, score HAVING count(*) > 1)
			RETURNING *
		)
		INSERT INTO popularity_histogram
		SELECT week, score, sum(user_count) FROM merged GROUP BY week, score HAVING sum(user_count) <> 0`)
	return err
}

func getWeekEnd(ctx context.Context, db *database.DB) (time.Time, error) {
	return database.QueryValue[time.Time](ctx, db, `
		SELECT (get_leaderboard_week($1, time_zone) + 7)::timestamp AT TIME ZONE time_zone
		FROM leaderboard_settings`, db.Now())
}
