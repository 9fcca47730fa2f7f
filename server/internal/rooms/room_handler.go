package rooms

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's room operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListRooms(ctx context.Context, request api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	page, err := listRooms(ctx, h.service.db, httpserver.GetUserID(ctx), request.Params)
	return api.ListRooms200JSONResponse(page), err
}

func (h *Handler) CreateRoom(ctx context.Context, request api.CreateRoomRequestObject) (api.CreateRoomResponseObject, error) {
	room, err := h.service.CreateRoom(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CreateRoom201JSONResponse(room), err
}

func (h *Handler) GetRoom(ctx context.Context, request api.GetRoomRequestObject) (api.GetRoomResponseObject, error) {
	room, err := h.service.GetRoom(ctx, httpserver.GetUserID(ctx), request.RoomID)
	return api.GetRoom200JSONResponse(room), err
}

func (h *Handler) StartRoom(ctx context.Context, request api.StartRoomRequestObject) (api.StartRoomResponseObject, error) {
	room, err := h.service.StartRoom(ctx, httpserver.GetUserID(ctx), request.RoomID)
	return api.StartRoom200JSONResponse(room), err
}

func (h *Handler) EndRoom(ctx context.Context, request api.EndRoomRequestObject) (api.EndRoomResponseObject, error) {
	return api.EndRoom204Response{}, h.service.EndRoom(ctx, httpserver.GetUserID(ctx), request.RoomID)
}

func (h *Handler) DeleteRoom(ctx context.Context, request api.DeleteRoomRequestObject) (api.DeleteRoomResponseObject, error) {
	return api.DeleteRoom204Response{}, h.service.DeleteRoom(ctx, httpserver.GetUserID(ctx), request.RoomID)
}

func (h *Handler) SetRoomReminder(ctx context.Context, request api.SetRoomReminderRequestObject) (api.SetRoomReminderResponseObject, error) {
	return api.SetRoomReminder204Response{}, h.service.SetReminder(ctx, httpserver.GetUserID(ctx), request.RoomID)
}

func (h *Handler) DeleteRoomReminder(ctx context.Context, request api.DeleteRoomReminderRequestObject) (api.DeleteRoomReminderResponseObject, error) {
	return api.DeleteRoomReminder204Response{}, h.service.DeleteReminder(ctx, httpserver.GetUserID(ctx), request.RoomID)
}

func (h *Handler) ListRoomChatMessages(ctx context.Context, request api.ListRoomChatMessagesRequestObject) (api.ListRoomChatMessagesResponseObject, error) {
	messages, err := h.service.ListChatMessages(ctx, httpserver.GetSession(ctx), request.RoomID)
	return api.ListRoomChatMessages200JSONResponse{Items: messages}, err
}

func (h *Handler) SendRoomChatMessage(ctx context.Context, request api.SendRoomChatMessageRequestObject) (api.SendRoomChatMessageResponseObject, error) {
	message, err := h.service.SendChatMessage(ctx, httpserver.GetSession(ctx), request.RoomID, *request.Body)
	return api.SendRoomChatMessage201JSONResponse(message), err
}

func (h *Handler) DeleteRoomChatMessage(ctx context.Context, request api.DeleteRoomChatMessageRequestObject) (api.DeleteRoomChatMessageResponseObject, error) {
	return api.DeleteRoomChatMessage204Response{}, h.service.DeleteChatMessage(ctx, httpserver.GetSession(ctx), request.RoomID, request.MessageID)
}
