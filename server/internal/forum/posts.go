package forum

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/points"
	"floodlight/internal/trophies"
)

// postKind holds what differs between the two kinds of post, topics and replies.
type postKind struct {
	postType api.PostType
	table    string
	// isVisible is the SQL condition under which the viewer $1 can see a row of table.
	isVisible string

	pointSource points.SourceType
	pointReason points.Reason
	pointAmount int
	// milestones maps a user's number of posts to the trophy that it earns.
	milestones map[int]trophies.Trophy

	// A user can create postingLimit posts per postingWindow.
	postingLimit  int
	postingWindow time.Duration
}

var (
	topicPosts = postKind{
		postType:      api.PostTypeTopic,
		table:         "topics",
		isVisible:     isTopicVisible,
		pointSource:   points.SourceTopic,
		pointReason:   points.ReasonTopic,
		pointAmount:   points.TopicAmount,
		milestones:    map[int]trophies.Trophy{1: trophies.FirstTopic},
		postingLimit:  50,
		postingWindow: time.Hour,
	}
	replyPosts = postKind{
		postType:      api.PostTypeReply,
		table:         "replies",
		isVisible:     isReplyVisible + ` AND ` + isReplyTopicVisible,
		pointSource:   points.SourceReply,
		pointReason:   points.ReasonReply,
		pointAmount:   points.ReplyAmount,
		milestones:    map[int]trophies.Trophy{1: trophies.FirstReply, 100: trophies.HundredReplies},
		postingLimit:  150,
		postingWindow: 5 * time.Minute,
	}
)

// creditNewPost counts a new post against its author's posting limit, and awards its points and trophy.
func creditNewPost(tx *database.Tx, kind postKind, authorID, postID uuid.UUID) {
	tx.Queue(`
		INSERT INTO posting_counters AS counter (user_id, post_type, post_count, window_ends_at, window_count)
		VALUES ($1, $2, 1, $4, 1)
		ON CONFLICT (user_id, post_type) DO UPDATE SET
			post_count = counter.post_count + 1,
			window_ends_at = CASE WHEN counter.window_ends_at > $3 THEN counter.window_ends_at ELSE $4 END,
			window_count = CASE WHEN counter.window_ends_at > $3 THEN counter.window_count + 1 ELSE 1 END
		RETURNING post_count, window_count, window_ends_at`,
		authorID, kind.postType, tx.Now, tx.Now.Add(kind.postingWindow),
	).QueryRow(func(row pgx.Row) error {
		var postCount, windowCount int
		var windowEndsAt time.Time
		if err := row.Scan(&postCount, &windowCount, &windowEndsAt); err != nil {
			return fmt.Errorf("count a new %s: %w", kind.postType, err)
		}
		if windowCount > kind.postingLimit {
			message := fmt.Sprintf("the limit is %d %s in %s", kind.postingLimit, kind.table, kind.postingWindow)
			return apierror.TooManyRequests(api.ErrorCodeRateLimited, message, windowEndsAt.Sub(tx.Now))
		}
		if trophy, isMilestone := kind.milestones[postCount]; isMilestone {
			trophies.Award(tx, authorID, trophy)
		}
		return nil
	})
	points.Award(tx, points.Entry{
		UserID: authorID, ActorID: authorID, Amount: kind.pointAmount,
		Reason: kind.pointReason, SourceType: kind.pointSource, SourceID: postID,
	})
}

// isReplay reports whether a create request repeats an earlier one. storedAuthorID is the author of the
// post that already has the request's id, if any. It fails if that is another user.
func isReplay(storedAuthorID *uuid.UUID, authorID, id uuid.UUID) (bool, error) {
	if storedAuthorID != nil && *storedAuthorID != authorID {
		return false, apierror.IDConflict(id)
	}
	return storedAuthorID != nil, nil
}

// describeIDConflict covers another user's concurrent insert of the same id.
func describeIDConflict(err error, kind postKind, id uuid.UUID) error {
	if database.IsUniqueViolation(err, kind.table+"_pkey") {
		return apierror.IDConflict(id)
	}
	return err
}

// checkAuthor refuses a change to another user's post. It accepts the author's removed post.
func checkAuthor(ctx context.Context, tx *database.Tx, kind postKind, userID, postID uuid.UUID) error {
	authorID, err := database.GetValue[uuid.UUID](ctx, tx, string(kind.postType),
		`SELECT author_id FROM `+kind.table+` WHERE id = $2 AND (author_id = $1 OR `+kind.isVisible+`)`, userID, postID)
	if err == nil && authorID != userID {
		return apierror.Forbidden(fmt.Sprintf("only the author can change a %s", kind.postType))
	}
	return err
}

func getTopicRoute(topicID uuid.UUID) string {
	return "/topics/" + topicID.String()
}
