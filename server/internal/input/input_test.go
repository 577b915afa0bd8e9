package input_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/input"
)

func TestNormalizeLineReturnsOneTrimmedLineInNFC(t *testing.T) {
	for value, expected := range map[string]string{
		"  Anna \t Berg\r\n":   "Anna Berg",
		"Mu\u0308tze":          "Mütze",
		"\ufeffAnna\u200b":     "Anna",
		"Anna\u00a0\x07Berg":   "Anna Berg",
		"👨\u200d👩\u200d👧 Berg": "👨\u200d👩\u200d👧 Berg",
	} {
		assert.Equal(t, expected, input.NormalizeLine(value))
	}
}

func TestRequireEmailNormalizesAnAddress(t *testing.T) {
	actual, err := input.RequireEmail("email", " Anna.O'Neill+Basar@Example.ORG\n")

	assert.NoError(t, err)
	assert.Equal(t, "anna.o'neill+basar@example.org", actual)
}

func TestRequireEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, value := range []string{
		"", "anna", "anna@localhost", "anna@example..org", "anna@[192.0.2.1]", "Anna <anna@example.org>",
		"anna@example.org, ben@example.org", "anna@example.org\r\nBcc: ben@example.org", "anna berg@example.org",
	} {
		_, err := input.RequireEmail("email", value)

		assert.Error(t, err, value)
	}
}
