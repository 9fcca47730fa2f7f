// Package testserver runs the real server for one test: its own PostgreSQL database, Redis prefix
// and media directory, fake senders, and a clock that moves only when the test advances it. Every
// response and socket message is validated against the contract.
package testserver

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/url"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/dev/apiclient"
	"floodlight/dev/fakes"
	"floodlight/dev/logins"
	"floodlight/dev/services"
	"floodlight/internal/app"
	"floodlight/internal/config"
	"floodlight/internal/database"
)

// Timeout bounds every wait for an asynchronous result. It is long, for loaded machines.
const Timeout = 30 * time.Second

// StartTime is the time of the clock when a test starts: a Wednesday noon.
var StartTime = time.Date(2027, time.March, 10, 12, 0, 0, 0, time.UTC)

// Server is a running instance.
type Server struct {
	URL    string
	Config config.Config
	DB     *database.DB
	Clock  *clockwork.FakeClock
	Sms    *fakes.SmsSender
	Push   *fakes.PushSender
	// Stop shuts the instance down before the test ends.
	Stop func()

	t      testing.TB
	issuer logins.Issuer
}

func init() {
	logging.Disable()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
}

// Start runs an instance on a new database until the test ends. Each option edits its settings.
func Start(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	require.NoError(t, services.CheckRedis(t.Context(), services.GetRedisURL()))
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":      limitPoolSize(t, CreateDatabase(t)),
		"REDIS_URL":         services.GetRedisURL(),
		"REDIS_PREFIX":      "floodlight-test-" + rand.Text(),
		"TOKEN_SECRET":      rand.Text() + rand.Text(),
		"SMS_GATEWAY_URL":   "http://sms.invalid",
		"CONTACT_EMAIL":     "help@floodlight.example",
		"MEDIA_DIRECTORY":   t.TempDir(),
		"AUDIO_UDP_PORT":    "0",
		"AUDIO_TCP_PORT":    "0",
		"JOB_POLL_INTERVAL": "200ms",
		// The limiter reads the system clock, so advancing Clock does not reset its window.
		"USER_REQUESTS_PER_MINUTE": "1000000",
	})
	require.NoError(t, err)
	redisURL, redisPrefix := settings.RedisURL, settings.RedisPrefix
	t.Cleanup(func() { assert.NoError(t, services.DeleteRedisKeys(context.Background(), redisURL, redisPrefix)) })

	shared := Server{t: t, Config: settings, Clock: clockwork.NewFakeClockAt(StartTime), Sms: &fakes.SmsSender{}, Push: &fakes.PushSender{}}
	return shared.StartInstance(options...)
}

// StartInstance runs another instance with the same storage, clock and senders.
func (s *Server) StartInstance(options ...func(*config.Config)) *Server {
	t := s.t
	t.Helper()
	settings := s.Config
	for _, option := range options {
		option(&settings)
	}
	instance, err := app.New(t.Context(), settings, app.Dependencies{Clock: s.Clock, SmsSender: s.Sms, PushSender: s.Push})
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	served := make(chan error, 1)
	go func() { served <- instance.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		apiclient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-served)
	})
	t.Cleanup(stop)

	return &Server{
		URL: "http://" + listener.Addr().String(), Config: settings, DB: instance.DB,
		Clock: s.Clock, Sms: s.Sms, Push: s.Push, Stop: stop,
		t: t, issuer: logins.Issuer{DB: instance.DB, Auth: instance.Auth},
	}
}

// RunTransaction arranges state through a package's exported steps.
func (s *Server) RunTransaction(work func(ctx context.Context, tx *database.Tx) error) {
	s.t.Helper()
	ctx := s.t.Context()
	require.NoError(s.t, database.RunTransaction(ctx, s.DB, func(tx *database.Tx) error { return work(ctx, tx) }))
}

// QueryValue returns the only column of the first row, for a fact that the API does not show.
func QueryValue[Value any](server *Server, sql string, arguments ...any) Value {
	server.t.Helper()
	value, err := database.QueryValue[Value](server.t.Context(), server.DB, sql, arguments...)
	require.NoError(server.t, err)
	return value
}

// WaitUntil polls condition on the test's goroutine, and fails the test after Timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(Timeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
		time.Sleep(20 * time.Millisecond)
	}
}

// RunConcurrently calls work count times at once and returns the results by index.
func RunConcurrently[Result any](count int, work func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = work(index) })
	}
	group.Wait()
	return results
}

// limitPoolSize keeps the parallel tests of all packages under PostgreSQL's default of 100 connections.
func limitPoolSize(t testing.TB, databaseURL string) string {
	parsed, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsed.Query()
	query.Set("pool_max_conns", "4")
	parsed.RawQuery = query.Encode()
	return parsed.String()
}
