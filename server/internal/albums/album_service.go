// Package albums holds the photo albums of users' profiles.
//
// Only its owner adds to an album, under the lock of the owner's users row.
package albums

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/pagination"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// Service implements the album operations.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListAlbums returns a page of the albums of ownerID, newest first.
func (s *Service) ListAlbums(ctx context.Context, viewerID, ownerID uuid.UUID, request pagination.Request) (pagination.Page[api.AlbumSummary], error) {
	if _, err := users.GetVisibleUser(ctx, s.db, viewerID, ownerID); err != nil {
		return pagination.Page[api.AlbumSummary]{}, err
	}
	return listAlbums(ctx, s.db, ownerID, request)
}

// GetAlbum returns an album with its photos, or a 404 if it is deleted or hidden from viewerID.
func (s *Service) GetAlbum(ctx context.Context, viewerID, albumID uuid.UUID) (api.Album, error) {
	return getAlbum(ctx, s.db, viewerID, albumID)
}

// CreateAlbum creates an empty album. A repeat returns the first album.
func (s *Service) CreateAlbum(ctx context.Context, ownerID uuid.UUID, request api.CreateAlbumRequest) (api.Album, error) {
	err := users.RunAsUser(ctx, s.db, ownerID, func(tx *database.Tx) error {
		if err := insertAlbum(ctx, tx, ownerID, request); err != nil {
			return fmt.Errorf("insert album %s: %w", request.ID, err)
		}
		state, err := findAlbumState(ctx, tx, ownerID, request.ID)
		if err != nil {
			return err
		}
		if state == nil || !state.IsOwn {
			return apierror.IDConflict(request.ID)
		}
		trophies.Award(tx, ownerID, trophies.FirstAlbum)
		return nil
	})
	if err != nil {
		return api.Album{}, err
	}
	return s.GetAlbum(ctx, ownerID, request.ID)
}

// RenameAlbum sets the title of one of the actor's albums.
func (s *Service) RenameAlbum(ctx context.Context, actorID, albumID uuid.UUID, title string) error {
	return s.changeOwnAlbum(ctx, actorID, albumID, func(tx *database.Tx, state albumState) error {
		if state.Removed {
			return apierror.NotFound("album")
		}
		return setTitle(ctx, tx, albumID, title)
	})
}

// DeleteAlbum deletes one of the actor's albums and the files of its photos. A repeat succeeds.
func (s *Service) DeleteAlbum(ctx context.Context, actorID, albumID uuid.UUID) error {
	return s.changeOwnAlbum(ctx, actorID, albumID, func(tx *database.Tx, _ albumState) error {
		return removeAlbums(ctx, tx, `id = $1`, albumID)
	})
}

// DeleteUserData deletes a user's albums and the files of their photos.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return removeAlbums(ctx, tx, `owner_id = $1`, userID)
}

func removeAlbums(ctx context.Context, tx *database.Tx, condition string, id uuid.UUID) error {
	photoIDs, err := markAlbumsRemoved(ctx, tx, condition, id)
	if err != nil {
		return fmt.Errorf("remove albums: %w", err)
	}
	return media.DetachImages(ctx, tx, media.ContentAlbumPhoto, photoIDs...)
}

// changeOwnAlbum runs work under the actor's lock if the actor owns the album, even a removed one.
func (s *Service) changeOwnAlbum(ctx context.Context, actorID, albumID uuid.UUID, work func(tx *database.Tx, state albumState) error) error {
	return users.RunAsUser(ctx, s.db, actorID, func(tx *database.Tx) error {
		state, err := findAlbumState(ctx, tx, actorID, albumID)
		switch {
		case err != nil:
			return err
		case state != nil && state.IsOwn:
			return work(tx, *state)
		case state == nil || state.Removed:
			return apierror.NotFound("album")
		default:
			return apierror.Forbidden("only its owner can change an album")
		}
	})
}
