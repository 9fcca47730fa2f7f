package moderation

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's reporting and moderation operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.service.CreateReport(ctx, httpserver.GetUserID(ctx), *request.Body)
}

func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := h.service.ListQueue(ctx, httpserver.GetUserID(ctx), request.Params.Reason, pageRequest)
	return api.ListModerationQueue200JSONResponse(page), err
}

func (h *Handler) GetReportDetail(ctx context.Context, request api.GetReportDetailRequestObject) (api.GetReportDetailResponseObject, error) {
	detail, err := h.service.GetReportDetail(ctx, httpserver.GetUserID(ctx), request.ReportID)
	return api.GetReportDetail200JSONResponse(detail), err
}

func (h *Handler) DecideReport(ctx context.Context, request api.DecideReportRequestObject) (api.DecideReportResponseObject, error) {
	return api.DecideReport204Response{}, h.service.DecideReport(ctx, httpserver.GetUserID(ctx), request.ReportID, *request.Body)
}

func (h *Handler) ListModerationActions(ctx context.Context, request api.ListModerationActionsRequestObject) (api.ListModerationActionsResponseObject, error) {
	page, err := listActions(ctx, h.service.db, pagination.Request(request.Params))
	return api.ListModerationActions200JSONResponse(page), err
}

func (h *Handler) ListSuspensions(ctx context.Context, request api.ListSuspensionsRequestObject) (api.ListSuspensionsResponseObject, error) {
	page, err := listSuspensions(ctx, h.service.db, pagination.Request(request.Params))
	return api.ListSuspensions200JSONResponse(page), err
}

func (h *Handler) LiftSuspension(ctx context.Context, request api.LiftSuspensionRequestObject) (api.LiftSuspensionResponseObject, error) {
	return api.LiftSuspension204Response{}, h.service.LiftSuspension(ctx, httpserver.GetUserID(ctx), request.UserID)
}
