package database

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tagtill/server/internal/apperror"
)

// IsNoRows reports whether a query that returns one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// MapNotFound turns a missing row into a NotFound error, and returns any other err unchanged.
func MapNotFound(err error, entityName string, id uuid.UUID) error {
	if IsNoRows(err) {
		return apperror.NotFound("%s %s does not exist", entityName, id)
	}
	return err
}

// IsUniqueViolation reports whether a statement violated a primary key or a unique index.
func IsUniqueViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation
}

// IsUnavailable reports whether err is an outage or a timeout, after which a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code == pgerrcode.LockNotAvailable ||
			pgError.Code == pgerrcode.IdleInTransactionSessionTimeout ||
			pgerrcode.IsConnectionException(pgError.Code) ||
			pgerrcode.IsTransactionRollback(pgError.Code) ||
			pgerrcode.IsInsufficientResources(pgError.Code) ||
			pgerrcode.IsOperatorIntervention(pgError.Code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}
