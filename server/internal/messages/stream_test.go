package messages_test

import (
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestMessageReachesSendersOtherDevice(t *testing.T) {
	server, sender, recipient := startWithPair(t)
	socket := server.SignIn(sender).Connect()

	expected := sendText(sender, recipient, "Hello")

	assert.Equal(t, expected, readMessageEvent(socket).Message)
}

func TestReadPositionReachesSender(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	message := sendText(sender, recipient, "Hello")
	socket := sender.Connect()

	markRead(recipient, sender, message.SequenceNumber)

	actual := testserver.ReadEvent[api.ConversationChangedEvent](socket, api.ConversationChangedEventTypeConversationChanged)
	assert.Equal(t, message.SequenceNumber, actual.Conversation.PeerReadSequenceNumber)
}

func TestTypingReachesPeerOnAnotherInstance(t *testing.T) {
	server, typist, peer := startWithPair(t)
	peerSocket := server.StartInstance().SignIn(peer).Connect()

	typist.Connect().Send(api.TypingMessage{Type: api.TypingMessageTypeConversationTyping, PeerID: peer.ID})

	actual := testserver.ReadMessage[api.TypingMessage](peerSocket, api.TypingMessageTypeConversationTyping)
	assert.Equal(t, typist.ID, actual.PeerID)
}

func TestTextDeletedWhileRecipientIsOfflineNeverReachesThem(t *testing.T) {
	_, sender, recipient := startWithPair(t)
	lastEventID := recipient.Connect().LastEventID
	deleteMessage(sender, sendText(sender, recipient, "secret")).RequireSuccess()
	latestEventID := recipient.Connect().LastEventID

	socket := recipient.Resume(lastEventID)

	var frames []string
	for socket.LastEventID < latestEventID {
		_, frame := socket.ReadFrame()
		frames = append(frames, string(frame))
	}
	actual := strings.Join(frames, "\n")
	assert.Contains(t, actual, "deletedAt")
	assert.NotContains(t, actual, "secret")
}

func TestResumingSocketReceivesConcurrentMessagesOnceAndInOrder(t *testing.T) {
	const senderCount, messagesPerSender, eventsPerConnection = 20, 5, 7
	t.Parallel()
	server := testserver.Start(t)
	recipient := server.CreateUser()
	senders := testserver.RunConcurrently(senderCount, func(int) *testserver.Client { return server.CreateUser() })
	socket := recipient.Connect()

	var sending sync.WaitGroup
	defer sending.Wait()
	for _, sender := range senders {
		sending.Go(func() {
			for index := range messagesPerSender {
				sendText(sender, recipient, strconv.Itoa(index))
			}
		})
	}

	actual := map[uuid.UUID][]string{}
	for eventCount := 1; eventCount <= senderCount*messagesPerSender; eventCount++ {
		previousEventID := socket.LastEventID
		message := readMessageEvent(socket).Message
		require.Greater(t, socket.LastEventID, previousEventID)
		actual[message.SenderID] = append(actual[message.SenderID], message.Text)
		if eventCount%eventsPerConnection == 0 {
			require.NoError(t, socket.Conn.Close())
			socket = recipient.Resume(socket.LastEventID)
		}
	}
	for _, sender := range senders {
		assert.Equal(t, []string{"0", "1", "2", "3", "4"}, actual[sender.ID])
	}
}
