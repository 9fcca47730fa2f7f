package leaderboard_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestScoreIsUpvotesPlusLikesPlusThreePerFriend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, fan := server.CreateUser(), server.CreateUser()
	upvoteNewTopic(server, fan, user)
	upvoteNewTopic(server, fan, user)
	likeNewPost(fan, user)
	createFriendship(fan, user)

	actual := getLeaderboard(user, week)

	assert.Equal(t, api.LeaderboardStanding{Rank: new(1), Score: 6, UpvoteCount: 2, LikeCount: 1, FriendCount: 1}, actual.Own)
	assert.Equal(t, actual.FriendWeight, getScore(fan, week))
}

func TestOwnLikeDoesNotCount(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	likeNewPost(user, user)

	assert.Zero(t, getScore(user, allTime))
}

func TestRemovedContentLeavesUserUnranked(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()

	author.Delete(upvoteNewTopic(server, server.CreateUser(), author)).RequireSuccess()

	actual := getLeaderboard(author, allTime)
	assert.Empty(t, actual.Entries)
	assert.Equal(t, api.LeaderboardStanding{}, actual.Own)
}

func TestEqualScoresShareRank(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, tied := createUserWithScore(server, 9), createUserWithScore(server, 5)
	alsoTied, last := createUserWithScore(server, 5), createUserWithScore(server, 1)

	assert.Equal(t, map[uuid.UUID]int{first.ID: 1, tied.ID: 2, alsoTied.ID: 2, last.ID: 4}, getRanks(last))
	assert.Equal(t, new(2), getLeaderboard(alsoTied, allTime).Own.Rank)
}

func TestUserOutsideTopHundredGetsOwnRank(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 102 {
		createUserWithScore(server, 2)
	}

	actual := getLeaderboard(createUserWithScore(server, 1), week)

	assert.Len(t, actual.Entries, 100)
	assert.Equal(t, new(103), actual.Own.Rank)
}

func TestMergingHistogramKeepsRank(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createUserWithScore(server, 2)
	createUserWithScore(server, 2)
	user := createUserWithScore(server, 1)

	server.Clock.Advance(time.Minute)

	testserver.WaitUntil(t, "the histogram has one row per period and score", func() bool {
		return testserver.QueryValue[int](server, `SELECT count(*) FROM popularity_histogram`) == 4
	})
	assert.Equal(t, new(3), getLeaderboard(user, week).Own.Rank)
}

func TestBlockLeavesNoEntryAndNoGapInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	leader, follower := createUserWithScore(server, 9), createUserWithScore(server, 5)

	server.InsertBlock(leader, follower)

	assert.Equal(t, map[uuid.UUID]int{leader.ID: 1}, getRanks(leader))
	assert.Equal(t, map[uuid.UUID]int{follower.ID: 1}, getRanks(follower))
}

func TestMutualBlockIsSubtractedOnceFromOwnRank(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createUserWithScore(server, 9)
	hidden, user := createUserWithScore(server, 7), createUserWithScore(server, 5)

	server.InsertBlock(hidden, user)
	server.InsertBlock(user, hidden)

	assert.Equal(t, new(2), getLeaderboard(user, allTime).Own.Rank)
}

func TestProfileShowsWeeklyRankAndFriendship(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createUserWithScore(server, 9)
	owner, friend := server.CreateUser(), server.CreateUser()
	createFriendship(owner, friend)

	actual := testserver.Decode[api.Profile](friend.Get("/users/" + owner.ID.String() + "/profile"))

	assert.Equal(t, new(2), actual.WeeklyRank)
	assert.Equal(t, 1, actual.FriendCount)
	assert.True(t, actual.IsFriend)
}

func TestUnknownPeriodIsRefused(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreateUser().Get("/leaderboard?period=month")

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
