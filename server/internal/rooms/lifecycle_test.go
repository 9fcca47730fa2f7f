package rooms_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestCreateRoomRefusesInvalidRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, now := server.CreateUser(), server.Clock.Now()
	cases := map[string]struct {
		edit           func(*api.CreateRoomRequest)
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"blank title":      {func(r *api.CreateRoomRequest) { r.Title = " \n" }, 400, api.ErrorCodeInvalidRequest},
		"long title":       {func(r *api.CreateRoomRequest) { r.Title = strings.Repeat("⚽", 81) }, 400, api.ErrorCodeInvalidRequest},
		"too soon":         {func(r *api.CreateRoomRequest) { r.ScheduledAt = new(now.Add(10*time.Minute - time.Second)) }, 400, api.ErrorCodeScheduleTooSoon},
		"too late":         {func(r *api.CreateRoomRequest) { r.ScheduledAt = new(now.AddDate(2, 0, 0)) }, 400, api.ErrorCodeScheduleTooLate},
		"unknown category": {func(r *api.CreateRoomRequest) { r.CategoryID = uuid.New() }, 404, api.ErrorCodeNotFound},
		"unknown topic":    {func(r *api.CreateRoomRequest) { r.TopicID = new(uuid.New()) }, 404, api.ErrorCodeNotFound},
	}
	for name, testCase := range cases {
		request := createRoomRequest(server)
		testCase.edit(&request)
		t.Log(name)
		host.Post("/rooms", request).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestRoomCanBeScheduledExactlyTenMinutesAhead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, api.RoomStateScheduled, scheduleRoom(server, server.CreateUser(), 10*time.Minute).State)
}

func TestLondonTimeAfterTheClockChangeIsReturnedInUTC(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	london, err := time.LoadLocation("Europe/London")
	require.NoError(t, err)
	server.Clock.Advance(time.Date(2027, time.March, 27, 12, 0, 0, 0, london).Sub(server.Clock.Now()))
	request := createRoomRequest(server)
	request.ScheduledAt = new(time.Date(2027, time.March, 28, 16, 30, 0, 0, london))

	response := server.CreateUser().Post("/rooms", request)

	assert.Contains(t, string(response.Body), `"scheduledAt":"2027-03-28T15:30:00Z"`)
}

