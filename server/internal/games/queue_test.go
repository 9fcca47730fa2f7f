package games_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestQueuePairsTwoUsersAndNotifiesTheOneWhoWaited(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	waiting, joining := server.CreateUser(), server.CreateUser()
	require.NotNil(t, joinQueue(waiting, api.GameTypeBackgammon).Entry)
	socket := waiting.Connect()

	gameID := joinQueue(joining, api.GameTypeBackgammon).GameID

	event := testserver.ReadEvent[api.GameQueueChangedEvent](socket, api.GameQueueChangedEventTypeGameQueueChanged)
	assert.Equal(t, api.GameQueueStatus{GameID: gameID}, event.Status)
	notifications := waiting.ListNotifications(api.NotificationTypeGameStarted)
	require.Len(t, notifications, 1)
	assert.Equal(t, "/games/"+gameID.String(), notifications[0].TargetRoute)
}

func TestTwentyUsersJoiningAtOnceMakeTenGames(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	instances := []*testserver.Server{server, server.StartInstance()}
	clients := testserver.RunConcurrently(20, func(index int) *testserver.Client { return instances[index%2].CreateUser() })

	testserver.RunConcurrently(20, func(index int) api.GameQueueStatus { return joinQueue(clients[index], api.GameTypeBackgammon) })

	gameIDs := map[uuid.UUID]bool{}
	for _, client := range clients {
		lobby := getLobby(client)
		assert.Nil(t, lobby.QueueEntry)
		require.Len(t, lobby.ActiveGames, 1)
		gameIDs[lobby.ActiveGames[0].ID] = true
	}
	assert.Len(t, gameIDs, 10)
}

func TestQueueKeepsGameTypesApart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	joinQueue(server.CreateUser(), api.GameTypeBackgammon)

	assert.Nil(t, joinQueue(server.CreateUser(), api.GameTypeFourInARow).GameID)
}

func TestJoiningAgainReplacesTheUsersWait(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	joinQueue(user, api.GameTypeBackgammon)

	assert.Nil(t, joinQueue(user, api.GameTypeBackgammon).GameID)
	joinQueue(user, api.GameTypeFourInARow)

	assert.Equal(t, api.GameTypeFourInARow, getLobby(user).QueueEntry.Type)
	assert.Nil(t, joinQueue(server.CreateUser(), api.GameTypeBackgammon).GameID)
}

func TestUserWhoLeftTheQueueIsNotPaired(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	joinQueue(user, api.GameTypeBackgammon)

	user.Delete("/game-queue").RequireSuccess()

	assert.Nil(t, getLobby(user).QueueEntry)
	assert.Nil(t, joinQueue(server.CreateUser(), api.GameTypeBackgammon).GameID)
}

func TestRepeatedJoinAfterPairingDoesNotQueueAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	request := api.JoinGameQueueRequest{ID: uuid.New(), Type: api.GameTypeBackgammon}
	user.Put("/game-queue", request).RequireSuccess()
	expected := joinQueue(server.CreateUser(), api.GameTypeBackgammon)

	actual := testserver.Decode[api.GameQueueStatus](user.Put("/game-queue", request))

	assert.Equal(t, expected, actual)
}

func TestWaitEndsAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	joinQueue(user, api.GameTypeBackgammon)
	socket := user.Connect()

	server.Clock.Advance(10 * time.Minute)

	assert.Nil(t, joinQueue(server.CreateUser(), api.GameTypeBackgammon).GameID)
	event := testserver.ReadEvent[api.GameQueueChangedEvent](socket, api.GameQueueChangedEventTypeGameQueueChanged)
	assert.Equal(t, api.GameQueueStatus{}, event.Status)
}
