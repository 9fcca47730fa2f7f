// Package points keeps the append-only points ledger, each user's total and their rank tier.
//
// Callers hold the lock of an entry's source, which makes an award or reversal happen once.
package points

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
)

// Reason is why points were awarded.
type Reason string

// The reasons for an award.
const (
	ReasonTopic    Reason = "topic"
	ReasonReply    Reason = "reply"
	ReasonUpvote   Reason = "upvote"
	ReasonGameWin  Reason = "gameWin"
	ReasonGiftCode Reason = "giftCode"
)

// The amounts of the fixed awards.
const (
	TopicAmount   = 10
	ReplyAmount   = 5
	UpvoteAmount  = 2
	GameWinAmount = 20
)

// SourceType is the kind of row that earned points. Ids are client-generated, so an id is unique
// only within its type.
type SourceType string

// The source types.
const (
	SourceTopic    SourceType = "topic"
	SourceReply    SourceType = "reply"
	SourceGame     SourceType = "game"
	SourceGiftCode SourceType = "giftCode"
)

// Entry is one award.
type Entry struct {
	UserID     uuid.UUID
	Amount     int
	Reason     Reason
	SourceType SourceType
	SourceID   uuid.UUID
	// ActorID is the voter of an upvote, and otherwise the recipient.
	ActorID uuid.UUID
}

// OpenAccount creates a new user's total.
func OpenAccount(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `INSERT INTO user_points (user_id) VALUES ($1)`, userID)
	return err
}

// Award appends entry to the ledger and updates the recipient's total and rank.
func Award(tx *database.Tx, entry Entry) {
	tx.Queue(`
		INSERT INTO point_entries (user_id, amount, reason, source_type, source_id, actor_id, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		entry.UserID, entry.Amount, entry.Reason, entry.SourceType, entry.SourceID, entry.ActorID, tx.Now)
	addToTotal(tx, entry.UserID, entry.Amount)
}

// ReverseSources reverses everything that the sources earned, upvotes included. A repeat does
// nothing.
func ReverseSources(ctx context.Context, tx *database.Tx, sourceType SourceType, sourceIDs ...uuid.UUID) error {
	return reverseEntries(ctx, tx, `source_type = $2 AND source_id = ANY($3)`, sourceType, sourceIDs)
}

// ReverseUpvote reverses what one voter's upvote earned. A repeat does nothing.
func ReverseUpvote(ctx context.Context, tx *database.Tx, sourceType SourceType, sourceID, voterID uuid.UUID) error {
	return reverseEntries(ctx, tx, `source_type = $2 AND source_id = $3 AND actor_id = $4 AND reason = $5`,
		sourceType, sourceID, voterID, ReasonUpvote)
}

// reverseEntries appends the opposite of the balance of the entries that match condition, whose
// arguments start at $2.
func reverseEntries(ctx context.Context, tx *database.Tx, condition string, arguments ...any) error {
	type change struct {
		UserID uuid.UUID
		Amount int
	}
	changes, err := database.QueryRows[change](ctx, tx, `
		WITH reversals AS (
			INSERT INTO point_entries (user_id, amount, reason, source_type, source_id, actor_id, created_at)
			SELECT user_id, -sum(amount), reason, source_type, source_id, actor_id, $1
			FROM point_entries WHERE `+condition+`
			GROUP BY user_id, reason, source_type, source_id, actor_id
			HAVING sum(amount) <> 0
			RETURNING user_id, amount
		)
		SELECT user_id, sum(amount) AS amount FROM reversals GROUP BY user_id ORDER BY user_id`,
		append([]any{tx.Now}, arguments...)...)
	if err != nil {
		return fmt.Errorf("append reversals: %w", err)
	}
	for _, change := range changes {
		addToTotal(tx, change.UserID, change.Amount)
	}
	return nil
}

// addToTotal sets the rank tier to the number of tier thresholds that the new total has reached.
func addToTotal(tx *database.Tx, userID uuid.UUID, amount int) {
	tx.Queue(`UPDATE user_points SET points = points + $2, rank_tier = width_bucket(points + $2, $3::integer[]) WHERE user_id = $1`,
		userID, amount, listTierThresholds())
	tx.AppendEvent(userID, string(api.AccountChangedEventTypeAccountChanged), userID)
}
