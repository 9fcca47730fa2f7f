package database

import "github.com/google/uuid"

// SubjectUserEvents is published with a user's id after events were added to that user's stream.
const SubjectUserEvents = "user.events"

type userEvent struct {
	userID    uuid.UUID
	eventType string
	entityID  uuid.UUID
}

// AppendEvent adds an event about entityID to a user's durable stream when the transaction commits.
// The loader that is registered for eventType reads the content at delivery.
func (tx *Tx) AppendEvent(userID uuid.UUID, eventType string, entityID uuid.UUID) {
	tx.events = append(tx.events, userEvent{userID: userID, eventType: eventType, entityID: entityID})
}

// queueEvents locks the stream counters in user id order, and last, which rules out a deadlock on
// them. Holding each counter until commit makes a user's events commit in id order.
func (tx *Tx) queueEvents() {
	if len(tx.events) == 0 {
		return
	}
	var userIDs, entityIDs []uuid.UUID
	var eventTypes []string
	for _, event := range tx.events {
		userIDs = append(userIDs, event.userID)
		eventTypes = append(eventTypes, event.eventType)
		entityIDs = append(entityIDs, event.entityID)
		tx.PublishAfterCommit(SubjectUserEvents, event.userID)
	}
	tx.Queue(`
		WITH events AS (
			SELECT user_id, type, entity_id,
				row_number() OVER (PARTITION BY user_id ORDER BY position DESC) - 1 AS later_count
			FROM unnest($1::uuid[], $2::text[], $3::uuid[])
				WITH ORDINALITY AS buffered (user_id, type, entity_id, position)
		), streams AS (
			INSERT INTO user_streams (user_id, last_event_id)
			SELECT user_id, count(*) FROM events GROUP BY user_id ORDER BY user_id
			ON CONFLICT (user_id)
				DO UPDATE SET last_event_id = user_streams.last_event_id + excluded.last_event_id
			RETURNING user_id, last_event_id
		)
		INSERT INTO user_events (user_id, id, type, entity_id, created_at)
		SELECT user_id, last_event_id - later_count, type, entity_id, $4
		FROM events JOIN streams USING (user_id)`,
		userIDs, eventTypes, entityIDs, tx.Now)
}
