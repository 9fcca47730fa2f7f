package leaderboard_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/consistency"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

const suspensionDuration = 24 * time.Hour

func TestSuspendedUserIsNotListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	suspended, other := createUserWithScore(server, 9), createUserWithScore(server, 5)

	suspendUser(server, suspended, suspensionDuration)

	assert.Equal(t, map[uuid.UUID]int{other.ID: 1}, getRanks(other))
}

func TestSuspendedUsersCreditsAreSubtractedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, suspended := server.CreateUser(), server.CreateUser()
	upvoteNewTopic(server, server.CreateUser(), author)
	topicPath := upvoteNewTopic(server, suspended, author)
	likeNewPost(suspended, author)
	createFriendship(suspended, author)

	suspendUser(server, suspended, suspensionDuration)
	suspendUser(server, suspended, 2*suspensionDuration)
	author.Delete(topicPath).RequireSuccess()

	assert.Equal(t, 1, getScore(author, week))
}

func TestScoresReturnWhenSuspensionEnds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	friend, suspended := server.CreateUser(), server.CreateUser()
	createFriendship(suspended, friend)
	topicPath := createTopic(server, suspended)
	suspendUser(server, suspended, suspensionDuration)
	friend.Put(topicPath+"/upvote", nil).RequireSuccess()

	server.Clock.Advance(suspensionDuration)

	testserver.WaitUntil(t, "the friendship counts again", func() bool { return getScore(friend, week) == 3 })
	assert.Equal(t, map[uuid.UUID]int{suspended.ID: 1, friend.ID: 2}, getRanks(friend))
}

func TestUpvoteOfDeletedUsersTopicRanksNobody(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deleted, voter := server.CreateUser(), server.CreateUser()
	topicPath := upvoteNewTopic(server, server.CreateUser(), deleted)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		require.NoError(t, users.Anonymize(ctx, tx, deleted.ID))
		return leaderboard.UpdateEligibility(ctx, tx, deleted.ID)
	})

	voter.Put(topicPath+"/upvote", nil).RequireSuccess()

	assert.Empty(t, getRanks(voter))
}

func TestSuspensionDuringRemovalsKeepsScoresConsistent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	voter := server.CreateUser()
	work := []func(){func() { suspendUser(server, voter, suspensionDuration) }}
	for range 6 {
		author := server.CreateUser()
		topicPath := upvoteNewTopic(server, voter, author)
		work = append(work, func() { author.Delete(topicPath).RequireSuccess() })
	}

	testserver.RunConcurrently(len(work), func(index int) bool {
		work[index]()
		return true
	})

	violations, err := consistency.FindViolations(t.Context(), server.DB)
	require.NoError(t, err)
	assert.Empty(t, violations)
}

func suspendUser(server *testserver.Server, user *testserver.Client, duration time.Duration) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		if err := users.Suspend(ctx, tx, user.ID, new(tx.Now.Add(duration))); err != nil {
			return err
		}
		return leaderboard.UpdateEligibility(ctx, tx, user.ID)
	})
}
