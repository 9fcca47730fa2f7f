package main

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// gameArrangement overwrites parts of an open game and begins a new turn. Absent fields stay as they are.
type gameArrangement struct {
	// Board holds fields of the Game struct of the rule package, such as sides and dice.
	Board         json.RawMessage
	TimeoutCounts *[2]int
	HasHadTurn    *[2]bool
	SecondsLeft   *int
}

func (d devRoutes) mountGameRoutes(router chi.Router) {
	router.Patch("/dev/games/{gameId}", respondWithJSON(d.arrangeGame))
}

func (d devRoutes) arrangeGame(r *http.Request) (struct{}, error) {
	gameID, err := uuid.Parse(chi.URLParam(r, "gameId"))
	if err != nil {
		return struct{}{}, apierror.InvalidField("gameId", "must be a UUID")
	}
	arrangement, err := decodeBody[gameArrangement](r)
	if err != nil {
		return struct{}{}, err
	}

	return struct{}{}, database.RunTransaction(r.Context(), d.db, func(tx *database.Tx) error {
		var deadline *time.Time
		if arrangement.SecondsLeft != nil {
			deadline = new(tx.Now.Add(time.Duration(*arrangement.SecondsLeft) * time.Second))
		}
		playerIDs, err := database.FindValue[[]uuid.UUID](r.Context(), tx, `
			UPDATE games SET board = board || coalesce($2, '{}'::jsonb), timeout_counts = coalesce($3, timeout_counts),
				has_had_turn = coalesce($4, has_had_turn), deadline = coalesce($5, deadline),
				version = version + 1, turn_version = version + 1
			WHERE id = $1 AND ended_at IS NULL
			RETURNING ARRAY[first_player_id, second_player_id]`,
			gameID, arrangement.Board, arrangement.TimeoutCounts, arrangement.HasHadTurn, deadline)
		if err != nil {
			return err
		}
		if playerIDs == nil {
			return apierror.NotFound("open game")
		}
		for _, playerID := range *playerIDs {
			tx.AppendEvent(playerID, string(api.GameChangedEventTypeGameChanged), gameID)
		}
		return nil
	})
}
