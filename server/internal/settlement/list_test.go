package settlement_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/apitest"
)

func TestSettlementsAreFilteredBySearchAndPayment(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.CreateVendor(scenario.Bazaar.ID, apitest.JSON{"number": 100, "name": "100% Wool"})
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))
	recordPayment(scenario, settleJacketSale(t, scenario), 360)

	cases := map[string][]int{
		"search=muller":              {42},
		"search=0042":                {42},
		"search=%25":                 {100},
		"payment=paid":               {42},
		"payment=unpaid":             {9},
		"payment=unpaid&search=anna": nil,
	}
	for query, expected := range cases {
		assert.Equal(t, expected, listVendorNumbers(scenario.ListSettlements(query)), query)
	}
}

func TestSettlementsArePagedByVendorNumber(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	firstPage := scenario.ListSettlements("limit=1")
	secondPage := scenario.ListSettlements("limit=1&cursor=" + firstPage.NextCursor.MustGet())

	assert.Equal(t, []int{9}, listVendorNumbers(firstPage))
	assert.Equal(t, []int{42}, listVendorNumbers(secondPage))
	assert.True(t, secondPage.NextCursor.IsNull())
}

func TestSettlementSearchIgnoresRepeatedSpaces(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	assert.Equal(t, []int{42}, listVendorNumbers(scenario.ListSettlements("search=anna++muller")))
}

func TestSettlementCursorAboveInt32ReturnsAnEmptyPage(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)
	cursor := base64.RawURLEncoding.EncodeToString([]byte("2147483648"))

	assert.Empty(t, scenario.ListSettlements("cursor="+cursor).Data)
}
