package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"maps"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"floodlight/dev/services"
	"floodlight/internal/config"
)

// loadSettings reads the environment over defaults that suit a developer's machine.
func loadSettings() (config.Config, error) {
	variables := map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1:5432/floodlight_dev?sslmode=disable",
		"REDIS_URL":       services.GetRedisURL(),
		"REDIS_PREFIX":    "floodlight-dev",
		"TOKEN_SECRET":    "development-only-secret-not-for-production",
		"CONTACT_EMAIL":   "help@floodlight.example",
		"MEDIA_DIRECTORY": ".data/media",
		// The fake sender replaces the gateway; the setting only has to be valid.
		"SMS_GATEWAY_URL": "http://sms.invalid",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	return config.Parse(variables)
}

// useTemporaryStorage points settings at a new database, Redis prefix and media directory, and
// returns the function that removes them.
func useTemporaryStorage(settings *config.Config) (removeStorage func() error, err error) {
	name := "floodlight_temporary_" + strings.ToLower(rand.Text()[:8])
	settings.RedisPrefix = name
	if settings.DatabaseURL, err = services.ReplaceDatabaseName(services.GetTestDatabaseURL(), name); err != nil {
		return nil, fmt.Errorf("TEST_DATABASE_URL: %w", err)
	}
	if settings.MediaDirectory, err = os.MkdirTemp("", name); err != nil {
		return nil, err
	}
	return func() error {
		ctx := context.Background()
		return errors.Join(
			services.DropDatabase(ctx, settings.DatabaseURL),
			services.DeleteRedisKeys(ctx, settings.RedisURL, settings.RedisPrefix),
			os.RemoveAll(settings.MediaDirectory),
		)
	}, nil
}
