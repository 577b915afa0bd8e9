package spreadsheet

import (
	"bytes"
	"iter"
	"slices"
	"strings"
	"unicode"

	"tagtill/server/internal/apperror"
)

// The limits of a file.
const (
	MaxFileBytes     = 5 << 20
	MaxUnpackedBytes = 50 << 20
	MaxRowCount      = 50_000

	maxRowBytes = 64 << 10
)

// Table is a list whose columns were recognized by their titles.
type Table struct {
	Rows []Row
	// IgnoredTitles are the header's cells that name no Column.
	IgnoredTitles []string
}

// Row is a row below the header.
type Row struct {
	// Number is the row number that a spreadsheet program shows, from 1.
	Number int
	// ExtraCell is the first text past the header's last cell in a CSV file. It shows that a
	// separator in an unquoted cell, as in 4,50, has shifted the row.
	ExtraCell string
	columns   []Column
	cells     []string
}

// GetCell returns the trimmed text in a column, or "" if the file lacks that column.
func (r Row) GetCell(columnName string) string {
	return r.cells[slices.IndexFunc(r.columns, func(column Column) bool { return column.Name == columnName })]
}

// record is a row of a file. Its cells are valid until the next record is read.
type record struct {
	rowNumber int
	cells     []string
}

// records can be iterated repeatedly.
type records = iter.Seq2[record, error]

// ReadTable reads an XLSX file, or text whose cells are separated by tabs, semicolons, commas or
// vertical bars. It skips rows above the header, repeated headers, and rows with no letter or digit
// in columns. Every error is an apperror whose code names the cause.
func ReadTable(content []byte, columns []Column) (Table, error) {
	if len(content) > MaxFileBytes {
		return Table{}, newFileTooLargeError("file must have at most %d bytes, received %d", MaxFileBytes, len(content))
	}
	read := readDelimitedTable
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		read = readWorkbookTable
	}
	table, err := read(content, columns)
	if err == nil && len(table.Rows) == 0 {
		err = apperror.Unprocessable(apperror.CodeFileHasNoRows, "file has no row below a header")
	}
	return table, err
}

func readRows(source records, header header, columns []Column) (Table, error) {
	if err := header.validate(columns); err != nil {
		return Table{}, err
	}
	table := Table{IgnoredTitles: header.listIgnoredTitles()}
	for record, err := range source {
		if err != nil {
			return Table{}, err
		}
		if record.rowNumber <= header.rowNumber || !header.hasData(record) {
			continue
		}
		if len(table.Rows) == MaxRowCount {
			return Table{}, newTooManyRowsError()
		}
		table.Rows = append(table.Rows, header.buildRow(record, columns))
	}
	return table, nil
}

// hasData reports whether a recognized column of record has a letter or digit other than its title.
func (h header) hasData(record record) bool {
	return slices.ContainsFunc(h.matches, func(match columnMatch) bool {
		cell := match.getCell(record.cells)
		return strings.ContainsFunc(cell, isLetterOrDigit) && cell != match.getCell(h.titles)
	})
}

func (h header) buildRow(record record, columns []Column) Row {
	row := Row{Number: record.rowNumber, columns: columns, cells: make([]string, len(columns))}
	for columnIndex, match := range h.matches {
		row.cells[columnIndex] = unescapeFormula(match.getCell(record.cells))
	}
	if h.hasFixedWidth && len(record.cells) > len(h.titles) {
		extraCells := record.cells[len(h.titles):]
		if index := slices.IndexFunc(extraCells, hasText); index >= 0 {
			row.ExtraCell = strings.TrimSpace(extraCells[index])
		}
	}
	return row
}

func hasText(cell string) bool {
	return strings.TrimSpace(cell) != ""
}

func isLetterOrDigit(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}

func newFileTooLargeError(format string, arguments ...any) error {
	return apperror.Unprocessable(apperror.CodeFileTooLarge, format, arguments...)
}

func newTooManyRowsError() error {
	return apperror.Unprocessable(apperror.CodeFileHasTooManyRows, "file must have at most %d rows", MaxRowCount)
}
