package games_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestChallengeIsListedForBothAndNotifiesTheFriend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	challenger, challenged := createChallenge(server)

	assert.True(t, getLobby(challenger.Client).Challenges[0].IsChallenger)
	assert.False(t, getLobby(challenged.Client).Challenges[0].IsChallenger)
	actual := challenged.ListNotifications(api.NotificationTypeGameChallenge)
	require.Len(t, actual, 1)
	assert.Equal(t, challenger.DisplayName+" challenged you to four in a row", actual[0].Title)
	assert.Equal(t, challenged.getPath(), actual[0].TargetRoute)
}

func TestChallengeRequiresAFriend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	sendChallenge(user, server.CreateUser(), nil).RequireError(http.StatusForbidden, api.ErrorCodeOpponentNotFriend)
	sendChallenge(user, user, nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestAcceptingStartsTheGameAndNotifiesTheChallenger(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	actual := testserver.Decode[api.Game](challenged.sendCommand("accept"))

	assert.Equal(t, api.GameStateActive, actual.State)
	assert.NotEqual(t, actual.Viewer.IsToMove, actual.Opponent.IsToMove)
	assert.Len(t, challenger.ListNotifications(api.NotificationTypeGameStarted), 1)
	assert.Empty(t, challenged.ListNotifications(api.NotificationTypeGameChallenge))
}

func TestDecliningEndsTheChallenge(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	challenged.sendCommand("decline").RequireSuccess()

	assertResult(t, challenger.getGame(), api.GameOutcomeAbandoned, api.GameEndReasonDeclined)
	assert.Equal(t, getLobby(server.CreateUser()), getLobby(challenger.Client))
}

func TestCancellingWithdrawsTheNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	challenger.sendCommand("cancel").RequireSuccess()

	assertResult(t, challenged.getGame(), api.GameOutcomeAbandoned, api.GameEndReasonCancelled)
	assert.Empty(t, challenged.ListNotifications(api.NotificationTypeGameChallenge))
}

func TestChallengeCommandsBelongToOneSide(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	challenger.sendCommand("accept").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	challenger.sendCommand("decline").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	challenged.sendCommand("cancel").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, challenged := createChallenge(server)

	actual := challenged.advanceClock(t, server, challengeTimeout)

	assertResult(t, actual, api.GameOutcomeAbandoned, api.GameEndReasonExpired)
	challenged.sendCommand("accept").RequireError(http.StatusConflict, api.ErrorCodeGameChanged)
}

func TestRepeatedChallengeRequestReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := createFriends(server)
	request := api.CreateGameChallengeRequest{ID: uuid.New(), Type: api.GameTypeBackgammon, OpponentID: second.ID}
	first.Post("/games", request).RequireSuccess()
	player{second, request.ID}.sendCommand("decline").RequireSuccess()

	actual := testserver.Decode[api.Game](first.Post("/games", request))

	assertResult(t, actual, api.GameOutcomeAbandoned, api.GameEndReasonDeclined)
}

func TestChallengeRefusesTheIDOfAnotherGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	other, _ := createChallenge(server)
	first, second := createFriends(server)

	response := first.Post("/games", api.CreateGameChallengeRequest{ID: other.gameID, Type: api.GameTypeBackgammon, OpponentID: second.ID})

	response.RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestSecondChallengeToTheSameFriendReturnsTheOpenOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenger, challenged := createChallenge(server)

	actual := testserver.Decode[api.Game](sendChallenge(challenger.Client, challenged.Client, nil))

	assert.Equal(t, challenger.getGame(), actual)
}

func TestSimultaneousRematchRequestsStartOneGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, winningColumns)
	clients := []*testserver.Client{first.Client, second.Client}

	actual := testserver.RunConcurrently(2, func(index int) api.Game {
		return testserver.Decode[api.Game](sendChallenge(clients[index], clients[1-index], &first.gameID))
	})

	assert.Equal(t, actual[0].ID, actual[1].ID)
	assert.Len(t, getLobby(first.Client).ActiveGames, 1)
}

func TestStrangerCannotRepeatADeclinedRematch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, winningColumns)
	rematch := testserver.Decode[api.Game](sendChallenge(first.Client, second.Client, &first.gameID))
	player{second.Client, rematch.ID}.sendCommand("decline").RequireSuccess()

	sendChallenge(first.Client, second.Client, &first.gameID).RequireError(http.StatusConflict, api.ErrorCodeRematchDeclined)
}

func TestRematchRequiresAnEndedGameWithThatOpponent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	playColumns(first, second, winningColumns)

	sendChallenge(first.Client, server.CreateUser(), &first.gameID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
