package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

const newPassword = "a new password"

func postResetRequest(server *apitest.Server, email string) apitest.Response {
	return server.NewClient("").Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func requestResetCode(server *apitest.Server, user *apitest.Client) string {
	postResetRequest(server, user.User.Email).RequireStatus(http.StatusNoContent)
	return server.WaitForMail(user.User.Email).FindCode()
}

func postResetConfirmation(server *apitest.Server, user *apitest.Client, code string) apitest.Response {
	body := api.PasswordResetConfirmation{Email: user.User.Email, Code: code, Password: newPassword}
	return server.NewClient("").Post("/auth/password-reset/confirm", body)
}

func TestResetReplacesThePassword(t *testing.T) {
	server, user := setUpUser(t)

	postResetConfirmation(server, user, requestResetCode(server, user)).RequireStatus(http.StatusNoContent)

	postLogin(server, user.User.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	postLogin(server, user.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetRevokesAllSessions(t *testing.T) {
	server, user := setUpUser(t)

	postResetConfirmation(server, user, requestResetCode(server, user)).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestResetCodeWorksOnce(t *testing.T) {
	server, user := setUpUser(t)
	code := requestResetCode(server, user)
	postResetConfirmation(server, user, code).RequireStatus(http.StatusNoContent)

	postResetConfirmation(server, user, code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	server, user := setUpUser(t)
	code := requestResetCode(server, user)

	server.ExecSQL("UPDATE password_resets SET expires_at = expires_at - interval '1 hour'")

	postResetConfirmation(server, user, code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestResetCodeDoesNotWorkForAnotherAccount(t *testing.T) {
	server, user := setUpUser(t)

	response := postResetConfirmation(server, server.CreateUser("Ben"), requestResetCode(server, user))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestTenIncorrectResetCodesBlockTheCorrectOne(t *testing.T) {
	server, user := setUpUser(t)
	code := requestResetCode(server, user)
	for range 10 {
		postResetConfirmation(server, user, "incorrect").RequireStatus(http.StatusUnprocessableEntity)
	}

	postResetConfirmation(server, user, code).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestResetForAnUnknownAddressSucceedsWithoutMail(t *testing.T) {
	server, _ := setUpUser(t)

	postResetRequest(server, "unknown@example.org").RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountMail("unknown@example.org"))
}

func TestSixthResetInAnHourIsRefusedForKnownAndUnknownAddresses(t *testing.T) {
	server, user := setUpUser(t)

	for _, email := range []string{user.User.Email, "unknown@example.org"} {
		for range 5 {
			postResetRequest(server, email).RequireStatus(http.StatusNoContent)
		}
		postResetRequest(server, email).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	}
}

func TestResetMailIsInTheRequestedLanguage(t *testing.T) {
	server, user := setUpUser(t)

	server.NewClient("").Post("/auth/password-reset", api.PasswordResetRequest{Email: user.User.Email, Locale: new("de-AT")})

	assert.Equal(t, "Dein Tagtill-Passwort zurücksetzen", server.WaitForMail(user.User.Email).Subject)
}
