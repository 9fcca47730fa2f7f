package rooms_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const (
	hostRole     = api.RoomRoleHost
	cohostRole   = api.RoomRoleCohost
	speakerRole  = api.RoomRoleSpeaker
	listenerRole = api.RoomRoleListener
)

func TestEveryRoleAgainstEveryAction(t *testing.T) {
	t.Parallel()
	allRoles := []api.RoomRole{hostRole, cohostRole, speakerRole, listenerRole}
	hostOnly, hosts, guests := allRoles[:1], allRoles[:2], allRoles[1:]
	type sendAction func(actor, target *attendee) testserver.Response
	setRole := func(role api.RoomRole) sendAction {
		return func(actor, target *attendee) testserver.Response { return actor.setRole(target, role) }
	}
	sendToTarget := func(method, suffix string) sendAction {
		return func(actor, target *attendee) testserver.Response {
			return actor.Send(method, actor.getTargetPath(target)+suffix, nil)
		}
	}
	sendToRoom := func(method, suffix string, body any) sendAction {
		return func(actor, _ *attendee) testserver.Response { return actor.Send(method, actor.path+suffix, body) }
	}
	deleteChatMessage := func(actor, target *attendee) testserver.Response {
		return actor.Delete(actor.path + "/chat/" + testserver.Decode[api.RoomChatMessage](target.sendChat("Offside")).ID.String())
	}
	actions := map[string]struct {
		send          sendAction
		allowedActors []api.RoomRole
		// hasTarget means that the action is tried on every role, and allowed on all but the host.
		hasTarget bool
	}{
		"promote":             {setRole(speakerRole), hosts, true},
		"make co-host":        {setRole(cohostRole), hosts, true},
		"demote":              {setRole(listenerRole), hosts, true},
		"mute":                {sendToTarget(http.MethodPut, "/mute"), hosts, true},
		"clear mute":          {sendToTarget(http.MethodDelete, "/mute"), hostOnly, true},
		"dismiss hand":        {sendToTarget(http.MethodDelete, "/hand"), hosts, true},
		"remove":              {sendToTarget(http.MethodDelete, ""), hosts, true},
		"delete chat message": {deleteChatMessage, hosts, true},
		"read subjects":       {sendToRoom(http.MethodGet, "/hands", nil), hosts, false},
		"enable call-ins":     {sendToRoom(http.MethodPut, "/call-ins", api.EnableCallInsRequest{Seconds: 60}), hosts, false},
		"disable call-ins":    {sendToRoom(http.MethodDelete, "/call-ins", nil), hosts, false},
		"open microphone":     {sendToRoom(http.MethodPut, "/me/microphone", nil), allRoles[:3], false},
		"raise hand":          {sendToRoom(http.MethodPut, "/me/hand", api.RaiseHandRequest{}), allRoles[3:], false},
		"step down":           {sendToRoom(http.MethodDelete, "/me/speaker-slot", nil), guests, false},
		"end room":            {sendToRoom(http.MethodPost, "/end", nil), hostOnly, false},
	}

	server := testserver.Start(t)
	host, actorUser, targetUser := server.CreateUser(), server.CreateUser(), server.CreateUser()
	for name, action := range actions {
		for _, actorRole := range allRoles {
			for _, targetRole := range allRoles {
				isOwnAction := actorRole == hostRole && targetRole == hostRole
				if isOwnAction || (!action.hasTarget && targetRole != listenerRole) {
					continue
				}
				room := createRoom(t, server, host)

				response := action.send(room.joinWithRole(actorUser, actorRole), room.joinWithRole(targetUser, targetRole))

				description := fmt.Sprintf("%s by %s on %s", name, actorRole, targetRole)
				if slices.Contains(action.allowedActors, actorRole) && targetRole != hostRole {
					assert.Less(t, response.Status, http.StatusMultipleChoices, description)
				} else {
					assert.Contains(t, string(response.Body), `"code":"forbidden"`, description)
				}
				host.Post(room.path+"/end", nil).RequireSuccess()
				server.Clock.Advance(time.Minute)
			}
		}
	}
}

func (f *fixture) joinWithRole(user *testserver.Client, role api.RoomRole) *attendee {
	switch role {
	case hostRole:
		return f.host
	case listenerRole:
		return f.joinAs(user)
	default:
		return f.promote(f.joinAs(user), role)
	}
}

func TestCohostOutsideTheRoomCannotAct(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost, listener := room.addCohost(), room.addListener()

	cohost.leaveRoom()

	cohost.Delete(cohost.getTargetPath(listener)).RequireError(http.StatusForbidden, api.ErrorCodeNotInRoom)
}

func TestAcceptedHandBecomesMutedSpeaker(t *testing.T) {
	t.Parallel()
	room := startFixture(t)

	actual := room.loadParticipant(room.addSpeaker())

	assert.Equal(t, api.RoomParticipant{User: actual.User, Role: speakerRole, SpeakerSlot: new(1)}, actual)
	assert.Empty(t, room.loadState().HandQueue)
}

