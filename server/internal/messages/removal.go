package messages

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
)

// RemoveMessage erases a message's text and image and withdraws its notification. It does nothing if
// the message is missing or already deleted.
func RemoveMessage(ctx context.Context, tx *database.Tx, messageID uuid.UUID) error {
	message, err := findMessage(ctx, tx, messageID)
	if err != nil || message == nil {
		return err
	}
	conversation, err := lockConversation(ctx, tx, message.ConversationID)
	if err != nil {
		return err
	}
	isErased, err := eraseMessage(ctx, tx, messageID)
	if err != nil || !isErased {
		return err
	}
	if _, err := recountUnreadMessages(ctx, tx, conversation.getPeerID(message.SenderID), conversation.ID); err != nil {
		return err
	}
	if err := media.DetachImages(ctx, tx, media.ContentMessage, messageID); err != nil {
		return err
	}
	appendMemberEvents(tx, conversation, eventMessageChanged, messageID)
	return notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: message.SenderID, ID: messageID})
}

// DeleteUserData deletes the messages that a user sent, with their images. Each peer keeps their own.
// notifications.DeleteUserData withdraws the notifications.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	conversations, err := lockUserConversations(ctx, tx, userID)
	if err != nil {
		return fmt.Errorf("lock the conversations of user %s: %w", userID, err)
	}
	messageIDs, err := deleteSentMessages(ctx, tx, userID)
	if err != nil {
		return fmt.Errorf("delete the messages of user %s: %w", userID, err)
	}
	if err := clearPeerUnreadCounts(ctx, tx, userID); err != nil {
		return err
	}
	for _, conversation := range conversations {
		tx.AppendEvent(conversation.getPeerID(userID), eventConversationChanged, conversation.ID)
	}
	return media.DetachImages(ctx, tx, media.ContentMessage, messageIDs...)
}
