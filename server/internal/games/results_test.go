package games_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestWinAddsTwentyPointsOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, "010101")
	move := api.GameMoveRequest{Version: first.getGame().Version, Column: new(0)}

	testserver.RunConcurrently(3, func(int) testserver.Response { return first.sendMove(move) })

	assertResult(t, first.getGame(), api.GameOutcomeWon, api.GameEndReasonCompleted)
	assertResult(t, second.getGame(), api.GameOutcomeLost, api.GameEndReasonCompleted)
	assert.Equal(t, []int{20, 0}, []int{first.GetAccount().Points, second.GetAccount().Points})
}

func TestDrawAddsNoPoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)

	playColumns(first, second, drawingColumns)

	assertResult(t, first.getGame(), api.GameOutcomeDrawn, api.GameEndReasonCompleted)
	assert.Zero(t, first.GetAccount().Points+second.GetAccount().Points)
}

func TestResigningAfterBothHadATurnLoses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, "01")

	actual := testserver.Decode[api.Game](second.sendCommand("resign"))

	assertResult(t, actual, api.GameOutcomeLost, api.GameEndReasonResigned)
	assert.Equal(t, 20, first.GetAccount().Points)
}

func TestResigningBeforeBothHadATurnAbandons(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	first.dropDisc(0)

	actual := testserver.Decode[api.Game](first.sendCommand("resign"))

	assertResult(t, actual, api.GameOutcomeAbandoned, api.GameEndReasonResigned)
	assert.Zero(t, second.GetAccount().Points)
}

func TestEndedGameRefusesCommands(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, winningColumns)

	first.sendCommand("resign").RequireError(http.StatusConflict, api.ErrorCodeGameChanged)
	second.sendMove(api.GameMoveRequest{Column: new(1)}).RequireError(http.StatusConflict, api.ErrorCodeGameChanged)
}

// winByResignation plays the shortest game that has a winner, and returns its id.
func winByResignation(server *testserver.Server, winner, loser *testserver.Client) uuid.UUID {
	first, second := pairUsers(server, api.GameTypeFourInARow, winner, loser)
	playColumns(first, second, "01")
	second.sendCommand("resign").RequireSuccess()
	return first.gameID
}

func TestFirstAndTwentyFifthWinEarnATrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	winner, loser := server.CreateUser(), server.CreateUser()

	actual := map[int]string{}
	for winCount := 1; winCount <= 26; winCount++ {
		winByResignation(server, winner, loser)
		if trophies := winner.ListNotifications(api.NotificationTypeTrophy); len(trophies) > len(actual) {
			actual[winCount] = trophies[0].Title
		}
	}

	assert.Equal(t, map[int]string{1: "New trophy: Off the mark", 25: "New trophy: Serial winner"}, actual)
}

func TestLobbyListsTheTwentyLatestResultsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	clients := []*testserver.Client{server.CreateUser(), server.CreateUser()}
	var gameIDs []uuid.UUID
	for index := range 21 {
		gameIDs = append(gameIDs, winByResignation(server, clients[index%2], clients[1-index%2]))
	}

	var actual []uuid.UUID
	for _, game := range getLobby(clients[0]).RecentResults {
		actual = append(actual, game.ID)
	}

	slices.Reverse(gameIDs)
	assert.Equal(t, gameIDs[:20], actual)
}
