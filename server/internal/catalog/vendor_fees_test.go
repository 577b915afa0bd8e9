package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func TestEachChangedVendorFeeIsAudited(t *testing.T) {
	f := newFixture(t, nil)
	f.updateVendor(vendorDetails)
	f.updateVendor(vendorDetails)

	var actual []string
	for _, event := range apitest.Decode[api.AuditEventList](f.Get(f.buildPath("audit-events")), http.StatusOK).Data {
		details := event.Details
		actual = append(actual, fmt.Sprintf("%d|%s|%s|%s", *details.VendorNumber, *details.Field, *details.PreviousValue, *details.NewValue))
	}

	assert.ElementsMatch(t, []string{"42|commissionPct|null|12.5", "42|participationFeeStatus|due|waived"}, actual)
}

func TestSettledBazaarRefusesVendorChangesThatAffectPayouts(t *testing.T) {
	f := newFixture(t, nil)
	f.OpenBazaar(f.bazaar.ID)
	f.SettleBazaar(f.bazaar.ID)

	for _, actual := range []apitest.Response{
		f.Patch(f.buildPath("vendors", f.vendor.ID), JSON{"commissionPct": 5}),
		f.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Otto"}),
		f.postImport("vendors", "name\nOtto", ""),
		f.Delete(f.buildPath("vendors", f.vendor.ID)),
	} {
		actual.RequireProblem(http.StatusConflict, api.ErrorCodeBazaarSettled)
	}
}

func TestSettledBazaarAcceptsIBANBesideUnchangedFees(t *testing.T) {
	f := newFixture(t, nil)
	f.OpenBazaar(f.bazaar.ID)
	f.SettleBazaar(f.bazaar.ID)

	actual := f.updateVendor(JSON{"iban": "DE89370400440532013000", "commissionPct": nil, "participationFeeStatus": "due"})

	assert.Equal(t, new("DE89370400440532013000"), actual.Iban)
}
