package games

import (
	"errors"

	"floodlight/internal/api"
	"floodlight/internal/games/shootout"
)

type shootoutBoard struct{ *shootout.Game }

func (b shootoutBoard) listSeatsToMove() []int {
	var seats []int
	for seat, choice := range b.Choices {
		if choice == "" {
			seats = append(seats, seat)
		}
	}
	return seats
}

func (b shootoutBoard) playMove(seat int, move api.GameMoveRequest) error {
	if move.Direction == nil {
		return errors.New("the shoot-out requires direction")
	}
	b.ChooseDirection(seat, shootout.Direction(*move.Direction))
	return nil
}

func (b shootoutBoard) skipTurn() {
	b.TakeKick()
}

func (b shootoutBoard) describe(seat int, _ bool) api.GameBoard {
	described := api.ShootoutBoard{
		Kicks:               []api.ShootoutKick{},
		RegulationKickCount: shootout.RegulationKickCount,
		IsViewerShooter:     b.GetShooterSeat(len(b.Kicks)) == seat,
		ViewerChoice:        describeDirection(b.Choices[seat]),
	}
	for index, kick := range b.Kicks {
		described.Kicks = append(described.Kicks, api.ShootoutKick{
			IsViewerShooter: b.GetShooterSeat(index) == seat,
			Shot:            describeDirection(kick.Shot),
			Dive:            describeDirection(kick.Dive),
			Outcome:         api.ShootoutOutcome(kick.GetOutcome()),
		})
	}
	return api.GameBoard{PenaltyShootout: &described}
}

func describeDirection(direction shootout.Direction) *api.ShootoutDirection {
	if direction == "" {
		return nil
	}
	return new(api.ShootoutDirection(direction))
}
