package catalog_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

var vendorDetails = JSON{
	"phone": "+49 30 5550107", "email": "vera@example.org", "payoutNote": "Cash, please",
	"iban": "DE89370400440532013000", "commissionPct": 12.5, "participationFeeStatus": "waived",
}

func TestVendorTakesLowestFreeNumber(t *testing.T) {
	f := newEmptyFixture(t, nil)

	actual := []api.Vendor{
		f.CreateVendor(f.bazaar.ID, nil), f.CreateVendor(f.bazaar.ID, JSON{"number": 3}),
		f.CreateVendor(f.bazaar.ID, nil), f.CreateVendor(f.bazaar.ID, nil),
	}

	assert.Equal(t, []int{1, 3, 2, 4}, listNumbers(actual))
}

func TestConcurrentVendorsGetDistinctNumbers(t *testing.T) {
	f := newEmptyFixture(t, nil)
	postVendor := func() apitest.Response { return f.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Vera"}) }

	f.server.RaceForLock(f.bazaar.ID, postVendor, postVendor, postVendor)

	assert.Equal(t, []int{1, 2, 3}, listNumbers(f.ListVendors(f.bazaar.ID, "").Data))
}

func TestUsedVendorNumberIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	actual := f.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Otto", "number": 42})

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeVendorNumberDuplicate)
}

func TestVendorIsRefusedWhenAllNumbersAreUsed(t *testing.T) {
	f := newEmptyFixture(t, nil)
	f.server.ExecSQL(`INSERT INTO vendors (bazaar_id, number, name, version) SELECT $1, generate_series(1, 9999), 'Vera', 1`, f.bazaar.ID)

	actual := f.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Otto"})

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeVendorNumbersExhausted)
}

func TestRepeatedVendorCreationHasOneEffect(t *testing.T) {
	f := newFixture(t, nil)

	actual := apitest.Decode[api.Vendor](f.Post(f.buildPath("vendors"), JSON{"id": f.vendor.ID, "name": f.vendor.Name}), http.StatusOK)

	assert.Equal(t, f.vendor, actual)
	assert.Equal(t, 1, f.ListVendors(f.bazaar.ID, "").TotalCount)
}

func TestVendorFieldsAreNormalized(t *testing.T) {
	f := newEmptyFixture(t, nil)

	actual := f.CreateVendor(f.bazaar.ID, JSON{
		"name": " Jo\u0308rg \n Müller", "email": " JOERG@Example.org ", "iban": "de89 3704 0044 0532 0130 00",
	})

	assert.Equal(t, []string{"Jörg Müller", "joerg@example.org", "DE89370400440532013000"},
		[]string{actual.Name, *actual.Email, *actual.Iban})
}

func TestInvalidVendorFieldIsNamed(t *testing.T) {
	f := newFixture(t, nil)
	cases := []struct {
		field    string
		value    any
		expected api.FieldErrorCode
	}{
		{"name", "  ", api.FieldErrorCodeRequired},
		{"email", "vera@", api.FieldErrorCodeInvalid},
		{"iban", "DE89370400440532013001", api.FieldErrorCodeInvalid},
		{"iban", "DE8937040044", api.FieldErrorCodeInvalid},
		{"commissionPct", 12.345, api.FieldErrorCodeInvalidStep},
	}
	for _, testCase := range cases {
		actual := f.Patch(f.buildPath("vendors", f.vendor.ID), JSON{testCase.field: testCase.value})

		actual.RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestVendorUpdateChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.updateVendor(vendorDetails)
	expected.Name, expected.Phone, expected.CommissionPct = "Vera Neu", nil, nil

	actual := f.updateVendor(JSON{"name": "Vera Neu", "phone": "", "commissionPct": nil})

	assert.Equal(t, expected, actual)
}

func TestCashierSeesNoOptionalVendorField(t *testing.T) {
	f := newFixture(t, nil)
	f.updateVendor(vendorDetails)
	expected := api.Vendor{ID: f.vendor.ID, BazaarID: f.bazaar.ID, Number: 42, Name: f.vendor.Name, CreatedAt: f.vendor.CreatedAt}

	actual := f.AddMember(f.bazaar.ID, api.RoleCashier).ListVendors(f.bazaar.ID, "").Data[0]

	assert.Equal(t, expected, actual)
}

func TestHelperSeesAllVendorFieldsButFees(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.updateVendor(vendorDetails)
	expected.CommissionPct, expected.ParticipationFeeStatus = nil, nil

	actual := f.AddMember(f.bazaar.ID, api.RoleHelper).ListVendors(f.bazaar.ID, "").Data[0]

	assert.Equal(t, expected, actual)
}

func TestHelperCannotSetVendorFees(t *testing.T) {
	f := newFixture(t, nil)
	helper := f.AddMember(f.bazaar.ID, api.RoleHelper)

	for _, actual := range []apitest.Response{
		helper.Patch(f.buildPath("vendors", f.vendor.ID), JSON{"commissionPct": nil}),
		helper.Patch(f.buildPath("vendors", f.vendor.ID), JSON{"participationFeeStatus": "waived"}),
		helper.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Hanna", "commissionPct": 0}),
	} {
		actual.RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestDeletedVendorWithoutItemsFreesNumber(t *testing.T) {
	f := newEmptyFixture(t, nil)
	f.deleteVendor(f.CreateVendor(f.bazaar.ID, nil))

	assert.Equal(t, 1, f.CreateVendor(f.bazaar.ID, nil).Number)
}

func TestDeletedVendorWhoHadItemKeepsNumber(t *testing.T) {
	f := newEmptyFixture(t, nil)
	vendor := f.CreateVendor(f.bazaar.ID, nil)
	f.deleteItem(f.CreateItem(vendor, nil))
	f.deleteVendor(vendor)

	assert.Equal(t, 2, f.CreateVendor(f.bazaar.ID, nil).Number)
}

func TestDeletingVendorDeletesTheirItems(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 2)

	f.deleteVendor(f.vendor)

	assert.Empty(t, f.ListVendors(f.bazaar.ID, "").Data)
	assert.Empty(t, f.ListItems(f.bazaar.ID, "").Data)
}

func TestVendorSearchMatchesNumberOrName(t *testing.T) {
	f := newEmptyFixture(t, nil)
	for number, name := range map[int]string{4: "Jörg Müller", 42: "Anna Weiß", 142: "100% Kids"} {
		f.CreateVendor(f.bazaar.ID, JSON{"number": number, "name": name})
	}
	cases := map[string][]int{
		"4": {4, 42}, "0042": {42}, "MÜLLER": {4}, "muller jorg": {4}, "weiss": {42}, "%": {142}, "_": {}, `\`: {},
	}
	for search, expected := range cases {
		actual := f.ListVendors(f.bazaar.ID, "search="+url.QueryEscape(search))

		assert.Equal(t, expected, listNumbers(actual.Data), search)
		assert.Equal(t, len(expected), actual.TotalCount, search)
	}
}

func TestVendorListContinuesAtCursor(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateVendor(f.bazaar.ID, nil)
	f.CreateVendor(f.bazaar.ID, nil)
	firstPage := f.ListVendors(f.bazaar.ID, "limit=2")

	actual := f.ListVendors(f.bazaar.ID, "limit=2&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []int{42}, listNumbers(actual.Data))
	assert.True(t, actual.NextCursor.IsNull())
}

func TestVendorDeletionCanBeRepeated(t *testing.T) {
	f := newFixture(t, nil)
	f.deleteVendor(f.vendor)

	f.Delete(f.buildPath("vendors", f.vendor.ID)).RequireStatus(http.StatusNoContent)
}
