package rooms_test

import (
	"encoding/json"
	"errors"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/sfu/sfutest"
	"floodlight/internal/testserver"
)

// attendee is a client in a room. With a socket, it keeps the room's state as the app does.
type attendee struct {
	*testserver.Client
	t      *testing.T
	roomID uuid.UUID
	path   string
	socket *testserver.Socket
	state  api.RoomSnapshotMessage
}

func (a *attendee) getTargetPath(target *attendee) string {
	return a.path + "/participants/" + target.ID.String()
}

func (a *attendee) setRole(target *attendee, role api.RoomRole) testserver.Response {
	return a.Put(a.getTargetPath(target)+"/role", api.SetRoomRoleRequest{Role: api.AssignableRoomRole(role)})
}

func (a *attendee) raiseHand() *attendee {
	a.t.Helper()
	a.Put(a.path+"/me/hand", api.RaiseHandRequest{}).RequireSuccess()
	return a
}

func (a *attendee) leaveRoom() {
	a.t.Helper()
	a.Delete(a.path + "/me").RequireSuccess()
}

func (a *attendee) sendChat(text string) testserver.Response {
	return a.Post(a.path+"/chat", api.SendRoomChatMessageRequest{ID: uuid.New(), Text: text})
}

func (a *attendee) listChatTexts() []string {
	var texts []string
	for _, message := range testserver.Decode[api.RoomChatMessageList](a.Get(a.path + "/chat")).Items {
		texts = append(texts, message.Text)
	}
	return texts
}

// connect opens a new socket, leaving any earlier one open, and waits for the snapshot.
func (a *attendee) connect() *attendee {
	a.t.Helper()
	a.socket = a.Connect()
	return a.subscribe()
}

func (a *attendee) subscribe() *attendee {
	a.t.Helper()
	a.socket.Subscribe(api.ChannelKindRoom, a.roomID)
	a.state = testserver.ReadMessage[api.RoomSnapshotMessage](a.socket, api.RoomSnapshotMessageTypeRoomSnapshot)
	return a
}

func (a *attendee) readLeaveReason() api.RoomLeaveReason {
	a.t.Helper()
	return testserver.ReadMessage[api.RoomLeftMessage](a.socket, api.RoomLeftMessageTypeRoomLeft).Reason
}

// applyChangesUntil applies room.changed messages, which must have no version gap, until isDone.
func (a *attendee) applyChangesUntil(isDone func() bool) {
	a.t.Helper()
	for !isDone() {
		change := testserver.ReadMessage[api.RoomChangedMessage](a.socket, api.RoomChangedMessageTypeRoomChanged)
		require.Equal(a.t, a.state.Version, change.PreviousVersion)
		a.state.Version, a.state.Status = change.Version, change.Status
		if change.HandQueue != nil {
			a.state.HandQueue = *change.HandQueue
		}
		a.state.Participants = slices.DeleteFunc(a.state.Participants, func(current api.RoomParticipant) bool {
			return slices.Contains(change.LeftUserIds, current.User.ID)
		})
		for _, changed := range change.Participants {
			if index := a.findParticipantIndex(changed.User.ID); index >= 0 {
				a.state.Participants[index] = changed
			} else {
				a.state.Participants = append(a.state.Participants, changed)
			}
		}
	}
}

func (a *attendee) findParticipantIndex(userID uuid.UUID) int {
	return slices.IndexFunc(a.state.Participants, func(current api.RoomParticipant) bool { return current.User.ID == userID })
}

func (a *attendee) getParticipant(user *attendee) api.RoomParticipant {
	if index := a.findParticipantIndex(user.ID); index >= 0 {
		return a.state.Participants[index]
	}
	return api.RoomParticipant{}
}

// repeatInBackground calls send now and at each interval, since Redis may drop a message.
func repeatInBackground(interval time.Duration, send func()) (stop func()) {
	send()
	done := make(chan struct{})
	var sender sync.WaitGroup
	sender.Go(func() {
		for {
			select {
			case <-done:
				return
			case <-time.After(interval):
				send()
			}
		}
	})
	return func() {
		close(done)
		sender.Wait()
	}
}

// createSignaller repeats an unanswered offer, as the app does. A room.offerFailed message becomes
// an error whose text is its code.
func (a *attendee) createSignaller(direction api.AudioDirection) sfutest.Signaller {
	return func(sdp string) (string, error) {
		var offerID atomic.Value
		defer repeatInBackground(testserver.Timeout/3, func() {
			offerID.Store(uuid.New())
			a.sendOffer(offerID.Load().(uuid.UUID), direction, sdp)
		})()
		for {
			_, encoded := a.socket.ReadFrame()
			var reply struct {
				OfferID uuid.UUID
				Sdp     string
				Error   *api.Error
			}
			require.NoError(a.t, json.Unmarshal(encoded, &reply))
			switch {
			case reply.OfferID != offerID.Load():
			case reply.Error != nil:
				return "", errors.New(string(reply.Error.Code))
			default:
				return reply.Sdp, nil
			}
		}
	}
}

func (a *attendee) sendOffer(offerID uuid.UUID, direction api.AudioDirection, sdp string) {
	a.socket.Send(api.RoomOfferMessage{
		Type: api.RoomOfferMessageTypeRoomOffer, RoomID: a.roomID, OfferID: offerID, Direction: direction, Sdp: sdp,
	})
}

func (a *attendee) startListening() *sfutest.Recorder {
	a.t.Helper()
	return sfutest.StartRecorder(a.t, a.createSignaller(api.AudioDirectionReceive), sfutest.Transport{})
}

func (a *attendee) startSpeaking() *sfutest.Publisher {
	a.t.Helper()
	a.Put(a.path+"/me/microphone", nil).RequireSuccess()
	return sfutest.StartPublisher(a.t, a.createSignaller(api.AudioDirectionSend))
}

func (a *attendee) requireSendOfferRefused() {
	a.t.Helper()
	_, err := sfutest.ConnectPublisher(a.createSignaller(api.AudioDirectionSend), sfutest.Transport{})
	require.EqualError(a.t, err, string(api.ErrorCodeForbidden))
}
