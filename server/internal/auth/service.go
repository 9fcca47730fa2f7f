// Package auth signs users in with SMS codes and checks their sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

// Options configures a Service.
type Options struct {
	// Secret signs tokens and keys the hashes of numbers and codes.
	Secret        string
	SmsSender     SmsSender
	SmsDailyLimit int
	// DeleteAccount removes everything of a user who has confirmed the deletion with a code.
	DeleteAccount func(ctx context.Context, tx *database.Tx, userID uuid.UUID) error
}

// Service implements sign-in, sign-out and the session check.
type Service struct {
	db      *database.DB
	options Options
}

// NewService returns a Service.
func NewService(db *database.DB, options Options) *Service {
	return &Service{db: db, options: options}
}

// RegisterJobs schedules the deletion of expired codes and phone holds.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	// An expired code counts toward the hourly limit until it leaves the window.
	runner.HandlePruning("sms_codes", "created_at", codeLimitWindow, time.Minute)
	runner.HandlePeriodic("prune:phone_holds", time.Hour, func(ctx context.Context) error {
		return deleteEndedHolds(ctx, s.db, s.db.Now())
	})
}

func (s *Service) hashPhone(phone string) []byte {
	return s.computeHash("phone", phone)
}

// computeHash is keyed, because every number and code could be found by trying them all.
func (s *Service) computeHash(parts ...string) []byte {
	hash := hmac.New(sha256.New, []byte(s.options.Secret))
	hash.Write([]byte(strings.Join(parts, "\x00")))
	return hash.Sum(nil)
}
