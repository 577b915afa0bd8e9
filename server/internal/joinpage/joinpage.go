// Package joinpage serves the page that leads from an invitation mail into the app. Many mail
// clients do not make a link with the app's own URL scheme clickable.
package joinpage

import (
	_ "embed"
	"html/template"
	"net/http"

	"tagtill/server/internal/i18n"
	"tagtill/server/internal/onetimecode"
)

//go:embed page.html.tmpl
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

type pageData struct {
	i18n.Translator
	Code string
}

// ServePage renders the page. It does not look the code up, so it cannot be used to guess codes.
func ServePage(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	data := pageData{Translator: i18n.NewTranslator(r.Header.Get("Accept-Language"))}
	if code := r.URL.Query().Get("code"); onetimecode.IsWellFormed(code) {
		data.Code = code
	} else {
		w.WriteHeader(http.StatusNotFound)
	}
	// Only a disconnected client makes this fail.
	_ = pageTemplate.Execute(w, data)
}
