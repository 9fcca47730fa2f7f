package forum_test

import (
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func listCategories(user *testserver.Client) []api.Category {
	return testserver.Decode[api.CategoryList](user.Get("/categories")).Items
}

func buildTopicRequest(user *testserver.Client) api.CreateTopicRequest {
	return api.CreateTopicRequest{ID: uuid.New(), CategoryID: listCategories(user)[0].ID, Title: "Who starts on Saturday?", Body: "Make your case."}
}

func createTopic(author *testserver.Client, options ...func(*api.CreateTopicRequest)) api.Topic {
	request := buildTopicRequest(author)
	for _, option := range options {
		option(&request)
	}
	return testserver.Decode[api.Topic](author.Post("/topics", request))
}

func withPoll(definition api.PollDefinition) func(*api.CreateTopicRequest) {
	return func(request *api.CreateTopicRequest) { request.Poll = &definition }
}

func getTopicPath(topic api.Topic) string {
	return "/topics/" + topic.ID.String()
}

func getReplyPath(reply api.Reply) string {
	return "/replies/" + reply.ID.String()
}

func getTopic(user *testserver.Client, topic api.Topic) api.Topic {
	return testserver.Decode[api.Topic](user.Get(getTopicPath(topic)))
}

func listTopics(user *testserver.Client, query string) api.TopicSummaryPage {
	return testserver.Decode[api.TopicSummaryPage](user.Get(fmt.Sprintf("/categories/%s/topics?%s", listCategories(user)[0].ID, query)))
}

func getTopicIDs(page api.TopicSummaryPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, topic := range page.Items {
		ids = append(ids, topic.ID)
	}
	return ids
}

func postReply(author *testserver.Client, topic api.Topic, request api.CreateReplyRequest) testserver.Response {
	return author.Post(getTopicPath(topic)+"/replies", request)
}

func createReply(author *testserver.Client, topic api.Topic, body string) api.Reply {
	return testserver.Decode[api.Reply](postReply(author, topic, api.CreateReplyRequest{ID: uuid.New(), Body: body}))
}

func createReplies(author *testserver.Client, topic api.Topic, count int) []api.Reply {
	replies := make([]api.Reply, count)
	for index := range replies {
		replies[index] = createReply(author, topic, fmt.Sprintf("Reply %d", index+1))
	}
	return replies
}

func quoteReply(author *testserver.Client, topic api.Topic, quoted api.Reply) api.Reply {
	return testserver.Decode[api.Reply](postReply(author, topic, api.CreateReplyRequest{ID: uuid.New(), Body: "No chance.", QuotedReplyID: &quoted.ID}))
}

func listReplies(user *testserver.Client, topic api.Topic, query string) api.ReplyPage {
	return testserver.Decode[api.ReplyPage](user.Get(getTopicPath(topic) + "/replies?" + query))
}

func getSequences(page api.ReplyPage) []int {
	var sequences []int
	for _, reply := range page.Items {
		sequences = append(sequences, reply.Sequence)
	}
	return sequences
}

func listForumNotifications(user *testserver.Client) []api.Notification {
	return user.ListNotifications(api.NotificationTypeTopicReply, api.NotificationTypeQuote)
}

func listTrophyCodes(server *testserver.Server, user *testserver.Client) []string {
	return testserver.QueryValue[[]string](server, `SELECT coalesce(array_agg(code), '{}') FROM trophies WHERE awarded_to = $1`, user.ID)
}
