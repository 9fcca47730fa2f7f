// Package games runs two-player games: challenges, the open queue, turns, the clock and results.
// The rules of each game are in the subpackages.
//
// Every change loads a game under its row lock, applies one method of game, and ends in saveGame.
package games

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

const (
	challengeTimeout    = 5 * time.Minute
	turnTimeout         = 90 * time.Second
	forcedPassDelay     = 2 * time.Second
	forfeitTimeoutCount = 3

	challengerSeat = 0
	challengedSeat = 1
)

// game is a row of the games table. Its methods have no side effects outside it.
type game struct {
	ID            uuid.UUID
	Type          api.GameType
	State         api.GameState
	PlayerIDs     [2]uuid.UUID
	RematchOfID   *uuid.UUID
	Version       int
	TurnVersion   int
	Deadline      *time.Time
	TimeoutCounts [2]int
	HasHadTurn    [2]bool
	WinnerID      *uuid.UUID
	EndReason     *api.GameEndReason
	EndedAt       *time.Time

	// board is nil until the game starts.
	board board
}

func newChallenge(id uuid.UUID, gameType api.GameType, playerIDs [2]uuid.UUID, now time.Time) *game {
	g := &game{ID: id, Type: gameType, State: api.GameStateWaiting, PlayerIDs: playerIDs}
	g.beginTurn(now.Add(challengeTimeout))
	return g
}

func (g *game) getSeat(playerID uuid.UUID) int {
	return slices.Index(g.PlayerIDs[:], playerID)
}

func (g *game) getRoute() string {
	return "/games/" + g.ID.String()
}

func (g *game) isOverdue(now time.Time) bool {
	return g.Deadline != nil && !now.Before(*g.Deadline)
}

func (g *game) isToMove(seat int) bool {
	return g.State == api.GameStateActive && slices.Contains(g.board.listSeatsToMove(), seat)
}

func (g *game) isForcedPass() bool {
	return g.State == api.GameStateActive && len(g.board.listSeatsToMove()) == 0
}

func (g *game) canAbandon() bool {
	return !g.HasHadTurn[0] || !g.HasHadTurn[1]
}

// checkVersion refuses a command unless the game is in state and version belongs to the current turn.
func (g *game) checkVersion(state api.GameState, version int) error {
	if g.State != state || version < g.TurnVersion || version > g.Version {
		return apierror.Conflict(api.ErrorCodeGameChanged,
			fmt.Sprintf("expected a %s game at version %d, but it is %s at version %d", state, version, g.State, g.Version))
	}
	return nil
}

func (g *game) start(now time.Time) {
	g.State, g.board = api.GameStateActive, gameKinds[g.Type].createBoard()
	g.beginTurn(now.Add(turnTimeout))
}

func (g *game) playMove(seat int, move api.GameMoveRequest, now time.Time) error {
	seatsToMove := g.board.listSeatsToMove()
	if !slices.Contains(seatsToMove, seat) {
		return apierror.Conflict(api.ErrorCodeNotYourTurn, "the turn does not wait for this player")
	}
	if err := g.board.playMove(seat, move); err != nil {
		return apierror.BadRequest(api.ErrorCodeIllegalMove, err.Error())
	}
	g.HasHadTurn[seat] = true
	if len(seatsToMove) == 1 {
		g.completeTurn(now)
	} else {
		g.Version++
	}
	return nil
}

// applyDeadline expires a challenge, or skips the turn. A forced pass counts no timeout.
func (g *game) applyDeadline(now time.Time) {
	if g.State == api.GameStateWaiting {
		g.abandon(api.GameEndReasonExpired, now)
		return
	}

	var forfeitingSeats []int
	for _, seat := range g.board.listSeatsToMove() {
		g.HasHadTurn[seat] = true
		if g.TimeoutCounts[seat]++; g.TimeoutCounts[seat] >= forfeitTimeoutCount {
			forfeitingSeats = append(forfeitingSeats, seat)
		}
	}
	switch len(forfeitingSeats) {
	case 0:
		g.board.skipTurn()
		g.completeTurn(now)
	case 1:
		g.forfeit(forfeitingSeats[0], api.GameEndReasonTimedOut, now)
	default:
		g.abandon(api.GameEndReasonTimedOut, now)
	}
}

func (g *game) resign(seat int, now time.Time) {
	if g.canAbandon() {
		g.abandon(api.GameEndReasonResigned, now)
	} else {
		g.forfeit(seat, api.GameEndReasonResigned, now)
	}
}

func (g *game) forfeit(seat int, reason api.GameEndReason, now time.Time) {
	g.WinnerID = &g.PlayerIDs[1-seat]
	g.end(api.GameStateFinished, reason, now)
}

func (g *game) abandon(reason api.GameEndReason, now time.Time) {
	g.end(api.GameStateAbandoned, reason, now)
}

func (g *game) completeTurn(now time.Time) {
	winnerSeat, isOver := g.board.GetResult()
	switch {
	case isOver:
		if winnerSeat != nil {
			g.WinnerID = &g.PlayerIDs[*winnerSeat]
		}
		g.end(api.GameStateFinished, api.GameEndReasonCompleted, now)
	case g.isForcedPass():
		g.beginTurn(now.Add(forcedPassDelay))
	default:
		g.beginTurn(now.Add(turnTimeout))
	}
}

func (g *game) beginTurn(deadline time.Time) {
	g.Version++
	g.TurnVersion, g.Deadline = g.Version, &deadline
}

func (g *game) end(state api.GameState, reason api.GameEndReason, now time.Time) {
	g.Version++
	g.State, g.EndReason, g.EndedAt, g.Deadline = state, &reason, &now, nil
}
