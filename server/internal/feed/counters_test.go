package feed_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const mismatchedCountersQuery = `
	SELECT ARRAY(
		SELECT 'post ' || id FROM feed_items
		WHERE like_count <> (SELECT count(*) FROM likes WHERE feed_item_id = feed_items.id)
			OR comment_count <> (SELECT count(*) FROM comments WHERE feed_item_id = feed_items.id AND NOT removed)
		UNION ALL
		SELECT 'popularity of ' || id FROM users
		WHERE coalesce((SELECT like_count FROM popularity_scores WHERE user_id = users.id AND week = '-infinity'), 0) <> (
			SELECT count(*) FROM likes JOIN feed_items ON feed_items.id = feed_item_id
			WHERE author_id = users.id AND user_id <> users.id))`

func TestCountersEqualRowsAfterConcurrentRandomOperations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	seed := rand.Uint64()
	actors := []*testserver.Client{server.CreateUser(), server.CreateUser(), server.CreateUser(), server.CreateUser()}
	var posts []api.FeedItem
	for _, author := range slices.Concat(actors, actors) {
		posts = append(posts, createPost(author, "post"))
	}

	responses := testserver.RunConcurrently(len(actors), func(index int) []testserver.Response {
		return runRandomOperations(actors[index], posts, rand.New(rand.NewPCG(seed, uint64(index))))
	})

	for _, response := range slices.Concat(responses...) {
		require.Less(t, response.Status, http.StatusInternalServerError, "seed %d", seed)
	}
	assert.Empty(t, testserver.QueryValue[[]string](server, mismatchedCountersQuery), "seed %d", seed)
}

// runRandomOperations includes operations that are refused, such as a like of a deleted post.
func runRandomOperations(actor *testserver.Client, posts []api.FeedItem, random *rand.Rand) []testserver.Response {
	var responses []testserver.Response
	latestCommentIDs := map[uuid.UUID]uuid.UUID{}
	for range 60 {
		post := posts[random.IntN(len(posts))]
		path := getPostPath(post)
		switch roll := random.IntN(20); {
		case roll < 7:
			responses = append(responses, actor.Put(path+"/like", nil))
		case roll < 11:
			responses = append(responses, actor.Delete(path+"/like"))
		case roll < 16:
			latestCommentIDs[post.ID] = uuid.New()
			responses = append(responses, postComment(actor, post, latestCommentIDs[post.ID], "comment"))
		case roll < 19:
			responses = append(responses, actor.Delete(path+"/comments/"+latestCommentIDs[post.ID].String()))
		default:
			responses = append(responses, actor.Delete(path))
		}
	}
	return responses
}
