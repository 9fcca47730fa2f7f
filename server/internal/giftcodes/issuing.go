package giftcodes

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"time"

	"floodlight/internal/database"
)

const (
	maxRewardPoints = 20_000
	maxUseLimit     = 10_000_000
	// generatedCodeLength base32 characters hold 60 random bits.
	generatedCodeLength = 12
)

var codePattern = regexp.MustCompile(`^[A-Z0-9]{6,32}$`)

// CreateCode stores a new code with the reward, MaxUses and ExpiresAt of draft. It generates the
// code if draft has none.
func CreateCode(ctx context.Context, db *database.DB, draft GiftCode) (GiftCode, error) {
	if draft.Code == "" {
		draft.Code = rand.Text()[:generatedCodeLength]
	}
	draft.Code = normalizeCode(draft.Code)
	if err := validateDraft(draft, db.Now()); err != nil {
		return GiftCode{}, err
	}
	created, err := database.QueryRow[GiftCode](ctx, db, `
		INSERT INTO gift_codes (code, reward_type, reward_value, max_uses, expires_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6) RETURNING `+giftCodeColumns,
		draft.Code, draft.RewardType, draft.RewardValue, draft.MaxUses, draft.ExpiresAt, db.Now())
	if database.IsUniqueViolation(err, "gift_codes_code_key") {
		return GiftCode{}, fmt.Errorf("code %s already exists", draft.Code)
	}
	return created, err
}

func validateDraft(draft GiftCode, now time.Time) error {
	switch {
	case !codePattern.MatchString(draft.Code):
		return fmt.Errorf("code must be 6 to 32 characters from A-Z and 0-9, but is %q", draft.Code)
	case draft.MaxUses < 1 || draft.MaxUses > maxUseLimit:
		return fmt.Errorf("max uses must be from 1 to %d, but is %d", maxUseLimit, draft.MaxUses)
	case !draft.ExpiresAt.After(now):
		return fmt.Errorf("the expiry time must be in the future, but is %s", draft.ExpiresAt.Format(time.RFC3339))
	}
	_, err := draft.parseReward()
	return err
}

// ListCodes returns every code, newest first.
func ListCodes(ctx context.Context, db *database.DB) ([]GiftCode, error) {
	return database.QueryRows[GiftCode](ctx, db, `SELECT `+giftCodeColumns+` FROM gift_codes ORDER BY created_at DESC, code`)
}

// RevokeCode makes a code expire at once. Rewards that it has given stay.
func RevokeCode(ctx context.Context, db *database.DB, input string) error {
	result, err := db.Exec(ctx, `UPDATE gift_codes SET revoked = true WHERE code = $1`, normalizeCode(input))
	if err == nil && result.RowsAffected() == 0 {
		return fmt.Errorf("code %q does not exist", input)
	}
	return err
}
