package portal_test

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) dumpDatabase() (dump string) {
	require.NoError(f.t, f.server.ConnectSQL().QueryRow(f.t.Context(), "SELECT schema_to_xml('public', false, false, '')::text").Scan(&dump))
	return dump
}

// copyBazaar returns the vendor in the copy.
func (f fixture) copyBazaar(includeUnsoldItems bool) api.Vendor {
	f.organizer.CloseBazaar(f.bazaarID)
	body := apitest.JSON{
		"id": uuid.New(), "name": "April", "startsAt": "2100-04-01T09:00:00Z", "endsAt": "2100-04-30T18:00:00Z",
		"includeVendors": true, "includeUnsoldItems": includeUnsoldItems,
	}
	copied := apitest.Decode[api.Bazaar](f.organizer.Post(apitest.BuildPath(f.bazaarID, "copy"), body), http.StatusCreated)
	return f.organizer.ListVendors(copied.ID, "").Data[0]
}

func TestSharingALinkAgainReturnsTheSameOne(t *testing.T) {
	f := newFixture(t, nil)

	assert.Equal(t, f.link, f.createLink(f.vendor))
}

func TestRevokedLinkStaysInvalidAfterANewOneIsShared(t *testing.T) {
	f := newFixture(t, nil)

	f.organizer.Delete(buildLinkPath(f.vendor)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusOK, openPage(t, f.createLink(f.vendor)).status)
	assert.Equal(t, http.StatusNotFound, f.openOverview().status)
}

func TestLinkOfADeletedVendorIsNotFound(t *testing.T) {
	f := newFixture(t, nil)

	f.organizer.Delete(apitest.BuildPath(f.bazaarID, "vendors", f.vendor.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusNotFound, f.openOverview().status)
}

func TestDisabledPortalReturnsTheUnknownLinkResponse(t *testing.T) {
	f := newFixture(t, nil)
	links := []string{f.link, f.link + "/labels", f.openSignUp().url.String(), f.requestSignUp("anna@example.org")}
	expected := openPage(t, f.server.URL+"/portal/"+strings.Repeat("0", 32))

	f.updateBazaar(apitest.JSON{"useVendorPortal": false})

	for _, link := range links {
		actual := openPage(t, link)
		assert.Equal(t, http.StatusNotFound, actual.status, link)
		assert.Equal(t, string(expected.body), string(actual.body), link)
	}
}

func TestWithTheModuleOffNoLinkIsShared(t *testing.T) {
	f := newFixture(t, nil)

	f.updateBazaar(apitest.JSON{"useVendorPortal": false})

	f.organizer.Post(buildLinkPath(f.vendor), nil).RequireProblem(http.StatusConflict, api.ErrorCodePortalDisabled)
	f.organizer.Get(apitest.BuildPath(f.bazaarID, "sign-up-link")).RequireProblem(http.StatusConflict, api.ErrorCodePortalDisabled)
}

func TestTokenStaysOutOfReferrersCachesAndSearchEngines(t *testing.T) {
	actual := newFixture(t, nil).openOverview().header

	assert.Equal(t, "no-referrer", actual.Get("Referrer-Policy"))
	assert.Equal(t, "no-store", actual.Get("Cache-Control"))
	assert.Equal(t, "noindex, nofollow", actual.Get("X-Robots-Tag"))
}

func TestTokensStayOutOfTheLog(t *testing.T) {
	f := newFixture(t, nil)
	confirmationLink := f.requestSignUp("anna@example.org")
	openPage(t, confirmationLink)
	f.openOverview().navigateTo(f.link + "/unknown")
	f.server.ExecSQL("ALTER TABLE items RENAME TO missing_items")

	require.Equal(t, http.StatusInternalServerError, f.openOverview().status)

	require.Contains(t, f.server.ReadLog(), "page failed")
	assert.NotContains(t, f.server.ReadLog(), path.Base(f.link))
	assert.NotContains(t, f.server.ReadLog(), path.Base(confirmationLink))
}

func TestOpeningLinksChangesNothing(t *testing.T) {
	f := newFixture(t, nil)
	item := f.organizer.CreateItem(f.vendor, nil)
	links := []string{
		f.link, f.link + "/items/" + item.ID.String(), f.link + "/labels", f.link + "/import", f.link + "/import/template",
		f.openSignUp().url.String(), f.requestSignUp("anna@example.org"),
	}
	require.Zero(t, f.server.CountMail("anna@example.org"))
	expected := f.dumpDatabase()

	for _, link := range links {
		require.Equal(t, http.StatusOK, openPage(t, link).status, link)
	}

	assert.Equal(t, expected, f.dumpDatabase())
}

func TestLinkFollowsCarriedItems(t *testing.T) {
	f := newFixture(t, nil)
	items := f.organizer.CreateItems(f.vendor, 2)
	f.sellLines(apitest.BuildItemLine(items[0]))

	f.copyBazaar(true)

	actual := f.openOverview()
	assert.Equal(t, "April", actual.readText("h1"))
	assert.Equal(t, "Item 2", actual.readText("#items .row-text strong"))
}

func TestEarlierSlipStaysAvailableAfterACarryOver(t *testing.T) {
	f := newFixture(t, apitest.JSON{"name": "March"})
	f.sellLines(apitest.BuildItemLine(f.organizer.CreateItem(f.vendor, nil)))
	f.copyBazaar(true)
	f.organizer.SettleBazaar(f.bazaarID)

	actual := f.openOverview().followLink("March")

	assert.Equal(t, "application/pdf", actual.header.Get("Content-Type"))
}

func TestRevokingInTheNextBazaarEndsTheEarlierLink(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.OpenBazaar(f.bazaarID)

	f.organizer.Delete(buildLinkPath(f.copyBazaar(true))).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusNotFound, f.openOverview().status)
}

