package forum

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// pollObject is a row of polls in the shape of the contract's Poll.
const pollObject = `json_build_object(
	'id', polls.id, 'mode', mode, 'closesAt', closes_at, 'voterCount', voter_count,
	'options', (
		SELECT json_agg(json_build_object('id', id, 'text', text, 'voteCount', vote_count) ORDER BY position)
		FROM poll_options WHERE poll_id = polls.id),
	'ownOptionIds', coalesce((SELECT option_ids FROM poll_votes WHERE poll_id = polls.id AND user_id = $1), '{}'))`

func getPoll(ctx context.Context, q database.Querier, viewerID, topicID uuid.UUID) (api.Poll, error) {
	return database.GetValue[api.Poll](ctx, q, "poll",
		`SELECT `+pollObject+` AS poll FROM polls WHERE topic_id = $2`, viewerID, topicID)
}

func insertPoll(ctx context.Context, tx *database.Tx, topicID uuid.UUID, definition api.PollDefinition) error {
	_, err := tx.Exec(ctx, `
		WITH poll AS (INSERT INTO polls (id, topic_id, mode, closes_at) VALUES ($1, $2, $3, $4))
		INSERT INTO poll_options (poll_id, text, position)
		SELECT $1, text, position FROM unnest($5::text[]) WITH ORDINALITY AS options (text, position)`,
		uuid.New(), topicID, definition.Mode, definition.ClosesAt, definition.Options)
	return err
}

func deletePoll(ctx context.Context, tx *database.Tx, topicID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM polls WHERE topic_id = $1`, topicID)
	return err
}

func updateClosingTime(ctx context.Context, tx *database.Tx, pollID uuid.UUID, closesAt *time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE polls SET closes_at = $2 WHERE id = $1`, pollID, closesAt)
	return err
}

// replaceVote moves the voter's vote from poll.OwnOptionIds to optionIDs.
func replaceVote(ctx context.Context, tx *database.Tx, poll api.Poll, voterID uuid.UUID, optionIDs []uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH options AS (
			UPDATE poll_options SET vote_count = vote_count + (id = ANY($3))::integer - (id = ANY($4))::integer
			WHERE poll_id = $1 AND (id = ANY($3)) <> (id = ANY($4))
		), voters AS (
			UPDATE polls SET voter_count = voter_count + 1 WHERE id = $1 AND cardinality($4::uuid[]) = 0
		)
		INSERT INTO poll_votes (poll_id, user_id, option_ids) VALUES ($1, $2, $3)
		ON CONFLICT (poll_id, user_id) DO UPDATE SET option_ids = $3`,
		poll.ID, voterID, optionIDs, poll.OwnOptionIds)
	return err
}
