package auth

import (
	"context"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

type smsCode struct {
	// ID also becomes the id of the session that the code opens.
	ID        uuid.UUID
	CodeHash  []byte
	RequestID *uuid.UUID
	IsUsed    bool
	CreatedAt time.Time
}

type codeAttempt struct {
	Number    int
	RequestID *uuid.UUID
	CodeHash  []byte
}

// lockRecentCodes serializes the requests for one number, and returns its codes within the limit
// window, newest first.
func lockRecentCodes(ctx context.Context, tx *database.Tx, phoneHash []byte) ([]smsCode, error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock($1)`, int64(binary.BigEndian.Uint64(phoneHash))); err != nil {
		return nil, err
	}
	return database.QueryRows[smsCode](ctx, tx, `
		SELECT id, code_hash, request_id, is_used, created_at FROM sms_codes
		WHERE phone_hash = $1 AND created_at > $2 ORDER BY position DESC`,
		phoneHash, tx.Now.Add(-codeLimitWindow))
}

func insertCode(ctx context.Context, tx *database.Tx, phoneHash []byte, code smsCode) error {
	_, err := tx.Exec(ctx, `INSERT INTO sms_codes (id, phone_hash, code_hash, request_id, created_at) VALUES ($1, $2, $3, $4, $5)`,
		code.ID, phoneHash, code.CodeHash, code.RequestID, code.CreatedAt)
	return err
}

// incrementDailyTotal counts one SMS, and reports false if the day's limit was already reached.
func incrementDailyTotal(ctx context.Context, tx *database.Tx, limit int) (bool, error) {
	result, err := tx.Exec(ctx, `
		INSERT INTO sms_daily_totals (day, sent_count) VALUES ($1, 1)
		ON CONFLICT (day) DO UPDATE SET sent_count = sms_daily_totals.sent_count + 1
		WHERE sms_daily_totals.sent_count < $2`, tx.Now, limit)
	return result.RowsAffected() > 0, err
}

// deleteUnsentCode restores the number's allowance and the day's.
func deleteUnsentCode(ctx context.Context, q database.Querier, codeID uuid.UUID) error {
	_, err := q.Exec(ctx, `
		WITH deleted AS (DELETE FROM sms_codes WHERE id = $1 RETURNING created_at)
		UPDATE sms_daily_totals SET sent_count = sent_count - 1 FROM deleted WHERE day = created_at::date`, codeID)
	return err
}

func listAttempts(ctx context.Context, tx *database.Tx, codeID uuid.UUID) ([]codeAttempt, error) {
	return database.QueryRows[codeAttempt](ctx, tx,
		`SELECT number, request_id, code_hash FROM sms_code_attempts WHERE code_id = $1`, codeID)
}

func insertAttempt(ctx context.Context, tx *database.Tx, codeID uuid.UUID, attempt codeAttempt) error {
	_, err := tx.Exec(ctx, `INSERT INTO sms_code_attempts (code_id, number, request_id, code_hash) VALUES ($1, $2, $3, $4)`,
		codeID, attempt.Number, attempt.RequestID, attempt.CodeHash)
	return err
}

func markCodeUsed(ctx context.Context, tx *database.Tx, codeID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE sms_codes SET is_used = true WHERE id = $1`, codeID)
	return err
}
