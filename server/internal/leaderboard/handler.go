package leaderboard

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's leaderboard operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	leaderboard, err := h.service.GetLeaderboard(ctx, httpserver.GetUserID(ctx), request.Params.Period)
	return api.GetLeaderboard200JSONResponse(leaderboard), err
}
