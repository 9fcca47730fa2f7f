package games

import (
	"errors"

	"floodlight/internal/api"
	"floodlight/internal/games/backgammon"
)

type backgammonBoard struct{ *backgammon.Game }

func (b backgammonBoard) listSeatsToMove() []int {
	if !b.HasLegalMove() {
		return nil
	}
	return []int{b.TurnSeat}
}

func (b backgammonBoard) playMove(_ int, move api.GameMoveRequest) error {
	if move.Moves == nil {
		return errors.New("backgammon requires moves")
	}
	var choices []backgammon.MoveChoice
	for _, choice := range *move.Moves {
		choices = append(choices, backgammon.MoveChoice{From: choice.From, Die: choice.Die})
	}
	return b.PlayTurn(choices, secureRandom)
}

func (b backgammonBoard) skipTurn() {
	b.PassTurn(secureRandom)
}

func (b backgammonBoard) describe(seat int, isActive bool) api.GameBoard {
	described := api.BackgammonBoard{
		ViewerSide:     describeSide(b.Sides[seat]),
		OpponentSide:   describeSide(b.Sides[1-seat]),
		IsViewerOnRoll: b.TurnSeat == seat,
		IsForcedPass:   isActive && !b.HasLegalMove(),
		Dice:           []int{},
		LastMoves:      []api.BackgammonMove{},
		Steps:          [][]api.BackgammonOption{},
	}
	for _, move := range b.LastMoves {
		described.LastMoves = append(described.LastMoves, describeMove(move))
	}
	if isActive {
		described.Dice = backgammon.ListPlayableDice(b.Dice)
	}
	if isActive && described.IsViewerOnRoll && !described.IsForcedPass {
		described.Steps = describeSteps(backgammon.FindPlays(b.GetPosition(), b.Dice))
	}
	return api.GameBoard{Backgammon: &described}
}

// describeSteps numbers the steps that have options in breadth-first order.
func describeSteps(first *backgammon.Step) [][]api.BackgammonOption {
	steps := []*backgammon.Step{first}
	indexes := map[*backgammon.Step]int{}
	var described [][]api.BackgammonOption
	for len(described) < len(steps) {
		var options []api.BackgammonOption
		for _, option := range steps[len(described)].Options {
			describedOption := api.BackgammonOption{Move: describeMove(option.Move)}
			if len(option.Next.Options) > 0 {
				if _, isNumbered := indexes[option.Next]; !isNumbered {
					indexes[option.Next] = len(steps)
					steps = append(steps, option.Next)
				}
				describedOption.NextStepIndex = new(indexes[option.Next])
			}
			options = append(options, describedOption)
		}
		described = append(described, options)
	}
	return described
}

func describeMove(move backgammon.Move) api.BackgammonMove {
	return api.BackgammonMove{From: move.From, To: move.To, Die: move.Die, IsHit: move.IsHit}
}

func describeSide(side backgammon.Side) api.BackgammonSide {
	counts := make(api.BackgammonSide, len(side))
	for index, count := range side {
		counts[index] = int(count)
	}
	return counts
}
