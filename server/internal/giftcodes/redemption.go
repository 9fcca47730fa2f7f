package giftcodes

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/points"
	"floodlight/internal/trophies"
	"floodlight/internal/users"
)

// Service redeems gift codes.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// redemption is one user's use of a code.
type redemption struct {
	GiftCode
	UserID     uuid.UUID
	RedeemedAt time.Time
}

// RedeemCode grants a code's reward. A repeat of the request returns the reward without granting it.
func (s *Service) RedeemCode(ctx context.Context, userID uuid.UUID, request api.GiftCodeRedemptionRequest) (api.GiftReward, error) {
	var redeemed *redemption
	err := users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) (err error) {
		if redeemed, err = findRedemption(ctx, tx, request.ID); err != nil || redeemed != nil {
			return err
		}
		redeemed, err = createRedemption(ctx, tx, userID, request)
		return err
	})
	switch {
	case database.IsUniqueViolation(err, "gift_code_redemptions_pkey"), err == nil && redeemed != nil && redeemed.UserID != userID:
		return api.GiftReward{}, apierror.IDConflict(request.ID)
	case err != nil:
		return api.GiftReward{}, err
	case redeemed == nil:
		return api.GiftReward{}, apierror.New(http.StatusNotFound, api.ErrorCodeGiftCodeUnknown, "code does not exist")
	default:
		return redeemed.describeReward()
	}
}

func findRedemption(ctx context.Context, tx *database.Tx, id uuid.UUID) (*redemption, error) {
	return database.FindRow[redemption](ctx, tx, `
		SELECT reward_type, reward_value, user_id, redemptions.created_at AS redeemed_at
		FROM gift_code_redemptions AS redemptions JOIN gift_codes ON gift_codes.id = gift_code_id
		WHERE redemptions.id = $1`, id)
}

// createRedemption returns nil and no error for an unknown code, so that the guess commits.
func createRedemption(ctx context.Context, tx *database.Tx, userID uuid.UUID, request api.GiftCodeRedemptionRequest) (*redemption, error) {
	if err := checkGuessLimit(ctx, tx, userID); err != nil {
		return nil, err
	}
	code := normalizeCode(request.Code)
	giftCode, err := database.FindRow[GiftCode](ctx, tx, `SELECT `+giftCodeColumns+` FROM gift_codes WHERE code = $1 FOR NO KEY UPDATE`, code)
	if err != nil {
		return nil, fmt.Errorf("lock a gift code: %w", err)
	}
	if giftCode == nil {
		return nil, recordGuess(ctx, tx, userID, code)
	}
	if err := checkRedeemable(ctx, tx, userID, *giftCode); err != nil {
		return nil, err
	}
	_, err = tx.Exec(ctx, `
		WITH counted AS (UPDATE gift_codes SET used_count = used_count + 1 WHERE id = $2)
		INSERT INTO gift_code_redemptions (id, gift_code_id, user_id, created_at) VALUES ($1, $2, $3, $4)`,
		request.ID, giftCode.ID, userID, tx.Now)
	if err != nil {
		return nil, fmt.Errorf("insert redemption %s: %w", request.ID, err)
	}
	return &redemption{GiftCode: *giftCode, UserID: userID, RedeemedAt: tx.Now}, grantReward(tx, userID, *giftCode)
}

func checkRedeemable(ctx context.Context, tx *database.Tx, userID uuid.UUID, giftCode GiftCode) error {
	var isRedeemed, ownsTrophy bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM gift_code_redemptions WHERE gift_code_id = $2 AND user_id = $1),
			EXISTS (SELECT FROM trophies WHERE awarded_to = $1 AND code = $3)`,
		userID, giftCode.ID, giftCode.RewardValue).Scan(&isRedeemed, &ownsTrophy)
	if err != nil {
		return fmt.Errorf("load the rewards of user %s: %w", userID, err)
	}
	switch status := giftCode.GetStatus(tx.Now); {
	case isRedeemed:
		return apierror.Conflict(api.ErrorCodeGiftCodeAlreadyRedeemed, "the user has already redeemed code")
	case status == StatusExpired, status == StatusRevoked:
		return apierror.Conflict(api.ErrorCodeGiftCodeExpired, "code has expired")
	case status == StatusUsedUp:
		return apierror.Conflict(api.ErrorCodeGiftCodeUsedUp, "code has no uses left")
	case ownsTrophy:
		return apierror.Conflict(api.ErrorCodeGiftCodeTrophyOwned, "the user already has the trophy of code")
	default:
		return nil
	}
}

func grantReward(tx *database.Tx, userID uuid.UUID, giftCode GiftCode) error {
	parsed, err := giftCode.parseReward()
	if err != nil {
		return err
	}
	if giftCode.RewardType == api.GiftRewardTypeTrophy {
		trophies.Award(tx, userID, parsed.trophy)
		return nil
	}
	points.Award(tx, points.Entry{
		UserID:     userID,
		Amount:     parsed.points,
		Reason:     points.ReasonGiftCode,
		SourceType: points.SourceGiftCode,
		SourceID:   giftCode.ID,
		ActorID:    userID,
	})
	return nil
}

func (r redemption) describeReward() (api.GiftReward, error) {
	parsed, err := r.parseReward()
	if r.RewardType == api.GiftRewardTypeTrophy {
		return api.GiftReward{Type: r.RewardType, Trophy: new(parsed.trophy.ToAPI(&r.RedeemedAt))}, err
	}
	return api.GiftReward{Type: r.RewardType, Points: &parsed.points}, err
}
