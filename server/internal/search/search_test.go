package search_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func createTopic(author *testserver.Client, title, body string) api.Topic {
	categoryID := testserver.Decode[api.CategoryList](author.Get("/categories")).Items[0].ID
	return testserver.Decode[api.Topic](author.Post("/topics", api.CreateTopicRequest{ID: uuid.New(), CategoryID: categoryID, Title: title, Body: body}))
}

func createReply(author *testserver.Client, topic api.Topic, body string) api.Reply {
	return testserver.Decode[api.Reply](author.Post("/topics/"+topic.ID.String()+"/replies", api.CreateReplyRequest{ID: uuid.New(), Body: body}))
}

func searchPosts(user *testserver.Client, postType api.PostType, query string) api.PostSearchPage {
	parameters := url.Values{"postType": {string(postType)}, "query": {query}}
	return testserver.Decode[api.PostSearchPage](user.Get("/search/posts?" + parameters.Encode()))
}

func TestSearchTreatsTheQueryAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	for _, title := range []string{"İzmir derbisi", "100% a penalty", "Plan A & B", "Home/away form", "Müller's header", "مباراة الديربي", "Дерби сегодня"} {
		createTopic(user, title, "")
	}

	for query, expected := range map[string][]string{
		"izmir":          {"İzmir derbisi"},
		"IZMIR DERBİSİ":  {"İzmir derbisi"},
		"derb":           {"İzmir derbisi"},
		"100%":           {"100% a penalty"},
		"a & b:*":        {"Plan A & B"},
		"away":           {"Home/away form"},
		"muller’s":       {"Müller's header"},
		"الديربي":        {"مباراة الديربي"},
		"ДЕРБИ":          {"Дерби сегодня"},
		"izmir penalty":  nil,
		"%":              nil,
		`'); \ !(|<-> ⚽`: nil,
	} {
		var actual []string
		for _, result := range searchPosts(user, api.PostTypeTopic, query).Items {
			actual = append(actual, result.TopicTitle)
		}

		assert.Equal(t, expected, actual, query)
	}
}

func TestReplyResultHoldsItsPositionAndTheTextAroundTheMatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	topic := createTopic(user, "Match thread", "A screamer is due")
	createReply(user, topic, "Kick-off")
	createReply(user, topic, strings.Repeat("sideways ", 100)+"then a screamer from distance")

	actual := searchPosts(user, api.PostTypeReply, "Screamer").Items

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Sequence)
	assert.Equal(t, "…sideways sideways sideways then a screamer from distance", actual[0].Excerpt)
}

func TestSearchFindsMatchBehindThousandsOfNewerPosts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	topic := createTopic(user, "Match thread", "")
	createReply(user, topic, "An early offside")
	_, err := server.DB.Exec(t.Context(), `
		INSERT INTO replies (id, topic_id, sequence, author_id, body, created_at)
		SELECT gen_random_uuid(), $1, sequence, $2, 'Goal', $3 FROM generate_series(2, 2100) AS sequence`,
		topic.ID, user.ID, server.DB.Now())
	require.NoError(t, err)

	actual := searchPosts(user, api.PostTypeReply, "offside").Items

	require.Len(t, actual, 1)
	assert.Equal(t, "An early offside", actual[0].Excerpt)
}

func TestSearchFollowsEditsAndDeletions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	reply := createReply(user, createTopic(user, "Match thread", ""), "offside")
	path := "/replies/" + reply.ID.String()

	user.Put(path, api.UpdateReplyRequest{Body: "onside"}).RequireSuccess()
	require.Empty(t, searchPosts(user, api.PostTypeReply, "offside").Items)
	require.Len(t, searchPosts(user, api.PostTypeReply, "onside").Items, 1)

	user.Delete(path).RequireSuccess()
	assert.Empty(t, searchPosts(user, api.PostTypeReply, "onside").Items)
}

func TestSearchAppliesBlocksBeforeTheLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocked, author := server.CreateUser(), server.CreateUser(), server.CreateUser()
	topic := createTopic(author, "Match thread", "")
	for range 5 {
		createReply(author, topic, "What a derby")
	}
	server.Clock.Advance(time.Minute)
	for range 40 {
		createReply(blocked, topic, "Worst derby ever")
	}
	server.InsertBlock(viewer, blocked)

	actual := searchPosts(viewer, api.PostTypeReply, "derby")

	assert.Len(t, actual.Items, 5)
	assert.Nil(t, actual.NextCursor)
}

func TestSearchHidesRepliesInABlockedUsersTopic(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, blocked := server.CreateUser(), server.CreateUser()
	createReply(server.CreateUser(), createTopic(blocked, "Derby thread", ""), "What a derby")

	server.InsertBlock(blocked, viewer)

	assert.Empty(t, searchPosts(viewer, api.PostTypeTopic, "derby").Items)
	assert.Empty(t, searchPosts(viewer, api.PostTypeReply, "derby").Items)
}
