package forum_test

import (
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const mismatchedCountersQuery = `
	SELECT ARRAY(
		SELECT 'ledger of ' || user_id FROM user_points
		WHERE points <> (SELECT coalesce(sum(amount), 0) FROM point_entries WHERE user_id = user_points.user_id)
		UNION ALL
		SELECT 'points of ' || user_id FROM user_points
		WHERE points <> 10 * (SELECT count(*) FROM topics WHERE author_id = user_id AND NOT removed)
			+ 5 * (SELECT count(*) FROM replies WHERE author_id = user_id AND NOT removed)
			+ 2 * (SELECT count(*) FROM upvotes WHERE recipient_id = user_points.user_id)
		UNION ALL
		SELECT 'popularity of ' || id FROM users
		WHERE coalesce((SELECT upvote_count FROM popularity_scores WHERE user_id = users.id AND week = '-infinity'), 0)
			<> (SELECT count(*) FROM upvotes WHERE recipient_id = users.id)
		UNION ALL
		SELECT 'category ' || id FROM categories
		WHERE topic_count <> (SELECT count(*) FROM topics WHERE category_id = categories.id AND NOT removed)
		UNION ALL
		SELECT 'topic ' || id FROM topics
		WHERE NOT removed AND (reply_count <> (SELECT count(*) FROM replies WHERE topic_id = topics.id AND NOT removed)
			OR upvotes <> (SELECT count(*) FROM upvotes WHERE post_id = topics.id))
		UNION ALL
		SELECT 'reply ' || id FROM replies
		WHERE NOT removed AND upvotes <> (SELECT count(*) FROM upvotes WHERE post_id = replies.id))`

func TestPointsAndCountersEqualRowsAfterRandomOperations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	seed := rand.Uint64()
	random := rand.New(rand.NewPCG(seed, 0))
	actors := []*testserver.Client{server.CreateUser(), server.CreateUser(), server.CreateUser()}
	topics := []api.Topic{createTopic(actors[0])}
	postPaths := []string{getTopicPath(topics[0])}

	// Some operations are refused, such as the deletion of another user's post.
	for range 200 {
		actor, postPath := actors[random.IntN(len(actors))], postPaths[random.IntN(len(postPaths))]
		var response testserver.Response
		switch roll := random.IntN(20); {
		case roll < 1:
			topics = append(topics, createTopic(actor))
			postPaths = append(postPaths, getTopicPath(topics[len(topics)-1]))
		case roll < 4:
			replyID := uuid.New()
			request := api.CreateReplyRequest{ID: replyID, Body: "reply"}
			response = actor.Post(getTopicPath(topics[random.IntN(len(topics))])+"/replies", request)
			postPaths = append(postPaths, getReplyPath(api.Reply{ID: replyID}))
		case roll < 13:
			response = actor.Put(postPath+"/upvote", nil)
		case roll < 17:
			response = actor.Delete(postPath + "/upvote")
		default:
			response = actor.Delete(postPath)
		}
		require.Less(t, response.Status, http.StatusInternalServerError, "seed %d", seed)
	}

	assert.Empty(t, testserver.QueryValue[[]string](server, mismatchedCountersQuery), "seed %d", seed)
}
