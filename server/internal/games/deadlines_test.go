package games_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/games/backgammon"
	"floodlight/internal/testserver"
)

// delayJobs puts the first poll beyond the test's timeout, which leaves deadlines to commands and timers.
func delayJobs(settings *config.Config) {
	settings.JobPollInterval = testserver.Timeout + 5*time.Second
}

func TestTimeoutPassesTheTurnAndRestartsTheClock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, second := startGame(server, api.GameTypeFourInARow)

	actual := second.advanceClock(t, server, turnTimeout)

	assert.True(t, actual.Viewer.IsToMove)
	assert.Equal(t, 1, actual.Opponent.TimeoutCount)
	assert.Equal(t, server.DB.Now().Add(turnTimeout), *actual.Deadline)
}

func TestMoveJustBeforeTheDeadlineCounts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := startGame(server, api.GameTypeFourInARow)
	server.Clock.Advance(turnTimeout - time.Millisecond)

	assert.Zero(t, first.dropDisc(0).Viewer.TimeoutCount)
}

func TestMoveAtTheDeadlineIsRefusedAndCountsOneTimeout(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, delayJobs)
	first, _ := startGame(server, api.GameTypeFourInARow)
	move := api.GameMoveRequest{Version: first.getGame().Version, Column: new(0)}
	server.Clock.Advance(turnTimeout)

	responses := testserver.RunConcurrently(3, func(int) testserver.Response { return first.sendMove(move) })

	assert.Equal(t, map[int]int{http.StatusConflict: 3}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, first.getGame().Viewer.TimeoutCount)
	assert.Empty(t, first.getGame().Board.FourInARow.Discs)
}

func TestThirdTimeoutForfeits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	for column := range 2 {
		first.advanceClock(t, server, turnTimeout)
		second.dropDisc(column)
	}

	actual := first.advanceClock(t, server, turnTimeout)

	assertResult(t, actual, api.GameOutcomeLost, api.GameEndReasonTimedOut)
	assert.Equal(t, 20, second.GetAccount().Points)
}

func TestGameAndItsClockSurviveAServerRestart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := startGame(server, api.GameTypeFourInARow)
	expected := first.dropDisc(3)
	server.Stop()

	restarted := server.StartInstance()
	first.Client, second.Client = restarted.SignIn(first.Client), restarted.SignIn(second.Client)

	assert.Equal(t, expected, first.getGame())
	assert.Equal(t, 1, second.advanceClock(t, restarted, turnTimeout).Viewer.TimeoutCount)
}

// forcePass plays a move after which the second player is on the bar against a closed home board.
func forcePass(server *testserver.Server) (first, second player) {
	first, second = startBackgammon(server, backgammon.Game{
		Sides: [2]backgammon.Side{{1: 2, 2: 2, 3: 2, 4: 2, 5: 2, 6: 2, 13: 3}, {backgammon.Bar: 1, 6: 14}},
		Dice:  [2]int{1, 2},
	})
	first.sendMove(api.GameMoveRequest{Moves: &[]api.BackgammonMoveChoice{{From: 13, Die: 1}, {From: 13, Die: 2}}}).RequireSuccess()
	return first, second
}

func TestRollWithoutALegalMoveIsShownToBothForTwoSeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	first, second := forcePass(server)

	for _, actual := range []api.Game{first.getGame(), second.getGame()} {
		assert.True(t, actual.Board.Backgammon.IsForcedPass)
		assert.NotEmpty(t, actual.Board.Backgammon.Dice)
		assert.Equal(t, server.DB.Now().Add(2*time.Second), *actual.Deadline)
	}
}

func TestForcedPassNeedsNoJobAndIsNotATimeout(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, delayJobs)
	first, _ := forcePass(server)

	actual := first.advanceClock(t, server, 2*time.Second)

	assert.True(t, actual.Viewer.IsToMove)
	assert.Zero(t, actual.Opponent.TimeoutCount)
}

func TestForcedPassSurvivesAServerRestart(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, _ := forcePass(server)
	server.Stop()
	restarted := server.StartInstance()
	first.Client = restarted.SignIn(first.Client)

	assert.True(t, first.advanceClock(t, restarted, 2*time.Second).Viewer.IsToMove)
}

func TestShootersTimeoutIsAMiss(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, keeper := startGame(server, api.GameTypePenaltyShootout)
	keeper.chooseDirection(api.ShootoutDirectionLeft)

	actual := shooter.advanceClock(t, server, turnTimeout)

	assert.Equal(t, api.ShootoutOutcomeMiss, actual.Board.PenaltyShootout.Kicks[0].Outcome)
	assert.Equal(t, []int{1, 0}, []int{actual.Viewer.TimeoutCount, actual.Opponent.TimeoutCount})
}

func TestKeepersTimeoutIsAGoal(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, _ := startGame(server, api.GameTypePenaltyShootout)
	shooter.chooseDirection(api.ShootoutDirectionLeft)

	actual := shooter.advanceClock(t, server, turnTimeout)

	assert.Equal(t, api.ShootoutOutcomeGoal, actual.Board.PenaltyShootout.Kicks[0].Outcome)
	assert.Equal(t, []int{0, 1}, []int{actual.Viewer.TimeoutCount, actual.Opponent.TimeoutCount})
}

func TestShootoutChoiceDoesNotExtendTheOpponentsTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, _ := startGame(server, api.GameTypePenaltyShootout)
	expected := shooter.getGame().Deadline
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expected, shooter.chooseDirection(api.ShootoutDirectionLeft).Deadline)
}

func TestSimultaneousThirdTimeoutsAbandonTheShootout(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	shooter, _ := startGame(server, api.GameTypePenaltyShootout)

	for range 3 {
		shooter.advanceClock(t, server, turnTimeout)
	}

	assertResult(t, shooter.getGame(), api.GameOutcomeAbandoned, api.GameEndReasonTimedOut)
}
