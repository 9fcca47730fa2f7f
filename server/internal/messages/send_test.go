package messages_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestSentMessageIsListedForBothMembers(t *testing.T) {
	_, sender, recipient := startWithPair(t)

	expected := []api.Message{sendText(sender, recipient, "Got two spare seats")}

	assert.Equal(t, expected, listMessages(sender, recipient))
	assert.Equal(t, expected, listMessages(recipient, sender))
}

func TestMessageNotificationOpensTheThread(t *testing.T) {
	_, sender, recipient := startWithPair(t)

	sendText(sender, recipient, "Got two spare seats")

	actual := recipient.ListNotifications(api.NotificationTypeMessage)
	require.Len(t, actual, 1)
	assert.Equal(t, "/messages/"+sender.ID.String(), actual[0].TargetRoute)
	assert.Equal(t, "Got two spare seats", actual[0].Body)
}

func TestRepeatedRequestStoresOneMessageAndOneNotification(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	request := api.SendMessageRequest{ID: uuid.New(), Text: "Hello", ImageID: new(sender.UploadImage().ID)}

	responses := testserver.RunConcurrently(4, func(int) testserver.Response { return postMessage(sender, recipient, request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, testserver.CountStatuses(responses))
	assert.Len(t, listMessages(recipient, sender), 1)
	notifications := recipient.ListNotifications(api.NotificationTypeMessage)
	require.Len(t, notifications, 1)
	assert.Equal(t, 1, notifications[0].Count)
}

func TestRepeatedRequestDoesNotRestoreDeletedMessage(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Hello")
	deleteMessage(sender, message).RequireSuccess()

	postMessage(sender, recipient, api.SendMessageRequest{ID: message.ID, Text: "Hello"}).RequireSuccess()

	assert.Equal(t, []string{""}, getTexts(listMessages(recipient, sender)))
}

func TestAnotherUsersMessageIDConflicts(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Hello")

	response := postMessage(recipient, sender, api.SendMessageRequest{ID: message.ID, Text: "Hi"})

	response.RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestTextOf2000EmojiIsAccepted(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	expected := strings.Repeat("😀", 2000)

	assert.Equal(t, expected, sendText(sender, recipient, expected).Text)
}

func TestInvalidTextIsRefused(t *testing.T) {
	_, sender, recipient := startWithPair(t)

	postText(sender, recipient, strings.Repeat("😀", 2001)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	postText(sender, recipient, "a\x00b").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	postText(sender, recipient, " \r\n ").RequireError(http.StatusBadRequest, api.ErrorCodeMessageEmpty)
}

func TestMessageToOneselfIsRefused(t *testing.T) {
	_, sender, _ := startWithPair(t)

	postText(sender, sender, "Hello").RequireError(http.StatusForbidden, api.ErrorCodeRecipientUnavailable)
}

func TestCrossedFirstMessagesShareOneSequence(t *testing.T) {
	_, first, second := startWithPair(t)
	members := []*testserver.Client{first, second}

	actual := testserver.RunConcurrently(6, func(index int) int {
		return sendText(members[index%2], members[1-index%2], "Hello").SequenceNumber
	})

	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6}, actual)
}

func TestOnlyMembersCanDownloadMessageImage(t *testing.T) {
	server, sender, recipient := startWithPair(t)

	image := sendImage(sender, recipient).Image

	require.True(t, image.IsPrivate)
	for _, url := range []string{image.URL, image.ThumbnailURL} {
		recipient.Get(url).RequireSuccess()
		require.Error(t, server.CreateUser().Get(url).CheckSuccess())
		require.Error(t, server.CreateAnonymousClient().Get(url).CheckSuccess())
	}
}

func TestAnotherUsersUploadCannotBeSent(t *testing.T) {
	_, sender, recipient := startWithPair(t)

	response := postMessage(sender, recipient, api.SendMessageRequest{ID: uuid.New(), ImageID: new(recipient.UploadImage().ID)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeImageUnavailable)
}
