// Package pubsub delivers wake-ups and transient messages to every instance.
//
// A message reaches the handlers of its own instance directly and the others through Redis, so one
// instance keeps working without Redis. Delivery to other instances is best effort: whoever depends
// on a wake-up also polls PostgreSQL.
package pubsub

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout = 100 * time.Millisecond
	outboxCapacity = 4096
	maxBatchSize   = 256
)

// Message concerns the entity ID. Subject selects the handlers.
type Message struct {
	Subject string          `json:"subject"`
	ID      uuid.UUID       `json:"id"`
	Payload json.RawMessage `json:"payload,omitempty"`
}

type batch struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Messages   []Message `json:"messages"`
}

// Bus connects one instance to the others.
type Bus struct {
	// InstanceID identifies this process until it exits.
	InstanceID uuid.UUID

	client   *redis.Client
	channel  string
	outbox   chan Message
	handlers map[string][]func(Message)
}

// OpenRedis returns a client that connects on first use and respects context timeouts.
func OpenRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if _, isMalformed := errors.AsType[*url.Error](err); isMalformed {
		// The text of a url.Error holds the URL, with its password.
		return nil, errors.New("REDIS_URL is not a URL; percent-encode special characters in its password")
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}

// NewBus returns a bus that exchanges messages with the instances that use the same prefix.
func NewBus(client *redis.Client, prefix string) *Bus {
	return &Bus{
		InstanceID: uuid.New(),
		client:     client,
		channel:    prefix + ":bus",
		outbox:     make(chan Message, outboxCapacity),
		handlers:   map[string][]func(Message){},
	}
}

// NewLocalBus returns a bus that reaches no other process and is not run.
func NewLocalBus() *Bus {
	return &Bus{InstanceID: uuid.New(), handlers: map[string][]func(Message){}}
}

// Subscribe registers a handler, before Run. The handler runs on the publisher's goroutine and
// must not block.
func (b *Bus) Subscribe(subject string, handler func(Message)) {
	b.handlers[subject] = append(b.handlers[subject], handler)
}

// Publish delivers message to all instances, this one included. It never waits for Redis.
func (b *Bus) Publish(message Message) {
	b.dispatch(message)
	select {
	case b.outbox <- message:
	default:
	}
}

// Run exchanges messages with the other instances until ctx is cancelled.
func (b *Bus) Run(ctx context.Context) error {
	var sender sync.WaitGroup
	sender.Go(func() { b.sendBatches(ctx) })
	b.receiveBatches(ctx)
	sender.Wait()
	return nil
}

func (b *Bus) dispatch(message Message) {
	for _, handler := range b.handlers[message.Subject] {
		handler(message)
	}
}

func (b *Bus) sendBatches(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-b.outbox:
			messages := []Message{first}
			for len(b.outbox) > 0 && len(messages) < maxBatchSize {
				messages = append(messages, <-b.outbox)
			}
			err := b.sendBatch(ctx, messages)
			if err != nil && !wasFailing {
				slog.WarnContext(ctx, "publishing to Redis failed", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (b *Bus) sendBatch(ctx context.Context, messages []Message) error {
	payload, err := json.Marshal(batch{InstanceID: b.InstanceID, Messages: messages})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return b.client.Publish(ctx, b.channel, payload).Err()
}

func (b *Bus) receiveBatches(ctx context.Context) {
	subscription := b.client.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { subscription.Close() })
	for redisMessage := range subscription.Channel(redis.WithChannelSize(outboxCapacity)) {
		var received batch
		if err := json.Unmarshal([]byte(redisMessage.Payload), &received); err != nil {
			slog.ErrorContext(ctx, "decoding a Redis message failed", "error", err)
			continue
		}
		if received.InstanceID == b.InstanceID {
			continue
		}
		for _, message := range received.Messages {
			b.dispatch(message)
		}
	}
}
