package database_test

import (
	"strings"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tagtill/server/internal/apitest"
	"tagtill/server/internal/database"
	"tagtill/server/migrations"
)

// resetSchema replaces the server's data with the empty schema of an earlier version.
func resetSchema(t *testing.T, server *apitest.Server, version uint) {
	server.ExecSQL("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	address, _, _ := strings.Cut(strings.TrimPrefix(server.Config.DatabaseURL, "postgres"), "?")
	migrator, err := migrate.NewWithSourceInstance("iofs", source, "pgx5"+address)
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Migrate(version))
}

func TestMigrationCountsExistingItems(t *testing.T) {
	server, _, _ := setUpBazaar(t)
	resetSchema(t, server, 6)
	server.ExecSQL(`
		INSERT INTO users (email, display_name, password_hash) VALUES ('olga@example.org', 'Olga', '');
		INSERT INTO bazaars (id, name, starts_at, ends_at, created_by)
		SELECT gen_random_uuid(), 'Spring', now(), now(), id FROM users;
		INSERT INTO vendors (bazaar_id, number, name, version) SELECT id, 42, 'Anna', 1 FROM bazaars;
		INSERT INTO items (bazaar_id, vendor_id, item_no, code, description, price_cents, version)
		SELECT bazaar_id, id, item_no, '004200' || item_no, 'Hat', 100, 1
		FROM vendors, generate_series(1, 3) AS item_no;
		UPDATE items SET deleted_at = now() WHERE item_no = 3`)

	require.NoError(t, database.Migrate(server.Config.DatabaseURL))

	var actual int
	require.NoError(t, server.ConnectSQL().QueryRow(t.Context(), "SELECT item_count FROM item_counts").Scan(&actual))
	assert.Equal(t, 2, actual)
}

func TestInstancesCanMigrateAnEmptyDatabaseAtOnce(t *testing.T) {
	server, _, _ := setUpBazaar(t)
	server.ExecSQL("DROP SCHEMA public CASCADE; CREATE SCHEMA public")

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return database.Migrate(server.Config.DatabaseURL) })
	}

	assert.NoError(t, group.Wait())
	server.NewInstance().CreateUser("Olga").CreateBazaar(nil)
}

func TestMigrateRefusesANewerSchema(t *testing.T) {
	server, _, _ := setUpBazaar(t)
	server.ExecSQL("UPDATE schema_migrations SET version = 9999")

	assert.ErrorContains(t, database.Migrate(server.Config.DatabaseURL), "9999")
}

func TestErrorForAMalformedURLDoesNotQuoteIt(t *testing.T) {
	err := database.Migrate("postgres://tagtill:hunter2@[malformed/tagtill")

	assert.EqualError(t, err, "DATABASE_URL is not a valid PostgreSQL connection string")
}
