package portal_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/apitest"
)

const twoRows = "Description;Size;Price\nRain jacket;;4,50\nBoots;28;8"

func (f fixture) previewImport(typedValues fields) page {
	return f.openOverview().followLink("Import a list").submitForm("Show preview", typedValues)
}

func TestPreviewShowsTheRowsAndAddsNothing(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.previewImport(fields{"rows": twoRows})

	assert.Equal(t, []string{"1 Rain jacket €4.50", "2 Boots Size 28 €8.00"}, actual.readTexts(".row"))
	assert.Empty(t, f.listItems())
}

func TestUploadedFileKeepsItsEncodingThroughThePreview(t *testing.T) {
	f := newFixture(t, nil)

	f.previewImport(fields{"file": "Beschreibung;Preis\r\nM\xfctze;2,50\r\n"}).submitForm("Import 1 item", nil)

	assert.Equal(t, "Mütze", f.listItems()[0].Description)
}

func TestConfirmingAPreviewTwiceImportsOnce(t *testing.T) {
	f := newFixture(t, nil)
	preview := f.previewImport(fields{"rows": twoRows, "keepDuplicates": "on"})
	preview.submitForm("Import 2 items", nil)

	actual := preview.submitForm("Import 2 items", nil)

	assert.Equal(t, "2 items imported.", actual.readText("[role=status]"))
	assert.Len(t, f.listItems(), 2)
}

func TestImportSkipsExistingItemsByDefault(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)

	f.previewImport(fields{"rows": twoRows}).submitForm("Import 1 item", nil)

	assert.Len(t, f.listItems(), 2)
}

func TestRowsThatBreakTheBazaarsRulesAreNamedAndKept(t *testing.T) {
	f := newFixture(t, apitest.JSON{"priceStepCents": 50, "maxItemsPerVendor": 1})
	typedValues := fields{"rows": "\n" + twoRows + "\nHat;;1,20"}

	actual := f.previewImport(typedValues)

	expected := []string{"Row 4: Boots This row is over the item limit of 1.", "Row 5: Hat The price “1,20” is not in steps of €0.50."}
	assert.Equal(t, expected, actual.readTexts(".row"))
	assert.Equal(t, typedValues, actual.readValues("rows"))
}

func TestUnusableFileGetsAMessageThatNamesTheCause(t *testing.T) {
	f := newFixture(t, nil)

	for expected, content := range map[string]string{
		"no column “Price”":           "Description;Size\nHat;98",
		"no items below its headings": string(openPage(t, f.link+"/import/template").body),
		"5 MB at most":                strings.Repeat("x", 5<<20+1),
	} {
		assert.Contains(t, f.previewImport(fields{"file": content}).readText("[role=alert]"), expected)
	}
}

func TestEmptyImportFormAsksForAList(t *testing.T) {
	assert.Equal(t, "Choose a file or paste your rows.", newFixture(t, nil).previewImport(nil).readText("#rows-error"))
}
