package catalog_test

import (
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func readSample(tb testing.TB, fileName string) string {
	tb.Helper()
	content, err := os.ReadFile("testdata/" + fileName)
	require.NoError(tb, err)
	return string(content)
}

// postImport imports "items" or "vendors" with a new importId.
func (f fixture) postImport(resource, content, query string) apitest.Response {
	return f.Post(f.buildPath(resource, "import?importId="+uuid.NewString()+"&"+query), []byte(content))
}

func (f fixture) importFile(resource, content, query string) api.ImportResult {
	return apitest.Decode[api.ImportResult](f.postImport(resource, content, query), http.StatusOK)
}

func (f fixture) importVendorItems(content, query string) api.ImportResult {
	return f.importFile("items", content, "vendorId="+f.vendor.ID.String()+"&"+query)
}

// describeItems returns the stored items as "code|description|size|priceCents", in code order.
func (f fixture) describeItems() []string {
	var descriptions []string
	for _, item := range f.ListItems(f.bazaar.ID, "").Data {
		descriptions = append(descriptions, fmt.Sprintf("%s|%s|%s|%d", item.Code, item.Description, getOrZero(item.Size), item.PriceCents))
	}
	slices.Sort(descriptions)
	return descriptions
}

// describeErrors returns each invalid row as "rowNumber|errorCode|errorValue".
func describeErrors(rows []api.ImportRow) []string {
	var descriptions []string
	for _, row := range rows {
		if row.ErrorCode != nil {
			descriptions = append(descriptions, fmt.Sprintf("%d|%s|%s", row.RowNumber, *row.ErrorCode, getOrZero(row.ErrorValue)))
		}
	}
	return descriptions
}

func getOrZero(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func TestEverySampleGivesSameItems(t *testing.T) {
	expected := []string{
		`0007001|Fahrrad 26"||120000`, "0007002|Ski|170|3500",
		"0042001|Regenjacke grün|86/92|450", "0042002|Hose|104|400", "0042003|Bücher, 3 Stück||50",
	}
	for _, fileName := range []string{"items-clean.csv", "items-german-excel.csv", "items-unicode-text.csv"} {
		t.Run(fileName, func(t *testing.T) {
			f := newFixture(t, nil)
			f.CreateVendor(f.bazaar.ID, JSON{"number": 7})

			f.importFile("items", readSample(t, fileName), "")

			assert.Equal(t, expected, f.describeItems())
		})
	}
}

func TestItemColumnsAreRecognizedByTitle(t *testing.T) {
	f := newFixture(t, nil)
	expected := []api.ImportRow{
		{RowNumber: 2, VendorNumber: new(42), ItemNo: new(17), Description: new("Hose"), Size: new("104"), PriceCents: new(450)},
	}
	for _, header := range []string{
		"Vendor number;Item number;Description;Size;Price;Code",
		"vendor_no;item_code;item_description;SIZE;price_eur;notes",
		"Consignor #;Tag #;Item;Size/Age;Price ($);Original price",
		"Seller ID;No.;Product name;Shoe size;Asking price;Price",
		"Verkäufer-Nr.;Art.-Nr.;Artikelbezeichnung;Größe;Preis in €;Neupreis",
		"Verkaeufer;Lfd. Nr.;Artikel;Groesse;Verkaufspreis;Name",
		"VK-Nr;Pos.;Bezeichnung;Gr.;Preis [CHF];Beschreibung",
		"Anbieternummer;Nr;Beschreibung / Marke;Grösse;Euro;Verkäufer",
	} {
		actual := f.importFile("items", header+"\n42;17;Hose;104;4,50;9", "dryRun=true")

		assert.Equal(t, expected, actual.Rows, header)
		assert.Equal(t, strings.Split(header, ";")[5:], actual.IgnoredColumns)
	}
}

func TestDryRunAddsNothing(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.importVendorItems("description;price\nHat;1", "dryRun=true")

	assert.Zero(t, actual.ImportedCount)
	assert.Empty(t, f.describeItems())
}

func TestFileWithInvalidRowsAddsNothing(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.postImport("items", readSample(t, "items-with-errors.txt"), "vendorId="+f.vendor.ID.String()).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeImportRowsInvalid)

	assert.Len(t, *actual.Rows, 4)
	assert.Equal(t, []string{"3|price_invalid_step|4,55", "4|description_missing|"}, describeErrors(*actual.Rows))
	assert.Empty(t, f.describeItems())
}

func TestInvalidItemRowNamesCauseAndCell(t *testing.T) {
	f := newFixture(t, JSON{"priceStepCents": 50})
	longText := strings.Repeat("ü", 61)
	cases := map[string]string{
		"42;;;98;1":                  "description_missing|",
		"42;;" + longText + ";;1":    "description_too_long|" + longText,
		"42;;Hat;" + longText + ";1": "size_too_long|" + longText,
		"42;;Hat;;":                  "price_missing|",
		"42;;Hat;;#REF!":             "price_invalid|#REF!",
		"42;;Hat;;1.200":             "price_ambiguous|1.200",
		"42;;Hat;;0":                 "price_out_of_range|0",
		"42;;Hat;;-3":                "price_out_of_range|-3",
		"42;;Hat;;4,20":              "price_invalid_step|4,20",
		";;Hat;;1":                   "vendor_missing|",
		"43;;Hat;;1":                 "vendor_unknown|43",
		"Vera;;Hat;;1":               "vendor_number_invalid|Vera",
		"42.000;;Hat;;1":             "vendor_number_invalid|42.000",
		"42;7/1;Hat;;1":              "vendor_mismatch|7/1",
		"42;1000;Hat;;1":             "item_number_invalid|1000",
		"42;;Hat;;4;50":              "column_count_mismatch|50",
	}
	for row, expected := range cases {
		actual := f.importFile("items", "vendor;no;description;size;price\n"+row, "dryRun=true")

		assert.Equal(t, []string{"2|" + expected}, describeErrors(actual.Rows), row)
	}
}

func TestRowOfOtherVendorIsInvalidInImportForOneVendor(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateVendor(f.bazaar.ID, JSON{"number": 7})

	actual := f.importVendorItems("vendor;description;price\n42;Hat;1\n;Coat;2\n7;Ski;3", "dryRun=true")

	assert.Equal(t, []string{"4|vendor_mismatch|7"}, describeErrors(actual.Rows))
}

func TestImportWithoutVendorNeedsVendorColumn(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.postImport("items", "description;price\nHat;1", "").
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeFileColumnMissing)

	assert.Equal(t, &[]api.FieldError{{Field: "vendorNumber", Code: api.FieldErrorCodeRequired}}, actual.Errors)
}

