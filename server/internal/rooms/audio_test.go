package rooms_test

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"floodlight/internal/api"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/rooms"
	"floodlight/internal/sfu/sfutest"
	"floodlight/internal/testserver"
)

var roomGoroutinePattern = regexp.MustCompile(`internal/rooms\.\(\*workerSet|internal/sfu\.|pion/`)

func TestHostAndPromotedListenerHearEachOther(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	guest := room.addListener().connect()
	hostRecorder, guestRecorder := room.host.startListening(), guest.startListening()
	room.host.startSpeaking().SendUntilReceived(t, "from the host", guestRecorder)

	room.promote(guest, api.RoomRoleSpeaker).startSpeaking().SendUntilReceived(t, "from the guest", hostRecorder)

	assert.False(t, hostRecorder.HasPayload("from the host"))
	assert.False(t, guestRecorder.HasPayload("from the guest"))
}

func TestListenerCannotSendAudio(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	listener, recorder := room.addListener().connect(), room.addListener().connect().startListening()
	speaker := room.host.startSpeaking()

	listener.Put(room.path+"/me/microphone", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	listener.requireSendOfferRefused()
	sendingListener, err := sfutest.ConnectSendingListener(listener.createSignaller(api.AudioDirectionReceive))
	require.NoError(t, err)
	t.Cleanup(sendingListener.Close)
	for index := range 5 {
		require.NoError(t, sendingListener.SendVoice([]byte("from the listener")))
		speaker.SendUntilReceived(t, fmt.Sprint("from the host ", index), recorder)
	}

	assert.False(t, recorder.HasPayload("from the listener"))
}

func TestSpeakerWhoIsShownAsMutedCannotSendAudio(t *testing.T) {
	t.Parallel()

	startFixture(t).addSpeaker().connect().requireSendOfferRefused()
}

func TestOfferOfUserOutsideTheRoomIsRefused(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	outsider := &attendee{t: t, roomID: room.id, socket: room.CreateUser().Connect()}

	_, err := sfutest.ConnectListener(outsider.createSignaller(api.AudioDirectionReceive), sfutest.Transport{}, nil)

	assert.EqualError(t, err, string(api.ErrorCodeNotInRoom))
}

func TestMalformedOfferIsRefused(t *testing.T) {
	t.Parallel()

	_, err := startFixture(t).host.createSignaller(api.AudioDirectionReceive)("not SDP")

	assert.EqualError(t, err, string(api.ErrorCodeInvalidRequest))
}

func TestOffersAreRateLimited(t *testing.T) {
	t.Parallel()
	host := startFixture(t).host

	for range 50 {
		host.sendOffer(uuid.New(), api.AudioDirectionReceive, "not SDP")
	}

	var codes []api.ErrorCode
	for range 50 {
		failure := testserver.ReadMessage[api.RoomOfferFailedMessage](host.socket, api.RoomOfferFailedMessageTypeRoomOfferFailed)
		codes = append(codes, failure.Error.Code)
	}
	assert.Contains(t, codes, api.ErrorCodeRateLimited)
}

func TestMutedSpeakerStaysInaudibleAfterRejoiningAndPromotion(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	muted, recorder := room.addSpeaker().connect(), room.addListener().connect().startListening()
	publisher := muted.startSpeaking()
	publisher.SendUntilReceived(t, "before the mute", recorder)

	room.host.Put(room.host.getTargetPath(muted)+"/mute", nil).RequireSuccess()
	publisher.WaitUntilClosed(t)
	muted.leaveRoom()
	muted = room.promote(room.joinAs(muted.Client).connect(), api.RoomRoleSpeaker)
	muted.Put(room.path+"/me/microphone", nil).RequireError(http.StatusForbidden, api.ErrorCodeMutedByHost)
	muted.requireSendOfferRefused()
	sendingListener, err := sfutest.ConnectSendingListener(muted.createSignaller(api.AudioDirectionReceive))
	require.NoError(t, err)
	t.Cleanup(sendingListener.Close)
	_ = publisher.SendVoice([]byte("after the mute"))
	require.NoError(t, sendingListener.SendVoice([]byte("after the mute")))

	room.host.startSpeaking().SendUntilReceived(t, "from the host", recorder)
	assert.False(t, recorder.HasPayload("after the mute"))
}

func TestAudioClosesWhenSpeakerLosesAccess(t *testing.T) {
	t.Parallel()
	revocations := map[string]func(room *fixture, speaker *attendee){
		"leaving": func(_ *fixture, speaker *attendee) { speaker.leaveRoom() },
		"removal": func(room *fixture, speaker *attendee) {
			room.host.Delete(room.host.getTargetPath(speaker)).RequireSuccess()
		},
		"room end":   func(room *fixture, _ *attendee) { room.host.Post(room.path+"/end", nil).RequireSuccess() },
		"new device": func(room *fixture, speaker *attendee) { room.joinAs(room.SignIn(speaker.Client)) },
		"sign-out": func(room *fixture, speaker *attendee) {
			room.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return auth.RevokeSessions(ctx, tx, speaker.ID) })
		},
		"suspension": func(room *fixture, speaker *attendee) {
			room.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return rooms.LeaveCurrentRoom(ctx, tx, speaker.ID) })
		},
	}
	server := testserver.Start(t)
	for name, revokeAccess := range revocations {
		t.Run(name, func(t *testing.T) {
			room := openRoom(t, server)
			speaker := room.addSpeaker().connect()
			recorder, publisher := speaker.startListening(), speaker.startSpeaking()

			revokeAccess(room, speaker)

			publisher.WaitUntilClosed(t)
			recorder.WaitUntilClosed(t)
		})
	}
}

