package friends_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestRequestIsListedForBothUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()

	sendRequest(requester, recipient)

	received, sent := listRequests(recipient, api.FriendRequestDirectionReceived), listRequests(requester, api.FriendRequestDirectionSent)
	require.Len(t, received, 1)
	require.Len(t, sent, 1)
	assert.Equal(t, requester.ID, received[0].User.ID)
	assert.Equal(t, recipient.ID, sent[0].User.ID)
	assert.Equal(t, []int{1, 0}, []int{getRequestCount(recipient), getRequestCount(requester)})
}

func TestRequestCountsMutualFriends(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient, mutualFriend := server.CreateUser(), server.CreateUser(), server.CreateUser()
	requester.AddFriend(mutualFriend)
	recipient.AddFriend(mutualFriend)
	requester.AddFriend(server.CreateUser())

	sendRequest(requester, recipient)

	assert.Equal(t, 1, listRequests(recipient, api.FriendRequestDirectionReceived)[0].MutualFriendCount)
}

func TestRepeatedRequestNotifiesOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()

	sendRequest(requester, recipient)
	sendRequest(requester, recipient)

	actual := listFriendNotifications(recipient)
	require.Len(t, actual, 1)
	assert.Equal(t, 1, actual[0].Count)
	assert.Equal(t, "/friend-requests", actual[0].TargetRoute)
}

func TestAcceptanceNotifiesRequesterAndWithdrawsRequestNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()

	requester.AddFriend(recipient)

	actual := listFriendNotifications(requester)
	require.Len(t, actual, 1)
	assert.Equal(t, api.NotificationTypeFriendAccepted, actual[0].Type)
	assert.Equal(t, "/users/"+recipient.ID.String(), actual[0].TargetRoute)
	assert.Empty(t, listFriendNotifications(recipient))
}

func TestConcurrentCrossedRequestsBecomeOneFriendship(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	pair := []*testserver.Client{server.CreateUser(), server.CreateUser()}

	actual := testserver.RunConcurrently(2, func(index int) api.FriendshipState { return sendRequest(pair[index], pair[1-index]) })

	assert.ElementsMatch(t, []api.FriendshipState{api.FriendshipStateRequestSent, api.FriendshipStateFriends}, actual)
	assert.Equal(t, api.FriendshipStateFriends, getState(pair[0], pair[1]))
	assert.Equal(t, 1, pair[0].GetPopularity().FriendCount)
}

func TestRequesterCannotAcceptOwnRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()
	sendRequest(requester, recipient)

	requester.Put(getFriendPath(recipient), nil).RequireError(http.StatusConflict, api.ErrorCodeFriendRequestMissing)

	assert.Equal(t, api.FriendshipStateRequestReceived, getState(recipient, requester))
}

func TestCancelledRequestCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()
	sendRequest(requester, recipient)

	requester.Delete(getRequestPath(recipient)).RequireSuccess()

	recipient.Put(getFriendPath(requester), nil).RequireError(http.StatusConflict, api.ErrorCodeFriendRequestMissing)
	assert.Empty(t, listFriendNotifications(recipient))
}

func TestDeclineRemovesRequestWithoutNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()
	sendRequest(requester, recipient)

	recipient.Delete(getRequestPath(requester)).RequireSuccess()

	assert.Equal(t, api.FriendshipStateNone, getState(requester, recipient))
	assert.Empty(t, listFriendNotifications(requester))
}

func TestLateCancellationKeepsFriendship(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()
	requester.AddFriend(recipient)

	actual := testserver.Decode[api.Friendship](requester.Delete(getRequestPath(recipient)))

	assert.Equal(t, api.FriendshipStateFriends, actual.State)
}

func TestRequestToSelfIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()

	user.Put(getRequestPath(user), nil).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestBlockStopsRequestsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)

	blocked.Put(getRequestPath(blocker), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	blocker.Put(getRequestPath(blocked), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockHidesPendingRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	sendRequest(blocked, blocker)

	server.InsertBlock(blocker, blocked)

	assert.Empty(t, listRequests(blocker, api.FriendRequestDirectionReceived))
	assert.Zero(t, getRequestCount(blocker))
}

func TestRequestSendsFriendshipEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requester, recipient := server.CreateUser(), server.CreateUser()
	socket := recipient.Connect()

	sendRequest(requester, recipient)

	actual := testserver.ReadEvent[api.FriendshipChangedEvent](socket, api.FriendshipChangedEventTypeFriendshipChanged)
	assert.Equal(t, api.Friendship{UserID: requester.ID, State: api.FriendshipStateRequestReceived}, actual.Friendship)
}
