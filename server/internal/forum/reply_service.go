package forum

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/notifications"
	"floodlight/internal/pagination"
	"floodlight/internal/users"
)

// ListReplies returns a page of replies. Its bounds skip removed and hidden replies, so the pages
// before and after it continue without a gap.
func (s *Service) ListReplies(ctx context.Context, viewerID, topicID uuid.UUID, parameters api.ListRepliesParams) (api.ReplyPage, error) {
	if parameters.After != nil && parameters.Before != nil {
		return api.ReplyPage{}, apierror.InvalidField("before", "cannot be combined with after")
	}
	topic, err := getTopicHeader(ctx, s.db, viewerID, topicID)
	if err != nil {
		return api.ReplyPage{}, err
	}
	limit := pagination.Request{Limit: parameters.Limit}.GetLimit()
	page := api.ReplyPage{StartSequence: 1, EndSequence: topic.LastSequence, LastSequence: topic.LastSequence}

	if parameters.Before != nil {
		page.EndSequence = min(*parameters.Before-1, topic.LastSequence)
		page.Items, err = listRepliesDescending(ctx, s.db, viewerID, topicID, page.EndSequence, limit)
		slices.Reverse(page.Items)
		if len(page.Items) == limit {
			page.StartSequence = page.Items[0].Sequence
		}
		return page, err
	}

	if parameters.After != nil {
		page.StartSequence = min(*parameters.After, topic.LastSequence) + 1
	}
	page.Items, err = listRepliesAscending(ctx, s.db, viewerID, topicID, page.StartSequence, topic.LastSequence, limit)
	if len(page.Items) == limit {
		page.EndSequence = page.Items[limit-1].Sequence
	}
	return page, err
}

// CreateReply appends a reply to a topic. A replay returns the stored one.
func (s *Service) CreateReply(ctx context.Context, authorID, topicID uuid.UUID, request api.CreateReplyRequest) (api.Reply, error) {
	if request.QuotedReplyID != nil && request.QuotesTopic != nil && *request.QuotesTopic {
		return api.Reply{}, apierror.InvalidField("quotesTopic", "cannot be combined with quotedReplyId")
	}
	return users.RunAsUserForResult(ctx, s.db, authorID, func(tx *database.Tx) (api.Reply, error) {
		topic, err := lockReplyTarget(ctx, tx, authorID, topicID, request.ID)
		if err != nil {
			return api.Reply{}, err
		}
		isStored, err := isReplay(topic.StoredReplyAuthorID, authorID, request.ID)
		if err != nil {
			return api.Reply{}, err
		}
		if isStored {
			return getReply(ctx, tx, authorID, request.ID)
		}
		return appendReply(ctx, tx, authorID, topic, request)
	})
}

func appendReply(ctx context.Context, tx *database.Tx, authorID uuid.UUID, topic replyTarget, request api.CreateReplyRequest) (api.Reply, error) {
	if err := checkQuotedReply(ctx, tx, authorID, topic.ID, request.QuotedReplyID); err != nil {
		return api.Reply{}, err
	}
	reply, err := insertReply(ctx, tx, authorID, topic.topicHeader, request)
	if err != nil {
		return api.Reply{}, err
	}
	feed.RecordReply(tx, authorID, topic.ID, reply.ID)
	creditNewPost(tx, replyPosts, authorID, reply.ID)
	tx.PublishAfterCommit(subjectTopicChanged, topic.ID)
	return reply, notifyOfReply(ctx, tx, topic, reply)
}

func checkQuotedReply(ctx context.Context, tx *database.Tx, authorID, topicID uuid.UUID, quotedReplyID *uuid.UUID) error {
	if quotedReplyID == nil {
		return nil
	}
	isQuotable, err := isReplyQuotable(ctx, tx, authorID, topicID, *quotedReplyID)
	if err == nil && !isQuotable {
		return apierror.Conflict(api.ErrorCodeQuoteUnavailable, "quotedReplyId does not name a visible reply of the topic")
	}
	return err
}

// notifyOfReply tells the quoted user and the topic's author. A user who is both is told once.
func notifyOfReply(ctx context.Context, tx *database.Tx, topic replyTarget, reply api.Reply) error {
	if reply.Quote != nil && reply.Quote.Source != nil {
		quotedUserID := reply.Quote.Source.Author.ID
		isAccepted, err := acceptsNotifications(ctx, tx, quotedUserID, topic.topicHeader)
		if err == nil && isAccepted {
			notifyUser(tx, quotedUserID, api.NotificationTypeQuote, topic.topicHeader, reply)
		}
		if err != nil || quotedUserID == topic.AuthorID {
			return err
		}
	}
	if !topic.IsMutedByAuthor {
		notifyUser(tx, topic.AuthorID, api.NotificationTypeTopicReply, topic.topicHeader, reply)
	}
	return nil
}

func notifyUser(tx *database.Tx, recipientID uuid.UUID, notificationType api.NotificationType, topic topicHeader, reply api.Reply) {
	notifications.Create(tx, notifications.Occurrence{
		Type:        notificationType,
		ActorID:     &reply.Author.ID,
		SourceID:    reply.ID,
		TargetID:    topic.ID,
		TargetRoute: fmt.Sprintf("%s?reply=%d", getTopicRoute(topic.ID), reply.Sequence),
		Subject:     topic.Title,
		Preview:     reply.Body,
	}, recipientID)
}

// UpdateReply edits the author's reply. An unchanged body does not mark it as edited.
func (s *Service) UpdateReply(ctx context.Context, authorID, replyID uuid.UUID, body string) (api.Reply, error) {
	return users.RunAsUserForResult(ctx, s.db, authorID, func(tx *database.Tx) (api.Reply, error) {
		if err := checkAuthor(ctx, tx, replyPosts, authorID, replyID); err != nil {
			return api.Reply{}, err
		}
		if err := updateReplyBody(ctx, tx, replyID, body); err != nil {
			return api.Reply{}, err
		}
		if err := notifications.UpdatePreview(ctx, tx, notifications.Source{ActorID: authorID, ID: replyID}, body); err != nil {
			return api.Reply{}, err
		}
		return getReply(ctx, tx, authorID, replyID)
	})
}

// DeleteReply removes the author's reply. A repeat succeeds.
func (s *Service) DeleteReply(ctx context.Context, authorID, replyID uuid.UUID) error {
	return users.RunAsUser(ctx, s.db, authorID, func(tx *database.Tx) error {
		if err := checkAuthor(ctx, tx, replyPosts, authorID, replyID); err != nil {
			return err
		}
		return RemoveReply(ctx, tx, replyID)
	})
}
