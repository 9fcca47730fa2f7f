package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/config"
)

func TestParseNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Parse(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "TOKEN_SECRET", "SMS_GATEWAY_URL"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"TOKEN_SECRET":     "short",
		"SMS_GATEWAY_URL":  "gateway.example",
		"PUSH_GATEWAY_URL": "ftp://gateway.example",
		"SMS_DAILY_LIMIT":  "0",
		"S3_BUCKET":        "without-endpoint",
	} {
		variables := buildRequiredVariables()
		variables[name] = value

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestParseListensOnLoopbackByDefault(t *testing.T) {
	actual, err := config.Parse(buildRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.HTTPAddress)
}

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/floodlight",
		"REDIS_URL":       "redis://127.0.0.1",
		"TOKEN_SECRET":    strings.Repeat("s", 32),
		"SMS_GATEWAY_URL": "https://gateway.example/sms",
	}
}
