package vendorportal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type fixture struct {
	*apitest.Server
	organizer *apitest.Client
	bazaarID  uuid.UUID
	vendors   []api.Vendor
}

func newFixture(t *testing.T, vendorEmails ...string) fixture {
	t.Parallel()
	f := fixture{Server: apitest.NewServer(t)}
	f.organizer = f.CreateUser("Olga")
	f.bazaarID = f.organizer.CreateBazaar(apitest.JSON{"name": "Herbstbasar", "locale": "de-DE", "useVendorPortal": true}).ID
	for _, email := range vendorEmails {
		f.vendors = append(f.vendors, f.organizer.CreateVendor(f.bazaarID, apitest.JSON{"email": email}))
	}
	return f
}

func (f fixture) postMailing(mailingID uuid.UUID, kind api.VendorMailingKind) apitest.Response {
	return f.organizer.Post(apitest.BuildPath(f.bazaarID, "vendor-mailings"), api.VendorMailingCreate{ID: mailingID, Kind: kind})
}

func (f fixture) createMailing(kind api.VendorMailingKind) api.VendorMailing {
	return apitest.Decode[api.VendorMailing](f.postMailing(uuid.New(), kind), http.StatusCreated)
}

func TestEachVendorIsMailedTheirOwnLink(t *testing.T) {
	f := newFixture(t, "anna@example.org", "ben@example.org")

	f.createMailing(api.VendorMailingKindLinks)

	for _, vendor := range f.vendors {
		response := f.organizer.Post(apitest.BuildPath(f.bazaarID, "vendors", vendor.ID, "portal-link"), nil)
		expected := apitest.Decode[api.PortalLink](response, http.StatusOK).URL
		assert.Equal(t, expected, f.WaitForMail(*vendor.Email).FindLink())
	}
}

func TestMailingSkipsVendorsWithoutAnAddress(t *testing.T) {
	actual := newFixture(t, "anna@example.org", "", "").createMailing(api.VendorMailingKindLinks)

	assert.Equal(t, []int{1, 2}, []int{actual.RecipientCount, actual.SkippedCount})
}

func TestMailingSkipsARecipientPastTheHourlyLimit(t *testing.T) {
	f := newFixture(t, "anna@example.org")
	for range 5 {
		f.createMailing(api.VendorMailingKindLinks)
	}

	assert.Equal(t, 1, f.createMailing(api.VendorMailingKindLinks).SkippedCount)
	assert.Equal(t, 5, f.CountMail("anna@example.org"))
}

func TestRepeatedMailingSendsNoFurtherMail(t *testing.T) {
	f := newFixture(t, "anna@example.org")
	expected := f.createMailing(api.VendorMailingKindLinks)

	actual := apitest.Decode[api.VendorMailing](f.postMailing(expected.ID, expected.Kind), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, f.CountMail("anna@example.org"))
}

func TestMailingRefusesTheIDOfAnotherBazaarsMailing(t *testing.T) {
	f := newFixture(t)
	mailing := f.createMailing(api.VendorMailingKindLinks)
	f.bazaarID = f.organizer.CreateBazaar(apitest.JSON{"useVendorPortal": true}).ID

	f.postMailing(mailing.ID, mailing.Kind).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIDReused)
}

func TestUserSendsTenMailingsADay(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.createMailing(api.VendorMailingKindLinks)
	}

	f.postMailing(uuid.New(), api.VendorMailingKindLinks).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestResultsNeedFinalSettlements(t *testing.T) {
	f := newFixture(t, "anna@example.org")
	f.organizer.GenerateSettlements(f.organizer.OpenBazaar(f.bazaarID).ID)

	f.postMailing(uuid.New(), api.VendorMailingKindResults).RequireProblem(http.StatusConflict, api.ErrorCodeSettlementNotFinal)
}

func TestEachVendorIsMailedTheirOwnPayoutInTheBazaarsLocale(t *testing.T) {
	f := newFixture(t, "anna@example.org", "ben@example.org")
	f.organizer.OpenBazaar(f.bazaarID)
	f.organizer.NewRegister(f.bazaarID).UploadSale(apitest.BuildManualLine(1, 1000), apitest.BuildManualLine(2, 2000))
	f.organizer.SettleBazaar(f.bazaarID)

	f.createMailing(api.VendorMailingKindResults)

	assert.Contains(t, f.WaitForMail("anna@example.org").Body, "beträgt 8,50\u00a0€")
	assert.Contains(t, f.WaitForMail("ben@example.org").Body, "beträgt 17,00\u00a0€")
}
