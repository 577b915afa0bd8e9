package bazaar_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func setUpOrganizer(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateUser("Olga")
}

func patchBazaar(organizer *apitest.Client, bazaarID uuid.UUID, body any) api.Bazaar {
	return apitest.Decode[api.Bazaar](organizer.Patch(apitest.BuildPath(bazaarID), body), http.StatusOK)
}

func TestNameIsEnoughToCreateABazaar(t *testing.T) {
	_, organizer := setUpOrganizer(t)

	actual := organizer.CreateBazaar(apitest.JSON{"name": " Spring Kids Sale "})

	expected := api.Bazaar{
		ID: actual.ID, Name: "Spring Kids Sale", Type: api.BazaarTypeChildren,
		StartsAt: actual.StartsAt, EndsAt: actual.StartsAt.Add(6 * time.Hour), TimeZone: "UTC", Locale: "en", Currency: "EUR",
		CommissionPct: 15, PriceStepCents: 10, UseLabels: true, ScanMode: api.ScanModeCamera, SettlementMode: api.SettlementModeManual,
		Status: api.BazaarStatusSetup, CreatedBy: organizer.User.ID, Role: api.RoleOrganizer, Version: 1,
	}
	assert.Equal(t, expected, actual)
}

func TestEverySettingIsStored(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	var expected apitest.JSON
	require.NoError(t, json.Unmarshal([]byte(`{
		"name": "Skibörse", "type": "ski", "startsAt": "2030-11-02T08:00:00Z", "endsAt": "2030-11-03T15:00:00Z",
		"timeZone": "Europe/Zurich", "locale": "de-CH", "currency": "CHF", "commissionPct": 17.35, "labelFeeCents": 20,
		"participationFeeCents": 300, "payoutRoundingCents": 50, "useLabels": false, "scanMode": "laser",
		"settlementMode": "auto", "preSorted": true, "allowPriceOverride": true, "priceStepCents": 50,
		"maxItemsPerVendor": 40, "useVendorPortal": true, "allowVendorSignUp": true, "maxVendorCount": 100,
		"itemEntryEndsAt": "2030-11-01T20:00:00Z", "vendorNotes": "Line 1\nLine 2"
	}`), &expected))

	bazaar := organizer.CreateBazaar(expected)

	assert.Subset(t, apitest.Decode[apitest.JSON](organizer.Get(apitest.BuildPath(bazaar.ID)), http.StatusOK), expected)
}

func TestInvalidSettingCreatesNothing(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	cases := []struct {
		field    string
		value    any
		expected api.FieldErrorCode
	}{
		{"name", "  ", api.FieldErrorCodeRequired},
		{"endsAt", "2000-01-01T00:00:00Z", api.FieldErrorCodeOutOfRange},
		{"timeZone", "Mars/Olympus", api.FieldErrorCodeInvalid},
		{"timeZone", "Local", api.FieldErrorCodeInvalid},
		{"timeZone", "posixrules", api.FieldErrorCodeInvalid},
		{"locale", "x-private", api.FieldErrorCodeInvalid},
		{"locale", "not a tag", api.FieldErrorCodeInvalid},
		{"currency", "JPY", api.FieldErrorCodeInvalid},
		{"commissionPct", 12.345, api.FieldErrorCodeInvalidStep},
	}

	for _, testCase := range cases {
		body := apitest.JSON{"id": uuid.New(), "name": "Sale", testCase.field: testCase.value}
		organizer.Post("/bazaars", body).RequireFieldError(testCase.field, testCase.expected)
	}

	assert.Empty(t, apitest.Decode[api.BazaarList](organizer.Get("/bazaars"), http.StatusOK).Data)
}

func TestRepeatedCreationReturnsTheStoredBazaar(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	expected := organizer.CreateBazaar(nil)

	actual := apitest.Decode[api.Bazaar](organizer.Post("/bazaars", apitest.JSON{"id": expected.ID, "name": "Other"}), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestCreationRefusesTheIDOfAnotherUsersBazaar(t *testing.T) {
	server, organizer := setUpOrganizer(t)

	response := server.CreateUser("Ben").Post("/bazaars", apitest.JSON{"id": organizer.CreateBazaar(nil).ID, "name": "Mine"})

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIDReused)
}

func TestListPagesThroughTheUsersBazaarsByLatestStart(t *testing.T) {
	server, organizer := setUpOrganizer(t)
	server.CreateUser("Ben").CreateBazaar(nil)
	second := organizer.CreateBazaar(apitest.JSON{"startsAt": "2030-02-01T09:00:00Z"})
	third := organizer.CreateBazaar(apitest.JSON{"startsAt": "2030-01-01T09:00:00Z"})
	first := organizer.CreateBazaar(apitest.JSON{"startsAt": "2030-03-01T09:00:00Z"})

	firstPage := apitest.Decode[api.BazaarList](organizer.Get("/bazaars?limit=2"), http.StatusOK)
	lastPage := apitest.Decode[api.BazaarList](organizer.Get("/bazaars?limit=2&cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)

	assert.Equal(t, []api.Bazaar{first, second, third}, append(firstPage.Data, lastPage.Data...))
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestUpdateKeepsAbsentFieldsAndClearsNullOnes(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	expected := organizer.CreateBazaar(apitest.JSON{"maxItemsPerVendor": 40, "maxVendorCount": 100, "commissionPct": 20})

	actual := patchBazaar(organizer, expected.ID, apitest.JSON{"maxVendorCount": nil})

	expected.MaxVendorCount = nil
	expected.Version++
	assert.Equal(t, expected, actual)
}

func TestCurrencyChangesOnlyInSetup(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := patchBazaar(organizer, organizer.CreateBazaar(nil).ID, apitest.JSON{"currency": "CHF"})
	organizer.OpenBazaar(bazaar.ID)

	response := organizer.Patch(apitest.BuildPath(bazaar.ID), apitest.JSON{"currency": "EUR"})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeBazaarNotInSetup)
}

func TestFeesDoNotChangeInASettledBazaar(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)
	organizer.SettleBazaar(bazaar.ID)

	for _, field := range []string{"commissionPct", "labelFeeCents", "participationFeeCents", "payoutRoundingCents"} {
		organizer.Patch(apitest.BuildPath(bazaar.ID), apitest.JSON{field: 10}).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarSettled)
	}
}

func TestSettledBazaarAcceptsAFormWithUnchangedFees(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	form := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)
	organizer.SettleBazaar(form.ID)
	form.Name = "Spring 2030"

	assert.Equal(t, "Spring 2030", patchBazaar(organizer, form.ID, form).Name)
}

func TestDeletionRemovesABazaarInSetupWithItsRecords(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.CreateBazaar(nil)
	organizer.CreateItem(organizer.CreateVendor(bazaar.ID, nil), nil)
	organizer.AddMember(bazaar.ID, api.RoleCashier).NewRegister(bazaar.ID).SendHeartbeat(nil)
	patchBazaar(organizer, bazaar.ID, apitest.JSON{"commissionPct": 20})

	organizer.Delete(apitest.BuildPath(bazaar.ID)).RequireStatus(http.StatusNoContent)

	organizer.Get(apitest.BuildPath(bazaar.ID)).RequireStatus(http.StatusNotFound)
}

func TestOpenBazaarCannotBeDeleted(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)

	organizer.Delete(apitest.BuildPath(bazaar.ID)).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarNotInSetup)
}
