package forum

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/points"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

const (
	// creditColumns gives a row of upvotes the shape of a leaderboard.Credit.
	creditColumns = `recipient_id, user_id AS giver_id, created_at AS given_at`

	trophyUpvoteCount = 10
)

type lockedPost struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	Upvotes  int
}

// SetUpvote gives or withdraws the voter's upvote. A repeat changes nothing.
func (s *Service) SetUpvote(ctx context.Context, voterID uuid.UUID, kind postKind, postID uuid.UUID, isUpvoted bool) (api.UpvoteState, error) {
	return users.RunAsUserForResult(ctx, s.db, voterID, func(tx *database.Tx) (api.UpvoteState, error) {
		post, err := database.GetRow[lockedPost](ctx, tx, string(kind.postType),
			`SELECT id, author_id, upvotes FROM `+kind.table+` WHERE id = $2 AND `+kind.isVisible+` FOR NO KEY UPDATE`, voterID, postID)
		if err != nil {
			return api.UpvoteState{}, err
		}
		if post.AuthorID == voterID {
			return api.UpvoteState{}, apierror.Forbidden("an author cannot upvote their own post")
		}
		if isUpvoted {
			err = addUpvote(ctx, tx, kind, &post, voterID)
		} else {
			err = withdrawUpvote(ctx, tx, kind, &post, voterID)
		}
		return api.UpvoteState{Upvotes: post.Upvotes, IsUpvoted: isUpvoted}, err
	})
}

func addUpvote(ctx context.Context, tx *database.Tx, kind postKind, post *lockedPost, voterID uuid.UUID) error {
	credit, err := database.FindRow[leaderboard.Credit](ctx, tx, `
		INSERT INTO upvotes (post_id, post_type, user_id, recipient_id, created_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT DO NOTHING RETURNING `+creditColumns, post.ID, kind.postType, voterID, post.AuthorID, tx.Now)
	if err != nil || credit == nil {
		return err
	}
	if err := addToUpvoteCount(ctx, tx, kind, post, 1); err != nil {
		return err
	}
	points.Award(tx, points.Entry{
		UserID: post.AuthorID, ActorID: voterID, Amount: points.UpvoteAmount,
		Reason: points.ReasonUpvote, SourceType: kind.pointSource, SourceID: post.ID,
	})
	if post.Upvotes == trophyUpvoteCount {
		trophies.Award(tx, post.AuthorID, trophies.TenUpvotes)
	}
	return leaderboard.AddCredits(ctx, tx, leaderboard.KindUpvote, *credit)
}

func withdrawUpvote(ctx context.Context, tx *database.Tx, kind postKind, post *lockedPost, voterID uuid.UUID) error {
	credit, err := database.FindRow[leaderboard.Credit](ctx, tx,
		`DELETE FROM upvotes WHERE post_id = $1 AND post_type = $2 AND user_id = $3 RETURNING `+creditColumns,
		post.ID, kind.postType, voterID)
	if err != nil || credit == nil {
		return err
	}
	if err := addToUpvoteCount(ctx, tx, kind, post, -1); err != nil {
		return err
	}
	if err := points.ReverseUpvote(ctx, tx, kind.pointSource, post.ID, voterID); err != nil {
		return err
	}
	return leaderboard.RemoveCredits(ctx, tx, leaderboard.KindUpvote, *credit)
}

func addToUpvoteCount(ctx context.Context, tx *database.Tx, kind postKind, post *lockedPost, change int) error {
	post.Upvotes += change
	_, err := tx.Exec(ctx, `UPDATE `+kind.table+` SET upvotes = $2 WHERE id = $1`, post.ID, post.Upvotes)
	return err
}
