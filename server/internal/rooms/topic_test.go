package rooms_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func createTopic(server *testserver.Server, author *testserver.Client) uuid.UUID {
	return testserver.QueryValue[uuid.UUID](server, `
		INSERT INTO topics (id, category_id, author_id, title, body, last_reply_at, created_at)
		SELECT gen_random_uuid(), id, $1, 'Match thread', 'Kick-off at three', now(), now() FROM categories LIMIT 1
		RETURNING id`, author.ID)
}

func createTopicRoom(server *testserver.Server, host *testserver.Client, topicID uuid.UUID, scheduledAt *time.Time) testserver.Response {
	request := createRoomRequest(server)
	request.TopicID, request.ScheduledAt = &topicID, scheduledAt
	return host.Post("/rooms", request)
}

func TestRoomOfTopicLinksToItAndIsListedForIt(t *testing.T) {
	t.Parallel()
	other := startFixture(t)
	topicID, host := createTopic(other.Server, other.host.Client), other.CreateUser()

	room := testserver.Decode[api.Room](createTopicRoom(other.Server, host, topicID, nil))

	assert.Equal(t, &api.RoomTopic{ID: topicID, Title: "Match thread"}, room.Topic)
	assert.Equal(t, []uuid.UUID{room.ID}, listRoomIDs(host, "state=live&topicId="+topicID.String()))
}

func TestTopicHasAtMostOneLiveRoomUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	topicID := createTopic(server, server.CreateUser())

	responses := testserver.RunConcurrently(4, func(int) testserver.Response {
		return createTopicRoom(server, server.CreateUser(), topicID, nil)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, testserver.CountStatuses(responses))
}

func TestScheduledRoomOfTopicStartsOnlyAfterTheLiveOneEnds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateUser()
	topicID := createTopic(server, host)
	live := testserver.Decode[api.Room](createTopicRoom(server, host, topicID, nil))
	scheduled := testserver.Decode[api.Room](createTopicRoom(server, host, topicID, new(server.Clock.Now().Add(time.Hour))))

	host.Post(getRoomPath(scheduled)+"/start", nil).RequireError(http.StatusConflict, api.ErrorCodeTopicHasLiveRoom)
	host.Post(getRoomPath(live)+"/end", nil).RequireSuccess()
	host.Post(getRoomPath(scheduled)+"/start", nil).RequireSuccess()
}
