package rooms_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// insertListeners fills the room without the cost of signing users in.
func (f *fixture) insertListeners(count int) {
	executeSQL(f.Server, `
		WITH created AS (INSERT INTO users (id, created_at) SELECT gen_random_uuid(), now() FROM generate_series(1, $2) RETURNING id),
			points AS (INSERT INTO user_points (user_id) SELECT id FROM created),
			signed_in AS (INSERT INTO sessions (id, user_id, created_at) SELECT id, id, now() FROM created)
		INSERT INTO room_participants (room_id, user_id, session_id, role, has_spoken, muted_by_host, is_microphone_on,
			hand_subject, presence_expires_at, arrival_order, version)
		SELECT $1, id, id, 'listener', false, false, false, '', 'infinity', 0, 0 FROM created`, f.id, count)
}

// agePresence makes the server see a user's last renewal as that much older.
func (f *fixture) agePresence(user *attendee, age string) {
	executeSQL(f.Server, `UPDATE room_participants SET presence_expires_at = presence_expires_at - $2::interval WHERE user_id = $1`, user.ID, age)
}

func TestJoinAndLeaveReachOtherParticipants(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	host := room.host

	listener := room.addListener()
	host.applyChangesUntil(func() bool { return len(host.state.Participants) == 2 })
	assert.Equal(t, api.RoomRoleListener, host.getParticipant(listener).Role)
	assert.Equal(t, listener.DisplayName, host.getParticipant(listener).User.DisplayName)
	listener.leaveRoom()
	host.applyChangesUntil(func() bool { return len(host.state.Participants) == 1 })
}

func TestChangesAddUpToTheSnapshot(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	observer := room.addListener().connect()

	testserver.RunConcurrently(6, func(index int) *attendee {
		guest := room.addListener().raiseHand()
		if index%2 == 0 {
			room.host.setRole(guest, api.RoomRoleSpeaker).RequireSuccess()
		}
		if index%3 == 0 {
			guest.leaveRoom()
		}
		return guest
	})

	expected := room.loadState()
	observer.applyChangesUntil(func() bool { return observer.state.Version == expected.Version })
	assert.Equal(t, expected, observer.state)
}

func TestSubscriptionWithoutJoiningGetsNoSnapshot(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	socket := room.CreateUser().Connect()

	for _, roomID := range []uuid.UUID{room.id, uuid.New()} {
		socket.Subscribe(api.ChannelKindRoom, roomID)
		messageType, _ := socket.ReadFrame()
		assert.EqualValues(t, api.RoomLeftMessageTypeRoomLeft, messageType)
	}
}

