package moderation

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// action is a row of the audit log.
type action struct {
	id               uuid.UUID
	actionType       api.ModerationActionType
	moderatorID      uuid.UUID
	userID           uuid.UUID
	reportID         *uuid.UUID
	reason           *api.ReportReason
	suspensionLength *api.SuspensionLength
}

const actionColumns = `
	id, type, reason, suspension_length, created_at,
	(SELECT target_type FROM reports WHERE id = report_id) AS target_type,
	(SELECT summary FROM user_summaries WHERE id = moderator_id) AS moderator,
	(SELECT summary FROM user_summaries WHERE id = user_id) AS "user"`

func insertAction(ctx context.Context, tx *database.Tx, a action) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO moderation_actions (id, type, moderator_id, user_id, report_id, reason, suspension_length, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		a.id, a.actionType, a.moderatorID, a.userID, a.reportID, a.reason, a.suspensionLength, tx.Now)
	if database.IsUniqueViolation(err, "moderation_actions_pkey") {
		return apierror.IDConflict(a.id)
	}
	return err
}

// findActionMatch reports whether the action with this id was moderatorID's decision on reportID. It
// returns nil if the id is unused.
func findActionMatch(ctx context.Context, q database.Querier, id, moderatorID, reportID uuid.UUID) (*bool, error) {
	return database.FindValue[bool](ctx, q,
		`SELECT moderator_id = $2 AND report_id IS NOT DISTINCT FROM $3 FROM moderation_actions WHERE id = $1`, id, moderatorID, reportID)
}

func listActions(ctx context.Context, q database.Querier, request pagination.Request) (pagination.Page[api.ModerationAction], error) {
	return pagination.QueryNewestFirst[api.ModerationAction](ctx, q, request, `
		SELECT `+actionColumns+`, created_at AS sort_time, position FROM moderation_actions
		WHERE (created_at, position) < ($1, $2) ORDER BY sort_time DESC, position DESC LIMIT $3`)
}

func listActionsAgainstUser(ctx context.Context, q database.Querier, userID uuid.UUID) ([]api.ModerationAction, error) {
	return database.QueryRows[api.ModerationAction](ctx, q,
		`SELECT `+actionColumns+` FROM moderation_actions WHERE user_id = $1 AND type <> 'dismiss' ORDER BY position DESC LIMIT 20`, userID)
}

func listSuspensions(ctx context.Context, db *database.DB, request pagination.Request) (pagination.Page[api.Suspension], error) {
	return pagination.QueryNewestFirst[api.Suspension](ctx, db, request, `
		SELECT (SELECT summary FROM user_summaries WHERE id = users.id) AS "user", suspended_until,
			latest.created_at, latest.created_at AS sort_time, latest.position
		FROM users, LATERAL (
			SELECT created_at, position FROM moderation_actions
			WHERE user_id = users.id AND suspension_length IS NOT NULL ORDER BY position DESC LIMIT 1
		) AS latest
		WHERE status = 'suspended' AND (suspended_until IS NULL OR suspended_until > $4)
			AND (latest.created_at, latest.position) < ($1, $2)
		ORDER BY sort_time DESC, latest.position DESC LIMIT $3`, db.Now())
}
