package account_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/config"
)

func setUpUser(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t, options...)
	return server, server.CreateUser("Olga")
}

func postRegistration(server *apitest.Server, email, password string) apitest.Response {
	return server.NewClient("").Post("/auth/register", api.AccountCreate{Email: email, Password: password, DisplayName: "Anna"})
}

func postLogin(server *apitest.Server, email, password string) apitest.Response {
	return server.NewClient("").Post("/auth/login", api.Credentials{Email: email, Password: password})
}

func exhaustSignInLimit(server *apitest.Server, email string) {
	for range 10 {
		postLogin(server, email, "incorrect").RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func TestAddressIsTrimmedAndComparedWithoutCase(t *testing.T) {
	server, _ := setUpUser(t)
	postRegistration(server, " Anna@Example.org ", apitest.Password).RequireStatus(http.StatusCreated)

	actual := apitest.Decode[api.Session](postLogin(server, "ANNA@example.ORG", apitest.Password), http.StatusOK)

	assert.Equal(t, "anna@example.org", actual.User.Email)
}

func TestAddressHasOneAccount(t *testing.T) {
	server, user := setUpUser(t)

	response := postRegistration(server, strings.ToUpper(user.User.Email), apitest.Password)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeEmailDuplicate)
}

func TestPasswordIsLimitedTo72Bytes(t *testing.T) {
	server, _ := setUpUser(t)

	postRegistration(server, "anna@example.org", strings.Repeat("ä", 37)).RequireFieldError("password", api.FieldErrorCodeTooLong)
}

func TestLoginComparesBytesPastThe72nd(t *testing.T) {
	server, _ := setUpUser(t)
	password := strings.Repeat("a", 72)
	postRegistration(server, "anna@example.org", password).RequireStatus(http.StatusCreated)

	postLogin(server, "anna@example.org", password+"b").RequireProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLoginDoesNotRevealWhetherAnAddressIsKnown(t *testing.T) {
	server, user := setUpUser(t)
	expected := postLogin(server, user.User.Email, "incorrect").Body

	actual := postLogin(server, "unknown@example.org", "incorrect").Body

	assert.JSONEq(t, string(expected), string(actual))
}

func TestLogoutRevokesOnlyItsSession(t *testing.T) {
	server, user := setUpUser(t)
	otherSession := apitest.Decode[api.Session](postLogin(server, user.User.Email, apitest.Password), http.StatusOK)

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	server.NewClient(otherSession.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfter90Days(t *testing.T) {
	server, user := setUpUser(t)

	server.ExecSQL("UPDATE sessions SET expires_at = expires_at - interval '2159 hours'")
	user.Get("/me").RequireStatus(http.StatusOK)
	server.ExecSQL("UPDATE sessions SET expires_at = expires_at - interval '1 hour'")
	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestTokenNeedsTheServersSignatureAndAnExpiry(t *testing.T) {
	server, user := setUpUser(t)
	claims := jwt.RegisteredClaims{ID: user.Actor.SessionID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	signToken := func(method jwt.SigningMethod, claims jwt.Claims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, token := range map[string]string{
		"other secret": signToken(jwt.SigningMethodHS256, claims, []byte("another-secret-of-at-least-32-bytes")),
		"no signature": signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":    signToken(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, []byte(server.Config.JWTSecret)),
	} {
		assert.Equal(t, http.StatusUnauthorized, server.NewClient(token).Get("/me").Status, name)
	}
}

func TestDisplayNameIsStoredAsOneLine(t *testing.T) {
	_, user := setUpUser(t)

	user.Patch("/me", api.UserUpdate{DisplayName: " Olga\n Berg "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Olga Berg", apitest.Decode[api.User](user.Get("/me"), http.StatusOK).DisplayName)
}

func TestTenFailedSignInsBlockTheCorrectPasswordOnEveryInstance(t *testing.T) {
	server, user := setUpUser(t)
	exhaustSignInLimit(server, user.User.Email)

	response := postLogin(server.NewInstance(), user.User.Email, apitest.Password)

	actual := response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Contains(t, actual.Detail, "10 failed sign-ins in 15 minutes")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSignInLimitHoldsWhileRedisIsDown(t *testing.T) {
	server, user := setUpUser(t, func(settings *config.Config) { apitest.InsertProxy(t, &settings.RedisURL).SetDown(true) })

	exhaustSignInLimit(server, user.User.Email)

	postLogin(server, user.User.Email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestSignInLimitEndsAfter15Minutes(t *testing.T) {
	server, user := setUpUser(t)
	exhaustSignInLimit(server, user.User.Email)

	server.ExecSQL("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 minutes'")

	postLogin(server, user.User.Email, "incorrect").RequireStatus(http.StatusUnauthorized)
	postLogin(server, user.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSignInLimitDoesNotAffectOtherUsersOfTheIPAddress(t *testing.T) {
	server, user := setUpUser(t)

	exhaustSignInLimit(server, "other@example.org")

	postLogin(server, user.User.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	for trustedRange, expected := range map[config.IPRange]int{"127.0.0.1/32": http.StatusOK, "192.0.2.0/24": http.StatusTooManyRequests} {
		t.Run(string(trustedRange), func(t *testing.T) {
			server, user := setUpUser(t, func(settings *config.Config) { settings.TrustedProxies = []config.IPRange{trustedRange} })
			exhaustSignInLimit(server, user.User.Email)
			client := server.NewClient("")
			client.Header.Set("X-Forwarded-For", "203.0.113.7")

			client.Post("/auth/login", api.Credentials{Email: user.User.Email, Password: apitest.Password}).RequireStatus(expected)
		})
	}
}

func countConcurrentLogins(server *apitest.Server, email, password string, status int) int {
	var matchCount atomic.Int32
	var group sync.WaitGroup
	for range 32 {
		group.Go(func() {
			if postLogin(server, email, password).Status == status {
				matchCount.Add(1)
			}
		})
	}
	group.Wait()
	return int(matchCount.Load())
}

func TestSignInLimitHoldsForConcurrentRequests(t *testing.T) {
	server, user := setUpUser(t)

	assert.Equal(t, 10, countConcurrentLogins(server, user.User.Email, "incorrect", http.StatusUnauthorized))
}

func TestConcurrentSignInsFromOneIPAddressSucceed(t *testing.T) {
	server, user := setUpUser(t)

	assert.Equal(t, 32, countConcurrentLogins(server, user.User.Email, apitest.Password, http.StatusOK))
}
