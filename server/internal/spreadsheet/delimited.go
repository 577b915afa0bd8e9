package spreadsheet

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"

	"tagtill/server/internal/apperror"
)

var (
	separators      = []rune{'\t', ';', ',', '|'}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// readDelimitedTable uses the separator with which the header names the most columns.
func readDelimitedTable(content []byte, columns []Column) (Table, error) {
	text, err := decodeText(content)
	if err != nil || !hasText(text) {
		return Table{}, err
	}
	var bestHeader header
	var bestSource records
	for _, separator := range separators {
		source := splitRecords(text, separator)
		var candidate header
		if candidate, err = findHeader(source, columns); candidate.score > bestHeader.score {
			bestHeader, bestSource = candidate, source
		}
	}
	if mediaType := http.DetectContentType(content); bestHeader.validate(columns) != nil &&
		!strings.HasPrefix(mediaType, "text/plain") {
		return Table{}, apperror.Unprocessable(apperror.CodeFileUnreadable,
			"file must be CSV or XLSX, received %s", mediaType)
	}
	if bestSource == nil && err != nil {
		return Table{}, err
	}
	bestHeader.hasFixedWidth = true
	return readRows(bestSource, bestHeader, columns)
}

// decodeText returns the text of UTF-8, UTF-16 with a byte order mark, or Windows-1252, with LF line ends.
func decodeText(content []byte) (string, error) {
	// DetermineEncoding examines 1,024 bytes, less the last character, so its sample starts at the
	// first non-ASCII byte and ends with an added one.
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character < utf8.RuneSelf })
	encoding, encodingName, _ := charset.DetermineEncoding(slices.Concat(sample, []byte("\n")), "text/csv")
	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil || !utf8.Valid(decoded) {
		return "", apperror.Unprocessable(apperror.CodeFileUnreadable, "file is not valid %s", encodingName)
	}
	return lineEndReplacer.Replace(strings.TrimPrefix(string(decoded), byteOrderMark)), nil
}

func splitRecords(text string, separator rune) records {
	return func(yield func(record, error) bool) {
		buffer := bufio.NewReader(nil)
		remainder := text
		for rowNumber := 1; remainder != ""; rowNumber++ {
			if line, nextLines, _ := strings.Cut(remainder, "\n"); strings.Trim(line, " \t;,|") == "" {
				remainder = nextLines
				continue
			}
			cells, byteCount := parseRecord(remainder[:min(len(remainder), maxRowBytes+1)], separator, buffer)
			if byteCount > maxRowBytes {
				yield(record{}, newFileTooLargeError("row %d must have at most %d bytes", rowNumber, maxRowBytes))
				return
			}
			if !yield(record{rowNumber: rowNumber, cells: cells}, nil) {
				return
			}
			remainder = remainder[byteCount:]
		}
	}
}

// parseRecord returns the first record of text and its length. A line with a quote that is not
// valid CSV, such as `26" bike`, is split with its quotes kept as text. LazyQuotes would instead
// read `"Lego" set` and all following rows as one cell.
func parseRecord(text string, separator rune, buffer *bufio.Reader) (cells []string, byteCount int) {
	line, nextLines, _ := strings.Cut(text, "\n")
	if strings.Contains(line, `"`) {
		buffer.Reset(strings.NewReader(text))
		reader := csv.NewReader(buffer)
		reader.Comma = separator
		// TrimLeadingSpace would also remove the tab after an empty cell.
		reader.TrimLeadingSpace = separator != '\t'
		if cells, err := reader.Read(); err == nil {
			return cells, int(reader.InputOffset())
		}
	}
	return strings.Split(line, string(separator)), len(text) - len(nextLines)
}
