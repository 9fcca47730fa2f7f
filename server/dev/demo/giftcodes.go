package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/giftcodes"
)

// seedGiftCodes creates one code for each outcome of the Gift code screen.
func seedGiftCodes(c *community) {
	c.setAge(40 * day)
	c.createGiftCode("KICKOFF50", api.GiftRewardTypePoints, "50", 100_000, 3650*day)
	c.createGiftCode("GOLDENTICKET", api.GiftRewardTypeTrophy, "goldenTicket", 100_000, 3650*day)
	c.createGiftCode("LASTSEASON", api.GiftRewardTypePoints, "100", 100_000, day)

	founders := []string{"maya_o", "leo_b", "ines_d"}
	c.createGiftCode("FIRSTTHREE", api.GiftRewardTypeTrophy, "foundingMember", len(founders), 3650*day)
	for _, username := range founders {
		c.members[username].redeemGiftCode("FIRSTTHREE")
	}
}

// createGiftCode returns the stored code, which is random if code is empty.
func (c *community) createGiftCode(code string, rewardType api.GiftRewardType, rewardValue string, maxUses int, lifetime time.Duration) string {
	return requireValue(giftcodes.CreateCode(c.ctx, c.db, giftcodes.GiftCode{
		Code:        code,
		RewardType:  rewardType,
		RewardValue: rewardValue,
		MaxUses:     maxUses,
		ExpiresAt:   c.clock.Now().Add(lifetime),
	})).Code
}

func (m *member) redeemGiftCode(code string) {
	m.sendRequest(http.MethodPost, "/gift-code-redemptions", api.GiftCodeRedemptionRequest{ID: uuid.New(), Code: code})
}
