package database

import (
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"

	"tagtill/server/migrations"
)

// Migrate applies the pending migrations. An advisory lock serializes instances that start
// together.
func Migrate(url string) error {
	config, err := parseURL(url)
	if err != nil {
		return err
	}
	connection := stdlib.OpenDB(*config.ConnConfig)
	defer connection.Close()

	target, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer target.Close()

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", target)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
