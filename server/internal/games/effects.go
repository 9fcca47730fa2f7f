package games

import (
	"context"
	"fmt"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/points"
	"floodlight/internal/trophies"
)

const twentyFiveWinsThreshold = 25

func announceGame(tx *database.Tx, g *game) {
	for _, playerID := range g.PlayerIDs {
		tx.AppendEvent(playerID, string(api.GameChangedEventTypeGameChanged), g.ID)
	}
}

// notifyPlayer tells the player in seat about the other player's action.
func notifyPlayer(tx *database.Tx, g *game, seat int, notificationType api.NotificationType) {
	notifications.Create(tx, notifications.Occurrence{
		Type:        notificationType,
		ActorID:     &g.PlayerIDs[1-seat],
		SourceID:    g.ID,
		TargetID:    g.ID,
		TargetRoute: g.getRoute(),
		Subject:     gameKinds[g.Type].name,
	}, g.PlayerIDs[seat])
}

func withdrawNotifications(ctx context.Context, tx *database.Tx, g *game) error {
	return notifications.DeleteByRoute(ctx, tx, g.getRoute(), g.PlayerIDs[:]...)
}

func rewardWinner(ctx context.Context, tx *database.Tx, g *game) error {
	winnerID := *g.WinnerID
	points.Award(tx, points.Entry{
		UserID:     winnerID,
		Amount:     points.GameWinAmount,
		Reason:     points.ReasonGameWin,
		SourceType: points.SourceGame,
		SourceID:   g.ID,
		ActorID:    winnerID,
	})

	// The award locked the winner's total, so the count includes every concurrent win.
	winCount, err := database.QueryValue[int](ctx, tx,
		`SELECT count(*) FROM (SELECT FROM games WHERE winner_id = $1 LIMIT $2) AS wins`, winnerID, twentyFiveWinsThreshold)
	if err != nil {
		return fmt.Errorf("count the wins of user %s: %w", winnerID, err)
	}
	switch winCount {
	case 1:
		trophies.Award(tx, winnerID, trophies.FirstWin)
	case twentyFiveWinsThreshold:
		trophies.Award(tx, winnerID, trophies.TwentyFiveWins)
	}
	return nil
}
