package rooms_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/testserver"
)

// fixture is a live room whose host is inside and subscribed.
type fixture struct {
	*testserver.Server
	t    *testing.T
	id   uuid.UUID
	path string
	host *attendee
}

func startFixture(t *testing.T) *fixture {
	return openRoom(t, testserver.Start(t))
}

func openRoom(t *testing.T, server *testserver.Server) *fixture {
	room := createRoom(t, server, server.CreateUser())
	room.host.connect()
	return room
}

// createRoom returns a fixture whose host has no socket.
func createRoom(t *testing.T, server *testserver.Server, host *testserver.Client) *fixture {
	room := testserver.Decode[api.Room](host.Post("/rooms", createRoomRequest(server)))
	f := &fixture{Server: server, t: t, id: room.ID, path: getRoomPath(room)}
	f.host = f.joinAs(host)
	return f
}

func createRoomRequest(server *testserver.Server) api.CreateRoomRequest {
	categoryID := testserver.QueryValue[uuid.UUID](server, `SELECT id FROM categories ORDER BY sort_order LIMIT 1`)
	return api.CreateRoomRequest{ID: uuid.New(), Title: "Half-time: what changes?", CategoryID: categoryID}
}

func scheduleRoom(server *testserver.Server, host *testserver.Client, lead time.Duration) api.Room {
	request := createRoomRequest(server)
	request.ScheduledAt = new(server.Clock.Now().Add(lead))
	return testserver.Decode[api.Room](host.Post("/rooms", request))
}

func getRoomPath(room api.Room) string {
	return "/rooms/" + room.ID.String()
}

func listRoomIDs(viewer *testserver.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, room := range testserver.Decode[api.RoomPage](viewer.Get("/rooms?" + query)).Items {
		ids = append(ids, room.ID)
	}
	return ids
}

func executeSQL(server *testserver.Server, sql string, arguments ...any) {
	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		_, err := tx.Exec(ctx, sql, arguments...)
		return err
	})
}

func (f *fixture) joinAs(client *testserver.Client) *attendee {
	f.t.Helper()
	client.Put(f.path+"/me", nil).RequireSuccess()
	return &attendee{Client: client, t: f.t, roomID: f.id, path: f.path}
}

func (f *fixture) addListener() *attendee {
	f.t.Helper()
	return f.joinAs(f.CreateUser())
}

func (f *fixture) addSpeaker() *attendee {
	f.t.Helper()
	return f.promote(f.addListener(), api.RoomRoleSpeaker)
}

func (f *fixture) addCohost() *attendee {
	f.t.Helper()
	return f.promote(f.addListener(), api.RoomRoleCohost)
}

func (f *fixture) promote(listener *attendee, role api.RoomRole) *attendee {
	f.t.Helper()
	listener.raiseHand()
	f.host.setRole(listener, role).RequireSuccess()
	return listener
}

// loadState returns the room's current state from a new snapshot of the host.
func (f *fixture) loadState() api.RoomSnapshotMessage {
	f.t.Helper()
	return f.host.subscribe().state
}

// loadParticipant returns the zero value for a user who is not in the room.
func (f *fixture) loadParticipant(user *attendee) api.RoomParticipant {
	f.t.Helper()
	return f.host.subscribe().getParticipant(user)
}

func (f *fixture) loadRoom() api.Room {
	return testserver.Decode[api.Room](f.host.Get(f.path))
}

// waitForDeadlineJob returns once the job has run at the current time, by letting a presence expire.
func (f *fixture) waitForDeadlineJob() {
	f.t.Helper()
	absent := f.addListener()
	executeSQL(f.Server, `UPDATE room_participants SET presence_expires_at = '-infinity' WHERE user_id = $1`, absent.ID)
	testserver.WaitUntil(f.t, "the presence expires", func() bool {
		return !testserver.QueryValue[bool](f.Server, `SELECT is_present FROM room_participants WHERE user_id = $1`, absent.ID)
	})
}
