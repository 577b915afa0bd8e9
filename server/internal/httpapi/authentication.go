package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/httprate"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
)

// anonymousWritesPerMinute is per IP address and instance. It is far above the sign-ins of 32
// registers that share one address.
const anonymousWritesPerMinute = 600

type actorKey struct{}

// getActor returns the signed-in user, or the zero Actor in an operation without authentication.
func getActor(ctx context.Context) authz.Actor {
	actor, _ := ctx.Value(actorKey{}).(authz.Actor)
	return actor
}

// authenticate requires a session unless the contract gives the operation an empty security list.
func (h *handler) authenticate(contract *openapi3.T) middlewareFunc {
	limitAnonymousWrites := h.newAnonymousWriteLimiter()
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			switch security := findRoute(contract, r).Operation.Security; {
			case security == nil || len(*security) > 0:
				h.requireSession(next).ServeHTTP(w, r)
			case r.Method == http.MethodPost:
				limitAnonymousWrites(next).ServeHTTP(w, r)
			default:
				next.ServeHTTP(w, r)
			}
		})
	}
}

func (h *handler) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			h.writeError(w, r, apperror.Unauthenticated("Authorization header must hold a bearer token"))
			return
		}
		actor, err := h.Accounts.Authenticate(r.Context(), token)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorKey{}, actor)))
	})
}

func (h *handler) newAnonymousWriteLimiter() middlewareFunc {
	getKey := func(r *http.Request) (string, error) { return getClientIP(r.Context()), nil }
	return httprate.LimitBy(anonymousWritesPerMinute, time.Minute, getKey,
		httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
			h.writeError(w, r, apperror.RateLimited(time.Minute,
				"the limit of %d anonymous requests per IP address in 1 minute is reached", anonymousWritesPerMinute))
		}))
}
