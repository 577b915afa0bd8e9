package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/spreadsheet"
)

const (
	maxJSONBodyBytes = 1 << 20
	maxFileBodyBytes = spreadsheet.MaxFileBytes
	// A larger body gets its first error only: 1 MiB of JSON can hold over a million errors.
	maxMultiErrorBodyBytes = 16 << 10
)

// findRoute returns the operation that chi has matched. The router is generated from the contract,
// so their path patterns are equal.
func findRoute(contract *openapi3.T, r *http.Request) *routers.Route {
	pattern := getRoutePattern(r)
	pathItem := contract.Paths.Value(pattern)
	return &routers.Route{Spec: contract, Path: pattern, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method)}
}

// validateRequest refuses a request that is too large, that breaks the contract, or that has text
// which PostgreSQL cannot store.
func (h *handler) validateRequest(contract *openapi3.T) middlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if err := checkRequest(r, findRoute(contract, r)); err != nil {
				h.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func checkRequest(r *http.Request, route *routers.Route) error {
	if err := normalizeQuery(r); err != nil {
		return err
	}
	requestBody := route.Operation.RequestBody
	isFile := requestBody != nil && requestBody.Value.Content["application/octet-stream"] != nil
	maxBytes := maxJSONBodyBytes
	if isFile {
		maxBytes = maxFileBodyBytes
	}
	body, err := bufferBody(r, maxBytes)
	if err != nil {
		return err
	}
	if !isFile && !utf8.Valid(body) {
		return apperror.Unprocessable(apperror.CodeValidationFailed, "request body must be valid UTF-8")
	}
	err = openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: getPathParameters(r),
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:  isFile,
			MultiError:          len(body) <= maxMultiErrorBodyBytes,
			SkipSettingDefaults: true,
			// Decoding the body again would let a key in another letter case bypass validation.
			KeepValidatedValue: true,
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	if validatedBody, ok := r.Body.(interface{ ValidatedValue() any }); ok {
		if path, isFound := findNULCharacter(validatedBody.ValidatedValue()); isFound {
			return newInvalidTextError(strings.Join(path, "."))
		}
	}
	return nil
}

// normalizeQuery treats an empty parameter, as in "?search=", as an absent one.
func normalizeQuery(r *http.Request) error {
	query := r.URL.Query()
	for name := range query {
		switch value := query.Get(name); {
		case value == "":
			query.Del(name)
		case !utf8.ValidString(value) || strings.ContainsRune(value, 0):
			return newInvalidTextError(name)
		}
	}
	r.URL.RawQuery = query.Encode()
	return nil
}

func bufferBody(r *http.Request, maxBytes int) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(nil, r.Body, int64(maxBytes)))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.TooLarge("request body must have at most %d MiB", maxBytes>>20)
	}
	if err != nil {
		// A register retries a sale after status 408, but not after 400.
		return nil, apperror.New(http.StatusRequestTimeout, apperror.CodeMalformedRequest, "request body is truncated")
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

func getPathParameters(r *http.Request) map[string]string {
	parameters := chi.RouteContext(r.Context()).URLParams
	valuesByName := make(map[string]string, len(parameters.Keys))
	for index, name := range parameters.Keys {
		valuesByName[name] = parameters.Values[index]
	}
	return valuesByName
}

func findNULCharacter(jsonValue any) (path []string, isFound bool) {
	switch value := jsonValue.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0)
	case []any:
		for index, element := range value {
			if path, isFound := findNULCharacter(element); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for key, member := range value {
			if path, isFound := findNULCharacter(member); isFound {
				return append([]string{key}, path...), true
			}
		}
	}
	return nil, false
}

func newInvalidTextError(field string) error {
	return apperror.Invalid(field, apperror.FieldInvalid, "%s must be valid UTF-8 without NUL characters", field)
}
