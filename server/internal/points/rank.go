package points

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
