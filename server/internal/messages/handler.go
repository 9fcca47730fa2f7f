package messages

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's conversation and message operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	page, err := listConversations(ctx, h.service.db, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListConversations200JSONResponse(page), err
}

func (h *Handler) GetUnreadMessageCount(ctx context.Context, _ api.GetUnreadMessageCountRequestObject) (api.GetUnreadMessageCountResponseObject, error) {
	count, err := countUnreadMessages(ctx, h.service.db, httpserver.GetUserID(ctx))
	return api.GetUnreadMessageCount200JSONResponse{Count: count}, err
}

func (h *Handler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := h.service.GetThread(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.GetThread200JSONResponse(thread), err
}

func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.service.ListMessages(ctx, httpserver.GetUserID(ctx), request.UserID, pagination.Request(request.Params))
	return api.ListMessages200JSONResponse(page), err
}

func (h *Handler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.service.SendMessage(ctx, httpserver.GetUserID(ctx), request.UserID, *request.Body)
	return api.SendMessage201JSONResponse(message), err
}

func (h *Handler) MarkConversationRead(ctx context.Context, request api.MarkConversationReadRequestObject) (api.MarkConversationReadResponseObject, error) {
	return api.MarkConversationRead204Response{}, h.service.MarkRead(ctx, httpserver.GetUserID(ctx), request.UserID, request.Body.SequenceNumber)
}

func (h *Handler) EditMessage(ctx context.Context, request api.EditMessageRequestObject) (api.EditMessageResponseObject, error) {
	message, err := h.service.EditMessage(ctx, httpserver.GetUserID(ctx), request.MessageID, request.Body.Text)
	return api.EditMessage200JSONResponse(message), err
}

func (h *Handler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	message, err := h.service.DeleteMessage(ctx, httpserver.GetUserID(ctx), request.MessageID)
	return api.DeleteMessage200JSONResponse(message), err
}
