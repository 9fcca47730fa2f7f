package faults_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestMoveReachesOpponentOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	player, opponent := first.createUser(), second.createUser()
	game := startShootout(player, opponent)
	socket := opponent.Connect()

	player.Post(getGamePath(game)+"/moves", api.GameMoveRequest{Version: game.Version, Direction: new(api.ShootoutDirectionLeft)}).RequireSuccess()

	actual := testserver.ReadEvent[api.GameChangedEvent](socket, api.GameChangedEventTypeGameChanged)
	assert.Equal(t, game.ID, actual.Game.ID)
}

func TestTurnTimesOutAcrossKill(t *testing.T) {
	t.Parallel()
	server := createCluster(t).startInstance()
	player := server.createUser()
	game := startShootout(player, server.createUser())

	server.kill()
	server.executeSQL(`UPDATE games SET deadline = now() WHERE id = $1`, game.ID)
	server.start()

	testserver.WaitUntil(t, "the game advances", func() bool {
		return testserver.Decode[api.Game](player.Get(getGamePath(game))).Version > game.Version
	})
}

// startShootout starts the game in which both players may move first.
func startShootout(first, second *testserver.Client) api.Game {
	first.Put("/game-queue", api.JoinGameQueueRequest{ID: uuid.New(), Type: api.GameTypePenaltyShootout}).RequireSuccess()
	status := testserver.Decode[api.GameQueueStatus](second.Put("/game-queue", api.JoinGameQueueRequest{ID: uuid.New(), Type: api.GameTypePenaltyShootout}))
	return testserver.Decode[api.Game](first.Get("/games/" + status.GameID.String()))
}

func getGamePath(game api.Game) string {
	return "/games/" + game.ID.String()
}