func TestHandQueueIsTheSameForEveryoneAfterJoinAndReconnect(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohost := room.addCohost()
	cohost.leaveRoom()
	third, second, first := room.addListener(), room.addListener().connect(), room.addListener().connect()
	first.raiseHand()
	second.raiseHand()
	third.raiseHand()

	cohost = room.joinAs(cohost.Client).connect()
	first.socket.Conn.Close()
	first.connect().raiseHand()

	for _, viewer := range []*attendee{room.host, cohost, first, second} {
		viewer.applyChangesUntil(func() bool { return len(viewer.state.HandQueue) == 3 })
		assert.Equal(t, []uuid.UUID{first.ID, second.ID, third.ID}, viewer.state.HandQueue)
	}
}

func TestHandLeavesTheQueueWhenLoweredDismissedOrGone(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	lowered, dismissed := room.addListener().raiseHand(), room.addListener().raiseHand()
	gone, waiting := room.addListener().raiseHand(), room.addListener().raiseHand()

	lowered.Delete(room.path + "/me/hand").RequireSuccess()
	room.host.Delete(room.host.getTargetPath(dismissed) + "/hand").RequireSuccess()
	gone.leaveRoom()
	lowered.raiseHand()

	assert.Equal(t, []uuid.UUID{waiting.ID, lowered.ID}, room.loadState().HandQueue)
}

func TestPromotionWithoutRaisedHandIsInvitation(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	for _, role := range []api.RoomRole{speakerRole, cohostRole} {
		invited := room.addListener()

		room.host.setRole(invited, role).RequireSuccess()
		assert.Equal(t, listenerRole, room.loadParticipant(invited).Role)
		assert.Equal(t, &role, room.loadParticipant(invited).InvitedRole)
		invited.Put(room.path+"/me/invitation", nil).RequireSuccess()

		assert.Equal(t, role, room.loadParticipant(invited).Role)
	}
}

func TestDeclinedOrWithdrawnInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	declined, withdrawn := room.addListener(), room.addListener()
	room.host.setRole(declined, speakerRole).RequireSuccess()
	room.host.setRole(withdrawn, speakerRole).RequireSuccess()

	declined.Delete(room.path + "/me/invitation").RequireSuccess()
	room.host.setRole(withdrawn, listenerRole).RequireSuccess()

	declined.Put(room.path+"/me/invitation", nil).RequireError(http.StatusConflict, api.ErrorCodeNoInvitation)
	withdrawn.Put(room.path+"/me/invitation", nil).RequireError(http.StatusConflict, api.ErrorCodeNoInvitation)
}

func TestParticipantWhoLeftCannotBePromoted(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	gone := room.addListener().raiseHand()

	gone.leaveRoom()

	room.host.setRole(gone, speakerRole).RequireError(http.StatusConflict, api.ErrorCodeParticipantLeft)
}

func TestOnlyOneOfTwoConcurrentPromotionsGetsTheLastSlot(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	cohosts := []*attendee{room.addCohost(), room.addCohost()}
	for range 6 {
		room.addSpeaker()
	}
	listeners := []*attendee{room.addListener().raiseHand(), room.addListener().raiseHand()}

	responses := testserver.RunConcurrently(2, func(index int) testserver.Response { return cohosts[index].setRole(listeners[index], speakerRole) })

	slices.SortFunc(responses, func(first, second testserver.Response) int { return first.Status - second.Status })
	responses[0].RequireSuccess()
	responses[1].RequireError(http.StatusConflict, api.ErrorCodeSpeakerLimitReached)
	assert.Equal(t, 10, room.loadRoom().SpeakerCount)
}

func TestInvitationCanBeAcceptedOnlyWhileSlotIsFree(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	invited := room.addListener()
	room.host.setRole(invited, speakerRole).RequireSuccess()
	var lastSpeaker *attendee
	for range 9 {
		lastSpeaker = room.addSpeaker()
	}

	invited.Put(room.path+"/me/invitation", nil).RequireError(http.StatusConflict, api.ErrorCodeSpeakerLimitReached)
	lastSpeaker.Delete(room.path + "/me/speaker-slot").RequireSuccess()
	invited.Put(room.path+"/me/invitation", nil).RequireSuccess()
}

func TestClearingMuteDoesNotOpenTheMicrophone(t *testing.T) {
	t.Parallel()
	room := startFixture(t)
	speaker := room.addSpeaker()
	speaker.Put(room.path+"/me/microphone", nil).RequireSuccess()
	room.host.Put(room.host.getTargetPath(speaker)+"/mute", nil).RequireSuccess()

	room.host.Delete(room.host.getTargetPath(speaker) + "/mute").RequireSuccess()

	assert.False(t, room.loadParticipant(speaker).IsMicrophoneOn)
	speaker.Put(room.path+"/me/microphone", nil).RequireSuccess()
	assert.True(t, room.loadParticipant(speaker).IsMicrophoneOn)
}
