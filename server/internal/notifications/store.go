package notifications

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// storedNotification is a notification with its latest visible occurrence, before it is rendered.
type storedNotification struct {
	api.Notification
	Subject         string
	Preview         string
	MutedCategories []api.NotificationCategory
}

const (
	// visibleOccurrences selects the occurrences of a row of notifications that no block hides.
	visibleOccurrences = `
		notification_occurrences WHERE notification_id = notifications.id AND (actor_id IS NULL
			OR NOT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = notifications.user_id AND hidden_id = actor_id))`
	// The count stops at 100, so that a busy match thread costs no more than a quiet one.
	notificationColumns = `
		notifications.id, read, latest.type, latest.target_route, latest.subject, latest.preview, latest.created_at,
		(SELECT summary FROM user_summaries WHERE id = latest.actor_id) AS actor,
		(SELECT count(*) FROM (SELECT FROM ` + visibleOccurrences + ` LIMIT 100) AS counted) AS count`
	notificationTables = `
		notifications, LATERAL (
			SELECT * FROM ` + visibleOccurrences + ` ORDER BY version DESC LIMIT 1
		) AS latest`
)

func (n storedNotification) isMuted() bool {
	return slices.Contains(n.MutedCategories, templates[n.Type].category)
}

func findNotification(ctx context.Context, q database.Querier, id uuid.UUID) (*storedNotification, error) {
	return database.FindRow[storedNotification](ctx, q, `
		SELECT `+notificationColumns+`,
			(SELECT muted_categories FROM notification_settings WHERE user_id = notifications.user_id) AS muted_categories
		FROM `+notificationTables+` WHERE notifications.id = $1`, id)
}

func listNotifications(ctx context.Context, q database.Querier, userID uuid.UUID, request pagination.Request) (pagination.Page[storedNotification], error) {
	return pagination.QueryNewestFirst[storedNotification](ctx, q, request, `
		SELECT `+notificationColumns+`, updated_at, position
		FROM `+notificationTables+`
		WHERE (updated_at, position) < ($1, $2) AND user_id = $4
		ORDER BY updated_at DESC, position DESC LIMIT $3`, userID)
}

func countUnread(ctx context.Context, q database.Querier, userID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, q, `
		SELECT count(*) FROM (
			SELECT FROM notifications WHERE user_id = $1 AND NOT read AND (SELECT true FROM `+visibleOccurrences+` LIMIT 1) LIMIT $2
		) AS unread`, userID, pagination.MaxBadgeCount)
}

func getMutedCategories(ctx context.Context, q database.Querier, userID uuid.UUID) ([]api.NotificationCategory, error) {
	return database.QueryValues[api.NotificationCategory](ctx, q,
		`SELECT DISTINCT unnest(muted_categories) FROM notification_settings WHERE user_id = $1 ORDER BY 1`, userID)
}

func setMutedCategories(ctx context.Context, tx *database.Tx, userID uuid.UUID, categories []api.NotificationCategory) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO notification_settings (user_id, muted_categories) VALUES ($1, $2)
		ON CONFLICT (user_id) DO UPDATE SET muted_categories = $2`, userID, categories)
	return err
}