func TestRepeatedCreateReturnsTheFirstRoom(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, request := server.CreateUser(), createRoomRequest(server)
	request.ScheduledAt = new(server.Clock.Now().Add(10 * time.Minute))
	expected := testserver.Decode[api.Room](host.Post("/rooms", request))
	server.Clock.Advance(time.Minute)

	assert.Equal(t, expected, testserver.Decode[api.Room](host.Post("/rooms", request)))
	server.CreateUser().Post("/rooms", request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestHostHasAtMostTwentyOpenRooms(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateUser()
	for range 20 {
		scheduleRoom(server, host, time.Hour)
	}

	host.Post("/rooms", createRoomRequest(server)).RequireError(http.StatusConflict, api.ErrorCodeTooManyRooms)
}

func TestStartNotifiesUsersWithReminderOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, reminded, withdrawn := server.CreateUser(), server.CreateUser(), server.CreateUser()
	path := getRoomPath(scheduleRoom(server, host, time.Hour))
	reminded.Put(path+"/reminder", nil).RequireSuccess()
	withdrawn.Put(path+"/reminder", nil).RequireSuccess()
	withdrawn.Delete(path + "/reminder").RequireSuccess()

	host.Post(path+"/start", nil).RequireSuccess()
	host.Post(path+"/start", nil).RequireSuccess()

	received := reminded.ListNotifications(api.NotificationTypeRoomStarted)
	require.Len(t, received, 1)
	assert.Equal(t, path, received[0].TargetRoute)
	assert.Equal(t, 1, received[0].Count)
	assert.Empty(t, withdrawn.ListNotifications(api.NotificationTypeRoomStarted))
}

func TestDeletionNotifiesUsersWithReminderAndHidesTheRoom(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, reminded := server.CreateUser(), server.CreateUser()
	path := getRoomPath(scheduleRoom(server, host, time.Hour))
	reminded.Put(path+"/reminder", nil).RequireSuccess()

	host.Delete(path).RequireSuccess()
	host.Delete(path).RequireSuccess()

	assert.Len(t, reminded.ListNotifications(api.NotificationTypeRoomDeleted), 1)
	reminded.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	host.Post(path+"/start", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOnlyTheHostStartsOrDeletesScheduledRoom(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path, other := getRoomPath(scheduleRoom(server, server.CreateUser(), time.Hour)), server.CreateUser()

	other.Post(path+"/start", nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	other.Delete(path).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCommandsThatDoNotFitTheRoomStateAreRefused(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	host, scheduledPath := room.host, getRoomPath(scheduleRoom(room.Server, room.host.Client, time.Hour))

	host.Put(scheduledPath+"/me", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomNotStarted)
	host.Post(scheduledPath+"/end", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomNotStarted)
	host.Delete(room.path).RequireError(http.StatusConflict, api.ErrorCodeRoomAlreadyStarted)
	host.Put(room.path+"/reminder", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomAlreadyStarted)
	host.Post(room.path+"/end", nil).RequireSuccess()
	host.Post(room.path+"/start", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomEnded)
	host.Put(room.path+"/me", nil).RequireError(http.StatusConflict, api.ErrorCodeRoomEnded)
}

func TestRoomTwoHoursOverdueIsHiddenFromAllButItsHost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, other := server.CreateUser(), server.CreateUser()
	room := scheduleRoom(server, host, time.Hour)

	server.Clock.Advance(3*time.Hour - time.Second)
	assert.Len(t, listRoomIDs(other, "state=scheduled"), 1)
	server.Clock.Advance(time.Second)

	assert.Empty(t, listRoomIDs(other, "state=scheduled"))
	other.Get(getRoomPath(room)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Len(t, listRoomIDs(host, "state=scheduled"), 1)
	host.Post(getRoomPath(room)+"/start", nil).RequireSuccess()
}

func TestTrophyIsAwardedWhenTheFirstRoomGoesLive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateUser()
	path := getRoomPath(scheduleRoom(server, host, time.Hour))
	require.Empty(t, host.ListNotifications(api.NotificationTypeTrophy))

	host.Post(path+"/start", nil).RequireSuccess()

	assert.Len(t, host.ListNotifications(api.NotificationTypeTrophy), 1)
}

func TestEndTellsEveryoneInside(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	listener := room.addListener().connect()

	room.host.Post(room.path+"/end", nil).RequireSuccess()

	assert.Equal(t, api.RoomLeaveReasonEnded, listener.readLeaveReason())
	assert.Equal(t, api.RoomStateEnded, room.loadRoom().State)
	assert.Empty(t, listRoomIDs(listener.Client, "state=live"))
}

func TestRoomEndsFiveMinutesAfterTheLastHostOrCohostLeft(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost, listener := room.addCohost(), room.addListener().connect()
	room.host.leaveRoom()
	room.Clock.Advance(time.Hour)

	cohost.leaveRoom()

	listener.applyChangesUntil(func() bool { return listener.state.Status.EndsAt != nil })
	assert.WithinDuration(t, room.Clock.Now().Add(5*time.Minute), *listener.state.Status.EndsAt, 0)
	room.Clock.Advance(5*time.Minute - time.Second)
	room.waitForDeadlineJob()
	require.Equal(t, api.RoomStateLive, room.loadRoom().State)
	room.Clock.Advance(time.Second)
	assert.Equal(t, api.RoomLeaveReasonEnded, listener.readLeaveReason())
}

func TestReturningHostCancelsTheCountdown(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	room.host.leaveRoom()
	room.Clock.Advance(4 * time.Minute)

	room.host = room.joinAs(room.host.Client).connect()

	room.Clock.Advance(time.Hour)
	room.waitForDeadlineJob()
	assert.Nil(t, room.loadState().Status.EndsAt)
}
