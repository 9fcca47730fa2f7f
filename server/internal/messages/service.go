// Package messages implements private conversations between two users.
//
// A conversation is addressed by the other member, the peer, and is created by its first message.
// Every change locks the conversation's row, which orders sequence numbers and unread counts.
package messages

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/realtime"
)

const (
	eventMessageChanged      = string(api.MessageChangedEventTypeMessageChanged)
	eventConversationChanged = string(api.ConversationChangedEventTypeConversationChanged)
)

// Service implements conversations and their messages.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// RegisterEvents registers the loaders of the message events and the relay of typing messages.
func (s *Service) RegisterEvents(hub *realtime.Hub) {
	realtime.HandleEvent(hub, eventMessageChanged, s.loadMessageEvent)
	realtime.HandleEvent(hub, eventConversationChanged, s.loadConversationEvent)
	realtime.HandleMessage(hub, string(api.TypingMessageTypeConversationTyping),
		func(_ context.Context, connection *realtime.Connection, message api.TypingMessage) error {
			if !connection.IsBlocked(message.PeerID) {
				hub.SendToUser(message.PeerID, realtime.EncodeFrame(api.TypingMessage{Type: message.Type, PeerID: connection.Session.UserID}))
			}
			return nil
		})
}

func (s *Service) loadMessageEvent(ctx context.Context, viewerID, messageID uuid.UUID) (*api.MessageChangedEvent, error) {
	message, err := findMessage(ctx, s.db, messageID)
	if err != nil || message == nil {
		return nil, err
	}
	conversation, err := findConversation(ctx, s.db, viewerID, message.ConversationID)
	if err != nil || conversation == nil {
		return nil, err
	}
	return &api.MessageChangedEvent{
		Type:         api.MessageChangedEventTypeMessageChanged,
		Message:      *message,
		Conversation: *conversation,
	}, nil
}

func (s *Service) loadConversationEvent(ctx context.Context, viewerID, conversationID uuid.UUID) (*api.ConversationChangedEvent, error) {
	conversation, err := findConversation(ctx, s.db, viewerID, conversationID)
	if err != nil || conversation == nil {
		return nil, err
	}
	return &api.ConversationChangedEvent{Type: api.ConversationChangedEventTypeConversationChanged, Conversation: *conversation}, nil
}

// appendMemberEvents tells both members, so that each of their devices follows.
func appendMemberEvents(tx *database.Tx, conversation lockedConversation, eventType string, entityID uuid.UUID) {
	for _, memberID := range conversation.MemberIDs {
		tx.AppendEvent(memberID, eventType, entityID)
	}
}
