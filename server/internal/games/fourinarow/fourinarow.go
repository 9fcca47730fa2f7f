// Package fourinarow implements the rules of four in a row. Seats are 0 and 1.
package fourinarow

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

// The size of the grid.
const (
	ColumnCount = 7
	RowCount    = 6
)

const winningLength = 4

// Disc is a dropped disc. Column 0 is the left and row 0 the bottom.
type Disc struct {
	Seat   int `json:"seat"`
	Column int `json:"column"`
	Row    int `json:"row"`
}

// Game is a game in progress.
type Game struct {
	// Discs is in the order of play.
	Discs    []Disc `json:"discs"`
	TurnSeat int    `json:"turnSeat"`
}

// NewGame picks the first player at random.
func NewGame(random *rand.Rand) Game {
	return Game{TurnSeat: random.IntN(2)}
}

// ListLegalDrops returns the disc that each column with room would receive.
func (g *Game) ListLegalDrops() []Disc {
	var heights [ColumnCount]int
	for _, disc := range g.Discs {
		heights[disc.Column]++
	}
	var drops []Disc
	for column, height := range heights {
		if height < RowCount {
			drops = append(drops, Disc{Seat: g.TurnSeat, Column: column, Row: height})
		}
	}
	return drops
}

// DropDisc plays the turn. After an error the game is unchanged.
func (g *Game) DropDisc(column int) error {
	for _, disc := range g.ListLegalDrops() {
		if disc.Column == column {
			g.Discs = append(g.Discs, disc)
			g.PassTurn()
			return nil
		}
	}
	return fmt.Errorf("column %d is full or outside the grid", column)
}

// PassTurn gives the turn to the other player.
func (g *Game) PassTurn() {
	g.TurnSeat = 1 - g.TurnSeat
}

// FindWinningDiscs returns the discs of every line of four or more through the last disc.
func (g *Game) FindWinningDiscs() []Disc {
	if len(g.Discs) == 0 {
		return nil
	}
	last := g.Discs[len(g.Discs)-1]
	var winning []Disc
	for _, axis := range [][2]int{{1, 0}, {0, 1}, {1, 1}, {1, -1}} {
		line := append(g.listAdjacentDiscs(last, axis[0], axis[1]), g.listAdjacentDiscs(last, -axis[0], -axis[1])...)
		if len(line)+1 >= winningLength {
			winning = append(winning, line...)
		}
	}
	if winning == nil {
		return nil
	}
	return append(winning, last)
}

// GetResult reports whether the game is over. A full grid without a line has no winner.
func (g *Game) GetResult() (winnerSeat *int, isOver bool) {
	if winning := g.FindWinningDiscs(); winning != nil {
		return &winning[0].Seat, true
	}
	return nil, len(g.Discs) == ColumnCount*RowCount
}

// listAdjacentDiscs returns the unbroken run of the same seat's discs that follows disc.
func (g *Game) listAdjacentDiscs(disc Disc, columnStep, rowStep int) []Disc {
	var run []Disc
	for {
		disc.Column += columnStep
		disc.Row += rowStep
		if !slices.Contains(g.Discs, disc) {
			return run
		}
		run = append(run, disc)
	}
}
