package points

import "floodlight/internal/api"

// MaxRankTier is the highest rank tier.
const MaxRankTier = 16

// GetTierThreshold returns the points at which tier starts: 50·(tier−1)².
func GetTierThreshold(tier int) int {
	return 50 * (tier - 1) * (tier - 1)
}

func listTierThresholds() []int {
	thresholds := make([]int, MaxRankTier)
	for index := range thresholds {
		thresholds[index] = GetTierThreshold(index + 1)
	}
	return thresholds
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
