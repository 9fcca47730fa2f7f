package points_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/forum"
	"floodlight/internal/testserver"
)

func TestHistoryLinksToReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replier := server.CreateUser()

	topicID := replyToNewTopic(server, replier, server.CreateUser())

	assert.Equal(t, &api.PointEntryTopic{ID: topicID, Title: "Derby day", ReplySequence: new(1)}, getLatestEntry(replier).Topic)
}

func TestHistoryOmitsTopicOfBlockedAuthor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replier, author := server.CreateUser(), server.CreateUser()
	replyToNewTopic(server, replier, author)

	server.InsertBlock(author, replier)

	assert.Nil(t, getLatestEntry(replier).Topic)
}

func TestHistoryOmitsRemovedTopic(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topicID := replyToNewTopic(server, server.CreateUser(), author)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return forum.RemoveTopic(ctx, tx, topicID) })

	actual := getLatestEntry(author)
	assert.Equal(t, -10, actual.Amount)
	assert.Nil(t, actual.Topic)
}

// replyToNewTopic returns the topic's id.
func replyToNewTopic(server *testserver.Server, replier, author *testserver.Client) uuid.UUID {
	categoryID := testserver.QueryValue[uuid.UUID](server, `SELECT id FROM categories`)
	topicID := uuid.New()
	author.Post("/topics", api.CreateTopicRequest{ID: topicID, CategoryID: categoryID, Title: "Derby day"}).RequireSuccess()
	replier.Post("/topics/"+topicID.String()+"/replies", api.CreateReplyRequest{ID: uuid.New(), Body: "Agreed"}).RequireSuccess()
	return topicID
}

func getLatestEntry(user *testserver.Client) api.PointEntry {
	return testserver.Decode[api.PointEntryPage](user.Get("/me/point-entries")).Items[0]
}
