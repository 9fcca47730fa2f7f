package games

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

const maxDuePassCount = 256

// RegisterJobs schedules the deadlines of challenges, turns and queue entries.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.HandleDue("games:deadline", `SELECT id FROM games WHERE deadline <= $1`, s.applyDeadline)
	runner.HandleDue("games:queueExpiry", `SELECT user_id FROM game_queue_entries WHERE expires_at <= $1`, s.expireQueueEntry)
}

// RunPassTimers applies forced passes until ctx is cancelled. The deadline job alone would add up to
// a poll interval to a pause that players watch; it applies any pass whose timer is lost.
func (s *Service) RunPassTimers(ctx context.Context) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case gameID := <-s.duePasses:
			if err := s.applyDeadline(ctx, gameID); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "applying a forced pass failed", "game", gameID, "error", err)
			}
		}
	}
}

// scheduleForcedPass starts a timer if the committed game g is in a forced pass.
func (s *Service) scheduleForcedPass(g *game) {
	if !g.isForcedPass() {
		return
	}
	s.clock.AfterFunc(s.clock.Until(*g.Deadline), func() {
		select {
		case s.duePasses <- g.ID:
		default:
		}
	})
}

func (s *Service) applyDeadline(ctx context.Context, gameID uuid.UUID) error {
	var view *gameView
	err := database.RunTransaction(ctx, s.db, func(tx *database.Tx) (err error) {
		if view, err = findGame(ctx, tx, `id = $1 AND deadline <= $2`+lockGames, gameID, tx.Now); view == nil {
			return err
		}
		view.applyDeadline(tx.Now)
		return saveGame(ctx, tx, view.game)
	})
	if err == nil && view != nil {
		s.scheduleForcedPass(view.game)
	}
	return err
}
