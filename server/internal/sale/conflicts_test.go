package sale_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func listDisputeReasons(scenario *apitest.SaleScenario) (reasons []api.DisputeReason) {
	for _, conflict := range scenario.ListConflicts("").Data {
		for _, line := range conflict.DisputedLines {
			reasons = append(reasons, line.Reason)
		}
	}
	return reasons
}

// sellJacketTwice returns the sale that owns the jacket, and a later one with jacket and bicycle.
func sellJacketTwice(scenario *apitest.SaleScenario) (owner, conflict api.Sale) {
	owner = scenario.Organizer.NewRegister(scenario.Bazaar.ID).UploadSale(apitest.BuildItemLine(scenario.Jacket))
	conflict = scenario.Register.UploadConflict(api.ConflictReasonItemAlreadySold,
		apitest.BuildItemLine(scenario.Jacket), apitest.BuildItemLine(scenario.Bicycle))
	return owner, conflict
}

func withdrawItem(scenario *apitest.SaleScenario, item api.Item) {
	scenario.Organizer.Post(scenario.BuildPath("items", item.ID, "withdraw"), nil).RequireStatus(http.StatusOK)
}

func TestConflictingSaleOwnsOnlyItsUndisputedItems(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	owner, conflict := sellJacketTwice(scenario)

	assert.Equal(t, &owner.ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
	assert.Equal(t, &conflict.ID, scenario.Organizer.ReloadItem(scenario.Bicycle).SaleID)
}

func TestConflictNamesTheSaleThatOwnsTheItem(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner, conflict := sellJacketTwice(scenario)

	actual := scenario.ListConflicts("").Data

	expected := []api.Conflict{{Sale: conflict, DisputedLines: []api.DisputedLine{
		{LineID: conflict.Lines[0].ID, Reason: api.DisputeReasonAlreadySold, OtherSale: &owner},
	}}}
	assert.Equal(t, expected, actual)
}

func TestRemovingTheDisputedLineCreditsTheOtherLines(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	_, conflict := sellJacketTwice(scenario)

	voided := scenario.Organizer.VoidSale(conflict.ID, apitest.BuildItemLine(scenario.Bicycle))

	expectedVoids := []api.RegisterVoid{{SaleID: conflict.ID, AmountCents: 450, VoidedAt: *voided.VoidedAt}}
	assert.Equal(t, expectedVoids, scenario.Organizer.ListRegisters(scenario.Bazaar.ID)[1].Voids)
	assert.Equal(t, voided.ReplacedBySaleID, scenario.Organizer.ReloadItem(scenario.Bicycle).SaleID)
	assert.Equal(t, map[int]int{9: 2000, 42: 450}, scenario.GenerateGrossByVendor())
}

func TestDisputedLineCanBeKeptAsAManualLine(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	_, conflict := sellJacketTwice(scenario)

	scenario.Organizer.VoidSale(conflict.ID, apitest.BuildManualLine(42, 450), apitest.BuildItemLine(scenario.Bicycle))

	assert.Equal(t, map[int]int{9: 2000, 42: 900}, scenario.GenerateGrossByVendor())
}

func TestUnavailableItemIsSoldOnlyWhenItsLineIsKept(t *testing.T) {
	t.Parallel()
	cases := map[api.DisputeReason]func(scenario *apitest.SaleScenario){
		api.DisputeReasonWithdrawn: func(scenario *apitest.SaleScenario) { withdrawItem(scenario, scenario.Jacket) },
		api.DisputeReasonDeleted: func(scenario *apitest.SaleScenario) {
			scenario.Organizer.Delete(scenario.BuildPath("items", scenario.Jacket.ID))
		},
		api.DisputeReasonVendorDeleted: func(scenario *apitest.SaleScenario) {
			scenario.Organizer.Delete(scenario.BuildPath("vendors", scenario.Vendor42.ID))
		},
	}
	for expected, removeJacket := range cases {
		t.Run(string(expected), func(t *testing.T) {
			scenario := apitest.NewSaleScenario(t, nil)
			removeJacket(scenario)
			conflict := scenario.Register.UploadConflict(api.ConflictReasonItemUnavailable, apitest.BuildItemLine(scenario.Jacket))
			require.Equal(t, []api.DisputeReason{expected}, listDisputeReasons(scenario))

			scenario.Organizer.VoidSale(conflict.ID, apitest.BuildItemLine(scenario.Jacket))

			assert.Equal(t, api.ItemStatusSold, scenario.Organizer.ReloadItem(scenario.Jacket).Status)
			assert.Equal(t, map[int]int{9: 0, 42: 450}, scenario.GenerateGrossByVendor())
		})
	}
}

func TestWithdrawnItemStaysWithdrawnWhenItsSaleIsVoided(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	withdrawItem(scenario, scenario.Jacket)
	conflict := scenario.Register.UploadConflict(api.ConflictReasonItemUnavailable, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.VoidSale(conflict.ID)

	assert.Equal(t, api.ItemStatusWithdrawn, scenario.Organizer.ReloadItem(scenario.Jacket).Status)
}

func TestKeepingAManualLineRestoresItsDeletedVendor(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	vendor := scenario.Organizer.CreateVendor(scenario.Bazaar.ID, nil)
	scenario.Organizer.Delete(scenario.BuildPath("vendors", vendor.ID)).RequireStatus(http.StatusNoContent)
	conflict := scenario.Register.UploadConflict(api.ConflictReasonItemUnavailable, apitest.BuildManualLine(vendor.Number, 300))
	scenario.Organizer.CreateVendor(scenario.Bazaar.ID, apitest.JSON{"name": "Next free number"})

	voided := scenario.Organizer.VoidSale(conflict.ID, apitest.BuildManualLine(vendor.Number, 300))

	assert.Equal(t, vendor.ID, scenario.GetSale(*voided.ReplacedBySaleID).Lines[0].VendorID)
	assert.Equal(t, 300, scenario.GenerateGrossByVendor()[vendor.Number])
}

func TestConflictHasTheFirstReasonThatApplies(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	withdrawItem(scenario, scenario.Boots)
	lines := []api.SaleLineCreate{apitest.BuildItemLine(scenario.Jacket), apitest.BuildItemLine(scenario.Boots)}

	scenario.Organizer.VoidSale(scenario.Register.UploadConflict(api.ConflictReasonItemUnavailable, lines...).ID)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	scenario.Organizer.VoidSale(scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, lines...).ID)
	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarSettled, lines...)
}

