package albums

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

type storedPhoto struct {
	AlbumID uuid.UUID
	Removed bool
}

func findPhoto(ctx context.Context, q database.Querier, photoID uuid.UUID) (*storedPhoto, error) {
	return database.FindRow[storedPhoto](ctx, q, `SELECT album_id, removed FROM album_photos WHERE id = $1`, photoID)
}

func insertPhoto(ctx context.Context, tx *database.Tx, albumID, photoID uuid.UUID) error {
	_, err := tx.Exec(ctx, `INSERT INTO album_photos (id, album_id, created_at) VALUES ($1, $2, $3)`, photoID, albumID, tx.Now)
	return err
}

func markPhotoRemoved(ctx context.Context, tx *database.Tx, photoID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE album_photos SET removed = true WHERE id = $1`, photoID)
	return err
}
