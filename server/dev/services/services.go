// Package services finds the developer's PostgreSQL and Redis, and creates and removes the databases
// and keys that development, tests and benchmarks use.
package services

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"floodlight/internal/app"
	"floodlight/internal/pubsub"
)

// GetTestDatabaseURL returns the address of a role that may create databases.
func GetTestDatabaseURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://127.0.0.1:5432/postgres?sslmode=disable")
}

// GetRedisURL returns the address of the developer's Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// ReplaceDatabaseName returns databaseURL with another database on the same server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("the PostgreSQL address must be a postgres:// URL")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}

// EnsureDatabase creates the database that databaseURL names, unless it exists.
func EnsureDatabase(ctx context.Context, databaseURL string) error {
	connection, err := connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.InvalidCatalogName {
		return runDatabaseStatement(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
	}
	return err
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return runDatabaseStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runDatabaseStatement runs a statement about databaseURL's database from the maintenance database.
func runDatabaseStatement(ctx context.Context, databaseURL, format string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	maintenanceURL, err := ReplaceDatabaseName(databaseURL, "postgres")
	if err != nil {
		return err
	}
	connection, err := connect(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize()))
	return err
}

// connect accepts the pool parameters that a server's DATABASE_URL can hold.
func connect(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	return pgx.ConnectConfig(ctx, config.ConnConfig)
}

// CheckRedis returns an error that says what to do if Redis does not answer.
func CheckRedis(ctx context.Context, redisURL string) error {
	client, err := pubsub.OpenRedis(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot reach Redis: start it, or set REDIS_URL to its address: %w", err)
	}
	return nil
}

// DeleteRedisKeys deletes the task queues of the deployment with the given REDIS_PREFIX.
func DeleteRedisKeys(ctx context.Context, redisURL, prefix string) error {
	client, err := pubsub.OpenRedis(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	queues := []string{prefix, prefix + app.OutboundQueueSuffix}
	for _, queue := range queues {
		keys, err := client.Keys(ctx, "asynq:{"+queue+"}:*").Result()
		if err == nil && len(keys) > 0 {
			err = client.Del(ctx, keys...).Err()
		}
		if err != nil {
			return err
		}
	}
	return client.SRem(ctx, "asynq:queues", queues).Err()
}
