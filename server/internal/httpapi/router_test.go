package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/config"
)

func TestUnknownRouteAndMethodAreProblems(t *testing.T) {
	user := newUser(t)

	user.Get("/unknown").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	user.Put("/me", nil).RequireProblem(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	server, _, _ := setUpBazaar(t)

	server.NewClient("").Patch("/bazaars/42", "{").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestFloodOfAnonymousRequestsIsLimitedWithoutAffectingSessions(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	anonymous := server.NewClient("")
	for range 600 {
		anonymous.Post("/auth/register", nil)
	}

	server.WaitUntil(func() bool { return anonymous.Post("/auth/register", nil).Status == http.StatusTooManyRequests })

	assert.Equal(t, api.BazaarStatusOpen, organizer.OpenBazaar(bazaar.ID).Status)
}

func TestDatabaseOutageIs503AndKeepsTheSession(t *testing.T) {
	var postgres *apitest.Proxy
	server, organizer, _ := setUpBazaar(t, func(settings *config.Config) { postgres = apitest.InsertProxy(t, &settings.DatabaseURL) })

	postgres.SetDown(true)

	// The first requests meet broken pooled connections, and the later ones fail to connect.
	for range 6 {
		organizer.Get("/me").RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	postgres.SetDown(false)
	server.WaitUntil(func() bool { return organizer.Get("/me").Status == http.StatusOK })
}

func TestInstanceWithoutDatabaseIsHealthyButNotReady(t *testing.T) {
	var postgres *apitest.Proxy
	_, organizer, _ := setUpBazaar(t, func(settings *config.Config) { postgres = apitest.InsertProxy(t, &settings.DatabaseURL) })

	postgres.SetDown(true)

	organizer.Get("/healthz").RequireStatus(http.StatusNoContent)
	organizer.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
}

func TestLargeResponseIsCompressed(t *testing.T) {
	server, organizer, _ := setUpBazaar(t)
	organizer.CreateBazaar(apitest.JSON{"vendorNotes": strings.Repeat("note ", 1000)})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/bazaars", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+organizer.Token)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.True(t, response.Uncompressed, "the transport should have decompressed the response")
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	const origin = "https://app.example.org"
	server, _, _ := setUpBazaar(t)
	getAllowedOrigin := func(configuredOrigins ...string) string {
		client := server.NewInstance(func(settings *config.Config) { settings.CORSOrigins = configuredOrigins }).NewClient("")
		client.Header.Set("Origin", origin)
		return client.Get("/me").Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, origin, getAllowedOrigin(origin))
	assert.Empty(t, getAllowedOrigin("https://other.example.org"))
	assert.Empty(t, getAllowedOrigin())
}

func TestLogHoldsNoSecret(t *testing.T) {
	const iban, portalToken = "DE89370400440532013000", "secret-portal-token"
	server, organizer, bazaar := setUpBazaar(t)
	anonymous := server.NewClient("")
	invitationCode := *organizer.InviteMember(bazaar.ID, "carl@example.org", api.RoleCashier).InvitationCode
	anonymous.Get("/join?code=" + invitationCode)
	anonymous.Get("/portal/" + portalToken + "/unknown")
	server.CreateUser("Carl").Post("/invitations/accept", apitest.JSON{"code": invitationCode})
	organizer.Post(apitest.BuildPath(bazaar.ID, "vendors"), apitest.JSON{"id": uuid.New(), "name": "Vera", "iban": iban})
	organizer.Post(apitest.BuildPath(bazaar.ID, "vendors"), apitest.JSON{"iban": iban})
	anonymous.Post("/auth/login", apitest.JSON{"password": apitest.Password})
	anonymous.Post("/auth/password-reset", apitest.JSON{"email": organizer.User.Email})
	resetCode := server.WaitForMail(organizer.User.Email).FindCode()
	anonymous.Post("/auth/password-reset/confirm", apitest.JSON{"email": organizer.User.Email, "code": resetCode, "password": apitest.Password})

	server.WaitUntil(func() bool { return strings.Contains(server.ReadLog(), `"route":"/auth/password-reset/confirm"`) })

	for _, secret := range []string{apitest.Password, organizer.Token, invitationCode, resetCode, portalToken, iban} {
		assert.NotContains(t, server.ReadLog(), secret)
	}
}
