package moderation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/sfu/sfutest"
	"floodlight/internal/testserver"
)

const closeUnauthenticated = 4401

func TestSignInShowsTheEndOfEachSuspensionLength(t *testing.T) {
	f := startFixture(t)
	for length, expected := range map[api.SuspensionLength]*time.Time{
		api.SuspensionLengthSevenDays:  new(testserver.StartTime.Add(7 * day)),
		api.SuspensionLengthThirtyDays: new(testserver.StartTime.Add(30 * day)),
		api.SuspensionLengthPermanent:  nil,
	} {
		user := f.CreateUser()
		f.SuspendUser(user, length)

		refusal := f.VerifyPhone(user, api.CodePurposeSignIn).RequireError(http.StatusForbidden, api.ErrorCodeSuspended)

		assert.Equal(t, expected, refusal.SuspendedUntil, length)
	}
}

func TestSuspensionSignsOutEveryDevice(t *testing.T) {
	f := startFixture(t)
	devices := []*testserver.Client{f.author, f.StartInstance().SignIn(f.author)}
	sockets := []*testserver.Socket{devices[0].Connect(), devices[1].Connect()}

	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)

	for index, device := range devices {
		device.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
		assert.Equal(t, closeUnauthenticated, sockets[index].ReadCloseCode())
	}
}

func TestSuspensionClosesTheSocketAndAudioOfASpeaker(t *testing.T) {
	f := startFixture(t)
	room := f.author.OpenRoom("Half-time")
	f.reporter.JoinRoom(room.ID)
	f.author.Put(fmt.Sprintf("/rooms/%s/me/microphone", room.ID), nil).RequireSuccess()
	socket := f.author.Connect()
	socket.Subscribe(api.ChannelKindRoom, room.ID)
	testserver.ReadMessage[api.RoomSnapshotMessage](socket, api.RoomSnapshotMessageTypeRoomSnapshot)
	publisher := sfutest.StartPublisher(t, func(sdp string) (string, error) {
		socket.Send(api.RoomOfferMessage{
			Type: api.RoomOfferMessageTypeRoomOffer, RoomID: room.ID, OfferID: uuid.New(), Direction: api.AudioDirectionSend, Sdp: sdp,
		})
		return testserver.ReadMessage[api.RoomAnswerMessage](socket, api.RoomAnswerMessageTypeRoomAnswer).Sdp, nil
	})

	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)

	assert.Equal(t, closeUnauthenticated, socket.ReadCloseCode())
	publisher.WaitUntilClosed(t)
	assert.Zero(t, testserver.Decode[api.Room](f.reporter.Get("/rooms/"+room.ID.String())).SpeakerCount)
}

func TestSuspensionForfeitsAGame(t *testing.T) {
	f := startFixture(t)
	gameID := f.author.StartGame(f.reporter)

	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)

	game := testserver.Decode[api.Game](f.reporter.Get("/games/" + gameID.String()))
	require.NotNil(t, game.Result)
	assert.Equal(t, api.GameEndReasonForfeited, game.Result.Reason)
}

func TestSuspensionEndsOnTime(t *testing.T) {
	f := startFixture(t)
	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)
	f.Clock.Advance(7*day - time.Second)
	require.Len(t, f.listSuspensions(), 1)

	f.Clock.Advance(time.Second)

	assert.Empty(t, f.listSuspensions())
	f.VerifyPhone(f.author, api.CodePurposeSignIn).RequireSuccess()
}

func TestShorterSuspensionDoesNotReplaceALongerOne(t *testing.T) {
	f := startFixture(t)
	f.SuspendUser(f.author, api.SuspensionLengthThirtyDays)

	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)

	suspensions := f.listSuspensions()
	require.Len(t, suspensions, 1)
	assert.WithinDuration(t, testserver.StartTime.Add(30*day), *suspensions[0].SuspendedUntil, 0)
}

func TestLiftedSuspensionAllowsSignIn(t *testing.T) {
	f := startFixture(t)
	f.SuspendUser(f.author, api.SuspensionLengthPermanent)

	f.moderator.Delete("/moderation/suspensions/" + f.author.ID.String()).RequireSuccess()

	assert.Empty(t, f.listSuspensions())
	f.VerifyPhone(f.author, api.CodePurposeSignIn).RequireSuccess()
	f.AssertConsistency()
}

func TestLiftingAnEndedSuspensionLogsNothing(t *testing.T) {
	f := startFixture(t)
	f.SuspendUser(f.author, api.SuspensionLengthSevenDays)
	f.Clock.Advance(7 * day)

	f.moderator.Delete("/moderation/suspensions/" + f.author.ID.String()).RequireSuccess()

	assert.Len(t, f.listActions(), 1)
}

func TestDeletedAuthorCannotBeSuspended(t *testing.T) {
	f := startFixture(t)
	reportID := f.reportNewMessage()
	f.DeleteAccount(f.author)

	response := f.moderator.DecideReport(reportID, api.ReportDecisionRequest{SuspensionLength: new(api.SuspensionLengthPermanent)})

	response.RequireError(http.StatusConflict, api.ErrorCodeAuthorDeleted)
	assert.Empty(t, f.listActions())
}
