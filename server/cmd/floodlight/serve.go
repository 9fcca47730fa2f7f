package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"

	"floodlight/internal/app"
	"floodlight/internal/auth"
	"floodlight/internal/config"
	"floodlight/internal/database"
	"floodlight/internal/gateway"
	"floodlight/internal/notifications"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply the pending migrations, then serve until SIGTERM",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Parse(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			return runServer(command.Context(), settings)
		},
	}
}

func runServer(ctx context.Context, settings config.Config) error {
	// The bus and the job poller each report an outage once; go-redis would log every attempt.
	logging.Disable()

	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	if settings.MetricsAddress != "" {
		metricsServer, err := startMetricsServer(settings.MetricsAddress)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	instance, err := app.New(ctx, settings, newDependencies(settings))
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "serving", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}

func newDependencies(settings config.Config) app.Dependencies {
	dependencies := app.Dependencies{
		Clock:     clockwork.NewRealClock(),
		SmsSender: auth.GatewaySmsSender{Gateway: gateway.Client{URL: settings.SmsGatewayURL, Token: settings.SmsGatewayToken}},
	}
	if settings.PushGatewayURL != "" {
		dependencies.PushSender = notifications.GatewayPushSender{Gateway: gateway.Client{URL: settings.PushGatewayURL, Token: settings.PushGatewayToken}}
	}
	return dependencies
}

// startMetricsServer serves Prometheus metrics and pprof, without authentication.
func startMetricsServer(address string) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	router := chi.NewRouter()
	router.Handle("/metrics", promhttp.Handler())
	router.Mount("/debug", middleware.Profiler())
	server := &http.Server{Handler: router, ReadHeaderTimeout: 10 * time.Second}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			slog.Error("serving metrics failed", "error", err)
		}
	}()
	return server, nil
}
