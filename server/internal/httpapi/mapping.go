package httpapi

import "github.com/oapi-codegen/nullable"

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[Source, Target any](values []Source, mapValue func(Source) Target) []Target {
	targets := make([]Target, len(values))
	for index, value := range values {
		targets[index] = mapValue(value)
	}
	return targets
}

// omitZero returns nil for the zero value, which leaves an optional field out of a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return new(value)
}

// getOrZero returns the value of an optional request field, or the zero value if it is absent.
func getOrZero[T any](field *T) (value T) {
	assignIfPresent(&value, field)
	return value
}

func assignIfPresent[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// assignIfSpecified sets target to nil for null, and leaves it unchanged for an absent field.
func assignIfSpecified[T any](target **T, field nullable.Nullable[T]) {
	switch {
	case field.IsNull():
		*target = nil
	case field.IsSpecified():
		*target = new(field.MustGet())
	}
}
