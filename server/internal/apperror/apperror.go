// Package apperror defines the error that a use case returns when it refuses a request. Any other
// error is a failure of the server.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// Error is a refusal. Detail is sent to the client, so it never holds a secret.
type Error struct {
	Status     int
	Code       Code
	Detail     string
	Fields     []FieldError
	RetryAfter time.Duration
}

// FieldError names an invalid field by its dotted path, such as "items.3.priceCents".
type FieldError struct {
	Field string
	Code  FieldCode
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error with any HTTP status.
func New(status int, code Code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid reports one invalid field (422 validation_failed).
func Invalid(field string, code FieldCode, format string, args ...any) *Error {
	err := Unprocessable(CodeValidationFailed, format, args...)
	err.Fields = []FieldError{{Field: field, Code: code}}
	return err
}

// Unprocessable reports invalid input that has a code of its own (422).
func Unprocessable(code Code, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, args...)
}

// Conflict reports a rule that forbids the action now (409).
func Conflict(code Code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// NotFound reports a record that does not exist, or whose existence the actor may not learn (404).
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, CodeNotFound, format, args...)
}

// Forbidden reports a role that lacks a permission (403).
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, CodeForbidden, format, args...)
}

// Unauthenticated reports a missing, expired or revoked session (401).
func Unauthenticated(format string, args ...any) *Error {
	return New(http.StatusUnauthorized, CodeUnauthenticated, format, args...)
}

// TooLarge reports a request body past its limit (413).
func TooLarge(format string, args ...any) *Error {
	return New(http.StatusRequestEntityTooLarge, CodeBodyTooLarge, format, args...)
}

// RateLimited reports a limit that admits the request again after retryAfter (429).
func RateLimited(retryAfter time.Duration, format string, args ...any) *Error {
	err := New(http.StatusTooManyRequests, CodeRateLimited, format, args...)
	err.RetryAfter = retryAfter
	return err
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}
