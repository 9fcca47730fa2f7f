package accountdeletion_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const closeUnauthenticated = 4401

func startServer(t *testing.T) (server *testserver.Server, leaver, other *testserver.Client) {
	t.Helper()
	t.Parallel()
	server = testserver.Start(t)
	return server, server.CreateUser(), server.CreateUser()
}

func TestSignInCodeDoesNotDeleteTheAccount(t *testing.T) {
	server, leaver, _ := startServer(t)
	leaver.Post("/auth/request-code", api.RequestCodeRequest{Phone: leaver.Phone}).RequireSuccess()
	code := server.Sms.ListSent(leaver.Phone)[0].Code

	response := leaver.Post("/auth/verify", api.VerifyCodeRequest{Phone: leaver.Phone, Code: code, Purpose: new(api.CodePurposeAccountDeletion)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeCodeIncorrect)
	leaver.Get("/me").RequireSuccess()
}

func TestRepeatedDeletionRequestSucceeds(t *testing.T) {
	server, leaver, _ := startServer(t)
	purpose := api.CodePurposeAccountDeletion
	leaver.Post("/auth/request-code", api.RequestCodeRequest{Phone: leaver.Phone, Purpose: &purpose}).RequireSuccess()
	request := api.VerifyCodeRequest{Phone: leaver.Phone, Code: server.Sms.ListSent(leaver.Phone)[0].Code, Purpose: &purpose, RequestID: new(uuid.New())}
	leaver.Post("/auth/verify", request).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, leaver.Post("/auth/verify", request).Status)
}

func TestDeletionSignsOutEveryDevice(t *testing.T) {
	server, leaver, _ := startServer(t)
	socket := server.SignIn(leaver).Connect()

	server.DeleteAccount(leaver)

	leaver.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
}

func TestPostsStayUnderADeletedAuthor(t *testing.T) {
	server, leaver, other := startServer(t)
	topic, post := leaver.CreateTopic("the derby"), leaver.CreatePhotoPost("Away end")
	leaver.CreateReply(topic.ID, "What a goal")
	leaver.CreateComment(post.ID, "No voice left")

	server.DeleteAccount(leaver)

	topicPath, postPath := "/topics/"+topic.ID.String(), "/posts/"+post.ID.String()
	for _, author := range []api.UserSummary{
		testserver.Decode[api.Topic](other.Get(topicPath)).Author,
		testserver.Decode[api.ReplyPage](other.Get(topicPath + "/replies")).Items[0].Author,
		testserver.Decode[api.FeedItem](other.Get(postPath)).Author,
		testserver.Decode[api.CommentPage](other.Get(postPath + "/comments")).Items[0].Author,
	} {
		assert.True(t, author.IsDeleted)
		assert.Empty(t, author.DisplayName)
	}
	other.Get(post.Images[0].URL).RequireSuccess()
	other.Get(fmt.Sprintf("/users/%s/profile", leaver.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFriendshipsVisitsAndRemindersAreRemoved(t *testing.T) {
	server, leaver, other := startServer(t)
	leaver.AddFriend(other)
	leaver.Put(fmt.Sprintf("/users/%s/visit", other.ID), nil).RequireSuccess()
	other.Put(fmt.Sprintf("/users/%s/visit", leaver.ID), nil).RequireSuccess()
	leaver.Put(fmt.Sprintf("/rooms/%s/reminder", other.ScheduleRoom("Full-time").ID), nil).RequireSuccess()

	server.DeleteAccount(leaver)

	for _, table := range []string{"friendships", "profile_visits", "room_reminders"} {
		assert.Zero(t, testserver.QueryValue[int](server, `SELECT count(*) FROM `+table), table)
	}
}

func TestHostedRoomEndsForItsListeners(t *testing.T) {
	server, leaver, listener := startServer(t)
	room := leaver.OpenRoom("Half-time")
	listener.JoinRoom(room.ID)
	socket := listener.Connect()
	socket.Subscribe(api.ChannelKindRoom, room.ID)
	testserver.ReadMessage[api.RoomSnapshotMessage](socket, api.RoomSnapshotMessageTypeRoomSnapshot)

	server.DeleteAccount(leaver)

	testserver.ReadMessage[api.RoomLeftMessage](socket, api.RoomLeftMessageTypeRoomLeft)
	assert.Empty(t, testserver.Decode[api.RoomPage](listener.Get("/rooms?state=live")).Items)
}

func TestDeletionForfeitsAGame(t *testing.T) {
	server, leaver, opponent := startServer(t)
	gameID := leaver.StartGame(opponent)

	server.DeleteAccount(leaver)

	game := testserver.Decode[api.Game](opponent.Get("/games/" + gameID.String()))
	require.NotNil(t, game.Result)
	assert.Equal(t, api.GameEndReasonForfeited, game.Result.Reason)
}
