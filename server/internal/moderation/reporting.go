package moderation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/users"
)

const (
	maxReportsPerWindow = 60
	reportLimitWindow   = time.Hour
)

// CreateReport stores a report with a snapshot of its target.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, request api.CreateReportRequest) error {
	kind := targetKinds[request.TargetType]
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		if err := lockReporterAndAuthor(ctx, tx, reporterID, kind, request.TargetID); err != nil {
			return err
		}
		if isRepeat, err := isRepeatedReport(ctx, tx, reporterID, request); err != nil || isRepeat {
			return err
		}
		target, err := getReportableContent(ctx, tx, reporterID, kind, request.TargetID)
		if err != nil {
			return err
		}
		if err := checkReportLimit(ctx, tx, reporterID); err != nil {
			return err
		}

		earlierLines, err := kind.listEarlierLines(ctx, tx, request.TargetID, target.AuthorID)
		if err != nil {
			return err
		}
		reportContext := api.ReportContext{Location: target.Location, EarlierLines: earlierLines}
		if err := insertReport(ctx, tx, reporterID, request, target, reportContext); err != nil {
			return err
		}
		return media.CopyToReport(ctx, tx, media.Content{Type: kind.imageType, ID: request.TargetID}, request.ID)
	})
}

func lockReporterAndAuthor(ctx context.Context, tx *database.Tx, reporterID uuid.UUID, kind targetKind, targetID uuid.UUID) error {
	target, err := kind.findContent(ctx, tx, targetID)
	if err != nil {
		return err
	}
	if target == nil {
		return users.LockUsers(ctx, tx, reporterID)
	}
	return users.LockUsers(ctx, tx, reporterID, target.AuthorID)
}

// isRepeatedReport reports whether the request was already stored, or the reporter has an open
// report of the same target.
func isRepeatedReport(ctx context.Context, tx *database.Tx, reporterID uuid.UUID, request api.CreateReportRequest) (bool, error) {
	earlierReporterID, err := findEarlierReporter(ctx, tx, reporterID, request)
	if err != nil || earlierReporterID == nil {
		return false, err
	}
	if *earlierReporterID != reporterID {
		return false, apierror.IDConflict(request.ID)
	}
	return true, nil
}

func getReportableContent(ctx context.Context, tx *database.Tx, reporterID uuid.UUID, kind targetKind, targetID uuid.UUID) (content, error) {
	target, err := kind.findContent(ctx, tx, targetID)
	if err != nil {
		return content{}, err
	}
	if target == nil || (target.AudienceIDs != nil && !slices.Contains(target.AudienceIDs, reporterID)) {
		return content{}, apierror.NotFound("target")
	}
	if target.AuthorID == reporterID {
		return content{}, apierror.Forbidden("the caller is the author of the target")
	}
	isHidden, err := database.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM blocked_pairs WHERE viewer_id = $1 AND hidden_id IN ($2, $3))`,
		reporterID, target.AuthorID, target.ParentAuthorID)
	if isHidden {
		return content{}, apierror.NotFound("target")
	}
	return *target, err
}

func checkReportLimit(ctx context.Context, tx *database.Tx, reporterID uuid.UUID) error {
	times, err := listReportTimes(ctx, tx, reporterID, tx.Now.Add(-reportLimitWindow))
	if err != nil || len(times) < maxReportsPerWindow {
		return err
	}
	message := fmt.Sprintf("the caller has made %d reports in the last hour", len(times))
	return apierror.TooManyRequests(api.ErrorCodeRateLimited, message, times[0].Add(reportLimitWindow).Sub(tx.Now))
}