func TestConflictsArePagedInOrderOfArrival(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	_, doubleSale := sellJacketTwice(scenario)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	lateSale := scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Boots))

	firstPage := scenario.ListConflicts("limit=1")
	secondPage := scenario.ListConflicts("limit=1&cursor=" + firstPage.NextCursor.MustGet())

	assert.Equal(t, doubleSale, firstPage.Data[0].Sale)
	assert.Equal(t, []api.Conflict{{Sale: lateSale, DisputedLines: []api.DisputedLine{}}}, secondPage.Data)
	assert.True(t, secondPage.NextCursor.IsNull())
}

func TestConflictCountsCoverAllPages(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sellJacketTwice(scenario)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Boots))

	actual := scenario.ListConflicts("limit=1")

	assert.Equal(t, []int{2, 1, 300}, []int{actual.TotalCount, actual.LateSaleCount, actual.LateSaleTotalCents})
}

func TestAcceptingLateSalesCountsMoreThanOneBatch(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	for range 101 {
		scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildManualLine(9, 100))
	}

	actual := scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)

	assert.Equal(t, 101, actual)
	assert.Equal(t, map[int]int{9: 10100, 42: 0}, scenario.GenerateGrossByVendor())
}

func TestAcceptingALateSaleDoesNotCreditASoldItemAgain(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)

	actual := scenario.ListConflicts("").Data
	require.Len(t, actual, 1)
	assert.Equal(t, new(api.ConflictReasonItemAlreadySold), actual[0].Sale.ConflictReason)
}
