// Package giftcodes lets the operator issue codes, which users redeem for points or a trophy.
package giftcodes

import (
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"floodlight/internal/api"
	"floodlight/internal/trophies"
)

// GiftCode is a row of gift_codes.
type GiftCode struct {
	ID         uuid.UUID
	Code       string
	RewardType api.GiftRewardType
	// RewardValue is a number of points or the code of a gift trophy.
	RewardValue string
	MaxUses     int
	UsedCount   int
	ExpiresAt   time.Time
	Revoked     bool
}

const giftCodeColumns = `id, code, reward_type, reward_value, max_uses, used_count, expires_at, revoked`

// Status says whether a code can be redeemed.
type Status string

// The statuses of a code.
const (
	StatusActive  Status = "active"
	StatusRevoked Status = "revoked"
	StatusExpired Status = "expired"
	StatusUsedUp  Status = "used up"
)

// GetStatus returns the code's status at the time now.
func (g GiftCode) GetStatus(now time.Time) Status {
	switch {
	case g.Revoked:
		return StatusRevoked
	case !now.Before(g.ExpiresAt):
		return StatusExpired
	case g.UsedCount >= g.MaxUses:
		return StatusUsedUp
	default:
		return StatusActive
	}
}

// reward is a parsed RewardValue. Only the field of the code's RewardType is set.
type reward struct {
	points int
	trophy trophies.Trophy
}

func (g GiftCode) parseReward() (reward, error) {
	if g.RewardType == api.GiftRewardTypeTrophy {
		trophy, isKnown := trophies.FindGiftTrophy(g.RewardValue)
		if !isKnown {
			return reward{}, fmt.Errorf("trophy must be one of %s, but is %q", strings.Join(ListTrophyCodes(), ", "), g.RewardValue)
		}
		return reward{trophy: trophy}, nil
	}
	amount, err := strconv.Atoi(g.RewardValue)
	if err != nil || amount < 1 || amount > maxRewardPoints {
		return reward{}, fmt.Errorf("points must be from 1 to %d, but is %s", maxRewardPoints, g.RewardValue)
	}
	return reward{points: amount}, nil
}

// ListTrophyCodes returns the values that a trophy reward can have.
func ListTrophyCodes() []string {
	var codes []string
	for _, trophy := range trophies.GiftTrophies {
		codes = append(codes, trophy.Code)
	}
	return codes
}

// normalizeCode returns the stored form of a code as a person types or pastes it.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		// Through lower case, the Turkish İ also becomes I.
		return unicode.ToUpper(unicode.ToLower(character))
	}, norm.NFKC.String(input))
}
