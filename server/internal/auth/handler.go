package auth

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's sign-in operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	delivery, err := h.service.RequestCode(ctx, *request.Body)
	return api.RequestCode200JSONResponse(delivery), err
}

func (h *Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := h.service.VerifyCode(ctx, *request.Body)
	if session == nil {
		return api.VerifyCode204Response{}, err
	}
	return api.VerifyCode200JSONResponse(*session), err
}

func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.SignOut(ctx, httpserver.GetSession(ctx))
}
