package i18n

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`{{\.\w+}}`)

func readPlaceholdersByMessageID(t *testing.T, language string) map[string][]string {
	paths, err := fs.Glob(messageFiles, "messages/*."+language+".json")
	require.NoError(t, err)
	placeholdersByID := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := goi18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			require.NotContains(t, placeholdersByID, message.ID, "%s repeats a message id", path)
			placeholders := placeholderPattern.FindAllString(message.Other, -1)
			slices.Sort(placeholders)
			placeholdersByID[message.ID] = slices.Compact(placeholders)
		}
	}
	return placeholdersByID
}

func TestGermanHasTheMessagesAndPlaceholdersOfEnglish(t *testing.T) {
	expected := readPlaceholdersByMessageID(t, "en")

	actual := readPlaceholdersByMessageID(t, "de")

	assert.Equal(t, expected, actual)
}

func TestNewTranslatorSelectsTheFirstSupportedLanguage(t *testing.T) {
	cases := []struct {
		locales  []string
		expected string
	}{
		{[]string{"de-CH"}, "de"},
		{[]string{"fr-FR"}, "en"},
		{[]string{"fr-FR,de;q=0.8,en;q=0.5"}, "de"},
		{[]string{"fr-FR", "de-DE"}, "de"},
		{[]string{"not a locale", "de"}, "de"},
		{[]string{"en-GB", "de"}, "en"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, NewTranslator(testCase.locales...).Language(), testCase.locales)
	}
}

func TestFormatDateTimeFollowsTheLocale(t *testing.T) {
	value := time.Date(2027, time.March, 6, 14, 5, 0, 0, time.UTC)
	for locale, expected := range map[string]string{
		"de-AT": "06.03.2027, 14:05",
		"en-US": "Mar 6, 2027, 2:05 PM",
		"en-GB": "6 Mar 2027, 14:05",
	} {
		assert.Equal(t, expected, NewTranslator(locale).FormatDateTime(value))
	}
}
