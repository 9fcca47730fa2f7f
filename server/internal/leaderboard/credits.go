// Package leaderboard keeps each user's popularity score, for this week and for all time, and ranks
// users by it.
//
// Scores are counters that change in the transaction of the upvote, like or friendship. Their rows
// come last in the lock order, after user_points.
package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

// Kind is what a credit was given for.
type Kind string

// The kinds of credit.
const (
	KindUpvote     Kind = "upvote"
	KindLike       Kind = "like"
	KindFriendship Kind = "friendship"
)

// Credit is one upvote, like or accepted friendship. A friendship counts for both of its users, in
// whichever order they are given.
type Credit struct {
	RecipientID uuid.UUID
	GiverID     uuid.UUID
	// GivenAt is the stored time of the upvote, like or acceptance. It selects the week.
	GivenAt time.Time
}

// AddCredits counts credits that were just given. Credits from a user to themselves are ignored.
func AddCredits(ctx context.Context, tx *database.Tx, kind Kind, credits ...Credit) error {
	return applyCredits(ctx, tx, kind, 1, credits)
}

// RemoveCredits stops counting credits that were withdrawn or whose content was removed. The caller
// passes each credit once.
func RemoveCredits(ctx context.Context, tx *database.Tx, kind Kind, credits ...Credit) error {
	return applyCredits(ctx, tx, kind, -1, credits)
}

func applyCredits(ctx context.Context, tx *database.Tx, kind Kind, sign int, credits []Credit) error {
	if len(credits) == 0 {
		return nil
	}
	var recipientIDs, giverIDs []uuid.UUID
	var givenTimes []time.Time
	for _, credit := range credits {
		recipientIDs = append(recipientIDs, credit.RecipientID)
		giverIDs = append(giverIDs, credit.GiverID)
		givenTimes = append(givenTimes, credit.GivenAt)
		if kind == KindFriendship {
			recipientIDs = append(recipientIDs, credit.GiverID)
			giverIDs = append(giverIDs, credit.RecipientID)
			givenTimes = append(givenTimes, credit.GivenAt)
		}
	}
	return changeScores(ctx, tx, sign, `
		SELECT $3::text AS kind, *
		FROM unnest($4::uuid[], $5::uuid[], $6::timestamptz[]) AS given (recipient_id, giver_id, given_at)`,
		kind, recipientIDs, giverIDs, givenTimes)
}

// changeScores adds sign to the counters once for each row of creditsQuery, which selects kind,
// recipient_id, giver_id and given_at, and whose arguments start at $3. Past weeks are not kept.
func changeScores(ctx context.Context, tx *database.Tx, sign int, creditsQuery string, arguments ...any) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO popularity_scores AS scores (user_id, week, upvote_count, like_count, friend_count)
		SELECT recipient_id, week,
			$2::integer * count(*) FILTER (WHERE kind = 'upvote'),
			$2::integer * count(*) FILTER (WHERE kind = 'like'),
			$2::integer * count(*) FILTER (WHERE kind = 'friendship')
		FROM (`+creditsQuery+`) AS credits,
			(SELECT time_zone FROM leaderboard_settings LIMIT 1) AS settings,
			LATERAL (VALUES ('-infinity'), (get_leaderboard_week(given_at, time_zone))) AS weeks (week)
		WHERE recipient_id <> giver_id
			AND (week = '-infinity' OR week >= get_leaderboard_week($1, time_zone))
			AND NOT EXISTS (SELECT FROM leaderboard_exclusions WHERE user_id = recipient_id)
			AND NOT EXISTS (SELECT FROM leaderboard_exclusions WHERE user_id = giver_id)
		GROUP BY recipient_id, week
		ORDER BY recipient_id, week
		ON CONFLICT (user_id, week) DO UPDATE SET
			upvote_count = scores.upvote_count + excluded.upvote_count,
			like_count = scores.like_count + excluded.like_count,
			friend_count = scores.friend_count + excluded.friend_count`,
		append([]any{tx.Now, sign}, arguments...)...)
	if err != nil {
		return fmt.Errorf("change popularity scores by %+d: %w", sign, err)
	}
	return nil
}
