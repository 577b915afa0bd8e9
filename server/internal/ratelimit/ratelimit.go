// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server instances,
// through restarts and while Redis is down.
package ratelimit

import (
	"cmp"
	"context"
	"crypto/sha256"
	"time"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Limit allows MaxCount hits per key in a window that starts with the first hit.
type Limit struct {
	// Name says what is counted, as in "failed sign-ins". It is unique among limits.
	Name     string
	MaxCount int
	Window   time.Duration
}

// RecordHit counts one hit, and returns a RateLimited error if it exceeds the limit. With the
// queries of a transaction, the hit counts only if the transaction commits.
func (l Limit) RecordHit(ctx context.Context, queries *dbgen.Queries, key string) error {
	counter, err := queries.IncrementRateLimitCounter(ctx, dbgen.IncrementRateLimitCounterParams{
		KeyHash:       l.hashKey(key),
		WindowSeconds: int(l.Window.Seconds()),
	})
	if err != nil {
		return err
	}
	if counter.HitCount > l.MaxCount {
		return l.newError(counter)
	}
	return nil
}

// GuardAttempt calls verify, which checks a secret and changes nothing, and counts a hit if it
// returns an apperror. Successful attempts are not counted. The limit is checked again after a
// success, so that concurrent guesses learn no more than consecutive ones.
func (l Limit) GuardAttempt(ctx context.Context, db *database.DB, key string, verify func() error) error {
	if err := l.checkCapacity(ctx, db, key); err != nil {
		return err
	}
	switch err := verify(); {
	case err == nil:
		return l.checkCapacity(ctx, db, key)
	case apperror.GetCode(err) != "":
		return cmp.Or(l.RecordHit(ctx, db.Queries, key), err)
	default:
		return err
	}
}

func (l Limit) checkCapacity(ctx context.Context, db *database.DB, key string) error {
	counter, err := db.GetRateLimitCounter(ctx, l.hashKey(key))
	if err != nil && !database.IsNoRows(err) {
		return err
	}
	if counter.HitCount >= l.MaxCount {
		return l.newError(counter)
	}
	return nil
}

func (l Limit) hashKey(key string) []byte {
	hash := sha256.Sum256([]byte(l.Name + "\x00" + key))
	return hash[:]
}

func (l Limit) newError(counter dbgen.RateLimitCounter) error {
	return apperror.RateLimited(time.Until(counter.ExpiresAt),
		"the limit of %d %s in %.0f minutes is reached", l.MaxCount, l.Name, l.Window.Minutes())
}
