package points_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/points"
	"floodlight/internal/testserver"
)

func TestRankTierAtThresholds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expectedTiers := map[int]int{0: 1, 49: 1, 50: 2, 199: 2, 200: 3, 11_249: 15, 11_250: 16, 1_000_000: 16}
	for total, expected := range expectedTiers {
		user := server.CreateUser()

		awardTopicPoints(server, user, total)

		assert.Equal(t, expected, user.GetAccount().RankTier, "%d points", total)
	}
}

func TestRankRulesListSixteenTiers(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	actual := testserver.Decode[api.RankRules](user.Get("/rank-rules"))

	require.Len(t, actual.Tiers, 16)
	assert.Equal(t, api.RankTier{Tier: 16, MinPoints: 11_250}, actual.Tiers[15])
}

func TestRankFollowsPointsUpAndDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	sourceID := awardTopicPoints(server, user, 50)
	tierAfterAward := user.GetAccount().RankTier
	reverseTopicPoints(server, sourceID)

	assert.Equal(t, 2, tierAfterAward)
	assert.Equal(t, 1, user.GetAccount().RankTier)
}

func TestRepeatedReversalChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	awardTopicPoints(server, user, 30)
	sourceID := awardTopicPoints(server, user, 10)

	reverseTopicPoints(server, sourceID)
	reverseTopicPoints(server, sourceID)

	assert.Equal(t, 30, user.GetAccount().Points)
}

func TestReverseUpvoteTakesOnlyThatVotersPoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	sourceID := awardTopicPoints(server, author, points.TopicAmount)
	voterIDs := []uuid.UUID{uuid.New(), uuid.New()}
	for _, voterID := range voterIDs {
		award(server, points.Entry{
			UserID: author.ID, Amount: points.UpvoteAmount, Reason: points.ReasonUpvote,
			SourceType: points.SourceTopic, SourceID: sourceID, ActorID: voterID,
		})
	}

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return points.ReverseUpvote(ctx, tx, points.SourceTopic, sourceID, voterIDs[0])
	})

	assert.Equal(t, 12, author.GetAccount().Points)
}

func TestReversalIgnoresSameIDOfAnotherSourceType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	sourceID := awardTopicPoints(server, user, 10)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return points.ReverseSources(ctx, tx, points.SourceReply, sourceID)
	})

	assert.Equal(t, 10, user.GetAccount().Points)
}

func TestHistoryPagesOwnEntriesNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	awardTopicPoints(server, server.CreateUser(), 99)
	sourceID := awardTopicPoints(server, user, 10)
	awardTopicPoints(server, user, 20)
	server.Clock.Advance(time.Minute)
	reverseTopicPoints(server, sourceID)

	first := testserver.Decode[api.PointEntryPage](user.Get("/me/point-entries?limit=2"))
	second := testserver.Decode[api.PointEntryPage](user.Get("/me/point-entries?limit=2&cursor=" + *first.NextCursor))

	var actual []int
	for _, entry := range append(first.Items, second.Items...) {
		actual = append(actual, entry.Amount)
	}
	assert.Equal(t, []int{-10, 20, 10}, actual)
}

func award(server *testserver.Server, entry points.Entry) {
	server.RunTransaction(func(_ context.Context, tx *database.Tx) error {
		points.Award(tx, entry)
		return nil
	})
}

// awardTopicPoints returns the id of the new source.
func awardTopicPoints(server *testserver.Server, user *testserver.Client, amount int) uuid.UUID {
	sourceID := uuid.New()
	award(server, points.Entry{
		UserID: user.ID, Amount: amount, Reason: points.ReasonTopic,
		SourceType: points.SourceTopic, SourceID: sourceID, ActorID: user.ID,
	})
	return sourceID
}

func reverseTopicPoints(server *testserver.Server, sourceID uuid.UUID) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return points.ReverseSources(ctx, tx, points.SourceTopic, sourceID)
	})
}
