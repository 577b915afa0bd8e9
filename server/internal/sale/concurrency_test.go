package sale_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func listStatuses(responses []apitest.Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	return statuses
}

func prepareUpload(scenario *apitest.SaleScenario, lines ...api.SaleLineCreate) func() apitest.Response {
	body := scenario.Organizer.NewRegister(scenario.Bazaar.ID).BuildSale(lines...)
	return func() apitest.Response { return scenario.Organizer.Post("/sales", body) }
}

func TestConcurrentUploadsOfOneSaleHaveOneEffect(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	uploadSale := prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket), apitest.BuildManualLine(77, 300))

	responses := scenario.Server.RaceForLock(scenario.Bazaar.ID, uploadSale, uploadSale, uploadSale)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK, http.StatusOK}, listStatuses(responses))
	assert.Equal(t, 1, scenario.Organizer.ListRegisters(scenario.Bazaar.ID)[0].ReceivedSaleCount)
	assert.Equal(t, map[int]int{9: 0, 42: 450, 77: 300}, scenario.GenerateGrossByVendor())
}

func TestConcurrentSalesOfOneItemGiveItOneOwner(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	responses := scenario.Server.RaceForLock(scenario.Bazaar.ID,
		prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket)),
		prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket)),
		prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket)),
	)

	statuses := listStatuses(responses)
	require.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
	expected := apitest.Decode[api.Sale](responses[slices.Index(statuses, http.StatusCreated)], http.StatusCreated).ID
	assert.Equal(t, &expected, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
}

func TestConcurrentVoidsRecordOneReplacement(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	saleID := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID
	voidSale := func() apitest.Response { return scenario.Organizer.PostVoid(saleID, apitest.BuildManualLine(9, 450)) }

	responses := scenario.Server.RaceForLock(scenario.Bazaar.ID, voidSale, voidSale)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, listStatuses(responses))
	assert.Equal(t, map[int]int{9: 450, 42: 0}, scenario.GenerateGrossByVendor())
}

func TestSaleConcurrentWithAVoidOfTheOwnerGetsTheItem(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	saleID := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID

	scenario.Server.RaceForLock(scenario.Bazaar.ID,
		prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket)),
		func() apitest.Response { return scenario.Organizer.PostVoid(saleID) },
	)

	sales := scenario.ListSales("status=completed&syncState=synced").Data
	require.Len(t, sales, 1)
	assert.Equal(t, &sales[0].ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
}

func TestSaleConcurrentWithFinalizingEitherBlocksItOrIsLate(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	uploadSale := prepareUpload(scenario, apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID)

	responses := scenario.Server.RaceForLock(scenario.Bazaar.ID, uploadSale, func() apitest.Response {
		return scenario.Organizer.Post(scenario.BuildPath("settlements/finalize"), nil)
	})

	expected := [][]int{{http.StatusCreated, http.StatusConflict}, {http.StatusConflict, http.StatusOK}}
	assert.Contains(t, expected, listStatuses(responses))
}
