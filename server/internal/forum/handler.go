package forum

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's forum operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListCategories(ctx context.Context, _ api.ListCategoriesRequestObject) (api.ListCategoriesResponseObject, error) {
	categories, err := ListCategories(ctx, h.service.db, httpserver.GetUserID(ctx))
	return api.ListCategories200JSONResponse{Items: categories}, err
}

func (h *Handler) ListTopics(ctx context.Context, request api.ListTopicsRequestObject) (api.ListTopicsResponseObject, error) {
	page, err := h.service.ListTopics(ctx, httpserver.GetUserID(ctx), request.CategoryID, pagination.Request(request.Params))
	return api.ListTopics200JSONResponse(page), err
}

func (h *Handler) CreateTopic(ctx context.Context, request api.CreateTopicRequestObject) (api.CreateTopicResponseObject, error) {
	topic, err := h.service.CreateTopic(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CreateTopic201JSONResponse(topic), err
}

func (h *Handler) GetTopic(ctx context.Context, request api.GetTopicRequestObject) (api.GetTopicResponseObject, error) {
	topic, err := getTopic(ctx, h.service.db, httpserver.GetUserID(ctx), request.TopicID)
	return api.GetTopic200JSONResponse(topic), err
}

func (h *Handler) UpdateTopic(ctx context.Context, request api.UpdateTopicRequestObject) (api.UpdateTopicResponseObject, error) {
	topic, err := h.service.UpdateTopic(ctx, httpserver.GetUserID(ctx), request.TopicID, *request.Body)
	return api.UpdateTopic200JSONResponse(topic), err
}

func (h *Handler) DeleteTopic(ctx context.Context, request api.DeleteTopicRequestObject) (api.DeleteTopicResponseObject, error) {
	return api.DeleteTopic204Response{}, h.service.DeleteTopic(ctx, httpserver.GetUserID(ctx), request.TopicID)
}

func (h *Handler) UpvoteTopic(ctx context.Context, request api.UpvoteTopicRequestObject) (api.UpvoteTopicResponseObject, error) {
	state, err := h.service.SetUpvote(ctx, httpserver.GetUserID(ctx), topicPosts, request.TopicID, true)
	return api.UpvoteTopic200JSONResponse(state), err
}

func (h *Handler) WithdrawTopicUpvote(ctx context.Context, request api.WithdrawTopicUpvoteRequestObject) (api.WithdrawTopicUpvoteResponseObject, error) {
	state, err := h.service.SetUpvote(ctx, httpserver.GetUserID(ctx), topicPosts, request.TopicID, false)
	return api.WithdrawTopicUpvote200JSONResponse(state), err
}

func (h *Handler) VoteInPoll(ctx context.Context, request api.VoteInPollRequestObject) (api.VoteInPollResponseObject, error) {
	poll, err := h.service.Vote(ctx, httpserver.GetUserID(ctx), request.TopicID, request.Body.OptionIds)
	return api.VoteInPoll200JSONResponse(poll), err
}

func (h *Handler) MuteTopic(ctx context.Context, request api.MuteTopicRequestObject) (api.MuteTopicResponseObject, error) {
	return api.MuteTopic204Response{}, h.service.SetMuted(ctx, httpserver.GetUserID(ctx), request.TopicID, true)
}

func (h *Handler) UnmuteTopic(ctx context.Context, request api.UnmuteTopicRequestObject) (api.UnmuteTopicResponseObject, error) {
	return api.UnmuteTopic204Response{}, h.service.SetMuted(ctx, httpserver.GetUserID(ctx), request.TopicID, false)
}

func (h *Handler) MarkTopicRead(ctx context.Context, request api.MarkTopicReadRequestObject) (api.MarkTopicReadResponseObject, error) {
	return api.MarkTopicRead204Response{}, h.service.MarkRead(ctx, httpserver.GetUserID(ctx), request.TopicID, request.Body.Sequence)
}

func (h *Handler) GetTopicHighlights(ctx context.Context, request api.GetTopicHighlightsRequestObject) (api.GetTopicHighlightsResponseObject, error) {
	highlights, err := h.service.GetHighlights(ctx, httpserver.GetUserID(ctx), request.TopicID)
	return api.GetTopicHighlights200JSONResponse(highlights), err
}

func (h *Handler) ListReplies(ctx context.Context, request api.ListRepliesRequestObject) (api.ListRepliesResponseObject, error) {
	page, err := h.service.ListReplies(ctx, httpserver.GetUserID(ctx), request.TopicID, request.Params)
	return api.ListReplies200JSONResponse(page), err
}

func (h *Handler) CountNewReplies(ctx context.Context, request api.CountNewRepliesRequestObject) (api.CountNewRepliesResponseObject, error) {
	count, err := countRepliesAfter(ctx, h.service.db, httpserver.GetUserID(ctx), request.TopicID, request.Params.After)
	return api.CountNewReplies200JSONResponse{Count: count}, err
}

func (h *Handler) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	reply, err := h.service.CreateReply(ctx, httpserver.GetUserID(ctx), request.TopicID, *request.Body)
	return api.CreateReply201JSONResponse(reply), err
}

func (h *Handler) UpdateReply(ctx context.Context, request api.UpdateReplyRequestObject) (api.UpdateReplyResponseObject, error) {
	reply, err := h.service.UpdateReply(ctx, httpserver.GetUserID(ctx), request.ReplyID, request.Body.Body)
	return api.UpdateReply200JSONResponse(reply), err
}

func (h *Handler) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	return api.DeleteReply204Response{}, h.service.DeleteReply(ctx, httpserver.GetUserID(ctx), request.ReplyID)
}

func (h *Handler) UpvoteReply(ctx context.Context, request api.UpvoteReplyRequestObject) (api.UpvoteReplyResponseObject, error) {
	state, err := h.service.SetUpvote(ctx, httpserver.GetUserID(ctx), replyPosts, request.ReplyID, true)
	return api.UpvoteReply200JSONResponse(state), err
}

func (h *Handler) WithdrawReplyUpvote(ctx context.Context, request api.WithdrawReplyUpvoteRequestObject) (api.WithdrawReplyUpvoteResponseObject, error) {
	state, err := h.service.SetUpvote(ctx, httpserver.GetUserID(ctx), replyPosts, request.ReplyID, false)
	return api.WithdrawReplyUpvote200JSONResponse(state), err
}
