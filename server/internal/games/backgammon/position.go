// Package backgammon implements the rules of backgammon, without the doubling cube.
//
// Each side numbers the points from its own view and moves from 24 toward 1. Seats are 0 and 1.
package backgammon

const (
	// Off is the index of the borne-off checkers in a Side.
	Off = 0
	// Bar is the index of the hit checkers in a Side.
	Bar = 25
	// CheckerCount is the number of checkers of one side.
	CheckerCount = 15

	highestHomePoint = 6
)

// Side counts one player's checkers: Off, the points 1 to 24, and Bar.
type Side [Bar + 1]int8

var startingSide = Side{24: 2, 13: 5, 8: 3, 6: 5}

// Position is the board from the view of the player on roll.
type Position struct {
	Player, Opponent Side
}

// Move moves one checker by one die.
type Move struct {
	From  int  `json:"from"`
	To    int  `json:"to"`
	Die   int  `json:"die"`
	IsHit bool `json:"isHit"`
}

// ApplyMove returns the position after a move that is legal in p.
func (p Position) ApplyMove(move Move) Position {
	p.Player[move.From]--
	p.Player[move.To]++
	if move.IsHit {
		p.Opponent[mirrorPoint(move.To)]--
		p.Opponent[Bar]++
	}
	return p
}

// listMoves returns the moves that die allows, regardless of the rest of the roll.
func (p Position) listMoves(die int) []Move {
	rearmost := p.Player.findRearmostIndex()
	var moves []Move
	for from := rearmost; from > Off; from-- {
		if p.Player[from] == 0 || rearmost == Bar && from != Bar {
			continue
		}
		if to := from - die; to > Off {
			if opposingCount := p.Opponent[mirrorPoint(to)]; opposingCount <= 1 {
				moves = append(moves, Move{From: from, To: to, Die: die, IsHit: opposingCount == 1})
			}
		} else if rearmost <= highestHomePoint && (to == Off || from == rearmost) {
			moves = append(moves, Move{From: from, To: Off, Die: die})
		}
	}
	return moves
}

func (s Side) findRearmostIndex() int {
	index := Bar
	for index > Off && s[index] == 0 {
		index--
	}
	return index
}

func (s Side) isBorneOff() bool {
	return s[Off] == CheckerCount
}

// mirrorPoint converts a point to the other side's numbering.
func mirrorPoint(point int) int {
	return Bar - point
}
