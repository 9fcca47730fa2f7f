package albums

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

const (
	// albumPhotos selects the photos of the query's albums row.
	albumPhotos = `FROM album_photos WHERE album_id = albums.id AND NOT removed`
	// photoImage is the contract's Image of the query's album_photos row.
	photoImage = `(SELECT images -> 0 FROM content_images WHERE content_type = 'albumPhoto' AND content_id = album_photos.id)`
	// visibleAlbum selects the album $1, unless its owner is hidden from the viewer $2.
	visibleAlbum = `FROM albums WHERE id = $1 AND NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $2 AND hidden_id = owner_id)`
)

type albumState struct {
	IsOwn, Removed bool
	PhotoCount     int
}

func listAlbums(ctx context.Context, q database.Querier, ownerID uuid.UUID, request pagination.Request) (pagination.Page[api.AlbumSummary], error) {
	return pagination.QueryNewestFirst[api.AlbumSummary](ctx, q, request, `
		SELECT id, title,
			(SELECT count(*) `+albumPhotos+`) AS photo_count,
			(SELECT `+photoImage+` `+albumPhotos+` ORDER BY position LIMIT 1) AS cover,
			created_at, position
		FROM albums WHERE owner_id = $4 AND NOT removed AND (created_at, position) < ($1, $2)
		ORDER BY created_at DESC, position DESC LIMIT $3`,
		ownerID)
}

func getAlbum(ctx context.Context, q database.Querier, viewerID, albumID uuid.UUID) (api.Album, error) {
	return database.GetRow[api.Album](ctx, q, "album", `
		SELECT id, title, created_at,
			(SELECT summary FROM user_summaries WHERE id = owner_id) AS owner,
			coalesce((SELECT json_agg(`+photoImage+` ORDER BY position) `+albumPhotos+`), '[]') AS photos
		`+visibleAlbum+` AND NOT removed`,
		albumID, viewerID)
}

// findAlbumState returns nil if the album is missing or hidden from viewerID.
func findAlbumState(ctx context.Context, q database.Querier, viewerID, albumID uuid.UUID) (*albumState, error) {
	return database.FindRow[albumState](ctx, q,
		`SELECT owner_id = $2 AS is_own, removed, (SELECT count(*) `+albumPhotos+`) AS photo_count `+visibleAlbum,
		albumID, viewerID)
}

// insertAlbum does nothing if the id exists.
func insertAlbum(ctx context.Context, tx *database.Tx, ownerID uuid.UUID, request api.CreateAlbumRequest) error {
	_, err := tx.Exec(ctx,
		`INSERT INTO albums (id, owner_id, title, created_at) VALUES ($1, $2, $3, $4) ON CONFLICT (id) DO NOTHING`,
		request.ID, ownerID, request.Title, tx.Now)
	return err
}

func setTitle(ctx context.Context, tx *database.Tx, albumID uuid.UUID, title string) error {
	_, err := tx.Exec(ctx, `UPDATE albums SET title = $2 WHERE id = $1`, albumID, title)
	return err
}

// markAlbumsRemoved removes the albums that condition selects by $1, and returns the ids of their photos.
func markAlbumsRemoved(ctx context.Context, tx *database.Tx, condition string, id uuid.UUID) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, tx, `
		WITH marked AS (UPDATE albums SET removed = true, title = '' WHERE `+condition+` AND NOT removed RETURNING id)
		UPDATE album_photos SET removed = true WHERE album_id IN (SELECT id FROM marked) AND NOT removed RETURNING id`,
		id)
}
