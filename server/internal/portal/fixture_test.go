package portal_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

const vendorEmail = "vera@example.org"

// fixture is a bazaar in setup with the portal and sign-up on, and one vendor, number 42.
type fixture struct {
	t         *testing.T
	server    *apitest.Server
	organizer *apitest.Client
	bazaarID  uuid.UUID
	vendor    api.Vendor
	link      string
}

func newFixture(t *testing.T, settings apitest.JSON) fixture {
	t.Parallel()
	f := fixture{t: t, server: apitest.NewServer(t)}
	f.organizer = f.server.CreateUser("Olga")
	allSettings := apitest.JSON{"useVendorPortal": true, "allowVendorSignUp": true, "startsAt": "2100-03-06T09:00:00Z", "timeZone": "Europe/Berlin"}
	maps.Copy(allSettings, settings)
	f.bazaarID = f.organizer.CreateBazaar(allSettings).ID
	f.vendor = f.organizer.CreateVendor(f.bazaarID, apitest.JSON{"number": 42, "email": vendorEmail})
	f.link = f.createLink(f.vendor)
	return f
}

func buildLinkPath(vendor api.Vendor) string {
	return apitest.BuildPath(vendor.BazaarID, "vendors", vendor.ID, "portal-link")
}

func (f fixture) createLink(vendor api.Vendor) string {
	return apitest.Decode[api.PortalLink](f.organizer.Post(buildLinkPath(vendor), nil), http.StatusOK).URL
}

func (f fixture) updateBazaar(settings apitest.JSON) {
	f.organizer.Patch(apitest.BuildPath(f.bazaarID), settings).RequireStatus(http.StatusOK)
}

func (f fixture) openOverview() page {
	return openPage(f.t, f.link)
}

func (f fixture) openSignUp() page {
	return openPage(f.t, apitest.Decode[api.PortalLink](f.organizer.Get(apitest.BuildPath(f.bazaarID, "sign-up-link")), http.StatusOK).URL)
}

// requestSignUp returns the link in the resulting mail.
func (f fixture) requestSignUp(email string) string {
	f.openSignUp().submitForm("Sign up", fields{"name": "Anna Berg", "email": email, "phone": "+49 30 123"})
	return f.server.WaitForMail(email).FindLink()
}

func (f fixture) listItems() []api.Item {
	return f.organizer.ListItems(f.bazaarID, "").Data
}

func (f fixture) countVendors() int {
	return f.organizer.ListVendors(f.bazaarID, "").TotalCount
}

func (f fixture) sellLines(lines ...api.SaleLineCreate) {
	f.organizer.OpenBazaar(f.bazaarID)
	register := f.organizer.NewRegister(f.bazaarID)
	register.UploadSale(lines...)
	register.SendHeartbeat(apitest.JSON{"isSelling": false})
}
