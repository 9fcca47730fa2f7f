package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

const (
	eventRetention = 7 * 24 * time.Hour
	// maxResumedEvents is the backlog above which reloading is cheaper than replaying.
	maxResumedEvents = 1000
	eventBatchSize   = 100
)

// eventLoader returns the encoded content of an event, or nil if the viewer may not see it.
type eventLoader func(ctx context.Context, viewerID, entityID uuid.UUID) (json.RawMessage, error)

type storedEvent struct {
	ID       int64
	Type     string
	EntityID uuid.UUID
}

// HandleEvent registers the loader of one member of the contract's UserEvent. The loader reads the
// entity as viewerID sees it now, and returns nil to skip the event.
func HandleEvent[Event any](hub *Hub, eventType string, load func(ctx context.Context, viewerID, entityID uuid.UUID) (*Event, error)) {
	hub.eventLoaders[eventType] = func(ctx context.Context, viewerID, entityID uuid.UUID) (json.RawMessage, error) {
		event, err := load(ctx, viewerID, entityID)
		if err != nil || event == nil {
			return nil, err
		}
		return json.Marshal(event)
	}
}

// RegisterJobs schedules the deletion of events that are past retention.
func (h *Hub) RegisterJobs(runner *jobs.Runner) {
	runner.HandlePruning("user_events", "created_at", eventRetention, 10*time.Minute)
}

// planResumption decides whether a client that last saw requestedID can be sent every later event.
func (h *Hub) planResumption(ctx context.Context, userID uuid.UUID, requestedID *int64, latestID int64) (api.ReadyMessage, error) {
	ready := api.ReadyMessage{Type: api.ReadyMessageTypeReady, LastEventID: latestID, ServerTime: h.db.Now()}
	if requestedID == nil || *requestedID == latestID {
		return ready, nil
	}
	ready.IsReloadRequired = true
	if *requestedID > latestID || *requestedID < latestID-maxResumedEvents {
		return ready, nil
	}

	storedCount, err := database.QueryValue[int64](ctx, h.db,
		`SELECT count(*) FROM user_events WHERE user_id = $1 AND id > $2 AND id <= $3`, userID, *requestedID, latestID)
	if storedCount == latestID-*requestedID {
		ready.LastEventID, ready.IsReloadRequired = *requestedID, false
	}
	return ready, err
}

// deliverEvents writes the next batch of the user's stream. Only the writer goroutine calls it.
func (c *Connection) deliverEvents() error {
	ctx, cancel := context.WithTimeout(c.hub.ctx, handlerTimeout)
	defer cancel()
	events, err := database.QueryRows[storedEvent](ctx, c.hub.db,
		`SELECT id, type, entity_id FROM user_events WHERE user_id = $1 AND id > $2 ORDER BY id LIMIT $3`,
		c.Session.UserID, c.lastEventID.Load(), eventBatchSize)
	if err != nil {
		return err
	}

	for _, event := range events {
		if err := c.deliverEvent(ctx, event); err != nil {
			return err
		}
		c.lastEventID.Store(event.ID)
	}
	if len(events) == eventBatchSize {
		c.scheduleEventDelivery()
	}
	return nil
}

func (c *Connection) deliverEvent(ctx context.Context, event storedEvent) error {
	load, isKnown := c.hub.eventLoaders[event.Type]
	if !isKnown {
		slog.ErrorContext(ctx, "event type has no loader", "type", event.Type)
		return nil
	}
	content, err := load(ctx, c.Session.UserID, event.EntityID)
	if err != nil {
		if ctx.Err() == nil {
			slog.ErrorContext(ctx, "loading an event failed", "type", event.Type, "error", err)
		}
		return fmt.Errorf("load %s event %d: %w", event.Type, event.ID, err)
	}
	if content == nil {
		return nil
	}
	return c.writeFrames(EncodeFrame(api.EventMessage{Type: api.EventMessageTypeEvent, ID: event.ID, Event: content}))
}
