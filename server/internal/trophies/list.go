package trophies

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// ListTrophies returns the trophies of a user that viewerID can see: the awarded ones, latest first,
// and then the locked ones.
func ListTrophies(ctx context.Context, q database.Querier, viewerID, userID uuid.UUID) (api.TrophyList, error) {
	owner, err := users.GetVisibleUser(ctx, q, viewerID, userID)
	if err != nil {
		return api.TrophyList{}, err
	}
	awardTimes, err := database.QueryValue[map[string]time.Time](ctx, q,
		`SELECT coalesce(json_object_agg(code, awarded_at), '{}') FROM trophies WHERE awarded_to = $1`, userID)
	if err != nil {
		return api.TrophyList{}, fmt.Errorf("load the trophies of user %s: %w", userID, err)
	}

	var awarded, locked []api.Trophy
	for _, trophy := range slices.Concat(activityTrophies, GiftTrophies) {
		if awardedAt, isAwarded := awardTimes[trophy.Code]; isAwarded {
			awarded = append(awarded, trophy.ToAPI(new(awardedAt.UTC())))
		} else if slices.Contains(activityTrophies, trophy) {
			locked = append(locked, trophy.ToAPI(nil))
		}
	}
	slices.SortStableFunc(awarded, func(a, b api.Trophy) int { return b.AwardedAt.Compare(*a.AwardedAt) })
	return api.TrophyList{Owner: owner, Items: slices.Concat(awarded, locked)}, nil
}
