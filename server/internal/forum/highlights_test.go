package forum_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// playMatch posts one reply every third minute of a match, and a burst of 8 in each of burstMinutes.
func playMatch(server *testserver.Server, topic api.Topic, burstAuthor *testserver.Client, burstMinutes ...int) map[int][]api.Reply {
	commentator := server.CreateUser()
	bursts := map[int][]api.Reply{}
	for minute := range 95 {
		if minute%3 == 0 {
			createReply(commentator, topic, "Still goalless")
		}
		if slices.Contains(burstMinutes, minute) {
			bursts[minute] = createReplies(burstAuthor, topic, 8)
		}
		server.Clock.Advance(time.Minute)
	}
	return bursts
}

func getHighlights(user *testserver.Client, topic api.Topic) api.TopicHighlights {
	return testserver.Decode[api.TopicHighlights](user.Get(getTopicPath(topic) + "/highlights"))
}

func TestHighlightsShowTheMostUpvotedReplyOfEachBurst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := server.CreateUser()
	topic := createTopic(viewer)
	bursts := playMatch(server, topic, server.CreateUser(), 23, 78)
	viewer.Put(getReplyPath(bursts[23][5])+"/upvote", nil).RequireSuccess()

	actual := getHighlights(viewer, topic)

	assert.Equal(t, 60, actual.IntervalSeconds)
	require.Len(t, actual.Entries, 2)
	assert.Equal(t, bursts[23][5].ID, actual.Entries[0].Reply.ID)
	assert.Equal(t, &api.ReplyPeak{FirstIndex: 23, LastIndex: 23, BusiestIndex: 23, ReplyCount: 8}, actual.Entries[0].Peak)
	assert.Equal(t, 78, actual.Entries[1].Peak.BusiestIndex)
}

func TestRemovedAndBlockedRepliesCountNowhereInHighlights(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, burstAuthor, blocker := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(viewer)
	bursts := playMatch(server, topic, burstAuthor, 23, 77)
	for _, reply := range bursts[23] {
		burstAuthor.Delete(getReplyPath(reply)).RequireSuccess()
	}
	server.InsertBlock(blocker, burstAuthor)

	withoutRemoved, withoutBlocked := getHighlights(viewer, topic), getHighlights(blocker, topic)

	assert.Zero(t, withoutRemoved.ReplyCounts[23])
	assert.Len(t, withoutRemoved.Entries, 1)
	assert.Zero(t, withoutBlocked.ReplyCounts[77])
	assert.Empty(t, withoutBlocked.Entries)
}

func TestHighlightsWithoutPeaksShowTheMostUpvotedReplies(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := server.CreateUser()
	topic := createTopic(viewer)
	replies := createReplies(server.CreateUser(), topic, 6)
	viewer.Put(getReplyPath(replies[1])+"/upvote", nil).RequireSuccess()
	viewer.Put(getReplyPath(replies[4])+"/upvote", nil).RequireSuccess()
	server.CreateUser().Put(getReplyPath(replies[4])+"/upvote", nil).RequireSuccess()

	actual := getHighlights(viewer, topic).Entries

	require.Len(t, actual, 2)
	assert.Equal(t, []api.ID{replies[4].ID, replies[1].ID}, []api.ID{actual[0].Reply.ID, actual[1].Reply.ID})
	assert.Nil(t, actual[0].Peak)
}
