package messages

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// conversationColumns fill an api.Conversation from the member's side, named own.
const conversationColumns = `
	own.conversation_id AS id, own.last_message_at, own.unread_count,
	ARRAY[least(own.user_id, own.peer_id), greatest(own.user_id, own.peer_id)] AS member_ids,
	(SELECT summary FROM user_summaries WHERE id = own.peer_id) AS peer,
	(SELECT read_sequence_number FROM conversation_members
		WHERE user_id = own.peer_id AND peer_id = own.user_id) AS peer_read_sequence_number,
	(SELECT message FROM message_details WHERE conversation_id = own.conversation_id
		ORDER BY sequence_number DESC LIMIT 1) AS last_message`

// lockedConversation is a conversation whose row the transaction has locked.
type lockedConversation struct {
	ID                 uuid.UUID
	MemberIDs          []uuid.UUID
	LastSequenceNumber int
}

func (c lockedConversation) getPeerID(memberID uuid.UUID) uuid.UUID {
	return c.MemberIDs[1-slices.Index(c.MemberIDs, memberID)]
}

// listConversations omits a conversation that its peer's account deletion has left empty.
func listConversations(ctx context.Context, q database.Querier, userID uuid.UUID, request pagination.Request) (pagination.Page[api.Conversation], error) {
	return pagination.QueryNewestFirst[api.Conversation](ctx, q, request, `
		SELECT `+conversationColumns+`, own.last_message_at, own.position
		FROM visible_conversation_members own
		WHERE user_id = $4 AND (last_message_at, position) < ($1, $2)
			AND EXISTS (SELECT FROM messages WHERE conversation_id = own.conversation_id)
		ORDER BY own.last_message_at DESC, own.position DESC LIMIT $3`, userID)
}

func findConversation(ctx context.Context, q database.Querier, userID, conversationID uuid.UUID) (*api.Conversation, error) {
	return database.FindRow[api.Conversation](ctx, q,
		`SELECT `+conversationColumns+` FROM visible_conversation_members own WHERE user_id = $1 AND conversation_id = $2`,
		userID, conversationID)
}

func findConversationByPeer(ctx context.Context, q database.Querier, userID, peerID uuid.UUID) (*api.Conversation, error) {
	return database.FindRow[api.Conversation](ctx, q,
		`SELECT `+conversationColumns+` FROM visible_conversation_members own WHERE user_id = $1 AND peer_id = $2`,
		userID, peerID)
}

func findConversationID(ctx context.Context, q database.Querier, userID, peerID uuid.UUID) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, q,
		`SELECT conversation_id FROM visible_conversation_members WHERE user_id = $1 AND peer_id = $2`, userID, peerID)
}

func countUnreadMessages(ctx context.Context, q database.Querier, userID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, q, `
		SELECT least(coalesce(sum(unread_count), 0), $2) FROM (
			SELECT unread_count FROM visible_conversation_members WHERE user_id = $1 AND unread_count > 0 LIMIT $2
		) AS unread`, userID, pagination.MaxBadgeCount)
}

func lockConversation(ctx context.Context, tx *database.Tx, id uuid.UUID) (lockedConversation, error) {
	conversation, err := database.QueryRow[lockedConversation](ctx, tx,
		`SELECT id, member_ids, last_sequence_number FROM conversations WHERE id = $1 FOR NO KEY UPDATE`, id)
	if err != nil {
		return conversation, fmt.Errorf("lock conversation %s: %w", id, err)
	}
	return conversation, nil
}

func lockUserConversations(ctx context.Context, tx *database.Tx, userID uuid.UUID) ([]lockedConversation, error) {
	return database.QueryRows[lockedConversation](ctx, tx, `
		SELECT id, member_ids, last_sequence_number FROM conversations
		WHERE id IN (SELECT conversation_id FROM conversation_members WHERE user_id = $1)
		ORDER BY id FOR NO KEY UPDATE`, userID)
}

// advanceConversation creates or locks the conversation, takes its next sequence number, and counts
// one more unread message for the recipient.
func advanceConversation(ctx context.Context, tx *database.Tx, senderID, recipientID uuid.UUID) (lockedConversation, error) {
	conversation, err := database.QueryRow[lockedConversation](ctx, tx, `
		WITH conversation AS (
			INSERT INTO conversations (member_ids, last_sequence_number)
			VALUES (ARRAY[least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid)], 1)
			ON CONFLICT (member_ids) DO UPDATE SET last_sequence_number = conversations.last_sequence_number + 1
			RETURNING id, member_ids, last_sequence_number
		), members AS (
			INSERT INTO conversation_members AS member (user_id, peer_id, conversation_id, last_message_at, unread_count)
			SELECT user_id, peer_id, conversation.id, $3, unread_count
			FROM conversation, (VALUES ($1::uuid, $2::uuid, 0), ($2, $1, 1)) AS sides (user_id, peer_id, unread_count)
			ON CONFLICT (user_id, peer_id) DO UPDATE SET
				last_message_at = greatest(member.last_message_at, excluded.last_message_at),
				unread_count = member.unread_count + excluded.unread_count
		)
		SELECT * FROM conversation`, senderID, recipientID, tx.Now)
	if err != nil {
		return conversation, fmt.Errorf("advance the conversation: %w", err)
	}
	return conversation, nil
}

// advanceReadPosition reports whether the position moved.
func advanceReadPosition(ctx context.Context, tx *database.Tx, userID, conversationID uuid.UUID, sequenceNumber int) (bool, error) {
	result, err := tx.Exec(ctx, `
		UPDATE conversation_members SET read_sequence_number = $3
		WHERE user_id = $1 AND conversation_id = $2 AND read_sequence_number < $3`,
		userID, conversationID, sequenceNumber)
	return result.RowsAffected() > 0, err
}

// recountUnreadMessages stores and returns one member's unread count.
func recountUnreadMessages(ctx context.Context, tx *database.Tx, userID, conversationID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, tx, `
		UPDATE conversation_members SET unread_count = (
			SELECT count(*) FROM messages
			WHERE conversation_id = $2 AND sequence_number > read_sequence_number
				AND sender_id = peer_id AND deleted_at IS NULL)
		WHERE user_id = $1 AND conversation_id = $2
		RETURNING unread_count`, userID, conversationID)
}

func clearPeerUnreadCounts(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE conversation_members SET unread_count = 0
		WHERE peer_id = $1 AND user_id IN (SELECT peer_id FROM conversation_members WHERE user_id = $1)`, userID)
	return err
}
