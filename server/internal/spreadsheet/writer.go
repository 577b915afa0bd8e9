// Package spreadsheet reads lists from CSV and XLSX files, and writes CSV files for Excel.
package spreadsheet

import (
	"bufio"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/language"

	"tagtill/server/internal/money"
)

// byteOrderMark makes Excel read a CSV file as UTF-8.
const byteOrderMark = "\ufeff"

var (
	// formulaPattern includes leading apostrophes, so that unescapeFormula is the exact inverse of Text.
	formulaPattern = regexp.MustCompile(`^'*[=+\-@＝＋－＠\t\r\n]`)
	// convertiblePattern matches text that Excel turns into a number or a date, such as "0042017" or "6/9".
	convertiblePattern = regexp.MustCompile(`^[\d(][\d ().,/:%eE+-]*$`)
	// plainIntegerPattern matches convertible text that Excel displays unchanged.
	plainIntegerPattern = regexp.MustCompile(`^[1-9]\d{0,8}$`)
)

// Cell is a value in a row. The zero Cell is empty.
type Cell struct {
	text      string
	isDecimal bool
}

// Text returns a cell that a spreadsheet program neither evaluates nor converts. A formula gets a leading
// apostrophe. Text that resembles a number or a date gets a leading tab, which is invisible.
func Text(value string) Cell {
	switch {
	case formulaPattern.MatchString(value):
		return Cell{text: "'" + value}
	case convertiblePattern.MatchString(value) && !plainIntegerPattern.MatchString(value):
		return Cell{text: "\t" + value}
	default:
		return Cell{text: value}
	}
}

// OptionalText is Text, or an empty cell for nil.
func OptionalText(value *string) Cell {
	if value == nil {
		return Cell{}
	}
	return Text(*value)
}

// Integer returns a numeric cell.
func Integer(value int) Cell {
	return Cell{text: strconv.Itoa(value)}
}

// Decimal returns a numeric cell with two decimals, for cents or basis points.
func Decimal(hundredths int) Cell {
	return Cell{text: money.FormatDecimal(hundredths, "."), isDecimal: true}
}

// Time returns a date and time cell in the location of value, in a format that Excel reads in every locale.
func Time(value time.Time) Cell {
	return Cell{text: value.Format(time.DateTime)}
}

func unescapeFormula(text string) string {
	if unescaped, isEscaped := strings.CutPrefix(text, "'"); isEscaped && formulaPattern.MatchString(unescaped) {
		return unescaped
	}
	return text
}

// Writer streams a CSV file that Excel opens correctly in one locale. Flush reports the first write error.
type Writer struct {
	csv         *csv.Writer
	decimalMark string
	record      []string
}

// NewWriter returns a Writer for a BCP 47 locale.
func NewWriter(output io.Writer, locale string) *Writer {
	// csv.NewWriter adopts this buffer, which keeps its first error until Flush.
	buffer := bufio.NewWriter(output)
	_, _ = buffer.WriteString(byteOrderMark)
	writer := &Writer{csv: csv.NewWriter(buffer), decimalMark: money.GetDecimalMark(locale)}
	writer.csv.UseCRLF = true
	// Switzerland and Liechtenstein have a decimal point, but the semicolon as list separator.
	region, _ := language.Make(locale).Region()
	if writer.decimalMark == "," || region.String() == "CH" || region.String() == "LI" {
		writer.csv.Comma = ';'
	}
	return writer
}

// WriteHeader writes a row of text cells.
func (w *Writer) WriteHeader(titles ...string) {
	cells := make([]Cell, len(titles))
	for index, title := range titles {
		cells[index] = Text(title)
	}
	w.WriteRow(cells...)
}

// WriteRow writes one row.
func (w *Writer) WriteRow(cells ...Cell) {
	w.record = w.record[:0]
	for _, cell := range cells {
		if cell.isDecimal {
			cell.text = strings.Replace(cell.text, ".", w.decimalMark, 1)
		}
		w.record = append(w.record, cell.text)
	}
	_ = w.csv.Write(w.record)
}

// Flush writes the buffered rows and returns the first error of any write.
func (w *Writer) Flush() error {
	w.csv.Flush()
	if err := w.csv.Error(); err != nil {
		return fmt.Errorf("write CSV: %w", err)
	}
	return nil
}
