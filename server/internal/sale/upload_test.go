package sale_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func TestUploadMarksItemsSold(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))

	sale := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	actual := scenario.Organizer.ReloadItem(scenario.Jacket)
	assert.Equal(t, api.ItemStatusSold, actual.Status)
	assert.Equal(t, &sale.ID, actual.SaleID)
	assert.Equal(t, &sale.CreatedAt, actual.SoldAt)
}

func TestChangeIsTenderedMinusTotal(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	body.TenderedCents, body.ChangeCents = 1000, 550

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	assert.Equal(t, 550, actual.ChangeCents)
}

func TestRepeatedUploadReturnsTheSameSale(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.SendHeartbeat(nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket), apitest.BuildManualLine(77, 300))
	expected := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Equal(t, map[int]int{9: 0, 42: 450, 77: 300}, scenario.GenerateGrossByVendor())
}

func TestRepeatedUploadOfAConflictIsAnsweredFromItsCurrentState(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusConflict)

	scenario.Organizer.Post("/sales", body).RequireProblem(http.StatusConflict, api.ErrorCodeItemAlreadySold)
	scenario.Organizer.VoidSale(body.ID)
	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusOK)

	assert.Equal(t, api.SaleStatusVoided, actual.Status)
}

func TestRepeatedUploadAfterFinalizingIsNoLateSale(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)
	scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusOK)

	assert.True(t, actual.IsSettled)
}

func TestSaleIDWithOtherContentIsRefusedWithoutEffect(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Boots), apitest.BuildManualLine(77, 150))
	body.ID = scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID

	scenario.Organizer.Post("/sales", body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSaleIDReused)

	assert.Equal(t, api.ItemStatusRegistered, scenario.Organizer.ReloadItem(scenario.Boots).Status)
	assert.Equal(t, map[int]int{9: 0, 42: 450}, scenario.GenerateGrossByVendor())
}

func TestMalformedSaleIsRefused(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cases := []struct {
		field    string
		expected api.FieldErrorCode
		edit     func(body *api.SaleCreate)
	}{
		{"totalCents", api.FieldErrorCodeMismatch, func(body *api.SaleCreate) { body.TotalCents = 700 }},
		{"tenderedCents", api.FieldErrorCodeOutOfRange, func(body *api.SaleCreate) { body.TenderedCents = 700 }},
		{"changeCents", api.FieldErrorCodeMismatch, func(body *api.SaleCreate) { body.ChangeCents = 10 }},
		{"cashierId", api.FieldErrorCodeNotFound, func(body *api.SaleCreate) { body.CashierID = scenario.Server.CreateUser("Nina").User.ID }},
		{"lines.1.id", api.FieldErrorCodeDuplicate, func(body *api.SaleCreate) { body.Lines[1].ID = body.Lines[0].ID }},
		{"lines.1.itemId", api.FieldErrorCodeDuplicate, func(body *api.SaleCreate) { body.Lines[1].ItemID = body.Lines[0].ItemID }},
	}
	for _, testCase := range cases {
		body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket), apitest.BuildItemLine(scenario.Boots))
		testCase.edit(&body)

		scenario.Organizer.Post("/sales", body).RequireFieldError(testCase.field, testCase.expected)
	}
	assert.Empty(t, scenario.ListSales("").Data)
}

func TestBazaarInSetupRefusesSales(t *testing.T) {
	t.Parallel()
	organizer := apitest.NewServer(t).CreateUser("Olga")
	body := organizer.NewRegister(organizer.CreateBazaar(nil).ID).BuildSale(apitest.BuildManualLine(7, 300))

	organizer.Post("/sales", body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeBazaarNotOpen)
}

func TestVendorIsCreditedWhatTheCustomerPaid(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	line := apitest.BuildItemLine(scenario.Jacket)
	scenario.Organizer.Patch(scenario.BuildPath("items", scenario.Jacket.ID), apitest.JSON{"priceCents": 900}).RequireStatus(http.StatusOK)

	scenario.Register.UploadSale(line)

	assert.Equal(t, map[int]int{9: 0, 42: 450}, scenario.GenerateGrossByVendor())
}

