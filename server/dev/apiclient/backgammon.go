package apiclient

import "floodlight/internal/api"

// ChooseFirstBackgammonPlay takes the first option of each step. The viewer must be to move.
func ChooseFirstBackgammonPlay(game api.Game) api.GameMoveRequest {
	var moves []api.BackgammonMoveChoice
	for stepIndex := new(0); stepIndex != nil; {
		option := game.Board.Backgammon.Steps[*stepIndex][0]
		moves = append(moves, api.BackgammonMoveChoice{From: option.Move.From, Die: option.Move.Die})
		stepIndex = option.NextStepIndex
	}
	return api.GameMoveRequest{Version: game.Version, Moves: &moves}
}
