package messages_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestConversationsAreSortedByLatestMessage(t *testing.T) {
	server, user, firstPeer := startWithPair(t)
	sendText(firstPeer, user, "first")
	sendText(server.CreateUser(), user, "second")
	server.Clock.Advance(time.Minute)

	sendText(user, firstPeer, "third")

	actual := listConversations(user)
	require.Len(t, actual, 2)
	assert.Equal(t, []string{"third", "second"}, []string{actual[0].LastMessage.Text, actual[1].LastMessage.Text})
}

func TestThreadWithoutMessagesHasOnlyThePeer(t *testing.T) {
	_, user, peer := startWithPair(t)

	actual := testserver.Decode[api.Thread](user.Get(getThreadPath(peer)))

	assert.Equal(t, peer.ID, actual.Peer.ID)
	assert.Nil(t, actual.Conversation)
}

func TestThirdUserCannotReadConversation(t *testing.T) {
	server, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "Hello")

	assert.Empty(t, listMessages(server.CreateUser(), sender))
}

func TestNewMessageDoesNotShiftOlderPage(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	for _, text := range []string{"1", "2", "3", "4"} {
		sendText(sender, recipient, text)
	}
	path := getThreadPath(sender) + "/messages?limit=2"
	firstPage := testserver.Decode[api.MessagePage](recipient.Get(path))
	sendText(sender, recipient, "5")

	secondPage := testserver.Decode[api.MessagePage](recipient.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"4", "3", "2", "1"}, getTexts(append(firstPage.Items, secondPage.Items...)))
	assert.Nil(t, secondPage.NextCursor)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	_, user, peer := startWithPair(t)

	user.Get(getThreadPath(peer)+"/messages?cursor=99999999999").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnreadCountHoldsPeerMessagesAfterReadPosition(t *testing.T) {
	_, user, peer := startWithPair(t)
	first := sendText(peer, user, "1")
	sendText(user, peer, "own")
	sendText(peer, user, "2")

	markRead(user, peer, first.SequenceNumber)

	assert.Equal(t, 1, getUnreadCount(user))
	assert.Equal(t, 1, listConversations(user)[0].UnreadCount)
}

func TestUnreadCountStopsAtOneHundred(t *testing.T) {
	server, sender, recipient := startWithPair(t)
	other := server.CreateUser()
	for range 51 {
		sendText(sender, recipient, "Goal")
		sendText(other, recipient, "Goal")
	}

	assert.Equal(t, 100, getUnreadCount(recipient))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "1")
	sendText(sender, recipient, "2")
	markRead(recipient, sender, 2)

	markRead(recipient, sender, 1)

	assert.Equal(t, 2, listConversations(sender)[0].PeerReadSequenceNumber)
}

func TestReadPositionStopsAtLastMessage(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "1")

	markRead(recipient, sender, 99)

	assert.Equal(t, 1, listConversations(sender)[0].PeerReadSequenceNumber)
}

func TestNotificationIsReadWithItsLastMessage(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "1")
	sendText(sender, recipient, "2")

	markRead(recipient, sender, 1)
	assert.False(t, recipient.ListNotifications(api.NotificationTypeMessage)[0].Read)
	markRead(recipient, sender, 2)
	assert.True(t, recipient.ListNotifications(api.NotificationTypeMessage)[0].Read)
}
