package app

import (
	"net/http"

	"tagtill/server/internal/account"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/bazaar"
	"tagtill/server/internal/bazaarcopy"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/httpapi"
	"tagtill/server/internal/label"
	"tagtill/server/internal/portal"
	"tagtill/server/internal/report"
	"tagtill/server/internal/sale"
	"tagtill/server/internal/settlement"
	"tagtill/server/internal/support"
	"tagtill/server/internal/team"
	"tagtill/server/internal/vendorportal"
)

func (a *App) newServices() httpapi.Services {
	var services httpapi.Services
	services.Accounts = account.NewService(a.DB, a.outbox, a.broker, a.config.JWTSecret, a.config.BcryptCost)
	services.Audit = audit.NewService(a.DB)
	services.BazaarCopies = bazaarcopy.NewService(a.DB, a.logger)
	services.Bazaars = bazaar.NewService(a.DB)
	services.Catalog = catalog.NewService(a.DB, a.logger)
	services.Labels = label.NewService(a.DB)
	services.Reports = report.NewService(a.DB)
	services.Sales = sale.NewService(a.DB)
	services.Settlements = settlement.NewService(a.DB)
	services.Support = support.NewService(a.DB, a.outbox, a.config.SupportEmail)
	services.Team = team.NewService(a.DB, a.outbox, a.config.PublicURL)
	services.VendorPortal = vendorportal.NewService(a.DB, a.outbox, a.config.PublicURL)
	return services
}

func (a *App) newHandler() (http.Handler, error) {
	router, err := httpapi.NewRouter(httpapi.Dependencies{
		Config:   a.config,
		Services: a.Services,
		DB:       a.DB,
		Broker:   a.broker,
		Logger:   a.logger,
	})
	if err != nil {
		return nil, err
	}
	return router, portal.AddRoutes(router, portal.Dependencies{
		VendorPortal: a.Services.VendorPortal,
		Catalog:      a.Services.Catalog,
		Labels:       a.Services.Labels,
		Settlements:  a.Services.Settlements,
		PublicURL:    a.config.PublicURL,
		Logger:       a.logger,
	})
}