func TestItemLineCreditsTheItemVendorWhateverNumberItCarries(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	line := apitest.BuildItemLine(scenario.Jacket)
	line.VendorNumber = 9

	actual := scenario.Register.UploadSale(line).Lines[0]

	assert.Equal(t, scenario.Vendor42.ID, actual.VendorID)
}

func TestUnknownVendorNumberCreatesOnePlaceholder(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	sale := scenario.Register.UploadSale(apitest.BuildManualLine(77, 300), apitest.BuildManualLine(77, 200))

	expected := []api.PlaceholderVendor{{ID: sale.Lines[1].VendorID, Number: 77}}
	assert.Equal(t, expected, scenario.ListSettlements("").PlaceholderVendors)
}

func TestLineWithAnItemOfAnotherBazaarBecomesManual(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	foreignItem := scenario.Organizer.CreateItem(scenario.Organizer.CreateVendor(scenario.Organizer.CreateBazaar(nil).ID, apitest.JSON{"number": 42}), nil)

	actual := scenario.Register.UploadSale(apitest.BuildItemLine(foreignItem)).Lines[0]

	expected := api.SaleLine{
		ID: actual.ID, SaleID: actual.SaleID, VendorID: scenario.Vendor42.ID, VendorNumber: 42, PriceCents: 450, Manual: true,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, foreignItem, scenario.Organizer.ReloadItem(foreignItem))
}

func TestSaleOfAFormerMemberKeepsItsCashier(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cashier := scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier)
	body := cashier.NewRegister(scenario.Bazaar.ID).BuildSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.Delete(scenario.Organizer.FindMembershipPath(scenario.Bazaar.ID, cashier)).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	assert.Equal(t, cashier.User.ID, actual.CashierID)
}

func TestSaleOfADeletedAccountKeepsItsCashier(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cashier := scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier)
	body := cashier.NewRegister(scenario.Bazaar.ID).BuildSale(apitest.BuildItemLine(scenario.Jacket))
	cashier.SendRequest(http.MethodDelete, "/me", apitest.JSON{"password": apitest.Password}).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	assert.Equal(t, cashier.User.ID, actual.CashierID)
}

func TestSaleOfAnUnknownCashierIsAttributedToTheUploader(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	body.CashierID = uuid.New()

	actual := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	assert.Equal(t, scenario.Organizer.User.ID, actual.CashierID)
}

func TestRepeatedUploadWithAnUnknownCashierReturnsTheSameSaleToEveryUploader(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	cashier := scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	body.CashierID = uuid.New()
	expected := apitest.Decode[api.Sale](scenario.Organizer.Post("/sales", body), http.StatusCreated)

	for _, uploader := range []*apitest.Client{scenario.Organizer, cashier} {
		actual := apitest.Decode[api.Sale](uploader.Post("/sales", body), http.StatusOK)

		assert.Equal(t, expected, actual)
	}
}

func TestSaleIDWithAnotherKnownCashierIsRefused(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)
	body.CashierID = scenario.Organizer.AddMember(scenario.Bazaar.ID, api.RoleCashier).User.ID

	scenario.Organizer.Post("/sales", body).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSaleIDReused)
}

func TestSaleCreatedBeforeTheCloseIsAcceptedAfterIt(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	body.CreatedAt = scenario.Organizer.CloseBazaar(scenario.Bazaar.ID).ClosedAt.Add(-5 * time.Minute)

	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, map[int]int{9: 0, 42: 450}, scenario.GenerateGrossByVendor())
}

func TestSaleAtTheLineAndPriceLimitsIsAccepted(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	lines := make([]api.SaleLineCreate, 999)
	for index := range lines {
		lines[index] = apitest.BuildManualLine(42, 999_990)
	}

	scenario.Register.UploadSale(lines...)

	assert.Equal(t, 998_990_010, scenario.GenerateGrossByVendor()[42])
}
