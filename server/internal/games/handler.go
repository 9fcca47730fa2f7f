package games

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's game operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetGameLobby(ctx context.Context, _ api.GetGameLobbyRequestObject) (api.GetGameLobbyResponseObject, error) {
	lobby, err := h.service.GetLobby(ctx, httpserver.GetUserID(ctx))
	return api.GetGameLobby200JSONResponse(lobby), err
}

func (h *Handler) JoinGameQueue(ctx context.Context, request api.JoinGameQueueRequestObject) (api.JoinGameQueueResponseObject, error) {
	status, err := h.service.JoinQueue(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.JoinGameQueue200JSONResponse(status), err
}

func (h *Handler) LeaveGameQueue(ctx context.Context, _ api.LeaveGameQueueRequestObject) (api.LeaveGameQueueResponseObject, error) {
	return api.LeaveGameQueue204Response{}, h.service.LeaveQueue(ctx, httpserver.GetUserID(ctx))
}

func (h *Handler) CreateGameChallenge(ctx context.Context, request api.CreateGameChallengeRequestObject) (api.CreateGameChallengeResponseObject, error) {
	game, err := h.service.CreateChallenge(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CreateGameChallenge201JSONResponse(game), err
}

func (h *Handler) GetGame(ctx context.Context, request api.GetGameRequestObject) (api.GetGameResponseObject, error) {
	game, err := h.service.GetGame(ctx, httpserver.GetUserID(ctx), request.GameID)
	return api.GetGame200JSONResponse(game), err
}

func (h *Handler) AcceptGameChallenge(ctx context.Context, request api.AcceptGameChallengeRequestObject) (api.AcceptGameChallengeResponseObject, error) {
	game, err := h.service.AcceptChallenge(ctx, httpserver.GetUserID(ctx), request.GameID, request.Body.Version)
	return api.AcceptGameChallenge200JSONResponse(game), err
}

func (h *Handler) DeclineGameChallenge(ctx context.Context, request api.DeclineGameChallengeRequestObject) (api.DeclineGameChallengeResponseObject, error) {
	game, err := h.service.DeclineChallenge(ctx, httpserver.GetUserID(ctx), request.GameID, request.Body.Version)
	return api.DeclineGameChallenge200JSONResponse(game), err
}

func (h *Handler) CancelGameChallenge(ctx context.Context, request api.CancelGameChallengeRequestObject) (api.CancelGameChallengeResponseObject, error) {
	game, err := h.service.CancelChallenge(ctx, httpserver.GetUserID(ctx), request.GameID, request.Body.Version)
	return api.CancelGameChallenge200JSONResponse(game), err
}

func (h *Handler) PlayGameMove(ctx context.Context, request api.PlayGameMoveRequestObject) (api.PlayGameMoveResponseObject, error) {
	game, err := h.service.PlayMove(ctx, httpserver.GetUserID(ctx), request.GameID, *request.Body)
	return api.PlayGameMove200JSONResponse(game), err
}

func (h *Handler) ResignGame(ctx context.Context, request api.ResignGameRequestObject) (api.ResignGameResponseObject, error) {
	game, err := h.service.Resign(ctx, httpserver.GetUserID(ctx), request.GameID, request.Body.Version)
	return api.ResignGame200JSONResponse(game), err
}
