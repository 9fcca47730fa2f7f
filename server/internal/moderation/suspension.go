package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/games"
	"floodlight/internal/leaderboard"
	"floodlight/internal/rooms"
	"floodlight/internal/users"
)

// LiftSuspension ends a user's suspension early. It does nothing if they are not suspended.
func (s *Service) LiftSuspension(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		if err := users.LockUsers(ctx, tx, moderatorID, userID); err != nil {
			return err
		}
		isSuspended, err := database.QueryValue[bool](ctx, tx,
			`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND status = 'suspended' AND coalesce(suspended_until > $2, true))`, userID, tx.Now)
		if err != nil || !isSuspended {
			return err
		}
		if err := users.LiftSuspension(ctx, tx, userID); err != nil {
			return err
		}
		lifted := action{id: uuid.New(), actionType: api.ModerationActionTypeLiftSuspension, moderatorID: moderatorID, userID: userID}
		if err := insertAction(ctx, tx, lifted); err != nil {
			return err
		}
		return leaderboard.UpdateEligibility(ctx, tx, userID)
	})
}

func suspendUser(ctx context.Context, tx *database.Tx, userID uuid.UUID, length api.SuspensionLength) error {
	if err := users.Suspend(ctx, tx, userID, getSuspensionEnd(tx.Now, length)); err != nil {
		return err
	}
	return users.RunSteps(ctx, tx, userID,
		auth.RevokeSessions,
		rooms.LeaveCurrentRoom,
		games.WithdrawUser,
		leaderboard.UpdateEligibility,
	)
}

// getSuspensionEnd returns nil for a permanent suspension.
func getSuspensionEnd(start time.Time, length api.SuspensionLength) *time.Time {
	switch length {
	case api.SuspensionLengthSevenDays:
		return new(start.AddDate(0, 0, 7))
	case api.SuspensionLengthThirtyDays:
		return new(start.AddDate(0, 0, 30))
	default:
		return nil
	}
}
