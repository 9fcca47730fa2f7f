package rooms

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// roster is a channel worker's copy of a room's state. It includes those who have left, for the reason.
type roster struct {
	roomID       uuid.UUID
	state        channelState
	participants map[uuid.UUID]*participant
}

// applyChanges updates the roster and returns the message that does the same for a client.
func (r *roster) applyChanges(state channelState, changed []*participant) api.RoomChangedMessage {
	message := api.RoomChangedMessage{
		Type:            api.RoomChangedMessageTypeRoomChanged,
		RoomID:          r.roomID,
		PreviousVersion: r.state.Version,
		Version:         state.Version,
		Status:          state.RoomStatus,
		Participants:    []api.RoomParticipant{},
		LeftUserIds:     []uuid.UUID{},
	}
	isQueueAffected := (state.CallInSeconds == nil) != (r.state.CallInSeconds == nil)
	r.state = state
	for _, current := range changed {
		previous := r.participants[current.UserID]
		r.participants[current.UserID] = current
		isQueueAffected = isQueueAffected || previous.hasRaisedHand() || current.hasRaisedHand()
		if current.isPresent() {
			message.Participants = append(message.Participants, current.convertToAPI())
		} else if previous.isPresent() {
			message.LeftUserIds = append(message.LeftUserIds, current.UserID)
		}
	}
	if isQueueAffected {
		message.HandQueue = new(r.listHandQueue())
	}
	return message
}

func (r *roster) createSnapshot(activeSpeakerIDs []uuid.UUID) api.RoomSnapshotMessage {
	present := r.filterParticipants((*participant).isPresent)
	slices.SortFunc(present, func(first, second *participant) int { return cmp.Compare(first.ArrivalOrder, second.ArrivalOrder) })
	participants := make([]api.RoomParticipant, len(present))
	for index, current := range present {
		participants[index] = current.convertToAPI()
	}
	return api.RoomSnapshotMessage{
		Type:             api.RoomSnapshotMessageTypeRoomSnapshot,
		RoomID:           r.roomID,
		Version:          r.state.Version,
		Status:           r.state.RoomStatus,
		Participants:     participants,
		HandQueue:        r.listHandQueue(),
		ActiveSpeakerIds: activeSpeakerIDs,
	}
}

// findLeaveReason returns why a session is not in the room, or nil if it is.
func (r *roster) findLeaveReason(userID, sessionID uuid.UUID) *api.RoomLeaveReason {
	current := r.participants[userID]
	switch {
	case current.isPresentWith(sessionID):
		return nil
	case current == nil:
		return new(api.RoomLeaveReasonLeft)
	case current.SessionID != sessionID && !current.Removed:
		return new(api.RoomLeaveReasonReplaced)
	default:
		return current.LeaveReason
	}
}

func (r *roster) listHandQueue() []uuid.UUID {
	queue := r.filterParticipants((*participant).hasRaisedHand)
	sortHandQueue(queue, r.state.CallInSeconds != nil)
	userIDs := make([]uuid.UUID, len(queue))
	for index, waiting := range queue {
		userIDs[index] = waiting.UserID
	}
	return userIDs
}

func (r *roster) filterParticipants(isSelected func(*participant) bool) []*participant {
	var selected []*participant
	for _, current := range r.participants {
		if isSelected(current) {
			selected = append(selected, current)
		}
	}
	return selected
}
