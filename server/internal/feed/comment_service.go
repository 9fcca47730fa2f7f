package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/notifications"
	"floodlight/internal/pagination"
)

// ListComments returns a page of the comments that viewerID can see on a post, newest first.
func (s *Service) ListComments(ctx context.Context, viewerID, postID uuid.UUID, request pagination.Request) (pagination.Page[api.Comment], error) {
	if _, err := getVisiblePost(ctx, s.db, viewerID, postID); err != nil {
		return pagination.Page[api.Comment]{}, err
	}
	return listComments(ctx, s.db, viewerID, postID, request)
}

// CreateComment comments on a post and notifies its author. A repeat returns the first comment.
func (s *Service) CreateComment(ctx context.Context, authorID, postID uuid.UUID, request api.CreateCommentRequest) (api.CreatedComment, error) {
	var created api.CreatedComment
	err := s.changePost(ctx, authorID, postID, func(tx *database.Tx, post photoPost) error {
		comment, err := insertComment(ctx, tx, authorID, postID, request)
		if err != nil {
			return fmt.Errorf("insert comment %s: %w", request.ID, err)
		}
		if comment == nil {
			created.CommentCount = post.CommentCount
			created.Comment, err = getRepeatedComment(ctx, tx, authorID, postID, request.ID)
			return err
		}
		created = api.CreatedComment{Comment: *comment, CommentCount: post.CommentCount + 1}
		notifications.Create(tx, notifications.Occurrence{
			Type:        api.NotificationTypeComment,
			ActorID:     &authorID,
			SourceID:    comment.ID,
			TargetID:    postID,
			TargetRoute: buildPostRoute(postID),
			Preview:     comment.Text,
		}, post.AuthorID)
		return nil
	})
	return created, err
}

// getRepeatedComment returns the result of an earlier request that used commentID.
func getRepeatedComment(ctx context.Context, q database.Querier, authorID, postID, commentID uuid.UUID) (api.Comment, error) {
	stored, err := findComment(ctx, q, authorID, commentID)
	switch {
	case err != nil:
		return api.Comment{}, err
	case stored == nil || stored.Author.ID != authorID || stored.FeedItemID != postID:
		return api.Comment{}, apierror.IDConflict(commentID)
	case stored.Removed:
		return api.Comment{}, apierror.NotFound("comment")
	default:
		return stored.Comment, nil
	}
}

// DeleteComment removes one of the actor's own comments, and returns the post's comment count. A
// repeat succeeds.
func (s *Service) DeleteComment(ctx context.Context, actorID, postID, commentID uuid.UUID) (int, error) {
	var commentCount int
	err := s.changePost(ctx, actorID, postID, func(tx *database.Tx, post photoPost) error {
		stored, err := findComment(ctx, tx, actorID, commentID)
		switch {
		case err != nil:
			return err
		case stored == nil || stored.FeedItemID != postID:
			return apierror.NotFound("comment")
		case stored.Author.ID != actorID:
			return apierror.Forbidden("only its author can delete a comment")
		case stored.Removed:
			commentCount = post.CommentCount
			return nil
		default:
			commentCount = post.CommentCount - 1
			return RemoveComment(ctx, tx, commentID)
		}
	})
	return commentCount, err
}

// RemoveComment removes a comment and its notification, and lowers its post's count. It does nothing
// if the comment is missing or already removed.
func RemoveComment(ctx context.Context, tx *database.Tx, commentID uuid.UUID) error {
	if err := lockPostOfComment(ctx, tx, commentID); err != nil {
		return fmt.Errorf("lock the post of comment %s: %w", commentID, err)
	}
	authorID, err := markCommentRemoved(ctx, tx, commentID)
	if err != nil || authorID == nil {
		return err
	}
	return notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: *authorID, ID: commentID})
}
