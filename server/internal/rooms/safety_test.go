package rooms_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/rooms"
	"floodlight/internal/testserver"
)

func runStep(server *testserver.Server, step func(context.Context, *database.Tx, uuid.UUID) error, id uuid.UUID) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return step(ctx, tx, id) })
}

func separateUsers(server *testserver.Server, first, second *testserver.Client) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return rooms.SeparateUsers(ctx, tx, first.ID, second.ID)
	})
}

func TestBlockHidesTheRoomInBothDirections(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	blocked, blocker := room.CreateUser(), room.CreateUser()
	scheduledPath := getRoomPath(scheduleRoom(room.Server, room.host.Client, time.Hour))

	room.InsertBlock(room.host.Client, blocked)
	room.InsertBlock(blocker, room.host.Client)

	for _, viewer := range []*testserver.Client{blocked, blocker} {
		assert.Empty(t, listRoomIDs(viewer, "state=live"))
		assert.Empty(t, listRoomIDs(viewer, "state=scheduled"))
		viewer.Get(room.path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		viewer.Put(room.path+"/me", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		viewer.Put(scheduledPath+"/reminder", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestSeparationTakesTheGuestOutWithoutNamingTheBlock(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	blocked, blocker := room.addSpeaker().connect(), room.addListener().connect()

	separateUsers(room.Server, room.host.Client, blocked.Client)
	separateUsers(room.Server, blocker.Client, room.host.Client)

	assert.Equal(t, api.RoomLeaveReasonUnavailable, blocked.readLeaveReason())
	assert.Equal(t, api.RoomLeaveReasonUnavailable, blocker.readLeaveReason())
	assert.Len(t, room.loadState().Participants, 1)
}

func TestSeparationDeletesReminders(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, reminded := server.CreateUser(), server.CreateUser()
	path := getRoomPath(scheduleRoom(server, host, time.Hour))
	reminded.Put(path+"/reminder", nil).RequireSuccess()

	separateUsers(server, host, reminded)

	assert.Zero(t, testserver.Decode[api.Room](host.Get(path)).ReminderCount)
}

func TestBlockHidesChatAndReactionsInThirdUsersRoom(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	blocker, blocked, other := room.addListener(), room.addListener(), room.addListener()
	room.InsertBlock(blocker.Client, blocked.Client)
	blocker.connect()

	blocked.sendChat("Hidden").RequireSuccess()
	visible := testserver.Decode[api.RoomChatMessage](other.sendChat("Visible"))
	assert.Equal(t, []api.RoomChatMessage{visible}, blocker.readChatUpdate().Messages)
	assert.Equal(t, []string{"Visible"}, blocker.listChatTexts())

	blocked.connect().sendReaction(api.RoomReactionKindFire)
	other.connect().sendReaction(api.RoomReactionKindHeart)
	assert.Len(t, blocker.readReactionsUntil(other), 1)
	assert.Len(t, room.host.readReactionsUntil(other), 2)
}

func TestBlockedSpeakerAndTopicAreLeftOutOfTheRoomCard(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	viewer, blocked := room.CreateUser(), room.addSpeaker()
	executeSQL(room.Server, `UPDATE rooms SET topic_id = $1`, createTopic(room.Server, blocked.Client))

	room.InsertBlock(viewer, blocked.Client)

	actual := testserver.Decode[api.Room](viewer.Get(room.path))
	assert.Len(t, actual.Speakers, 1)
	assert.Nil(t, actual.Topic)
}

func TestAdmissionNamesOnlyTheUsersOwnBlocks(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	blocker, blocked := room.CreateUser(), room.CreateUser()

	room.InsertBlock(blocker, blocked)

	assert.Equal(t, []uuid.UUID{blocked.ID}, testserver.Decode[api.RoomAdmission](blocker.Put(room.path+"/me", nil)).BlockedUserIds)
	assert.Empty(t, testserver.Decode[api.RoomAdmission](blocked.Put(room.path+"/me", nil)).BlockedUserIds)
}

func TestCohostSeesAndRemovesUserWhoBlockedThem(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost, blocker := room.addCohost(), room.addListener()
	blocker.Put(room.path+"/me/hand", api.RaiseHandRequest{Subject: new("Hidden")}).RequireSuccess()

	room.InsertBlock(blocker.Client, cohost.Client)

	assert.Equal(t, blocker.ID, cohost.connect().getParticipant(blocker).User.ID)
	assert.Equal(t, []api.RaisedHand{{UserID: blocker.ID}}, testserver.Decode[api.RaisedHandList](cohost.Get(room.path+"/hands")).Items)
	cohost.Delete(cohost.getTargetPath(blocker)).RequireSuccess()
}

func TestRemovedRoomEndsAndDisappearsWithItsNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, listener := server.CreateUser(), server.CreateUser()
	scheduled := scheduleRoom(server, host, time.Hour)
	room := &fixture{Server: server, t: t, id: scheduled.ID, path: getRoomPath(scheduled)}
	listener.Put(room.path+"/reminder", nil).RequireSuccess()
	host.Post(room.path+"/start", nil).RequireSuccess()
	inside := room.joinAs(listener).connect()

	runStep(server, rooms.RemoveRoom, room.id)

	assert.Equal(t, api.RoomLeaveReasonEnded, inside.readLeaveReason())
	listener.Get(room.path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, listener.ListNotifications(api.NotificationTypeRoomStarted))
}

func TestRemovedChatMessageDisappearsForParticipants(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	message := testserver.Decode[api.RoomChatMessage](room.host.sendChat("Abuse"))
	room.host.readChatUpdate()

	runStep(room.Server, rooms.RemoveChatMessage, message.ID)

	assert.Equal(t, []uuid.UUID{message.ID}, room.host.readChatUpdate().DeletedMessageIds)
}

func TestAccountDeletionEndsHostedRoomsAndErasesTheUsersText(t *testing.T) {
	t.Parallel()
	hosted := startFixture(t)
	listener, visited, deleted := hosted.addListener().connect(), openRoom(t, hosted.Server), hosted.host.Client
	scheduleRoom(hosted.Server, deleted, time.Hour)
	deleted.Put(getRoomPath(scheduleRoom(hosted.Server, listener.Client, time.Hour))+"/reminder", nil).RequireSuccess()
	visited.joinAs(deleted).sendChat("Goodbye").RequireSuccess()

	runStep(hosted.Server, rooms.DeleteUserData, deleted.ID)

	assert.Equal(t, api.RoomLeaveReasonEnded, listener.readLeaveReason())
	assert.Len(t, visited.loadState().Participants, 1)
	assert.Len(t, listRoomIDs(listener.Client, "state=scheduled"), 1)
	assert.Zero(t, testserver.QueryValue[int](hosted.Server, `
		SELECT (SELECT count(*) FROM rooms WHERE host_id = $1 AND title <> '')
			+ (SELECT count(*) FROM room_chat_messages WHERE author_id = $1 AND text <> '')
			+ (SELECT count(*) FROM room_reminders WHERE user_id = $1)`, deleted.ID))
}
