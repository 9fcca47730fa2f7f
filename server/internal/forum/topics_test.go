package forum_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestCreateTopicListsItFirstAndAwardsTenPoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	older := createTopic(server.CreateUser())
	author := server.CreateUser()

	topic := createTopic(author)

	assert.Equal(t, []uuid.UUID{topic.ID, older.ID}, getTopicIDs(listTopics(author, "")))
	assert.Equal(t, 10, author.GetAccount().Points)
	assert.Equal(t, 2, listCategories(author)[0].TopicCount)
	assert.Equal(t, []string{"firstTopic"}, listTrophyCodes(server, author))
}

func TestCreateTopicReplayReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	request := buildTopicRequest(author)
	request.ImageIds = []uuid.UUID{author.UploadImage().ID}

	responses := testserver.RunConcurrently(4, func(int) testserver.Response { return author.Post("/topics", request) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, testserver.CountStatuses(responses))
	assert.Len(t, listTopics(author, "").Items, 1)
	assert.Equal(t, 10, author.GetAccount().Points)
}

func TestCreateTopicRefusesAnotherUsersID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	topic := createTopic(server.CreateUser())
	other := server.CreateUser()
	request := buildTopicRequest(other)
	request.ID = topic.ID

	other.Post("/topics", request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestCreateTopicRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	withOptions := func(options ...string) func(*api.CreateTopicRequest) {
		return withPoll(api.PollDefinition{Mode: api.PollModeSingle, Options: options})
	}
	cases := map[string]struct {
		edit          func(*api.CreateTopicRequest)
		expectedField string
	}{
		"short padded title": {func(r *api.CreateTopicRequest) { r.Title = "  Goal  " }, "title"},
		"long title":         {func(r *api.CreateTopicRequest) { r.Title = strings.Repeat("⚽", 121) }, "title"},
		"long body":          {func(r *api.CreateTopicRequest) { r.Body = strings.Repeat("⚽", 10_001) }, "body"},
		"NUL in the body":    {func(r *api.CreateTopicRequest) { r.Body = "a\x00b" }, "body"},
		"one option":         {withOptions("Yes"), "options"},
		"eleven options":     {withOptions(strings.Split("abcdefghijk", "")...), "options"},
		"repeated option":    {withOptions("Yes", " Yes "), "options"},
		"blank option":       {withOptions("Yes", " "), "options[1]"},
		"long option":        {withOptions("Yes", strings.Repeat("o", 81)), "options[1]"},
	}
	for name, testCase := range cases {
		request := buildTopicRequest(author)
		testCase.edit(&request)

		actual := author.Post("/topics", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Equal(t, &testCase.expectedField, actual.Field, name)
	}
}

func TestCreateTopicAcceptsTextAtTheLimits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	title, body := strings.Repeat("🔥", 120), strings.Repeat("🔥", 10_000)

	actual := createTopic(server.CreateUser(), func(r *api.CreateTopicRequest) { r.Title, r.Body = title, body })

	assert.Equal(t, title, actual.Title)
	assert.Equal(t, body, actual.Body)
}

func TestUnknownCategoryIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	request := buildTopicRequest(author)
	request.CategoryID = uuid.New()

	author.Post("/topics", request).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	author.Get("/categories/"+request.CategoryID.String()+"/topics").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSecondTopicPageNeitherRepeatsNorSkipsAfterNewActivity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topics := make([]api.Topic, 6)
	for index := range topics {
		topics[index] = createTopic(author)
		server.Clock.Advance(time.Second)
	}
	firstPage := listTopics(author, "limit=3")
	createTopic(author)
	createTopic(author)
	createReply(author, topics[3], "Bump")

	secondPage := listTopics(author, "limit=3&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{topics[5].ID, topics[4].ID, topics[3].ID}, getTopicIDs(firstPage))
	assert.Equal(t, []uuid.UUID{topics[2].ID, topics[1].ID, topics[0].ID}, getTopicIDs(secondPage))
}

func TestUpdateTopicChangesTextAndImages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	dropped, kept, added := author.UploadImage(), author.UploadImage(), author.UploadImage()
	topic := createTopic(author, func(r *api.CreateTopicRequest) { r.ImageIds = []uuid.UUID{dropped.ID, kept.ID} })

	actual := testserver.Decode[api.Topic](author.Put(getTopicPath(topic),
		api.UpdateTopicRequest{Title: "A better title", Body: "A better body", ImageIds: []uuid.UUID{added.ID, kept.ID}}))

	assert.Equal(t, "A better title", actual.Title)
	assert.Equal(t, "A better body", actual.Body)
	assert.Equal(t, []api.Image{added, kept}, actual.Images)
	assert.NotNil(t, actual.EditedAt)
}

func TestUpdateTopicWithoutChangesIsNotAnEdit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	topic := createTopic(author)

	actual := testserver.Decode[api.Topic](author.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: topic.Title, Body: topic.Body}))

	assert.Nil(t, actual.EditedAt)
}

func TestOnlyTheAuthorChangesAPost(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, other := server.CreateUser(), server.CreateModerator()
	topic := createTopic(author)
	reply := createReply(author, topic, "Mine")

	for _, response := range []testserver.Response{
		other.Put(getTopicPath(topic), api.UpdateTopicRequest{Title: "Taken over"}),
		other.Delete(getTopicPath(topic)),
		other.Put(getReplyPath(reply), api.UpdateReplyRequest{Body: "Taken over"}),
		other.Delete(getReplyPath(reply)),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestTopicLimitLiftsAfterTheRetryTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author := server.CreateUser()
	for range 50 {
		createTopic(author)
	}
	server.Clock.Advance(20 * time.Minute)
	request := buildTopicRequest(author)

	refusal := author.Post("/topics", request).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, 40*60, *refusal.RetryAfterSeconds)
	server.Clock.Advance(40 * time.Minute)

	author.Post("/topics", request).RequireSuccess()
	assert.Equal(t, 510, author.GetAccount().Points)
}
