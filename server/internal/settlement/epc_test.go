package settlement

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func TestLineBreakInANameCannotShiftEPCFields(t *testing.T) {
	actual := buildEPCPayload("Anna\r\nDE02120300000000202051", "DE89370400440532013000", 5, "Vendor 42")

	expected := "BCD\n002\n1\nSCT\n\nAnna DE02120300000000202051\nDE89370400440532013000\nEUR0.05\n\n\nVendor 42"
	assert.Equal(t, expected, actual)
}

func TestEPCPayloadWithLongTextIsValidUTF8WithinItsByteLimit(t *testing.T) {
	longText := strings.Repeat("市", 100)

	actual := buildEPCPayload(longText, strings.Repeat("9", 34), 99_999_999_999, longText)

	assert.LessOrEqual(t, len(actual), 331)
	assert.True(t, utf8.ValidString(actual))
}
