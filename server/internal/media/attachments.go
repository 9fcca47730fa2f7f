package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// ContentType is the kind of row that shows images. Ids are client-generated, so an id is unique
// only within its type.
type ContentType string

// The content types.
const (
	ContentAvatar     ContentType = "avatar"
	ContentTopic      ContentType = "topic"
	ContentMessage    ContentType = "message"
	ContentFeedItem   ContentType = "feedItem"
	ContentAlbumPhoto ContentType = "albumPhoto"
	ContentReport     ContentType = "report"
)

// Content names a row that shows images. Queries read them from the content_images view.
type Content struct {
	Type ContentType
	ID   uuid.UUID
	// ViewerIDs, if set, are the only users who can download the images.
	ViewerIDs []uuid.UUID
}

// SetImages makes imageIDs the images of content, in that order, and detaches its other images.
// Each must be an upload of ownerID that is unattached or already belongs to content.
func SetImages(ctx context.Context, tx *database.Tx, ownerID uuid.UUID, content Content, imageIDs []uuid.UUID) error {
	usableIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		SELECT id FROM images
		WHERE id = ANY($1) AND owner_id = $2 AND (expires_at > $3 OR EXISTS (
			SELECT FROM image_attachments WHERE image_id = images.id AND content_type = $4 AND content_id = $5))
		ORDER BY id FOR NO KEY UPDATE`,
		imageIDs, ownerID, tx.Now, content.Type, content.ID)
	if err != nil {
		return fmt.Errorf("lock images: %w", err)
	}
	if len(usableIDs) != len(imageIDs) {
		return apierror.BadRequest(api.ErrorCodeImageUnavailable, "each image id must name a distinct, unattached upload of the caller")
	}
	if err := DetachImages(ctx, tx, content.Type, content.ID); err != nil {
		return err
	}

	audience := "everyone"
	if len(content.ViewerIDs) > 0 {
		audience = "viewers"
	}
	_, err = tx.Exec(ctx, `
		WITH kept AS (UPDATE images SET expires_at = NULL WHERE id = ANY($3))
		INSERT INTO image_attachments (content_type, content_id, image_id, position, audience, viewer_ids)
		SELECT $1, $2, image_id, position, $4, $5 FROM unnest($3::uuid[]) WITH ORDINALITY AS listed (image_id, position)`,
		content.Type, content.ID, imageIDs, audience, content.ViewerIDs)
	return err
}

// CopyToReport keeps the images of source for moderators, whatever later happens to source.
func CopyToReport(ctx context.Context, tx *database.Tx, source Content, reportID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH kept AS (
			UPDATE images SET expires_at = NULL FROM image_attachments
			WHERE image_id = images.id AND content_type = $1 AND content_id = $2
			RETURNING image_id, position
		)
		INSERT INTO image_attachments (content_type, content_id, image_id, position, audience)
		SELECT $3, $4, image_id, position, 'moderators' FROM kept
		ON CONFLICT DO NOTHING`,
		source.Type, source.ID, ContentReport, reportID)
	return err
}

// DetachImages removes the images of the given content. An image that nothing else shows can no
// longer be downloaded, and a job deletes its files.
func DetachImages(ctx context.Context, tx *database.Tx, contentType ContentType, contentIDs ...uuid.UUID) error {
	// Locking first makes the check below see the attachments of a concurrent report.
	imageIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		WITH detached AS (
			DELETE FROM image_attachments WHERE content_type = $1 AND content_id = ANY($2) RETURNING image_id
		)
		SELECT id FROM images WHERE id IN (SELECT image_id FROM detached) ORDER BY id FOR NO KEY UPDATE`,
		contentType, contentIDs)
	if err != nil || len(imageIDs) == 0 {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE images SET expires_at = $2
		WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM image_attachments WHERE image_id = images.id)`,
		imageIDs, tx.Now)
	return err
}

// DeleteUnattachedUploads expires the uploads of ownerID that no content shows.
func DeleteUnattachedUploads(ctx context.Context, tx *database.Tx, ownerID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE images SET expires_at = $2 WHERE owner_id = $1 AND expires_at IS NOT NULL`, ownerID, tx.Now)
	return err
}
