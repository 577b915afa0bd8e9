package spreadsheet_test

import (
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/spreadsheet"
)

var columns = []spreadsheet.Column{
	{Name: "description", IsRequired: true, TitlePatterns: spreadsheet.CompileTitlePatterns(`description`, `item`)},
	{Name: "size", TitlePatterns: spreadsheet.CompileTitlePatterns(`size|grosse`)},
	{Name: "price", IsRequired: true, TitlePatterns: spreadsheet.CompileTitlePatterns(`price`)},
}

func readTable(t *testing.T, content string) spreadsheet.Table {
	t.Helper()
	table, err := spreadsheet.ReadTable([]byte(content), columns)
	require.NoError(t, err)
	return table
}

// listRows returns each row as "description|size|price".
func listRows(table spreadsheet.Table) []string {
	var rows []string
	for _, row := range table.Rows {
		rows = append(rows, row.GetCell("description")+"|"+row.GetCell("size")+"|"+row.GetCell("price"))
	}
	return rows
}

func readErrorCode(content string) apperror.Code {
	_, err := spreadsheet.ReadTable([]byte(content), columns)
	return apperror.GetCode(err)
}

func measureAllocatedBytes(run func()) int {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	run()
	runtime.ReadMemStats(&after)
	return int(after.TotalAlloc - before.TotalAlloc)
}

func TestReadTableReturnsSameRowsForEveryFormat(t *testing.T) {
	cases := map[string]string{
		"commas":                 "description,size,price\nMütze,,4\nHose,104,3 €",
		"semicolons and CRLF":    "description;size;price\r\nMütze;;4\r\nHose;104;3 €\r\n",
		"tabs and CR":            "description\tsize\tprice\rMütze\t\t4\r\"Hose\"\t104\t3 €\r",
		"Markdown table":         "```\n| description | size | price |\n|---|---|---|\n| Mütze | | 4 |\n| Hose | 104 | 3 € |\n```",
		"UTF-8 byte order mark":  "\ufeff\"description\",size,price\nMütze,,4\nHose,104,3 €\n",
		"Windows-1252":           "description;Gr\xf6\xdfe;price\nM\xfctze;;4\nHose;104;3 \x80\n",
		"umlaut after 1 KiB":     "description;size;price\n" + strings.Repeat(";;\n", 400) + "Mütze;;4\nHose;104;3 €\n",
		"quotes after spaces":    "description, size, price\n\"Mütze\", \"\", \"4\"\n Hose , 104, 3 €\n",
		"separator line":         "sep=;\ndescription;size;price\nMütze;;4\nHose;104;3 €\n",
		"title above the header": "Price\nSpring sale, hall 2\n\ndescription;size;price\nMütze;;4\nHose;104;3 €\n",
		"other order and case":   "PRICE (€);Brand;GRÖSSE;Item:\n4;x;;Mütze\n3 €;y;104;Hose\n",
		"repeated header":        "description;size;price\nMütze;;4\ndescription;size;price\nHose;104;3 €\n",
		"rows of other lengths":  "description;price;size\nMütze;4\nHose;3 €;104;;\n",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			actual := listRows(readTable(t, content))

			assert.Equal(t, []string{"Mütze||4", "Hose|104|3 €"}, actual)
		})
	}
}

func TestReadTableDecodesUTF8WhoseOnlyNonASCIICharacterIsLast(t *testing.T) {
	actual := listRows(readTable(t, "description;price\nCoat;4,50 €"))

	assert.Equal(t, []string{"Coat||4,50 €"}, actual)
}

func TestReadTableKeepsStrayQuotesAsText(t *testing.T) {
	actual := listRows(readTable(t, "description;price\n26\" bike;1\n\"Lego\" set;2\n\"Hat;3\n\"a;b\";4\n"))

	assert.Equal(t, []string{`26" bike||1`, `"Lego" set||2`, `"Hat||3`, `a;b||4`}, actual)
}

func TestReadTableNumbersRowsLikeSpreadsheetProgram(t *testing.T) {
	rows := readTable(t, "Title\n\ndescription;price\n\"two\nlines\";1\n;\nHat;2\n").Rows

	assert.Equal(t, []int{4, 6}, []int{rows[0].Number, rows[1].Number})
}

