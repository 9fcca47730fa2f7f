package faults_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"floodlight/internal/api"
	"floodlight/internal/sfu/sfutest"
	"floodlight/internal/testserver"
)

// answerTimeout is the app's.
const answerTimeout = 5 * time.Second

// room is a live room with its host inside.
type room struct {
	*cluster
	id   uuid.UUID
	path string
	host *testserver.Client
}

func (i *instance) createRoom() room {
	host := i.createUser()
	id := host.OpenRoom("Half-time").ID
	return room{cluster: i.cluster, id: id, path: "/rooms/" + id.String(), host: host}
}

func (r room) addSpeaker(user *testserver.Client) {
	user.JoinRoom(r.id)
	user.Put(r.path+"/me/hand", api.RaiseHandRequest{}).RequireSuccess()
	r.host.Put(r.getParticipantPath(user)+"/role", api.SetRoomRoleRequest{Role: api.AssignableRoomRoleSpeaker}).RequireSuccess()
}

func (r room) getParticipantPath(user *testserver.Client) string {
	return r.path + "/participants/" + user.ID.String()
}

func (r room) subscribe(user *testserver.Client) *testserver.Socket {
	socket := user.Connect()
	socket.Subscribe(api.ChannelKindRoom, r.id)
	testserver.ReadMessage[api.RoomSnapshotMessage](socket, api.RoomSnapshotMessageTypeRoomSnapshot)
	return socket
}

func (r room) startListening(user *testserver.Client) *sfutest.Recorder {
	return sfutest.StartRecorder(r.t, r.createSignaller(user, api.AudioDirectionReceive), sfutest.Transport{})
}

func (r room) startSpeaking(user *testserver.Client) *sfutest.Publisher {
	user.Put(r.path+"/me/microphone", nil).RequireSuccess()
	return sfutest.StartPublisher(r.t, r.createSignaller(user, api.AudioDirectionSend))
}

// createSignaller repeats an unanswered offer, as the app does while a dead instance holds the lease.
func (r room) createSignaller(user *testserver.Client, direction api.AudioDirection) sfutest.Signaller {
	return func(sdp string) (answer string, err error) {
		testserver.WaitUntil(r.t, "an offer is answered", func() bool {
			socket := r.subscribe(user)
			socket.Send(api.RoomOfferMessage{Type: api.RoomOfferMessageTypeRoomOffer, RoomID: r.id, OfferID: uuid.New(), Direction: direction, Sdp: sdp})
			answer, err = readAnswer(socket.Conn)
			return err == nil
		})
		return answer, err
	}
}

func readAnswer(connection *websocket.Conn) (string, error) {
	var message api.RoomAnswerMessage
	err := connection.SetReadDeadline(time.Now().Add(answerTimeout))
	for err == nil && !message.Type.Valid() {
		err = connection.ReadJSON(&message)
	}
	return message.Sdp, err
}

// abandon has the host leave, which starts the deadline at which the room ends.
func (r room) abandon() {
	r.host.Delete(r.path + "/me").RequireSuccess()
}

func (r room) makeDeadlineDue() {
	r.executeSQL(`UPDATE rooms SET ends_at = now() WHERE id = $1 AND ends_at IS NOT NULL`, r.id)
}

func (r room) waitUntilEnded() {
	r.waitForSQL(`SELECT state = 'ended' FROM rooms WHERE id = $1`, r.id)
}
