// Package report computes the dashboard summary and the reports. They count completed sales,
// including those in conflict, whose cash is in a drawer.
package report

import "tagtill/server/internal/database"

// Service implements the report use cases.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
