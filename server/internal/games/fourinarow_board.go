package games

import (
	"errors"
	"slices"

	"floodlight/internal/api"
	"floodlight/internal/games/fourinarow"
)

type fourInARowBoard struct{ *fourinarow.Game }

func (b fourInARowBoard) listSeatsToMove() []int {
	return []int{b.TurnSeat}
}

func (b fourInARowBoard) playMove(_ int, move api.GameMoveRequest) error {
	if move.Column == nil {
		return errors.New("four in a row requires column")
	}
	return b.DropDisc(*move.Column)
}

func (b fourInARowBoard) skipTurn() {
	b.PassTurn()
}

func (b fourInARowBoard) describe(seat int, isActive bool) api.GameBoard {
	winning := b.FindWinningDiscs()
	describeDiscs := func(discs []fourinarow.Disc) []api.FourInARowDisc {
		described := []api.FourInARowDisc{}
		for _, disc := range discs {
			described = append(described, api.FourInARowDisc{
				Column: disc.Column, Row: disc.Row, IsOwn: disc.Seat == seat, IsWinning: slices.Contains(winning, disc),
			})
		}
		return described
	}

	var legalDrops []fourinarow.Disc
	if isActive && b.TurnSeat == seat {
		legalDrops = b.ListLegalDrops()
	}
	return api.GameBoard{FourInARow: &api.FourInARowBoard{Discs: describeDiscs(b.Discs), LegalDrops: describeDiscs(legalDrops)}}
}
