package rooms

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// participant is a row of room_participants. Its methods are the state transitions.
type participant struct {
	UserID         uuid.UUID
	SessionID      uuid.UUID
	Role           api.RoomRole
	InvitedRole    *api.RoomRole
	SpeakerSlot    *int
	SpeakingUntil  *time.Time
	HasSpoken      bool
	MutedByHost    bool
	IsMicrophoneOn bool
	HandOrder      *int64
	HandSubject    string
	// LeaveReason is nil while the user is in the room.
	LeaveReason  *api.RoomLeaveReason
	Removed      bool
	ArrivalOrder int64
	// User is loaded only for the room channel.
	User api.UserSummary
}

func (p *participant) isPresent() bool {
	return p != nil && p.LeaveReason == nil
}

func (p *participant) isPresentWith(sessionID uuid.UUID) bool {
	return p.isPresent() && p.SessionID == sessionID
}

func (p *participant) hasSpeakerSlot() bool {
	return p.SpeakerSlot != nil
}

func (p *participant) hasRaisedHand() bool {
	return p != nil && p.HandOrder != nil
}

func (p *participant) takeSpeakerSlot(role api.RoomRole, slot int) {
	p.Role, p.SpeakerSlot, p.InvitedRole, p.HasSpoken = role, &slot, nil, true
	p.lowerHand()
}

func (p *participant) becomeListener() {
	p.Role, p.InvitedRole = api.RoomRoleListener, nil
	p.SpeakerSlot, p.SpeakingUntil, p.IsMicrophoneOn = nil, nil, false
}

func (p *participant) lowerHand() {
	p.HandOrder, p.HandSubject = nil, ""
}

// leaveRoom frees the slot and the hand. The host and co-hosts keep their role for their return.
func (p *participant) leaveRoom(reason api.RoomLeaveReason) {
	role := p.Role
	p.becomeListener()
	p.lowerHand()
	p.LeaveReason = &reason
	if role != api.RoomRoleSpeaker {
		p.Role = role
	}
}

func (p *participant) convertToAPI() api.RoomParticipant {
	return api.RoomParticipant{
		User:           p.User,
		Role:           p.Role,
		SpeakerSlot:    p.SpeakerSlot,
		HandRaised:     p.hasRaisedHand(),
		MutedByHost:    p.MutedByHost,
		IsMicrophoneOn: p.IsMicrophoneOn,
		InvitedRole:    p.InvitedRole,
		SpeakingUntil:  p.SpeakingUntil,
	}
}

// sortHandQueue orders raised hands by age. During call-ins, those who have not spoken go first.
func sortHandQueue(queue []*participant, hasCallIns bool) {
	slices.SortFunc(queue, func(first, second *participant) int {
		if hasCallIns && first.HasSpoken != second.HasSpoken {
			if first.HasSpoken {
				return 1
			}
			return -1
		}
		return cmp.Compare(*first.HandOrder, *second.HandOrder)
	})
}
