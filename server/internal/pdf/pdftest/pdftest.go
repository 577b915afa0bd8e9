// Package pdftest reads generated PDFs with independent programs: Poppler's pdftotext and pdftoppm, and zbarimg.
package pdftest

import (
	"bytes"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// ExtractPages returns the text of each page of document, with the text of one baseline on one line.
func ExtractPages(tb testing.TB, document []byte) []string {
	tb.Helper()
	text := runCommand(tb, document, "pdftotext", "-layout", "-enc", "UTF-8", "-", "-")
	return strings.Split(strings.TrimSuffix(text, "\f"), "\f")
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
