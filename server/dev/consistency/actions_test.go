package consistency_test

import (
	"context"
	"net/http"
	"path"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/forum"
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

// runRandomRound performs every kind of action in a random order, and the toggles several times.
func (c *community) runRandomRound(t *rapid.T) {
	toggles := []func(*rapid.T){
		func(t *rapid.T) { c.setToggle(t, c.topics, "/upvote") },
		func(t *rapid.T) { c.setToggle(t, c.replies, "/upvote") },
		func(t *rapid.T) { c.setToggle(t, c.photoPosts, "/like") },
		c.setFriendship,
	}
	actions := append(slices.Repeat(toggles, 3),
		c.createTopic, c.createReply, c.createPhotoPost, c.createComment, c.voteInPoll,
		c.deleteContent, c.removeTopic, c.setSuspension, c.advanceClock)
	for _, action := range rapid.Permutation(actions).Draw(t, "actions") {
		action(t)
	}
}

func (c *community) advanceClock(t *rapid.T) {
	c.server.Clock.Advance(time.Duration(rapid.IntRange(12, 96).Draw(t, "hours")) * time.Hour)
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

func (c *community) createTopic(t *rapid.T) {
	actor := c.drawMember(t)
	poll := api.PollDefinition{Mode: api.PollModeMulti, Options: []string{"Win", "Draw", "Lose"}}
	response := actor.Post("/topics", api.CreateTopicRequest{ID: uuid.New(), CategoryID: c.categoryID, Title: "Derby day", Poll: &poll})
	if response.Status != http.StatusUnauthorized {
		topic := testserver.Decode[api.Topic](response)
		c.topics = append(c.topics, content{path: "/topics/" + topic.ID.String(), author: actor, poll: topic.Poll})
	}
}

func (c *community) createReply(t *rapid.T) {
	actor := c.drawMember(t)
	id := uuid.New()
	topic, exists := drawContent(t, c.topics)
	if exists && isAccepted(t, actor.Post(topic.path+"/replies", api.CreateReplyRequest{ID: id, Body: "Agreed"})) {
		c.replies = append(c.replies, content{path: "/replies/" + id.String(), author: actor})
	}
}

func (c *community) createPhotoPost(t *rapid.T) {
	actor := c.drawMember(t)
	if actor.Get("/me").Status == http.StatusUnauthorized {
		return
	}
	request := api.CreatePhotoPostRequest{ID: uuid.New(), ImageIds: []uuid.UUID{actor.UploadImage().ID}}
	actor.Post("/posts", request).RequireSuccess()
	c.photoPosts = append(c.photoPosts, content{path: "/posts/" + request.ID.String(), author: actor})
}

func (c *community) createComment(t *rapid.T) {
	actor := c.drawMember(t)
	id := uuid.New()
	post, exists := drawContent(t, c.photoPosts)
	if exists && isAccepted(t, actor.Post(post.path+"/comments", api.CreateCommentRequest{ID: id, Text: "Great view"})) {
		c.comments = append(c.comments, content{path: post.path + "/comments/" + id.String(), author: actor})
	}
}

func (c *community) setToggle(t *rapid.T, contents []content, suffix string) {
	if target, exists := drawContent(t, contents); exists {
		method := rapid.SampledFrom([]string{http.MethodPut, http.MethodPut, http.MethodDelete}).Draw(t, "method")
		isAccepted(t, c.drawMember(t).Send(method, target.path+suffix, nil))
	}
}

func (c *community) voteInPoll(t *rapid.T) {
	actor := c.drawMember(t)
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

// removeTopic sometimes removes a topic with its replies, as a moderator does.
func (c *community) removeTopic(t *rapid.T) {
	if topic, exists := drawContent(t, c.topics); exists && rapid.Bool().Draw(t, "isRemoved") {
		topicID := uuid.MustParse(path.Base(topic.path))
		c.server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return forum.RemoveTopic(ctx, tx, topicID) })
	}
}

func (c *community) setFriendship(t *rapid.T) {
	actor := c.drawMember(t)
	other := c.drawMember(t)
	if rapid.Bool().Draw(t, "isEnded") {
		isAccepted(t, actor.Delete("/friends/"+other.ID.String()))
	} else if isAccepted(t, actor.Put("/friend-requests/"+other.ID.String(), nil)) {
		isAccepted(t, other.Put("/friends/"+actor.ID.String(), nil))
	}
}

// setSuspension lifts every suspension or suspends one member, so that most members stay active.
func (c *community) setSuspension(t *rapid.T) {
	suspended := c.drawMember(t)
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
