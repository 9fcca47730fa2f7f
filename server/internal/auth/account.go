package auth

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// phoneHoldDuration is how long the number of a deleted account cannot sign up again.
const phoneHoldDuration = 30 * 24 * time.Hour

type suspension struct {
	IsSuspended bool
	// SuspendedUntil is nil for a permanent suspension.
	SuspendedUntil *time.Time
}

type phoneOwner struct {
	ID uuid.UUID
	suspension
}

type phoneHold struct {
	AvailableAt time.Time
	suspension
}

// getRefusal returns the 403 of a suspension that has not ended, or nil.
func (s suspension) getRefusal(now time.Time) *apierror.Error {
	isPermanent := s.SuspendedUntil == nil
	if !s.IsSuspended || (!isPermanent && !now.Before(*s.SuspendedUntil)) {
		return nil
	}
	refusal := apierror.New(http.StatusForbidden, api.ErrorCodeSuspended, "the account is suspended")
	refusal.Body.SuspendedUntil, refusal.Body.Permanent = s.SuspendedUntil, &isPermanent
	return refusal
}

// getRefusal returns the 403 of a hold that has not ended, or nil.
func (h phoneHold) getRefusal(now time.Time) *apierror.Error {
	if refusal := h.suspension.getRefusal(now); refusal != nil || !now.Before(h.AvailableAt) {
		return refusal
	}
	refusal := apierror.New(http.StatusForbidden, api.ErrorCodePhoneOnHold, "phone belonged to a recently deleted account")
	refusal.Body.AvailableAt = &h.AvailableAt
	return refusal
}

// signIn opens a session for the number's owner, or sets result.refusal.
func (s *Service) signIn(ctx context.Context, tx *database.Tx, phone string, result *verification) (*api.Session, error) {
	var userID uuid.UUID
	var err error
	userID, result.refusal, err = s.admitPhone(ctx, tx, phone)
	if err != nil || result.refusal != nil {
		return nil, err
	}
	if !result.isRepeat {
		if err := insertSession(ctx, tx, result.codeID, userID); err != nil {
			return nil, err
		}
	}
	// The first attempt may have been refused, or its session revoked since.
	hasSession, err := database.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM sessions WHERE id = $1)`, result.codeID)
	if err != nil {
		return nil, err
	}
	if !hasSession {
		result.refusal = apierror.BadRequest(api.ErrorCodeCodeExpired, "the code has been used")
		return nil, nil
	}
	session, err := s.describeSession(ctx, tx, result.codeID, userID)
	return &session, err
}

// admitPhone returns the active user who owns phone, creating one for a new number.
func (s *Service) admitPhone(ctx context.Context, tx *database.Tx, phone string) (uuid.UUID, *apierror.Error, error) {
	owner, err := lockPhoneOwner(ctx, tx, phone)
	if err != nil {
		return uuid.Nil, nil, err
	}
	if owner != nil {
		if refusal := owner.getRefusal(tx.Now); refusal != nil {
			return uuid.Nil, refusal, nil
		}
		return owner.ID, nil, users.LiftSuspension(ctx, tx, owner.ID)
	}

	hold, err := database.FindRow[phoneHold](ctx, tx,
		`SELECT available_at, is_suspended, suspended_until FROM phone_holds WHERE phone_hash = $1`, s.hashPhone(phone))
	if err != nil {
		return uuid.Nil, nil, err
	}
	if hold != nil {
		if refusal := hold.getRefusal(tx.Now); refusal != nil {
			return uuid.Nil, refusal, nil
		}
	}
	userID, err := users.Create(ctx, tx, phone)
	return userID, nil, err
}

// deleteAccount deletes the number's owner and puts the number on hold, or sets result.refusal.
func (s *Service) deleteAccount(ctx context.Context, tx *database.Tx, phone string, result *verification) error {
	if result.isRepeat {
		return nil
	}
	owner, err := lockPhoneOwner(ctx, tx, phone)
	if err != nil {
		return err
	}
	if owner == nil {
		result.refusal = apierror.NotFound("account")
		return nil
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO phone_holds (phone_hash, available_at, is_suspended, suspended_until) VALUES ($1, $2, $3, $4)
		ON CONFLICT (phone_hash) DO UPDATE SET available_at = $2, is_suspended = $3, suspended_until = $4`,
		s.hashPhone(phone), tx.Now.Add(phoneHoldDuration), owner.IsSuspended, owner.SuspendedUntil)
	if err != nil {
		return err
	}
	return s.options.DeleteAccount(ctx, tx, owner.ID)
}

func lockPhoneOwner(ctx context.Context, tx *database.Tx, phone string) (*phoneOwner, error) {
	return database.FindRow[phoneOwner](ctx, tx,
		`SELECT id, status = 'suspended' AS is_suspended, suspended_until FROM users WHERE phone = $1 FOR NO KEY UPDATE`, phone)
}

func deleteEndedHolds(ctx context.Context, q database.Querier, now time.Time) error {
	_, err := q.Exec(ctx, `DELETE FROM phone_holds WHERE available_at <= $1 AND (NOT is_suspended OR suspended_until <= $1)`, now)
	return err
}
