package database

import (
	"time"

	"github.com/google/uuid"
)

// TimeKey is the sort key of a list that is ordered by a time, then by id.
type TimeKey struct {
	Time time.Time
	ID   uuid.UUID
}

// PageRequest asks for the rows that follow the sort key After, or for the first rows if it is nil.
type PageRequest[Key any] struct {
	Size  int
	After *Key
}

// Page is a part of a list. Next is the sort key of its last row, or nil on the last page.
type Page[Row, Key any] struct {
	Rows []Row
	Next *Key
}

// RowLimit is the LIMIT of the query: one row more than Size shows whether a next page exists.
func (r PageRequest[Key]) RowLimit() int {
	return r.Size + 1
}

// NewPage builds the page from the rows of a query that was limited to request.RowLimit().
func NewPage[Row, Key any](request PageRequest[Key], rows []Row, getKey func(Row) Key) Page[Row, Key] {
	if len(rows) <= request.Size {
		return Page[Row, Key]{Rows: rows}
	}
	return Page[Row, Key]{Rows: rows[:request.Size], Next: new(getKey(rows[request.Size-1]))}
}
