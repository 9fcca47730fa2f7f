package backgammon

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

// Game is a game in progress. The dice of the player on roll are always rolled.
type Game struct {
	Sides    [2]Side `json:"sides"`
	TurnSeat int     `json:"turnSeat"`
	Dice     [2]int  `json:"dice"`
	// LastMoves is the previous turn's play, in its player's numbering. It is empty after a pass.
	LastMoves []Move `json:"lastMoves"`
}

// MoveChoice identifies a move by its checker and die.
type MoveChoice struct {
	From, Die int
}

// NewGame rolls one die per seat until they differ. The higher die starts and plays both.
func NewGame(random *rand.Rand) Game {
	game := Game{Sides: [2]Side{startingSide, startingSide}}
	for game.Dice[0] == game.Dice[1] {
		game.Dice = rollDice(random)
	}
	if game.Dice[1] > game.Dice[0] {
		game.TurnSeat = 1
	}
	return game
}

// GetPosition returns the board from the view of the player on roll.
func (g *Game) GetPosition() Position {
	return Position{Player: g.Sides[g.TurnSeat], Opponent: g.Sides[1-g.TurnSeat]}
}

// HasLegalMove reports whether the player on roll can move.
func (g *Game) HasLegalMove() bool {
	position := g.GetPosition()
	return len(position.listMoves(g.Dice[0])) > 0 || len(position.listMoves(g.Dice[1])) > 0
}

// PlayTurn applies a complete legal play and rolls for the other player. After an error the game is
// unchanged.
func (g *Game) PlayTurn(choices []MoveChoice, random *rand.Rand) error {
	position := g.GetPosition()
	step := FindPlays(position, g.Dice)
	var moves []Move
	for _, choice := range choices {
		index := slices.IndexFunc(step.Options, func(option Option) bool {
			return option.Move.From == choice.From && option.Move.Die == choice.Die
		})
		if index < 0 {
			return fmt.Errorf("the move from %d with die %d is not legal", choice.From, choice.Die)
		}
		option := step.Options[index]
		position, moves, step = position.ApplyMove(option.Move), append(moves, option.Move), option.Next
	}
	if len(step.Options) > 0 {
		return fmt.Errorf("the play ends after %d moves, with a playable die left", len(moves))
	}

	g.Sides[g.TurnSeat], g.Sides[1-g.TurnSeat] = position.Player, position.Opponent
	g.endTurn(moves, random)
	return nil
}

// PassTurn rolls for the other player without a move.
func (g *Game) PassTurn(random *rand.Rand) {
	g.endTurn(nil, random)
}

// GetResult reports whether the game is over, and the seat that has borne off every checker.
func (g *Game) GetResult() (winnerSeat *int, isOver bool) {
	for seat, side := range g.Sides {
		if side.isBorneOff() {
			return &seat, true
		}
	}
	return nil, false
}

func (g *Game) endTurn(moves []Move, random *rand.Rand) {
	g.LastMoves, g.TurnSeat, g.Dice = moves, 1-g.TurnSeat, rollDice(random)
}

func rollDice(random *rand.Rand) [2]int {
	return [2]int{1 + random.IntN(6), 1 + random.IntN(6)}
}
