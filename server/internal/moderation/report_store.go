package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

type storedReport struct {
	ID         uuid.UUID
	TargetType api.ReportTargetType
	TargetID   uuid.UUID
	AuthorID   uuid.UUID
	Status     api.ReportStatus
	// Context is nil once the report is decided.
	Context *api.ReportContext
}

const (
	snapshotColumn = `
		json_build_object('title', snapshot_title, 'text', snapshot_text, 'images', coalesce(
			(SELECT images FROM content_images WHERE content_type = 'report' AND content_id = reports.id), '[]')) AS snapshot`

	// openReportsOfTarget selects, as others, the open reports with the target of a row of reports.
	openReportsOfTarget = `
		reports AS others
		WHERE others.status = 'open' AND (others.target_id, others.target_type) = (reports.target_id, reports.target_type)`

	isLiveRoom = `(target_type = 'room' AND EXISTS (SELECT FROM rooms WHERE id = target_id AND state = 'live'))`

	queueEntryColumns = `
		id, target_type, target_id, created_at, ` + snapshotColumn + `, ` + isLiveRoom + ` AS is_live_room,
		(SELECT summary FROM user_summaries WHERE id = author_id) AS author,
		(SELECT count(*) FROM moderation_actions WHERE user_id = author_id AND type NOT IN ('dismiss', 'liftSuspension')) AS earlier_action_count,
		(SELECT count(*) FROM ` + openReportsOfTarget + `) AS report_count,
		array(SELECT reason FROM ` + openReportsOfTarget + ` GROUP BY reason ORDER BY count(*) DESC, min(position)) AS reasons`
)

func insertReport(ctx context.Context, tx *database.Tx, reporterID uuid.UUID, request api.CreateReportRequest, target content, reportContext api.ReportContext) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO reports
			(id, reporter_id, target_type, target_id, author_id, reason, note, snapshot_title, snapshot_text, context, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, $9, $10, $11)`,
		request.ID, reporterID, request.TargetType, request.TargetID, target.AuthorID, request.Reason,
		request.Note, target.Title, target.Text, reportContext, tx.Now)
	if database.IsUniqueViolation(err, "reports_pkey") {
		return apierror.IDConflict(request.ID)
	}
	return err
}

func findEarlierReporter(ctx context.Context, q database.Querier, reporterID uuid.UUID, request api.CreateReportRequest) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, q, `
		SELECT reporter_id FROM reports
		WHERE id = $1 OR (status = 'open' AND (target_id, target_type, reporter_id) = ($2, $3, $4))`,
		request.ID, request.TargetID, request.TargetType, reporterID)
}

func listReportTimes(ctx context.Context, q database.Querier, reporterID uuid.UUID, since time.Time) ([]time.Time, error) {
	return database.QueryValues[time.Time](ctx, q,
		`SELECT created_at FROM reports WHERE reporter_id = $1 AND created_at > $2 ORDER BY created_at`, reporterID, since)
}

func findReport(ctx context.Context, q database.Querier, id uuid.UUID) (*storedReport, error) {
	return database.FindRow[storedReport](ctx, q,
		`SELECT id, target_type, target_id, author_id, status, context FROM reports WHERE id = $1`, id)
}

func getQueueEntry(ctx context.Context, q database.Querier, reportID uuid.UUID) (api.ModerationQueueEntry, error) {
	return database.QueryRow[api.ModerationQueueEntry](ctx, q, `SELECT `+queueEntryColumns+` FROM reports WHERE id = $1`, reportID)
}

// listQueueEntries sorts live rooms first by giving them the earliest possible time.
func listQueueEntries(ctx context.Context, q database.Querier, moderatorID uuid.UUID, reason *api.ReportReason, request pagination.Request) (pagination.Page[api.ModerationQueueEntry], error) {
	return pagination.QueryOldestFirst[api.ModerationQueueEntry](ctx, q, request, `
		WITH targets AS (
			SELECT (array_agg(id ORDER BY position))[1] AS first_id, min(position) AS sort_position,
				CASE WHEN `+isLiveRoom+` THEN 'epoch' ELSE min(created_at) END AS sort_time
			FROM reports WHERE status = 'open' AND author_id <> $4
			GROUP BY target_id, target_type HAVING $5::text IS NULL OR bool_or(reason = $5)
		), page AS (
			SELECT * FROM targets WHERE (sort_time, sort_position) > ($1, $2) ORDER BY sort_time, sort_position LIMIT $3
		)
		SELECT `+queueEntryColumns+`, sort_time, sort_position
		FROM page JOIN reports ON id = first_id ORDER BY sort_time, sort_position`,
		moderatorID, reason)
}

func countOpenReports(ctx context.Context, q database.Querier, moderatorID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, q, `SELECT count(*) FROM reports WHERE status = 'open' AND author_id <> $1`, moderatorID)
}

func listOpenReports(ctx context.Context, q database.Querier, report storedReport) ([]api.Report, error) {
	return database.QueryRows[api.Report](ctx, q, `
		SELECT id, reason, note, status, created_at, `+snapshotColumn+`
		FROM reports WHERE status = 'open' AND target_id = $1 AND target_type = $2 ORDER BY position LIMIT 50`,
		report.TargetID, report.TargetType)
}

// resolveReports closes the open reports of a target, erases their text and returns their ids.
func resolveReports(ctx context.Context, tx *database.Tx, report storedReport, status api.ReportStatus) ([]uuid.UUID, error) {
	return database.QueryValues[uuid.UUID](ctx, tx, `
		UPDATE reports SET status = $3, note = NULL, snapshot_title = NULL, snapshot_text = NULL, context = NULL
		WHERE status = 'open' AND target_id = $1 AND target_type = $2 RETURNING id`,
		report.TargetID, report.TargetType, status)
}
