package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/config"
	"tagtill/server/internal/database"
	"tagtill/server/internal/events"
)

// Dependencies is the input of NewRouter.
type Dependencies struct {
	Config   config.Config
	Services Services
	DB       *database.DB
	Broker   *events.Broker
	Logger   *slog.Logger
}

// NewRouter returns the router of the API. Routes that are added to it later share its logging,
// panic recovery, security headers, compression and timeout.
func NewRouter(dependencies Dependencies) (chi.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ExceptContentTypes([]string{"application/pdf"}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create gzip middleware: %w", err)
	}
	h := &handler{Services: dependencies.Services, db: dependencies.DB, broker: dependencies.Broker, logger: dependencies.Logger}

	router := chi.NewRouter()
	router.Use(resolveClientIP(dependencies.Config.TrustedProxies), h.logRequest, h.recoverPanic, setSecurityHeaders, setTimeout)
	router.Use(func(next http.Handler) http.Handler { return compress(next) })
	// With an empty list, go-chi/cors would allow every origin.
	if origins := dependencies.Config.CORSOrigins; len(origins) > 0 {
		router.Use(allowOrigins(origins))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperror.NotFound("no route matches the request path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperror.New(http.StatusMethodNotAllowed, apperror.CodeMethodNotAllowed, "route does not allow this method"))
	})

	router.Get("/bazaars/{bazaarId}/events", h.streamEvents)
	server := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeBindingError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	api.HandlerWithOptions(server, api.ChiServerOptions{
		// Authentication precedes validation, so that only a signed-in user's body is read.
		BaseRouter:       router.With(h.authenticate(contract), h.validateRequest(contract)),
		ErrorHandlerFunc: h.writeBindingError,
	})
	return router, nil
}

func allowOrigins(origins []string) middlewareFunc {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Date", "Retry-After"},
		MaxAge:         7200,
	})
}
