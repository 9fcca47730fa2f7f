package crosscutting_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"floodlight/dev/logins"
	"floodlight/internal/api"
	"floodlight/internal/config"
	"floodlight/internal/testserver"
)

const (
	// marker is in the author's names and in everything that the author writes.
	marker         = "zebra"
	authorSurname  = "quill"
	publishedText  = marker + " published"
	personalSuffix = "personal"
	// personalText is in the content that an account deletion removes.
	personalText = marker + " " + personalSuffix
	otherText    = "the derby"
)

// fixture is a community in which the author has created every kind of content, in their own topics,
// posts and rooms and in those of the viewer and the host. All three are friends. They are in the
// host's live room, and the viewer has reported a message of the author.
type fixture struct {
	*testserver.Server
	author, viewer, host, moderator *testserver.Client
	hostRoomID, reportID            api.ID
	// values holds the ids and other valid values of each parameter or field name. A name that the
	// contract uses for two kinds of id is qualified by the path segment before it.
	values map[string][]string
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config) { settings.SignInRequestsPerMinute = 1_000_000 })
	f := &fixture{
		Server:    server,
		author:    server.CreateUserWith(logins.Profile{Username: marker + "_" + authorSurname, DisplayName: marker + " " + authorSurname}),
		viewer:    server.CreateUser(),
		host:      server.CreateUser(),
		moderator: server.CreateModerator(),
		values:    map[string][]string{},
	}
	f.addValues("query", marker, authorSurname, otherText)
	f.addValues("phone", logins.GeneratePhone())
	f.addValues("username", "new_username")
	f.addValues("after", 0)

	f.createProfiles()
	f.createTopics()
	f.createPosts()
	f.createMessages()
	f.createRooms()
	f.addValues("gameId", f.author.StartGame(f.viewer))
	f.addValues("notificationId", testserver.Decode[api.NotificationPage](f.author.Get("/notifications")).Items[0].ID)
	return f
}

// addValues appends to the values of name. The first value is the one in a sample request.
func (f *fixture) addValues(name string, values ...any) {
	for _, value := range values {
		f.values[name] = append(f.values[name], fmt.Sprint(value))
	}
}

func (f *fixture) createProfiles() {
	f.author.FillProfile(personalText)
	album := f.author.CreateAlbum(personalText)
	f.author.AddFriend(f.viewer)
	f.host.AddFriend(f.author)
	f.host.AddFriend(f.viewer)
	f.author.Put(fmt.Sprintf("/users/%s/visit", f.viewer.ID), nil).RequireSuccess()

	for _, name := range []string{"userId", "userIds", "opponentId"} {
		f.addValues(name, f.viewer.ID, f.author.ID, f.host.ID)
	}
	f.addValues("albumId", album.ID)
	f.addValues("photoId", album.Photos[0].ID)
}

func (f *fixture) createTopics() {
	viewerTopic, hostTopic := f.viewer.CreateTopic(otherText), f.host.CreateTopic(otherText)
	authorTopic := f.author.CreateTopic(publishedText)
	for _, topic := range []api.Topic{authorTopic, viewerTopic, hostTopic} {
		path := "/topics/" + topic.ID.String()
		reply := f.author.CreateReply(topic.ID, publishedText)
		f.viewer.Put(fmt.Sprintf("/replies/%s/upvote", reply.ID), nil).RequireSuccess()
		f.host.Post(path+"/replies", api.CreateReplyRequest{ID: uuid.New(), Body: otherText, QuotedReplyID: &reply.ID}).RequireSuccess()
		f.viewer.Post(path+"/replies", api.CreateReplyRequest{ID: uuid.New(), Body: otherText, QuotesTopic: new(true)}).RequireSuccess()
		f.author.CreateReply(topic.ID, publishedText)
		f.author.Put(path+"/vote", api.PollVoteRequest{OptionIds: []api.ID{topic.Poll.Options[0].ID}}).RequireSuccess()

		f.addValues("topicId", topic.ID)
		f.addValues("replyId", reply.ID)
	}
	f.author.Put(fmt.Sprintf("/topics/%s/upvote", viewerTopic.ID), nil).RequireSuccess()
	f.addValues("categoryId", authorTopic.CategoryID)
	f.addValues("optionIds", authorTopic.Poll.Options[0].ID)
	f.addValues("targetId", viewerTopic.ID)
}

func (f *fixture) createPosts() {
	for _, post := range []api.FeedItem{
		f.author.CreatePhotoPost(publishedText),
		f.viewer.CreatePhotoPost(otherText),
		f.host.CreatePhotoPost(otherText),
	} {
		f.author.Put(fmt.Sprintf("/posts/%s/like", post.ID), nil).RequireSuccess()
		f.host.CreateComment(post.ID, otherText)
		f.addValues("commentId", f.author.CreateComment(post.ID, publishedText).ID)
		f.addValues("feedItemId", post.ID)
	}
}

func (f *fixture) createMessages() {
	f.viewer.SendMessage(f.author, otherText)
	f.author.SendMessage(f.host, personalText)
	withImage := f.author.SendImageMessage(f.viewer, personalText)
	f.reportID = f.viewer.Report(api.ReportTargetTypeMessage, f.author.SendMessage(f.viewer, personalText).ID)

	f.addValues("messages/messageId", withImage.ID)
	f.addValues("fileName", withImage.Image.URL[len("/media/"):])
	f.addValues("reportId", f.reportID)
}

func (f *fixture) createRooms() {
	scheduledRoom := f.author.ScheduleRoom(personalText)
	f.viewer.Put(fmt.Sprintf("/rooms/%s/reminder", scheduledRoom.ID), nil).RequireSuccess()
	authorRoom := f.author.OpenRoom(personalText)
	f.viewer.JoinRoom(authorRoom.ID)
	f.author.SendRoomChatMessage(authorRoom.ID, personalText)

	f.hostRoomID = f.host.OpenRoom(otherText).ID
	path := "/rooms/" + f.hostRoomID.String()
	f.viewer.JoinRoom(f.hostRoomID)
	f.author.JoinRoom(f.hostRoomID)
	f.author.Put(path+"/me/hand", api.RaiseHandRequest{Subject: new(personalText)}).RequireSuccess()

	f.addValues("roomId", f.hostRoomID, authorRoom.ID, scheduledRoom.ID)
	f.addValues("chat/messageId", f.author.SendRoomChatMessage(f.hostRoomID, personalText).ID)
}

// dumpTables returns the rows of every table as text, by table name.
func (f *fixture) dumpTables() map[string]string {
	dump := map[string]string{}
	for _, table := range testserver.QueryValue[[]string](f.Server, `SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`) {
		dump[table] = testserver.QueryValue[string](f.Server,
			`SELECT coalesce(string_agg(stored::text, E'\n' ORDER BY stored::text), '') FROM `+table+` AS stored`)
	}
	return dump
}
