package rooms_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestRoomThatStartsNowIsListedWithItsSpeakersAndListeners(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	speaker := room.addSpeaker()
	room.addListener()

	listed := testserver.Decode[api.RoomPage](room.CreateUser().Get("/rooms?state=live")).Items

	require.Len(t, listed, 1)
	assert.Equal(t, []int{2, 1}, []int{listed[0].SpeakerCount, listed[0].ListenerCount})
	assert.Equal(t, []uuid.UUID{room.host.ID, speaker.ID}, []uuid.UUID{listed[0].Speakers[0].ID, listed[0].Speakers[1].ID})
	assert.Equal(t, "Match day", listed[0].CategoryName)
}

func TestLiveRoomsArePagedLargestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	small, large, newest := openRoom(t, server), openRoom(t, server), openRoom(t, server)
	large.addListener()

	first := testserver.Decode[api.RoomPage](small.host.Get("/rooms?state=live&limit=2"))

	assert.Equal(t, []uuid.UUID{large.id, newest.id}, []uuid.UUID{first.Items[0].ID, first.Items[1].ID})
	assert.Equal(t, []uuid.UUID{small.id}, listRoomIDs(small.host.Client, "state=live&cursor="+*first.NextCursor))
}

func TestScheduledRoomsAreListedEarliestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateUser()
	later, sooner := scheduleRoom(server, host, 2*time.Hour), scheduleRoom(server, host, time.Hour)

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, listRoomIDs(host, "state=scheduled"))
	assert.Empty(t, listRoomIDs(host, "state=live"))
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, friend, stranger := server.CreateUser(), server.CreateUser(), server.CreateUser()
	executeSQL(server, `INSERT INTO friendships (user_a, user_b, status, requested_by, updated_at)
		VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), 'accepted', $1, now())`, viewer.ID, friend.ID)
	friendsRoom, remindedRoom := scheduleRoom(server, friend, time.Hour), scheduleRoom(server, stranger, time.Hour)
	viewer.Put(getRoomPath(remindedRoom)+"/reminder", nil).RequireSuccess()
	tactics := createRoomRequest(server)
	tactics.CategoryID = testserver.QueryValue[uuid.UUID](server, `SELECT id FROM categories WHERE name = 'Tactics'`)
	tactics.ScheduledAt = friendsRoom.ScheduledAt
	stranger.Post("/rooms", tactics).RequireSuccess()

	assert.Equal(t, []uuid.UUID{friendsRoom.ID}, listRoomIDs(viewer, "state=scheduled&hostedByFriends=true"))
	assert.Equal(t, []uuid.UUID{remindedRoom.ID}, listRoomIDs(viewer, "state=scheduled&withReminder=true"))
	assert.Equal(t, []uuid.UUID{tactics.ID}, listRoomIDs(viewer, "state=scheduled&categoryId="+tactics.CategoryID.String()))
}
