package forum_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestReplyMovesTheTopicUpAndAwardsFivePoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	createTopic(author)
	server.Clock.Advance(time.Minute)

	reply := createReply(replier, topic, "The kid.")

	actual := listTopics(author, "").Items[0]
	assert.Equal(t, topic.ID, actual.ID)
	assert.Equal(t, 1, actual.ReplyCount)
	assert.Equal(t, reply.CreatedAt, actual.LastReplyAt)
	assert.Equal(t, replier.ID, actual.LastPoster.ID)
	assert.Equal(t, 5, replier.GetAccount().Points)
}

func TestReplayedReplyCountsAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, replier := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	request := api.CreateReplyRequest{ID: uuid.New(), Body: "The kid."}

	responses := testserver.RunConcurrently(4, func(int) testserver.Response { return postReply(replier, topic, request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, getTopic(author, topic).ReplyCount)
	assert.Equal(t, 5, replier.GetAccount().Points)
	assert.Equal(t, 1, listForumNotifications(author)[0].Count)
}

func TestConcurrentRepliesGetConsecutiveSequenceNumbers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	repliers := []*testserver.Client{server.CreateUser(), server.CreateUser(), server.CreateUser()}
	topic := createTopic(repliers[0])

	testserver.RunConcurrently(9, func(index int) api.Reply { return createReply(repliers[index%3], topic, "GOAL") })

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8, 9}, getSequences(listReplies(repliers[0], topic, "")))
}

func TestRepliesPageInBothDirectionsAcrossRemovedOnes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	replies := createReplies(author, topic, 8)
	author.Delete(getReplyPath(replies[2])).RequireSuccess()
	author.Delete(getReplyPath(replies[7])).RequireSuccess()

	for query, expected := range map[string]struct {
		sequences  []int
		start, end int
	}{
		"limit=3":           {[]int{1, 2, 4}, 1, 4},
		"limit=4&after=4":   {[]int{5, 6, 7}, 5, 8},
		"limit=3&after=99":  {nil, 9, 8},
		"limit=3&before=99": {[]int{5, 6, 7}, 5, 8},
		"limit=4&before=5":  {[]int{1, 2, 4}, 1, 4},
		"limit=3&before=1":  {nil, 1, 0},
	} {
		actual := listReplies(author, topic, query)

		assert.Equal(t, expected.sequences, getSequences(actual), query)
		assert.Equal(t, []int{expected.start, expected.end, 8}, []int{actual.StartSequence, actual.EndSequence, actual.LastSequence}, query)
	}
}

func TestQuoteShowsTheCurrentTextOfItsSource(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, quoter := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	quoted := createReply(author, topic, "Drop the captain.")
	quoteReply(quoter, topic, quoted)

	edited := testserver.Decode[api.Reply](author.Put(getReplyPath(quoted), api.UpdateReplyRequest{Body: "Keep the captain."}))

	assert.NotNil(t, edited.EditedAt)
	expected := &api.QuoteSource{Sequence: 1, Author: edited.Author, Excerpt: "Keep the captain."}
	assert.Equal(t, expected, listReplies(quoter, topic, "").Items[1].Quote.Source)
}

func TestQuoteOfTheOpeningPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	topic := createTopic(server.CreateUser())

	actual := testserver.Decode[api.Reply](postReply(server.CreateUser(), topic,
		api.CreateReplyRequest{ID: uuid.New(), Body: "Easy.", QuotesTopic: new(true)}))

	assert.Equal(t, &api.QuoteSource{Sequence: 0, Author: topic.Author, Excerpt: topic.Body}, actual.Quote.Source)
}

func TestQuoteOfAnotherTopicsReplyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	foreign := createReply(author, createTopic(author), "Elsewhere")

	postReply(author, createTopic(author), api.CreateReplyRequest{ID: uuid.New(), Body: "See?", QuotedReplyID: &foreign.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeQuoteUnavailable)
}

func TestHundredthReplyEarnsATrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replier := server.CreateUser()
	topic := createTopic(server.CreateUser())
	createReplies(replier, topic, 99)
	require.Equal(t, []string{"firstReply"}, listTrophyCodes(server, replier))

	createReply(replier, topic, "A hundred")

	assert.ElementsMatch(t, []string{"firstReply", "hundredReplies"}, listTrophyCodes(server, replier))
}

func TestReplyLimitRefusesNewRepliesButNotAReplay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replier := server.CreateUser()
	topic := createTopic(replier)
	last := createReplies(replier, topic, 150)[149]

	postReply(replier, topic, api.CreateReplyRequest{ID: uuid.New(), Body: "One more"}).
		RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	postReply(replier, topic, api.CreateReplyRequest{ID: last.ID, Body: last.Body}).RequireSuccess()
}

func TestReplyReachesSubscribersOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	reader := server.StartInstance().SignIn(server.CreateUser())
	socket := reader.Connect()
	socket.Subscribe(api.ChannelKindTopic, topic.ID)
	socket.ReadUntilPong()

	createReplies(author, topic, 3)

	assert.Equal(t, topic.ID, testserver.ReadMessage[api.TopicChangedMessage](socket, api.TopicChangedMessageTypeTopicChanged).TopicID)
	assert.Equal(t, 2, testserver.Decode[api.NewReplyCount](reader.Get(getTopicPath(topic)+"/new-reply-count?after=1")).Count)
}
