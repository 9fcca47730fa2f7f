package moderation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const (
	day           = 24 * time.Hour
	offendingText = "you are a disgrace"
)

var (
	dismissal = api.ReportDecisionRequest{}
	removal   = api.ReportDecisionRequest{RemoveContent: true}
)

// fixture is a server with the three parties to a report.
type fixture struct {
	*testserver.Server
	author, reporter, moderator *testserver.Client
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return fixture{Server: server, author: server.CreateUser(), reporter: server.CreateUser(), moderator: server.CreateModerator()}
}

func newReportRequest(targetType api.ReportTargetType, targetID api.ID, reason api.ReportReason) api.CreateReportRequest {
	return api.CreateReportRequest{ID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: reason}
}

// reportNewMessage has the author send a message that the reporter reports.
func (f fixture) reportNewMessage() (reportID api.ID) {
	return f.reporter.Report(api.ReportTargetTypeMessage, f.author.SendMessage(f.reporter, offendingText).ID)
}

func (f fixture) getQueue(query string) api.ModerationQueuePage {
	return testserver.Decode[api.ModerationQueuePage](f.moderator.Get("/moderation/reports?" + query))
}

func (f fixture) getDetail(reportID api.ID) api.ReportDetail {
	return testserver.Decode[api.ReportDetail](f.moderator.Get(getReportPath(reportID)))
}

func (f fixture) listActions() []api.ModerationAction {
	return testserver.Decode[api.ModerationActionPage](f.moderator.Get("/moderation/actions")).Items
}

func (f fixture) listSuspensions() []api.Suspension {
	return testserver.Decode[api.SuspensionPage](f.moderator.Get("/moderation/suspensions")).Items
}

func getReportPath(reportID api.ID) string {
	return "/moderation/reports/" + reportID.String()
}

func listEntryIDs(page api.ModerationQueuePage) []api.ID {
	var ids []api.ID
	for _, entry := range page.Items {
		ids = append(ids, entry.ID)
	}
	return ids
}
