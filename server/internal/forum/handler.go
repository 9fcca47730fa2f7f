package forum

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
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