func TestNonMemberOfTheLatestBazaarCannotShareALink(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.organizer.AddMember(f.bazaarID, api.RoleHelper)
	f.organizer.OpenBazaar(f.bazaarID)
	f.copyBazaar(true)

	helper.Post(buildLinkPath(f.vendor), nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestNonMemberOfTheLatestBazaarCannotShareALinkWhileItsPortalIsDisabled(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.organizer.AddMember(f.bazaarID, api.RoleHelper)
	f.organizer.OpenBazaar(f.bazaarID)
	f.organizer.Patch(apitest.BuildPath(f.copyBazaar(true).BazaarID), apitest.JSON{"useVendorPortal": false}).RequireStatus(http.StatusOK)

	helper.Post(buildLinkPath(f.vendor), nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestNonMemberOfTheLatestBazaarCannotRevokeALink(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.organizer.AddMember(f.bazaarID, api.RoleHelper)
	f.organizer.OpenBazaar(f.bazaarID)
	f.copyBazaar(true)

	helper.Delete(buildLinkPath(f.vendor)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestHelperOfTheLatestBazaarSharesALinkBeforeAnySettlement(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.OpenBazaar(f.bazaarID)
	nextVendor := f.copyBazaar(true)
	helper := f.organizer.AddMember(nextVendor.BazaarID, api.RoleHelper)

	actual := apitest.Decode[api.PortalLink](helper.Post(buildLinkPath(nextVendor), nil), http.StatusOK)

	assert.Equal(t, f.link, actual.URL)
}

func TestHelperCannotShareALinkOfASettledBazaar(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.organizer.AddMember(f.bazaarID, api.RoleHelper)
	f.organizer.SettleBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	helper.Post(buildLinkPath(f.vendor), nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestHelperCannotCreateALinkInASettledBazaar(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.organizer.AddMember(f.bazaarID, api.RoleHelper)
	vendorWithoutLink := f.organizer.CreateVendor(f.bazaarID, nil)
	f.organizer.SettleBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	helper.Post(buildLinkPath(vendorWithoutLink), nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestHelperCannotShareALinkThatShowsAnEarlierSettlement(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.OpenBazaar(f.bazaarID)
	nextVendor := f.copyBazaar(true)
	helper := f.organizer.AddMember(nextVendor.BazaarID, api.RoleHelper)
	f.organizer.SettleBazaar(f.bazaarID)

	helper.Post(buildLinkPath(nextVendor), nil).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOrganizerSharesALinkOfASettledBazaar(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.SettleBazaar(f.organizer.OpenBazaar(f.bazaarID).ID)

	assert.Equal(t, f.link, f.createLink(f.vendor))
}

func TestLinkCreatedAfterACarryOverBelongsToOneBazaar(t *testing.T) {
	f := newFixture(t, apitest.JSON{"name": "March"})
	vendorWithoutLink := f.organizer.CreateVendor(f.bazaarID, nil)
	f.organizer.OpenBazaar(f.bazaarID)
	f.copyBazaar(true)

	actual := openPage(t, f.createLink(vendorWithoutLink))

	assert.Equal(t, "March", actual.readText("h1"))
}

func TestLinkDoesNotFollowACopyWithoutItems(t *testing.T) {
	f := newFixture(t, apitest.JSON{"name": "March"})
	f.organizer.OpenBazaar(f.bazaarID)

	f.copyBazaar(false)

	assert.Equal(t, "March", f.openOverview().readText("h1"))
}

func TestSignUpLinkFollowsCarriedItems(t *testing.T) {
	f := newFixture(t, nil)
	f.organizer.OpenBazaar(f.bazaarID)

	f.copyBazaar(true)

	assert.Equal(t, "April", f.openSignUp().readText("h1"))
}

func TestJoinPageDoesNotRepeatAMalformedCode(t *testing.T) {
	actual := openPage(t, newFixture(t, nil).server.URL+"/join?code=Call+0123456789")

	assert.Equal(t, "This link is incomplete", actual.readText("h1"))
	assert.NotContains(t, string(actual.body), "0123456789")
}
