package messages

import (
	"context"
	"math"
	"strconv"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/pagination"
	"floodlight/internal/users"
)

// GetThread returns the peer, and the conversation if it exists. A conversation stays readable
// after its peer's account is deleted.
func (s *Service) GetThread(ctx context.Context, userID, peerID uuid.UUID) (api.Thread, error) {
	conversation, err := findConversationByPeer(ctx, s.db, userID, peerID)
	if err != nil {
		return api.Thread{}, err
	}
	if conversation != nil {
		return api.Thread{Peer: conversation.Peer, Conversation: conversation}, nil
	}
	peer, err := getReachablePeer(ctx, s.db, userID, peerID)
	return api.Thread{Peer: peer}, err
}

// ListMessages returns a page of the conversation with the peer, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, peerID uuid.UUID, request pagination.Request) (api.MessagePage, error) {
	start, err := parseCursor(request.Cursor)
	if err != nil {
		return api.MessagePage{}, err
	}
	conversationID, err := findConversationID(ctx, s.db, userID, peerID)
	if err != nil {
		return api.MessagePage{}, err
	}
	if conversationID == nil {
		_, err := getReachablePeer(ctx, s.db, userID, peerID)
		return api.MessagePage{Items: []api.Message{}}, err
	}

	// One row more than the limit shows whether another page follows.
	limit := request.GetLimit()
	items, err := listMessagesBefore(ctx, s.db, *conversationID, start, limit+1)
	if err != nil || len(items) <= limit {
		return api.MessagePage{Items: items}, err
	}
	return api.MessagePage{Items: items[:limit], NextCursor: new(strconv.Itoa(items[limit-1].SequenceNumber))}, nil
}

// MarkRead advances the user's read position to sequenceNumber, or to the last message if that is lower.
func (s *Service) MarkRead(ctx context.Context, userID, peerID uuid.UUID, sequenceNumber int) error {
	return users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		conversationID, err := findConversationID(ctx, tx, userID, peerID)
		if err != nil {
			return err
		}
		if conversationID == nil {
			return apierror.NotFound("conversation")
		}
		conversation, err := lockConversation(ctx, tx, *conversationID)
		if err != nil {
			return err
		}
		hasMoved, err := advanceReadPosition(ctx, tx, userID, conversation.ID, min(sequenceNumber, conversation.LastSequenceNumber))
		if err != nil || !hasMoved {
			return err
		}
		appendMemberEvents(tx, conversation, eventConversationChanged, conversation.ID)

		unreadCount, err := recountUnreadMessages(ctx, tx, userID, conversation.ID)
		if err != nil || unreadCount > 0 {
			return err
		}
		return notifications.MarkTargetRead(ctx, tx, userID, conversation.ID)
	})
}

// getReachablePeer returns a 404 unless userID can send a message to peerID.
func getReachablePeer(ctx context.Context, q database.Querier, userID, peerID uuid.UUID) (api.UserSummary, error) {
	if peerID == userID {
		return api.UserSummary{}, apierror.NotFound("user")
	}
	return users.GetVisibleUser(ctx, q, userID, peerID)
}

// parseCursor returns the sequence number below which a page starts.
func parseCursor(cursor *string) (int, error) {
	if cursor == nil {
		return math.MaxInt32, nil
	}
	sequenceNumber, err := strconv.ParseInt(*cursor, 10, 32)
	if err != nil {
		return 0, apierror.InvalidField("cursor", "is not the nextCursor of a page")
	}
	return int(sequenceNumber), nil
}
