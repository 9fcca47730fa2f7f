package media

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
)

type imageAccess struct {
	IsAllowed bool
	// IsPublic means that content shows the image to everyone, so shared caches may keep it.
	IsPublic bool
}

func insertImage(ctx context.Context, db *database.DB, ownerID, id uuid.UUID, key string, converted convertedImage) (bool, error) {
	now := db.Now()
	result, err := db.Exec(ctx, `
		INSERT INTO images (id, owner_id, storage_key, width, height, expires_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
		id, ownerID, key, converted.width, converted.height, now.Add(unattachedLifetime), now)
	return result.RowsAffected() > 0, err
}

func findOwnImage(ctx context.Context, q database.Querier, ownerID, id uuid.UUID) (*api.Image, error) {
	return database.FindRow[api.Image](ctx, q,
		`SELECT id, url, thumbnail_url, width, height FROM images WHERE id = $1 AND owner_id = $2`, id, ownerID)
}

func listUnattachedExpiryTimes(ctx context.Context, db *database.DB, ownerID uuid.UUID) ([]time.Time, error) {
	return database.QueryValues[time.Time](ctx, db,
		`SELECT expires_at FROM images WHERE owner_id = $1 AND expires_at > $2 ORDER BY expires_at`, ownerID, db.Now())
}

// findImageAccess allows an unattached upload to anyone, since only its owner knows its URL.
func findImageAccess(ctx context.Context, db *database.DB, viewer httpserver.Session, key string) (*imageAccess, error) {
	return database.FindRow[imageAccess](ctx, db, `
		SELECT
			coalesce(bool_or(
				expires_at > $2 OR audience = 'everyone' OR $3 = ANY(viewer_ids) OR (audience = 'moderators' AND $4)
			), false) AS is_allowed,
			coalesce(bool_or(audience = 'everyone'), false) AS is_public
		FROM images LEFT JOIN image_attachments ON image_id = images.id
		WHERE storage_key = $1 GROUP BY images.id`,
		key, db.Now(), viewer.UserID, viewer.Role == api.UserRoleModerator)
}
