package httpapi

import (
	"bytes"
	"cmp"
	"encoding/base64"
	"encoding/json"

	"github.com/oapi-codegen/nullable"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
)

const defaultPageSize = 50

// parsePageRequest reads the limit and cursor parameters. A cursor is a sort key as Base64 of JSON.
func parsePageRequest[Key any](limit *int, cursor *string) (database.PageRequest[Key], error) {
	page := database.PageRequest[Key]{Size: cmp.Or(getOrZero(limit), defaultPageSize)}
	if cursor == nil {
		return page, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &page.After) != nil {
		return page, apperror.Invalid("cursor", apperror.FieldInvalid, "cursor must be the nextCursor of a page of this list")
	}
	return page, nil
}

// encodeCursor returns the nextCursor of a page, which is null for a nil key.
func encodeCursor[Key any](key *Key) nullable.Nullable[string] {
	if key == nil {
		return nullable.NewNullNullable[string]()
	}
	encodedKey, err := json.Marshal(key)
	if err != nil {
		// A sort key consists of numbers, text, ids and times.
		panic(err)
	}
	return nullable.NewNullableWithValue(base64.RawURLEncoding.EncodeToString(encodedKey))
}
