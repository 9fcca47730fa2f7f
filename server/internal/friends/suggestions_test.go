package friends_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

type suggestion struct {
	userID            uuid.UUID
	mutualFriendCount int
}

func TestSuggestionsRankMutualFriendsBeforeActiveUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, firstFriend, secondFriend := server.CreateUser(), server.CreateUser(), server.CreateUser()
	knownToOne, knownToBoth, active := server.CreateUser(), server.CreateUser(), server.CreateUser()
	server.CreateUser()
	user.AddFriend(firstFriend)
	user.AddFriend(secondFriend)
	firstFriend.AddFriend(knownToOne)
	firstFriend.AddFriend(knownToBoth)
	secondFriend.AddFriend(knownToBoth)
	category := testserver.Decode[api.CategoryList](active.Get("/categories")).Items[0]
	active.Post("/topics", api.CreateTopicRequest{ID: uuid.New(), CategoryID: category.ID, Title: "Derby day"}).RequireSuccess()

	expected := []suggestion{{knownToBoth.ID, 2}, {knownToOne.ID, 1}, {active.ID, 0}}
	assert.Equal(t, expected, listSuggestions(user))
}

func TestSuggestionsOmitRequestedBlockedAndSuspendedUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := server.CreateUser(), server.CreateUser()
	requested, blocker, suspended, eligible := server.CreateUser(), server.CreateUser(), server.CreateUser(), server.CreateUser()
	for _, other := range []*testserver.Client{user, requested, blocker, suspended, eligible} {
		friend.AddFriend(other)
	}

	sendRequest(user, requested)
	server.InsertBlock(blocker, user)
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return users.Suspend(ctx, tx, suspended.ID, nil) })

	assert.Equal(t, []suggestion{{eligible.ID, 1}}, listSuggestions(user))
}

func listSuggestions(user *testserver.Client) []suggestion {
	var suggestions []suggestion
	for _, item := range testserver.Decode[api.FriendSuggestionList](user.Get("/friend-suggestions")).Items {
		suggestions = append(suggestions, suggestion{item.User.ID, item.MutualFriendCount})
	}
	return suggestions
}
