// Package portal serves the web pages: the vendor portal, and the page that leads from an
// invitation mail into the app. They work without JavaScript and without cookies.
package portal

import (
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/label"
	"tagtill/server/internal/settlement"
	"tagtill/server/internal/team"
	"tagtill/server/internal/vendorportal"
)

const (
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
	// requestsPerMinute is per IP address and instance. Each form has a lower limit of its own.
	requestsPerMinute = 3000
)

// Dependencies is the input of AddRoutes.
type Dependencies struct {
	VendorPortal *vendorportal.Service
	Catalog      *catalog.Service
	Labels       *label.Service
	Settlements  *settlement.Service
	PublicURL    string
	Logger       *slog.Logger
}

type handler struct {
	Dependencies
	// pathPrefix is the path of PublicURL, which a proxy removes from requests.
	pathPrefix string
}

// AddRoutes adds the pages to the API's router. That router keeps tokens out of logs, referrers,
// caches and search engines. No GET route changes anything, because mail scanners open links.
func AddRoutes(router chi.Router, dependencies Dependencies) error {
	publicURL, err := url.Parse(dependencies.PublicURL)
	if err != nil {
		return err
	}
	h := &handler{Dependencies: dependencies, pathPrefix: publicURL.Path}
	const (
		vendorPath       = vendorportal.RootPath + "/{token:[0-9a-f]+}"
		signUpPath       = vendorportal.SignUpPath + "/{token}"
		confirmationPath = vendorportal.ConfirmationPath + "/{token}"
	)

	pages := router.With(middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy), h.newRequestLimiter())
	pages.Get(assetPath+"/{name}", serveAsset)
	pages.Get(team.JoinPagePath, h.servePage(showJoinPage))

	pages.Get(signUpPath, h.servePage(h.showSignUp))
	pages.Post(signUpPath, h.servePage(h.submitSignUp))
	pages.Get(confirmationPath, h.servePage(h.showConfirmation))
	pages.Post(confirmationPath, h.servePage(h.submitConfirmation))

	pages.Get(vendorPath, h.serveVendorPage(h.showOverview))
	pages.Post(vendorPath, h.serveVendorPage(h.submitNewItem))
	pages.Get(vendorPath+"/items/{id}", h.serveVendorPage(h.showItem))
	pages.Post(vendorPath+"/items/{id}", h.serveVendorPage(h.submitItem))
	pages.Get(vendorPath+"/import", h.serveVendorPage(showImport))
	pages.Post(vendorPath+"/import", h.serveVendorPage(h.submitImport))
	pages.Get(vendorPath+"/import/template", h.serveVendorPage(h.downloadTemplate))
	pages.Get(vendorPath+"/labels", h.serveVendorPage(h.showLabels))
	pages.Post(vendorPath+"/labels", h.serveVendorPage(h.submitLabels))
	pages.Get(vendorPath+"/slips/{id}", h.serveVendorPage(h.downloadSlip))

	pages.Handle(vendorportal.RootPath+"/*", h.servePage(func(*request) error { return errPageNotFound }))
	return nil
}

func (h *handler) newRequestLimiter() func(http.Handler) http.Handler {
	getKey := func(r *http.Request) (string, error) { return getClientIP(r), nil }
	return httprate.LimitBy(requestsPerMinute, time.Minute, getKey, httprate.WithLimitHandler(h.servePage(func(*request) error {
		return apperror.RateLimited(time.Minute, "the limit of %d page requests per IP address in 1 minute is reached", requestsPerMinute)
	})))
}

func getClientIP(r *http.Request) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}
