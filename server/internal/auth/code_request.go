package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"math/big"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

const (
	codeLength        = 6
	codeLifetime      = 5 * time.Minute
	resendDelay       = 60 * time.Second
	maxCodeAttempts   = 5
	maxCodesPerWindow = 5
	codeLimitWindow   = time.Hour
)

// RequestCode sends a new code, unless the request repeats an earlier one.
func (s *Service) RequestCode(ctx context.Context, request api.RequestCodeRequest) (api.CodeDelivery, error) {
	phone, err := NormalizePhone(request.Phone)
	if err != nil {
		return api.CodeDelivery{}, err
	}
	digits, err := generateCode()
	if err != nil {
		return api.CodeDelivery{}, err
	}
	purpose := getPurpose(request.Purpose)
	newCode := smsCode{ID: uuid.New(), CodeHash: s.hashCode(phone, purpose, digits), RequestID: request.RequestID}

	var codes []smsCode
	err = database.RunTransaction(ctx, s.db, func(tx *database.Tx) error {
		codes, err = s.reserveCode(ctx, tx, s.hashPhone(phone), newCode)
		return err
	})
	if err != nil {
		return api.CodeDelivery{}, err
	}
	answered := codes[0]
	if answered.ID == newCode.ID {
		if err := s.sendCode(ctx, newCode.ID, newSms(phone, digits, purpose)); err != nil {
			return api.CodeDelivery{}, err
		}
	}
	return api.CodeDelivery{
		Phone:              phone,
		ExpiresAt:          answered.CreatedAt.Add(codeLifetime),
		ResendAfterSeconds: apierror.RoundUpToSeconds(getResendTime(codes).Sub(answered.CreatedAt)),
	}, nil
}

// reserveCode stores newCode if the limits allow it. It returns the number's recent codes, starting
// with the one that answers the request: newCode, or the code of the request that it repeats.
func (s *Service) reserveCode(ctx context.Context, tx *database.Tx, phoneHash []byte, newCode smsCode) ([]smsCode, error) {
	codes, err := lockRecentCodes(ctx, tx, phoneHash)
	if err != nil {
		return nil, err
	}
	isRepeated := func(code smsCode) bool { return isSameRequest(code.RequestID, newCode.RequestID) }
	if index := slices.IndexFunc(codes, isRepeated); index >= 0 {
		return codes[index:], nil
	}

	delay := getResendTime(codes).Sub(tx.Now)
	if len(codes) >= maxCodesPerWindow {
		return nil, apierror.TooManyRequests(api.ErrorCodeCodeHourlyLimit, fmt.Sprintf("phone has had %d codes in the last hour", len(codes)), delay)
	}
	if delay > 0 {
		return nil, apierror.TooManyRequests(api.ErrorCodeCodeResendTooSoon, fmt.Sprintf("phone had a code less than %s ago", resendDelay), delay)
	}
	isWithinLimit, err := incrementDailyTotal(ctx, tx, s.options.SmsDailyLimit)
	if err != nil {
		return nil, err
	}
	if !isWithinLimit {
		slog.ErrorContext(ctx, "SMS_DAILY_LIMIT is reached", "limit", s.options.SmsDailyLimit)
		return nil, newSmsUnavailableError()
	}

	newCode.CreatedAt = tx.Now
	return slices.Insert(codes, 0, newCode), insertCode(ctx, tx, phoneHash, newCode)
}

// sendCode runs outside the transaction, and to its end even if the client disconnects.
func (s *Service) sendCode(ctx context.Context, codeID uuid.UUID, sms Sms) error {
	ctx = context.WithoutCancel(ctx)
	err := s.options.SmsSender.SendSms(ctx, sms)
	if err == nil {
		return nil
	}
	slog.ErrorContext(ctx, "sending an SMS failed", "error", err)
	if err := deleteUnsentCode(ctx, s.db, codeID); err != nil {
		return fmt.Errorf("delete the unsent code: %w", err)
	}
	return newSmsUnavailableError()
}

// getResendTime returns when the next code may be requested, given recent codes, newest first.
func getResendTime(codes []smsCode) time.Time {
	if len(codes) == 0 {
		return time.Time{}
	}
	afterDelay := codes[0].CreatedAt
	// A used code cannot be entered again, so the next request needs a new one at once.
	if !codes[0].IsUsed {
		afterDelay = afterDelay.Add(resendDelay)
	}
	if len(codes) < maxCodesPerWindow {
		return afterDelay
	}
	afterWindow := codes[maxCodesPerWindow-1].CreatedAt.Add(codeLimitWindow)
	if afterWindow.After(afterDelay) {
		return afterWindow
	}
	return afterDelay
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate a code: %w", err)
	}
	return fmt.Sprintf("%0*d", codeLength, number), nil
}

// hashCode binds a code to its number and purpose.
func (s *Service) hashCode(phone string, purpose api.CodePurpose, digits string) []byte {
	return s.computeHash("code", phone, string(purpose), digits)
}

func getPurpose(requested *api.CodePurpose) api.CodePurpose {
	if requested == nil {
		return api.CodePurposeSignIn
	}
	return *requested
}

func isSameRequest(first, second *uuid.UUID) bool {
	return first != nil && second != nil && *first == *second
}

func newSmsUnavailableError() *apierror.Error {
	return apierror.New(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable, "the SMS could not be sent")
}
