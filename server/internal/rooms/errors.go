package rooms

import (
	"fmt"
	"net/http"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

var (
	errRoomNotFound        = apierror.NotFound("room")
	errParticipantNotFound = apierror.NotFound("participant")
	errChatMessageNotFound = apierror.NotFound("chat message")

	errScheduleTooSoon  = apierror.BadRequest(api.ErrorCodeScheduleTooSoon, "scheduledAt must be at least 10 minutes ahead")
	errScheduleTooLate  = apierror.BadRequest(api.ErrorCodeScheduleTooLate, "scheduledAt must be at most a year ahead")
	errTooManyRooms     = apierror.Conflict(api.ErrorCodeTooManyRooms, fmt.Sprintf("the user hosts %d live or scheduled rooms", maxOpenRoomsPerHost))
	errTopicHasLiveRoom = apierror.Conflict(api.ErrorCodeTopicHasLiveRoom, "the topic already has a live room")

	errRoomNotStarted     = apierror.Conflict(api.ErrorCodeRoomNotStarted, "the room is scheduled")
	errRoomAlreadyStarted = apierror.Conflict(api.ErrorCodeRoomAlreadyStarted, "the room is no longer scheduled")
	errRoomEnded          = apierror.Conflict(api.ErrorCodeRoomEnded, "the room has ended")
	errRoomFull           = apierror.Conflict(api.ErrorCodeRoomFull, fmt.Sprintf("the room is at its limit of %d participants", maxParticipants))

	errRemovedFromRoom = apierror.New(http.StatusForbidden, api.ErrorCodeRemovedFromRoom, "the user was removed from the room")
	errNotInRoom       = apierror.New(http.StatusForbidden, api.ErrorCodeNotInRoom, "this session is not in the room")
	errMutedByHost     = apierror.New(http.StatusForbidden, api.ErrorCodeMutedByHost, "the host has not cleared the user's mute")

	errParticipantLeft     = apierror.Conflict(api.ErrorCodeParticipantLeft, "the participant has left the room")
	errSpeakerLimitReached = apierror.Conflict(api.ErrorCodeSpeakerLimitReached, fmt.Sprintf("the room is at its limit of %d speakers", maxSpeakers))
	errNoInvitation        = apierror.Conflict(api.ErrorCodeNoInvitation, "the user has no invitation")

	errCallInsOff     = apierror.Conflict(api.ErrorCodeCallInsOff, "timed call-ins are off")
	errHandQueueEmpty = apierror.Conflict(api.ErrorCodeHandQueueEmpty, "no hand is raised")
	errNoCaller       = apierror.Conflict(api.ErrorCodeNoCaller, "no timed call-in is running")

	errAudioUnavailable = apierror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the audio relay is overloaded")
)
