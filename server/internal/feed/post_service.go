package feed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// GetPhotoPost returns a photo post, or a 404 if it is removed or hidden from viewerID.
func (s *Service) GetPhotoPost(ctx context.Context, viewerID, postID uuid.UUID) (api.FeedItem, error) {
	return getPostItem(ctx, s.db, viewerID, postID)
}

// CreatePhotoPost publishes uploaded images with a caption. A repeat returns the first post.
func (s *Service) CreatePhotoPost(ctx context.Context, authorID uuid.UUID, request api.CreatePhotoPostRequest) (api.FeedItem, error) {
	err := users.RunAsUser(ctx, s.db, authorID, func(tx *database.Tx) error {
		isNew, err := insertPost(ctx, tx, authorID, request)
		if err != nil {
			return fmt.Errorf("insert post %s: %w", request.ID, err)
		}
		if !isNew {
			if isOwn, err := isOwnPost(ctx, tx, authorID, request.ID); err != nil || isOwn {
				return err
			}
			return apierror.IDConflict(request.ID)
		}
		content := media.Content{Type: media.ContentFeedItem, ID: request.ID}
		if err := media.SetImages(ctx, tx, authorID, content, request.ImageIds); err != nil {
			return err
		}
		trophies.Award(tx, authorID, trophies.FirstPhotoPost)
		return nil
	})
	if err != nil {
		return api.FeedItem{}, err
	}
	return getPostItem(ctx, s.db, authorID, request.ID)
}

// DeletePhotoPost removes one of the actor's own posts. A repeat succeeds.
func (s *Service) DeletePhotoPost(ctx context.Context, actorID, postID uuid.UUID) error {
	return users.RunAsUser(ctx, s.db, actorID, func(tx *database.Tx) error {
		isOwn, err := isOwnPost(ctx, tx, actorID, postID)
		if err != nil {
			return err
		}
		if isOwn {
			return RemovePhotoPost(ctx, tx, postID)
		}
		if _, err := getVisiblePost(ctx, tx, actorID, postID); err != nil {
			return err
		}
		return apierror.Forbidden("only its author can delete a post")
	})
}

// RemovePhotoPost removes a post with its images, likes, comments, notifications and popularity. It
// does nothing if the post is missing or already removed.
func RemovePhotoPost(ctx context.Context, tx *database.Tx, postID uuid.UUID) error {
	authorID, err := markPostRemoved(ctx, tx, postID)
	if err != nil || authorID == nil {
		return err
	}
	if err := markPostCommentsRemoved(ctx, tx, postID); err != nil {
		return fmt.Errorf("remove the comments of post %s: %w", postID, err)
	}
	credits, err := deletePostLikes(ctx, tx, *authorID, postID)
	if err != nil {
		return fmt.Errorf("delete the likes of post %s: %w", postID, err)
	}
	if err := media.DetachImages(ctx, tx, media.ContentFeedItem, postID); err != nil {
		return err
	}
	if err := notifications.DeleteByRoute(ctx, tx, buildPostRoute(postID), *authorID); err != nil {
		return err
	}
	return leaderboard.RemoveCredits(ctx, tx, leaderboard.KindLike, credits...)
}

// changePost runs work under the locks of the actor and of a post that the actor can see.
func (s *Service) changePost(ctx context.Context, actorID, postID uuid.UUID, work func(tx *database.Tx, post photoPost) error) error {
	return users.RunAsUser(ctx, s.db, actorID, func(tx *database.Tx) error {
		post, err := lockVisiblePost(ctx, tx, actorID, postID)
		if err != nil {
			return err
		}
		return work(tx, post)
	})
}
