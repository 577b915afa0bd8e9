// Package database owns the connection pool, the migrations, transactions and the bazaar lock.
package database

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"tagtill/server/internal/database/dbgen"
)

const (
	defaultPoolSize       = 16
	defaultConnectTimeout = 5 * time.Second

	// A connection caches a sequential scan of a small table until the next ANALYZE. A new connection
	// plans for the table's current size, also where autovacuum is off or behind.
	connectionLifetime = 30 * time.Second

	// idle_in_transaction_session_timeout releases the bazaar lock of an instance that lost its
	// connection. JIT compilation takes longer than any query here.
	sessionSettings = `SET lock_timeout = '10s';
		SET idle_in_transaction_session_timeout = '30s';
		SET jit = off`
)

// DB runs queries on the pool. Inside a transaction use its Tx instead: a query on the pool would
// wait for a second connection while holding the first.
type DB struct {
	*dbgen.Queries
	pool      *pgxpool.Pool
	listeners []func(dbgen.Bazaar)
}

// Open connects to PostgreSQL. The parameter pool_max_conns in url sets the pool size.
func Open(ctx context.Context, url string) (*DB, error) {
	config, err := parseURL(url)
	if err != nil {
		return nil, err
	}
	config.MaxConnLifetime, config.MaxConnLifetimeJitter = connectionLifetime, connectionLifetime
	config.AfterConnect = configureConnection
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &DB{Queries: dbgen.New(pool), pool: pool}, nil
}

// Name returns the name of the database.
func (db *DB) Name() string {
	return db.pool.Config().ConnConfig.Database
}

// Ping checks that PostgreSQL responds.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.Ping(ctx)
}

// Close waits for connections in use, then closes the pool.
func (db *DB) Close() {
	db.pool.Close()
}

func parseURL(url string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		// pgx quotes the URL, and cannot always redact the password of a malformed one.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if !strings.Contains(url, "pool_max_conns") {
		config.MaxConns = defaultPoolSize
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	return config, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Without this, pgx converts every UUID through its text form.
	pgxuuid.Register(connection.TypeMap())
	// By default pgx returns times in the time zone of the process.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := connection.Exec(ctx, sessionSettings)
	return err
}
