// Package media stores uploaded images, attaches them to content and serves their files.
//
// An image's URL holds a random key and never changes its content. An image lives while some content
// shows it; an upload that is never attached expires.
package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/jobs"
)

const (
	unattachedLifetime = 24 * time.Hour
	// maxUnattachedCount bounds what one user can store without posting it: two full albums.
	maxUnattachedCount = 200
	// saveTimeout makes a media store that hangs fail an upload long before the request's own timeout.
	saveTimeout = 10 * time.Second

	// The url and thumbnail_url columns repeat these suffixes.
	imageSuffix     = ".jpg"
	thumbnailSuffix = ".thumbnail.jpg"
)

// Service implements uploads and downloads.
type Service struct {
	db      *database.DB
	storage Storage
}

// File is an open image file.
type File struct {
	Content  io.ReadCloser
	Size     int64
	IsPublic bool
}

// NewService returns a Service.
func NewService(db *database.DB, storage Storage) *Service {
	return &Service{db: db, storage: storage}
}

// RegisterJobs schedules the deletion of expired images.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.HandleDue("image:delete", `SELECT id FROM images WHERE expires_at <= $1`, s.deleteExpiredImage)
}

// StoreImage converts and stores an upload. A repeat with the same id returns the first result.
func (s *Service) StoreImage(ctx context.Context, ownerID, id uuid.UUID, upload []byte) (api.Image, error) {
	existing, err := findOwnImage(ctx, s.db, ownerID, id)
	if err != nil {
		return api.Image{}, err
	}
	if existing != nil {
		return *existing, nil
	}
	if err := s.checkUploadLimit(ctx, ownerID); err != nil {
		return api.Image{}, err
	}
	converted, err := convertImage(ctx, upload)
	if err != nil {
		return api.Image{}, err
	}

	if err := s.saveImage(ctx, ownerID, id, converted); err != nil {
		return api.Image{}, err
	}

	stored, err := findOwnImage(ctx, s.db, ownerID, id)
	if err != nil {
		return api.Image{}, err
	}
	if stored == nil {
		return api.Image{}, apierror.IDConflict(id)
	}
	return *stored, nil
}

// saveImage writes the files and then the row, so that no row points at a missing file. It ignores a
// client's disconnect, which would leave files that no row names and that nothing deletes.
func (s *Service) saveImage(ctx context.Context, ownerID, id uuid.UUID, converted convertedImage) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), saveTimeout)
	defer cancel()

	key := rand.Text()
	if err := s.writeFiles(ctx, key, converted); err != nil {
		s.discardFiles(ctx, key)
		return newStorageError(ctx, err)
	}
	isInserted, err := insertImage(ctx, s.db, ownerID, id, key, converted)
	if err != nil {
		// The insert may have committed, so the files stay.
		return fmt.Errorf("insert image %s: %w", id, err)
	}
	if !isInserted {
		s.discardFiles(ctx, key)
	}
	return nil
}

// OpenImageFile opens an image or thumbnail that viewer may download.
func (s *Service) OpenImageFile(ctx context.Context, viewer httpserver.Session, fileName string) (File, error) {
	key, _, _ := strings.Cut(fileName, ".")
	if fileName != key+imageSuffix && fileName != key+thumbnailSuffix {
		return File{}, apierror.NotFound("image")
	}
	access, err := findImageAccess(ctx, s.db, viewer, key)
	if err != nil {
		return File{}, err
	}
	if access == nil || !access.IsAllowed {
		return File{}, apierror.NotFound("image")
	}
	content, size, err := s.storage.OpenFile(ctx, fileName)
	if err != nil {
		return File{}, newStorageError(ctx, err)
	}
	return File{Content: content, Size: size, IsPublic: access.IsPublic}, nil
}

func (s *Service) checkUploadLimit(ctx context.Context, ownerID uuid.UUID) error {
	expiryTimes, err := listUnattachedExpiryTimes(ctx, s.db, ownerID)
	if err != nil || len(expiryTimes) < maxUnattachedCount {
		return err
	}
	message := fmt.Sprintf("the caller has %d unattached uploads", len(expiryTimes))
	return apierror.TooManyRequests(api.ErrorCodeRateLimited, message, expiryTimes[0].Sub(s.db.Now()))
}

func (s *Service) deleteExpiredImage(ctx context.Context, id uuid.UUID) error {
	// An expired image can be neither downloaded nor attached, so its row can outlive its files.
	key, err := database.FindValue[string](ctx, s.db,
		`SELECT storage_key FROM images WHERE id = $1 AND expires_at <= $2 FOR NO KEY UPDATE`, id, s.db.Now())
	if err != nil || key == nil {
		return err
	}
	if err := s.deleteFiles(ctx, *key); err != nil {
		return err
	}
	_, err = s.db.Exec(ctx, `DELETE FROM images WHERE id = $1`, id)
	return err
}

func (s *Service) writeFiles(ctx context.Context, key string, converted convertedImage) error {
	if err := s.storage.WriteFile(ctx, key+imageSuffix, converted.full); err != nil {
		return err
	}
	return s.storage.WriteFile(ctx, key+thumbnailSuffix, converted.thumbnail)
}

func (s *Service) deleteFiles(ctx context.Context, key string) error {
	return errors.Join(s.storage.DeleteFile(ctx, key+imageSuffix), s.storage.DeleteFile(ctx, key+thumbnailSuffix))
}

func (s *Service) discardFiles(ctx context.Context, key string) {
	if err := s.deleteFiles(ctx, key); err != nil {
		slog.WarnContext(ctx, "deleting the files of a failed upload failed", "error", err)
	}
}

func newStorageError(ctx context.Context, cause error) *apierror.Error {
	// A client that scrolls past an image cancels its download.
	if !errors.Is(cause, context.Canceled) {
		slog.ErrorContext(ctx, "the media store failed", "error", cause)
	}
	return apierror.New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "the media store is unavailable")
}
