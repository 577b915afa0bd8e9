package sale_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

// carryOverJacket closes a bazaar, carries its items into a new open one, and returns the jacket there.
func carryOverJacket(scenario *apitest.SaleScenario, bazaarID uuid.UUID) api.Item {
	scenario.Organizer.CloseBazaar(bazaarID)
	nextBazaar := apitest.Decode[api.Bazaar](scenario.Organizer.Post(apitest.BuildPath(bazaarID, "copy"), apitest.JSON{
		"id": uuid.New(), "name": "Next period", "startsAt": time.Now(), "endsAt": time.Now().Add(time.Hour),
		"includeVendors": true, "includeUnsoldItems": true, "openImmediately": true,
		"ignoredRegisterIds": scenario.Organizer.ListRegisterIDs(bazaarID),
	}), http.StatusCreated)
	return scenario.Organizer.ListItems(nextBazaar.ID, "code="+scenario.Jacket.Code).Data[0]
}

func TestOfflineSaleOfACarriedItemIsAConflict(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	carryOverJacket(scenario, scenario.Bazaar.ID)

	scenario.Organizer.Post("/sales", body).RequireProblem(http.StatusConflict, api.ErrorCodeItemUnavailable)

	assert.Equal(t, []api.DisputeReason{api.DisputeReasonCarriedOver}, listDisputeReasons(scenario))
}

func TestCountingACarriedItemDeletesItFromEveryLaterBazaar(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	secondCopy := carryOverJacket(scenario, scenario.Bazaar.ID)
	thirdCopy := carryOverJacket(scenario, secondCopy.BazaarID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)

	assert.Equal(t, 450, scenario.GenerateGrossByVendor()[42])
	assert.Empty(t, scenario.Organizer.ListItems(secondCopy.BazaarID, "code="+secondCopy.Code).Data)
	scenario.Organizer.NewRegister(thirdCopy.BazaarID).UploadConflict(api.ConflictReasonItemUnavailable, apitest.BuildItemLine(thirdCopy))
}

func TestDeletedCopyIsInTheCatalogChangesOfTheNextBazaar(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	jacketCopy := carryOverJacket(scenario, scenario.Bazaar.ID)
	catalogPath := apitest.BuildPath(jacketCopy.BazaarID, "catalog")
	version := apitest.Decode[api.CatalogPage](scenario.Organizer.Get(catalogPath), http.StatusOK).Version
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)

	actual := apitest.Decode[api.CatalogPage](scenario.Organizer.Get(fmt.Sprint(catalogPath, "?sinceVersion=", version)), http.StatusOK).Items
	require.Len(t, actual, 1)
	assert.Equal(t, jacketCopy.ID, actual[0].ID)
	assert.Equal(t, new(true), actual[0].IsDeleted)
}

func TestItemWhoseCopyWasDeletedCanBePickedUpInTheSourceBazaar(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	carryOverJacket(scenario, scenario.Bazaar.ID)
	lateSale := scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)
	scenario.Organizer.VoidSale(*scenario.GetSale(lateSale.ID).ReplacedBySaleID)
	pickup := api.PickupUpdate{Items: []api.PickupEntry{{ItemID: scenario.Jacket.ID, PickupStatus: new(api.PickupStatusReturned)}}}

	scenario.Organizer.Put(scenario.BuildPath("vendors", scenario.Vendor42.ID, "pickup"), pickup).RequireStatus(http.StatusOK)
}

func TestItemSoldInTheNextBazaarIsNotCreditedAgain(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	jacketCopy := carryOverJacket(scenario, scenario.Bazaar.ID)
	scenario.Organizer.NewRegister(jacketCopy.BazaarID).UploadSale(apitest.BuildItemLine(jacketCopy))
	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarSettled, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)

	assert.Equal(t, []api.DisputeReason{api.DisputeReasonSoldInNextBazaar}, listDisputeReasons(scenario))
	assert.Zero(t, scenario.ListSettlements("").Totals.OutstandingCents)
}
