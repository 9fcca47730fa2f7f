package trophies_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
	"floodlight/internal/trophies"
)

func TestNewUserHasAtLeastTenLockedTrophies(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	actual := listTrophies(user, user)

	assert.GreaterOrEqual(t, len(actual), 10)
	for _, trophy := range actual {
		assert.Nil(t, trophy.AwardedAt, trophy.Code)
	}
}

func TestConcurrentAwardsNotifyOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	testserver.RunConcurrently(4, func(int) bool {
		awardTrophy(server, user, trophies.FirstTopic)
		return true
	})

	actual := user.ListNotifications(api.NotificationTypeTrophy)
	require.Len(t, actual, 1)
	assert.Equal(t, "/trophies", actual[0].TargetRoute)
}

func TestAwardedTrophiesComeFirstLatestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	awardTrophy(server, owner, trophies.FirstWin)
	server.Clock.Advance(time.Hour)
	awardTrophy(server, owner, trophies.HundredReplies)

	actual := listTrophies(server.CreateUser(), owner)

	expected := []api.Trophy{
		trophies.HundredReplies.ToAPI(new(testserver.StartTime.Add(time.Hour))),
		trophies.FirstWin.ToAPI(&testserver.StartTime),
		trophies.FirstReply.ToAPI(nil),
	}
	assert.Equal(t, expected, actual[:3])
}

func TestGiftTrophyIsListedOnlyOnceAwarded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	countBeforeAward := len(listTrophies(user, user))

	awardTrophy(server, user, trophies.GiftTrophies[0])

	assert.Len(t, listTrophies(user, user), countBeforeAward+1)
}

func TestBlockHidesTrophiesInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)

	blocker.Get(getTrophiesPath(blocked)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	blocked.Get(getTrophiesPath(blocker)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func awardTrophy(server *testserver.Server, user *testserver.Client, trophy trophies.Trophy) {
	server.RunTransaction(func(_ context.Context, tx *database.Tx) error {
		trophies.Award(tx, user.ID, trophy)
		return nil
	})
}

func getTrophiesPath(owner *testserver.Client) string {
	return "/users/" + owner.ID.String() + "/trophies"
}

func listTrophies(viewer, owner *testserver.Client) []api.Trophy {
	return testserver.Decode[api.TrophyList](viewer.Get(getTrophiesPath(owner))).Items
}
