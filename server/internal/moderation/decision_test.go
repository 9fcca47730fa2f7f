package moderation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

func TestDismissalKeepsTheContentAndTellsNobody(t *testing.T) {
	f := startFixture(t)
	topic := f.author.CreateTopic(offendingText)

	f.moderator.DecideReport(f.reporter.Report(api.ReportTargetTypeTopic, topic.ID), dismissal).RequireSuccess()

	f.reporter.Get("/topics/" + topic.ID.String()).RequireSuccess()
	f.reporter.Get(topic.Images[0].URL).RequireSuccess()
	assert.Empty(t, f.author.ListNotifications(api.NotificationTypeContentRemoved))
}

func TestOneDecisionResolvesEveryReportOfTheTarget(t *testing.T) {
	f := startFixture(t)
	firstID := f.reporter.Report(api.ReportTargetTypeUser, f.author.ID)
	secondID := f.CreateUser().Report(api.ReportTargetTypeUser, f.author.ID)

	f.moderator.DecideReport(firstID, dismissal).RequireSuccess()

	assert.Empty(t, f.getQueue("").Items)
	f.moderator.Get(getReportPath(secondID)).RequireError(http.StatusConflict, api.ErrorCodeReportAlreadyHandled)
	f.CreateModerator().DecideReport(secondID, removal).RequireError(http.StatusConflict, api.ErrorCodeReportAlreadyHandled)
}

func TestConcurrentRemovalsReversePointsAndUpvotesOnce(t *testing.T) {
	f := startFixture(t)
	topic := f.author.CreateTopic("the derby")
	reply := f.author.CreateReply(topic.ID, offendingText)
	f.reporter.Put(fmt.Sprintf("/replies/%s/upvote", reply.ID), nil).RequireSuccess()
	require.Equal(t, 10+5+2, f.author.GetAccount().Points)
	reportID := f.reporter.Report(api.ReportTargetTypeReply, reply.ID)
	moderators := []*testserver.Client{f.moderator, f.CreateModerator(), f.CreateModerator()}

	responses := testserver.RunConcurrently(len(moderators), func(index int) testserver.Response {
		return moderators[index].DecideReport(reportID, removal)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 2}, testserver.CountStatuses(responses))
	assert.Equal(t, 10, f.author.GetAccount().Points)
	f.AssertConsistency()
}

func TestRemovalOfDeletedContentReversesNothingMore(t *testing.T) {
	f := startFixture(t)
	reply := f.author.CreateReply(f.author.CreateTopic("the derby").ID, offendingText)
	reportID := f.reporter.Report(api.ReportTargetTypeReply, reply.ID)
	f.author.Delete("/replies/" + reply.ID.String()).RequireSuccess()

	f.moderator.DecideReport(reportID, removal).RequireSuccess()

	assert.Equal(t, 10, f.author.GetAccount().Points)
}

func TestRemovalOfATopicRemovesItsFeedActivity(t *testing.T) {
	f := startFixture(t)
	f.reporter.AddFriend(f.author)
	topic := f.author.CreateTopic(offendingText)
	require.NotEmpty(t, testserver.Decode[api.FeedItemPage](f.reporter.Get("/feed")).Items)

	f.moderator.DecideReport(f.reporter.Report(api.ReportTargetTypeTopic, topic.ID), removal).RequireSuccess()

	assert.Empty(t, testserver.Decode[api.FeedItemPage](f.reporter.Get("/feed")).Items)
}

func TestReplayedDecisionSucceedsAndIsLoggedOnce(t *testing.T) {
	f := startFixture(t)
	reportID := f.reportNewMessage()
	decision := api.ReportDecisionRequest{ID: uuid.New(), RemoveContent: true}
	f.moderator.DecideReport(reportID, decision).RequireSuccess()

	f.moderator.DecideReport(reportID, decision).RequireSuccess()

	assert.Len(t, f.listActions(), 1)
}

func TestDecisionIDOfAnotherReportIsRefused(t *testing.T) {
	f := startFixture(t)
	decision := api.ReportDecisionRequest{ID: uuid.New()}
	f.moderator.DecideReport(f.reportNewMessage(), decision).RequireSuccess()

	f.moderator.DecideReport(f.reportNewMessage(), decision).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestAuditLogListsEveryActionNewestFirst(t *testing.T) {
	f := startFixture(t)
	week := new(api.SuspensionLengthSevenDays)
	reportIDs := []api.ID{f.reportNewMessage(), f.reportNewMessage(), f.reportNewMessage(), f.reportNewMessage()}
	for index, decision := range []api.ReportDecisionRequest{dismissal, removal, {SuspensionLength: week}, {RemoveContent: true, SuspensionLength: week}} {
		f.moderator.DecideReport(reportIDs[index], decision).RequireSuccess()
	}
	f.moderator.Delete("/moderation/suspensions/" + f.author.ID.String()).RequireSuccess()

	var actual []api.ModerationActionType
	for _, action := range f.listActions() {
		assert.Equal(t, f.moderator.ID, action.Moderator.ID)
		assert.Equal(t, f.author.ID, action.User.ID)
		actual = append(actual, action.Type)
	}

	assert.Equal(t, []api.ModerationActionType{"liftSuspension", "removeAndSuspend", "suspend", "remove", "dismiss"}, actual)
}
