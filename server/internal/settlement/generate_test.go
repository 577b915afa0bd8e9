package settlement_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func findSettlement(t require.TestingT, list api.SettlementList, vendorNumber int) api.Settlement {
	index := slices.Index(listVendorNumbers(list), vendorNumber)
	require.GreaterOrEqual(t, index, 0, "vendor %d has no settlement", vendorNumber)
	return list.Data[index]
}

func listVendorNumbers(list api.SettlementList) (vendorNumbers []int) {
	for _, settlement := range list.Data {
		vendorNumbers = append(vendorNumbers, settlement.VendorNumber)
	}
	return vendorNumbers
}

// uploadOfflineSale uploads a sale that was created before the close.
func uploadOfflineSale(scenario *apitest.SaleScenario, lines ...api.SaleLineCreate) {
	body := scenario.Register.BuildSale(lines...)
	body.CreatedAt = body.CreatedAt.Add(-time.Hour)
	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)
}

func TestTotalsReconcileWithTheRegisterRevenue(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"labelFeeCents": 20})
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket), apitest.BuildItemLine(scenario.Boots))

	actual := scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID).Totals

	expected := api.SettlementTotals{
		VendorCount: 2, UnpaidCount: 1, GrossCents: 750, RegisterRevenueCents: 750, CommissionCents: 150,
		FeesCents: 60, WaivedCents: 20, PayoutCents: 560, OutstandingCents: 560, UnpaidCents: 560,
	}
	assert.Equal(t, expected, actual)
}

func TestWithdrawnDeletedAndCarriedItemsHaveNoLabelFee(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"labelFeeCents": 20})
	items := scenario.Organizer.CreateItems(scenario.Vendor42, 3)
	scenario.Organizer.Post(scenario.BuildPath("items", items[0].ID, "withdraw"), nil)
	scenario.Organizer.Delete(scenario.BuildPath("items", items[1].ID))
	scenario.Server.ExecSQL("UPDATE items SET is_carried = true WHERE id = $1", items[2].ID)

	actual := findSettlement(t, scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID), 42)

	assert.Equal(t, 40, actual.LabelFeesCents)
}

func TestVendorCommissionOfZeroReplacesTheBazaarCommission(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor9.ID), apitest.JSON{"commissionPct": 0})
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))

	actual := findSettlement(t, scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID), 9)

	assert.Equal(t, 2000, actual.PayoutCents)
}

func TestGeneratingNeedsAClosedBazaarWithoutConflicts(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	path := scenario.BuildPath("settlements/generate")

	scenario.Organizer.Post(path, nil).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarNotClosed)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	lateSale := scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.Post(path, nil).RequireProblem(http.StatusConflict, api.ErrorCodeConflictsUnresolved)
	scenario.Organizer.VoidSale(lateSale.ID)
	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)
	scenario.Organizer.Post(path, nil).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarSettled)
}

func TestDraftsAreOutdatedByEachChangeOfAFigureUntilRegenerated(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Boots))
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)
	changes := map[string]func(){
		"offline sale": func() { uploadOfflineSale(scenario, apitest.BuildItemLine(scenario.Jacket)) },
		"void":         func() { scenario.Organizer.VoidSale(sale.ID) },
		"bazaar fee":   func() { scenario.Organizer.Patch(scenario.BuildPath(), apitest.JSON{"labelFeeCents": 10}) },
		"vendor fee": func() {
			scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor42.ID), apitest.JSON{"commissionPct": 5})
		},
		"new vendor":     func() { scenario.Organizer.CreateVendor(scenario.Bazaar.ID, nil) },
		"deleted vendor": func() { scenario.Organizer.Delete(scenario.BuildPath("vendors", scenario.Vendor9.ID)) },
	}
	for _, name := range slices.Sorted(maps.Keys(changes)) {
		changes[name]()

		assert.True(t, scenario.ListSettlements("").IsOutdated, name)
		assert.False(t, scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID).IsOutdated, name)
	}
	assert.Equal(t, []int{1, 42}, listVendorNumbers(scenario.ListSettlements("")))
}

func TestNamingAPlaceholderLeavesTheDraftsCurrent(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	vendorID := scenario.Register.UploadSale(apitest.BuildManualLine(77, 300)).Lines[0].VendorID
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	scenario.Organizer.Patch(scenario.BuildPath("vendors", vendorID), apitest.JSON{"name": "Clara"})

	actual := scenario.ListSettlements("")
	assert.False(t, actual.IsOutdated)
	assert.Empty(t, actual.PlaceholderVendors)
	assert.Equal(t, "Clara", findSettlement(t, actual, 77).VendorName)
}

func TestOutdatedDraftHasTheCurrentOutstandingAmount(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	uploadOfflineSale(scenario, apitest.BuildItemLine(scenario.Bicycle))

	actual := findSettlement(t, scenario.ListSettlements(""), 9)
	assert.Zero(t, actual.PayoutCents)
	assert.Equal(t, 1600, actual.OutstandingCents)
}

func TestRegeneratedDraftKeepsItsID(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	expected := scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID).Data[0].ID
	uploadOfflineSale(scenario, apitest.BuildItemLine(scenario.Bicycle))

	actual := scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID).Data[0].ID

	assert.Equal(t, expected, actual)
}

func TestAutomaticModeRegeneratesAfterALaterSale(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"settlementMode": "auto"})
	scenario.Server.StartJobs()
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	uploadOfflineSale(scenario, apitest.BuildItemLine(scenario.Jacket))

	scenario.Server.WaitUntil(func() bool { return scenario.ListSettlements("").Totals.GrossCents == 450 })
}

func TestAutomaticJobLeavesCurrentDraftsUnchanged(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"settlementMode": "auto"})
	service := scenario.Server.Services.Settlements
	expected := scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)
	scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor9.ID), apitest.JSON{"phone": "123"})

	require.NoError(t, service.GenerateIfOutdated(t.Context(), scenario.Bazaar.ID))

	assert.Equal(t, expected, scenario.ListSettlements(""))
	outdatedBazaarIDs, err := service.ListOutdatedAutomaticBazaars(t.Context())
	require.NoError(t, err)
	assert.Empty(t, outdatedBazaarIDs)
}

func TestAutomaticJobDoesNothingInManualMode(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)

	require.NoError(t, scenario.Server.Services.Settlements.GenerateIfOutdated(t.Context(), scenario.Bazaar.ID))

	assert.Empty(t, scenario.ListSettlements("").Data)
}

func TestAutomaticJobDoesNothingWhileAConflictRemains(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"settlementMode": "auto"})
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))

	require.NoError(t, scenario.Server.Services.Settlements.GenerateIfOutdated(t.Context(), scenario.Bazaar.ID))

	actual := scenario.ListSettlements("")
	assert.Empty(t, actual.Data)
	assert.Equal(t, 1, actual.ConflictCount)
}