func TestDemotedSpeakerKeepsListeningButCannotSend(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	speaker := room.addSpeaker().connect()
	recorder, publisher := speaker.startListening(), speaker.startSpeaking()

	room.host.setRole(speaker, api.RoomRoleListener).RequireSuccess()

	publisher.WaitUntilClosed(t)
	room.host.startSpeaking().SendUntilReceived(t, "from the host", recorder)
}

func TestActiveSpeakerIsAnnouncedUntilTheyStop(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	listener := room.addListener().connect()
	readActiveSpeakerIDs := func() []uuid.UUID {
		return testserver.ReadMessage[api.RoomActiveSpeakersMessage](listener.socket, api.RoomActiveSpeakersMessageTypeRoomActiveSpeakers).UserIds
	}

	stopTalking := room.host.startSpeaking().StartTalking(t, "speech")
	assert.Equal(t, []uuid.UUID{room.host.ID}, readActiveSpeakerIDs())
	stopTalking()
	assert.Empty(t, readActiveSpeakerIDs())
}

// It is not parallel, because it counts the goroutines and connections of the process.
func TestHundredJoinsAndLeavesLeaveNoGoroutineOrConnection(t *testing.T) {
	server := testserver.Start(t)
	idleGoroutines := goleak.IgnoreCurrent()
	room := openRoom(t, server)
	hostRecorder, publisher := room.host.startListening(), room.host.startSpeaking()
	clients := []*sfutest.Connection{hostRecorder.Connection, publisher.Connection}
	for range 5 {
		clients = append(clients, testserver.RunConcurrently(20, func(int) *sfutest.Connection {
			listener := room.addListener().connect()
			defer listener.leaveRoom()
			// The client keeps its socket and connection open, so the server must release them itself.
			return listener.startListening().Connection
		})...)
		room.host.socket.ReadUntilPong()
	}

	room.host.Post(room.path+"/end", nil).RequireSuccess()

	sfutest.WaitForConnectionCount(t, 0)
	for _, client := range clients {
		client.Close()
	}
	testserver.WaitUntil(t, "no goroutine of rooms, the relay or Pion remains", func() bool {
		leaked := goleak.Find(idleGoroutines)
		return leaked == nil || !roomGoroutinePattern.MatchString(leaked.Error())
	})
}
