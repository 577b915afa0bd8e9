// Package pdftest reads generated PDFs with independent programs: Poppler's pdftotext and pdftoppm, and zbarimg.
package pdftest

import (
	"bytes"
	"fmt"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tagtill/server/internal/pdf"
)

// ExtractPages returns the text of each page of document, with the text of one baseline on one line.
func ExtractPages(tb testing.TB, document []byte) []string {
	tb.Helper()
	text := runCommand(tb, document, "pdftotext", "-layout", "-enc", "UTF-8", "-", "-")
	return strings.Split(strings.TrimSuffix(text, "\f"), "\f")
}

// LocateWord returns the top left corner of the first occurrence of word, in millimeters.
func LocateWord(tb testing.TB, document []byte, word string) (x, y float64) {
	tb.Helper()
	wordPattern := regexp.MustCompile(`xMin="[^>]*>` + regexp.QuoteMeta(word) + `<`)
	element := wordPattern.FindString(runCommand(tb, document, "pdftotext", "-bbox", "-", "-"))
	_, err := fmt.Sscanf(element, `xMin="%f" yMin="%f"`, &x, &y)
	require.NoError(tb, err, "document has no word %q", word)
	return x * pdf.MillimetersPerPoint, y * pdf.MillimetersPerPoint
}

// DecodeBarcodes rasterizes document at 200 dpi and returns the content of its barcodes, in no defined order.
func DecodeBarcodes(tb testing.TB, document []byte) []string {
	tb.Helper()
	pathPrefix := filepath.Join(tb.TempDir(), "page")
	runCommand(tb, document, "pdftoppm", "-r", "200", "-gray", "-", pathPrefix)
	imagePaths, err := filepath.Glob(pathPrefix + "*")
	require.NoError(tb, err)
	return strings.Fields(runCommand(tb, nil, "zbarimg", append([]string{"--quiet", "--raw", "--nodbus"}, imagePaths...)...))
}

func runCommand(tb testing.TB, input []byte, name string, arguments ...string) string {
	tb.Helper()
	command := exec.CommandContext(tb.Context(), name, arguments...)
	command.Stdin = bytes.NewReader(input)
	var errorOutput bytes.Buffer
	command.Stderr = &errorOutput
	output, err := command.Output()
	require.NoError(tb, err, "%s: %s", name, errorOutput.String())
	return string(output)
}
