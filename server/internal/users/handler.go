package users

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's user operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := GetAccount(ctx, h.service.db, httpserver.GetUserID(ctx))
	return api.GetAccount200JSONResponse(account), err
}

func (h *Handler) CompleteProfileSetup(ctx context.Context, request api.CompleteProfileSetupRequestObject) (api.CompleteProfileSetupResponseObject, error) {
	account, err := h.service.CompleteSetup(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CompleteProfileSetup200JSONResponse(account), err
}

func (h *Handler) GetUsernameAvailability(ctx context.Context, request api.GetUsernameAvailabilityRequestObject) (api.GetUsernameAvailabilityResponseObject, error) {
	availability, err := h.service.GetUsernameAvailability(ctx, httpserver.GetUserID(ctx), request.Params.Username)
	return api.GetUsernameAvailability200JSONResponse(availability), err
}

func (h *Handler) SearchUsers(ctx context.Context, request api.SearchUsersRequestObject) (api.SearchUsersResponseObject, error) {
	limit := pagination.Request{Limit: request.Params.Limit}.GetLimit()
	found, err := h.service.SearchUsers(ctx, httpserver.GetUserID(ctx), request.Params.Query, limit)
	return api.SearchUsers200JSONResponse{Items: found}, err
}
