package leaderboard_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

// newYorkWeekEnd ends the week of testserver.StartTime, in which New York moves to daylight time.
var newYorkWeekEnd = time.Date(2027, time.March, 15, 4, 0, 0, 0, time.UTC)

func TestWeekStartsOnMondayMidnightInConfiguredZone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, useNewYorkTime(t))
	author := server.CreateUser()
	waitUntilNewYorkTimeApplies(t, author)
	upvoteNewTopic(server, server.CreateUser(), author)

	server.Clock.Advance(server.Clock.Until(newYorkWeekEnd) - time.Second)
	scoreOnSunday := getScore(author, week)
	server.Clock.Advance(time.Second)

	assert.Equal(t, 1, scoreOnSunday)
	assert.Zero(t, getScore(author, week))
	assert.Equal(t, 1, getScore(author, allTime))
}

func TestWithdrawingLastWeeksUpvoteLeavesThisWeek(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, voter := server.CreateUser(), server.CreateUser()
	oldTopicPath := upvoteNewTopic(server, voter, author)
	server.Clock.Advance(7 * 24 * time.Hour)
	upvoteNewTopic(server, voter, author)

	voter.Delete(oldTopicPath + "/upvote").RequireSuccess()

	assert.Equal(t, 1, getScore(author, week))
	assert.Equal(t, 1, getScore(author, allTime))
}

func TestChangedTimeZoneRecountsWeek(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	// It is Monday in UTC and still Sunday in New York.
	server.Clock.Advance(server.Clock.Until(newYorkWeekEnd) - time.Hour)
	upvoteNewTopic(server, server.CreateUser(), author)
	server.Stop()

	author = server.StartInstance(useNewYorkTime(t)).SignIn(author)
	waitUntilNewYorkTimeApplies(t, author)

	assert.Equal(t, 1, getScore(author, week))
	server.Clock.Advance(time.Hour)
	assert.Zero(t, getScore(author, week))
}

func TestPastWeeksAreDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createUserWithScore(server, 1)

	server.Clock.Advance(7 * 24 * time.Hour)

	testserver.WaitUntil(t, "only the all-time row is left", func() bool {
		return testserver.QueryValue[int](server, `SELECT count(*) FROM popularity_scores`) == 1
	})
	assert.Equal(t, 1, getScore(user, allTime))
}

func useNewYorkTime(t *testing.T) func(*config.Config) {
	zone, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	return func(settings *config.Config) { settings.LeaderboardTimeZone = zone }
}

func waitUntilNewYorkTimeApplies(t *testing.T, viewer *testserver.Client) {
	testserver.WaitUntil(t, "the week ends at midnight in New York", func() bool {
		return getLeaderboard(viewer, week).WeekEndsAt.Equal(newYorkWeekEnd)
	})
}
