// Package app builds a server instance from its settings and runs it.
//
// Shutdown order: the HTTP server finishes its requests; then sockets close and background tasks
// end; then the PostgreSQL pool and the Redis client close.
package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"floodlight/internal/accountdeletion"
	"floodlight/internal/auth"
	"floodlight/internal/config"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
	"floodlight/internal/jobs"
	"floodlight/internal/notifications"
	"floodlight/internal/pubsub"
	"floodlight/internal/realtime"
)

// requestDrainTimeout leaves background tasks the rest of a 10 s termination grace period.
const requestDrainTimeout = 5 * time.Second

// OutboundQueueSuffix follows REDIS_PREFIX in the name of the second task queue.
const OutboundQueueSuffix = ":outbound"

// Dependencies are what differs between production, development and tests.
type Dependencies struct {
	Clock     clockwork.Clock
	SmsSender auth.SmsSender
	// PushSender is nil if pushes are off.
	PushSender notifications.PushSender
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before Serve.
	Handler http.Handler
	DB      *database.DB
	Auth    *auth.Service

	config       config.Config
	dependencies Dependencies
	redis        *redis.Client
	bus          *pubsub.Bus
	hub          *realtime.Hub
	jobs         *jobs.Runner
	// outboundJobs call the push gateway and the media store. They have their own queue and workers,
	// so that a service that hangs delays no deadline.
	outboundJobs    *jobs.Runner
	backgroundTasks []func(ctx context.Context) error
}

// New connects to a migrated database and builds every feature. The caller calls Serve.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	a := &App{config: settings, dependencies: dependencies}
	var err error
	if a.redis, err = pubsub.OpenRedis(settings.RedisURL); err != nil {
		return nil, err
	}
	a.bus = pubsub.NewBus(a.redis, settings.RedisPrefix)
	if a.DB, err = database.Open(ctx, settings.DatabaseURL, dependencies.Clock, a.bus); err != nil {
		return nil, errors.Join(err, a.redis.Close())
	}
	if a.Handler, err = a.buildRouter(); err != nil {
		return nil, errors.Join(err, a.closeConnections())
	}
	return a, nil
}

func (a *App) buildRouter() (http.Handler, error) {
	a.Auth = auth.NewService(a.DB, auth.Options{
		Secret:        a.config.TokenSecret,
		SmsSender:     a.dependencies.SmsSender,
		SmsDailyLimit: a.config.SmsDailyLimit,
		DeleteAccount: accountdeletion.DeleteAccount,
	})
	a.hub = realtime.NewHub(a.DB, a.bus, a.Auth.Authenticate)
	a.jobs = jobs.NewRunner(a.DB, a.redis, a.config.RedisPrefix, a.config.JobPollInterval)
	a.outboundJobs = jobs.NewRunner(a.DB, a.redis, a.config.RedisPrefix+OutboundQueueSuffix, a.config.JobPollInterval)
	a.addBackgroundTask(a.bus.Run)
	a.addBackgroundTask(a.hub.Run)
	a.addBackgroundTask(a.jobs.Run)
	a.addBackgroundTask(a.outboundJobs.Run)

	handlers, err := a.buildHandlers()
	if err != nil {
		return nil, err
	}
	return httpserver.NewRouter(handlers, httpserver.Options{
		Authenticate:            a.Auth.Authenticate,
		WebSocket:               a.hub,
		TrustedProxies:          a.config.TrustedProxies,
		SignInRequestsPerMinute: a.config.SignInRequestsPerMinute,
		UserRequestsPerMinute:   a.config.UserRequestsPerMinute,
	})
}

// addBackgroundTask makes Serve run task until its context is cancelled. An error stops the instance.
func (a *App) addBackgroundTask(task func(ctx context.Context) error) {
	a.backgroundTasks = append(a.backgroundTasks, task)
}

// Serve answers requests on listener until ctx is cancelled, then shuts the instance down.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	taskCtx, stopTasks := context.WithCancel(context.WithoutCancel(ctx))
	defer stopTasks()
	for _, task := range a.backgroundTasks {
		group.Go(func() error { return task(taskCtx) })
	}

	server := httpserver.NewServer(a.Handler)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		defer stopTasks()
		drainCtx, cancel := context.WithTimeout(taskCtx, requestDrainTimeout)
		defer cancel()
		if server.Shutdown(drainCtx) != nil {
			return server.Close()
		}
		return nil
	})
	return errors.Join(group.Wait(), a.closeConnections())
}

func (a *App) closeConnections() error {
	a.DB.Close()
	return a.redis.Close()
}
