package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// target is content by the author that holds offendingText and that the reporter can see.
type target struct {
	id api.ID
	// readPath is a GET that shows the content to the reporter.
	readPath string
	images   []api.Image
}

var targetFactories = map[api.ReportTargetType]func(f fixture) target{
	api.ReportTargetTypeTopic: func(f fixture) target {
		topic := f.author.CreateTopic(offendingText)
		return target{topic.ID, fmt.Sprintf("/categories/%s/topics", topic.CategoryID), topic.Images}
	},
	api.ReportTargetTypeReply: func(f fixture) target {
		reply := f.author.CreateReply(f.reporter.CreateTopic("the derby").ID, offendingText)
		return target{reply.ID, fmt.Sprintf("/topics/%s/replies", reply.TopicID), nil}
	},
	api.ReportTargetTypeFeedItem: func(f fixture) target {
		post := f.author.CreatePhotoPost(offendingText)
		return target{post.ID, fmt.Sprintf("/users/%s/timeline", f.author.ID), post.Images}
	},
	api.ReportTargetTypeComment: func(f fixture) target {
		post := f.reporter.CreatePhotoPost("Away end")
		return target{f.author.CreateComment(post.ID, offendingText).ID, fmt.Sprintf("/posts/%s/comments", post.ID), nil}
	},
	api.ReportTargetTypeMessage: func(f fixture) target {
		message := f.author.SendImageMessage(f.reporter, offendingText)
		return target{message.ID, fmt.Sprintf("/conversations/%s/messages", f.author.ID), []api.Image{*message.Image}}
	},
	api.ReportTargetTypeUser: func(f fixture) target {
		return target{f.author.ID, fmt.Sprintf("/users/%s/profile", f.author.ID), []api.Image{f.author.FillProfile(offendingText)}}
	},
	api.ReportTargetTypeRoom: func(f fixture) target {
		return target{f.author.OpenRoom(offendingText).ID, "/rooms?state=live", nil}
	},
	api.ReportTargetTypeAlbumPhoto: func(f fixture) target {
		album := f.author.CreateAlbum("Away days")
		return target{album.Photos[0].ID, "/albums/" + album.ID.String(), album.Photos}
	},
	api.ReportTargetTypeRoomChatMessage: func(f fixture) target {
		room := f.reporter.OpenRoom("Half-time")
		f.author.JoinRoom(room.ID)
		return target{f.author.SendRoomChatMessage(room.ID, offendingText).ID, fmt.Sprintf("/rooms/%s/chat", room.ID), nil}
	},
}

// testEveryTargetType runs check once for each target type of the contract, each on its own server.
func testEveryTargetType(t *testing.T, check func(t *testing.T, f fixture, targetType api.ReportTargetType, created target)) {
	t.Parallel()
	for _, value := range testserver.GetContract().Components.Schemas["ReportTargetType"].Value.Enum {
		targetType := api.ReportTargetType(fmt.Sprint(value))
		t.Run(string(targetType), func(t *testing.T) {
			require.Contains(t, targetFactories, targetType)
			f := startFixture(t)
			check(t, f, targetType, targetFactories[targetType](f))
		})
	}
}

// getEvidence returns a string that a response holds while it shows the target.
func getEvidence(targetType api.ReportTargetType, created target) string {
	if targetType == api.ReportTargetTypeAlbumPhoto {
		return created.images[0].URL
	}
	return offendingText
}

func TestReportShowsTheModeratorItsTarget(t *testing.T) {
	testEveryTargetType(t, func(t *testing.T, f fixture, targetType api.ReportTargetType, created target) {
		detail := f.getDetail(f.reporter.Report(targetType, created.id))

		snapshot := detail.Entry.Snapshot
		assert.Equal(t, f.author.ID, detail.Entry.Author.ID)
		assert.Contains(t, fmt.Sprint(snapshot), getEvidence(targetType, created))
		require.NotNil(t, detail.Current)
		assert.Equal(t, snapshot.Text, detail.Current.Text)
		assert.Len(t, snapshot.Images, len(created.images))
	})
}

func TestRemovalHidesTheContentAndTellsTheAuthor(t *testing.T) {
	testEveryTargetType(t, func(t *testing.T, f fixture, targetType api.ReportTargetType, created target) {
		evidence := getEvidence(targetType, created)
		require.Contains(t, string(f.reporter.Get(created.readPath).Body), evidence)

		f.moderator.DecideReport(f.reporter.Report(targetType, created.id), removal).RequireSuccess()

		response := f.reporter.Get(created.readPath)
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), evidence)
		for _, image := range created.images {
			f.reporter.Get(image.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			f.moderator.Get(image.ThumbnailURL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
		notices := f.author.ListNotifications(api.NotificationTypeContentRemoved)
		require.Len(t, notices, 1)
		assert.Equal(t, "It broke the community rules on harassment.", notices[0].Body)
		f.AssertConsistency()
	})
}

func TestBlockedUsersContentCannotBeReported(t *testing.T) {
	testEveryTargetType(t, func(_ *testing.T, f fixture, targetType api.ReportTargetType, created target) {
		f.author.Block(f.reporter)

		response := f.reporter.Post("/reports", newReportRequest(targetType, created.id, api.ReportReasonSpam))

		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	})
}
