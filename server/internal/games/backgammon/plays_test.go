package backgammon_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/games/backgammon"
)

// recordedPosition has the layout that testdata/README.md describes.
type recordedPosition struct {
	Player, Opponent [25]int8
}

type recordedCase struct {
	recordedPosition
	Dice              [2]int
	ExpectedPositions []recordedPosition
}

func (r recordedPosition) convertPosition() backgammon.Position {
	return backgammon.Position{Player: convertSide(r.Player), Opponent: convertSide(r.Opponent)}
}

func convertSide(counts [25]int8) backgammon.Side {
	side := backgammon.Side{backgammon.Off: backgammon.CheckerCount}
	for index, count := range counts {
		side[index+1] = count
		side[backgammon.Off] -= count
	}
	return side
}

func collectFinalPositions(position backgammon.Position, step *backgammon.Step, reached map[backgammon.Position]bool) {
	for _, option := range step.Options {
		next := position.ApplyMove(option.Move)
		if len(option.Next.Options) == 0 {
			reached[next] = true
		}
		collectFinalPositions(next, option.Next, reached)
	}
}

func TestFindPlaysReachesTheRecordedPositions(t *testing.T) {
	paths, err := filepath.Glob("testdata/*.jsonl")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		for index, line := range bytes.Split(bytes.TrimSpace(content), []byte("\n")) {
			t.Run(fmt.Sprintf("%s:%d", filepath.Base(path), index+1), func(t *testing.T) {
				var recorded recordedCase
				require.NoError(t, json.Unmarshal(line, &recorded))
				expected := map[backgammon.Position]bool{}
				for _, position := range recorded.ExpectedPositions {
					expected[position.convertPosition()] = true
				}

				position, actual := recorded.convertPosition(), map[backgammon.Position]bool{}
				collectFinalPositions(position, backgammon.FindPlays(position, recorded.Dice), actual)

				assert.Equal(t, expected, actual)
			})
		}
	}
}

func listFirstMoves(position backgammon.Position, roll [2]int) []backgammon.Move {
	var moves []backgammon.Move
	for _, option := range backgammon.FindPlays(position, roll).Options {
		moves = append(moves, option.Move)
	}
	return moves
}

func TestFindPlaysEntersFromTheBarFirst(t *testing.T) {
	position := backgammon.Position{Player: backgammon.Side{backgammon.Bar: 1, 13: 14}, Opponent: backgammon.Side{3: 2, 5: 1}}

	actual := listFirstMoves(position, [2]int{3, 5})

	assert.Equal(t, []backgammon.Move{{From: backgammon.Bar, To: 20, Die: 5, IsHit: true}}, actual)
}

func TestFindPlaysRequiresTheLargerDieIfOnlyOneCanBePlayed(t *testing.T) {
	position := backgammon.Position{Player: backgammon.Side{24: 1, 1: 14}, Opponent: backgammon.Side{9: 2}}

	actual := listFirstMoves(position, [2]int{2, 6})

	assert.Equal(t, []backgammon.Move{{From: 24, To: 18, Die: 6}}, actual)
}

func TestFindPlaysRequiresBothDiceIfBothCanBePlayed(t *testing.T) {
	position := backgammon.Position{Player: backgammon.Side{backgammon.Off: 14, 6: 1}}

	actual := listFirstMoves(position, [2]int{6, 1})

	assert.Equal(t, []backgammon.Move{{From: 6, To: 5, Die: 1}}, actual)
}

func BenchmarkFindPlaysForOpeningDouble(b *testing.B) {
	side := backgammon.Side{24: 2, 13: 5, 8: 3, 6: 5}
	for b.Loop() {
		backgammon.FindPlays(backgammon.Position{Player: side, Opponent: side}, [2]int{2, 2})
	}
}
