// Package profiles shows and edits profiles, and records who visited them.
package profiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/leaderboard"
	"floodlight/internal/points"
	"floodlight/internal/users"
)

// Service implements profiles and their visits.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetProfile returns userID's profile as viewerID sees it.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (api.Profile, error) {
	if _, err := users.GetVisibleUser(ctx, s.db, viewerID, userID); err != nil {
		return api.Profile{}, err
	}
	profile, err := loadProfileDetails(ctx, s.db, viewerID, userID)
	if err != nil {
		return api.Profile{}, fmt.Errorf("load the profile of user %s: %w", userID, err)
	}
	standing, err := leaderboard.GetStanding(ctx, s.db, viewerID, userID, api.LeaderboardPeriodWeek)
	if err != nil {
		return api.Profile{}, err
	}

	profile.WeeklyRank = standing.Rank
	profile.TierMinPoints = points.GetTierThreshold(profile.User.RankTier)
	if profile.User.RankTier < points.MaxRankTier {
		profile.NextTierMinPoints = new(points.GetTierThreshold(profile.User.RankTier + 1))
	}
	return profile, nil
}

// UpdateProfile replaces the user's display name, mood and about, and the avatar if request says so.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, request api.ProfileUpdateRequest) (api.Account, error) {
	if request.AvatarID != nil && request.RemoveAvatar {
		return api.Account{}, apierror.InvalidField("removeAvatar", "must not be true when avatarId is set")
	}
	err := users.RunAsUser(ctx, s.db, userID, func(tx *database.Tx) error {
		if request.AvatarID != nil || request.RemoveAvatar {
			if err := users.SetAvatar(ctx, tx, userID, request.AvatarID); err != nil {
				return err
			}
		}
		return users.SetProfileText(ctx, tx, userID, request.DisplayName, request.Mood, request.About)
	})
	if err != nil {
		return api.Account{}, err
	}
	return users.GetAccount(ctx, s.db, userID)
}

// ClearProfile removes a user's avatar, mood and about. The caller has locked the user's row.
func ClearProfile(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	account, err := users.GetAccount(ctx, tx, userID)
	if err != nil {
		return fmt.Errorf("load user %s: %w", userID, err)
	}
	if err := users.SetAvatar(ctx, tx, userID, nil); err != nil {
		return err
	}
	return users.SetProfileText(ctx, tx, userID, account.DisplayName, "", "")
}
