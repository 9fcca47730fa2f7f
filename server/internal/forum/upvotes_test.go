package forum_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestRepeatedAndConcurrentUpvotesCountOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, voter := server.CreateUser(), server.CreateUser()
	topic := createTopic(author)
	path := getTopicPath(topic) + "/upvote"

	responses := testserver.RunConcurrently(8, func(int) testserver.Response { return voter.Put(path, nil) })
	for range 10 {
		voter.Delete(path).RequireSuccess()
		voter.Put(path, nil).RequireSuccess()
	}

	assert.Equal(t, map[int]int{http.StatusOK: 8}, testserver.CountStatuses(responses))
	actual := getTopic(voter, topic)
	assert.Equal(t, 1, actual.Upvotes)
	assert.True(t, actual.IsUpvoted)
	assert.Equal(t, 10+2, author.GetAccount().Points)
}

func TestWithdrawingAReplyUpvoteReversesItsPoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replier, voter := server.CreateUser(), server.CreateUser()
	topic := createTopic(voter)
	path := getReplyPath(createReply(replier, topic, "The kid.")) + "/upvote"
	voter.Put(path, nil).RequireSuccess()
	require.True(t, listReplies(voter, topic, "").Items[0].IsUpvoted)
	require.Equal(t, 5+2, replier.GetAccount().Points)

	actual := testserver.Decode[api.UpvoteState](voter.Delete(path))

	assert.Equal(t, api.UpvoteState{Upvotes: 0, IsUpvoted: false}, actual)
	assert.Equal(t, 5, replier.GetAccount().Points)
}

func TestAuthorCannotUpvoteOwnPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)
	reply := createReply(author, topic, "I agree with me.")

	author.Put(getTopicPath(topic)+"/upvote", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	author.Put(getReplyPath(reply)+"/upvote", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestTenthUpvoteEarnsATrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	path := getTopicPath(createTopic(author)) + "/upvote"
	for range 9 {
		server.CreateUser().Put(path, nil).RequireSuccess()
	}
	require.NotContains(t, listTrophyCodes(server, author), "tenUpvotes")

	server.CreateUser().Put(path, nil).RequireSuccess()

	assert.Contains(t, listTrophyCodes(server, author), "tenUpvotes")
}
