package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database/dbgen"
)

// Access is a bazaar together with an actor whose permission has been checked.
type Access struct {
	Bazaar dbgen.Bazaar
	Actor  authz.Actor
	Role   authz.Role
}

// BazaarTx is a transaction on one bazaar. Under the lock, Bazaar.Version is the new version, with
// which changed rows are stamped. Code that updates the bazaar's row assigns the result to Bazaar.
type BazaarTx struct {
	*Tx
	Access
}

// OnBazaarChange adds a listener that receives the bazaar after each commit under its lock. A
// listener must not block, and is added before the first transaction.
func (db *DB) OnBazaarChange(listener func(dbgen.Bazaar)) {
	db.listeners = append(db.listeners, listener)
}

// Authorize checks a permission for a use case that only reads. A non-member gets NotFound, and a
// member without the permission gets Forbidden.
func (db *DB) Authorize(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
) (Access, error) {
	return readAccess(ctx, db.Queries, actor, bazaarID, permission)
}

// WithBazaarLock checks a permission like Authorize, and calls run in a transaction that holds the
// bazaar lock. Every change to a bazaar's data takes this lock, which serializes numbering, double
// sales, closing and finalizing. Slow work, such as parsing or rendering, belongs outside it.
func (db *DB) WithBazaarLock(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
	run func(tx *BazaarTx) error,
) error {
	return db.WithTransaction(ctx, func(tx *Tx) error {
		bazaarTx, err := tx.AcquireBazaarLock(ctx, actor, bazaarID, permission)
		if err != nil {
			return err
		}
		return run(bazaarTx)
	})
}

// AcquireBazaarLock locks a bazaar until the transaction ends, raises its version and notifies the
// listeners after the commit. A transaction that locks several bazaars starts with the oldest.
func (tx *Tx) AcquireBazaarLock(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
) (*BazaarTx, error) {
	row, err := tx.LockBazaar(ctx, dbgen.LockBazaarParams{BazaarID: bazaarID, UserID: actor.UserID})
	if err != nil {
		return nil, MapNotFound(err, "bazaar", bazaarID)
	}
	access, err := checkAccess(row.Bazaar, actor, authz.Role(row.MemberRole), permission)
	if err != nil {
		return nil, err
	}
	bazaarTx := &BazaarTx{Tx: tx, Access: access}
	for _, listener := range tx.db.listeners {
		tx.AfterCommit(func() { listener(bazaarTx.Bazaar) })
	}
	return bazaarTx, nil
}

// WithBazaarSnapshot checks a permission like Authorize, and calls run in a read-only transaction
// whose queries all see the bazaar at one version. It takes no lock.
func (db *DB) WithBazaarSnapshot(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
	run func(tx *BazaarTx) error,
) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return db.runTransaction(ctx, options, func(tx *Tx) error {
		access, err := readAccess(ctx, tx.Queries, actor, bazaarID, permission)
		if err != nil {
			return err
		}
		return run(&BazaarTx{Tx: tx, Access: access})
	})
}

func readAccess(
	ctx context.Context, queries *dbgen.Queries, actor authz.Actor, bazaarID uuid.UUID,
	permission authz.Permission,
) (Access, error) {
	row, err := queries.GetBazaarAccess(ctx, dbgen.GetBazaarAccessParams{BazaarID: bazaarID, UserID: actor.UserID})
	if err != nil {
		return Access{}, MapNotFound(err, "bazaar", bazaarID)
	}
	return checkAccess(row.Bazaar, actor, authz.Role(row.MemberRole), permission)
}

func checkAccess(
	bazaar dbgen.Bazaar, actor authz.Actor, memberRole authz.Role, permission authz.Permission,
) (Access, error) {
	role, err := actor.ResolveRole(bazaar.ID, memberRole)
	if err != nil {
		return Access{}, err
	}
	if err := role.Require(permission); err != nil {
		return Access{}, err
	}
	return Access{Bazaar: bazaar, Actor: actor, Role: role}, nil
}
