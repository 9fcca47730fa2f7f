package feed

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's feed, post, like and comment operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListFeed(ctx context.Context, request api.ListFeedRequestObject) (api.ListFeedResponseObject, error) {
	page, err := h.service.ListFeed(ctx, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListFeed200JSONResponse(page), err
}

func (h *Handler) ListTimeline(ctx context.Context, request api.ListTimelineRequestObject) (api.ListTimelineResponseObject, error) {
	page, err := h.service.ListTimeline(ctx, httpserver.GetUserID(ctx), request.UserID, pagination.Request(request.Params))
	return api.ListTimeline200JSONResponse(page), err
}

func (h *Handler) CreatePhotoPost(ctx context.Context, request api.CreatePhotoPostRequestObject) (api.CreatePhotoPostResponseObject, error) {
	post, err := h.service.CreatePhotoPost(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CreatePhotoPost200JSONResponse(post), err
}

func (h *Handler) GetPhotoPost(ctx context.Context, request api.GetPhotoPostRequestObject) (api.GetPhotoPostResponseObject, error) {
	post, err := h.service.GetPhotoPost(ctx, httpserver.GetUserID(ctx), request.FeedItemID)
	return api.GetPhotoPost200JSONResponse(post), err
}

func (h *Handler) DeletePhotoPost(ctx context.Context, request api.DeletePhotoPostRequestObject) (api.DeletePhotoPostResponseObject, error) {
	return api.DeletePhotoPost204Response{}, h.service.DeletePhotoPost(ctx, httpserver.GetUserID(ctx), request.FeedItemID)
}

func (h *Handler) AddLike(ctx context.Context, request api.AddLikeRequestObject) (api.AddLikeResponseObject, error) {
	state, err := h.service.AddLike(ctx, httpserver.GetUserID(ctx), request.FeedItemID)
	return api.AddLike200JSONResponse(state), err
}

func (h *Handler) RemoveLike(ctx context.Context, request api.RemoveLikeRequestObject) (api.RemoveLikeResponseObject, error) {
	state, err := h.service.RemoveLike(ctx, httpserver.GetUserID(ctx), request.FeedItemID)
	return api.RemoveLike200JSONResponse(state), err
}

func (h *Handler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	page, err := h.service.ListComments(ctx, httpserver.GetUserID(ctx), request.FeedItemID, pagination.Request(request.Params))
	return api.ListComments200JSONResponse(page), err
}

func (h *Handler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	created, err := h.service.CreateComment(ctx, httpserver.GetUserID(ctx), request.FeedItemID, *request.Body)
	return api.CreateComment200JSONResponse(created), err
}

func (h *Handler) DeleteComment(ctx context.Context, request api.DeleteCommentRequestObject) (api.DeleteCommentResponseObject, error) {
	count, err := h.service.DeleteComment(ctx, httpserver.GetUserID(ctx), request.FeedItemID, request.CommentID)
	return api.DeleteComment200JSONResponse{CommentCount: count}, err
}
