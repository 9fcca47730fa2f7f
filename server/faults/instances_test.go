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

	expected := sendMessage(first.createUser(), recipient)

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

func TestAudioReachesListenerOnAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	room, listener := first.createRoom(), second.createUser()
	listener.Put(room.path+"/me", nil).RequireSuccess()

	room.startSpeaking(room.host).SendUntilReceived(t, "speech", room.startListening(listener))
}

func TestAnotherInstanceTakesOverAudioOfKilledInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	room, listener := first.createRoom(), first.createUser()
	listener.Put(room.path+"/me", nil).RequireSuccess()
	room.startSpeaking(room.host).SendUntilReceived(t, "before", room.startListening(listener))

	first.kill()

	killedAt := time.Now()
	recorder := room.startListening(second.moveUser(listener))
	room.startSpeaking(second.moveUser(room.host)).SendUntilReceived(t, "after", recorder)
	t.Logf("audio was back %s after the kill", time.Since(killedAt))
}

func startTwoInstances(t *testing.T) (first, second *instance) {
	cluster := createCluster(t)
	first, second = cluster.startInstance(), cluster.startInstance()
	cluster.waitForSubscribers(2)
	return first, second
}
