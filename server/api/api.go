// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

//go:generate go tool -modfile=../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

import (
	_ "embed"
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractSource []byte

// LoadContract parses openapi.yaml once. Callers share the result and must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	// kin-openapi does not check the uuid format by default.
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
	return openapi3.NewLoader().LoadFromData(contractSource)
})

// validateDateTime also refuses a time whose offset moves it out of the years that JSON can encode.
// Once stored, it would fail every response that contains it.
func validateDateTime(value string) error {
	parsed, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return err
	}
	if year := parsed.UTC().Year(); year < 1900 || year > 9000 {
		return fmt.Errorf("year must be between 1900 and 9000, received %d", year)
	}
	return nil
}
