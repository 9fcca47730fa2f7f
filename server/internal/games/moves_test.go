package games_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/apiclient"
	"floodlight/internal/api"
	"floodlight/internal/games/backgammon"
	"floodlight/internal/testserver"
)

func TestMoveReachesTheOpponentFromTheirSide(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	socket := second.Connect()

	first.dropDisc(3)

	actual := testserver.ReadEvent[api.GameChangedEvent](socket, api.GameChangedEventTypeGameChanged).Game
	assert.True(t, actual.Viewer.IsToMove)
	assert.Equal(t, []api.FourInARowDisc{{Column: 3}}, actual.Board.FourInARow.Discs)
	assert.Contains(t, actual.Board.FourInARow.LegalDrops, api.FourInARowDisc{Column: 3, Row: 1, IsOwn: true})
}

func TestFirstMoveMarksTheStartNotificationRead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := startGame(server, api.GameTypeFourInARow)

	first.dropDisc(3)

	assert.True(t, first.ListNotifications(api.NotificationTypeGameStarted)[0].Read)
}

func TestMoveOutOfTurnIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, second := startGame(server, api.GameTypeFourInARow)

	second.sendMove(api.GameMoveRequest{Column: new(0)}).RequireError(http.StatusConflict, api.ErrorCodeNotYourTurn)
}

func TestMoveWithoutTheFieldOfItsGameIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, gameType := range []api.GameType{api.GameTypeBackgammon, api.GameTypePenaltyShootout, api.GameTypeFourInARow} {
		first, _ := startGame(server, gameType)

		first.sendMove(api.GameMoveRequest{}).RequireError(http.StatusBadRequest, api.ErrorCodeIllegalMove)
	}
}

func TestConcurrentRepeatsOfAMoveApplyOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := startGame(server, api.GameTypeFourInARow)
	move := api.GameMoveRequest{Version: first.getGame().Version, Column: new(3)}

	responses := testserver.RunConcurrently(5, func(int) testserver.Response { return first.sendMove(move) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, testserver.CountStatuses(responses))
	assert.Len(t, first.getGame().Board.FourInARow.Discs, 1)
}

func TestMoveOfAnEarlierTurnIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	move := api.GameMoveRequest{Version: first.getGame().Version, Column: new(3)}
	playColumns(first, second, "34")

	first.sendMove(move).RequireError(http.StatusConflict, api.ErrorCodeGameChanged)
}

func TestGameIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := startGame(server, api.GameTypeFourInARow)
	stranger := server.CreateUser()

	stranger.Get(first.getPath()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	for _, command := range []string{"accept", "decline", "cancel", "moves", "resign"} {
		stranger.Post(first.getPath()+"/"+command, api.GameCommand{Version: 2}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestProductionServerHasNoRouteThatArrangesAGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := startGame(server, api.GameTypeBackgammon)

	actual, err := first.API.Send(t.Context(), http.MethodPatch, "/dev"+first.getPath(), []byte(`{"board": {"dice": [6, 6]}}`))

	require.NoError(t, err)
	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestBackgammonListsLegalPlaysToThePlayerOnRollOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startBackgammon(server, backgammon.Game{
		Sides: [2]backgammon.Side{{backgammon.Off: 14, 13: 1}, {17: 1, 6: 14}},
		Dice:  [2]int{5, 2},
	})

	expected := [][]api.BackgammonOption{
		{
			{Move: api.BackgammonMove{From: 13, To: 8, Die: 5, IsHit: true}, NextStepIndex: new(1)},
			{Move: api.BackgammonMove{From: 13, To: 11, Die: 2}, NextStepIndex: new(2)},
		},
		{{Move: api.BackgammonMove{From: 8, To: 6, Die: 2}}},
		{{Move: api.BackgammonMove{From: 11, To: 6, Die: 5}}},
	}
	assert.Equal(t, expected, first.getGame().Board.Backgammon.Steps)
	assert.Empty(t, second.getGame().Board.Backgammon.Steps)
}

func TestBackgammonShowsAHitAndTheLastPlayToTheOpponent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startBackgammon(server, backgammon.Game{
		Sides: [2]backgammon.Side{{13: 15}, {17: 1, 6: 14}},
		Dice:  [2]int{5, 2},
	})

	first.sendMove(api.GameMoveRequest{Moves: &[]api.BackgammonMoveChoice{{From: 13, Die: 5}, {From: 8, Die: 2}}}).RequireSuccess()

	actual := second.getGame().Board.Backgammon
	assert.Equal(t, 1, actual.ViewerSide[backgammon.Bar])
	assert.Equal(t, 1, actual.OpponentSide[6])
	assert.Equal(t, []api.BackgammonMove{{From: 13, To: 8, Die: 5, IsHit: true}, {From: 8, To: 6, Die: 2}}, actual.LastMoves)
}

func TestBackgammonGamePlayedFromItsListedStepsEnds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeBackgammon)

	for game := first.getGame(); game.Result == nil; game = first.getGame() {
		switch {
		case game.Viewer.IsToMove:
			first.sendMove(apiclient.ChooseFirstBackgammonPlay(game)).RequireSuccess()
		case game.Opponent.IsToMove:
			second.sendMove(apiclient.ChooseFirstBackgammonPlay(second.getGame())).RequireSuccess()
		default:
			first.advanceClock(t, server, 2*time.Second)
		}
	}

	assert.Equal(t, 20, first.GetAccount().Points+second.GetAccount().Points)
}

func TestShootoutHidesAChoiceUntilBothHaveChosen(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, keeper := startGame(server, api.GameTypePenaltyShootout)
	expected := keeper.getGame().Board

	shooter.chooseDirection(api.ShootoutDirectionLeft)

	assert.Equal(t, expected, keeper.getGame().Board)
	assert.Equal(t, new(api.ShootoutDirectionLeft), shooter.getGame().Board.PenaltyShootout.ViewerChoice)
}

func TestShootoutAcceptsBothChoicesForOneVersion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, keeper := startGame(server, api.GameTypePenaltyShootout)
	direction := new(api.ShootoutDirectionCentre)
	move := api.GameMoveRequest{Version: shooter.getGame().Version, Direction: direction}

	shooter.sendMove(move).RequireSuccess()
	keeper.sendMove(move).RequireSuccess()

	expected := []api.ShootoutKick{{IsViewerShooter: true, Shot: direction, Dive: direction, Outcome: api.ShootoutOutcomeSave}}
	assert.Equal(t, expected, shooter.getGame().Board.PenaltyShootout.Kicks)
}

func TestShootoutChoiceIsFinal(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, _ := startGame(server, api.GameTypePenaltyShootout)
	shooter.chooseDirection(api.ShootoutDirectionLeft)

	response := shooter.sendMove(api.GameMoveRequest{Direction: new(api.ShootoutDirectionRight)})

	response.RequireError(http.StatusConflict, api.ErrorCodeNotYourTurn)
}
