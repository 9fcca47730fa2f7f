// Command dev runs the server for development: fake SMS and push senders, demo data, test logins
// and the routes under /dev. None of it is in the production binary.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"

	"floodlight/dev/demo"
	"floodlight/dev/fakes"
	"floodlight/dev/logins"
	"floodlight/dev/services"
	"floodlight/internal/app"
	"floodlight/internal/config"
	"floodlight/internal/database"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database at TEST_DATABASE_URL and drop it on exit")
	flag.Parse()
	logging.Disable()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, *isTemporary)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context, isTemporary bool) (err error) {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := services.CheckRedis(ctx, settings.RedisURL); err != nil {
		return err
	}
	databaseVariable := "DATABASE_URL"
	if isTemporary {
		databaseVariable = "TEST_DATABASE_URL"
		removeStorage, setupErr := useTemporaryStorage(&settings)
		if setupErr != nil {
			return setupErr
		}
		defer func() { err = errors.Join(err, removeStorage()) }()
	}
	if err := services.EnsureDatabase(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("cannot use PostgreSQL: start it, or set %s to a URL such as postgres://user:password@127.0.0.1:5432/floodlight_dev: %w", databaseVariable, err)
	}
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	if err := demo.SeedEmptyDatabase(ctx, settings); err != nil {
		return fmt.Errorf("seed the demo data: %w", err)
	}
	return serveRequests(ctx, settings)
}

func serveRequests(ctx context.Context, settings config.Config) error {
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	smsSender, pushSender := &fakes.SmsSender{}, &fakes.PushSender{}
	instance, err := app.New(ctx, settings, app.Dependencies{Clock: clockwork.NewRealClock(), SmsSender: smsSender, PushSender: pushSender})
	if err != nil {
		return err
	}
	issuer := logins.Issuer{DB: instance.DB, Auth: instance.Auth}
	instance.Handler = devRoutes{db: instance.DB, issuer: issuer, smsSender: smsSender, pushSender: pushSender}.wrapAPI(instance.Handler)

	baseURL := "http://" + listener.Addr().String()
	fmt.Printf("Floodlight API: %s\n", baseURL)
	fmt.Printf("SMS codes appear in this log and at %s/dev/sms?phone=%%2B447400100001\n", baseURL)
	fmt.Println("Test logins: dev/README.md")
	go demo.RunLiveActivity(ctx, baseURL, issuer)
	return instance.Serve(ctx, listener)
}
