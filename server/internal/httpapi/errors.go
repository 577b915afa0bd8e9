package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"regexp"
	"strconv"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
)

// encoding/json starts a field's path with the Go name of the embedded struct that holds it.
var embeddedStructPattern = regexp.MustCompile(`^[A-Z]\w*\.`)

// writeError is the one function that turns an error into a response.
func (h *handler) writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		appError = classifyFailure(err)
		// Canceled means that the client has disconnected.
		if !errors.Is(err, context.Canceled) {
			h.logger.Error("request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
		}
	}
	if appError.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(appError.Status)
	_ = json.NewEncoder(w).Encode(mapProblem(appError))
}

// writeBindingError handles a value that passed validation but does not fit its Go type, such as
// 1.0 for an integer or February 30 for a date.
func (h *handler) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	field := "body"
	if parameterError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		field = parameterError.ParamName
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field = embeddedStructPattern.ReplaceAllString(typeError.Field, "")
	}
	h.writeError(w, r, apperror.Invalid(field, apperror.FieldInvalid, "%s cannot be decoded as its declared type", field))
}

func classifyFailure(err error) *apperror.Error {
	if database.IsUnavailable(err) {
		return apperror.New(http.StatusServiceUnavailable, apperror.CodeServiceUnavailable, "database is unavailable or busy; retry the request")
	}
	return apperror.New(http.StatusInternalServerError, apperror.CodeInternalError, "request failed; the server log has the cause")
}

// mapProblem is also called by the handlers that add a record to their problem response.
func mapProblem(appError *apperror.Error) api.Problem {
	problem := api.Problem{Status: appError.Status, Code: api.ErrorCode(appError.Code), Detail: appError.Detail}
	if len(appError.Fields) > 0 {
		problem.Errors = new(mapSlice(appError.Fields, func(fieldError apperror.FieldError) api.FieldError {
			return api.FieldError{Field: fieldError.Field, Code: api.FieldErrorCode(fieldError.Code)}
		}))
	}
	return problem
}
