package portal

import (
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/money"
)

var maxLengthsByInput = map[string]int{
	"description": catalog.MaxDescriptionLength,
	"size":        catalog.MaxSizeLength,
	"name":        catalog.MaxNameLength,
	"phone":       catalog.MaxPhoneLength,
}

// Page holds what every template can use. Each view embeds it.
type Page struct {
	i18n.Translator
	money.Formatter
	Bazaar dbgen.Bazaar
	// HomePath is the path of the link that was opened, or "" if that link is unknown.
	HomePath string
	// FormID tells a new submission of a form from a repeated one.
	FormID uuid.UUID
	// Values fills the fields of the form.
	Values url.Values
	// FormError is the message of a refusal that concerns no single field.
	FormError string

	status         int
	pathPrefix     string
	acceptLanguage string
	location       *time.Location
	errorsByField  map[string]string
}

// Field is one input of a form.
type Field struct {
	Name, Label, Value, Error string
	// MaxLength is 0 for an input without a length limit.
	MaxLength int
}

func newPage(pathPrefix, acceptLanguage string) *Page {
	return &Page{
		Translator:     i18n.NewTranslator(acceptLanguage),
		FormID:         uuid.New(),
		Values:         url.Values{},
		status:         http.StatusOK,
		pathPrefix:     pathPrefix,
		acceptLanguage: acceptLanguage,
	}
}

// setBazaar prefers the browser's language to the bazaar's. Amounts follow the bazaar, as on its labels.
func (p *Page) setBazaar(bazaar dbgen.Bazaar, homePath string) (err error) {
	p.Bazaar, p.HomePath = bazaar, p.pathPrefix+homePath
	p.Translator = i18n.NewTranslator(p.acceptLanguage, bazaar.Locale)
	p.Formatter = money.NewFormatter(bazaar.Locale, bazaar.Currency)
	p.location, err = time.LoadLocation(bazaar.TimeZone)
	return err
}

// T translates the message "portal.<name>". namesAndValues alternates placeholder names and values.
func (p *Page) T(name string, namesAndValues ...any) string {
	values := i18n.Values{}
	for index := 0; index < len(namesAndValues); index += 2 {
		values[namesAndValues[index].(string)] = namesAndValues[index+1]
	}
	return p.Translate("portal."+name, values)
}

// GetField returns the input with this name.
func (p *Page) GetField(name string) Field {
	return Field{
		Name:      name,
		Label:     p.T("field." + name + "Label"),
		Value:     p.Values.Get(name),
		Error:     p.errorsByField[name],
		MaxLength: maxLengthsByInput[name],
	}
}

// BuildAssetURL returns a URL that changes with the assets' content.
func (p *Page) BuildAssetURL(name string) string {
	return p.pathPrefix + assetPath + "/" + name + "?v=" + assetVersion
}

// FormatLocalTime renders a date and time in the bazaar's time zone.
func (p *Page) FormatLocalTime(value time.Time) string {
	return p.FormatDateTime(value.In(p.location))
}

// FormatSaleTimes renders the start and end of the bazaar, with one date if they share it.
func (p *Page) FormatSaleTimes() string {
	startsAt, endsAt := p.Bazaar.StartsAt.In(p.location), p.Bazaar.EndsAt.In(p.location)
	if p.FormatDate(startsAt) == p.FormatDate(endsAt) {
		return p.FormatDateTime(startsAt) + " – " + p.FormatTime(endsAt)
	}
	return p.FormatDateTime(startsAt) + " – " + p.FormatDateTime(endsAt)
}

func (p *Page) formatNumber(value float64) string {
	return strings.Replace(strconv.FormatFloat(value, 'f', -1, 64), ".", money.GetDecimalMark(p.Bazaar.Locale), 1)
}
