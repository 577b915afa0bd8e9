package catalog

import (
	"context"
	"log/slog"

	"tagtill/server/internal/database"
)

// bulkRowCount is the number of new rows from which query plans can become outdated.
const bulkRowCount = 1000

// RefreshStatistics follows a transaction that inserted insertedRowCount vendors or items. Without
// it, PostgreSQL keeps the plans for a small bazaar until autovacuum runs, which takes up to a minute.
func RefreshStatistics(ctx context.Context, db *database.DB, logger *slog.Logger, insertedRowCount int) {
	if insertedRowCount < bulkRowCount {
		return
	}
	if err := db.AnalyzeCatalog(ctx); err != nil {
		logger.WarnContext(ctx, "analyze vendors and items", "error", err)
	}
}
