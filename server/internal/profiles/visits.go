package profiles

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
	"floodlight/internal/users"
)

// RecordVisit makes visitorID the latest visitor of another user's profile.
func (s *Service) RecordVisit(ctx context.Context, visitorID, profileID uuid.UUID) error {
	if visitorID == profileID {
		return nil
	}
	return users.RunWithVisibleUser(ctx, s.db, visitorID, profileID, func(tx *database.Tx) error {
		_, err := tx.Exec(ctx, `
			INSERT INTO profile_visits (profile_id, visitor_id, last_visited_at) VALUES ($1, $2, $3)
			ON CONFLICT (visitor_id, profile_id) DO UPDATE SET last_visited_at = $3, is_new = true`,
			profileID, visitorID, tx.Now)
		return err
	})
}

// ListVisits returns the visitors of the user's own profile, latest first.
func (s *Service) ListVisits(ctx context.Context, userID uuid.UUID, page pagination.Request) (pagination.Page[api.ProfileVisit], error) {
	return pagination.QueryNewestFirst[api.ProfileVisit](ctx, s.db, page, `
		SELECT (SELECT summary FROM user_summaries WHERE id = visitor_id) AS visitor, last_visited_at, is_new,
			last_visited_at, position
		FROM profile_visits
		WHERE profile_id = $4 AND (last_visited_at, position) < ($1, $2)
			AND visitor_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		ORDER BY last_visited_at DESC, position DESC LIMIT $3`, userID)
}

// MarkVisitsSeen ends the new state of the visits to the user's profile up to seenUntil.
func (s *Service) MarkVisitsSeen(ctx context.Context, userID uuid.UUID, seenUntil time.Time) error {
	return users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		_, err := tx.Exec(ctx, `UPDATE profile_visits SET is_new = false WHERE profile_id = $1 AND is_new AND last_visited_at <= $2`,
			userID, seenUntil)
		return err
	})
}

// DeleteVisits removes the visits by and to a user whose account is being deleted.
func DeleteVisits(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM profile_visits WHERE profile_id = $1 OR visitor_id = $1`, userID)
	return err
}
