package realtime

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

// NotifyAccessChanged makes every instance re-read the sessions and blocks of a user's sockets after
// tx commits. Sockets whose session is gone are closed.
func NotifyAccessChanged(tx *database.Tx, userID uuid.UUID) {
	tx.PublishAfterCommit(subjectAccessChanged, userID)
}

// connectionState is what PostgreSQL currently says about a socket's session.
type connectionState struct {
	SessionID      uuid.UUID
	LastEventID    int64
	BlockedUserIDs []uuid.UUID
}

func (h *Hub) loadConnectionStates(ctx context.Context, sessionIDs []uuid.UUID) ([]connectionState, error) {
	return database.QueryRows[connectionState](ctx, h.db, `
		SELECT sessions.id AS session_id, coalesce(last_event_id, 0) AS last_event_id,
			array(SELECT hidden_id FROM blocked_pairs WHERE viewer_id = sessions.user_id) AS blocked_user_ids
		FROM sessions LEFT JOIN user_streams USING (user_id)
		WHERE sessions.id = ANY($1)`, sessionIDs)
}

func (h *Hub) refreshConnections(connections []*Connection) {
	if len(connections) == 0 {
		return
	}
	sessionIDs := make([]uuid.UUID, len(connections))
	for index, connection := range connections {
		sessionIDs[index] = connection.Session.ID
	}
	ctx, cancel := context.WithTimeout(h.ctx, refreshInterval)
	defer cancel()
	states, err := h.loadConnectionStates(ctx, sessionIDs)
	if err != nil {
		slog.WarnContext(ctx, "refreshing sockets failed", "error", err)
		return
	}

	statesBySession := make(map[uuid.UUID]connectionState, len(states))
	for _, state := range states {
		statesBySession[state.SessionID] = state
	}
	for _, connection := range connections {
		if state, isSignedIn := statesBySession[connection.Session.ID]; isSignedIn {
			connection.applyState(state)
		} else {
			connection.Close(closeUnauthenticated)
		}
	}
}
