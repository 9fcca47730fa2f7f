package rooms

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

const chatMessageColumns = `id, sequence, text, created_at, (SELECT summary FROM user_summaries WHERE id = author_id) AS author`

type chatMessage struct {
	api.RoomChatMessage
	RoomID  uuid.UUID
	Removed bool
}

func findChatMessage(ctx context.Context, q database.Querier, id uuid.UUID) (*chatMessage, error) {
	return database.FindRow[chatMessage](ctx, q, `SELECT `+chatMessageColumns+`, room_id, removed FROM room_chat_messages WHERE id = $1`, id)
}

func listChatHistory(ctx context.Context, q database.Querier, viewerID, roomID uuid.UUID) ([]api.RoomChatMessage, error) {
	return database.QueryRows[api.RoomChatMessage](ctx, q, `
		SELECT `+chatMessageColumns+` FROM (
			SELECT * FROM room_chat_messages
			WHERE room_id = $1 AND NOT removed AND author_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $2)
			ORDER BY version DESC LIMIT $3
		) latest ORDER BY sequence`, roomID, viewerID, chatHistoryLength)
}

// listChangedChatMessages returns the messages whose version is above afterVersion and at most lastVersion.
func listChangedChatMessages(ctx context.Context, q database.Querier, roomID uuid.UUID, afterVersion, lastVersion int64) ([]chatMessage, error) {
	return database.QueryRows[chatMessage](ctx, q, `
		SELECT `+chatMessageColumns+`, removed FROM room_chat_messages
		WHERE room_id = $1 AND version > $2 AND version <= $3 ORDER BY version`, roomID, afterVersion, lastVersion)
}
