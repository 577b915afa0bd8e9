package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"tagtill/server/internal/apperror"
)

var fieldCodesByKeyword = map[string]apperror.FieldCode{
	"required":   apperror.FieldRequired,
	"minLength":  apperror.FieldTooShort,
	"minItems":   apperror.FieldTooShort,
	"maxLength":  apperror.FieldTooLong,
	"maxItems":   apperror.FieldTooLong,
	"minimum":    apperror.FieldOutOfRange,
	"maximum":    apperror.FieldOutOfRange,
	"multipleOf": apperror.FieldInvalidStep,
}

type violation struct {
	apperror.FieldError
	reason string
}

// convertValidationError builds its own detail, because kin-openapi's messages quote the rejected
// values, passwords included.
func convertValidationError(err error) error {
	violations := collectViolations(err, nil)
	if len(violations) == 0 {
		return apperror.New(http.StatusBadRequest, apperror.CodeMalformedRequest, "request body must be JSON with Content-Type application/json")
	}
	first := violations[0]
	appError := apperror.Unprocessable(apperror.CodeValidationFailed, "%s %s", cmp.Or(first.Field, "request body"), first.reason)
	appError.Fields = mapSlice(violations, func(v violation) apperror.FieldError { return v.FieldError })
	return appError
}

func collectViolations(err error, path []string) []violation {
	switch node := err.(type) { //nolint:errorlint // Each level of the error tree adds to path.
	case nil:
		return nil
	case openapi3.MultiError:
		var violations []violation
		for _, child := range node {
			violations = append(violations, collectViolations(child, path)...)
		}
		return violations
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			return collectParameterViolations(node)
		}
	case *openapi3.SchemaError:
		path = slices.Concat(path, node.JSONPointer())
		if node.SchemaField != "allOf" {
			return []violation{newSchemaViolation(node, strings.Join(path, "."))}
		}
	}
	return collectViolations(errors.Unwrap(err), path)
}

func collectParameterViolations(err *openapi3filter.RequestError) []violation {
	name := err.Parameter.Name
	if violations := collectViolations(err.Err, []string{name}); len(violations) > 0 {
		return violations
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return []violation{{apperror.FieldError{Field: name, Code: apperror.FieldRequired}, "is required"}}
	}
	return []violation{{apperror.FieldError{Field: name, Code: apperror.FieldInvalid}, "has the wrong type"}}
}

func newSchemaViolation(err *openapi3.SchemaError, field string) violation {
	code := cmp.Or(fieldCodesByKeyword[err.SchemaField], apperror.FieldInvalid)
	if err.SchemaField == "minLength" && err.Value == "" {
		code = apperror.FieldRequired
	}
	return violation{apperror.FieldError{Field: field, Code: code}, describeViolation(err)}
}

// describeViolation quotes only numbers, which are never secret.
func describeViolation(err *openapi3.SchemaError) string {
	schema := err.Schema
	switch err.SchemaField {
	case "required":
		return "is required"
	case "minLength":
		return fmt.Sprintf("must have a length of at least %d", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("must have a length of at most %d", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("must have a length of at least %d", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("must have a length of at most %d", *schema.MaxItems)
	case "minimum":
		return fmt.Sprintf("must be at least %.15g, received %.15g", *schema.Min, err.Value)
	case "maximum":
		return fmt.Sprintf("must be at most %.15g, received %.15g", *schema.Max, err.Value)
	case "multipleOf":
		return fmt.Sprintf("must be a multiple of %.15g, received %.15g", *schema.MultipleOf, err.Value)
	case "enum":
		return fmt.Sprintf("must be one of %v", schema.Enum)
	case "pattern":
		return "must match " + schema.Pattern
	default:
		return "must be a valid " + cmp.Or(schema.Format, strings.Join(schema.Type.Slice(), " or "), "value")
	}
}
