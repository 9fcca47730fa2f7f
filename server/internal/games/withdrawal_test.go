package games_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/games"
	"floodlight/internal/testserver"
)

func applyBlock(server *testserver.Server, blocker, blocked player) {
	server.InsertBlock(blocker.Client, blocked.Client)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return games.ApplyBlock(ctx, tx, blocker.ID, blocked.ID)
	})
}

func withdrawUser(server *testserver.Server, user *testserver.Client) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return games.WithdrawUser(ctx, tx, user.ID) })
}

func TestBlockPreventsChallengesInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := createFriends(server)
	server.InsertBlock(blocker, blocked)

	sendChallenge(blocker, blocked, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	sendChallenge(blocked, blocker, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestQueueSkipsABlockedUserAndPairsTheLongestWaiting(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked, third := server.CreateUser(), server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)
	joinQueue(blocker, api.GameTypeBackgammon)
	server.Clock.Advance(time.Second)

	assert.Nil(t, joinQueue(blocked, api.GameTypeBackgammon).GameID)
	joinQueue(third, api.GameTypeBackgammon)

	assert.Equal(t, blocker.ID, getLobby(third).ActiveGames[0].Opponent.User.ID)
}

func TestBlockHidesTheUsersGamesFromBoth(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, winningColumns)
	sendChallenge(first.Client, second.Client, &first.gameID).RequireSuccess()

	server.InsertBlock(first.Client, second.Client)

	for _, viewer := range []player{first, second} {
		viewer.Get(viewer.getPath()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		assert.Equal(t, getLobby(server.CreateUser()), getLobby(viewer.Client))
	}
}

func TestBlockResignsTheGameForTheBlocker(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := startGame(server, api.GameTypeFourInARow)
	playColumns(blocker, blocked, "01")

	applyBlock(server, blocker, blocked)

	assert.Equal(t, []int{0, 20}, []int{blocker.GetAccount().Points, blocked.GetAccount().Points})
}

func TestEventAfterABlockCarriesNoGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := startGame(server, api.GameTypeFourInARow)
	socket := blocked.Connect()

	applyBlock(server, blocker, blocked)

	actual := testserver.ReadEvent[api.GameChangedEvent](socket, api.GameChangedEventTypeGameChanged)
	assert.Equal(t, blocked.gameID, actual.GameID)
	assert.Nil(t, actual.Game)
}

func TestWithdrawnUserForfeitsTheGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeBackgammon)

	withdrawUser(server, first.Client)

	assertResult(t, second.getGame(), api.GameOutcomeWon, api.GameEndReasonForfeited)
	assert.Equal(t, 20, second.GetAccount().Points)
}

func TestWithdrawnUsersChallengeIsCancelled(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	withdrawUser(server, challenger.Client)

	assertResult(t, challenged.getGame(), api.GameOutcomeAbandoned, api.GameEndReasonCancelled)
}

func TestWithdrawnUserLeavesTheQueue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	joinQueue(user, api.GameTypeBackgammon)

	withdrawUser(server, user)

	assert.Nil(t, joinQueue(server.CreateUser(), api.GameTypeBackgammon).GameID)
}