func TestParticipantLimitHoldsUnderConcurrentJoins(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	room.insertListeners(497)

	responses := testserver.RunConcurrently(6, func(int) testserver.Response { return room.CreateUser().Put(room.path+"/me", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 2, http.StatusConflict: 4}, testserver.CountStatuses(responses))
	assert.Equal(t, 499, room.loadRoom().ListenerCount)
}

func TestHostCanReturnToFullRoom(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	for range 9 {
		room.addSpeaker()
	}
	room.host.leaveRoom()
	room.insertListeners(490)
	room.CreateUser().Put(room.path+"/me", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomFull)

	room.host = room.joinAs(room.host.Client).connect()

	assert.Equal(t, api.RoomRoleHost, room.loadParticipant(room.host).Role)
	assert.Equal(t, 10, room.loadRoom().SpeakerCount)
}

func TestJoiningAnotherRoomLeavesTheFirst(t *testing.T) {
	t.Parallel()
	first := startFixture(t)
	second, listener := openRoom(t, first.Server), first.addListener().connect()

	second.joinAs(listener.Client)

	assert.Equal(t, api.RoomLeaveReasonReplaced, listener.readLeaveReason())
	assert.Equal(t, []int{0, 1}, []int{first.loadRoom().ListenerCount, second.loadRoom().ListenerCount})
}

func TestRefusedJoinKeepsTheUserInTheirRoom(t *testing.T) {
	t.Parallel()
	first := startFixture(t)
	full, listener := openRoom(t, first.Server), first.addListener()
	full.insertListeners(499)

	listener.Put(full.path+"/me", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomFull)

	assert.Equal(t, 1, first.loadRoom().ListenerCount)
}

func TestNewestDeviceTakesOverRoleWithClosedMicrophone(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	oldDevice := room.addSpeaker().connect()
	oldDevice.Put(room.path+"/me/microphone", nil).RequireSuccess()

	newDevice := room.joinAs(room.SignIn(oldDevice.Client))

	assert.Equal(t, api.RoomLeaveReasonReplaced, oldDevice.readLeaveReason())
	assert.Equal(t, api.RoomRoleSpeaker, room.loadParticipant(newDevice).Role)
	assert.False(t, room.loadParticipant(newDevice).IsMicrophoneOn)
}

func TestReplacedDeviceCannotAffectTheNewOne(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	oldDevice := room.addSpeaker()
	newDevice := room.joinAs(room.SignIn(oldDevice.Client))

	oldDevice.leaveRoom()
	oldDevice.Delete(room.path+"/me/speaker-slot").RequireError(http.StatusForbidden, api.ErrorCodeNotInRoom)

	assert.Equal(t, api.RoomRoleSpeaker, room.loadParticipant(newDevice).Role)
}

func TestSpeakerWhoReconnectsBeforeTheOldSocketTimesOutIsListedOnce(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	speaker := room.addSpeaker().connect()
	oldSocket := speaker.socket
	room.agePresence(speaker, "10 seconds")

	speaker.connect()
	require.NoError(t, oldSocket.Conn.Close())

	room.waitForDeadlineJob()
	speaker.subscribe()
	assert.Len(t, speaker.state.Participants, 2)
	assert.Equal(t, api.RoomRoleSpeaker, speaker.getParticipant(speaker).Role)
}

func TestSubscribedSocketRenewsThePresence(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	listener := room.addListener()
	room.agePresence(listener, "15 seconds")

	listener.connect()

	testserver.WaitUntil(t, "the presence is renewed", func() bool {
		return testserver.QueryValue[bool](room.Server,
			`SELECT presence_expires_at > now() + interval '40 seconds' FROM room_participants WHERE user_id = $1`, listener.ID)
	})
}

func TestParticipantWithoutSocketTimesOut(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	speaker := room.addSpeaker()

	room.agePresence(speaker, "50 seconds")

	room.waitForDeadlineJob()
	speaker.socket = speaker.Connect()
	speaker.socket.Subscribe(api.ChannelKindRoom, room.id)
	assert.Equal(t, api.RoomLeaveReasonTimedOut, speaker.readLeaveReason())
	assert.Equal(t, 1, room.loadRoom().SpeakerCount)
}

func TestRemovedParticipantIsToldAndCannotRejoin(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	removed := room.addListener().connect()

	room.host.Delete(room.host.getTargetPath(removed)).RequireSuccess()

	assert.Equal(t, api.RoomLeaveReasonRemoved, removed.readLeaveReason())
	removed.leaveRoom()
	room.SignIn(removed.Client).Put(room.path+"/me", nil).RequireError(http.StatusForbidden, api.ErrorCodeRemovedFromRoom)
}

func TestParticipantWhoAlreadyLeftCanBeRemoved(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	removed := room.addListener()
	removed.leaveRoom()

	room.host.Delete(room.host.getTargetPath(removed)).RequireSuccess()

	removed.Put(room.path+"/me", nil).RequireError(http.StatusForbidden, api.ErrorCodeRemovedFromRoom)
}

func TestCohostKeepsTheRoleOnReturnButSpeakerDoesNot(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost, speaker := room.addCohost(), room.addSpeaker()

	for _, returning := range []*attendee{cohost, speaker} {
		returning.leaveRoom()
		room.joinAs(returning.Client)
	}

	assert.Equal(t, api.RoomRoleCohost, room.loadParticipant(cohost).Role)
	assert.Equal(t, api.RoomRoleListener, room.loadParticipant(speaker).Role)
}

func TestCohostReturnsAsListenerWhenNoSlotIsFree(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost := room.addCohost()
	cohost.leaveRoom()
	for range 9 {
		room.addSpeaker()
	}

	room.joinAs(cohost.Client)

	assert.Equal(t, api.RoomRoleListener, room.loadParticipant(cohost).Role)
}
