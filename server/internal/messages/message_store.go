package messages

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

func findMessage(ctx context.Context, q database.Querier, id uuid.UUID) (*api.Message, error) {
	return database.FindValue[api.Message](ctx, q, `SELECT message FROM message_details WHERE id = $1`, id)
}

func getMessage(ctx context.Context, q database.Querier, id uuid.UUID) (api.Message, error) {
	return database.QueryValue[api.Message](ctx, q, `SELECT message FROM message_details WHERE id = $1`, id)
}

// listMessagesBefore returns up to limit messages below sequenceNumber, newest first.
func listMessagesBefore(ctx context.Context, q database.Querier, conversationID uuid.UUID, sequenceNumber, limit int) ([]api.Message, error) {
	return database.QueryValues[api.Message](ctx, q, `
		SELECT message FROM message_details WHERE conversation_id = $1 AND sequence_number < $2
		ORDER BY sequence_number DESC LIMIT $3`, conversationID, sequenceNumber, limit)
}

// insertMessage stores the conversation's last message, and reports false if id is taken.
func insertMessage(ctx context.Context, tx *database.Tx, conversation lockedConversation, id, senderID uuid.UUID, text string) (bool, error) {
	result, err := tx.Exec(ctx, `
		INSERT INTO messages (id, conversation_id, sender_id, sequence_number, text, created_at)
		VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
		id, conversation.ID, senderID, conversation.LastSequenceNumber, text, tx.Now)
	return result.RowsAffected() > 0, err
}

// updateMessageText reports false if the text is unchanged or the message is deleted.
func updateMessageText(ctx context.Context, tx *database.Tx, id uuid.UUID, text string) (bool, error) {
	result, err := tx.Exec(ctx,
		`UPDATE messages SET text = $2::text, edited_at = $3 WHERE id = $1 AND text <> $2 AND deleted_at IS NULL`, id, text, tx.Now)
	return result.RowsAffected() > 0, err
}

// eraseMessage keeps the row, so that a replayed request cannot send the message again. It reports
// false if the message was deleted before.
func eraseMessage(ctx context.Context, tx *database.Tx, id uuid.UUID) (bool, error) {
	result, err := tx.Exec(ctx, `UPDATE messages SET text = '', deleted_at = $2 WHERE id = $1 AND deleted_at IS NULL`, id, tx.Now)
	return result.RowsAffected() > 0, err
}

// deleteSentMessages returns the ids of the deleted rows.
func deleteSentMessages(ctx context.Context, tx *database.Tx, senderID uuid.UUID) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, tx, `
		DELETE FROM messages
		WHERE sender_id = $1 AND conversation_id IN (SELECT conversation_id FROM conversation_members WHERE user_id = $1)
		RETURNING id`, senderID)
}
