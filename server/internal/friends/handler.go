package friends

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's friendship operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListFriendships(ctx context.Context, request api.ListFriendshipsRequestObject) (api.ListFriendshipsResponseObject, error) {
	friendships, err := h.service.ListFriendships(ctx, httpserver.GetUserID(ctx), request.Params.UserIds)
	return api.ListFriendships200JSONResponse{Items: friendships}, err
}

func (h *Handler) ListFriendRequests(ctx context.Context, request api.ListFriendRequestsRequestObject) (api.ListFriendRequestsResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.service.ListRequests(ctx, httpserver.GetUserID(ctx), request.Params.Direction, pageRequest)
	return api.ListFriendRequests200JSONResponse(page), err
}

func (h *Handler) GetFriendRequestCount(ctx context.Context, _ api.GetFriendRequestCountRequestObject) (api.GetFriendRequestCountResponseObject, error) {
	count, err := h.service.CountReceivedRequests(ctx, httpserver.GetUserID(ctx))
	return api.GetFriendRequestCount200JSONResponse{Count: count}, err
}

func (h *Handler) SendFriendRequest(ctx context.Context, request api.SendFriendRequestRequestObject) (api.SendFriendRequestResponseObject, error) {
	friendship, err := h.service.SendRequest(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.SendFriendRequest200JSONResponse(friendship), err
}

func (h *Handler) DeleteFriendRequest(ctx context.Context, request api.DeleteFriendRequestRequestObject) (api.DeleteFriendRequestResponseObject, error) {
	friendship, err := h.service.DeleteRequest(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.DeleteFriendRequest200JSONResponse(friendship), err
}

func (h *Handler) AcceptFriendRequest(ctx context.Context, request api.AcceptFriendRequestRequestObject) (api.AcceptFriendRequestResponseObject, error) {
	friendship, err := h.service.AcceptRequest(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.AcceptFriendRequest200JSONResponse(friendship), err
}

func (h *Handler) RemoveFriend(ctx context.Context, request api.RemoveFriendRequestObject) (api.RemoveFriendResponseObject, error) {
	friendship, err := h.service.RemoveFriend(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.RemoveFriend200JSONResponse(friendship), err
}

func (h *Handler) ListFriendSuggestions(ctx context.Context, _ api.ListFriendSuggestionsRequestObject) (api.ListFriendSuggestionsResponseObject, error) {
	suggestions, err := h.service.ListSuggestions(ctx, httpserver.GetUserID(ctx))
	return api.ListFriendSuggestions200JSONResponse{Items: suggestions}, err
}

func (h *Handler) ListFriends(ctx context.Context, request api.ListFriendsRequestObject) (api.ListFriendsResponseObject, error) {
	page, err := h.service.ListFriends(ctx, httpserver.GetUserID(ctx), request.UserID, pagination.Request(request.Params))
	return api.ListFriends200JSONResponse(page), err
}
