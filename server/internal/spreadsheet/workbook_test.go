package spreadsheet_test

import (
	"archive/zip"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/spreadsheet"
)

const (
	firstSheetName    = "Sheet1"
	firstSheetPart    = "xl/worksheets/sheet1.xml"
	sharedStringsPart = "xl/sharedStrings.xml"
	// headerRowXML refers to the shared strings of listRowValues.
	headerRowXML = `<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>`
)

var listRowValues = [][]any{{"Description", "Price"}, {"Hat", 4.5}}

func fillSheet(tb testing.TB, workbook *excelize.File, sheetName string, rows [][]any) {
	tb.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(tb, err)
	for index, row := range rows {
		require.NoError(tb, workbook.SetSheetRow(sheetName, fmt.Sprint("A", index+1), &row))
	}
}

func newWorkbook(tb testing.TB, rows [][]any) *excelize.File {
	tb.Helper()
	workbook := excelize.NewFile()
	fillSheet(tb, workbook, firstSheetName, rows)
	return workbook
}

func encodeWorkbook(tb testing.TB, workbook *excelize.File) string {
	tb.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(tb, err)
	return buffer.String()
}

func replacePart(tb testing.TB, archive, partName, content string) string {
	tb.Helper()
	source, err := zip.NewReader(strings.NewReader(archive), int64(len(archive)))
	require.NoError(tb, err)
	var output strings.Builder
	target := zip.NewWriter(&output)
	for _, part := range source.File {
		if part.Name != partName {
			require.NoError(tb, target.Copy(part))
		}
	}
	part, err := target.Create(partName)
	require.NoError(tb, err)
	_, err = io.WriteString(part, content)
	require.NoError(tb, err)
	require.NoError(tb, target.Close())
	return output.String()
}

func buildSheetXML(rowsXML string) string {
	return "<worksheet><sheetData>" + headerRowXML + rowsXML + "</sheetData></worksheet>"
}

func TestReadTableReadsWorkbook(t *testing.T) {
	workbook := newWorkbook(t, [][]any{{"Spring sale"}, {}, {"Description", "Größe", "Price"}, {"Mütze", 104, 4.5, "note"}})

	actual := readTable(t, encodeWorkbook(t, workbook))

	assert.Equal(t, []string{"Mütze|104|4.5"}, listRows(actual))
	assert.Equal(t, 4, actual.Rows[0].Number)
	assert.Empty(t, actual.Rows[0].ExtraCell)
}

func TestReadTableReadsValueOfRoundedNumberFormat(t *testing.T) {
	workbook := newWorkbook(t, [][]any{{"Description", "Price"}, {"Bike", 1200.5}})
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new(`#,##0 "€"`)})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(firstSheetName, "B2", "B2", styleID))

	actual := listRows(readTable(t, encodeWorkbook(t, workbook)))

	assert.Equal(t, []string{"Bike||1200.5"}, actual)
}

func TestReadTableRemovesFloatingPointError(t *testing.T) {
	sheet := buildSheetXML(`<row><c t="s"><v>2</v></c><c><v>4.0999999999999996</v></c></row>`)
	content := replacePart(t, encodeWorkbook(t, newWorkbook(t, listRowValues)), firstSheetPart, sheet)

	actual := listRows(readTable(t, content))

	assert.Equal(t, []string{"Hat||4.1"}, actual)
}

func TestReadTableFindsListOnLaterSheet(t *testing.T) {
	workbook := newWorkbook(t, [][]any{{"Instructions"}, {"Price", "in steps of 0.50"}})
	fillSheet(t, workbook, "Items", listRowValues)

	actual := listRows(readTable(t, encodeWorkbook(t, workbook)))

	assert.Equal(t, []string{"Hat||4.5"}, actual)
}

func TestReadTableRefusesListsOnSeveralSheets(t *testing.T) {
	workbook := newWorkbook(t, listRowValues)
	fillSheet(t, workbook, "More", listRowValues)

	assert.Equal(t, apperror.CodeFileSheetAmbiguous, readErrorCode(encodeWorkbook(t, workbook)))
}

