package settlement_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/pdf/pdftest"
)

// readSlipPages returns the text of each page, with white space collapsed.
func readSlipPages(t *testing.T, scenario *apitest.SaleScenario, segments ...any) []string {
	pages := pdftest.ExtractPages(t, scenario.Organizer.Get(scenario.BuildPath(segments...)).RequireStatus(http.StatusOK).Body)
	for index, page := range pages {
		pages[index] = strings.Join(strings.Fields(page), " ")
	}
	return pages
}

func assertSlipContains(t *testing.T, scenario *apitest.SaleScenario, settlement api.Settlement, expectedTexts ...string) {
	t.Helper()
	actual := readSlipPages(t, scenario, "settlements", settlement.ID, "slip")[0]
	for _, expected := range expectedTexts {
		assert.Contains(t, actual, expected)
	}
}

func TestSlipHasALineForEachFee(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{
		"commissionPct": 15, "labelFeeCents": 100, "participationFeeCents": 300, "payoutRoundingCents": 10,
	})
	scenario.Register.UploadSale(apitest.BuildManualLine(42, 18700))

	assertSlipContains(t, scenario, settleJacketSale(t, scenario),
		"Sales €191.50", "Commission 15% -€28.73", "Label fees, 2 items -€2.00", "Participation fee -€3.00",
		"Rounding €0.03", "Payout €157.80", "3 × €50.00", "date, signature")
}

func TestSlipAddsUpWhenFeesExceedGross(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"labelFeeCents": 250, "participationFeeCents": 300})
	scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor42.ID), apitest.JSON{"participationFeeStatus": "prepaid"})

	assertSlipContains(t, scenario, settleJacketSale(t, scenario),
		"Participation fee, prepaid €0.00", "Waived remainder €1.40", "Payout €0.00")
}

func TestSlipUsesTheBazaarLocale(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"locale": "de-DE", "commissionPct": 12.5})

	assertSlipContains(t, scenario, settleJacketSale(t, scenario), "Provision 12,5 % -0,56 €", "Auszahlung 3,94 €")
}

func TestSlipShowsBothPricesOfAnOverride(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"allowPriceOverride": true})
	line := apitest.BuildItemLine(scenario.Boots)
	line.PriceCents = 250
	scenario.Register.UploadSale(line)

	assertSlipContains(t, scenario, settleJacketSale(t, scenario), "Label price Price", "0042002 Boots €3.00 €2.50")
}

func TestSlipShowsThePickupStatus(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	settlement := settleJacketSale(t, scenario)

	pickup := apitest.JSON{"items": []apitest.JSON{{"itemId": scenario.Boots.ID, "pickupStatus": "donated"}}}
	scenario.Organizer.Put(scenario.BuildPath("vendors", scenario.Vendor42.ID, "pickup"), pickup).RequireStatus(http.StatusOK)

	assertSlipContains(t, scenario, settlement, "Not sold (1)", "0042002 Boots Donated €3.00")
}

func TestSlipLeadsFromThePayoutToTheOutstandingAmount(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	settlement := recordPayment(scenario, settleJacketSale(t, scenario), 360)

	countLateSale(scenario, apitest.BuildItemLine(scenario.Boots))

	assertSlipContains(t, scenario, settlement,
		"Payout €3.60", "Late sales, after deductions €2.40", "-€3.60", "Still owed €2.40", "Late sales (1)")
}

func TestSlipSaysWhenItIsADraftOrOutdated(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	draft := findSettlement(t, scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID), 42)
	assertSlipContains(t, scenario, draft, "Draft: amounts can still change")

	uploadOfflineSale(scenario, apitest.BuildItemLine(scenario.Jacket))

	assertSlipContains(t, scenario, draft, "Outdated draft")
}

func TestLongSlipListsEveryItemOnceOnNumberedPages(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	items := scenario.Organizer.CreateItems(scenario.Vendor9, 100)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	pages := readSlipPages(t, scenario, "settlements/slips")

	require.Len(t, pages, 4)
	assert.Contains(t, pages[2], "Vendor 9 · Spring Kids Sale Page 3")
	assert.Contains(t, pages[3], "Vendor 42 · Spring Kids Sale Page 1")
	for _, item := range items {
		assert.Equal(t, 1, strings.Count(strings.Join(pages, " "), item.Code), item.Code)
	}
}

func TestAllSlipsNeedSettlements(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	scenario.Organizer.Get(scenario.BuildPath("settlements/slips")).RequireProblem(http.StatusConflict, api.ErrorCodeSettlementsMissing)
}
