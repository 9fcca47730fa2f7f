package blocking

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's blocking operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := h.service.ListBlockedUsers(ctx, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListBlockedUsers200JSONResponse(page), err
}

func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	return api.BlockUser204Response{}, h.service.BlockUser(ctx, httpserver.GetUserID(ctx), request.UserID)
}

func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.service.UnblockUser(ctx, httpserver.GetUserID(ctx), request.UserID)
}
