package notifications

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's notification operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.service.ListNotifications(ctx, httpserver.GetUserID(ctx), pagination.Request(request.Params))
	return api.ListNotifications200JSONResponse(page), err
}

func (h *Handler) GetUnreadNotificationCount(ctx context.Context, _ api.GetUnreadNotificationCountRequestObject) (api.GetUnreadNotificationCountResponseObject, error) {
	count, err := countUnread(ctx, h.service.db, httpserver.GetUserID(ctx))
	return api.GetUnreadNotificationCount200JSONResponse{Count: count}, err
}

func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.service.MarkRead(ctx, httpserver.GetUserID(ctx), request.NotificationID)
}

func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, h.service.MarkAllRead(ctx, httpserver.GetUserID(ctx))
}

func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	categories, err := getMutedCategories(ctx, h.service.db, httpserver.GetUserID(ctx))
	return api.GetNotificationSettings200JSONResponse{MutedCategories: categories}, err
}

func (h *Handler) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	return api.UpdateNotificationSettings204Response{}, h.service.UpdateSettings(ctx, httpserver.GetUserID(ctx), *request.Body)
}
