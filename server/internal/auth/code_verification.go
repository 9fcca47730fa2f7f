package auth

import (
	"context"
	"crypto/hmac"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

// verification is the result of checking a code. It holds a refusal as a value, because the
// transaction must commit a wrong attempt.
type verification struct {
	refusal *apierror.Error
	codeID  uuid.UUID
	// isRepeat means that an earlier request with the same id has already acted on the code.
	isRepeat bool
}

// VerifyCode checks the number's newest code and acts on its purpose. It returns the session of a
// sign-in, and nil after an account deletion.
func (s *Service) VerifyCode(ctx context.Context, request api.VerifyCodeRequest) (*api.Session, error) {
	phone, err := NormalizePhone(request.Phone)
	if err != nil {
		return nil, err
	}
	digits, err := normalizeCode(request.Code)
	if err != nil {
		return nil, err
	}
	purpose := getPurpose(request.Purpose)
	attempt := codeAttempt{RequestID: request.RequestID, CodeHash: s.hashCode(phone, purpose, digits)}

	var result verification
	var session *api.Session
	err = database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		result, err = checkAttempt(ctx, tx, s.hashPhone(phone), attempt)
		if err != nil || result.refusal != nil {
			return err
		}
		if purpose == api.CodePurposeAccountDeletion {
			return s.deleteAccount(ctx, tx, phone, &result)
		}
		session, err = s.signIn(ctx, tx, phone, &result)
		return err
	})
	if err != nil {
		return nil, err
	}
	if result.refusal != nil {
		return nil, result.refusal
	}
	return session, nil
}

func checkAttempt(ctx context.Context, tx *database.Tx, phoneHash []byte, attempt codeAttempt) (verification, error) {
	expired := verification{refusal: apierror.BadRequest(api.ErrorCodeCodeExpired, "phone has no valid code")}
	codes, err := lockRecentCodes(ctx, tx, phoneHash)
	if err != nil || len(codes) == 0 || !tx.Now.Before(codes[0].CreatedAt.Add(codeLifetime)) {
		return expired, err
	}
	code, resendAfter := codes[0], getResendTime(codes).Sub(tx.Now)
	attempts, err := listAttempts(ctx, tx, code.ID)
	if err != nil {
		return verification{}, err
	}

	// A request id that comes with other digits is a new attempt, or it would allow free guesses.
	repeatedIndex := slices.IndexFunc(attempts, func(earlier codeAttempt) bool {
		return isSameRequest(earlier.RequestID, attempt.RequestID) && hmac.Equal(earlier.CodeHash, attempt.CodeHash)
	})
	switch {
	case repeatedIndex >= 0:
		attempt = attempts[repeatedIndex]
	case code.IsUsed:
		return expired, nil
	case len(attempts) >= maxCodeAttempts:
		message := fmt.Sprintf("the code is locked after %d wrong attempts", maxCodeAttempts)
		return verification{refusal: apierror.TooManyRequests(api.ErrorCodeCodeLocked, message, resendAfter)}, nil
	default:
		attempt.Number = len(attempts) + 1
		if err := insertAttempt(ctx, tx, code.ID, attempt); err != nil {
			return verification{}, err
		}
	}

	if hmac.Equal(attempt.CodeHash, code.CodeHash) {
		return verification{codeID: code.ID, isRepeat: repeatedIndex >= 0}, markCodeUsed(ctx, tx, code.ID)
	}
	incorrect := apierror.BadRequest(api.ErrorCodeCodeIncorrect, "code is incorrect")
	incorrect.Body.AttemptsLeft = new(maxCodeAttempts - attempt.Number)
	if attempt.Number == maxCodeAttempts {
		incorrect.Body.RetryAfterSeconds = new(apierror.RoundUpToSeconds(resendAfter))
	}
	return verification{refusal: incorrect}, nil
}
