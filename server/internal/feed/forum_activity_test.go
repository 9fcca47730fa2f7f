package feed_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/testserver"
)

func TestFiftyRepliesInOneTopicMakeOneFeedItem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(server.CreateUser(), "opening")

	for index := range 50 {
		createReply(friend, topic, fmt.Sprint("reply ", index+1))
	}

	actual := listFeed(user)
	require.Len(t, actual, 1)
	expected := &api.ForumActivity{TopicID: topic.ID, TopicTitle: topic.Title, ReplySequence: new(50), Excerpt: "reply 50"}
	assert.Equal(t, expected, actual[0].ForumActivity)
}

func TestLatestReplyMovesItemUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(friend, "opening")
	createPost(friend, "post")

	createReply(friend, topic, "reply")

	assert.Equal(t, []string{"reply", "post"}, getTexts(listFeed(user)))
}

func TestReplyOnNextDayAddsItem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(friend, "opening")
	server.Clock.Advance(24 * time.Hour)

	createReply(friend, topic, "reply")

	assert.Equal(t, []string{"reply", "opening"}, getTexts(listFeed(user)))
}

func TestDeletedReplyFallsBackToEarlierReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(user, "opening")
	createReply(friend, topic, "first")
	createReply(user, topic, "another author's")
	server.Clock.Advance(time.Minute)
	createPost(friend, "post")
	latest := createReply(friend, topic, "second")

	friend.Delete("/replies/" + latest.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"post", "first"}, getTexts(listFeed(user)))
}

func TestDeletedReplyFallsBackToOpeningPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	reply := createReply(friend, createTopic(friend, "opening"), "reply")

	friend.Delete("/replies/" + reply.ID.String()).RequireSuccess()

	actual := listFeed(user)
	require.Equal(t, []string{"opening"}, getTexts(actual))
	assert.Nil(t, actual[0].ForumActivity.ReplySequence)
}

func TestDeletingOnlyReplyOfDayDeletesItem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(user, "opening")
	createReply(friend, topic, "yesterday")
	server.Clock.Advance(24 * time.Hour)
	reply := createReply(friend, topic, "today")

	friend.Delete("/replies/" + reply.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"yesterday"}, getTexts(listFeed(user)))
}

func TestRemoveTopicActivityCoversEveryAuthor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	topic := createTopic(user, "opening")
	createReply(friend, topic, "reply")

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return feed.RemoveTopicActivity(ctx, tx, topic.ID) })

	assert.Empty(t, listFeed(user))
	assert.Empty(t, listFeed(friend))
}

func TestForumActivityCannotBeLikedOrDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	createTopic(author, "opening")
	path := getPostPath(listTimeline(author, author)[0])

	author.Put(path+"/like", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	author.Delete(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteUserDataKeepsPhotoPosts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	createPost(author, "post")
	createTopic(author, "opening")

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return feed.DeleteUserData(ctx, tx, author.ID) })

	assert.Equal(t, []string{"post"}, getTexts(listTimeline(author, author)))
}
