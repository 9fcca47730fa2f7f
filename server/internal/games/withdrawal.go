package games

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// ApplyBlock ends the two users' challenges, and resigns their games for the blocker, so that a block
// cannot deny the opponent a win. The caller holds both users' locks.
func ApplyBlock(ctx context.Context, tx *database.Tx, blockerID, blockedID uuid.UUID) error {
	views, err := queryGames(ctx, tx, isPlayedBetween+` AND `+isOpen+lockGames, blockerID, blockedID)
	if err != nil {
		return err
	}
	return endGames(ctx, tx, views, func(g *game) { g.resign(g.getSeat(blockerID), tx.Now) })
}

// WithdrawUser takes a suspended or deleted user out of the queue, ends their challenges and forfeits
// their games. The caller holds the user's lock. Results keep only the user's id.
func WithdrawUser(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	// This waits for a pairing in progress, so the next statement finds its game.
	if err := endWait(ctx, tx, userID, nil); err != nil {
		return err
	}
	views, err := queryGames(ctx, tx, isPlayedBy+` AND `+isOpen+lockGames, userID)
	if err != nil {
		return err
	}
	return endGames(ctx, tx, views, func(g *game) { g.forfeit(g.getSeat(userID), api.GameEndReasonForfeited, tx.Now) })
}

// endGames cancels the challenges among views, and applies endActiveGame to the others.
func endGames(ctx context.Context, tx *database.Tx, views []gameView, endActiveGame func(g *game)) error {
	for _, view := range views {
		if view.State == api.GameStateWaiting {
			view.abandon(api.GameEndReasonCancelled, tx.Now)
		} else {
			endActiveGame(view.game)
		}
		if err := saveGame(ctx, tx, view.game); err != nil {
			return err
		}
	}
	return nil
}
