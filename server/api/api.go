// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

//go:generate go tool -modfile=../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractSource []byte

// LoadContract parses openapi.yaml once. Callers share the result and must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	// kin-openapi does not check the uuid format by default.
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	return openapi3.NewLoader().LoadFromData(contractSource)
})
