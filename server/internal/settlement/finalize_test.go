package settlement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func postFinalization(scenario *apitest.SaleScenario, body any) apitest.Response {
	return scenario.Organizer.Post(scenario.BuildPath("settlements/finalize"), body)
}

func TestFinalizingMakesSettlementsFinalAndTheBazaarSettled(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Register.SendHeartbeat(apitest.JSON{"isSelling": false})
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	actual := apitest.Decode[api.SettlementList](postFinalization(scenario, nil), http.StatusOK)

	assert.Equal(t, api.SettlementStatusFinal, findSettlement(t, actual, 42).Status)
	assert.Equal(t, api.BazaarStatusSettled, apitest.Decode[api.Bazaar](scenario.Organizer.Get(scenario.BuildPath()), http.StatusOK).Status)
}

func TestRepeatedFinalizingHasOneEffect(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	expected := scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)

	actual := apitest.Decode[api.SettlementList](postFinalization(scenario, nil), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Len(t, scenario.ListAuditDetails(api.AuditActionBazaarSettled), 1)
}

func TestFinalizingNamesTheFirstCheckThatFails(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	postFinalization(scenario, nil).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarNotClosed)
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	postFinalization(scenario, nil).RequireProblem(http.StatusConflict, api.ErrorCodeSettlementsOutdated)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)
	scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))
	postFinalization(scenario, nil).RequireProblem(http.StatusConflict, api.ErrorCodeConflictsUnresolved)
	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)
	postFinalization(scenario, nil).RequireProblem(http.StatusConflict, api.ErrorCodeSettlementsOutdated)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)
	postFinalization(scenario, nil).RequireProblem(http.StatusConflict, api.ErrorCodeRegistersIncomplete)
}

func TestIgnoringOneRegisterDoesNotIgnoreAnother(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.SendHeartbeat(nil)
	scenario.Organizer.NewRegister(scenario.Bazaar.ID).SendHeartbeat(apitest.JSON{"isSelling": false, "saleCount": 1})
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	response := postFinalization(scenario, apitest.JSON{"ignoredRegisterIds": []uuid.UUID{scenario.Register.ID}})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRegistersIncomplete)
}

func TestOnlyIncompleteRegistersAreAuditedAsIgnored(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.SendHeartbeat(apitest.JSON{"deviceName": "Lost phone"})
	scenario.Organizer.NewRegister(scenario.Bazaar.ID).SendHeartbeat(apitest.JSON{"isSelling": false})

	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)

	expected := []api.AuditDetails{{DeviceName: new("Lost phone")}}
	assert.Equal(t, expected, scenario.ListAuditDetails(api.AuditActionRegisterIgnored))
}

func TestBazaarWithoutVendorsCanBeFinalized(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).CreateUser("Olga")
	bazaarID := organizer.CloseBazaar(organizer.OpenBazaar(organizer.CreateBazaar(nil).ID).ID).ID

	organizer.Post(apitest.BuildPath(bazaarID, "settlements/finalize"), nil).RequireStatus(http.StatusOK)

	actual := apitest.Decode[api.Bazaar](organizer.Get(apitest.BuildPath(bazaarID)), http.StatusOK)
	assert.Equal(t, api.BazaarStatusSettled, actual.Status)
}

func TestLateSaleIsOutstandingInABazaarFinalizedWithoutVendors(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).CreateUser("Olga")
	bazaarID := organizer.CloseBazaar(organizer.OpenBazaar(organizer.CreateBazaar(apitest.JSON{"commissionPct": 0}).ID).ID).ID
	organizer.Post(apitest.BuildPath(bazaarID, "settlements/finalize"), nil).RequireStatus(http.StatusOK)
	organizer.NewRegister(bazaarID).UploadConflict(api.ConflictReasonBazaarSettled, apitest.BuildManualLine(7, 300))

	organizer.AcceptLateSales(bazaarID)

	actual := apitest.Decode[api.SettlementList](organizer.Get(apitest.BuildPath(bazaarID, "settlements")), http.StatusOK)
	assert.Equal(t, 300, actual.Totals.OutstandingCents)
}
