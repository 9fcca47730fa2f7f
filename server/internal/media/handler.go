package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/httpserver"
)

const maxUploadBytes = 10 << 20

// Handler implements the contract's media operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	upload, err := readFileField(request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge, fmt.Sprintf("file exceeds %d bytes", maxUploadBytes))
	}
	if err != nil {
		return nil, apierror.InvalidField("file", "is missing or incomplete")
	}
	id := uuid.New()
	if request.Params.ID != nil {
		id = *request.Params.ID
	}
	stored, err := h.service.StoreImage(ctx, httpserver.GetUserID(ctx), id, upload)
	return api.UploadImage201JSONResponse(stored), err
}

func (h *Handler) GetImageFile(ctx context.Context, request api.GetImageFileRequestObject) (api.GetImageFileResponseObject, error) {
	file, err := h.service.OpenImageFile(ctx, httpserver.GetSession(ctx), request.FileName)
	cacheScope := "private"
	if file.IsPublic {
		cacheScope = "public"
	}
	return api.GetImageFile200ImageJpegResponse{
		Body:          file.Content,
		ContentLength: file.Size,
		Headers:       api.GetImageFile200ResponseHeaders{CacheControl: cacheScope + ", max-age=31536000, immutable"},
	}, err
}

func readFileField(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == "file" {
			return io.ReadAll(http.MaxBytesReader(nil, part, maxUploadBytes))
		}
	}
}
