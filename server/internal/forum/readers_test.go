package forum_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func markRead(user *testserver.Client, topic api.Topic, sequence int) {
	user.Put(getTopicPath(topic)+"/read-position", api.TopicReadPosition{Sequence: sequence}).RequireSuccess()
}

func TestNewRepliesAreCountedOnlyInOpenedTopics(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, reader, stranger := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	createReplies(author, topic, 5)

	markRead(reader, topic, 2)

	assert.Equal(t, 3, listTopics(reader, "").Items[0].NewReplyCount)
	assert.Zero(t, listTopics(stranger, "").Items[0].NewReplyCount)
}

func TestOwnRepliesAreNotNew(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()

	createReplies(author, createTopic(author), 2)

	assert.Zero(t, listTopics(author, "").Items[0].NewReplyCount)
}

func TestReadPositionNeitherMovesBackNorPassesTheLastReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, reader := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	createReplies(author, topic, 3)

	markRead(reader, topic, 99)
	markRead(reader, topic, 1)

	assert.Equal(t, new(3), getTopic(reader, topic).LastReadSequence)
}

func TestRepliesAndQuotesFormOneNotificationPerTopic(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	createReply(replier, topic, "First")

	postReply(replier, topic, api.CreateReplyRequest{ID: uuid.New(), Body: "Second", QuotesTopic: new(true)}).RequireSuccess()

	actual := listForumNotifications(author)
	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Count)
	assert.Equal(t, api.NotificationTypeQuote, actual[0].Type)
	assert.Equal(t, getTopicPath(topic)+"?reply=2", actual[0].TargetRoute)
}

func TestQuoteNotifiesTheQuotedUserAndTheTopicsAuthor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, quotedUser, quoter := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(author)

	quoteReply(quoter, topic, createReply(quotedUser, topic, "We win 3-0."))

	assert.Equal(t, api.NotificationTypeQuote, listForumNotifications(quotedUser)[0].Type)
	assert.Equal(t, 2, listForumNotifications(author)[0].Count)
	assert.Empty(t, listForumNotifications(quoter))
}

func TestEditedReplyChangesItsNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	reply := createReply(replier, createTopic(author), "The captain")

	replier.Put(getReplyPath(reply), api.UpdateReplyRequest{Body: "The kid"}).RequireSuccess()

	assert.Equal(t, "The kid", listForumNotifications(author)[0].Body)
}

func TestMutedTopicDoesNotNotifyUntilUnmuted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)

	author.Put(getTopicPath(topic)+"/mute", nil).RequireSuccess()
	createReply(replier, topic, "While muted")
	require.True(t, getTopic(author, topic).IsMuted)
	require.Empty(t, listForumNotifications(author))

	author.Delete(getTopicPath(topic) + "/mute").RequireSuccess()
	createReply(replier, topic, "After unmuting")
	assert.Len(t, listForumNotifications(author), 1)
}

func TestReadingTheLastReplyReadsTheNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	createReply(server.CreateUser(), topic, "The kid.")

	markRead(author, topic, 1)

	assert.True(t, listForumNotifications(author)[0].Read)
}
