package messages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestBlockStopsMessagesInBothDirections(t *testing.T) {
	server, blocker, blocked := startWithPair(t)
	server.InsertBlock(blocker, blocked)

	postText(blocked, blocker, "Hello").RequireError(http.StatusForbidden, api.ErrorCodeRecipientUnavailable)
	postText(blocker, blocked, "Hello").RequireError(http.StatusForbidden, api.ErrorCodeRecipientUnavailable)
}

func TestBlockStopsEditsOfOldMessages(t *testing.T) {
	server, blocker, blocked := startWithPair(t)
	message := sendText(blocked, blocker, "Hello")
	server.InsertBlock(blocker, blocked)

	editMessage(blocked, message, "Edited").RequireError(http.StatusForbidden, api.ErrorCodeRecipientUnavailable)
}

func TestBlockHidesConversationAndUnreadCount(t *testing.T) {
	server, blocker, blocked := startWithPair(t)
	sendText(blocked, blocker, "Hello")

	server.InsertBlock(blocker, blocked)

	assert.Empty(t, listConversations(blocker))
	assert.Empty(t, listConversations(blocked))
	assert.Zero(t, getUnreadCount(blocker))
	blocker.Get(getThreadPath(blocked)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	blocker.Get(getThreadPath(blocked)+"/messages").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestBlockHidesEarlierMessageFromResumedStream(t *testing.T) {
	server, blocker, blocked := startWithPair(t)
	lastEventID := blocker.Connect().LastEventID
	sendText(blocked, blocker, "hidden")
	server.InsertBlock(blocker, blocked)
	sendText(server.CreateUser(), blocker, "visible")

	actual := readMessageEvent(blocker.Resume(lastEventID))

	assert.Equal(t, "visible", actual.Message.Text)
}

func TestBlockStopsTyping(t *testing.T) {
	server, blocker, blocked := startWithPair(t)
	other := server.CreateUser()
	server.InsertBlock(blocker, blocked)
	socket := blocker.Connect()

	for _, typist := range []*testserver.Client{blocked, other} {
		typistSocket := typist.Connect()
		typistSocket.Send(api.TypingMessage{Type: api.TypingMessageTypeConversationTyping, PeerID: blocker.ID})
		typistSocket.ReadUntilPong()
	}

	actual := testserver.ReadMessage[api.TypingMessage](socket, api.TypingMessageTypeConversationTyping)
	assert.Equal(t, other.ID, actual.PeerID)
}
