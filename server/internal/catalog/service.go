// Package catalog holds the use cases for vendors and items.
package catalog

import (
	"context"
	"log/slog"

	"tagtill/server/internal/database"
)

// bulkRowCount is the number of new rows from which query plans can become outdated.
const bulkRowCount = 1000

// Service runs the use cases for vendors and items.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// RefreshStatistics follows a transaction that inserted insertedRowCount vendors or items. Without
// it, PostgreSQL keeps the plans for a small bazaar until autovacuum runs, which takes up to a minute.
func RefreshStatistics(ctx context.Context, db *database.DB, insertedRowCount int) {
	if insertedRowCount < bulkRowCount {
		return
	}
	if err := db.AnalyzeCatalog(ctx); err != nil {
		slog.WarnContext(ctx, "analyze vendors and items", "error", err)
	}
}
