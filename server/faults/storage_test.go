package faults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// redisOutage outlasts every timeout and retry delay of the Redis clients.
const redisOutage = 30 * time.Second

func TestRedisOutageFailsNoRequestAndOnlyDelaysWork(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	server, other := cluster.startInstance(), cluster.startInstance()
	load, room, recipient := server.startWriteLoad(), server.createRoom(), other.createUser()
	room.abandon()
	socket := recipient.Connect()

	cluster.redis.stop()
	outageEnd := time.Now().Add(redisOutage)
	room.makeDeadlineDue()
	messageID := load.sendMessage(server.createUser(), recipient, "Two spare seats")
	assert.Equal(t, []uuid.UUID{messageID}, readMessageIDs(socket, 1))
	for time.Now().Before(outageEnd) {
		load.waitForMoreWrites()
		load.recipient.Get("/conversations").RequireSuccess()
	}
	cluster.redis.start()

	room.waitUntilEnded()
	testserver.WaitUntil(t, "the push is sent", func() bool { return len(cluster.push.ListSent(recipient.ID)) > 0 })
	cluster.waitForSubscribers(2)
	load.finishAndVerify()
	assert.Empty(t, load.failureCounts)
}

func TestMuteThroughAnotherInstanceStopsAudioWithoutRedis(t *testing.T) {
	t.Parallel()
	cluster := createCluster(t)
	server, other := cluster.startInstance(), cluster.startInstance()
	load, room, speaker := server.startWriteLoad(), server.createRoom(), server.createUser()
	room.addSpeaker(speaker)
	publisher := room.startSpeaking(speaker)
	publisher.SendUntilReceived(t, "speech", room.startListening(room.host))
	cluster.redis.stop()

	other.moveUser(room.host).Put(room.getParticipantPath(speaker)+"/mute", nil).RequireSuccess()

	mutedAt := time.Now()
	publisher.WaitUntilClosed(t)
	t.Logf("the speaker's connection closed %s after the mute", time.Since(mutedAt))
	load.finishAndVerify()
}

func TestServerRecoversFromPostgresRestart(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	server := createClusterOn(t, postgres.getURL()).startInstance()
	load := server.startWriteLoad()

	postgres.stop()
	for _, path := range []string{"/healthz", "/me"} {
		load.recipient.Get(path).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	}
	postgres.start()

	load.finishAndVerify()
	delete(load.failureCounts, http.StatusServiceUnavailable)
	assert.Empty(t, load.failureCounts)
	testserver.WaitUntil(t, "/healthz succeeds", func() bool { return load.recipient.Get("/healthz").CheckSuccess() == nil })
}
