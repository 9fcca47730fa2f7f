package notifications

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/gateway"
)

const (
	pushRetryDelay = 30 * time.Second
	// maxPushAge is the age at which an undelivered push is no longer worth an alert.
	maxPushAge = time.Hour
)

// Push is a notification on its way to a user's devices. It is the JSON body of a gateway request.
// A later push with the same NotificationID replaces the earlier one.
type Push struct {
	UserID         uuid.UUID            `json:"userId"`
	NotificationID uuid.UUID            `json:"notificationId"`
	Type           api.NotificationType `json:"type"`
	Title          string               `json:"title"`
	Body           string               `json:"body"`
	TargetRoute    string               `json:"targetRoute"`
}

// PushSender delivers pushes. It can be called more than once for one push.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}

// GatewayPushSender posts each Push to the operator's gateway.
type GatewayPushSender struct {
	Gateway gateway.Client
}

// SendPush implements PushSender.
func (s GatewayPushSender) SendPush(ctx context.Context, push Push) error {
	return s.Gateway.PostJSON(ctx, push)
}

type pendingPush struct {
	UserID       uuid.UUID
	Version      int
	UpdatedAt    time.Time
	IsUserActive bool
}

func (s *Service) deliverPush(ctx context.Context, notificationID uuid.UUID) error {
	now := s.db.Now()
	pending, err := database.FindRow[pendingPush](ctx, s.db, `
		SELECT user_id, version, updated_at, status = 'active' AS is_user_active
		FROM notifications JOIN users ON users.id = user_id
		WHERE notifications.id = $1 AND push_due_at <= $2`, notificationID, now)
	if err != nil || pending == nil {
		return err
	}

	var sendErr error
	var nextDueAt *time.Time
	if pending.IsUserActive && now.Sub(pending.UpdatedAt) < maxPushAge {
		if sendErr = s.sendPush(ctx, pending.UserID, notificationID); sendErr != nil {
			nextDueAt = new(now.Add(pushRetryDelay))
		}
	}
	// A newer version has its own push pending.
	_, err = s.db.Exec(ctx, `UPDATE notifications SET push_due_at = $3 WHERE id = $1 AND version = $2 AND NOT read`,
		notificationID, pending.Version, nextDueAt)
	return errors.Join(sendErr, err)
}

// sendPush reads the notification as it is now, so deleted text and blocked users never leave.
func (s *Service) sendPush(ctx context.Context, userID, notificationID uuid.UUID) error {
	stored, err := findNotification(ctx, s.db, notificationID)
	if err != nil || stored == nil || stored.isMuted() {
		return err
	}
	rendered := stored.renderNotification()
	return s.pushSender.SendPush(ctx, Push{
		UserID:         userID,
		NotificationID: notificationID,
		Type:           rendered.Type,
		Title:          rendered.Title,
		Body:           rendered.Body,
		TargetRoute:    rendered.TargetRoute,
	})
}
