package albums

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/media"
)

const maxPhotoCount = 100

// AddPhoto adds the actor's uploaded image photoID to one of their albums. A repeat changes nothing.
func (s *Service) AddPhoto(ctx context.Context, actorID, albumID, photoID uuid.UUID) error {
	return s.changeOwnAlbum(ctx, actorID, albumID, func(tx *database.Tx, state albumState) error {
		if state.Removed {
			return apierror.NotFound("album")
		}
		stored, err := findPhoto(ctx, tx, photoID)
		switch {
		case err != nil:
			return err
		case stored != nil && stored.AlbumID != albumID:
			return apierror.IDConflict(photoID)
		case stored != nil && stored.Removed:
			return apierror.NotFound("photo")
		case stored != nil:
			return nil
		case state.PhotoCount >= maxPhotoCount:
			return apierror.Conflict(api.ErrorCodeAlbumFull, fmt.Sprintf("an album holds at most %d photos", maxPhotoCount))
		}
		content := media.Content{Type: media.ContentAlbumPhoto, ID: photoID}
		if err := media.SetImages(ctx, tx, actorID, content, []uuid.UUID{photoID}); err != nil {
			return err
		}
		return insertPhoto(ctx, tx, albumID, photoID)
	})
}

// DeletePhoto deletes a photo of one of the actor's albums. A repeat succeeds.
func (s *Service) DeletePhoto(ctx context.Context, actorID, albumID, photoID uuid.UUID) error {
	return s.changeOwnAlbum(ctx, actorID, albumID, func(tx *database.Tx, _ albumState) error {
		stored, err := findPhoto(ctx, tx, photoID)
		if err != nil {
			return err
		}
		if stored == nil || stored.AlbumID != albumID {
			return apierror.NotFound("photo")
		}
		return RemovePhoto(ctx, tx, photoID)
	})
}

// RemovePhoto removes an album photo and its files. It does nothing if the photo is missing or
// already removed.
func RemovePhoto(ctx context.Context, tx *database.Tx, photoID uuid.UUID) error {
	if err := markPhotoRemoved(ctx, tx, photoID); err != nil {
		return fmt.Errorf("remove album photo %s: %w", photoID, err)
	}
	return media.DetachImages(ctx, tx, media.ContentAlbumPhoto, photoID)
}
