package blocking_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestFriendshipsAndRequestsDoNotReturnAfterAnUnblock(t *testing.T) {
	server, blocker, friend := startServer(t)
	requester := server.CreateUser()
	blocker.AddFriend(friend)
	requester.Put("/friend-requests/"+blocker.ID.String(), nil).RequireSuccess()

	for _, blocked := range []*testserver.Client{friend, requester} {
		blocker.Block(blocked)
		blocker.Delete("/blocks/" + blocked.ID.String()).RequireSuccess()

		friendships := testserver.Decode[api.FriendshipList](blocker.Get("/friendships?userIds=" + blocked.ID.String()))
		assert.Equal(t, api.FriendshipStateNone, friendships.Items[0].State)
	}
	server.AssertConsistency()
}

func TestBlockStopsEveryContactInBothDirections(t *testing.T) {
	_, blocker, blocked := startServer(t)
	blocker.AddFriend(blocked)

	blocker.Block(blocked)

	for sender, recipient := range map[*testserver.Client]*testserver.Client{blocker: blocked, blocked: blocker} {
		for _, response := range []testserver.Response{
			sender.Post(fmt.Sprintf("/conversations/%s/messages", recipient.ID), api.SendMessageRequest{ID: uuid.New(), Text: "Hello"}),
			sender.Put("/friend-requests/"+recipient.ID.String(), nil),
			sender.Post("/games", api.CreateGameChallengeRequest{ID: uuid.New(), OpponentID: recipient.ID, Type: api.GameTypeBackgammon}),
		} {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, response.Request.URL.Path)
		}
		assert.Nil(t, sender.JoinGameQueue().GameID)
	}
}

func TestBlockEndsTheUsersGame(t *testing.T) {
	_, blocker, blocked := startServer(t)
	gameID := blocker.StartGame(blocked)

	blocker.Block(blocked)

	blocker.Delete("/blocks/" + blocked.ID.String()).RequireSuccess()
	assert.NotNil(t, testserver.Decode[api.Game](blocked.Get("/games/"+gameID.String())).Result)
}

func TestBlockedUserIsTakenOutOfTheBlockersRoom(t *testing.T) {
	_, blocker, blocked := startServer(t)
	room := blocker.OpenRoom("Half-time")
	blocked.JoinRoom(room.ID)
	socket := blocked.Connect()
	socket.Subscribe(api.ChannelKindRoom, room.ID)
	testserver.ReadMessage[api.RoomSnapshotMessage](socket, api.RoomSnapshotMessageTypeRoomSnapshot)

	blocker.Block(blocked)

	left := testserver.ReadMessage[api.RoomLeftMessage](socket, api.RoomLeftMessageTypeRoomLeft)
	assert.Equal(t, api.RoomLeaveReasonUnavailable, left.Reason)
	blocked.Put(fmt.Sprintf("/rooms/%s/me", room.ID), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockWithdrawsAnUnreadReplyAndItsPendingPush(t *testing.T) {
	server, blocker, blocked := startServer(t)
	topic := blocker.CreateTopic("the derby")
	blocker.Put("/notifications/read", nil).RequireSuccess()
	server.Push.SetFailure(errors.New("the gateway is down"))
	blocked.CreateReply(topic.ID, "Nonsense")
	require.Len(t, blocker.ListNotifications(api.NotificationTypeTopicReply), 1)

	blocker.Block(blocked)

	server.Push.SetFailure(nil)
	testserver.WaitUntil(t, "no push is pending", func() bool {
		server.Clock.Advance(time.Second)
		return !testserver.QueryValue[bool](server, `SELECT EXISTS (SELECT FROM notifications WHERE push_due_at IS NOT NULL)`)
	})
	assert.Empty(t, blocker.ListNotifications(api.NotificationTypeTopicReply))
	assert.Zero(t, testserver.Decode[api.UnreadCount](blocker.Get("/notifications/unread-count")).Count)
	for _, push := range server.Push.ListSent(blocker.ID) {
		assert.NotEqual(t, api.NotificationTypeTopicReply, push.Type)
	}
}

func TestSearchFillsTheFirstPageWithOtherUsersPosts(t *testing.T) {
	server, blocker, blocked := startServer(t)
	other := server.CreateUser()
	topic := other.CreateTopic("the weekend")
	for range 5 {
		other.CreateReply(topic.ID, "What a derby")
	}
	server.Clock.Advance(time.Minute)
	for range 40 {
		blocked.CreateReply(topic.ID, "What a derby")
	}

	blocker.Block(blocked)

	results := testserver.Decode[api.PostSearchPage](blocker.Get("/search/posts?query=derby&postType=reply")).Items
	require.Len(t, results, 5)
	for _, result := range results {
		assert.Equal(t, other.ID, result.Author.ID)
	}
}
