package friends_test

import (
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func getRequestPath(user *testserver.Client) string {
	return "/friend-requests/" + user.ID.String()
}

func getFriendPath(user *testserver.Client) string {
	return "/friends/" + user.ID.String()
}

func sendRequest(requester, recipient *testserver.Client) api.FriendshipState {
	return testserver.Decode[api.Friendship](requester.Put(getRequestPath(recipient), nil)).State
}

func getState(viewer, other *testserver.Client) api.FriendshipState {
	return testserver.Decode[api.FriendshipList](viewer.Get("/friendships?userIds=" + other.ID.String())).Items[0].State
}

func listRequests(user *testserver.Client, direction api.FriendRequestDirection) []api.FriendRequest {
	return testserver.Decode[api.FriendRequestPage](user.Get("/friend-requests?direction=" + string(direction))).Items
}

func getRequestCount(user *testserver.Client) int {
	return testserver.Decode[api.FriendRequestCount](user.Get("/friend-requests/count")).Count
}

func listFriends(viewer, user *testserver.Client, query string) api.FriendPage {
	return testserver.Decode[api.FriendPage](viewer.Get("/users/" + user.ID.String() + "/friends" + query))
}

func getUserIDs(page api.FriendPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, user := range page.Items {
		ids = append(ids, user.ID)
	}
	return ids
}

func listFriendNotifications(user *testserver.Client) []api.Notification {
	return user.ListNotifications(api.NotificationTypeFriendRequest, api.NotificationTypeFriendAccepted)
}
