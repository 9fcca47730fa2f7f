package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestModeratorSeesTheOriginalOfAnEditedAndDeletedMessage(t *testing.T) {
	f := startFixture(t)
	message := f.author.SendImageMessage(f.reporter, offendingText)
	reportID := f.reporter.Report(api.ReportTargetTypeMessage, message.ID)

	f.author.Send(http.MethodPatch, "/messages/"+message.ID.String(), api.EditMessageRequest{Text: "well played"}).RequireSuccess()
	assert.Equal(t, "well played", f.getDetail(reportID).Current.Text)
	f.author.Delete("/messages/" + message.ID.String()).RequireSuccess()

	detail := f.getDetail(reportID)
	assert.Nil(t, detail.Current)
	assert.Equal(t, offendingText, detail.Entry.Snapshot.Text)
	f.moderator.Get(detail.Entry.Snapshot.Images[0].URL).RequireSuccess()
}

func TestSnapshotImageOfDeletedContentIsForModeratorsOnly(t *testing.T) {
	f := startFixture(t)
	post := f.author.CreatePhotoPost(offendingText)
	reportID := f.reporter.Report(api.ReportTargetTypeFeedItem, post.ID)

	f.author.Delete("/posts/" + post.ID.String()).RequireSuccess()

	image := f.getDetail(reportID).Entry.Snapshot.Images[0]
	assert.True(t, image.IsPrivate)
	f.moderator.Get(image.URL).RequireSuccess()
	f.reporter.Get(image.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportedMessageRevealsOnlyTheThreeBeforeIt(t *testing.T) {
	f := startFixture(t)
	privateImage := f.author.SendImageMessage(f.reporter, "first").Image
	f.author.SendMessage(f.reporter, "second")
	f.reporter.SendMessage(f.author, "third")
	f.author.SendMessage(f.reporter, "fourth")
	reported := f.author.SendMessage(f.reporter, offendingText)
	f.author.SendMessage(f.reporter, "later")

	detail := f.getDetail(f.reporter.Report(api.ReportTargetTypeMessage, reported.ID))

	expected := []api.ReportContextLine{{IsByAuthor: true, Text: "second"}, {Text: "third"}, {IsByAuthor: true, Text: "fourth"}}
	assert.Equal(t, expected, detail.Context.EarlierLines)
	f.moderator.Get(privateImage.URL).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReportHoldsTheThreeLinesBeforeItsTarget(t *testing.T) {
	f := startFixture(t)
	topic, post, room := f.reporter.CreateTopic("Derby"), f.reporter.CreatePhotoPost("Away end"), f.reporter.OpenRoom("Half-time")
	f.author.JoinRoom(room.ID)

	for targetType, create := range map[api.ReportTargetType]func(text string) api.ID{
		api.ReportTargetTypeReply:           func(text string) api.ID { return f.author.CreateReply(topic.ID, text).ID },
		api.ReportTargetTypeComment:         func(text string) api.ID { return f.author.CreateComment(post.ID, text).ID },
		api.ReportTargetTypeRoomChatMessage: func(text string) api.ID { return f.author.SendRoomChatMessage(room.ID, text).ID },
	} {
		ids := map[string]api.ID{}
		for _, text := range []string{"1", "2", "3", "4", "reported", "later"} {
			ids[text] = create(text)
			f.Clock.Advance(2 * time.Second)
		}

		detail := f.getDetail(f.reporter.Report(targetType, ids["reported"]))

		expected := []api.ReportContextLine{{IsByAuthor: true, Text: "2"}, {IsByAuthor: true, Text: "3"}, {IsByAuthor: true, Text: "4"}}
		assert.Equal(t, expected, detail.Context.EarlierLines, targetType)
	}
}

func TestReporterStaysAnonymous(t *testing.T) {
	f := startFixture(t)
	reportID := f.reportNewMessage()

	for _, path := range []string{"/moderation/reports", getReportPath(reportID)} {
		actual := string(f.moderator.Get(path).Body)

		assert.Contains(t, actual, offendingText)
		assert.NotContains(t, actual, f.reporter.ID.String())
		assert.NotContains(t, actual, f.reporter.DisplayName)
	}
}

func TestReporterHasOneOpenReportPerTarget(t *testing.T) {
	f := startFixture(t)

	responses := testserver.RunConcurrently(4, func(int) testserver.Response {
		return f.reporter.Post("/reports", newReportRequest(api.ReportTargetTypeUser, f.author.ID, api.ReportReasonSpam))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 4}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, f.getQueue("").OpenReportCount)
}

func TestTargetCanBeReportedAgainAfterADismissal(t *testing.T) {
	f := startFixture(t)
	f.moderator.DecideReport(f.reporter.Report(api.ReportTargetTypeUser, f.author.ID), dismissal).RequireSuccess()

	reportID := f.reporter.Report(api.ReportTargetTypeUser, f.author.ID)

	assert.Equal(t, []api.ID{reportID}, listEntryIDs(f.getQueue("")))
}

func TestReplayedRequestDoesNotReopenADecidedReport(t *testing.T) {
	f := startFixture(t)
	request := newReportRequest(api.ReportTargetTypeUser, f.author.ID, api.ReportReasonSpam)
	f.reporter.Post("/reports", request).RequireSuccess()
	f.moderator.DecideReport(request.ID, dismissal).RequireSuccess()

	f.reporter.Post("/reports", request).RequireSuccess()

	assert.Empty(t, f.getQueue("").Items)
}

func TestReportIDOfAnotherUserIsRefused(t *testing.T) {
	f := startFixture(t)
	request := newReportRequest(api.ReportTargetTypeUser, f.author.ID, api.ReportReasonSpam)
	f.reporter.Post("/reports", request).RequireSuccess()

	f.CreateUser().Post("/reports", request).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestConcurrentReportsWithOneIDStoreOne(t *testing.T) {
	f := startFixture(t)
	reporters := []*testserver.Client{f.reporter, f.CreateUser(), f.CreateUser()}
	targets := []*testserver.Client{f.author, f.CreateUser(), f.CreateUser()}
	id := uuid.New()

	responses := testserver.RunConcurrently(len(reporters), func(index int) testserver.Response {
		request := newReportRequest(api.ReportTargetTypeUser, targets[index].ID, api.ReportReasonSpam)
		request.ID = id
		return reporters[index].Post("/reports", request)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 2}, testserver.CountStatuses(responses))
}

func TestContentThatTheReporterCannotSeeIsNotFound(t *testing.T) {
	f := startFixture(t)
	other := f.CreateUser()
	room := f.author.OpenRoom("Half-time")
	blockersTopic := other.CreateTopic("the derby")
	replyInHiddenTopic := f.author.CreateReply(blockersTopic.ID, offendingText)
	other.Block(f.reporter)

	for targetType, targetID := range map[api.ReportTargetType]api.ID{
		api.ReportTargetTypeMessage:         f.author.SendMessage(other, offendingText).ID,
		api.ReportTargetTypeRoomChatMessage: f.author.SendRoomChatMessage(room.ID, offendingText).ID,
		api.ReportTargetTypeReply:           replyInHiddenTopic.ID,
		api.ReportTargetTypeTopic:           uuid.New(),
	} {
		response := f.reporter.Post("/reports", newReportRequest(targetType, targetID, api.ReportReasonSpam))

		assert.Equal(t, http.StatusNotFound, response.Status, targetType)
	}
}

func TestOwnContentCannotBeReported(t *testing.T) {
	f := startFixture(t)

	response := f.author.Post("/reports", newReportRequest(api.ReportTargetTypeUser, f.author.ID, api.ReportReasonSpam))

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestReportsAreLimitedToSixtyAnHour(t *testing.T) {
	f := startFixture(t)
	topic := f.author.CreateTopic("the derby")
	for range 60 {
		f.reporter.Report(api.ReportTargetTypeReply, f.author.CreateReply(topic.ID, offendingText).ID)
	}
	request := newReportRequest(api.ReportTargetTypeTopic, topic.ID, api.ReportReasonSpam)

	refusal := f.reporter.Post("/reports", request).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	require.Equal(t, new(3600), refusal.RetryAfterSeconds)
	f.Clock.Advance(time.Hour)
	f.reporter.Post("/reports", request).RequireSuccess()
}