func TestImportKeepsListedItemNumbers(t *testing.T) {
	f := newFixture(t, nil)

	f.importVendorItems("no;description;price\n;Ski;4\n5.;Hat;1\n42/17;Coat;2\n0042002;Book;3", "")

	assert.Equal(t, []string{"0042002|Book||300", "0042005|Hat||100", "0042017|Coat||200", "0042018|Ski||400"}, f.describeItems())
}

func TestNumberingContinuesAfterHighestImportedNumber(t *testing.T) {
	f := newFixture(t, nil)
	f.importVendorItems("no;description;price\n30;Hat;1", "")
	f.importVendorItems("no;description;price\n5;Coat;1", "")

	assert.Equal(t, 31, f.CreateItem(f.vendor, nil).ItemNo)
}

func TestIssuedItemNumberCannotBeImported(t *testing.T) {
	f := newFixture(t, nil)
	f.deleteItem(f.CreateItems(f.vendor, 2)[1])

	actual := f.importVendorItems("no;description;price\n1;Hat;1\n2;Hat;1\n3;Hat;1\n3;Hat;1", "dryRun=true")

	expected := []string{"2|item_number_duplicate|1", "3|item_number_duplicate|2", "5|item_number_duplicate|3"}
	assert.Equal(t, expected, describeErrors(actual.Rows))
}

func TestRowAfterItemNumber999IsInvalid(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.importVendorItems("no;description;price\n999;Hat;1\n;Coat;1", "dryRun=true")

	assert.Equal(t, []string{"3|item_numbers_exhausted|"}, describeErrors(actual.Rows))
}

func TestRowPastVendorLimitIsInvalid(t *testing.T) {
	f := newFixture(t, JSON{"maxItemsPerVendor": 2})
	f.CreateItem(f.vendor, nil)

	actual := f.importVendorItems("description;price\nHat;1\nCoat;1", "dryRun=true")

	assert.Equal(t, []string{"3|item_limit_reached|"}, describeErrors(actual.Rows))
}

func TestUnusedLinesAndTotalOfFormAreSkipped(t *testing.T) {
	f := newFixture(t, nil)

	f.importVendorItems("Nr.;Artikel;Preis\n1;Hose;4\n2;Total;3\n3;;\n;Summe:;7", "")

	assert.Equal(t, []string{"0042001|Hose||400", "0042002|Total||300"}, f.describeItems())
}

func TestStoredItemFlagsOneMatchingRow(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItem(f.vendor, JSON{"description": "Hat", "priceCents": 100})

	rows := f.importVendorItems("description;price\nHat;2\nHAT;1\nHat;1", "dryRun=true").Rows

	assert.Equal(t, []*bool{nil, new(true), nil}, []*bool{rows[0].IsDuplicate, rows[1].IsDuplicate, rows[2].IsDuplicate})
}

func TestSkipDuplicatesAddsOnlyNewRowsOfExtendedList(t *testing.T) {
	f := newFixture(t, nil)
	const list = "no;description;price\n1;Hat;1\n;Coat;2\n"
	f.importVendorItems(list, "")

	actual := f.importVendorItems(list+";Ski;3", "skipDuplicates=true")

	assert.Equal(t, 1, actual.ImportedCount)
	assert.Equal(t, []string{"0042001|Hat||100", "0042002|Coat||200", "0042003|Ski||300"}, f.describeItems())
}

func TestConcurrentRetryOfImportAddsNothing(t *testing.T) {
	f := newFixture(t, nil)
	path := f.buildPath("items", "import?importId="+uuid.NewString())
	postFile := func() apitest.Response { return f.Post(path, []byte("vendor;description;price\n42;Hat;1")) }

	for _, response := range f.server.RaceForLock(f.bazaar.ID, postFile, postFile) {
		assert.Equal(t, 1, apitest.Decode[api.ImportResult](response, http.StatusOK).ImportedCount)
	}
	assert.Len(t, f.describeItems(), 1)
}

func TestImportIDOfOtherFileIsRefused(t *testing.T) {
	f := newFixture(t, nil)
	path := f.buildPath("items", "import?importId="+uuid.NewString())
	f.Post(path, []byte("vendor;description;price\n42;Hat;1")).RequireStatus(http.StatusOK)

	actual := f.Post(path, []byte("vendor;description;price\n42;Coat;1"))

	actual.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIDReused)
}
