package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apitest"
)

var jacket = fields{"description": "Jäckchen", "size": "98", "price": "4,50"}

func TestVendorAddsAnItem(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.openOverview().submitForm("Add", jacket)

	assert.Equal(t, "Added as 0042001: Jäckchen, €4.50", actual.readText("[role=status]"))
	assert.Equal(t, new("98"), f.listItems()[0].Size)
}

func TestDoubleSubmissionAddsOneItem(t *testing.T) {
	f := newFixture(t, nil)
	form := f.openOverview()

	form.submitForm("Add", jacket)
	form.submitForm("Add", jacket)

	assert.Len(t, f.listItems(), 1)
}

func TestNextFormAddsAnIdenticalItem(t *testing.T) {
	f := newFixture(t, nil)

	f.openOverview().submitForm("Add", jacket).submitForm("Add", jacket)

	assert.Len(t, f.listItems(), 2)
}

func TestRestoredFormWithOtherValuesAddsAnotherItem(t *testing.T) {
	f := newFixture(t, nil)
	form := f.openOverview()

	form.submitForm("Add", jacket)
	form.submitForm("Add", fields{"description": "Boots", "price": "8"})

	assert.Len(t, f.listItems(), 2)
}

func TestInvalidItemGetsAMessageAtItsFieldAndKeepsWhatWasTyped(t *testing.T) {
	f := newFixture(t, apitest.JSON{"priceStepCents": 50})
	cases := []struct{ description, price, errorID, expected string }{
		{" ", "4", "description-error", "Fill this in."},
		{`26" bike`, "", "price-error", "Fill this in."},
		{"Hat", "4,20", "price-error", "Use steps of €0.50."},
		{"Hat", "0", "price-error", "Enter €0.50 to €9,999.50."},
		{"Hat", "1.200", "price-error", "Use two decimals, as in 4.50."},
		{"Hat", "cheap", "price-error", "Enter a price such as 4.50."},
	}

	for _, testCase := range cases {
		typedValues := fields{"description": testCase.description, "size": "98", "price": testCase.price}
		actual := f.openOverview().submitForm("Add", typedValues)

		assert.Equal(t, testCase.expected, actual.readText("#"+testCase.errorID))
		assert.Equal(t, typedValues, actual.readValues("description", "size", "price"))
	}
	assert.Empty(t, f.listItems())
}

func TestBytesThatAreNotTextAreReplaced(t *testing.T) {
	f := newFixture(t, nil)

	f.openOverview().submitForm("Add", fields{"description": "Rain\x00jacket\xfc", "price": "4"})

	assert.Equal(t, "Rain jacket\uFFFD", f.listItems()[0].Description)
}

func TestItemLimitApplies(t *testing.T) {
	f := newFixture(t, apitest.JSON{"maxItemsPerVendor": 2})
	f.organizer.CreateItems(f.vendor, 2)

	actual := f.openOverview().submitForm("Add", jacket)

	assert.Equal(t, "You have reached this bazaar’s item limit of 2.", actual.readText("[role=alert]"))
}

func TestFormThatArrivesAfterTheDeadlineIsRefused(t *testing.T) {
	f := newFixture(t, nil)
	form := f.openOverview()
	f.updateBazaar(apitest.JSON{"itemEntryEndsAt": "2020-01-01T00:00:00Z"})

	actual := form.submitForm("Add", jacket)

	assert.Contains(t, actual.readText("[role=alert]"), "Item entry has ended.")
	assert.Empty(t, f.listItems())
}

func TestEntryEndsAtTheStartByDefault(t *testing.T) {
	actual := newFixture(t, apitest.JSON{"startsAt": "2020-01-01T00:00:00Z"}).openOverview()

	assert.Contains(t, actual.readText(".banner"), "Item entry has ended.")
	assert.Empty(t, actual.readTexts("form"))
}

func TestVendorEditsAnItem(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)

	actual := f.openOverview().followLink("Rain jacket").submitForm("Save", fields{"size": "104"})

	assert.Equal(t, "1 Rain jacket 0042001 · Size 104 €4.50 Needs label", actual.readText("#items .row"))
}

func TestNewPriceOfALabeledItemAsksForANewLabel(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)
	f.openLabels().submitForm("Download", nil)

	actual := f.openOverview().followLink("Rain jacket").submitForm("Save", fields{"price": "5"})

	assert.Contains(t, actual.readText("[role=status]"), "print a new label")
}

func TestDeletingAnItemCanBeSubmittedTwice(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)
	form := f.openOverview().followLink("Rain jacket")
	form.submitForm("Delete", nil)

	actual := form.submitForm("Delete", nil)

	assert.Equal(t, "Item deleted.", actual.readText("[role=status]"))
	assert.Empty(t, f.listItems())
}

func TestItemIsNeitherChangedNorDeletedOnceTheBazaarIsOpen(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.organizer.CreateItem(f.vendor, nil)
	form := f.openOverview().followLink("Rain jacket")
	f.organizer.OpenBazaar(f.bazaarID)

	for _, buttonText := range []string{"Save", "Delete"} {
		assert.Contains(t, form.submitForm(buttonText, fields{"price": "9"}).readText("[role=alert]"), "The sale has started")
	}

	assert.Equal(t, expected, f.organizer.ReloadItem(expected))
}

func TestFormFromAnotherSiteIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	for name, value := range map[string]string{"Sec-Fetch-Site": "cross-site", "Origin": "https://other.example.org"} {
		form := f.openOverview()
		form.requestHeader.Set(name, value)

		assert.Equal(t, http.StatusForbidden, form.submitForm("Add", jacket).status, name)
	}
	assert.Empty(t, f.listItems())
}

func TestOwnFormWorksInABrowserWithoutFetchMetadata(t *testing.T) {
	form := newFixture(t, nil).openOverview()
	form.requestHeader.Set("Origin", "null")

	assert.Equal(t, http.StatusOK, form.submitForm("Add", jacket).status)
}

func TestFormPastTheRateLimitKeepsWhatWasTyped(t *testing.T) {
	f := newFixture(t, nil)
	form := f.openOverview().submitForm("Add", jacket)
	f.server.ExecSQL("UPDATE rate_limit_counters SET hit_count = 300")

	actual := form.submitForm("Add", jacket)

	require.Equal(t, http.StatusTooManyRequests, actual.status)
	assert.Equal(t, jacket, actual.readValues("description", "size", "price"))
}
