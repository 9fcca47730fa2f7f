// Package config reads and checks the server's settings.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"time"
	_ "time/tzdata" // LEADERBOARD_TIME_ZONE must resolve on hosts without a zone database.

	"github.com/caarlos0/env/v11"
)

const minimumSecretLength = 32

// Database holds the only setting that operator commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds every setting of a serving instance. docs/operations.md describes them.
type Config struct {
	Database

	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisPrefix separates deployments that share a Redis: pub/sub ignores the database number.
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"floodlight"`

	HTTPAddress    string         `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string         `env:"METRICS_ADDRESS"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	TokenSecret    string         `env:"TOKEN_SECRET,notEmpty"`
	ContactEmail   string         `env:"CONTACT_EMAIL"`

	SmsGatewayURL    string `env:"SMS_GATEWAY_URL,notEmpty"`
	SmsGatewayToken  string `env:"SMS_GATEWAY_TOKEN"`
	SmsDailyLimit    int    `env:"SMS_DAILY_LIMIT" envDefault:"10000"`
	PushGatewayURL   string `env:"PUSH_GATEWAY_URL"`
	PushGatewayToken string `env:"PUSH_GATEWAY_TOKEN"`

	// SignInRequestsPerMinute applies per IP address. It is high because a stadium shares one.
	SignInRequestsPerMinute int `env:"SIGN_IN_REQUESTS_PER_MINUTE" envDefault:"600"`
	UserRequestsPerMinute   int `env:"USER_REQUESTS_PER_MINUTE" envDefault:"1200"`

	MediaDirectory string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	S3             S3     `envPrefix:"S3_"`

	AudioPublicAddress netip.Addr `env:"AUDIO_PUBLIC_ADDRESS" envDefault:"127.0.0.1"`
	AudioUDPPort       uint16     `env:"AUDIO_UDP_PORT" envDefault:"7882"`
	AudioTCPPort       uint16     `env:"AUDIO_TCP_PORT" envDefault:"7881"`

	LeaderboardTimeZone *time.Location `env:"LEADERBOARD_TIME_ZONE" envDefault:"UTC"`
	JobPollInterval     time.Duration  `env:"JOB_POLL_INTERVAL" envDefault:"1s"`
}

// S3 names a bucket that replaces MediaDirectory when Bucket is set.
type S3 struct {
	Endpoint  url.URL `env:"ENDPOINT"`
	Bucket    string  `env:"BUCKET"`
	Region    string  `env:"REGION" envDefault:"us-east-1"`
	AccessKey string  `env:"ACCESS_KEY"`
	SecretKey string  `env:"SECRET_KEY"`
}

// Parse reads a Config from environment variables and reports every invalid setting.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var problems []error
	if len(c.TokenSecret) < minimumSecretLength {
		problems = append(problems, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minimumSecretLength))
	}
	if !isHTTPURL(c.SmsGatewayURL) {
		problems = append(problems, errors.New("SMS_GATEWAY_URL must be an http or https URL"))
	}
	if c.PushGatewayURL != "" && !isHTTPURL(c.PushGatewayURL) {
		problems = append(problems, errors.New("PUSH_GATEWAY_URL must be an http or https URL"))
	}
	if c.S3.Bucket != "" && !isHTTPURL(c.S3.Endpoint.String()) {
		problems = append(problems, errors.New("S3_ENDPOINT must be an http or https URL when S3_BUCKET is set"))
	}
	for name, value := range map[string]int64{
		"SMS_DAILY_LIMIT":             int64(c.SmsDailyLimit),
		"SIGN_IN_REQUESTS_PER_MINUTE": int64(c.SignInRequestsPerMinute),
		"USER_REQUESTS_PER_MINUTE":    int64(c.UserRequestsPerMinute),
		"JOB_POLL_INTERVAL":           int64(c.JobPollInterval),
	} {
		if value <= 0 {
			problems = append(problems, fmt.Errorf("%s must be positive, but is %d", name, value))
		}
	}
	return errors.Join(problems...)
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
