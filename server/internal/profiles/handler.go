package profiles

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
	"floodlight/internal/points"
)

// Handler implements the contract's profile operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) GetProfile(ctx context.Context, request api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := h.service.GetProfile(ctx, httpserver.GetUserID(ctx), request.UserID)
	return api.GetProfile200JSONResponse(profile), err
}

func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	account, err := h.service.UpdateProfile(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(account), err
}

func (h *Handler) RecordProfileVisit(ctx context.Context, request api.RecordProfileVisitRequestObject) (api.RecordProfileVisitResponseObject, error) {
	return api.RecordProfileVisit204Response{}, h.service.RecordVisit(ctx, httpserver.GetUserID(ctx), request.UserID)
}

func (h *Handler) ListProfileVisits(ctx context.Context, request api.ListProfileVisitsRequestObject) (api.ListProfileVisitsResponseObject, error) {
	page, err := h.service.ListVisits(ctx, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListProfileVisits200JSONResponse(page), err
}

func (h *Handler) MarkProfileVisitsSeen(ctx context.Context, request api.MarkProfileVisitsSeenRequestObject) (api.MarkProfileVisitsSeenResponseObject, error) {
	return api.MarkProfileVisitsSeen204Response{}, h.service.MarkVisitsSeen(ctx, httpserver.GetUserID(ctx), request.Body.SeenUntil)
}

func (h *Handler) ListPointEntries(ctx context.Context, request api.ListPointEntriesRequestObject) (api.ListPointEntriesResponseObject, error) {
	page, err := points.ListEntries(ctx, h.service.db, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListPointEntries200JSONResponse(page), err
}

func (h *Handler) GetRankRules(context.Context, api.GetRankRulesRequestObject) (api.GetRankRulesResponseObject, error) {
	return api.GetRankRules200JSONResponse(points.GetRankRules()), nil
}
