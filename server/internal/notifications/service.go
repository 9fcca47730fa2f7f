// Package notifications records what users are told about, groups repeats, and delivers them through
// the user stream and as pushes.
package notifications

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/jobs"
	"floodlight/internal/pagination"
	"floodlight/internal/realtime"
)

const retention = 90 * 24 * time.Hour

// Service implements a user's notification list and the delivery of notifications.
type Service struct {
	db         *database.DB
	pushSender PushSender
}

// NewService returns a Service. A nil pushSender turns pushes off.
func NewService(db *database.DB, pushSender PushSender) *Service {
	return &Service{db: db, pushSender: pushSender}
}

// RegisterEvents registers the loaders of the notification events.
func (s *Service) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleEvent(hub, string(api.NotificationReceivedEventTypeNotificationReceived), s.loadReceivedEvent)
	realtime.HandleEvent(hub, string(api.NotificationChangedEventTypeNotificationChanged), s.loadChangedEvent)
}

// RegisterJobs schedules push delivery and the deletion of old notifications.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	if s.pushSender != nil {
		runner.HandleDue("push:send", `SELECT id FROM notifications WHERE push_due_at <= $1 ORDER BY push_due_at`, s.deliverPush)
	}
	runner.HandlePruning("notifications", "updated_at", retention, time.Hour)
}

// ListNotifications returns a page of the user's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, request pagination.Request) (api.NotificationPage, error) {
	stored, err := listNotifications(ctx, s.db, userID, request)
	page := api.NotificationPage{Items: make([]api.Notification, len(stored.Items)), NextCursor: stored.NextCursor}
	for index, notification := range stored.Items {
		page.Items[index] = notification.renderNotification()
	}
	return page, err
}

// MarkRead marks one of the user's notifications as read.
func (s *Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		isOwn, err := database.QueryValue[bool](ctx, tx,
			`SELECT EXISTS (SELECT FROM notifications WHERE id = $1 AND user_id = $2)`, notificationID, userID)
		if err != nil {
			return err
		}
		if !isOwn {
			return apierror.NotFound("notification")
		}
		return markRead(ctx, tx, `id = $1`, notificationID)
	})
}

// MarkAllRead marks all of the user's notifications as read.
func (s *Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		return markRead(ctx, tx, `user_id = $1`, userID)
	})
}

// UpdateSettings replaces the user's settings.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, settings api.NotificationSettings) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		return setMutedCategories(ctx, tx, userID, settings.MutedCategories)
	})
}

func (s *Service) loadReceivedEvent(ctx context.Context, _, id uuid.UUID) (*api.NotificationReceivedEvent, error) {
	stored, err := findNotification(ctx, s.db, id)
	if err != nil || stored == nil {
		return nil, err
	}
	return &api.NotificationReceivedEvent{
		Type:         api.NotificationReceivedEventTypeNotificationReceived,
		Notification: stored.renderNotification(),
		IsMuted:      stored.isMuted(),
	}, nil
}

func (s *Service) loadChangedEvent(ctx context.Context, _, id uuid.UUID) (*api.NotificationChangedEvent, error) {
	event := &api.NotificationChangedEvent{Type: api.NotificationChangedEventTypeNotificationChanged, NotificationID: id}
	stored, err := findNotification(ctx, s.db, id)
	if stored != nil {
		event.Notification = new(stored.renderNotification())
	}
	return event, err
}
