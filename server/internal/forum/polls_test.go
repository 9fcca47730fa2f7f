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

func buildPoll(mode api.PollMode) api.PollDefinition {
	return api.PollDefinition{
		Mode:     mode,
		Options:  []string{"The academy kid", "The captain", "False nine"},
		ClosesAt: new(testserver.StartTime.Add(time.Hour)),
	}
}

func vote(voter *testserver.Client, topic api.Topic, optionIndexes ...int) testserver.Response {
	var request api.PollVoteRequest
	for _, index := range optionIndexes {
		request.OptionIds = append(request.OptionIds, topic.Poll.Options[index].ID)
	}
	return voter.Put(getTopicPath(topic)+"/vote", request)
}

func getVoteCounts(poll *api.Poll) []int {
	var counts []int
	for _, option := range poll.Options {
		counts = append(counts, option.VoteCount)
	}
	return counts
}

func editPoll(author *testserver.Client, topic api.Topic, definition api.PollDefinition) testserver.Response {
	return author.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: topic.Title, Body: topic.Body, Poll: &definition})
}

func TestTopicWithPollIsFlaggedAndEarnsATrophy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()

	createTopic(author, withPoll(buildPoll(api.PollModeSingle)))

	assert.True(t, listTopics(author, "").Items[0].HasPoll)
	assert.Contains(t, listTrophyCodes(server, author), "firstPoll")
}

func TestMultipleChoiceCountsVotersAndVotesSeparately(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author, withPoll(buildPoll(api.PollModeMulti)))
	votes := [][]int{{0}, {1}, {0, 1}, {0, 1}, {0, 1}, {0, 1}, {0, 1}, {0, 1}, {1, 0}}

	testserver.RunConcurrently(len(votes), func(index int) api.Poll {
		return testserver.Decode[api.Poll](vote(server.CreateUser(), topic, votes[index]...))
	})

	actual := getTopic(author, topic).Poll
	assert.Equal(t, 9, actual.VoterCount)
	assert.Equal(t, []int{8, 8, 0}, getVoteCounts(actual))
}

func TestChangedVoteMovesItsCounts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	voter := server.CreateUser()
	topic := createTopic(voter, withPoll(buildPoll(api.PollModeMulti)))
	vote(voter, topic, 0, 1).RequireSuccess()

	actual := testserver.Decode[api.Poll](vote(voter, topic, 1, 2))

	assert.Equal(t, []int{0, 1, 1}, getVoteCounts(&actual))
	assert.Equal(t, 1, actual.VoterCount)
	assert.Equal(t, []uuid.UUID{actual.Options[1].ID, actual.Options[2].ID}, actual.OwnOptionIds)
}

func TestSingleChoiceRefusesTwoOptions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	voter := server.CreateUser()
	topic := createTopic(voter, withPoll(buildPoll(api.PollModeSingle)))

	vote(voter, topic, 0, 1).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestVoteAfterClosingIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlyVoter, lateVoter := server.CreateUser(), server.CreateUser()
	topic := createTopic(earlyVoter, withPoll(buildPoll(api.PollModeSingle)))
	vote(earlyVoter, topic, 0).RequireSuccess()
	server.Clock.Advance(time.Hour)

	vote(lateVoter, topic, 1).RequireError(http.StatusConflict, api.ErrorCodePollClosed)
	vote(earlyVoter, topic, 1).RequireError(http.StatusConflict, api.ErrorCodePollClosed)

	assert.Equal(t, []int{1, 0, 0}, getVoteCounts(getTopic(lateVoter, topic).Poll))
}

func TestReplayOfACountedVoteSucceedsAfterClosing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	voter := server.CreateUser()
	topic := createTopic(voter, withPoll(buildPoll(api.PollModeSingle)))
	expected := testserver.Decode[api.Poll](vote(voter, topic, 0))
	server.Clock.Advance(time.Hour)

	assert.Equal(t, expected, testserver.Decode[api.Poll](vote(voter, topic, 0)))
}

func TestEditingTheBodyKeepsVotesAndClosingTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	definition := buildPoll(api.PollModeSingle)
	topic := createTopic(author, withPoll(definition))
	expected := testserver.Decode[api.Poll](vote(author, topic, 0))

	for _, poll := range []*api.PollDefinition{nil, &definition} {
		actual := testserver.Decode[api.Topic](author.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: topic.Title, Body: "Edited", Poll: poll}))

		assert.Equal(t, &expected, actual.Poll)
	}
}

func TestOptionsAndModeLockAtTheFirstVote(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author, withPoll(buildPoll(api.PollModeSingle)))
	vote(server.CreateUser(), topic, 0).RequireSuccess()

	for _, response := range []testserver.Response{
		editPoll(author, topic, buildPoll(api.PollModeMulti)),
		editPoll(author, topic, api.PollDefinition{Mode: api.PollModeSingle, Options: []string{"Yes", "No"}}),
		author.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: topic.Title, RemovesPoll: new(true)}),
	} {
		response.RequireError(http.StatusConflict, api.ErrorCodePollLocked)
	}
}

func TestVoteForAReplacedOptionIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author, withPoll(buildPoll(api.PollModeSingle)))

	edited := testserver.Decode[api.Topic](editPoll(author, topic, api.PollDefinition{Mode: api.PollModeMulti, Options: []string{"Yes", "No"}}))
	require.Equal(t, "Yes", edited.Poll.Options[0].Text)

	vote(server.CreateUser(), topic, 0).RequireError(http.StatusConflict, api.ErrorCodePollChanged)
}

func TestPollWithoutVotesCanBeRemoved(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author, withPoll(buildPoll(api.PollModeSingle)))

	actual := testserver.Decode[api.Topic](author.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: topic.Title, RemovesPoll: new(true)}))

	assert.Nil(t, actual.Poll)
	assert.False(t, listTopics(author, "").Items[0].HasPoll)
}

func TestClosingTimeCanChangeOnlyWhileThePollIsOpen(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	definition := buildPoll(api.PollModeSingle)
	topic := createTopic(author, withPoll(definition))
	vote(author, topic, 0).RequireSuccess()

	definition.ClosesAt = new(testserver.StartTime.Add(2 * time.Hour))
	extended := testserver.Decode[api.Topic](editPoll(author, topic, definition))
	require.WithinDuration(t, *definition.ClosesAt, *extended.Poll.ClosesAt, 0)
	server.Clock.Advance(2 * time.Hour)

	definition.ClosesAt = nil
	editPoll(author, topic, definition).RequireError(http.StatusConflict, api.ErrorCodePollClosed)
}

func TestPollCannotCloseInThePast(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	request := buildTopicRequest(author)
	request.Poll = new(buildPoll(api.PollModeSingle))
	server.Clock.Advance(time.Hour)

	author.Post("/topics", request).RequireError(http.StatusBadRequest, api.ErrorCodePollClosingTimePassed)
}
