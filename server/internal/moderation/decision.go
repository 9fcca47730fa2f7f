package moderation

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/media"
	"floodlight/internal/notifications"
	"floodlight/internal/users"
)

var removalExplanations = map[api.ReportReason]string{
	api.ReportReasonSpam:       "It broke the community rules on spam.",
	api.ReportReasonHarassment: "It broke the community rules on harassment.",
	api.ReportReasonHate:       "It broke the community rules on hate.",
	api.ReportReasonSexual:     "It broke the community rules on sexual content.",
	api.ReportReasonViolence:   "It broke the community rules on violence.",
	api.ReportReasonOther:      "It broke the community rules.",
}

// DecideReport resolves every open report of the report's target and carries out the decision.
func (s *Service) DecideReport(ctx context.Context, moderatorID, reportID uuid.UUID, request api.ReportDecisionRequest) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		report, err := lockReport(ctx, tx, moderatorID, reportID)
		if err != nil {
			return err
		}
		isSameDecision, err := findActionMatch(ctx, tx, request.ID, moderatorID, reportID)
		switch {
		case err != nil:
			return err
		case isSameDecision != nil && *isSameDecision:
			return nil
		case isSameDecision != nil:
			return apierror.IDConflict(request.ID)
		case report.Status != api.ReportStatusOpen:
			return newAlreadyHandledError()
		}
		return applyDecision(ctx, tx, moderatorID, report, request)
	})
}

// lockReport locks the moderator and the author, then reads the report again: another moderator may
// have decided it meanwhile.
func lockReport(ctx context.Context, tx *database.Tx, moderatorID, reportID uuid.UUID) (storedReport, error) {
	report, err := getReport(ctx, tx, moderatorID, reportID)
	if err != nil {
		return storedReport{}, err
	}
	if err := users.LockUsers(ctx, tx, moderatorID, report.AuthorID); err != nil {
		return storedReport{}, err
	}
	return getReport(ctx, tx, moderatorID, reportID)
}

func applyDecision(ctx context.Context, tx *database.Tx, moderatorID uuid.UUID, report storedReport, request api.ReportDecisionRequest) error {
	entry, err := getQueueEntry(ctx, tx, report.ID)
	if err != nil {
		return err
	}
	if request.SuspensionLength != nil && entry.Author.IsDeleted {
		return apierror.Conflict(api.ErrorCodeAuthorDeleted, "suspensionLength is set, but the author's account is deleted")
	}
	decided := action{
		id:               request.ID,
		actionType:       getActionType(request),
		moderatorID:      moderatorID,
		userID:           report.AuthorID,
		reportID:         &report.ID,
		reason:           &entry.Reasons[0],
		suspensionLength: request.SuspensionLength,
	}
	if err := insertAction(ctx, tx, decided); err != nil {
		return err
	}
	if err := closeReports(ctx, tx, report, decided.actionType); err != nil {
		return err
	}
	if request.RemoveContent {
		if err := removeTarget(ctx, tx, report, decided); err != nil {
			return err
		}
	}
	if request.SuspensionLength != nil {
		return suspendUser(ctx, tx, report.AuthorID, *request.SuspensionLength)
	}
	return nil
}

func getActionType(request api.ReportDecisionRequest) api.ModerationActionType {
	switch {
	case request.RemoveContent && request.SuspensionLength != nil:
		return api.ModerationActionTypeRemoveAndSuspend
	case request.RemoveContent:
		return api.ModerationActionTypeRemove
	case request.SuspensionLength != nil:
		return api.ModerationActionTypeSuspend
	default:
		return api.ModerationActionTypeDismiss
	}
}

func closeReports(ctx context.Context, tx *database.Tx, report storedReport, actionType api.ModerationActionType) error {
	status := api.ReportStatusActioned
	if actionType == api.ModerationActionTypeDismiss {
		status = api.ReportStatusDismissed
	}
	reportIDs, err := resolveReports(ctx, tx, report, status)
	if err != nil {
		return err
	}
	return media.DetachImages(ctx, tx, media.ContentReport, reportIDs...)
}

func removeTarget(ctx context.Context, tx *database.Tx, report storedReport, decided action) error {
	kind := targetKinds[report.TargetType]
	if current, err := kind.findContent(ctx, tx, report.TargetID); err != nil || current == nil {
		return err
	}
	if err := kind.remove(ctx, tx, report.TargetID); err != nil {
		return err
	}
	notifications.Create(tx, notifications.Occurrence{
		Type:        api.NotificationTypeContentRemoved,
		SourceID:    decided.id,
		TargetID:    decided.id,
		TargetRoute: "/rules",
		Subject:     kind.noun,
		Preview:     removalExplanations[*decided.reason],
	}, report.AuthorID)
	return nil
}
