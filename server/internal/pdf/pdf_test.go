package pdf_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/pdf"
	"tagtill/server/internal/pdf/pdftest"
)

var bodyStyle = pdf.Style{Size: 10}

func TestDrawTextPrintsAnyText(t *testing.T) {
	cases := map[string]struct{ input, expected string }{
		"European letters":        {"Größe Łódź Ελλάδα Київ", "Größe Łódź Ελλάδα Київ"},
		"decomposed accent":       {"Ja\u0308ckchen", "Jäckchen"},
		"character above U+FFFF":  {"Teddy 🧸", "Teddy"},
		"letters without a glyph": {"Kimono 着物", "Kimono ??"},
		"line break":              {"Rain\njacket", "Rain jacket"},
		"PDF string syntax":       {`a) Tj (b \ c`, `a) Tj (b \ c`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			document := pdf.NewDocument(pdf.A4, testCase.input)
			document.AddPage()
			document.DrawText(pdf.Text{Value: testCase.input, X: 10, Y: 20, Width: 190, Style: bodyStyle})
			content, err := document.EncodeBytes()
			require.NoError(t, err)

			actual := strings.TrimSpace(pdftest.ExtractPages(t, content)[0])

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFitTextKeepsTextOfExactlyTheWidth(t *testing.T) {
	const expected = "Rain jacket"

	actual := pdf.FitText(expected, bodyStyle, pdf.MeasureText(expected, bodyStyle))

	assert.Equal(t, expected, actual)
}

func TestFitTextCutsWiderTextWithEllipsis(t *testing.T) {
	const expected = "Rain ja…"

	actual := pdf.FitText("Rain jacket, yellow", bodyStyle, pdf.MeasureText(expected, bodyStyle))

	assert.Equal(t, expected, actual)
}

func TestWrapTextBreaksAtSpaces(t *testing.T) {
	actual := pdf.WrapText("Rain jacket with hood", bodyStyle, pdf.MeasureText("Rain jacket wi", bodyStyle), 3)

	assert.Equal(t, []string{"Rain jacket", "with hood"}, actual)
}

func TestWrapTextBreaksWordWiderThanLine(t *testing.T) {
	actual := pdf.WrapText("WWWWWWWWWW", bodyStyle, pdf.MeasureText("WWW", bodyStyle), 2)

	assert.Equal(t, []string{"WWW", "WW…"}, actual)
}
