package catalog_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// describeVendors returns the stored vendors as "number|name|phone|email|payoutNote|iban".
func (f fixture) describeVendors() []string {
	var descriptions []string
	for _, vendor := range f.ListVendors(f.bazaar.ID, "").Data {
		descriptions = append(descriptions, fmt.Sprintf("%d|%s|%s|%s|%s|%s", vendor.Number, vendor.Name,
			getOrZero(vendor.Phone), getOrZero(vendor.Email), getOrZero(vendor.PayoutNote), getOrZero(vendor.Iban)))
	}
	return descriptions
}

func TestVendorSampleGivesThreeVendors(t *testing.T) {
	f := newEmptyFixture(t, nil)

	f.importFile("vendors", readSample(t, "vendors-excel.csv"), "")

	assert.Equal(t, []string{
		"1|Verkäufer Neu|030 5550199|||",
		"7|Verkäufer Sieben|+49 30 5550107|vendor7@example.org||",
		"42|Verkäufer Zweiundvierzig||vendor42@example.org||",
	}, f.describeVendors())
}

func TestVendorNameIsReadFromOneOrTwoColumns(t *testing.T) {
	f := newEmptyFixture(t, nil)
	for _, content := range []string{
		"Name\nAnna Weiß",
		"Verkäufer;Handy\nAnna Weiß;0171",
		"Vor- und Nachname\nAnna Weiß",
		"Vendor;Vendor name\n7;Anna Weiß",
		"Name;Vorname\nWeiß;Anna",
		"First name,Last name\nAnna,Weiß",
	} {
		actual := f.importFile("vendors", content, "dryRun=true")

		assert.Equal(t, new("Anna Weiß"), actual.Rows[0].Name, content)
		assert.Empty(t, actual.IgnoredColumns, content)
	}
}

func TestVendorWithoutNumberLeavesListedNumbersFree(t *testing.T) {
	f := newEmptyFixture(t, nil)

	f.importFile("vendors", "no;name\n;Anna\n1;Otto\n2;\n", "")

	assert.Equal(t, []string{"1|Otto||||", "2|Anna||||"}, f.describeVendors())
}

func TestInvalidVendorRowNamesCauseAndCell(t *testing.T) {
	f := newFixture(t, nil)
	longText := strings.Repeat("1", 501)
	cases := map[string]string{
		"0;Anna":                     "vendor_number_invalid|0",
		"10000;Anna":                 "vendor_number_invalid|10000",
		"42;Anna":                    "vendor_number_duplicate|42",
		";;0171":                     "name_missing|",
		";" + longText:               "name_too_long|" + longText,
		";Anna;" + longText:          "phone_too_long|" + longText,
		";Anna;;anna(at)example.org": "email_invalid|anna(at)example.org",
		";Anna;;;" + longText:        "payout_note_too_long|" + longText,
		";Anna;;;;DE00":              "iban_invalid|DE00",
	}
	for row, expected := range cases {
		actual := f.importFile("vendors", "no;name;phone;email;payout note;iban\n"+row, "dryRun=true")

		assert.Equal(t, []string{"2|" + expected}, describeErrors(actual.Rows), row)
	}
}

func TestSkipDuplicatesOmitsStoredVendors(t *testing.T) {
	f := newEmptyFixture(t, nil)
	sample := readSample(t, "vendors-excel.csv")
	f.importFile("vendors", sample, "")

	actual := f.importFile("vendors", sample+";Anna;;", "skipDuplicates=true")

	assert.Equal(t, 3, actual.DuplicateCount)
	assert.Equal(t, 1, actual.ImportedCount)
}
