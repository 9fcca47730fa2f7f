package realtime

import (
	"context"
	"encoding/json"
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

type eventSubject struct {
	Type     string
	EntityID uuid.UUID
}

type storedEvent struct {
	ID int64
	eventSubject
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

	// The author of a busy topic gets many events about one notification, all with the same content.
	contents := map[eventSubject]json.RawMessage{}
	for _, event := range events {
		content, isLoaded := contents[event.eventSubject]
		if !isLoaded {
			if content, err = c.loadContent(ctx, event.eventSubject); err != nil {
				return err
			}
			contents[event.eventSubject] = content
		}
		if err := c.writeEvent(event.ID, content); err != nil {
			return err
		}
	}
	if len(events) == eventBatchSize {
		c.scheduleEventDelivery()
	}
	return nil
}

func (c *Connection) loadContent(ctx context.Context, subject eventSubject) (json.RawMessage, error) {
	load, isKnown := c.hub.eventLoaders[subject.Type]
	if !isKnown {
		slog.ErrorContext(ctx, "event type has no loader", "type", subject.Type)
		return nil, nil
	}
	content, err := load(ctx, c.Session.UserID, subject.EntityID)
	if err != nil && c.hub.ctx.Err() == nil {
		slog.ErrorContext(ctx, "loading an event failed", "type", subject.Type, "error", err)
	}
	return content, err
}

// writeEvent advances the connection's stream position. It sends nothing for nil content.
func (c *Connection) writeEvent(id int64, content json.RawMessage) error {
	c.lastEventID.Store(id)
	if content == nil {
		return nil
	}
	return c.writeFrames(EncodeFrame(api.EventMessage{Type: api.EventMessageTypeEvent, ID: id, Event: content}))
}
