package points

import "floodlight/internal/api"

// MaxRankTier is the highest rank tier.
const MaxRankTier = 16

// GetTierThreshold returns the points at which tier starts: 50·(tier−1)².
func GetTierThreshold(tier int) int {
	return 50 * (tier - 1) * (tier - 1)
}

// GetRankTier returns the tier of a point total.
func GetRankTier(total int) int {
	tier := 1
	for tier < MaxRankTier && total >= GetTierThreshold(tier+1) {
		tier++
	}
	return tier
}

// GetRankRules returns every tier and the fixed awards.
func GetRankRules() api.RankRules {
	rules := api.RankRules{Awards: []api.PointAward{
		{Reason: api.PointReasonTopic, Amount: TopicAmount},
		{Reason: api.PointReasonReply, Amount: ReplyAmount},
		{Reason: api.PointReasonUpvote, Amount: UpvoteAmount},
		{Reason: api.PointReasonGameWin, Amount: GameWinAmount},
	}}
	for tier := 1; tier <= MaxRankTier; tier++ {
		rules.Tiers = append(rules.Tiers, api.RankTier{Tier: tier, MinPoints: GetTierThreshold(tier)})
	}
	return rules
}
