package games_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/games/backgammon"
	"floodlight/internal/testserver"
)

const (
	turnTimeout      = 90 * time.Second
	challengeTimeout = 5 * time.Minute
)

// player is a client in one game.
type player struct {
	*testserver.Client
	gameID uuid.UUID
}

func (p player) getPath() string {
	return "/games/" + p.gameID.String()
}

func (p player) getGame() api.Game {
	return testserver.Decode[api.Game](p.Get(p.getPath()))
}

// sendCommand posts a command with the current version.
func (p player) sendCommand(name string) testserver.Response {
	return p.Post(p.getPath()+"/"+name, api.GameCommand{Version: p.getGame().Version})
}

// sendMove posts a move, with the current version unless it names one.
func (p player) sendMove(move api.GameMoveRequest) testserver.Response {
	if move.Version == 0 {
		move.Version = p.getGame().Version
	}
	return p.Post(p.getPath()+"/moves", move)
}

func (p player) dropDisc(column int) api.Game {
	return testserver.Decode[api.Game](p.sendMove(api.GameMoveRequest{Column: &column}))
}

func (p player) chooseDirection(direction api.ShootoutDirection) api.Game {
	return testserver.Decode[api.Game](p.sendMove(api.GameMoveRequest{Direction: &direction}))
}

// advanceClock moves the clock by duration and returns the game once that has changed it.
func (p player) advanceClock(t *testing.T, server *testserver.Server, duration time.Duration) api.Game {
	t.Helper()
	version := p.getGame().Version
	server.Clock.Advance(duration)
	testserver.WaitUntil(t, "the deadline is applied", func() bool { return p.getGame().Version > version })
	return p.getGame()
}

func getLobby(client *testserver.Client) api.GameLobby {
	return testserver.Decode[api.GameLobby](client.Get("/game-lobby"))
}

func joinQueue(client *testserver.Client, gameType api.GameType) api.GameQueueStatus {
	return testserver.Decode[api.GameQueueStatus](client.Put("/game-queue", api.JoinGameQueueRequest{ID: uuid.New(), Type: gameType}))
}

func sendChallenge(challenger, opponent *testserver.Client, rematchOfID *uuid.UUID) testserver.Response {
	return challenger.Post("/games", api.CreateGameChallengeRequest{
		ID: uuid.New(), Type: api.GameTypeFourInARow, OpponentID: opponent.ID, RematchOfID: rematchOfID,
	})
}

func executeStatement(server *testserver.Server, sql string, arguments ...any) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		_, err := tx.Exec(ctx, sql, arguments...)
		return err
	})
}

func createFriends(server *testserver.Server) (first, second *testserver.Client) {
	first, second = server.CreateUser(), server.CreateUser()
	executeStatement(server, `
		INSERT INTO friendships (user_a, user_b, status, requested_by, updated_at)
		VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), 'accepted', $1, $3)`, first.ID, second.ID, server.DB.Now())
	return first, second
}

func createChallenge(server *testserver.Server) (challenger, challenged player) {
	first, second := createFriends(server)
	game := testserver.Decode[api.Game](sendChallenge(first, second, nil))
	return player{first, game.ID}, player{second, game.ID}
}

// startGame pairs two new users, and gives the first turn or kick to the first of them.
func startGame(server *testserver.Server, gameType api.GameType) (first, second player) {
	return pairUsers(server, gameType, server.CreateUser(), server.CreateUser())
}

func pairUsers(server *testserver.Server, gameType api.GameType, firstUser, secondUser *testserver.Client) (first, second player) {
	joinQueue(firstUser, gameType)
	gameID := *joinQueue(secondUser, gameType).GameID
	executeStatement(server, `UPDATE games SET board = board || '{"turnSeat": 0, "firstShooterSeat": 0}' WHERE id = $1`, gameID)
	return player{firstUser, gameID}, player{secondUser, gameID}
}

func startBackgammon(server *testserver.Server, game backgammon.Game) (first, second player) {
	first, second = startGame(server, api.GameTypeBackgammon)
	executeStatement(server, `UPDATE games SET board = $2 WHERE id = $1`, first.gameID, game)
	return first, second
}

// playColumns drops one disc per digit, alternately, starting with first.
func playColumns(first, second player, columns string) {
	for index, digit := range columns {
		[]player{first, second}[index%2].dropDisc(int(digit - '0'))
	}
}

// The columns of a game that the first player wins, and of a drawn one.
const (
	winningColumns = "0101010"
	drawingColumns = "010101101010232323323232454545545454666666"
)

func assertResult(t *testing.T, game api.Game, expectedOutcome api.GameOutcome, expectedReason api.GameEndReason) {
	t.Helper()
	require.NotNil(t, game.Result)
	assert.Equal(t, expectedOutcome, game.Result.Outcome)
	assert.Equal(t, expectedReason, game.Result.Reason)
}
