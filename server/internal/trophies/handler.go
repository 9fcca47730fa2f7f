package trophies

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
)

// Handler implements the contract's trophy operation.
type Handler struct {
	db *database.DB
}

// NewHandler returns a Handler.
func NewHandler(db *database.DB) *Handler {
	return &Handler{db: db}
}

func (h *Handler) ListTrophies(ctx context.Context, request api.ListTrophiesRequestObject) (api.ListTrophiesResponseObject, error) {
	list, err := ListTrophies(ctx, h.db, httpserver.GetUserID(ctx), request.UserID)
	return api.ListTrophies200JSONResponse(list), err
}
