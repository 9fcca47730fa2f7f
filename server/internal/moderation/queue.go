package moderation

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// ListQueue returns a page of the targets with open reports. Blocks hide nothing here.
func (s *Service) ListQueue(ctx context.Context, moderatorID uuid.UUID, reason *api.ReportReason, request pagination.Request) (api.ModerationQueuePage, error) {
	page, err := listQueueEntries(ctx, s.db, moderatorID, reason, request)
	if err != nil {
		return api.ModerationQueuePage{}, err
	}
	count, err := countOpenReports(ctx, s.db, moderatorID)
	return api.ModerationQueuePage{Items: page.Items, NextCursor: page.NextCursor, OpenReportCount: count}, err
}

// GetReportDetail returns what a moderator needs to decide an open report.
func (s *Service) GetReportDetail(ctx context.Context, moderatorID, reportID uuid.UUID) (api.ReportDetail, error) {
	report, err := getReport(ctx, s.db, moderatorID, reportID)
	if err != nil {
		return api.ReportDetail{}, err
	}
	if report.Status != api.ReportStatusOpen {
		return api.ReportDetail{}, newAlreadyHandledError()
	}

	detail := api.ReportDetail{Context: *report.Context}
	if detail.Entry, err = getQueueEntry(ctx, s.db, reportID); err != nil {
		return api.ReportDetail{}, err
	}
	if detail.Reports, err = listOpenReports(ctx, s.db, report); err != nil {
		return api.ReportDetail{}, err
	}
	if detail.Current, err = findCurrentContent(ctx, s.db, report); err != nil {
		return api.ReportDetail{}, err
	}
	detail.EarlierActions, err = listActionsAgainstUser(ctx, s.db, report.AuthorID)
	return detail, err
}

// getReport returns a report that is not about the moderator.
func getReport(ctx context.Context, q database.Querier, moderatorID, reportID uuid.UUID) (storedReport, error) {
	report, err := findReport(ctx, q, reportID)
	switch {
	case err != nil:
		return storedReport{}, err
	case report == nil:
		return storedReport{}, apierror.NotFound("report")
	case report.AuthorID == moderatorID:
		return storedReport{}, apierror.Forbidden("the report is about the caller")
	}
	return *report, nil
}

func findCurrentContent(ctx context.Context, q database.Querier, report storedReport) (*api.ReportedContent, error) {
	kind := targetKinds[report.TargetType]
	current, err := kind.findContent(ctx, q, report.TargetID)
	if err != nil || current == nil {
		return nil, err
	}
	images, err := kind.listImages(ctx, q, report.TargetID)
	return &api.ReportedContent{Title: current.Title, Text: current.Text, Images: images}, err
}

func newAlreadyHandledError() *apierror.Error {
	return apierror.Conflict(api.ErrorCodeReportAlreadyHandled, "the report is already decided")
}
