package portal

import (
	"embed"
	"fmt"
	"hash/crc32"
	"html/template"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"

	"tagtill/server/internal/pdf"
	"tagtill/server/internal/vendorportal"
)

const assetPath = vendorportal.RootPath + "/assets"

type asset struct {
	contentType string
	content     []byte
}

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed assets/base.css
	baseStyles []byte
	//go:embed assets/components.css
	componentStyles []byte
	//go:embed assets/forms.css
	formStyles []byte
	//go:embed assets/icon.svg
	icon []byte

	stylesheet   = slices.Concat(baseStyles, componentStyles, formStyles)
	assetVersion = fmt.Sprintf("%x", crc32.ChecksumIEEE(slices.Concat(stylesheet, icon)))
	assetsByName = map[string]asset{
		"portal.css":        {"text/css; charset=utf-8", stylesheet},
		"icon.svg":          {"image/svg+xml", icon},
		"inter-regular.ttf": {"font/ttf", pdf.RegularFont},
		"inter-bold.ttf":    {"font/ttf", pdf.BoldFont},
	}

	templatesByName = mustParseTemplates("confirmation", "error", "import", "item", "join", "labels", "overview", "sign-up")
)

func serveAsset(w http.ResponseWriter, r *http.Request) {
	file, isKnown := assetsByName[chi.URLParam(r, "name")]
	if !isKnown {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Content-Type", file.contentType)
	w.Header().Set("Cache-Control", "public, max-age=2592000")
	_, _ = w.Write(file.content)
}

func mustParseTemplates(pageNames ...string) map[string]*template.Template {
	templates := make(map[string]*template.Template, len(pageNames))
	for _, name := range pageNames {
		templates[name] = template.Must(template.ParseFS(templateFiles,
			"templates/layout.html", "templates/partials.html", "templates/icons.html", "templates/"+name+".html"))
	}
	return templates
}
