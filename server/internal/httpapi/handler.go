// Package httpapi serves the OpenAPI contract. A handler translates its request, calls one use
// case and translates the result; rules and role checks belong to the use case.
package httpapi

import (
	"context"
	"log/slog"

	"tagtill/server/api"
	"tagtill/server/internal/account"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/bazaar"
	"tagtill/server/internal/bazaarcopy"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/events"
	"tagtill/server/internal/label"
	"tagtill/server/internal/report"
	"tagtill/server/internal/sale"
	"tagtill/server/internal/settlement"
	"tagtill/server/internal/support"
	"tagtill/server/internal/team"
	"tagtill/server/internal/vendorportal"
)

// Services holds the use cases that the handlers call.
type Services struct {
	Accounts     *account.Service
	Audit        *audit.Service
	BazaarCopies *bazaarcopy.Service
	Bazaars      *bazaar.Service
	Catalog      *catalog.Service
	Labels       *label.Service
	Reports      *report.Service
	Sales        *sale.Service
	Settlements  *settlement.Service
	Support      *support.Service
	Team         *team.Service
	VendorPortal *vendorportal.Service
}

type handler struct {
	Services
	db     *database.DB
	broker *events.Broker
	logger *slog.Logger
}

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *handler) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

// GetReadiness does not check Redis, because an instance can sell without it.
func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness204Response{}, h.db.Ping(ctx)
}
