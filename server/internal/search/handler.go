package search

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's search operation.
type Handler struct {
	db *database.DB
}

// NewHandler returns a Handler.
func NewHandler(db *database.DB) *Handler {
	return &Handler{db: db}
}

func (h *Handler) SearchPosts(ctx context.Context, request api.SearchPostsRequestObject) (api.SearchPostsResponseObject, error) {
	page, err := searchPosts(ctx, h.db, httpserver.GetUserID(ctx), request.Params)
	return api.SearchPosts200JSONResponse(page), err
}
