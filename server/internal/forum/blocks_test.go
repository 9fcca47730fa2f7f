package forum_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestBlockHidesTopicsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	blockerTopic, blockedTopic := createTopic(blocker), createTopic(blocked)

	server.InsertBlock(blocker, blocked)

	assert.Equal(t, []uuid.UUID{blockerTopic.ID}, getTopicIDs(listTopics(blocker, "limit=1")))
	assert.Equal(t, []uuid.UUID{blockedTopic.ID}, getTopicIDs(listTopics(blocked, "")))
}

func TestEveryOperationOnAHiddenTopicIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, author := server.CreateUser(), server.CreateUser()
	topic := createTopic(author, withPoll(buildPoll(api.PollModeSingle)))
	thirdPartyReply := createReply(server.CreateUser(), topic, "The kid.")
	path := getTopicPath(topic)

	server.InsertBlock(author, viewer)

	for _, response := range []testserver.Response{
		viewer.Get(path),
		viewer.Delete(path),
		viewer.Get(path + "/replies"),
		viewer.Get(path + "/highlights"),
		viewer.Get(path + "/new-reply-count?after=0"),
		viewer.Put(path+"/upvote", nil),
		viewer.Put(path+"/mute", nil),
		viewer.Put(path+"/read-position", api.TopicReadPosition{}),
		viewer.Put(getReplyPath(thirdPartyReply)+"/upvote", nil),
		vote(viewer, topic, 0),
		postReply(viewer, topic, api.CreateReplyRequest{ID: uuid.New(), Body: "Hello"}),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Nil(t, listCategories(viewer)[0].LatestTopic)
}

func TestSubscriptionToAHiddenTopicIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, author := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	server.InsertBlock(author, viewer)
	socket := viewer.Connect()

	socket.Subscribe(api.ChannelKindTopic, topic.ID)

	assert.Equal(t, api.ErrorCodeNotFound, testserver.ReadMessage[api.FailureMessage](socket, api.FailureMessageTypeFailure).Error.Code)
}

func TestBlockHidesRepliesBeforeTheLimitApplies(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocked := server.CreateUser(), server.CreateUser()
	topic := createTopic(viewer)
	createReplies(blocked, topic, 3)
	createReplies(server.CreateUser(), topic, 2)
	hiddenReply := createReply(blocked, topic, "Last word")

	server.InsertBlock(viewer, blocked)

	assert.Equal(t, []int{4, 5}, getSequences(listReplies(viewer, topic, "limit=2")))
	assert.Equal(t, 2, testserver.Decode[api.NewReplyCount](viewer.Get(getTopicPath(topic)+"/new-reply-count?after=0")).Count)
	assert.Equal(t, viewer.ID, listTopics(viewer, "").Items[0].LastPoster.ID)
	viewer.Put(getReplyPath(hiddenReply)+"/upvote", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestQuoteOfABlockedUserHoldsNeitherTextNorName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocked, quoter := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(quoter)
	quoteReply(quoter, topic, createReply(blocked, topic, "marker text"))

	server.InsertBlock(viewer, blocked)

	response := viewer.Get(getTopicPath(topic) + "/replies")
	assert.Equal(t, &api.Quote{}, testserver.Decode[api.ReplyPage](response).Items[0].Quote)
	for _, secret := range []string{"marker text", blocked.Username, blocked.ID.String()} {
		assert.NotContains(t, string(response.Body), secret)
	}
}

func TestBlockedUserCannotQuoteTheBlocker(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	topic := createTopic(server.CreateUser())
	reply := createReply(blocker, topic, "The kid.")
	server.InsertBlock(blocker, blocked)

	postReply(blocked, topic, api.CreateReplyRequest{ID: uuid.New(), Body: "Wrong", QuotedReplyID: &reply.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeQuoteUnavailable)
}

func TestQuoteInAHiddenTopicDoesNotNotify(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	reply := createReply(replier, topic, "The kid.")
	server.InsertBlock(replier, author)

	quoteReply(server.CreateUser(), topic, reply)

	require.Empty(t, listForumNotifications(replier))
}

func TestTopicListShowsALiveRoomUnlessItsHostIsHidden(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocker, host := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(viewer)
	server.InsertBlock(blocker, host)

	host.Post("/rooms", api.CreateRoomRequest{ID: uuid.New(), Title: "Half-time talk", CategoryID: topic.CategoryID, TopicID: &topic.ID}).RequireSuccess()

	assert.True(t, listTopics(viewer, "").Items[0].HasLiveRoom)
	assert.False(t, listTopics(blocker, "").Items[0].HasLiveRoom)
}
