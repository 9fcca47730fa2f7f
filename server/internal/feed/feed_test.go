package feed_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestFeedHoldsOwnPostsAndFriendsItemsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	requester := server.CreateUser()
	requester.Put("/friend-requests/"+user.ID.String(), nil).RequireSuccess()

	createPost(friend, "friend's post")
	createPost(user, "own post")
	createTopic(friend, "friend's topic")
	createTopic(user, "own topic")
	createPost(requester, "requester's post")

	assert.Equal(t, []string{"friend's topic", "own post", "friend's post"}, getTexts(listFeed(user)))
}

func TestFeedPagesListEveryItemOnceInOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	authors := []*testserver.Client{user}
	for range 6 {
		authors = append(authors, server.CreateUser())
		user.AddFriend(authors[len(authors)-1])
	}
	var expected []string
	for index, authorIndex := range []int{1, 2, 3, 4, 5, 6, 0, 1, 1, 1, 1, 0, 2, 6, 6, 3} {
		server.Clock.Advance(time.Duration(index%2) * time.Minute)
		expected = slices.Insert(expected, 0, createPost(authors[authorIndex], fmt.Sprint("post ", index)).Caption)
	}

	page := testserver.Decode[api.FeedItemPage](user.Get("/feed?limit=2"))
	actual := getTexts(page.Items)
	for page.NextCursor != nil {
		page = testserver.Decode[api.FeedItemPage](user.Get("/feed?limit=2&cursor=" + *page.NextCursor))
		actual = append(actual, getTexts(page.Items)...)
	}

	assert.Equal(t, expected, actual)
}

func TestFeedDropsFormerFriend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	createPost(friend, "post")

	user.Delete("/friends/" + friend.ID.String()).RequireSuccess()

	assert.Empty(t, listFeed(user))
}

func TestTimelineHoldsOneUsersPostsAndActivity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	createPost(user, "post")
	createTopic(user, "topic")
	createPost(friend, "friend's post")

	assert.Equal(t, []string{"topic", "post"}, getTexts(listTimeline(server.CreateUser(), user)))
}
