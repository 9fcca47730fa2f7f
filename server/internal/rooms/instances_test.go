package rooms_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/pubsub"
	"floodlight/internal/rooms"
	"floodlight/internal/testserver"
)

// useInstance returns the same session, with its requests and sockets going to instance.
func (a *attendee) useInstance(instance *testserver.Server) *attendee {
	client := testserver.NewClient(a.t, instance.URL, api.Session{Token: a.API.Token, User: a.Account})
	return &attendee{Client: client, t: a.t, roomID: a.roomID, path: a.path}
}

// startConnectedInstance returns another instance, once Redis carries messages in both directions.
func (f *fixture) startConnectedInstance() *testserver.Server {
	instance := f.StartInstance()
	client, err := pubsub.OpenRedis(f.Config.RedisURL)
	require.NoError(f.t, err)
	defer client.Close()
	channel := f.Config.RedisPrefix + ":bus"
	testserver.WaitUntil(f.t, "both instances subscribe", func() bool {
		return client.PubSubNumSub(f.t.Context(), channel).Val()[channel] == 2
	})
	return instance
}

func TestUsersOnDifferentInstancesHearEachOther(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	guest := room.addSpeaker().useInstance(room.startConnectedInstance()).connect()

	hostRecorder, guestRecorder := room.host.startListening(), guest.startListening()

	room.host.startSpeaking().SendUntilReceived(t, "from the host", guestRecorder)
	guest.startSpeaking().SendUntilReceived(t, "from the guest", hostRecorder)
}

func TestChangesChatReactionsAndActiveSpeakersCrossInstances(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	remote := room.addListener().useInstance(room.startConnectedInstance()).connect()

	waiting := room.addListener().raiseHand()
	remote.applyChangesUntil(func() bool { return remote.getParticipant(waiting).HandRaised })
	room.host.sendChat("Welcome").RequireSuccess()
	assert.Equal(t, "Welcome", remote.readChatUpdate().Messages[0].Text)
	stopReacting := repeatInBackground(time.Second, func() { room.host.sendReaction(api.RoomReactionKindApplause) })
	assert.Equal(t, api.RoomReactionKindApplause, remote.readReactionsUntil(room.host)[0].Kind)
	stopReacting()
	room.host.startSpeaking().StartTalking(t, "speech")
	active := testserver.ReadMessage[api.RoomActiveSpeakersMessage](remote.socket, api.RoomActiveSpeakersMessageTypeRoomActiveSpeakers)
	assert.Equal(t, []uuid.UUID{room.host.ID}, active.UserIds)
}

func TestMuteThroughAnotherInstanceAppliesWithoutWakeUp(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	isolated := room.StartInstance(func(settings *config.Config) { settings.RedisPrefix += "-isolated" })
	speaker := room.addSpeaker().connect()
	publisher := speaker.startSpeaking()
	publisher.SendUntilReceived(t, "speech", room.host.startListening())
	speaker.subscribe()

	room.host.useInstance(isolated).Put(room.host.getTargetPath(speaker)+"/mute", nil).RequireSuccess()

	publisher.WaitUntilClosed(t)
	speaker.applyChangesUntil(func() bool { return speaker.getParticipant(speaker).MutedByHost })
}

func TestAudioMovesToAnotherInstanceAfterShutdown(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	other, listener := room.startConnectedInstance(), room.addListener().connect()
	oldRecorder := listener.startListening()

	room.Stop()

	oldRecorder.WaitUntilClosed(t)
	recorder := listener.useInstance(other).connect().startListening()
	room.host.useInstance(other).connect().startSpeaking().SendUntilReceived(t, "speech", recorder)
}

func TestLeaseOfDeadInstanceIsTakenOverOnlyAfterItExpires(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	deadInstanceID := uuid.New()
	executeSQL(room.Server, `INSERT INTO room_audio_leases VALUES ($1, $2, 'infinity')`, room.id, deadInstanceID)
	holderID, err := rooms.ClaimLease(t.Context(), room.DB, room.id, uuid.New())
	require.NoError(t, err)
	require.Equal(t, deadInstanceID, *holderID)

	executeSQL(room.Server, `UPDATE room_audio_leases SET expires_at = now() - interval '1 millisecond'`)

	room.host.startSpeaking().SendUntilReceived(t, "speech", room.addListener().connect().startListening())
}

func TestInstanceThatLostTheLeaseClosesItsConnections(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	recorder, newHolderID := room.host.startListening(), uuid.New()

	executeSQL(room.Server, `UPDATE room_audio_leases SET instance_id = $1, expires_at = 'infinity'`, newHolderID)

	recorder.WaitUntilClosed(t)
	assert.Equal(t, newHolderID, testserver.QueryValue[uuid.UUID](room.Server, `SELECT instance_id FROM room_audio_leases`))
}

func TestLeaseIsReleasedWhenTheLastConnectionCloses(t *testing.T) {
	t.Parallel()
	room := startFixture(t)

	room.host.startListening().Close()

	testserver.WaitUntil(t, "the lease is released", func() bool {
		return testserver.QueryValue[int](room.Server, `SELECT count(*) FROM room_audio_leases`) == 0
	})
}
