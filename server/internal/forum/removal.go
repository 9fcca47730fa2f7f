package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/leaderboard"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
	"floodlight/internal/points"
)

// removedPost is a post that the transaction has just flagged as removed.
type removedPost struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
}

// RemoveTopic removes a topic with its replies and poll, and undoes their points, upvotes, counters,
// feed activity, notifications and images. It erases their text. A repeat does nothing.
func RemoveTopic(ctx context.Context, tx *database.Tx, topicID uuid.UUID) error {
	type removedTopic struct {
		removedPost
		CategoryID uuid.UUID
	}
	topic, err := database.FindRow[removedTopic](ctx, tx, `
		UPDATE topics SET removed = true, title = '', body = '', upvotes = 0, reply_count = 0
		WHERE id = $1 AND NOT removed RETURNING id, author_id, category_id`, topicID)
	if err != nil || topic == nil {
		return err
	}
	replies, err := flagRepliesRemoved(ctx, tx, `topic_id = $1`, topicID)
	if err != nil {
		return err
	}
	if err := deletePoll(ctx, tx, topicID); err != nil {
		return err
	}
	if err := addToTopicCount(ctx, tx, topic.CategoryID, -1); err != nil {
		return err
	}
	if err := media.DetachImages(ctx, tx, media.ContentTopic, topicID); err != nil {
		return err
	}
	if err := feed.RemoveTopicActivity(ctx, tx, topicID); err != nil {
		return err
	}
	if err := revokeCredit(ctx, tx, topicPosts, topic.removedPost); err != nil {
		return err
	}
	if err := revokeCredit(ctx, tx, replyPosts, replies...); err != nil {
		return err
	}
	tx.PublishAfterCommit(subjectTopicChanged, topicID)

	// The author of a reply that was removed earlier can still hold a notification of its quote.
	replierIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `SELECT DISTINCT author_id FROM replies WHERE topic_id = $1`, topicID)
	if err != nil {
		return err
	}
	return notifications.DeleteByRoute(ctx, tx, getTopicRoute(topicID), append(replierIDs, topic.AuthorID)...)
}

// RemoveReply removes a reply, and undoes its points, upvotes, counters, feed activity and
// notifications. It erases its text. A repeat does nothing.
func RemoveReply(ctx context.Context, tx *database.Tx, replyID uuid.UUID) error {
	topicID, err := database.FindValue[uuid.UUID](ctx, tx,
		`SELECT id FROM topics WHERE id = (SELECT topic_id FROM replies WHERE id = $1) FOR NO KEY UPDATE`, replyID)
	if err != nil || topicID == nil {
		return err
	}
	replies, err := flagRepliesRemoved(ctx, tx, `id = $1`, replyID)
	if err != nil || len(replies) == 0 {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH latest AS (
			SELECT author_id, created_at FROM replies WHERE topic_id = $1 AND NOT removed ORDER BY sequence DESC LIMIT 1
		)
		UPDATE topics SET reply_count = reply_count - 1,
			last_reply_at = coalesce((SELECT created_at FROM latest), created_at),
			last_replier_id = (SELECT author_id FROM latest)
		WHERE id = $1`, topicID)
	if err != nil {
		return fmt.Errorf("update the counters of topic %s: %w", topicID, err)
	}
	if err := feed.RemoveReplyActivity(ctx, tx, replies[0].AuthorID, *topicID, replyID); err != nil {
		return err
	}
	if err := revokeCredit(ctx, tx, replyPosts, replies...); err != nil {
		return err
	}
	tx.PublishAfterCommit(subjectTopicChanged, *topicID)
	return notifications.DeleteBySource(ctx, tx, notifications.Source{ActorID: replies[0].AuthorID, ID: replyID})
}

// DeleteUserData deletes a user's read positions, mutes and posting counters. Their posts, upvotes and
// poll votes stay, under the anonymized user.
func DeleteUserData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH counters AS (DELETE FROM posting_counters WHERE user_id = $1)
		DELETE FROM topic_readers WHERE user_id = $1`, userID)
	return err
}

func flagRepliesRemoved(ctx context.Context, tx *database.Tx, condition string, id uuid.UUID) ([]removedPost, error) {
	return database.QueryRows[removedPost](ctx, tx,
		`UPDATE replies SET removed = true, body = '', upvotes = 0 WHERE NOT removed AND `+condition+` RETURNING id, author_id`, id)
}

// revokeCredit reverses what the posts earned their authors: post counts, points and upvotes.
func revokeCredit(ctx context.Context, tx *database.Tx, kind postKind, posts ...removedPost) error {
	if len(posts) == 0 {
		return nil
	}
	var postIDs, authorIDs []uuid.UUID
	for _, post := range posts {
		postIDs = append(postIDs, post.ID)
		authorIDs = append(authorIDs, post.AuthorID)
	}
	upvotes, err := database.QueryRows[leaderboard.Credit](ctx, tx, `
		WITH counters AS (
			UPDATE posting_counters SET post_count = post_count - authors.removed_count
			FROM (SELECT id, count(*) AS removed_count FROM unnest($3::uuid[]) AS id GROUP BY id) AS authors
			WHERE user_id = authors.id AND post_type = $1
		)
		DELETE FROM upvotes WHERE post_type = $1 AND post_id = ANY($2) RETURNING `+creditColumns,
		kind.postType, postIDs, authorIDs)
	if err != nil {
		return fmt.Errorf("delete the upvotes of %d %s: %w", len(posts), kind.table, err)
	}
	if err := points.ReverseSources(ctx, tx, kind.pointSource, postIDs...); err != nil {
		return err
	}
	return leaderboard.RemoveCredits(ctx, tx, leaderboard.KindUpvote, upvotes...)
}
