// Package logins creates users and sessions without an SMS code, for demo data, tests and benchmarks.
package logins

import (
	"context"
	"fmt"
	"math/rand/v2"
	"sync/atomic"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

// Profile describes a user to create. Empty fields get generated values.
type Profile struct {
	Phone       string
	Username    string
	DisplayName string
}

// Issuer signs in with the secret of its auth service.
type Issuer struct {
	DB   *database.DB
	Auth *auth.Service
}

// Generated numbers count up, since a few hundred random ones would collide now and then. The random
// start keeps them apart from those of an earlier process on the same database.
var (
	firstPhoneSuffix = 1_000_000 + rand.Int64N(8_000_000)
	phoneCount       atomic.Int64
)

// GeneratePhone returns a new valid UK mobile number outside the range of the demo users.
func GeneratePhone() string {
	return fmt.Sprintf("+44740%07d", firstPhoneSuffix+phoneCount.Add(1))
}

// CreateUser creates a user with a completed profile and signs them in.
func (i Issuer) CreateUser(ctx context.Context, profile Profile) (api.Session, error) {
	if profile.Phone == "" {
		profile.Phone = GeneratePhone()
	}
	if profile.Username == "" {
		profile.Username = "fan_" + profile.Phone[len(profile.Phone)-7:]
	}
	if profile.DisplayName == "" {
		profile.DisplayName = "Fan " + profile.Phone[len(profile.Phone)-7:]
	}

	var userID uuid.UUID
	err := database.RunTransaction(ctx, i.DB, func(tx *database.Tx) (err error) {
		userID, err = users.Create(ctx, tx, profile.Phone)
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	setup := api.ProfileSetupRequest{Username: profile.Username, DisplayName: profile.DisplayName}
	if _, err := users.NewService(i.DB).CompleteSetup(ctx, userID, setup); err != nil {
		return api.Session{}, err
	}
	return i.SignIn(ctx, profile.Username)
}

// SignIn opens a new session for an existing user.
func (i Issuer) SignIn(ctx context.Context, username string) (session api.Session, err error) {
	err = database.RunTransaction(ctx, i.DB, func(tx *database.Tx) error {
		userID, err := database.FindValue[uuid.UUID](ctx, tx, `SELECT id FROM users WHERE username = $1`, username)
		if err != nil {
			return err
		}
		if userID == nil {
			return apierror.NotFound("user " + username)
		}
		session, err = i.Auth.CreateSession(ctx, tx, *userID)
		return err
	})
	return session, err
}
