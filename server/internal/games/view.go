package games

import (
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/points"
)

// gameView is a game with its players' summaries, by seat.
type gameView struct {
	*game
	players [2]api.UserSummary
}

// describe returns the game as viewerID sees it.
func (v gameView) describe(viewerID uuid.UUID) api.Game {
	described := v.summarize(viewerID)
	if v.board != nil {
		described.Board = new(v.board.describe(v.getSeat(viewerID), v.State == api.GameStateActive))
	}
	return described
}

// summarize returns the game as viewerID sees it, without the board.
func (v gameView) summarize(viewerID uuid.UUID) api.Game {
	seat := v.getSeat(viewerID)
	summary := api.Game{
		ID:           v.ID,
		Type:         v.Type,
		State:        v.State,
		Version:      v.Version,
		Viewer:       v.describePlayer(seat),
		Opponent:     v.describePlayer(1 - seat),
		IsChallenger: seat == challengerSeat,
		CanAbandon:   v.canAbandon(),
		Deadline:     v.Deadline,
		Rules: api.GameRules{
			TurnSeconds:         int(turnTimeout / time.Second),
			ForfeitTimeoutCount: forfeitTimeoutCount,
			WinPoints:           points.GameWinAmount,
		},
	}
	if v.EndedAt != nil {
		summary.Result = &api.GameResult{Outcome: v.getOutcome(viewerID), Reason: *v.EndReason, EndedAt: *v.EndedAt}
	}
	return summary
}

func (v gameView) describePlayer(seat int) api.GamePlayer {
	return api.GamePlayer{User: v.players[seat], TimeoutCount: v.TimeoutCounts[seat], IsToMove: v.isToMove(seat)}
}

func (v gameView) getOutcome(viewerID uuid.UUID) api.GameOutcome {
	switch {
	case v.State == api.GameStateAbandoned:
		return api.GameOutcomeAbandoned
	case v.WinnerID == nil:
		return api.GameOutcomeDrawn
	case *v.WinnerID == viewerID:
		return api.GameOutcomeWon
	default:
		return api.GameOutcomeLost
	}
}
