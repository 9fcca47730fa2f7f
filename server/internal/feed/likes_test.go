package feed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestRepeatedLikeCountsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post := createPost(author, "Away end")

	addLike(fan, post)
	actual := addLike(fan, post)

	assert.Equal(t, api.LikeState{IsLiked: true, LikeCount: 1}, actual)
	notifications := listPostNotifications(author)
	require.Len(t, notifications, 1)
	assert.Equal(t, 1, notifications[0].Count)
	assert.Equal(t, "Away end", notifications[0].Body)
	assert.Equal(t, getPostPath(post), notifications[0].TargetRoute)
}

func TestLikeShowsOnlyForItsUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := createFriends(server)

	addLike(fan, createPost(author, "post"))

	assert.True(t, listFeed(fan)[0].IsLiked)
	assert.False(t, listFeed(author)[0].IsLiked)
}

func TestUnlikeWithdrawsNotificationAndPopularity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, fan := server.CreateUser(), server.CreateUser()
	post := createPost(author, "post")
	addLike(fan, post)

	fan.Delete(getPostPath(post) + "/like").RequireSuccess()
	actual := testserver.Decode[api.LikeState](fan.Delete(getPostPath(post) + "/like"))

	assert.Equal(t, api.LikeState{IsLiked: false, LikeCount: 0}, actual)
	assert.Empty(t, listPostNotifications(author))
	assert.Zero(t, author.GetPopularity().LikeCount)
}

func TestOwnLikeGivesNoNotificationOrPopularity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()

	addLike(author, createPost(author, "post"))

	assert.Empty(t, listPostNotifications(author))
	assert.Zero(t, author.GetPopularity().LikeCount)
}

func TestConcurrentLikesAreAllCounted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	post := createPost(author, "post")
	fans := testserver.RunConcurrently(10, func(int) *testserver.Client { return server.CreateUser() })

	actual := testserver.RunConcurrently(len(fans), func(index int) int { return addLike(fans[index], post).LikeCount })

	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6, 7, 8, 9, 10}, actual)
	assert.Equal(t, 10, author.GetPopularity().LikeCount)
}
