package sale_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func listSaleIDs(sales []api.Sale) (saleIDs []uuid.UUID) {
	for _, sale := range sales {
		saleIDs = append(saleIDs, sale.ID)
	}
	return saleIDs
}

func TestSalesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	first := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	second := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Boots))
	third := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))

	firstPage := scenario.ListSales("limit=2")
	secondPage := scenario.ListSales("limit=2&cursor=" + firstPage.NextCursor.MustGet())

	assert.Equal(t, []api.Sale{third, second}, firstPage.Data)
	assert.Equal(t, []api.Sale{first}, secondPage.Data)
	assert.True(t, secondPage.NextCursor.IsNull())
}

func TestCashierListsOnlyOneRegisterAtATime(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cashier := scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier)
	expected := cashier.NewRegister(scenario.Bazaar.ID).UploadSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Boots))

	actual := apitest.Decode[api.SaleList](cashier.Get(scenario.BuildPath("sales?registerId="+expected.RegisterID.String())), http.StatusOK)

	assert.Equal(t, []api.Sale{expected}, actual.Data)
	cashier.Get(scenario.BuildPath("sales")).RequireStatus(http.StatusForbidden)
}

func TestSinceVersionListsEverySaleThatAVoidChanged(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner, conflict := sellJacketTwice(scenario)
	unchanged := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Boots))
	voided := scenario.Organizer.VoidSale(owner.ID, apitest.BuildManualLine(42, 450))

	actual := scenario.ListSales(fmt.Sprint("sinceVersion=", unchanged.Version))

	assert.ElementsMatch(t, []uuid.UUID{owner.ID, *voided.ReplacedBySaleID, conflict.ID}, listSaleIDs(actual.Data))
}
