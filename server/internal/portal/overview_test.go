package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/pdf/pdftest"
)

func TestOverviewShowsTheDatesAndTheVendorsOwnFees(t *testing.T) {
	f := newFixture(t, apitest.JSON{"labelFeeCents": 20, "participationFeeCents": 300, "priceStepCents": 50, "maxItemsPerVendor": 40})
	f.organizer.Patch(apitest.BuildPath(f.bazaarID, "vendors", f.vendor.ID), apitest.JSON{"commissionPct": 7.5, "participationFeeStatus": "prepaid"})

	actual := f.openOverview().readTexts("header .secondary, .terms div")

	expected := []string{
		"6 Mar 2100, 10:00 – 16:00", "Item entry until 6 Mar 2100, 10:00", "Commission 7.5%", "Fee per item €0.20",
		"Participation fee €3.00, paid", "Price steps €0.50", "Items per vendor 40",
	}
	assert.Equal(t, expected, actual)
}

func TestUserInputIsHTMLEscaped(t *testing.T) {
	const markup = `<b>"Bold"</b> & more`
	f := newFixture(t, apitest.JSON{"name": markup, "vendorNotes": markup})
	f.organizer.CreateItem(f.vendor, apitest.JSON{"description": markup})

	assert.Equal(t, []string{markup, markup, markup}, f.openOverview().readTexts("h1, .notes, #items .row-text strong"))
}

func TestPageTakesTheBrowsersLanguageOrElseTheBazaars(t *testing.T) {
	f := newFixture(t, apitest.JSON{"locale": "de-DE"})
	browser := f.openOverview()

	for acceptLanguage, expected := range map[string]string{"en-GB,de;q=0.5": "Your items", "tr": "Deine Artikel"} {
		browser.requestHeader.Set("Accept-Language", acceptLanguage)

		assert.Equal(t, expected, browser.navigateTo(f.link).readText("#items h2"))
	}
}

func TestOverviewShowsWhatHasSoldAtThePaidPrice(t *testing.T) {
	f := newFixture(t, apitest.JSON{"preSorted": true, "allowPriceOverride": true})
	discountedLine := apitest.BuildItemLine(f.organizer.CreateItems(f.vendor, 2)[0])
	discountedLine.PriceCents = 400

	f.sellLines(discountedLine, apitest.BuildManualLine(42, 300), apitest.BuildManualLine(7, 9900))

	actual := f.openOverview()
	assert.Equal(t, []string{"Sold 2", "Sales before fees €7.00"}, actual.readTexts(".figures .card"))
	assert.Equal(t, []string{"€4.00 Sold", "€4.50 Needs label", "€3.00 Sold"}, actual.readTexts("#items .row-end"))
}

func TestItemInAConflictingSaleIsUnderReview(t *testing.T) {
	f := newFixture(t, nil)
	item := f.organizer.CreateItem(f.vendor, nil)
	f.organizer.CloseBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	f.organizer.NewRegister(f.bazaarID).UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(item))

	assert.Equal(t, "Under review", f.openOverview().readText("#items .badge"))
}

func TestDraftSettlementIsHidden(t *testing.T) {
	f := newFixture(t, nil)
	f.sellLines(apitest.BuildManualLine(42, 1000))

	draft := f.organizer.GenerateSettlements(f.bazaarID).Data[0]

	assert.NotContains(t, f.openOverview().readText("main"), "8.50")
	assert.Equal(t, http.StatusNotFound, openPage(t, f.link+"/slips/"+draft.ID.String()).status)
}

func TestFinalSettlementShowsThePayoutAndTheSlip(t *testing.T) {
	f := newFixture(t, nil)
	f.sellLines(apitest.BuildManualLine(42, 1000))

	f.organizer.SettleBazaar(f.bazaarID)

	actual := f.openOverview()
	assert.Equal(t, "€8.50", actual.readText(".result .display"))
	assert.Contains(t, pdftest.ExtractPages(t, actual.followLink("Download slip").body)[0], "€8.50")
}

func TestVendorCannotAccessRecordsOfAnotherVendor(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.CreateItem(f.vendor, nil)
	otherItem := f.organizer.CreateItem(f.organizer.CreateVendor(f.bazaarID, apitest.JSON{"number": 7}), apitest.JSON{"description": "Secret"})
	otherItemURL := f.link + "/items/" + otherItem.ID.String()
	overview := f.openOverview()
	const formType = "application/x-www-form-urlencoded"

	responses := []page{
		overview.navigateTo(otherItemURL),
		overview.sendRequest(http.MethodPost, otherItemURL, formType, []byte("description=Mine&price=1")),
		overview.sendRequest(http.MethodPost, otherItemURL, formType, []byte("delete=true")),
		overview.followLink("Print labels").submitForm("Download", fields{"scope": "selected", "itemId": otherItem.ID.String()}),
	}
	f.organizer.OpenBazaar(f.bazaarID)
	otherSettlement := f.organizer.SettleBazaar(f.bazaarID).Data[0]
	responses = append(responses, overview.navigateTo(f.link+"/slips/"+otherSettlement.ID.String()))

	for index, actual := range responses {
		assert.Equal(t, http.StatusNotFound, actual.status, index)
		assert.NotContains(t, string(actual.body), "Secret", index)
	}
	assert.NotContains(t, string(overview.body), "Secret")
	assert.Equal(t, otherItem, f.organizer.ReloadItem(otherItem))
}
