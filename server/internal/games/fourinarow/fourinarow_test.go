package fourinarow_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/games/fourinarow"
)

// playColumns drops one disc per digit, starting with seat 0.
func playColumns(t *testing.T, columns string) *fourinarow.Game {
	t.Helper()
	game := &fourinarow.Game{}
	for _, digit := range columns {
		_, isOver := game.GetResult()
		require.False(t, isOver, "the game ended after %d discs", len(game.Discs))
		require.NoError(t, game.DropDisc(int(digit-'0')))
	}
	return game
}

func TestLineOfFourWins(t *testing.T) {
	for name, columns := range map[string]string{
		"horizontal":       "0011223",
		"vertical":         "0101010",
		"rising diagonal":  "01122323363",
		"falling diagonal": "65544343303",
	} {
		t.Run(name, func(t *testing.T) {
			actualWinnerSeat, isOver := playColumns(t, columns).GetResult()

			assert.True(t, isOver)
			assert.Equal(t, new(0), actualWinnerSeat)
		})
	}
}

func TestWinningDiscsCoverBothSidesOfTheLastDisc(t *testing.T) {
	actual := playColumns(t, "001133442").FindWinningDiscs()

	assert.ElementsMatch(t, []fourinarow.Disc{{Column: 0}, {Column: 1}, {Column: 2}, {Column: 3}, {Column: 4}}, actual)
}

func TestLineDoesNotWrapAroundTheEdge(t *testing.T) {
	_, isOver := playColumns(t, "5566001").GetResult()

	assert.False(t, isOver)
}

func TestFullGridWithoutALineIsADraw(t *testing.T) {
	actualWinnerSeat, isOver := playColumns(t, "010101101010232323323232454545545454666666").GetResult()

	assert.True(t, isOver)
	assert.Nil(t, actualWinnerSeat)
}

func TestDropDiscRefusesAColumnWithoutRoom(t *testing.T) {
	game := playColumns(t, "333333")

	for _, column := range []int{3, -1, fourinarow.ColumnCount} {
		assert.Error(t, game.DropDisc(column), "column %d", column)
	}
}
