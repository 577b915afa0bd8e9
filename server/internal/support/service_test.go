package support_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func setUpUser(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateUser("Olga")
}

func buildMessage(subject string) api.SupportMessageCreate {
	return api.SupportMessageCreate{Subject: subject, Body: "The scanner reads <b>Größe</b>.", AppVersion: "1.2.3"}
}

func sendMessage(user *apitest.Client, subject string) api.SupportMessage {
	return apitest.Decode[api.SupportMessage](user.Post("/support", buildMessage(subject)), http.StatusCreated)
}

func listMessages(user *apitest.Client, query string) api.SupportMessageList {
	return apitest.Decode[api.SupportMessageList](user.Get("/support?"+query), http.StatusOK)
}

func TestMessageIsMailedToSupportWithTheUserAsReplyTo(t *testing.T) {
	server, user := setUpUser(t)

	sendMessage(user, "Scanner")

	actual := server.WaitForMail(server.Config.SupportEmail)
	assert.Equal(t, "[Tagtill] Scanner", actual.Subject)
	assert.Equal(t, "<"+user.User.Email+">", actual.Header.Get("Reply-To"))
	assert.Contains(t, actual.Body, "The scanner reads <b>Größe</b>.")
	assert.Contains(t, actual.Body, "App version: 1.2.3")
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	server, user := setUpUser(t)

	sendMessage(user, "Hello\r\nBcc: other@example.org")

	assert.Equal(t, "[Tagtill] Hello Bcc: other@example.org", server.WaitForMail(server.Config.SupportEmail).Subject)
}

func TestRepeatedMessageIsMailedOnce(t *testing.T) {
	server, user := setUpUser(t)
	message := buildMessage("Scanner")
	message.ID = new(uuid.New())
	user.Post("/support", message).RequireStatus(http.StatusCreated)

	user.Post("/support", message).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, server.CountMail(server.Config.SupportEmail))
}

func TestListPagesThroughMessagesNewestFirst(t *testing.T) {
	_, user := setUpUser(t)
	older, newer := sendMessage(user, "Older"), sendMessage(user, "Newer")

	firstPage := listMessages(user, "limit=1")
	lastPage := listMessages(user, "limit=1&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []api.SupportMessage{newer, older}, append(firstPage.Data, lastPage.Data...))
}

func TestDeletedMessageLeavesTheList(t *testing.T) {
	_, user := setUpUser(t)

	user.Delete("/support/" + sendMessage(user, "Scanner").ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listMessages(user, "").Data)
}

func TestMessageIsHiddenFromOtherUsers(t *testing.T) {
	server, user := setUpUser(t)
	other := server.CreateUser("Ben")
	repetition := buildMessage("Other")
	repetition.ID = new(sendMessage(user, "Scanner").ID)

	assert.Empty(t, listMessages(other, "").Data)
	other.Delete("/support/" + repetition.ID.String()).RequireStatus(http.StatusNotFound)
	other.Post("/support", repetition).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIDReused)
}

func TestSubjectAndBodyHaveLengthLimits(t *testing.T) {
	_, user := setUpUser(t)
	message := api.SupportMessageCreate{Subject: strings.Repeat("ä", 200), Body: strings.Repeat("x", 10_000), AppVersion: "1"}
	user.Post("/support", message).RequireStatus(http.StatusCreated)
	message.Subject += "x"
	message.Body += "x"

	response := user.Post("/support", message)

	response.RequireFieldError("subject", api.FieldErrorCodeTooLong)
	response.RequireFieldError("body", api.FieldErrorCodeTooLong)
}

func TestUserSends200MessagesADay(t *testing.T) {
	_, user := setUpUser(t)
	for range 200 {
		sendMessage(user, "Scanner")
	}

	user.Post("/support", buildMessage("Scanner")).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
