package sale_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func TestVoidReleasesItems(t *testing.T) {
	t.Parallel()
	for expected, useLabels := range map[api.ItemStatus]bool{api.ItemStatusLabeled: true, api.ItemStatusRegistered: false} {
		t.Run(string(expected), func(t *testing.T) {
			scenario := apitest.NewSaleScenario(t, apitest.JSON{"useLabels": useLabels})
			sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))

			scenario.Organizer.VoidSale(sale.ID)

			actual := scenario.Organizer.ReloadItem(scenario.Jacket)
			assert.Equal(t, expected, actual.Status)
			assert.Nil(t, actual.SaleID)
			assert.Nil(t, actual.SoldAt)
		})
	}
}

func TestReplacementKeepsRegisterCashierAndCreationTime(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cashier := scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier)
	original := cashier.NewRegister(scenario.Bazaar.ID).UploadSale(apitest.BuildItemLine(scenario.Jacket))

	actual := scenario.GetSale(*scenario.Organizer.VoidSale(original.ID, apitest.BuildItemLine(scenario.Bicycle)).ReplacedBySaleID)

	assert.Equal(t, &original.ID, actual.ReplacesSaleID)
	assert.Equal(t, original.RegisterID, actual.RegisterID)
	assert.Equal(t, original.CashierID, actual.CashierID)
	assert.Equal(t, original.CreatedAt, actual.CreatedAt)
}

func TestReleasedItemPassesToTheNextSaleAndResolvesItsConflict(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner, second := sellJacketTwice(scenario)
	third := scenario.Register.UploadConflict(api.ConflictReasonItemAlreadySold, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.VoidSale(owner.ID)

	assert.Equal(t, &second.ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
	assert.Equal(t, []api.Sale{third}, scenario.ListSales("syncState=conflict").Data)
}

func TestReplacementKeepsItsOrderOfArrival(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner, second := sellJacketTwice(scenario)
	scenario.Register.UploadConflict(api.ConflictReasonItemAlreadySold, apitest.BuildItemLine(scenario.Jacket))
	expected := scenario.Organizer.VoidSale(second.ID, apitest.BuildItemLine(scenario.Jacket)).ReplacedBySaleID

	scenario.Organizer.VoidSale(owner.ID)

	assert.Equal(t, expected, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
}

func TestReplacementKeepsAnItemThatALaterSaleDisputes(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner, conflict := sellJacketTwice(scenario)

	expected := scenario.Organizer.VoidSale(owner.ID, apitest.BuildItemLine(scenario.Jacket)).ReplacedBySaleID

	assert.Equal(t, expected, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
	assert.Equal(t, conflict, scenario.GetSale(conflict.ID))
}

func TestCorrectionToASoldItemIsAConflict(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	first := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Boots))
	second := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))

	actual := scenario.GetSale(*scenario.Organizer.VoidSale(first.ID, apitest.BuildItemLine(scenario.Jacket)).ReplacedBySaleID)

	assert.Equal(t, new(api.ConflictReasonItemAlreadySold), actual.ConflictReason)
	assert.Equal(t, &second.ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
}

func TestConflictRemainsWhileAnotherItemIsDisputed(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))
	owner, conflict := sellJacketTwice(scenario)

	scenario.Organizer.VoidSale(owner.ID)

	assert.Equal(t, api.SyncStateConflict, scenario.GetSale(conflict.ID).SyncState)
}

func TestLateSaleGetsAReleasedItemButStaysInConflict(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	owner := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.CloseBazaar(scenario.Bazaar.ID)
	lateSale := scenario.Register.UploadConflict(api.ConflictReasonBazaarClosed, apitest.BuildItemLine(scenario.Jacket))

	scenario.Organizer.VoidSale(owner.ID)

	assert.Equal(t, &lateSale.ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
	assert.Equal(t, api.SyncStateConflict, scenario.GetSale(lateSale.ID).SyncState)
}

func TestRepeatedVoidHasOneEffect(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	line := apitest.BuildManualLine(9, 300)
	expected := scenario.Organizer.VoidSale(sale.ID, line)

	actual := scenario.Organizer.VoidSale(sale.ID, line)

	assert.Equal(t, expected, actual)
	assert.Equal(t, map[int]int{9: 300, 42: 0}, scenario.GenerateGrossByVendor())
}

func TestSecondVoidWithOtherLinesIsRefused(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sale := scenario.Organizer.VoidSale(scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID)

	scenario.Organizer.PostVoid(sale.ID, apitest.BuildManualLine(9, 300)).RequireProblem(http.StatusConflict, api.ErrorCodeSaleAlreadyVoided)
}

func TestSaleInAFinalSettlementCannotBeVoided(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)

	scenario.Organizer.PostVoid(sale.ID).RequireProblem(http.StatusConflict, api.ErrorCodeSaleSettled)
}

func TestVoidIsAuditedWithTheRemovedAmount(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.SendHeartbeat(nil)
	sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket), apitest.BuildItemLine(scenario.Boots))

	scenario.Organizer.VoidSale(sale.ID, apitest.BuildItemLine(scenario.Boots))

	expected := []api.AuditDetails{{SaleID: &sale.ID, DeviceName: new("Entrance"), AmountCents: new(450)}}
	assert.Equal(t, expected, scenario.ListAuditDetails(api.AuditActionSaleVoided))
}

func TestCorrectionToAnUnknownItemIsRefusedWithoutEffect(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	expected := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	line := apitest.BuildItemLine(scenario.Boots)
	line.ItemID = new(uuid.New())

	scenario.Organizer.PostVoid(expected.ID, line).RequireFieldError("replacementLines.0.itemId", api.FieldErrorCodeNotFound)

	assert.Equal(t, expected, scenario.GetSale(expected.ID))
	assert.Equal(t, &expected.ID, scenario.Organizer.ReloadItem(scenario.Jacket).SaleID)
}
