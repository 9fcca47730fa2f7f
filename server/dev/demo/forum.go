package demo

import (
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
)

// demoTopic is a topic with everything that happened in it.
type demoTopic struct {
	category, author, title, body string
	age                           time.Duration
	photos                        []string
	poll                          *demoPoll
	upvotes                       int
	replies                       []demoReply
}

type demoPoll struct {
	mode    api.PollMode
	options []string
	// duration is counted from the creation of the topic. Zero leaves the poll open.
	duration time.Duration
	// votes holds the option indexes of each voter.
	votes [][]int
}

type demoReply struct {
	// minute is counted from the creation of the topic.
	minute       int
	author, body string
	upvotes      int
	quote        demoQuote
}

type demoQuote int

const (
	noQuote demoQuote = iota
	quotesTopic
	quotesPrevious
)

func seedForum(c *community) {
	reader := c.members["maya_o"]
	categoryIDs := map[string]api.ID{}
	for _, category := range decodeBody[api.CategoryList](reader.sendRequest(http.MethodGet, "/categories", nil)).Items {
		categoryIDs[category.Name] = category.ID
	}
	for _, content := range demoTopics {
		seedTopic(c, categoryIDs[content.category], content)
	}
	matchPath := seedTopic(c, categoryIDs[matchThread.category], matchThread)
	reader.sendRequest(http.MethodPut, matchPath+"/read-position", api.TopicReadPosition{Sequence: halfTimeSequence})
}

// seedTopic returns the topic's path.
func seedTopic(c *community, categoryID api.ID, content demoTopic) string {
	c.setAge(content.age)
	author := c.members[content.author]
	request := api.CreateTopicRequest{ID: uuid.New(), CategoryID: categoryID, Title: content.title, Body: content.body}
	for _, fileName := range content.photos {
		request.ImageIds = append(request.ImageIds, author.uploadPhoto(fileName))
	}
	if poll := content.poll; poll != nil {
		request.Poll = &api.PollDefinition{Mode: poll.mode, Options: poll.options}
		if poll.duration > 0 {
			request.Poll.ClosesAt = new(c.clock.Now().Add(poll.duration))
		}
	}
	topic := decodeBody[api.Topic](author.sendRequest(http.MethodPost, "/topics", request))
	path := "/topics/" + topic.ID.String()

	seedUpvotes(c, path, content.author, content.upvotes)
	if content.poll != nil {
		seedVotes(c, path, topic.Poll.Options, content.poll.votes)
	}
	seedReplies(c, path, content)
	return path
}

func seedReplies(c *community, topicPath string, content demoTopic) {
	var previousID api.ID
	for _, reply := range content.replies {
		c.setAge(content.age - time.Duration(reply.minute)*time.Minute)
		request := api.CreateReplyRequest{ID: uuid.New(), Body: reply.body, QuotesTopic: new(reply.quote == quotesTopic)}
		if reply.quote == quotesPrevious {
			request.QuotedReplyID = new(previousID)
		}
		c.members[reply.author].sendRequest(http.MethodPost, topicPath+"/replies", request)
		seedUpvotes(c, "/replies/"+request.ID.String(), reply.author, reply.upvotes)
		previousID = request.ID
	}
}

func seedUpvotes(c *community, postPath, author string, count int) {
	for _, voter := range listVoters(c, author)[:count] {
		voter.sendRequest(http.MethodPut, postPath+"/upvote", nil)
	}
}

// seedVotes leaves out maya_o, so that the first test login can still vote.
func seedVotes(c *community, topicPath string, options []api.PollOption, votes [][]int) {
	voters := listVoters(c, "maya_o")
	for voterIndex, optionIndexes := range votes {
		var request api.PollVoteRequest
		for _, index := range optionIndexes {
			request.OptionIds = append(request.OptionIds, options[index].ID)
		}
		voters[voterIndex].sendRequest(http.MethodPut, topicPath+"/vote", request)
	}
}

func listVoters(c *community, excludedUsername string) []*member {
	var voters []*member
	for _, username := range slices.Sorted(maps.Keys(c.members)) {
		if username != excludedUsername {
			voters = append(voters, c.members[username])
		}
	}
	return voters
}
