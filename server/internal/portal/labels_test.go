package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/apitest"
	"tagtill/server/internal/pdf/pdftest"
)

func (f fixture) openLabels() page {
	return f.openOverview().followLink("Print labels")
}

func TestLabelsCoverOnlyTheVendorsItems(t *testing.T) {
	f := newFixture(t, nil)
	expected := apitest.ListCodes(f.organizer.CreateItems(f.vendor, 2))
	f.organizer.CreateItem(f.organizer.CreateVendor(f.bazaarID, nil), nil)

	document := f.openLabels().submitForm("Download", nil).body

	assert.ElementsMatch(t, expected, pdftest.DecodeBarcodes(t, document))
}

func TestLaterLabelsCoverOnlyNewItemsAlsoWhenSubmittedTwice(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)
	f.openLabels().submitForm("Download", nil)
	newItem := f.organizer.CreateItem(f.vendor, nil)
	form := f.openLabels()
	form.submitForm("Download", nil)

	document := form.submitForm("Download", nil).body

	assert.Equal(t, []string{newItem.Code}, pdftest.DecodeBarcodes(t, document))
}

func TestStartPositionOutOfRangeIsAFieldError(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)

	actual := f.openLabels().submitForm("Download", fields{"startPosition": "25"})

	assert.Equal(t, "This sheet has no such label.", actual.readText("#startPosition-error"))
}

func TestBazaarWithoutLabelsOffersNone(t *testing.T) {
	f := newFixture(t, apitest.JSON{"useLabels": false})
	f.organizer.CreateItem(f.vendor, nil)

	assert.NotContains(t, f.openOverview().readText("main"), "label")
	assert.Equal(t, http.StatusNotFound, openPage(t, f.link+"/labels").status)
}

func TestLabelPageIsNotFoundAfterTheClose(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CloseBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	assert.Equal(t, http.StatusNotFound, openPage(t, f.link+"/labels").status)
}

func TestLabelFormIsRefusedAfterTheClose(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)
	form := f.openLabels()
	f.organizer.CloseBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	assert.Equal(t, http.StatusNotFound, form.submitForm("Download", nil).status)
}
