// Package fakes holds the SMS and push senders of development and tests. They keep what they are
// given in memory.
package fakes

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"floodlight/internal/auth"
	"floodlight/internal/notifications"
)

// outbox records sent items, or fails while an error is set.
type outbox[Item any] struct {
	mutex   sync.Mutex
	items   []Item
	failure error
}

// SetFailure makes every send return err until it is set to nil.
func (o *outbox[Item]) SetFailure(err error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.failure = err
}

func (o *outbox[Item]) addItem(item Item) error {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.failure == nil {
		o.items = append(o.items, item)
	}
	return o.failure
}

func (o *outbox[Item]) listItems(isIncluded func(Item) bool) []Item {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(o.items), func(item Item) bool { return !isIncluded(item) })
}

// SmsSender implements auth.SmsSender and logs each code.
type SmsSender struct {
	outbox[auth.Sms]
}

// SendSms implements auth.SmsSender.
func (s *SmsSender) SendSms(ctx context.Context, sms auth.Sms) error {
	slog.InfoContext(ctx, "SMS code", "phone", sms.Phone, "code", sms.Code)
	return s.addItem(sms)
}

// ListSent returns what was sent to an E.164 number, oldest first.
func (s *SmsSender) ListSent(phone string) []auth.Sms {
	return s.listItems(func(sms auth.Sms) bool { return sms.Phone == phone })
}

// PushSender implements notifications.PushSender.
type PushSender struct {
	outbox[notifications.Push]
	// IsHanging makes every send wait until its context ends.
	IsHanging atomic.Bool
	// HasHung is set by the first send that waits.
	HasHung atomic.Bool
}

// SendPush implements notifications.PushSender.
func (s *PushSender) SendPush(ctx context.Context, push notifications.Push) error {
	if s.IsHanging.Load() {
		s.HasHung.Store(true)
		<-ctx.Done()
		return ctx.Err()
	}
	return s.addItem(push)
}

// ListSent returns what was sent to a user, oldest first.
func (s *PushSender) ListSent(userID uuid.UUID) []notifications.Push {
	return s.listItems(func(push notifications.Push) bool { return push.UserID == userID })
}
