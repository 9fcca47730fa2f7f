package rooms

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

func (h *Handler) JoinRoom(ctx context.Context, request api.JoinRoomRequestObject) (api.JoinRoomResponseObject, error) {
	admission, err := h.service.JoinRoom(ctx, httpserver.GetSession(ctx), request.RoomID)
	return api.JoinRoom200JSONResponse(admission), err
}

func (h *Handler) LeaveRoom(ctx context.Context, request api.LeaveRoomRequestObject) (api.LeaveRoomResponseObject, error) {
	return api.LeaveRoom204Response{}, h.service.LeaveRoom(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) RaiseHand(ctx context.Context, request api.RaiseHandRequestObject) (api.RaiseHandResponseObject, error) {
	return api.RaiseHand204Response{}, h.service.RaiseHand(ctx, httpserver.GetSession(ctx), request.RoomID, *request.Body)
}

func (h *Handler) LowerHand(ctx context.Context, request api.LowerHandRequestObject) (api.LowerHandResponseObject, error) {
	return api.LowerHand204Response{}, h.service.LowerHand(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) AcceptRoomInvitation(ctx context.Context, request api.AcceptRoomInvitationRequestObject) (api.AcceptRoomInvitationResponseObject, error) {
	return api.AcceptRoomInvitation204Response{}, h.service.AcceptInvitation(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) DeclineRoomInvitation(ctx context.Context, request api.DeclineRoomInvitationRequestObject) (api.DeclineRoomInvitationResponseObject, error) {
	return api.DeclineRoomInvitation204Response{}, h.service.DeclineInvitation(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) ReleaseSpeakerSlot(ctx context.Context, request api.ReleaseSpeakerSlotRequestObject) (api.ReleaseSpeakerSlotResponseObject, error) {
	return api.ReleaseSpeakerSlot204Response{}, h.service.ReleaseSpeakerSlot(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) OpenMicrophone(ctx context.Context, request api.OpenMicrophoneRequestObject) (api.OpenMicrophoneResponseObject, error) {
	return api.OpenMicrophone204Response{}, h.service.OpenMicrophone(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) CloseMicrophone(ctx context.Context, request api.CloseMicrophoneRequestObject) (api.CloseMicrophoneResponseObject, error) {
	return api.CloseMicrophone204Response{}, h.service.CloseMicrophone(ctx, httpserver.GetSession(ctx), request.RoomID)
}

func (h *Handler) SetRoomParticipantRole(ctx context.Context, request api.SetRoomParticipantRoleRequestObject) (api.SetRoomParticipantRoleResponseObject, error) {
	role := api.RoomRole(request.Body.Role)
	return api.SetRoomParticipantRole204Response{}, h.service.SetRole(ctx, httpserver.GetSession(ctx), request.RoomID, request.UserID, role)
}

func (h *Handler) MuteRoomParticipant(ctx context.Context, request api.MuteRoomParticipantRequestObject) (api.MuteRoomParticipantResponseObject, error) {
	return api.MuteRoomParticipant204Response{}, h.service.Mute(ctx, httpserver.GetSession(ctx), request.RoomID, request.UserID)
}

func (h *Handler) ClearRoomParticipantMute(ctx context.Context, request api.ClearRoomParticipantMuteRequestObject) (api.ClearRoomParticipantMuteResponseObject, error) {
	return api.ClearRoomParticipantMute204Response{}, h.service.ClearMute(ctx, httpserver.GetSession(ctx), request.RoomID, request.UserID)
}

func (h *Handler) RemoveRoomParticipant(ctx context.Context, request api.RemoveRoomParticipantRequestObject) (api.RemoveRoomParticipantResponseObject, error) {
	return api.RemoveRoomParticipant204Response{}, h.service.RemoveParticipant(ctx, httpserver.GetSession(ctx), request.RoomID, request.UserID)
}

func (h *Handler) DismissRaisedHand(ctx context.Context, request api.DismissRaisedHandRequestObject) (api.DismissRaisedHandResponseObject, error) {
	return api.DismissRaisedHand204Response{}, h.service.DismissHand(ctx, httpserver.GetSession(ctx), request.RoomID, request.UserID)
}

func (h *Handler) ListRaisedHands(ctx context.Context, request api.ListRaisedHandsRequestObject) (api.ListRaisedHandsResponseObject, error) {
	hands, err := h.service.ListRaisedHands(ctx, httpserver.GetSession(ctx), request.RoomID)
	return api.ListRaisedHands200JSONResponse{Items: hands}, err
}

func (h *Handler) EnableCallIns(ctx context.Context, request api.EnableCallInsRequestObject) (api.EnableCallInsResponseObject, error) {
	return api.EnableCallIns204Response{}, h.service.SetCallInSeconds(ctx, httpserver.GetSession(ctx), request.RoomID, &request.Body.Seconds)
}

func (h *Handler) DisableCallIns(ctx context.Context, request api.DisableCallInsRequestObject) (api.DisableCallInsResponseObject, error) {
	return api.DisableCallIns204Response{}, h.service.SetCallInSeconds(ctx, httpserver.GetSession(ctx), request.RoomID, nil)
}

func (h *Handler) StartNextCallIn(ctx context.Context, request api.StartNextCallInRequestObject) (api.StartNextCallInResponseObject, error) {
	return api.StartNextCallIn204Response{}, h.service.StartNextCallIn(ctx, httpserver.GetSession(ctx), request.RoomID, request.Body.RequestID)
}

func (h *Handler) ExtendCallIn(ctx context.Context, request api.ExtendCallInRequestObject) (api.ExtendCallInResponseObject, error) {
	return api.ExtendCallIn204Response{}, h.service.ExtendCallIn(ctx, httpserver.GetSession(ctx), request.RoomID, request.Body.RequestID)
}
