package catalog

import (
	"maps"
	"slices"

	"github.com/google/uuid"
)

// collectIDs returns the distinct ids that getID finds in records.
func collectIDs[Record any](records []Record, getID func(Record) uuid.UUID) []uuid.UUID {
	ids := map[uuid.UUID]bool{}
	for _, record := range records {
		ids[getID(record)] = true
	}
	return slices.Collect(maps.Keys(ids))
}

// assignIfPresent copies an optional field of a change to its target.
func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
