package portal

import (
	"net/http"

	"tagtill/server/internal/onetimecode"
)

type joinView struct {
	*Page
	Code string
}

// showJoinPage exists because many mail clients do not link the app's own URL scheme. It does not
// look the code up, so it cannot be used to guess codes.
func showJoinPage(r *request) error {
	view := joinView{Page: r.page}
	if code := r.URL.Query().Get("code"); onetimecode.IsWellFormed(code) {
		view.Code = code
	} else {
		r.page.status = http.StatusNotFound
	}
	return r.renderPage("join", view)
}
