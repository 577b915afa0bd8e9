package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tagtill/server/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](response Response, expectedStatus int) (body Body) {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is this error.
func (r Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, problem.Detail)
	return problem
}

// RequireFieldError stops the test unless the response is a validation error that names field.
func (r Response) RequireFieldError(field string, expectedCode api.FieldErrorCode) api.Problem {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	require.NotNil(r.t, problem.Errors, problem.Detail)
	require.Contains(r.t, *problem.Errors, api.FieldError{Field: field, Code: expectedCode})
	return problem
}
