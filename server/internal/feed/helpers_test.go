package feed_test

import (
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func createFriends(server *testserver.Server) (*testserver.Client, *testserver.Client) {
	first, second := server.CreateUser(), server.CreateUser()
	first.AddFriend(second)
	return first, second
}

func buildPostRequest(author *testserver.Client, caption string) api.CreatePhotoPostRequest {
	return api.CreatePhotoPostRequest{ID: uuid.New(), Caption: caption, ImageIds: []uuid.UUID{author.UploadImage().ID}}
}

func createPost(author *testserver.Client, caption string) api.FeedItem {
	return testserver.Decode[api.FeedItem](author.Post("/posts", buildPostRequest(author, caption)))
}

func getPostPath(post api.FeedItem) string {
	return "/posts/" + post.ID.String()
}

func getPost(viewer *testserver.Client, post api.FeedItem) api.FeedItem {
	return testserver.Decode[api.FeedItem](viewer.Get(getPostPath(post)))
}

func addLike(user *testserver.Client, post api.FeedItem) api.LikeState {
	return testserver.Decode[api.LikeState](user.Put(getPostPath(post)+"/like", nil))
}

func postComment(author *testserver.Client, post api.FeedItem, id uuid.UUID, text string) testserver.Response {
	return author.Post(getPostPath(post)+"/comments", api.CreateCommentRequest{ID: id, Text: text})
}

func createComment(author *testserver.Client, post api.FeedItem, text string) api.Comment {
	return testserver.Decode[api.CreatedComment](postComment(author, post, uuid.New(), text)).Comment
}

func getCommentPath(post api.FeedItem, comment api.Comment) string {
	return getPostPath(post) + "/comments/" + comment.ID.String()
}

func listComments(viewer *testserver.Client, post api.FeedItem, query string) api.CommentPage {
	return testserver.Decode[api.CommentPage](viewer.Get(getPostPath(post) + "/comments" + query))
}

func listFeed(viewer *testserver.Client) []api.FeedItem {
	return testserver.Decode[api.FeedItemPage](viewer.Get("/feed")).Items
}

func getTimelinePath(user *testserver.Client) string {
	return "/users/" + user.ID.String() + "/timeline"
}

func listTimeline(viewer, user *testserver.Client) []api.FeedItem {
	return testserver.Decode[api.FeedItemPage](viewer.Get(getTimelinePath(user))).Items
}

// getTexts returns the caption of each photo post and the excerpt of each forum activity.
func getTexts(items []api.FeedItem) []string {
	var texts []string
	for _, item := range items {
		if item.ForumActivity != nil {
			texts = append(texts, item.ForumActivity.Excerpt)
		} else {
			texts = append(texts, item.Caption)
		}
	}
	return texts
}

func listPostNotifications(user *testserver.Client) []api.Notification {
	return user.ListNotifications(api.NotificationTypeLike, api.NotificationTypeComment)
}

func createTopic(author *testserver.Client, body string) api.Topic {
	category := testserver.Decode[api.CategoryList](author.Get("/categories")).Items[0]
	request := api.CreateTopicRequest{ID: uuid.New(), CategoryID: category.ID, Title: "Derby day", Body: body}
	return testserver.Decode[api.Topic](author.Post("/topics", request))
}

func createReply(author *testserver.Client, topic api.Topic, body string) api.Reply {
	request := api.CreateReplyRequest{ID: uuid.New(), Body: body}
	return testserver.Decode[api.Reply](author.Post("/topics/"+topic.ID.String()+"/replies", request))
}
