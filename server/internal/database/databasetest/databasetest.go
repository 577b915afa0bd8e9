// Package databasetest gives each test a migrated PostgreSQL database of its own.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/database"
	"tagtill/server/migrations"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres"

// CreateDatabase clones a migrated template on the server at TEST_DATABASE_URL and returns the
// clone's URL. The clone is dropped if the test passes, and kept for inspection if it fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "TEST_DATABASE_URL")
	clone := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator{})
	// Parallel tests share PostgreSQL's default of 100 connections.
	return clone.URL() + "&pool_max_conns=4"
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(template.URL())
}
