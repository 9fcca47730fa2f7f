package messages_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/messages"
	"floodlight/internal/testserver"
)

func TestEditReachesBothMembers(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Gate 4")
	sockets := []*testserver.Socket{sender.Connect(), recipient.Connect()}

	editMessage(sender, message, "Gate 5").RequireSuccess()

	for _, socket := range sockets {
		actual := readMessageEvent(socket).Message
		assert.Equal(t, "Gate 5", actual.Text)
		assert.NotNil(t, actual.EditedAt)
	}
}

func TestEditDoesNotNotifyAgain(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Gate 4")
	markRead(recipient, sender, message.SequenceNumber)

	editMessage(sender, message, "Gate 5").RequireSuccess()

	actual := recipient.ListNotifications(api.NotificationTypeMessage)
	require.Len(t, actual, 1)
	assert.True(t, actual[0].Read)
	assert.Equal(t, "Gate 5", actual[0].Body)
}

func TestUnchangedTextIsNotAnEdit(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Gate 4")

	actual := testserver.Decode[api.Message](editMessage(sender, message, " Gate 4 "))

	assert.Nil(t, actual.EditedAt)
}

func TestEditCannotEmptyMessageWithoutImage(t *testing.T) {
	_, sender, recipient := startWithPair(t)

	editMessage(sender, sendText(sender, recipient, "Gate 4"), "").RequireError(http.StatusBadRequest, api.ErrorCodeMessageEmpty)
}

func TestDeletedMessageCannotBeEdited(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Gate 4")
	deleteMessage(sender, message).RequireSuccess()

	editMessage(sender, message, "Gate 5").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlySenderCanChangeMessage(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Gate 4")

	editMessage(recipient, message, "Gate 5").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	deleteMessage(recipient, message).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletedTextLeavesEveryResponse(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "Hello")

	deleteMessage(sender, sendText(sender, recipient, "secret")).RequireSuccess()

	for _, path := range []string{"/conversations", getThreadPath(sender), getThreadPath(sender) + "/messages", "/notifications"} {
		response := recipient.Get(path)
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), "secret", path)
	}
}

func TestDeletedMessageIsNotUnread(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	sendText(sender, recipient, "Hello")
	message := sendText(sender, recipient, "Wrong thread")

	deleteMessage(sender, message).RequireSuccess()
	deleteMessage(sender, message).RequireSuccess()

	assert.Equal(t, 1, getUnreadCount(recipient))
}

func TestDeletedImageCannotBeDownloaded(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendImage(sender, recipient)

	actual := testserver.Decode[api.Message](deleteMessage(sender, message))

	assert.Nil(t, actual.Image)
	recipient.Get(message.Image.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteUserDataKeepsOnlyThePeersMessages(t *testing.T) {
	server, user, peer := startWithPair(t)
	sendText(peer, user, "Hello")
	image := sendImage(user, peer).Image

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return messages.DeleteUserData(ctx, tx, user.ID) })

	assert.Equal(t, []string{"Hello"}, getTexts(listMessages(peer, user)))
	assert.Zero(t, getUnreadCount(peer))
	peer.Get(image.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteUserDataHidesEmptiedConversation(t *testing.T) {
	server, user, peer := startWithPair(t)
	sendText(user, peer, "Hello")

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return messages.DeleteUserData(ctx, tx, user.ID) })

	assert.Empty(t, listConversations(peer))
}
