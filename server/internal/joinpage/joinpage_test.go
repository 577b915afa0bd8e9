package joinpage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/joinpage"
)

func requestPage(query, language string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, "/join?"+query, nil)
	request.Header.Set("Accept-Language", language)
	recorder := httptest.NewRecorder()
	joinpage.ServePage(recorder, request)
	return recorder
}

func TestPageFollowsTheBrowsersLanguage(t *testing.T) {
	actual := requestPage("code=7K3M-Q9XD-42TB", "de-DE,de;q=0.9").Body.String()

	assert.Contains(t, actual, `<a href="tagtill://join?code=7K3M-Q9XD-42TB">In Tagtill öffnen</a>`)
}

func TestPageDoesNotRepeatAMalformedCode(t *testing.T) {
	actual := requestPage("code=Call+0123456789", "en")

	assert.Equal(t, http.StatusNotFound, actual.Code)
	assert.Contains(t, actual.Body.String(), "This link is incomplete")
	assert.NotContains(t, actual.Body.String(), "0123456789")
}
