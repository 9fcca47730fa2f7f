package faults_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestMessageReachesUserOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	recipient := second.createUser()
	socket := recipient.Connect()

	expected := first.createUser().SendMessage(recipient, "Two spare seats").ID

	assert.Equal(t, []uuid.UUID{expected}, readMessageIDs(socket, 1))
}

func TestNotificationReachesUserOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	recipient := second.createUser()
	socket := recipient.Connect()

	first.createUser().Put("/friend-requests/"+recipient.ID.String(), nil).RequireSuccess()

	actual := testserver.ReadEvent[api.NotificationReceivedEvent](socket, api.NotificationReceivedEventTypeNotificationReceived)
	assert.Equal(t, api.NotificationTypeFriendRequest, actual.Notification.Type)
}

func TestImageReachesUserOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	sender, recipient := first.createUser(), second.createUser()
	imageURL := sender.SendImageMessage(recipient, "The away end").Image.URL

	actual := recipient.Get(imageURL)

	actual.RequireSuccess()
	assert.Equal(t, sender.Get(imageURL).Body, actual.Body)
}

func TestAudioReachesListenerOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	room, listener := first.createRoom(), second.createUser()
	listener.JoinRoom(room.id)

	room.startSpeaking(room.host).SendUntilReceived(t, "speech", room.startListening(listener))
}

func TestAnotherInstanceTakesOverAudioOfKilledInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	load, room, listener := second.startWriteLoad(), first.createRoom(), first.createUser()
	listener.JoinRoom(room.id)
	room.startSpeaking(room.host).SendUntilReceived(t, "before", room.startListening(listener))

	first.kill()

	killedAt := time.Now()
	recorder := room.startListening(second.moveUser(listener))
	room.startSpeaking(second.moveUser(room.host)).SendUntilReceived(t, "after", recorder)
	t.Logf("audio was back %s after the kill", time.Since(killedAt))
	load.finishAndVerify()
}

func startTwoInstances(t *testing.T) (first, second *instance) {
	cluster := createCluster(t)
	first, second = cluster.startInstance(), cluster.startInstance()
	cluster.waitForSubscribers(2)
	return first, second
}