func TestReadTableReportsCellPastHeader(t *testing.T) {
	actual := readTable(t, "description,price\nHat,4,50\n").Rows[0].ExtraCell

	assert.Equal(t, "50", actual)
}

func TestReadTablePrefersMostSpecificTitle(t *testing.T) {
	actual := readTable(t, "Item;Description;Price;;Brand\n1;Hat;4;;x\n")

	assert.Equal(t, []string{"Hat||4"}, listRows(actual))
	assert.Equal(t, []string{"Item", "Brand"}, actual.IgnoredTitles)
}

func TestReadTableNamesCauseOfUnusableFile(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected apperror.Code
	}{
		"empty file":        {"", apperror.CodeFileHasNoRows},
		"header only":       {"description;price\n;\n", apperror.CodeFileHasNoRows},
		"no header":         {"Hat;4\nCoat;5\n", apperror.CodeFileHeaderMissing},
		"no price column":   {"description;size\nHat;4\n", apperror.CodeFileColumnMissing},
		"prices in cents":   {"description;price (cents)\nHat;450\n", apperror.CodeFileColumnMissing},
		"two price columns": {"description;price (new);price (now)\nHat;9;4\n", apperror.CodeFileColumnAmbiguous},
		"two encodings":     {"description;price\n" + strings.Repeat("Mütze;4\n", 200) + "M\xfctze;4", apperror.CodeFileUnreadable},
		"PDF":               {"%PDF-1.7\n1 0 obj\n/Size 4\n", apperror.CodeFileUnreadable},
		"PNG":               {"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", apperror.CodeFileUnreadable},
		"Excel 97 workbook": {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", apperror.CodeFileUnreadable},
		"truncated XLSX":    {"PK\x03\x04\x14\x00", apperror.CodeFileUnreadable},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readErrorCode(testCase.content))
		})
	}
}

func TestReadTableAcceptsMaxRowCount(t *testing.T) {
	actual := readTable(t, "description;price\n"+strings.Repeat("a;1\n", spreadsheet.MaxRowCount))

	assert.Equal(t, spreadsheet.MaxRowCount, len(actual.Rows))
}

func TestReadTableRefusesOversizedTextWithBoundedAllocation(t *testing.T) {
	const header = "description;price\n"
	cases := map[string]struct {
		content  string
		expected apperror.Code
	}{
		"one byte too many":     {strings.Repeat("a", spreadsheet.MaxFileBytes+1), apperror.CodeFileTooLarge},
		"one row too many":      {header + strings.Repeat("a;1\n", spreadsheet.MaxRowCount+1), apperror.CodeFileHasTooManyRows},
		"a million rows":        {header + strings.Repeat("a;1\n", 1_000_000), apperror.CodeFileHasTooManyRows},
		"millions of columns":   {header + "a" + strings.Repeat(";", 5_000_000), apperror.CodeFileTooLarge},
		"one line of 5 million": {strings.Repeat("a", 5_000_000), apperror.CodeFileTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			var actual apperror.Code

			allocatedBytes := measureAllocatedBytes(func() { actual = readErrorCode(testCase.content) })

			assert.Equal(t, testCase.expected, actual)
			assert.Less(t, allocatedBytes, 100<<20)
		})
	}
}

func FuzzTextSurvivesWriteAndRead(f *testing.F) {
	for _, seed := range []string{"=1+1", "'=1+1", "''+", "'tis", "0042", "6/9", `26" bike`, "a;b,c\td|e", "two\nlines", "ü"} {
		f.Add(seed, true)
		f.Add(seed, false)
	}
	f.Fuzz(func(t *testing.T, text string, isGerman bool) {
		expected := strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(text[:min(len(text), 1000)], ""), "\r", ""))
		var file strings.Builder
		writer := spreadsheet.NewWriter(&file, map[bool]string{true: "de", false: "en"}[isGerman])
		writer.WriteHeader("description", "price")
		writer.WriteRow(spreadsheet.Text(expected), spreadsheet.Decimal(450))
		require.NoError(t, writer.Flush())

		actual := readTable(t, file.String()).Rows[0].GetCell("description")

		assert.Equal(t, expected, actual)
	})
}
