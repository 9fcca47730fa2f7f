package giftcodes

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/jobs"
)

const (
	maxGuessCount = 10
	guessLifetime = time.Hour
)

// RegisterJobs registers the deletion of expired guesses.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.HandlePruning("gift_code_guesses", "expires_at", 0, guessLifetime)
}

// checkGuessLimit refuses every code, valid or not, while the user has maxGuessCount recent guesses.
func checkGuessLimit(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	unlocksAt, err := database.FindValue[time.Time](ctx, tx, `
		SELECT min(expires_at) FROM gift_code_guesses WHERE user_id = $1 AND expires_at > $2 HAVING count(*) >= $3`,
		userID, tx.Now, maxGuessCount)
	if err != nil || unlocksAt == nil {
		return err
	}
	message := fmt.Sprintf("%d unknown codes were entered within %s", maxGuessCount, guessLifetime)
	return apierror.TooManyRequests(api.ErrorCodeGiftCodeLocked, message, unlocksAt.Sub(tx.Now))
}

func recordGuess(ctx context.Context, tx *database.Tx, userID uuid.UUID, code string) error {
	codeHash := sha256.Sum256([]byte(code))
	_, err := tx.Exec(ctx, `
		INSERT INTO gift_code_guesses (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (user_id, code_hash) DO UPDATE SET expires_at = $3`,
		userID, codeHash[:], tx.Now.Add(guessLifetime))
	return err
}
