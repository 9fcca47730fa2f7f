package giftcodes

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's gift code operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) RedeemGiftCode(ctx context.Context, request api.RedeemGiftCodeRequestObject) (api.RedeemGiftCodeResponseObject, error) {
	reward, err := h.service.RedeemCode(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.RedeemGiftCode201JSONResponse(reward), err
}
