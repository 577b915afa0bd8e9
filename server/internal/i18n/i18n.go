// Package i18n translates the text of documents, mail and web pages into English and German.
package i18n

import (
	"embed"
	"io/fs"
	"maps"
	"time"
	// The container image has no time zone database.
	_ "time/tzdata"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// messageFiles holds one file per area and language, named <area>.<language>.json.
//
//go:embed messages/*.json
var messageFiles embed.FS

var bundle = mustLoadBundle()

// Values fills the {{.Name}} placeholders of a message.
type Values map[string]any

// Translator renders messages and dates for one locale.
type Translator struct {
	localizer *goi18n.Localizer
	language  language.Tag
	layouts   timeLayouts
}

type timeLayouts struct{ date, time string }

var (
	germanLayouts   = timeLayouts{date: "02.01.2006", time: "15:04"}
	americanLayouts = timeLayouts{date: "Jan 2, 2006", time: "3:04 PM"}
	englishLayouts  = timeLayouts{date: "2 Jan 2006", time: "15:04"}
)

// NewTranslator returns a Translator for the first of locales whose language is supported, or else
// for English. A locale is a BCP 47 tag or the value of an Accept-Language header.
func NewTranslator(locales ...string) Translator {
	for _, locale := range locales {
		// A malformed locale yields no tags, so the next one applies.
		tags, _, _ := language.ParseAcceptLanguage(locale)
		for _, tag := range tags {
			switch base, _, region := tag.Raw(); {
			case base.String() == "de":
				return newTranslator(language.German, germanLayouts)
			case base.String() == "en" && region.String() == "US":
				return newTranslator(language.English, americanLayouts)
			case base.String() == "en":
				return newTranslator(language.English, englishLayouts)
			}
		}
	}
	return newTranslator(language.English, englishLayouts)
}

func newTranslator(tag language.Tag, layouts timeLayouts) Translator {
	return Translator{localizer: goi18n.NewLocalizer(bundle, tag.String()), language: tag, layouts: layouts}
}

// Language returns "en" or "de".
func (t Translator) Language() string {
	return t.language.String()
}

// HasMessage reports whether messageID exists.
func (t Translator) HasMessage(messageID string) bool {
	_, err := t.localizer.Localize(&goi18n.LocalizeConfig{MessageID: messageID})
	return err == nil
}

// Translate renders a message. It panics on an unknown messageID, which is a programming error.
func (t Translator) Translate(messageID string, values Values) string {
	return t.localizer.MustLocalize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: values})
}

// TranslatePlural renders the "one" or "other" form of a message, with count as {{.Count}}.
func (t Translator) TranslatePlural(messageID string, count int, values Values) string {
	data := Values{"Count": count}
	maps.Copy(data, values)
	return t.localizer.MustLocalize(&goi18n.LocalizeConfig{MessageID: messageID, PluralCount: count, TemplateData: data})
}

// FormatDate renders the date of value in its own location.
func (t Translator) FormatDate(value time.Time) string {
	return value.Format(t.layouts.date)
}

// FormatTime renders the hour and minute of value in its own location.
func (t Translator) FormatTime(value time.Time) string {
	return value.Format(t.layouts.time)
}

// FormatDateTime renders the date, hour and minute of value in its own location.
func (t Translator) FormatDateTime(value time.Time) string {
	return t.FormatDate(value) + ", " + t.FormatTime(value)
}

func mustLoadBundle() *goi18n.Bundle {
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	loaded := goi18n.NewBundle(language.English)
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(path + ": " + err.Error())
		}
	}
	return loaded
}
