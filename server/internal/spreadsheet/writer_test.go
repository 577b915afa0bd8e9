package spreadsheet_test

import (
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/spreadsheet"
)

func writeRow(t *testing.T, locale string, cells ...spreadsheet.Cell) string {
	t.Helper()
	var output strings.Builder
	writer := spreadsheet.NewWriter(&output, locale)
	writer.WriteRow(cells...)
	require.NoError(t, writer.Flush())
	return output.String()
}

func TestWriterUsesSeparatorAndDecimalMarkOfLocale(t *testing.T) {
	cases := map[string]string{
		"en-US": "\ufeff42,Müller,-1200.50,2027-03-13 10:47:00\r\n",
		"de":    "\ufeff42;Müller;-1200,50;2027-03-13 10:47:00\r\n",
		"de-AT": "\ufeff42;Müller;-1200,50;2027-03-13 10:47:00\r\n",
		"en-DE": "\ufeff42;Müller;-1200,50;2027-03-13 10:47:00\r\n",
		"de-CH": "\ufeff42;Müller;-1200.50;2027-03-13 10:47:00\r\n",
	}
	for locale, expected := range cases {
		t.Run(locale, func(t *testing.T) {
			actual := writeRow(t, locale, spreadsheet.Integer(42), spreadsheet.Text("Müller"), spreadsheet.Decimal(-120050),
				spreadsheet.Time(time.Date(2027, 3, 13, 10, 47, 0, 0, time.UTC)))

			assert.Equal(t, expected, actual)
		})
	}
}

func TestTextIsNeitherEvaluatedNorConverted(t *testing.T) {
	cases := map[string]string{
		"=1+1":           "'=1+1",
		"+49 30 5550107": "'+49 30 5550107",
		"-2+3":           "'-2+3",
		"@SUM(A1)":       "'@SUM(A1)",
		"0042017":        "\"\t0042017\"",
		"6/9":            "\"\t6/9\"",
		"491515550107":   "\"\t491515550107\"",
		"104":            "104",
		"3 books":        "3 books",
	}
	for input, expected := range cases {
		t.Run(input, func(t *testing.T) {
			actual := writeRow(t, "en-US", spreadsheet.Text(input))

			assert.Equal(t, "\ufeff"+expected+"\r\n", actual)
		})
	}
}

func TestFlushReportsWriteError(t *testing.T) {
	pipeReader, pipeWriter := io.Pipe()
	require.NoError(t, pipeReader.Close())
	writer := spreadsheet.NewWriter(pipeWriter, "en-US")
	writer.WriteHeader(strings.Repeat("x", 10_000))

	actual := writer.Flush()

	assert.ErrorIs(t, actual, io.ErrClosedPipe)
}
