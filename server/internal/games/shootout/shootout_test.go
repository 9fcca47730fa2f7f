package shootout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/games/shootout"
)

func TestKickOutcome(t *testing.T) {
	for kick, expected := range map[shootout.Kick]shootout.Outcome{
		{Shot: shootout.Left, Dive: shootout.Right}:    shootout.Goal,
		{Shot: shootout.Centre, Dive: shootout.Centre}: shootout.Save,
		{Shot: shootout.Left}:                          shootout.Goal,
		{Dive: shootout.Left}:                          shootout.Miss,
		{}:                                             shootout.Miss,
	} {
		assert.Equal(t, expected, kick.GetOutcome(), "%+v", kick)
	}
}

func TestSecondChoiceTakesTheKick(t *testing.T) {
	game := shootout.Game{FirstShooterSeat: 1}

	game.ChooseDirection(0, shootout.Left)
	game.ChooseDirection(1, shootout.Right)

	expected := shootout.Game{FirstShooterSeat: 1, Kicks: []shootout.Kick{{Shot: shootout.Right, Dive: shootout.Left}}}
	assert.Equal(t, expected, game)
}

func TestResult(t *testing.T) {
	// Each character is a kick, starting with seat 0: G is a goal and S a save.
	for _, testCase := range []struct {
		name, kicks        string
		expectedWinnerSeat *int
	}{
		{"a lead that can be equalled", "GSGSG", nil},
		{"a lead that cannot be equalled", "GSGSGS", new(0)},
		{"decided before the last kick", "GGGGGGSGS", new(1)},
		{"decided by the last kick", "GGGGGGGGGS", new(0)},
		{"level after five kicks each", "GGGGGGGGGG", nil},
		{"sudden death before the reply", "GGGGGGGGGGG", nil},
		{"sudden death after two saves", "GGGGGGGGGGSS", nil},
		{"sudden death decided", "GGGGGGGGGGSSSG", new(1)},
	} {
		var game shootout.Game
		for _, outcome := range testCase.kicks {
			dives := map[rune]shootout.Direction{'G': shootout.Right, 'S': shootout.Left}
			game.Kicks = append(game.Kicks, shootout.Kick{Shot: shootout.Left, Dive: dives[outcome]})
		}

		actualWinnerSeat, isOver := game.GetResult()

		assert.Equal(t, testCase.expectedWinnerSeat, actualWinnerSeat, testCase.name)
		assert.Equal(t, testCase.expectedWinnerSeat != nil, isOver, testCase.name)
	}
}
