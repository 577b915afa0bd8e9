package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"tagtill/server/internal/database"
)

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
