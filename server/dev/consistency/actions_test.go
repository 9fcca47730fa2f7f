package consistency_test

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/testserver"
	"floodlight/internal/users"
)

const memberCount = 4

// content is something that a member created. It stays in its list after its deletion, so that
// later actions also meet removed content.
type content struct {
	path   string
	author *testserver.Client
	poll   *api.Poll
}

// community performs random actions through the API.
type community struct {
	server                                *testserver.Server
	members                               []*testserver.Client
	categoryID                            uuid.UUID
	topics, replies, photoPosts, comments []content
}

func newCommunity(server *testserver.Server) *community {
	c := &community{server: server, categoryID: testserver.QueryValue[uuid.UUID](server, `SELECT id FROM categories`)}
	for range memberCount {
		c.members = append(c.members, server.CreateUser())
	}
	return c
}

func (c *community) runRandomAction(t *rapid.T) {
	actor := c.drawMember(t)
	actions := map[string]func(){
		"createTopic":     func() { c.createTopic(actor) },
		"createReply":     func() { c.createReply(t, actor) },
		"createPhotoPost": func() { c.createPhotoPost(actor) },
		"createComment":   func() { c.createComment(t, actor) },
		"setTopicUpvote":  func() { setToggle(t, actor, c.topics, "/upvote") },
		"setReplyUpvote":  func() { setToggle(t, actor, c.replies, "/upvote") },
		"setLike":         func() { setToggle(t, actor, c.photoPosts, "/like") },
		"voteInPoll":      func() { c.voteInPoll(t, actor) },
		"deleteContent":   func() { c.deleteContent(t) },
		"setFriendship":   func() { c.setFriendship(t, actor) },
		"setSuspension":   func() { c.setSuspension(t, actor) },
		"advanceClock":    func() { c.server.Clock.Advance(time.Duration(rapid.IntRange(1, 72).Draw(t, "hours")) * time.Hour) },
	}
	actions[rapid.SampledFrom(slices.Sorted(maps.Keys(actions))).Draw(t, "action")]()
}

func (c *community) drawMember(t *rapid.T) *testserver.Client {
	return c.members[rapid.IntRange(0, memberCount-1).Draw(t, "member")]
}

// drawContent prefers recent content, which is the least likely to be removed.
func drawContent(t *rapid.T, contents []content) (content, bool) {
	if len(contents) == 0 {
		return content{}, false
	}
	return contents[len(contents)-1-rapid.IntRange(0, len(contents)-1).Draw(t, "content")], true
}

// isAccepted allows refusals, such as for removed content or a suspended actor, but no server error.
func isAccepted(t *rapid.T, response testserver.Response) bool {
	require.Less(t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
	return response.CheckSuccess() == nil
}

func (c *community) createTopic(actor *testserver.Client) {
	poll := api.PollDefinition{Mode: api.PollModeMulti, Options: []string{"Win", "Draw", "Lose"}}
	response := actor.Post("/topics", api.CreateTopicRequest{ID: uuid.New(), CategoryID: c.categoryID, Title: "Derby day", Poll: &poll})
	if response.Status != http.StatusUnauthorized {
		topic := testserver.Decode[api.Topic](response)
		c.topics = append(c.topics, content{path: "/topics/" + topic.ID.String(), author: actor, poll: topic.Poll})
	}
}

func (c *community) createReply(t *rapid.T, actor *testserver.Client) {
	id := uuid.New()
	topic, exists := drawContent(t, c.topics)
	if exists && isAccepted(t, actor.Post(topic.path+"/replies", api.CreateReplyRequest{ID: id, Body: "Agreed"})) {
		c.replies = append(c.replies, content{path: "/replies/" + id.String(), author: actor})
	}
}

func (c *community) createPhotoPost(actor *testserver.Client) {
	if actor.Get("/me").Status == http.StatusUnauthorized {
		return
	}
	request := api.CreatePhotoPostRequest{ID: uuid.New(), ImageIds: []uuid.UUID{actor.UploadImage().ID}}
	actor.Post("/posts", request).RequireSuccess()
	c.photoPosts = append(c.photoPosts, content{path: "/posts/" + request.ID.String(), author: actor})
}

func (c *community) createComment(t *rapid.T, actor *testserver.Client) {
	id := uuid.New()
	post, exists := drawContent(t, c.photoPosts)
	if exists && isAccepted(t, actor.Post(post.path+"/comments", api.CreateCommentRequest{ID: id, Text: "Great view"})) {
		c.comments = append(c.comments, content{path: post.path + "/comments/" + id.String(), author: actor})
	}
}

func setToggle(t *rapid.T, actor *testserver.Client, contents []content, suffix string) {
	if target, exists := drawContent(t, contents); exists {
		method := rapid.SampledFrom([]string{http.MethodPut, http.MethodPut, http.MethodDelete}).Draw(t, "method")
		isAccepted(t, actor.Send(method, target.path+suffix, nil))
	}
}

func (c *community) voteInPoll(t *rapid.T, actor *testserver.Client) {
	topic, exists := drawContent(t, c.topics)
	if !exists {
		return
	}
	var request api.PollVoteRequest
	for _, index := range rapid.SliceOfNDistinct(rapid.IntRange(0, 2), 1, 3, rapid.ID).Draw(t, "options") {
		request.OptionIds = append(request.OptionIds, topic.poll.Options[index].ID)
	}
	isAccepted(t, actor.Put(topic.path+"/vote", request))
}

func (c *community) deleteContent(t *rapid.T) {
	lists := [][]content{c.topics, c.replies, c.photoPosts, c.comments}
	if target, exists := drawContent(t, lists[rapid.IntRange(0, len(lists)-1).Draw(t, "list")]); exists {
		isAccepted(t, target.author.Delete(target.path))
	}
}

func (c *community) setFriendship(t *rapid.T, actor *testserver.Client) {
	other := c.drawMember(t)
	if rapid.Bool().Draw(t, "isEnded") {
		isAccepted(t, actor.Delete("/friends/"+other.ID.String()))
	} else if isAccepted(t, actor.Put("/friend-requests/"+other.ID.String(), nil)) {
		isAccepted(t, other.Put("/friends/"+actor.ID.String(), nil))
	}
}

// setSuspension lifts every suspension or suspends one member, so that most members stay active.
func (c *community) setSuspension(t *rapid.T, suspended *testserver.Client) {
	isSuspended := rapid.Bool().Draw(t, "isSuspended")
	for _, member := range c.members {
		c.server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
			if isSuspended && member == suspended {
				require.NoError(t, users.Suspend(ctx, tx, member.ID, nil))
			} else {
				require.NoError(t, users.LiftSuspension(ctx, tx, member.ID))
			}
			return leaderboard.UpdateEligibility(ctx, tx, member.ID)
		})
	}
}