func TestReadTableIgnoresHiddenSheet(t *testing.T) {
	workbook := newWorkbook(t, listRowValues)
	fillSheet(t, workbook, "Last year", listRowValues)
	require.NoError(t, workbook.SetSheetVisible("Last year", false))

	assert.Len(t, readTable(t, encodeWorkbook(t, workbook)).Rows, 1)
}

func TestReadTableRefusesTruncatedSheet(t *testing.T) {
	sheet := "<worksheet><sheetData>" + headerRowXML + "<row><c><v>1</v></c><c><v>4</v></c></row><row><c"
	content := replacePart(t, encodeWorkbook(t, newWorkbook(t, listRowValues)), firstSheetPart, sheet)

	assert.Equal(t, apperror.CodeFileUnreadable, readErrorCode(content))
}

func TestReadTableRefusesOversizedWorkbookWithBoundedAllocation(t *testing.T) {
	cases := map[string]struct{ partName, content string }{
		"over 50 MiB":         {"xl/media/image1.png", strings.Repeat("0", spreadsheet.MaxUnpackedBytes)},
		"cells in one row":    {firstSheetPart, buildSheetXML("<row>" + strings.Repeat("<c><v>1</v></c>", 500_000) + "</row>")},
		"text in one cell":    {firstSheetPart, buildSheetXML("<row><c><v>" + strings.Repeat("1", 10<<20) + "</v></c></row>")},
		"nested elements":     {firstSheetPart, buildSheetXML(strings.Repeat("<a>", 3_000_000))},
		"runs in one text":    {sharedStringsPart, "<sst><si>" + strings.Repeat("<r/>", 2_000_000) + "</si></sst>"},
		"sheets in the index": {"xl/workbook.xml", "<workbook><sheets>" + strings.Repeat("<sheet/>", 1_000_000)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			content := replacePart(t, encodeWorkbook(t, newWorkbook(t, listRowValues)), testCase.partName, testCase.content)
			var actual apperror.Code

			allocatedBytes := measureAllocatedBytes(func() { actual = readErrorCode(content) })

			assert.Equal(t, apperror.CodeFileTooLarge, actual)
			assert.Less(t, allocatedBytes, 10<<20)
		})
	}
}

func TestReadTableRefusesSheetPastRowLimitBeforeItsEnd(t *testing.T) {
	sheet := buildSheetXML(strings.Repeat("<row><c><v>1</v></c></row>", spreadsheet.MaxRowCount+100) + "<malformed")
	content := replacePart(t, encodeWorkbook(t, newWorkbook(t, listRowValues)), firstSheetPart, sheet)

	assert.Equal(t, apperror.CodeFileHasTooManyRows, readErrorCode(content))
}

func TestReadTableDoesNotLoadStyles(t *testing.T) {
	styles := "<styleSheet><cellXfs>" + strings.Repeat("<xf/>", 2_000_000) + "</cellXfs></styleSheet>"
	content := replacePart(t, encodeWorkbook(t, newWorkbook(t, listRowValues)), "xl/styles.xml", styles)

	allocatedBytes := measureAllocatedBytes(func() { readTable(t, content) })

	assert.Less(t, allocatedBytes, 10<<20)
}

func FuzzReadSheet(f *testing.F) {
	archive := encodeWorkbook(f, newWorkbook(f, listRowValues))
	f.Add(`<row r="3"><c r="A3" t="s" s="1"><v>2</v></c><c r="B3"><f>1+1</f><v>2</v></c></row>`)
	f.Add(`<row><c t="inlineStr"><is><t>Hat</t></is></c><c t="d"><v>2027-03-13T00:00:00Z</v></c></row>`)
	f.Add(`<row r="-1"><c r="XFE1" t="s"><v>99</v></c></row>`)
	f.Fuzz(func(t *testing.T, rowsXML string) {
		content := replacePart(t, archive, firstSheetPart, buildSheetXML(rowsXML))

		_, err := spreadsheet.ReadTable([]byte(content), columns)

		assert.True(t, err == nil || apperror.GetCode(err) != "", err)
	})
}
