package backgammon_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/games/backgammon"
)

func createRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, 0))
}

func createOpening(dice [2]int) backgammon.Game {
	game := backgammon.NewGame(createRandom(0))
	game.TurnSeat, game.Dice = 0, dice
	return game
}

func chooseRandomPlay(game backgammon.Game, random *rand.Rand) []backgammon.MoveChoice {
	var choices []backgammon.MoveChoice
	for step := backgammon.FindPlays(game.GetPosition(), game.Dice); len(step.Options) > 0; {
		option := step.Options[random.IntN(len(step.Options))]
		choices = append(choices, backgammon.MoveChoice{From: option.Move.From, Die: option.Move.Die})
		step = option.Next
	}
	return choices
}

func requireValidBoard(t *testing.T, game backgammon.Game, seed uint64) {
	t.Helper()
	for seat, side := range game.Sides {
		checkerCount := 0
		for index, count := range side {
			isPoint := index != backgammon.Off && index != backgammon.Bar
			isShared := isPoint && count > 0 && game.Sides[1-seat][backgammon.Bar-index] > 0
			if count < 0 || isShared {
				t.Fatalf("seed %d: index %d of seat %d is invalid in %v", seed, index, seat, game.Sides)
			}
			checkerCount += int(count)
		}
		require.Equal(t, backgammon.CheckerCount, checkerCount, "seed %d", seed)
	}
}

func TestRandomGamesKeepFifteenCheckersASideAndEnd(t *testing.T) {
	const maxTurnCount = 2000
	for seed := range uint64(200) {
		random := createRandom(seed)
		game := backgammon.NewGame(random)
		for turnCount, isOver := 0, false; !isOver; turnCount++ {
			require.Less(t, turnCount, maxTurnCount, "seed %d", seed)
			choices := chooseRandomPlay(game, random)
			require.Equal(t, len(choices) > 0, game.HasLegalMove(), "seed %d", seed)

			require.NoError(t, game.PlayTurn(choices, random), "seed %d", seed)

			requireValidBoard(t, game, seed)
			_, isOver = game.GetResult()
		}
	}
}

func TestNewGameStartsTheSeatWithTheHigherOfTwoDifferentDice(t *testing.T) {
	for seed := range uint64(100) {
		actual := backgammon.NewGame(createRandom(seed))

		assert.Greater(t, actual.Dice[actual.TurnSeat], actual.Dice[1-actual.TurnSeat], "seed %d", seed)
	}
}

func TestPlayTurnPlaysADoubleFourTimes(t *testing.T) {
	game := createOpening([2]int{2, 2})
	choice := backgammon.MoveChoice{From: 13, Die: 2}

	require.NoError(t, game.PlayTurn([]backgammon.MoveChoice{choice, choice, choice, choice}, createRandom(0)))

	assert.Equal(t, backgammon.Side{24: 2, 13: 1, 11: 4, 8: 3, 6: 5}, game.Sides[0])
}

func TestPlayTurnRefusesAnIllegalPlayAndChangesNothing(t *testing.T) {
	for name, choices := range map[string][]backgammon.MoveChoice{
		"no move":        {},
		"one die unused": {{From: 13, Die: 5}},
		"one die twice":  {{From: 13, Die: 5}, {From: 13, Die: 5}},
		"blocked point":  {{From: 24, Die: 5}, {From: 13, Die: 3}},
		"empty point":    {{From: 20, Die: 3}, {From: 13, Die: 5}},
		"third move":     {{From: 13, Die: 5}, {From: 13, Die: 3}, {From: 13, Die: 3}},
	} {
		expected := createOpening([2]int{5, 3})
		actual := expected

		require.Error(t, actual.PlayTurn(choices, createRandom(0)), name)
		assert.Equal(t, expected, actual, name)
	}
}
