package friends_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/friends"
	"floodlight/internal/testserver"
)

func TestFriendsArePagedLatestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, first, second := server.CreateUser(), server.CreateUser(), server.CreateUser()
	user.AddFriend(first)
	second.AddFriend(user)
	sendRequest(user, server.CreateUser())

	firstPage := listFriends(first, user, "?limit=1")
	secondPage := listFriends(first, user, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{second.ID}, getUserIDs(firstPage))
	assert.Equal(t, []uuid.UUID{first.ID}, getUserIDs(secondPage))
	assert.Nil(t, secondPage.NextCursor)
}

func TestBlockHidesUserFromFriendLists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocked, third := server.CreateUser(), server.CreateUser(), server.CreateUser()
	third.AddFriend(blocked)

	server.InsertBlock(viewer, blocked)

	assert.Empty(t, listFriends(viewer, third, "").Items)
	viewer.Get("/users/"+blocked.ID.String()+"/friends").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedUnfriendRemovesPopularityOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := server.CreateUser(), server.CreateUser()
	user.AddFriend(friend)
	user.AddFriend(server.CreateUser())

	friend.Delete(getFriendPath(user)).RequireSuccess()
	friend.Delete(getFriendPath(user)).RequireSuccess()

	assert.Equal(t, api.FriendshipStateNone, getState(user, friend))
	assert.Equal(t, []int{1, 0}, []int{user.GetPopularity().FriendCount, friend.GetPopularity().FriendCount})
}

func TestFriendTrophiesFollowFriendCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, firstFriend := server.CreateUser(), server.CreateUser()
	user.AddFriend(firstFriend)
	for range 8 {
		user.AddFriend(server.CreateUser())
	}
	require.Equal(t, []string{"firstFriend"}, server.ListTrophyCodes(user))

	user.AddFriend(server.CreateUser())

	assert.Equal(t, []string{"firstFriend", "tenFriends"}, server.ListTrophyCodes(user))
	assert.Equal(t, []string{"firstFriend"}, server.ListTrophyCodes(firstFriend))
}

func TestEndFriendshipRemovesFriendshipAndNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend := server.CreateUser(), server.CreateUser()
	user.AddFriend(friend)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return friends.EndFriendship(ctx, tx, friend.ID, user.ID)
	})

	assert.Equal(t, api.FriendshipStateNone, getState(user, friend))
	assert.Empty(t, listFriendNotifications(user))
}

func TestDeleteUserDataRemovesFriendshipsAndRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, friend, recipient := server.CreateUser(), server.CreateUser(), server.CreateUser()
	user.AddFriend(friend)
	sendRequest(user, recipient)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return friends.DeleteUserData(ctx, tx, user.ID) })

	assert.Empty(t, listFriends(friend, friend, "").Items)
	assert.Zero(t, getRequestCount(recipient))
	assert.Equal(t, []int{0, 0}, []int{friend.GetPopularity().Score, recipient.GetPopularity().Score})
}
