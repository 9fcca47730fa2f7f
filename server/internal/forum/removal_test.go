package forum_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/forum"
	"floodlight/internal/testserver"
)

func TestDeletingTheOnlyReplyTwiceUndoesItOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	createTopic(replier)
	topic := createTopic(author)
	server.Clock.Advance(time.Minute)
	reply := createReply(replier, topic, "The kid.")
	author.Put(getReplyPath(reply)+"/upvote", nil).RequireSuccess()
	server.CreateUser().Put(getReplyPath(reply)+"/upvote", nil).RequireSuccess()
	require.Equal(t, 10+9, replier.GetAccount().Points)

	responses := testserver.RunConcurrently(2, func(int) testserver.Response { return replier.Delete(getReplyPath(reply)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, testserver.CountStatuses(responses))
	actual := getTopic(author, topic)
	assert.Zero(t, actual.ReplyCount)
	assert.Equal(t, topic.CreatedAt, actual.LastReplyAt)
	assert.Equal(t, 10, replier.GetAccount().Points)
	assert.Empty(t, listForumNotifications(author))
}

func TestDeletingTheLastReplyRevertsToThePreviousReplier(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	server.Clock.Advance(time.Minute)
	previous := createReply(replier, topic, "First")
	server.Clock.Advance(time.Minute)

	author.Delete(getReplyPath(createReply(author, topic, "Second"))).RequireSuccess()

	actual := listTopics(author, "").Items[0]
	assert.Equal(t, previous.CreatedAt, actual.LastReplyAt)
	assert.Equal(t, replier.ID, actual.LastPoster.ID)
}

func TestQuoteOfADeletedReplyIsUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	quoted := createReply(author, topic, "We win 5-0.")
	quoteReply(server.CreateUser(), topic, quoted)

	author.Delete(getReplyPath(quoted)).RequireSuccess()

	assert.Equal(t, &api.Quote{}, listReplies(author, topic, "").Items[0].Quote)
}

func TestReplayDoesNotRecreateDeletedPosts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topicRequest := buildTopicRequest(author)
	topic := testserver.Decode[api.Topic](author.Post("/topics", topicRequest))
	reply := createReply(author, topic, "Oops")

	author.Delete(getReplyPath(reply)).RequireSuccess()
	postReply(author, topic, api.CreateReplyRequest{ID: reply.ID, Body: reply.Body}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	author.Delete(getTopicPath(topic)).RequireSuccess()
	author.Post("/topics", topicRequest).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, author.GetAccount().Points)
}

func TestTopicWithRepliesCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	createReply(server.CreateUser(), topic, "The kid.")

	author.Delete(getTopicPath(topic)).RequireError(http.StatusConflict, api.ErrorCodeTopicHasReplies)
}

func TestRemoveTopicUndoesItAndItsRepliesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	image := author.UploadImage()
	topic := createTopic(author, func(r *api.CreateTopicRequest) { r.ImageIds = []uuid.UUID{image.ID} })
	reply := createReply(replier, topic, "The kid.")
	quoteReply(author, topic, reply)
	replier.Put(getTopicPath(topic)+"/upvote", nil).RequireSuccess()
	author.Put(getReplyPath(reply)+"/upvote", nil).RequireSuccess()

	for range 2 {
		server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return forum.RemoveTopic(ctx, tx, topic.ID) })
	}

	author.Get(getTopicPath(topic)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, http.StatusNotFound, replier.Get(image.URL).Status)
	assert.Zero(t, listCategories(author)[0].TopicCount)
	for _, user := range []*testserver.Client{author, replier} {
		assert.Zero(t, user.GetAccount().Points)
		assert.Empty(t, listForumNotifications(user))
	}
	assert.Zero(t, testserver.QueryValue[int](server, `SELECT count(*) FROM feed_items`))
	assert.Zero(t, testserver.QueryValue[int](server, `SELECT sum(upvote_count) FROM popularity_scores`))
}
