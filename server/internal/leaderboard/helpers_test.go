package leaderboard_test

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/testserver"
)

const (
	week    = api.LeaderboardPeriodWeek
	allTime = api.LeaderboardPeriodAllTime
)

func getLeaderboard(viewer *testserver.Client, period api.LeaderboardPeriod) api.Leaderboard {
	return testserver.Decode[api.Leaderboard](viewer.Get("/leaderboard?period=" + string(period)))
}

func getScore(user *testserver.Client, period api.LeaderboardPeriod) int {
	return getLeaderboard(user, period).Own.Score
}

// getRanks returns the rank of each listed user.
func getRanks(viewer *testserver.Client) map[uuid.UUID]int {
	ranks := map[uuid.UUID]int{}
	for _, entry := range getLeaderboard(viewer, allTime).Entries {
		ranks[entry.User.ID] = entry.Rank
	}
	return ranks
}

// createUserWithScore credits a new user directly, without upvote rows.
func createUserWithScore(server *testserver.Server, score int) *testserver.Client {
	user := server.CreateUser()
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		credit := leaderboard.Credit{RecipientID: user.ID, GiverID: uuid.New(), GivenAt: tx.Now}
		return leaderboard.AddCredits(ctx, tx, leaderboard.KindUpvote, slices.Repeat([]leaderboard.Credit{credit}, score)...)
	})
	return user
}

// createTopic returns the new topic's path.
func createTopic(server *testserver.Server, author *testserver.Client) string {
	categoryID := testserver.QueryValue[uuid.UUID](server, `SELECT id FROM categories`)
	request := api.CreateTopicRequest{ID: uuid.New(), CategoryID: categoryID, Title: "Derby day"}
	author.Post("/topics", request).RequireSuccess()
	return fmt.Sprint("/topics/", request.ID)
}

// upvoteNewTopic returns the path of the upvoted topic.
func upvoteNewTopic(server *testserver.Server, voter, author *testserver.Client) string {
	path := createTopic(server, author)
	voter.Put(path+"/upvote", nil).RequireSuccess()
	return path
}

func likeNewPost(liker, author *testserver.Client) {
	request := api.CreatePhotoPostRequest{ID: uuid.New(), ImageIds: []uuid.UUID{author.UploadImage().ID}}
	author.Post("/posts", request).RequireSuccess()
	liker.Put(fmt.Sprintf("/posts/%s/like", request.ID), nil).RequireSuccess()
}

func createFriendship(first, second *testserver.Client) {
	first.Put("/friend-requests/"+second.ID.String(), nil).RequireSuccess()
	second.Put("/friends/"+first.ID.String(), nil).RequireSuccess()
}
