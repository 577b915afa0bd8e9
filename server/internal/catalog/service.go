// Package catalog holds the use cases for vendors and items.
package catalog

import (
	"log/slog"

	"tagtill/server/internal/database"
)

// Service runs the use cases for vendors and items.
type Service struct {
	db     *database.DB
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(db *database.DB, logger *slog.Logger) *Service {
	return &Service{db: db, logger: logger}
}
