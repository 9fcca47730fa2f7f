package messages

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
	"floodlight/internal/users"
)

// photoPreview is the notification text of a message that has only an image.
const photoPreview = "Sent a photo"

// SendMessage stores a message and notifies its recipient. A repeat returns the stored message.
func (s *Service) SendMessage(ctx context.Context, senderID, recipientID uuid.UUID, request api.SendMessageRequest) (api.Message, error) {
	if err := checkContent(request.Text, request.ImageID != nil); err != nil {
		return api.Message{}, err
	}
	return users.RunAsUserForResult(ctx, s.db, senderID, func(tx *database.Tx) (api.Message, error) {
		stored, err := findMessage(ctx, tx, request.ID)
		if err != nil {
			return api.Message{}, err
		}
		if stored != nil && stored.SenderID == senderID {
			return *stored, nil
		}
		if err := createMessage(ctx, tx, senderID, recipientID, request); err != nil {
			return api.Message{}, err
		}
		return getMessage(ctx, tx, request.ID)
	})
}

func createMessage(ctx context.Context, tx *database.Tx, senderID, recipientID uuid.UUID, request api.SendMessageRequest) error {
	if err := checkRecipient(ctx, tx, senderID, recipientID); err != nil {
		return err
	}
	conversation, err := advanceConversation(ctx, tx, senderID, recipientID)
	if err != nil {
		return err
	}
	isInserted, err := insertMessage(ctx, tx, conversation, request.ID, senderID, request.Text)
	if err != nil {
		return err
	}
	if !isInserted {
		return apierror.IDConflict(request.ID)
	}
	if request.ImageID != nil {
		content := media.Content{Type: media.ContentMessage, ID: request.ID, ViewerIDs: conversation.MemberIDs}
		if err := media.SetImages(ctx, tx, senderID, content, []uuid.UUID{*request.ImageID}); err != nil {
			return err
		}
	}

	appendMemberEvents(tx, conversation, eventMessageChanged, request.ID)
	notifications.Create(tx, notifications.Occurrence{
		Type:        api.NotificationTypeMessage,
		ActorID:     &senderID,
		SourceID:    request.ID,
		TargetID:    conversation.ID,
		TargetRoute: "/messages/" + senderID.String(),
		Preview:     getPreview(request.Text),
	}, recipientID)
	return nil
}

// EditMessage replaces the text of the sender's own message, without a new notification.
func (s *Service) EditMessage(ctx context.Context, senderID, messageID uuid.UUID, text string) (api.Message, error) {
	return s.changeOwnMessage(ctx, senderID, messageID, func(tx *database.Tx, message api.Message) error {
		if message.DeletedAt != nil {
			return apierror.NotFound("message")
		}
		if err := checkContent(text, message.Image != nil); err != nil {
			return err
		}
		conversation, err := lockConversation(ctx, tx, message.ConversationID)
		if err != nil {
			return err
		}
		if err := checkRecipient(ctx, tx, senderID, conversation.getPeerID(senderID)); err != nil {
			return err
		}
		isUpdated, err := updateMessageText(ctx, tx, messageID, text)
		if err != nil || !isUpdated {
			return err
		}
		appendMemberEvents(tx, conversation, eventMessageChanged, messageID)
		return notifications.UpdatePreview(ctx, tx, notifications.Source{ActorID: senderID, ID: messageID}, getPreview(text))
	})
}

// DeleteMessage erases the sender's own message for both members, also after a block.
func (s *Service) DeleteMessage(ctx context.Context, senderID, messageID uuid.UUID) (api.Message, error) {
	return s.changeOwnMessage(ctx, senderID, messageID, func(tx *database.Tx, _ api.Message) error {
		return RemoveMessage(ctx, tx, messageID)
	})
}

// changeOwnMessage runs change in a transaction and returns the message as change left it.
func (s *Service) changeOwnMessage(ctx context.Context, senderID, messageID uuid.UUID, change func(*database.Tx, api.Message) error) (api.Message, error) {
	return users.RunAsUserForResult(ctx, s.db, senderID, func(tx *database.Tx) (api.Message, error) {
		message, err := findMessage(ctx, tx, messageID)
		if err != nil {
			return api.Message{}, err
		}
		if message == nil || message.SenderID != senderID {
			return api.Message{}, apierror.NotFound("message")
		}
		if err := change(tx, *message); err != nil {
			return api.Message{}, err
		}
		return getMessage(ctx, tx, messageID)
	})
}

func checkContent(text string, hasImage bool) error {
	if text == "" && !hasImage {
		return apierror.BadRequest(api.ErrorCodeMessageEmpty, "text must not be empty in a message without an image")
	}
	return nil
}

// checkRecipient gives one answer for a block and a deleted account, so that a block is not revealed.
func checkRecipient(ctx context.Context, tx *database.Tx, senderID, recipientID uuid.UUID) error {
	_, err := getReachablePeer(ctx, tx, senderID, recipientID)
	if _, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
		return apierror.New(http.StatusForbidden, api.ErrorCodeRecipientUnavailable, "the recipient cannot receive messages from the caller")
	}
	return err
}

func getPreview(text string) string {
	if text == "" {
		return photoPreview
	}
	return text
}
