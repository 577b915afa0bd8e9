package settlement_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func recordPayment(scenario *apitest.SaleScenario, settlement api.Settlement, paidCents int) api.Settlement {
	response := scenario.Organizer.Put(scenario.BuildPath("settlements", settlement.ID, "payment"), api.Payment{PaidCents: paidCents})
	return apitest.Decode[api.Settlement](response, http.StatusOK)
}

// settleJacketSale returns vendor 42's final settlement for the jacket.
func settleJacketSale(t *testing.T, scenario *apitest.SaleScenario) api.Settlement {
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	return findSettlement(t, scenario.Organizer.SettleBazaar(scenario.Bazaar.ID), 42)
}

func countLateSale(scenario *apitest.SaleScenario, lines ...api.SaleLineCreate) {
	scenario.Register.UploadConflict(api.ConflictReasonBazaarSettled, lines...)
	scenario.Organizer.AcceptLateSales(scenario.Bazaar.ID)
}

func TestDraftCannotBePaid(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	draft := scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID).Data[0]

	response := scenario.Organizer.Put(scenario.BuildPath("settlements", draft.ID, "payment"), api.Payment{})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeSettlementNotFinal)
}

func TestPaymentReducesTheOutstandingAmount(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	actual := recordPayment(scenario, settleJacketSale(t, scenario), 300)

	assert.Equal(t, api.SettlementStatusPaid, actual.Status)
	assert.NotNil(t, actual.PaidAt)
	assert.Equal(t, 60, actual.OutstandingCents)
}

func TestUndoingAPaymentRestoresTheFinalSettlement(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	expected := settleJacketSale(t, scenario)
	recordPayment(scenario, expected, 360)

	actual := apitest.Decode[api.Settlement](scenario.Organizer.Delete(scenario.BuildPath("settlements", expected.ID, "payment")), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestRepeatedPaymentAndUndoAreAuditedOnceEach(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	settlement := settleJacketSale(t, scenario)

	for range 2 {
		recordPayment(scenario, settlement, 360)
	}
	for range 2 {
		scenario.Organizer.Delete(scenario.BuildPath("settlements", settlement.ID, "payment")).RequireStatus(http.StatusOK)
	}

	expected := []api.AuditDetails{{VendorNumber: new(42), AmountCents: new(360)}}
	assert.Equal(t, expected, scenario.ListAuditDetails(api.AuditActionPaymentRecorded))
	assert.Equal(t, expected, scenario.ListAuditDetails(api.AuditActionPaymentUndone))
}

func TestLateSaleIsOwedOnlyWhileItIsCounted(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	paid := recordPayment(scenario, settleJacketSale(t, scenario), 360)
	owed := paid
	owed.OutstandingCents = 240

	lateSale := scenario.Register.UploadConflict(api.ConflictReasonBazaarSettled, apitest.BuildItemLine(scenario.Boots))
	assert.Equal(t, paid, findSettlement(t, scenario.ListSettlements("payment=paid"), 42))

	replacementID := *scenario.Organizer.VoidSale(lateSale.ID, apitest.BuildItemLine(scenario.Boots)).ReplacedBySaleID
	assert.Equal(t, owed, findSettlement(t, scenario.ListSettlements("payment=unpaid"), 42))

	scenario.Organizer.VoidSale(replacementID)
	assert.Equal(t, paid, findSettlement(t, scenario.ListSettlements("payment=paid"), 42))
}

func TestLateSaleIsOwedToAVendorWhoHadNoSettlement(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"participationFeeCents": 300})
	scenario.Organizer.Delete(scenario.BuildPath("vendors", scenario.Vendor9.ID))
	require.Equal(t, []int{42}, listVendorNumbers(scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)))

	countLateSale(scenario, apitest.BuildItemLine(scenario.Bicycle), apitest.BuildManualLine(77, 1000))

	actual := scenario.ListSettlements("")
	assert.Equal(t, 1300, findSettlement(t, actual, 9).OutstandingCents)
	assert.Equal(t, 500, findSettlement(t, actual, 77).OutstandingCents)
	assert.Zero(t, actual.Totals.GrossCents)
}

func TestOverpaymentDoesNotReduceWhatOthersAreOwed(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))

	recordPayment(scenario, settleJacketSale(t, scenario), 400)

	cash := apitest.Decode[api.CashBreakdown](scenario.Organizer.Get(scenario.BuildPath("settlements/cash-breakdown")), http.StatusOK)
	assert.Equal(t, 1600, cash.TotalCents)
	assert.Equal(t, 1600, scenario.ListSettlements("").Totals.UnpaidCents)
}
