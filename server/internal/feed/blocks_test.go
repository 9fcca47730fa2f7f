package feed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestBlockHidesFeedItemsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := createFriends(server)
	createPost(blocker, "blocker's post")
	createPost(blocked, "blocked user's post")
	createReply(blocked, createTopic(server.CreateUser(), "opening"), "blocked user's reply")

	server.InsertBlock(blocker, blocked)

	assert.Equal(t, []string{"blocker's post"}, getTexts(listFeed(blocker)))
	assert.Equal(t, []string{"blocked user's post"}, getTexts(listFeed(blocked)))
}

func TestBlockRefusesEveryOperationOnPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	post := createPost(blocker, "post")
	path := getPostPath(post)

	server.InsertBlock(blocker, blocked)

	for _, response := range []testserver.Response{
		blocked.Get(getTimelinePath(blocker)),
		blocked.Get(path),
		blocked.Delete(path),
		blocked.Put(path+"/like", nil),
		blocked.Get(path + "/comments"),
		postComment(blocked, post, uuid.New(), "comment"),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestBlockHidesActivityInBlockedUsersTopicBeforeLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := createFriends(server)
	blocked := server.CreateUser()
	createPost(friend, "post")
	for range 3 {
		createReply(friend, createTopic(blocked, "opening"), "reply")
	}

	server.InsertBlock(user, blocked)

	for _, path := range []string{"/feed", getTimelinePath(friend)} {
		assert.Equal(t, []string{"post"}, getTexts(testserver.Decode[api.FeedItemPage](user.Get(path+"?limit=1")).Items), path)
	}
}

func TestBlockHidesCommentsBeforeLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, viewer, blocked := server.CreateUser(), server.CreateUser(), server.CreateUser()
	post := createPost(author, "post")
	visible := createComment(author, post, "visible")
	createComment(blocked, post, "hidden")
	createComment(blocked, post, "hidden")

	server.InsertBlock(viewer, blocked)

	assert.Equal(t, api.CommentPage{Items: []api.Comment{visible}}, listComments(viewer, post, "?limit=1"))
}
