package rooms_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func startCallInFixture(t *testing.T) *fixture {
	room := startFixture(t)
	room.host.Put(room.path+"/call-ins", api.EnableCallInsRequest{Seconds: 90}).RequireSuccess()
	return room
}

func (a *attendee) sendCallInCommand(command string, requestID uuid.UUID) testserver.Response {
	return a.Post(a.path+"/call-ins/"+command, api.CallInCommand{RequestID: requestID})
}

func (f *fixture) addCaller() *attendee {
	caller := f.addListener().raiseHand()
	f.host.sendCallInCommand("next", uuid.New()).RequireSuccess()
	return caller
}

func TestCallInsAreOffByDefault(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	room.addListener().raiseHand()

	room.host.sendCallInCommand("next", uuid.New()).RequireError(http.StatusConflict, api.ErrorCodeCallInsOff)

	assert.Nil(t, room.loadState().Status.CallInSeconds)
}

func TestCallInLengthIsOneOfThreeValues(t *testing.T) {
	t.Parallel()
	room := startFixture(t)

	room.host.Put(room.path+"/call-ins", api.EnableCallInsRequest{Seconds: 61}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestSubjectIsOneLineThatOnlyHostsReceive(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	observer, waiting := room.addListener().connect(), room.addListener()

	waiting.Put(room.path+"/me/hand", api.RaiseHandRequest{Subject: new(" That\r\npenalty ")}).RequireSuccess()

	actual := testserver.Decode[api.RaisedHandList](room.host.Get(room.path + "/hands")).Items
	assert.Equal(t, []api.RaisedHand{{UserID: waiting.ID, Subject: "That penalty"}}, actual)
	_, change := observer.socket.ReadFrame()
	assert.NotContains(t, string(change), "penalty")
}

func TestCallerReturnsToTheListenersAtZero(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	caller := room.addCaller().connect()
	assert.WithinDuration(t, room.Clock.Now().Add(90*time.Second), *caller.getParticipant(caller).SpeakingUntil, 0)

	room.Clock.Advance(89 * time.Second)
	room.waitForDeadlineJob()
	require.Equal(t, speakerRole, room.loadParticipant(caller).Role)
	room.Clock.Advance(time.Second)

	caller.applyChangesUntil(func() bool { return caller.getParticipant(caller).Role == listenerRole })
	assert.Nil(t, caller.getParticipant(caller).SpeakingUntil)
}

func TestNoPacketOfCallerIsForwardedAfterTheirTime(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	recorder, hostPublisher := room.addListener().connect().startListening(), room.host.startSpeaking()
	publisher := room.addCaller().connect().startSpeaking()
	publisher.SendUntilReceived(t, "in time", recorder)

	room.Clock.Advance(90 * time.Second)
	_ = publisher.SendVoice([]byte("too late"))

	publisher.WaitUntilClosed(t)
	hostPublisher.SendUntilReceived(t, "from the host", recorder)
	assert.False(t, recorder.HasPayload("too late"))
}

func TestRepeatedExtensionAddsThirtySecondsOnce(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	caller, requestID := room.addCaller(), uuid.New()

	room.host.sendCallInCommand("extension", requestID).RequireSuccess()
	room.host.sendCallInCommand("extension", requestID).RequireSuccess()

	assert.WithinDuration(t, room.Clock.Now().Add(120*time.Second), *room.loadParticipant(caller).SpeakingUntil, 0)
}

func TestExtendedCallerStaysAudible(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	publisher := room.addCaller().connect().startSpeaking()

	room.host.sendCallInCommand("extension", uuid.New()).RequireSuccess()
	recorder := room.addListener().connect().startListening()
	room.Clock.Advance(100 * time.Second)

	publisher.SendUntilReceived(t, "in the added time", recorder)
}

func TestNextCallerReplacesTheCurrentOneOncePerRequest(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	first, requestID := room.addCaller(), uuid.New()
	second, third := room.addListener().raiseHand(), room.addListener().raiseHand()

	room.host.sendCallInCommand("next", requestID).RequireSuccess()
	room.host.sendCallInCommand("next", requestID).RequireSuccess()

	assert.Equal(t, listenerRole, room.loadParticipant(first).Role)
	assert.Equal(t, speakerRole, room.loadParticipant(second).Role)
	assert.Equal(t, []uuid.UUID{third.ID}, room.loadState().HandQueue)
}

func TestThoseWhoHaveNotSpokenGoFirstOnlyDuringCallIns(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	formerSpeaker := room.addSpeaker()
	formerSpeaker.Delete(room.path + "/me/speaker-slot").RequireSuccess()
	formerSpeaker.raiseHand()
	newcomer := room.addListener().raiseHand().connect()
	require.Equal(t, []uuid.UUID{formerSpeaker.ID, newcomer.ID}, newcomer.state.HandQueue)

	room.host.Put(room.path+"/call-ins", api.EnableCallInsRequest{Seconds: 60}).RequireSuccess()

	newcomer.applyChangesUntil(func() bool { return newcomer.state.Status.CallInSeconds != nil })
	assert.Equal(t, []uuid.UUID{newcomer.ID, formerSpeaker.ID}, newcomer.state.HandQueue)
	room.host.sendCallInCommand("next", uuid.New()).RequireSuccess()
	assert.Equal(t, speakerRole, room.loadParticipant(newcomer).Role)
}

func TestCallerWhoIsMadeCohostHasNoDeadline(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)
	caller := room.addCaller()

	room.host.setRole(caller, cohostRole).RequireSuccess()

	assert.Nil(t, room.loadParticipant(caller).SpeakingUntil)
}

func TestCallInCommandsNeedCallerAndHostRole(t *testing.T) {
	t.Parallel()
	room := startCallInFixture(t)

	room.host.sendCallInCommand("next", uuid.New()).RequireError(http.StatusConflict, api.ErrorCodeHandQueueEmpty)
	room.host.sendCallInCommand("extension", uuid.New()).RequireError(http.StatusConflict, api.ErrorCodeNoCaller)
	caller := room.addCaller()
	caller.sendCallInCommand("extension", uuid.New()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	caller.sendCallInCommand("next", uuid.New()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
