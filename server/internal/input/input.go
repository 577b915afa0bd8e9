// Package input normalizes text that users type. field is the API name that an error reports.
package input

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tagtill/server/internal/apperror"
)

// NormalizeLine returns value as one trimmed line in Unicode NFC, with each run of white space,
// zero-width spaces and control characters replaced by a space.
func NormalizeLine(value string) string {
	words := strings.FieldsFunc(norm.NFC.String(value), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200b' || character == '\ufeff'
	})
	return strings.Join(words, " ")
}

// RequireLine returns NormalizeLine(value). It refuses a blank value.
func RequireLine(field, value string) (string, error) {
	return RequireText(field, NormalizeLine(value))
}

// RequireText returns value without surrounding white space. It refuses a blank value.
func RequireText(field, value string) (string, error) {
	text := strings.TrimSpace(value)
	if text == "" {
		return "", apperror.Invalid(field, apperror.FieldRequired, "%s must not be blank", field)
	}
	return text, nil
}

// RequireEmail returns value trimmed and in lower case. It refuses anything but one bare address
// whose domain has a dot.
func RequireEmail(field, value string) (string, error) {
	email, err := RequireText(field, strings.ToLower(value))
	if err != nil {
		return "", err
	}
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apperror.Invalid(field, apperror.FieldInvalid, "%s must be an e-mail address", field)
	}
	return email, nil
}
