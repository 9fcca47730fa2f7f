package moderation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
)

func TestQueueHasOneEntryPerTarget(t *testing.T) {
	f := startFixture(t)
	for _, reason := range []api.ReportReason{api.ReportReasonSpam, api.ReportReasonHate, api.ReportReasonHate} {
		f.CreateUser().Post("/reports", newReportRequest(api.ReportTargetTypeUser, f.author.ID, reason)).RequireSuccess()
	}

	queue := f.getQueue("")

	require.Len(t, queue.Items, 1)
	assert.Equal(t, 3, queue.Items[0].ReportCount)
	assert.Equal(t, []api.ReportReason{api.ReportReasonHate, api.ReportReasonSpam}, queue.Items[0].Reasons)
}

func TestQueuePagesThroughLiveRoomsAndThenTheOldest(t *testing.T) {
	f := startFixture(t)
	olderID := f.reportNewMessage()
	f.Clock.Advance(time.Second)
	newerID := f.reportNewMessage()
	roomReportID := f.reporter.Report(api.ReportTargetTypeRoom, f.author.OpenRoom(offendingText).ID)

	page := f.getQueue("limit=1")
	assert.True(t, page.Items[0].IsLiveRoom)
	actual := listEntryIDs(page)
	for page.NextCursor != nil {
		page = f.getQueue("limit=1&cursor=" + *page.NextCursor)
		actual = append(actual, listEntryIDs(page)...)
	}

	assert.Equal(t, []api.ID{roomReportID, olderID, newerID}, actual)
}

func TestFilterMatchesAnyReasonOfATarget(t *testing.T) {
	f := startFixture(t)
	f.reportNewMessage()
	firstID := f.reporter.Report(api.ReportTargetTypeUser, f.author.ID)
	f.CreateUser().Post("/reports", newReportRequest(api.ReportTargetTypeUser, f.author.ID, api.ReportReasonSpam)).RequireSuccess()

	queue := f.getQueue("reason=spam")

	assert.Equal(t, []api.ID{firstID}, listEntryIDs(queue))
	assert.Equal(t, 3, queue.OpenReportCount)
}

func TestBlocksHideNothingFromTheQueue(t *testing.T) {
	f := startFixture(t)
	reportID := f.reportNewMessage()

	f.author.Block(f.moderator)
	f.reporter.Block(f.author)

	assert.Equal(t, []api.ID{reportID}, listEntryIDs(f.getQueue("")))
	assert.Equal(t, f.author.DisplayName, f.getDetail(reportID).Entry.Author.DisplayName)
}

func TestModeratorNeitherSeesNorDecidesAReportAboutThemselves(t *testing.T) {
	f := startFixture(t)

	reportID := f.reporter.Report(api.ReportTargetTypeUser, f.moderator.ID)

	assert.Equal(t, api.ModerationQueuePage{Items: []api.ModerationQueueEntry{}}, f.getQueue(""))
	f.moderator.Get(getReportPath(reportID)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	f.moderator.DecideReport(reportID, dismissal).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestDetailHoldsEachReportsNoteAndSnapshot(t *testing.T) {
	f := startFixture(t)
	reply := f.author.CreateReply(f.reporter.CreateTopic("the derby").ID, offendingText)
	reportID := f.reporter.Report(api.ReportTargetTypeReply, reply.ID)
	f.author.Put("/replies/"+reply.ID.String(), api.UpdateReplyRequest{Body: "even worse"}).RequireSuccess()
	request := newReportRequest(api.ReportTargetTypeReply, reply.ID, api.ReportReasonHate)
	request.Note = new("He does this every week")
	f.CreateUser().Post("/reports", request).RequireSuccess()

	detail := f.getDetail(reportID)

	require.Len(t, detail.Reports, 2)
	assert.Equal(t, "On the derby", detail.Context.Location)
	assert.Equal(t, offendingText, detail.Reports[0].Snapshot.Text)
	assert.Equal(t, "even worse", detail.Reports[1].Snapshot.Text)
	assert.Equal(t, request.Note, detail.Reports[1].Note)
}

func TestEarlierActionsLeaveOutDismissals(t *testing.T) {
	f := startFixture(t)
	f.moderator.DecideReport(f.reportNewMessage(), dismissal).RequireSuccess()
	f.moderator.DecideReport(f.reportNewMessage(), removal).RequireSuccess()

	detail := f.getDetail(f.reportNewMessage())

	assert.Equal(t, 1, detail.Entry.EarlierActionCount)
	require.Len(t, detail.EarlierActions, 1)
	assert.Equal(t, api.ModerationActionTypeRemove, detail.EarlierActions[0].Type)
}
