package albums

import (
	"context"

	"floodlight/internal/api"
	"floodlight/internal/httpserver"
	"floodlight/internal/pagination"
)

// Handler implements the contract's album operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) ListAlbums(ctx context.Context, request api.ListAlbumsRequestObject) (api.ListAlbumsResponseObject, error) {
	page, err := h.service.ListAlbums(ctx, httpserver.GetUserID(ctx), request.UserID, pagination.Request(request.Params))
	return api.ListAlbums200JSONResponse(page), err
}

func (h *Handler) CreateAlbum(ctx context.Context, request api.CreateAlbumRequestObject) (api.CreateAlbumResponseObject, error) {
	album, err := h.service.CreateAlbum(ctx, httpserver.GetUserID(ctx), *request.Body)
	return api.CreateAlbum200JSONResponse(album), err
}

func (h *Handler) GetAlbum(ctx context.Context, request api.GetAlbumRequestObject) (api.GetAlbumResponseObject, error) {
	album, err := h.service.GetAlbum(ctx, httpserver.GetUserID(ctx), request.AlbumID)
	return api.GetAlbum200JSONResponse(album), err
}

func (h *Handler) RenameAlbum(ctx context.Context, request api.RenameAlbumRequestObject) (api.RenameAlbumResponseObject, error) {
	return api.RenameAlbum204Response{}, h.service.RenameAlbum(ctx, httpserver.GetUserID(ctx), request.AlbumID, request.Body.Title)
}

func (h *Handler) DeleteAlbum(ctx context.Context, request api.DeleteAlbumRequestObject) (api.DeleteAlbumResponseObject, error) {
	return api.DeleteAlbum204Response{}, h.service.DeleteAlbum(ctx, httpserver.GetUserID(ctx), request.AlbumID)
}

func (h *Handler) AddAlbumPhoto(ctx context.Context, request api.AddAlbumPhotoRequestObject) (api.AddAlbumPhotoResponseObject, error) {
	return api.AddAlbumPhoto204Response{}, h.service.AddPhoto(ctx, httpserver.GetUserID(ctx), request.AlbumID, request.PhotoID)
}

func (h *Handler) DeleteAlbumPhoto(ctx context.Context, request api.DeleteAlbumPhotoRequestObject) (api.DeleteAlbumPhotoResponseObject, error) {
	return api.DeleteAlbumPhoto204Response{}, h.service.DeletePhoto(ctx, httpserver.GetUserID(ctx), request.AlbumID, request.PhotoID)
}
