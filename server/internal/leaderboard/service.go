package leaderboard

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

// Service reads the leaderboard and maintains its weeks.
type Service struct {
	db       *database.DB
	timeZone *time.Location
}

// NewService returns a Service whose weeks start on Monday at 00:00 in timeZone.
func NewService(db *database.DB, timeZone *time.Location) *Service {
	return &Service{db: db, timeZone: timeZone}
}

// RegisterJobs registers the return of users whose suspension ended, and the periodic maintenance.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.HandleDue("leaderboard:endExclusion", `SELECT user_id FROM leaderboard_exclusions WHERE ends_at <= $1`, s.endExclusion)
	runner.HandlePeriodic("leaderboard:applyTimeZone", time.Hour, s.applyTimeZone)
	runner.HandlePeriodic("leaderboard:deletePastWeeks", time.Hour, s.deletePastWeeks)
	runner.HandlePeriodic("leaderboard:mergeHistogram", time.Minute, func(ctx context.Context) error { return mergeHistogram(ctx, s.db) })
}

// GetLeaderboard returns the top entries and viewerID's own standing.
func (s *Service) GetLeaderboard(ctx context.Context, viewerID uuid.UUID, period api.LeaderboardPeriod) (api.Leaderboard, error) {
	entries, err := listEntries(ctx, s.db, viewerID, period)
	if err != nil {
		return api.Leaderboard{}, fmt.Errorf("list the %s entries: %w", period, err)
	}
	own, err := GetStanding(ctx, s.db, viewerID, viewerID, period)
	if err != nil {
		return api.Leaderboard{}, err
	}
	weekEndsAt, err := getWeekEnd(ctx, s.db)
	return api.Leaderboard{Entries: entries, Own: own, FriendWeight: friendWeight, WeekEndsAt: weekEndsAt}, err
}

func (s *Service) endExclusion(ctx context.Context, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		return UpdateEligibility(ctx, tx, userID)
	})
}

// applyTimeZone stores the configured zone. A different one moves the start of the week, so the
// scores are recounted.
func (s *Service) applyTimeZone(ctx context.Context) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		result, err := tx.Exec(ctx, `UPDATE leaderboard_settings SET time_zone = $1 WHERE time_zone <> $1`, s.timeZone.String())
		if err != nil || result.RowsAffected() == 0 {
			return err
		}
		return RecountScores(ctx, tx)
	})
}

func (s *Service) deletePastWeeks(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `
		DELETE FROM popularity_scores
		WHERE week > '-infinity' AND week < (SELECT get_leaderboard_week($1, time_zone) FROM leaderboard_settings)`,
		s.db.Now())
	return err
}
