package database

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"tagtill/server/internal/database/dbgen"
)

// ErrUnchanged ends a transaction that found nothing to do, as in a repeated request. The
// transaction is rolled back, so the bazaar's version does not rise, and its caller gets nil.
var ErrUnchanged = errors.New("transaction has no changes")

// Tx runs queries in one transaction.
type Tx struct {
	*dbgen.Queries
	db              *DB
	commitCallbacks []func()
}

// AfterCommit schedules callback to run once the transaction is committed. It must not block.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// WithTransaction commits if run returns nil, and rolls back otherwise. A change to a bazaar's
// data goes through WithBazaarLock instead.
func (db *DB) WithTransaction(ctx context.Context, run func(tx *Tx) error) error {
	return db.runTransaction(ctx, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, run)
}

func (db *DB) runTransaction(ctx context.Context, options pgx.TxOptions, run func(tx *Tx) error) error {
	tx := &Tx{db: db}
	err := pgx.BeginTxFunc(ctx, db.pool, options, func(pgxTx pgx.Tx) error {
		tx.Queries = dbgen.New(pgxTx)
		return run(tx)
	})
	if errors.Is(err, ErrUnchanged) {
		return nil
	}
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}
