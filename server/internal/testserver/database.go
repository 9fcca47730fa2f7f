package testserver

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"floodlight/dev/services"
	"floodlight/internal/database"
	"floodlight/migrations"
)

// CreateDatabase returns the URL of a new migrated database, which is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL := services.GetTestDatabaseURL()
	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err, "TEST_DATABASE_URL is invalid")

	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       url.QueryEscape(server.User),
		Password:   url.QueryEscape(server.Password),
		Port:       strconv.Itoa(int(server.Port)),
		Database:   server.Database,
		// As an option, the host can also be a socket directory.
		Options:                   "host=" + url.QueryEscape(server.Host),
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
		ForceTerminateConnections: true,
	}, migrator{})
	databaseURL, err := services.ReplaceDatabaseName(serverURL, created.Database)
	require.NoError(t, err)
	return databaseURL
}

// migrator builds the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(template.URL())
}
