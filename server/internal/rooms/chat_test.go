package rooms_test

import (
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

func (a *attendee) readChatUpdate() api.RoomChatUpdateMessage {
	return testserver.ReadMessage[api.RoomChatUpdateMessage](a.socket, api.RoomChatUpdateMessageTypeRoomChat)
}

// sendReaction returns once the server has handled the reaction.
func (a *attendee) sendReaction(kind api.RoomReactionKind) {
	a.socket.Send(api.RoomReactMessage{Type: api.RoomReactMessageTypeRoomReact, RoomID: a.roomID, Kind: kind})
	a.socket.ReadUntilPong()
}

// readReactionsUntil returns the reactions up to and including the batch with one of lastSender.
func (a *attendee) readReactionsUntil(lastSender *attendee) []api.RoomReaction {
	var reactions []api.RoomReaction
	for len(reactions) == 0 || reactions[len(reactions)-1].UserID != lastSender.ID {
		batch := testserver.ReadMessage[api.RoomReactionsMessage](a.socket, api.RoomReactionsMessageTypeRoomReactions)
		reactions = append(reactions, batch.Reactions...)
	}
	return reactions
}

func TestChatMessageAndItsDeletionReachParticipants(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	reader := room.addListener().connect()

	sent := testserver.Decode[api.RoomChatMessage](room.addListener().sendChat("What a save"))
	assert.Equal(t, []api.RoomChatMessage{sent}, reader.readChatUpdate().Messages)
	room.host.Delete(room.path + "/chat/" + sent.ID.String()).RequireSuccess()

	assert.Equal(t, []uuid.UUID{sent.ID}, reader.readChatUpdate().DeletedMessageIds)
	assert.Empty(t, reader.listChatTexts())
}

func TestJoinerGetsTheLastFiftyMessages(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	var sent []string
	for index := range 52 {
		sent = append(sent, fmt.Sprint("Message ", index))
		room.host.sendChat(sent[index]).RequireSuccess()
		room.Clock.Advance(3 * time.Second)
	}

	assert.Equal(t, sent[2:], room.addListener().listChatTexts())
}

func TestChatIsForParticipantsOnly(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	gone := room.addListener()

	gone.leaveRoom()

	gone.sendChat("Still here").RequireError(http.StatusForbidden, api.ErrorCodeNotInRoom)
	gone.Get(room.path+"/chat").RequireError(http.StatusForbidden, api.ErrorCodeNotInRoom)
}

func TestSixthChatMessageInTenSecondsIsRefused(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	for range 5 {
		room.host.sendChat("Goal").RequireSuccess()
	}
	room.Clock.Advance(3 * time.Second)

	refusal := room.host.sendChat("Goal").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Equal(t, 7, *refusal.RetryAfterSeconds)
	room.Clock.Advance(7 * time.Second)
	room.host.sendChat("Goal").RequireSuccess()
}

func TestRepeatedChatRequestIsStoredOnceAndCannotUndoDeletion(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	author, path := room.addListener(), room.path+"/chat"
	request := api.SendRoomChatMessageRequest{ID: uuid.New(), Text: "Handball"}

	author.Post(path, request).RequireSuccess()
	author.Post(path, request).RequireSuccess()
	room.host.Post(path, request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
	require.Equal(t, []string{"Handball"}, author.listChatTexts())

	author.Delete(path + "/" + request.ID.String()).RequireSuccess()
	author.Post(path, request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestHostCannotDeleteChatMessageOfAnotherRoom(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	message := testserver.Decode[api.RoomChatMessage](openRoom(t, room.Server).addListener().sendChat("Elsewhere"))

	room.host.Delete(room.path+"/chat/"+message.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestChatIsDeletedOneDayAfterTheRoomEnds(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	room.host.sendChat("Full time").RequireSuccess()
	room.host.Post(room.path+"/end", nil).RequireSuccess()
	countMessages := func() int { return testserver.QueryValue[int](room.Server, `SELECT count(*) FROM room_chat_messages`) }

	room.Clock.Advance(24*time.Hour - time.Second)
	openRoom(t, room.Server).waitForDeadlineJob()
	require.Equal(t, 1, countMessages())
	room.Clock.Advance(time.Second)

	testserver.WaitUntil(t, "the chat is deleted", func() bool { return countMessages() == 0 })
}

func TestReactionReachesParticipants(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	sender := room.addListener().connect()

	sender.sendReaction(api.RoomReactionKindFire)

	assert.Equal(t, []api.RoomReaction{{UserID: sender.ID, Kind: api.RoomReactionKindFire}}, room.host.readReactionsUntil(sender))
}

func TestReactionsAreRateLimited(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	flooder, last := room.addListener().connect(), room.addListener().connect()

	for range 60 {
		flooder.socket.Send(api.RoomReactMessage{Type: api.RoomReactMessageTypeRoomReact, RoomID: room.id, Kind: api.RoomReactionKindFire})
	}
	flooder.socket.ReadUntilPong()
	last.sendReaction(api.RoomReactionKindHeart)

	assert.Less(t, len(room.host.readReactionsUntil(last)), 20)
}

func TestReactionFromOutsideTheRoomIsRefused(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	socket := room.CreateUser().Connect()

	socket.Subscribe(api.ChannelKindRoom, room.id)
	socket.Send(api.RoomReactMessage{Type: api.RoomReactMessageTypeRoomReact, RoomID: room.id, Kind: api.RoomReactionKindFire})

	assert.Equal(t, api.ErrorCodeNotInRoom, testserver.ReadMessage[api.FailureMessage](socket, api.FailureMessageTypeFailure).Error.Code)
}
