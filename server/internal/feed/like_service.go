package feed

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/notifications"
)

// AddLike makes userID like a post, and notifies its author. A repeat changes nothing.
func (s *Service) AddLike(ctx context.Context, userID, postID uuid.UUID) (api.LikeState, error) {
	state := api.LikeState{IsLiked: true}
	err := s.changePost(ctx, userID, postID, func(tx *database.Tx, post photoPost) error {
		state.LikeCount = post.LikeCount
		isNew, err := insertLike(ctx, tx, userID, postID)
		if err != nil || !isNew {
			return err
		}
		state.LikeCount++
		notifications.Create(tx, notifications.Occurrence{
			Type:        api.NotificationTypeLike,
			ActorID:     &userID,
			SourceID:    postID,
			TargetID:    postID,
			TargetRoute: buildPostRoute(postID),
			Preview:     post.Caption,
		}, post.AuthorID)
		return leaderboard.AddCredits(ctx, tx, leaderboard.KindLike,
			leaderboard.Credit{RecipientID: post.AuthorID, GiverID: userID, GivenAt: tx.Now})
	})
	return state, err
}

// RemoveLike withdraws the like of userID and its notification. A repeat changes nothing.
func (s *Service) RemoveLike(ctx context.Context, userID, postID uuid.UUID) (api.LikeState, error) {
	state := api.LikeState{IsLiked: false}
	err := s.changePost(ctx, userID, postID, func(tx *database.Tx, post photoPost) error {
		state.LikeCount = post.LikeCount
		likedAt, err := deleteLike(ctx, tx, userID, postID)
		if err != nil || likedAt == nil {
			return err
		}
		state.LikeCount--
		if err := notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: userID, ID: postID}); err != nil {
			return err
		}
		return leaderboard.RemoveCredits(ctx, tx, leaderboard.KindLike,
			leaderboard.Credit{RecipientID: post.AuthorID, GiverID: userID, GivenAt: *likedAt})
	})
	return state, err
}
