package messages_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// startWithPair runs a server for a parallel test, with two members.
func startWithPair(t *testing.T) (server *testserver.Server, sender, recipient *testserver.Client) {
	t.Parallel()
	server = testserver.Start(t)
	return server, server.CreateUser(), server.CreateUser()
}

func getThreadPath(peer *testserver.Client) string {
	return "/conversations/" + peer.ID.String()
}

func postMessage(sender, recipient *testserver.Client, request api.SendMessageRequest) testserver.Response {
	return sender.Post(getThreadPath(recipient)+"/messages", request)
}

func postText(sender, recipient *testserver.Client, text string) testserver.Response {
	return postMessage(sender, recipient, api.SendMessageRequest{ID: uuid.New(), Text: text})
}

func sendText(sender, recipient *testserver.Client, text string) api.Message {
	return testserver.Decode[api.Message](postText(sender, recipient, text))
}

func sendImage(sender, recipient *testserver.Client) api.Message {
	request := api.SendMessageRequest{ID: uuid.New(), ImageID: new(sender.UploadImage().ID)}
	return testserver.Decode[api.Message](postMessage(sender, recipient, request))
}

func editMessage(user *testserver.Client, message api.Message, text string) testserver.Response {
	return user.Send(http.MethodPatch, "/messages/"+message.ID.String(), api.EditMessageRequest{Text: text})
}

func deleteMessage(user *testserver.Client, message api.Message) testserver.Response {
	return user.Delete("/messages/" + message.ID.String())
}

func markRead(user, peer *testserver.Client, sequenceNumber int) {
	user.Put(getThreadPath(peer)+"/read", api.MarkConversationReadRequest{SequenceNumber: sequenceNumber}).RequireSuccess()
}

func listMessages(user, peer *testserver.Client) []api.Message {
	return testserver.Decode[api.MessagePage](user.Get(getThreadPath(peer) + "/messages?limit=100")).Items
}

func listConversations(user *testserver.Client) []api.Conversation {
	return testserver.Decode[api.ConversationPage](user.Get("/conversations")).Items
}

func getUnreadCount(user *testserver.Client) int {
	return testserver.Decode[api.UnreadCount](user.Get("/conversations/unread-count")).Count
}

func getTexts(messages []api.Message) []string {
	texts := []string{}
	for _, message := range messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func readMessageEvent(socket *testserver.Socket) api.MessageChangedEvent {
	return testserver.ReadEvent[api.MessageChangedEvent](socket, api.MessageChangedEventTypeMessageChanged)
}
