package notifications

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const maxPreviewLength = 140

// Occurrence is one event that a user is notified of. templates.go shows how each type uses Subject
// and Preview.
type Occurrence struct {
	Type api.NotificationType
	// ActorID is the user who caused it, if any. A block between actor and recipient hides it.
	ActorID *uuid.UUID
	// SourceID is the row that caused it, such as a message or a reply.
	SourceID uuid.UUID
	// TargetID is the conversation, topic, post, room or game. Unread occurrences with one TargetID
	// form one notification.
	TargetID    uuid.UUID
	TargetRoute string
	// Subject names the target, such as a topic's title.
	Subject string
	// Preview is the source's text. It is shortened before it is stored.
	Preview string
}

// Source selects the occurrences that one user's content or action caused. Ids are
// client-generated, so an id alone could select another user's.
type Source struct {
	ActorID uuid.UUID
	ID      uuid.UUID
}

// Create notifies the recipients, except the actor, deleted users and those with a block.
func Create(tx *database.Tx, occurrence Occurrence, recipientIDs ...uuid.UUID) {
	queueChange(tx, string(api.NotificationReceivedEventTypeNotificationReceived), `
		WITH grouped AS (
			INSERT INTO notifications (user_id, target_id, push_due_at, updated_at)
			SELECT id, $2, $3, $3 FROM users
			WHERE id = ANY($1) AND id IS DISTINCT FROM $4 AND status <> 'deleted'
				AND id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
			ORDER BY id
			ON CONFLICT (user_id, target_id) WHERE NOT read
				DO UPDATE SET version = notifications.version + 1, push_due_at = $3, updated_at = $3
			RETURNING id, user_id, version
		), recorded AS (
			INSERT INTO notification_occurrences
				(notification_id, version, type, actor_id, source_id, target_route, subject, preview, created_at)
			SELECT id, version, $5, $4, $6, $7, $8, $9, $3 FROM grouped
		)
		SELECT id, user_id FROM grouped`,
		recipientIDs, occurrence.TargetID, tx.Now, occurrence.ActorID, occurrence.Type,
		occurrence.SourceID, occurrence.TargetRoute, occurrence.Subject, shortenPreview(occurrence.Preview))
}

// UpdatePreview replaces the preview after an edit, without a new alert.
func UpdatePreview(ctx context.Context, tx *database.Tx, source Source, preview string) error {
	return changeNotifications(ctx, tx, `
		UPDATE notification_occurrences SET preview = $3 FROM notifications
		WHERE notifications.id = notification_id AND actor_id = $1 AND source_id = $2
		RETURNING notifications.id, user_id`, source.ActorID, source.ID, shortenPreview(preview))
}

// DeleteBySource withdraws the occurrences of deleted content or an undone action.
func DeleteBySource(ctx context.Context, tx *database.Tx, source Source) error {
	return deleteOccurrences(ctx, tx, `actor_id = $1 AND source_id = $2`, source.ActorID, source.ID)
}

// DeleteByRoute withdraws every occurrence that opens targetRoute, with any query string.
// recipientIDs limits the search to the users who can have one.
func DeleteByRoute(ctx context.Context, tx *database.Tx, targetRoute string, recipientIDs ...uuid.UUID) error {
	return deleteOccurrences(ctx, tx, `user_id = ANY($2) AND split_part(target_route, '?', 1) = $1`, targetRoute, recipientIDs)
}

// DeleteBetweenUsers withdraws the occurrences that either user caused for the other, and those that
// name the other's topic, in which a third user quoted them.
func DeleteBetweenUsers(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) error {
	if err := deleteOccurrences(ctx, tx, `(actor_id = $1 AND user_id = $2 OR actor_id = $2 AND user_id = $1)`, firstID, secondID); err != nil {
		return err
	}
	return deleteOccurrences(ctx, tx, `user_id IN ($1, $2) AND type = $3
		AND (SELECT author_id FROM topics WHERE topics.id = target_id AND author_id <> user_id) IN ($1, $2)`,
		firstID, secondID, api.NotificationTypeQuote)
}

// DeleteUserData deletes a user's notifications and settings, and the occurrences that they caused.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := deleteOccurrences(ctx, tx, `actor_id = $1`, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		WITH settings AS (DELETE FROM notification_settings WHERE user_id = $1)
		DELETE FROM notifications WHERE user_id = $1`, userID)
	return err
}

// MarkTargetRead marks the user's notification about a target as read, for a user who opened it.
func MarkTargetRead(ctx context.Context, tx *database.Tx, userID, targetID uuid.UUID) error {
	return markRead(ctx, tx, `user_id = $1 AND target_id = $2`, userID, targetID)
}

func markRead(ctx context.Context, tx *database.Tx, condition string, arguments ...any) error {
	return changeNotifications(ctx, tx,
		`UPDATE notifications SET read = true, push_due_at = NULL WHERE NOT read AND `+condition+` RETURNING id, user_id`,
		arguments...)
}

// deleteOccurrences can leave a notification empty. An empty notification is never shown.
func deleteOccurrences(ctx context.Context, tx *database.Tx, condition string, arguments ...any) error {
	return changeNotifications(ctx, tx, `
		WITH deleted AS (
			DELETE FROM notification_occurrences USING notifications
			WHERE notifications.id = notification_id AND `+condition+`
			RETURNING notifications.id, user_id
		)
		SELECT DISTINCT id, user_id FROM deleted`, arguments...)
}

func changeNotifications(ctx context.Context, tx *database.Tx, statement string, arguments ...any) error {
	queueChange(tx, string(api.NotificationChangedEventTypeNotificationChanged), statement, arguments...)
	return tx.SendQueued(ctx)
}

// queueChange queues a statement that returns the id and user_id of the notifications that it
// changed, and sends each of those users an event.
func queueChange(tx *database.Tx, eventType, statement string, arguments ...any) {
	tx.Queue(statement, arguments...).Query(func(rows pgx.Rows) error {
		var notificationID, userID uuid.UUID
		_, err := pgx.ForEachRow(rows, []any{&notificationID, &userID}, func() error {
			tx.AppendEvent(userID, eventType, notificationID)
			return nil
		})
		return err
	})
}

func shortenPreview(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxPreviewLength {
		return string(characters)
	}
	return string(characters[:maxPreviewLength-1]) + "…"
}
