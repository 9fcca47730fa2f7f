package games

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

const (
	recentResultCount = 20

	selectGames = `
		SELECT id, type, state, ARRAY[first_player_id, second_player_id] AS player_ids, rematch_of_id,
			version, turn_version, board AS encoded_board, deadline, timeout_counts, has_had_turn,
			winner_id, end_reason, ended_at,
			(SELECT summary FROM user_summaries WHERE id = first_player_id) AS first_player,
			(SELECT summary FROM user_summaries WHERE id = second_player_id) AS second_player
		FROM games WHERE `
	lockGames = ` ORDER BY id FOR NO KEY UPDATE`

	// The conditions take user ids as $1 and $2.
	isPlayedBy      = `$1 IN (first_player_id, second_player_id)`
	isPlayedBetween = `(first_player_id, second_player_id) IN (($1, $2), ($2, $1))`
	isOpen          = `ended_at IS NULL`
	hasNoBlock      = `NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = first_player_id AND hidden_id = second_player_id)`
	isVisibleGame   = isPlayedBy + ` AND id = $2 AND ` + hasNoBlock
)

// queryGames returns the games that match condition, which may end in ORDER BY and a lock.
func queryGames(ctx context.Context, q database.Querier, condition string, arguments ...any) ([]gameView, error) {
	type gameRow struct {
		game
		EncodedBoard              []byte
		FirstPlayer, SecondPlayer api.UserSummary
	}
	rows, err := database.QueryRows[gameRow](ctx, q, selectGames+condition, arguments...)
	if err != nil {
		return nil, fmt.Errorf("load games: %w", err)
	}
	views := make([]gameView, len(rows))
	for index, row := range rows {
		if row.EncodedBoard != nil {
			if row.board, err = gameKinds[row.Type].decodeBoard(row.EncodedBoard); err != nil {
				return nil, fmt.Errorf("load game %s: %w", row.ID, err)
			}
		}
		views[index] = gameView{game: &row.game, players: [2]api.UserSummary{row.FirstPlayer, row.SecondPlayer}}
	}
	return views, nil
}

// findGame returns the first game that matches condition, or nil.
func findGame(ctx context.Context, q database.Querier, condition string, arguments ...any) (*gameView, error) {
	views, err := queryGames(ctx, q, condition, arguments...)
	if len(views) == 0 {
		return nil, err
	}
	return &views[0], nil
}

// getGame returns the first game that matches condition, or a 404.
func getGame(ctx context.Context, q database.Querier, condition string, arguments ...any) (*gameView, error) {
	view, err := findGame(ctx, q, condition, arguments...)
	if err == nil && view == nil {
		return nil, apierror.NotFound("game")
	}
	return view, err
}

// listLobbyGames returns the user's open games and then the latest results, each newest first.
func listLobbyGames(ctx context.Context, q database.Querier, userID uuid.UUID) ([]gameView, error) {
	return queryGames(ctx, q, `id IN (
			SELECT id FROM games WHERE `+isPlayedBy+` AND `+isOpen+` AND `+hasNoBlock+`
			UNION ALL
			SELECT id FROM ((`+selectResultsOf("first_player_id")+`) UNION ALL (`+selectResultsOf("second_player_id")+`)
				ORDER BY ended_at DESC, position DESC LIMIT $2) AS results
		)
		ORDER BY ended_at DESC, position DESC`, userID, recentResultCount)
}

// selectResultsOf reads one player index backwards, so the cost is independent of the user's history.
func selectResultsOf(playerColumn string) string {
	return `SELECT id, ended_at, position FROM games
		WHERE ` + playerColumn + ` = $1 AND ended_at IS NOT NULL AND board IS NOT NULL AND ` + hasNoBlock + `
		ORDER BY ended_at DESC, position DESC LIMIT $2`
}

func insertGame(ctx context.Context, tx *database.Tx, g *game) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO games (id, type, first_player_id, second_player_id, rematch_of_id, state, version,
			turn_version, board, deadline, timeout_counts, has_had_turn, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
		g.ID, g.Type, g.PlayerIDs[0], g.PlayerIDs[1], g.RematchOfID, g.State, g.Version,
		g.TurnVersion, g.board, g.Deadline, g.TimeoutCounts, g.HasHadTurn, tx.Now)
	if database.IsUniqueViolation(err, "games_pkey") {
		return apierror.IDConflict(g.ID)
	}
	if err != nil {
		return fmt.Errorf("insert game %s: %w", g.ID, err)
	}
	announceGame(tx, g)
	return nil
}

// saveGame stores a locked game that was open when it was loaded, so it rewards a winner once.
func saveGame(ctx context.Context, tx *database.Tx, g *game) error {
	_, err := tx.Exec(ctx, `
		UPDATE games SET state = $2, version = $3, turn_version = $4, board = $5, deadline = $6,
			timeout_counts = $7, has_had_turn = $8, winner_id = $9, end_reason = $10, ended_at = $11
		WHERE id = $1`,
		g.ID, g.State, g.Version, g.TurnVersion, g.board, g.Deadline,
		g.TimeoutCounts, g.HasHadTurn, g.WinnerID, g.EndReason, g.EndedAt)
	if err != nil {
		return fmt.Errorf("save game %s: %w", g.ID, err)
	}
	announceGame(tx, g)

	switch {
	case g.WinnerID != nil:
		return rewardWinner(ctx, tx, g)
	case g.State == api.GameStateAbandoned:
		return withdrawNotifications(ctx, tx, g)
	}
	return nil
}
