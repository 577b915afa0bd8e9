package spreadsheet

import (
	"bytes"
	"cmp"

	"github.com/xuri/excelize/v2"

	"tagtill/server/internal/apperror"
)

const (
	// maxInMemoryPartBytes makes excelize keep a larger sheet or string table in a temporary file.
	maxInMemoryPartBytes = 2 << 20
	// maxSheetTextBytes bounds a sheet after its shared strings are expanded. A cell counts one byte more
	// than its text.
	maxSheetTextBytes = 10 << 20
)

// readWorkbookTable reads the one visible sheet that holds a list.
func readWorkbookTable(content []byte, columns []Column) (Table, error) {
	archive, err := extractCellParts(content)
	if err != nil {
		return Table{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(archive),
		excelize.Options{UnzipSizeLimit: MaxUnpackedBytes, UnzipXMLSizeLimit: maxInMemoryPartBytes})
	if workbook != nil {
		defer workbook.Close()
	}
	if err != nil {
		return Table{}, newWorkbookError(err)
	}

	var table Table
	var tableSheetName string
	var bestHeader header
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		source := readSheetRecords(workbook, sheetName)
		header, err := findHeader(source, columns)
		if err != nil {
			return Table{}, err
		}
		if header.score > bestHeader.score {
			bestHeader = header
		}
		if header.validate(columns) != nil {
			continue
		}
		sheetTable, err := readRows(source, header, columns)
		switch {
		case err != nil:
			return Table{}, err
		case len(sheetTable.Rows) == 0:
		case len(table.Rows) > 0:
			return Table{}, apperror.Unprocessable(apperror.CodeFileSheetAmbiguous,
				"sheets %q and %q both hold a list", tableSheetName, sheetName)
		default:
			table, tableSheetName = sheetTable, sheetName
		}
	}
	if len(table.Rows) == 0 {
		return Table{}, bestHeader.validate(columns)
	}
	return table, nil
}

func readSheetRecords(workbook *excelize.File, sheetName string) records {
	return func(yield func(record, error) bool) {
		rows, err := workbook.Rows(sheetName)
		if err != nil {
			// A chart sheet has a name and no rows.
			return
		}
		defer rows.Close()
		textBytes := 0
		for rowNumber := 1; rows.Next(); rowNumber++ {
			var cells []string
			if cells, err = rows.Columns(); err != nil {
				break
			}
			for _, cell := range cells {
				textBytes += len(cell) + 1
			}
			if textBytes > maxSheetTextBytes {
				yield(record{}, newFileTooLargeError("sheet %q must have at most %d bytes of text", sheetName, maxSheetTextBytes))
				return
			}
			if !yield(record{rowNumber: rowNumber, cells: cells}, nil) {
				return
			}
		}
		if err := cmp.Or(err, rows.Error()); err != nil {
			yield(record{}, newWorkbookError(err))
		}
	}
}

func newWorkbookError(cause error) error {
	return apperror.Unprocessable(apperror.CodeFileUnreadable, "file is not a valid XLSX workbook: %v", cause)
}
