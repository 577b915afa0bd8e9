package bazaarcopy_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

var carryOverOptions = JSON{"includeVendors": true, "includeUnsoldItems": true}

func (f fixture) carryOver() api.Bazaar {
	f.CloseBazaar(f.source.ID)
	return f.copyBazaar(carryOverOptions)
}

func TestCarriedItemKeepsCodeFieldsAndLabel(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, JSON{"size": "104", "priceCents": 700})
	f.Post(apitest.BuildPath(f.source.ID, "labels"), JSON{"layoutId": "a4-70x36"}).RequireStatus(http.StatusOK)
	target := f.carryOver()

	actual := f.ListItems(target.ID, "").Data[0]

	expected := f.ReloadItem(item)
	expected.ID, expected.BazaarID, expected.VendorID, expected.UpdatedAt = actual.ID, target.ID, actual.VendorID, actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestOnlyItemsInStockAreCarried(t *testing.T) {
	f := newFixture(t, nil)
	items := f.CreateItems(f.vendor, 4)
	f.NewRegister(f.source.ID).UploadSale(apitest.BuildItemLine(items[0]))
	f.Post(apitest.BuildPath(f.source.ID, "items", items[1].ID, "withdraw"), nil).RequireStatus(http.StatusOK)
	f.Delete(apitest.BuildPath(f.source.ID, "items", items[2].ID)).RequireStatus(http.StatusNoContent)
	f.Put(apitest.BuildPath(f.source.ID, "vendors", f.vendor.ID, "pickup"),
		JSON{"items": []JSON{{"itemId": items[3].ID, "pickupStatus": "returned"}}}).RequireStatus(http.StatusOK)
	f.SettleBazaar(f.source.ID)

	target := f.copyBazaar(carryOverOptions, JSON{"ignoredRegisterIds": f.ListRegisterIDs(f.source.ID)})

	assert.Equal(t, []string{"0042002", "0042001"}, apitest.ListCodes(f.ListItems(target.ID, "").Data))
}

// sellLastItem sells 0042002 on a register whose sync is complete.
func (f fixture) sellLastItem() {
	register := f.NewRegister(f.source.ID)
	register.UploadSale(apitest.BuildItemLine(f.items[1]))
	register.SendHeartbeat(JSON{"isSelling": false})
}

func TestCodeOfSoldItemIsNotIssuedAgain(t *testing.T) {
	f := newFixture(t, nil)
	f.sellLastItem()
	target := f.carryOver()

	actual := f.CreateItem(f.ListVendors(target.ID, "").Data[0], nil)

	assert.Equal(t, "0042003", actual.Code)
}

func TestCodeOfSoldItemCannotBeImported(t *testing.T) {
	f := newFixture(t, nil)
	f.sellLastItem()
	path := apitest.BuildPath(f.carryOver().ID, "items", "import?dryRun=true&importId="+uuid.NewString())

	actual := apitest.Decode[api.ImportResult](f.Post(path, []byte("vendor,no,description,price\n42,2,Hat,1")), http.StatusOK)

	assert.Equal(t, new(api.ImportErrorCodeItemNumberDuplicate), actual.Rows[0].ErrorCode)
}

func TestDeletedVendorKeepsNumberAfterCarryOver(t *testing.T) {
	f := newFixture(t, nil)
	f.Delete(apitest.BuildPath(f.source.ID, "vendors", f.vendor.ID)).RequireStatus(http.StatusNoContent)

	actual := f.Post(apitest.BuildPath(f.carryOver().ID, "vendors"), JSON{"id": uuid.New(), "name": "Otto", "number": 42})

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeVendorNumberDuplicate)
}

func TestLabelFeeIsChargedOnlyForNewItems(t *testing.T) {
	f := newFixture(t, JSON{"labelFeeCents": 20})
	target := f.OpenBazaar(f.carryOver().ID)
	f.CreateItem(f.ListVendors(target.ID, "").Data[0], nil)
	f.NewRegister(target.ID).UploadSale(apitest.BuildItemLine(f.ListItems(target.ID, "code=0042001").Data[0]))

	actual := f.GenerateSettlements(target.ID).Data[0]

	assert.Equal(t, 20, actual.FeesCents)
}

func TestCarryOverSetsNextBazaarID(t *testing.T) {
	f := newFixture(t, nil)
	target := f.carryOver()

	actual := apitest.Decode[api.Bazaar](f.Get(apitest.BuildPath(f.source.ID)), http.StatusOK)

	assert.Equal(t, &target.ID, actual.NextBazaarID)
}

func TestCarryOverRequiresVendors(t *testing.T) {
	f := newFixture(t, nil)

	f.postCopy(JSON{"includeUnsoldItems": true}).RequireFieldError("includeVendors", api.FieldErrorCodeRequired)
}

func TestCarryOverFromOpenBazaarCreatesNothing(t *testing.T) {
	f := newFixture(t, nil)
	targetID := uuid.New()

	f.postCopy(carryOverOptions, JSON{"id": targetID}).RequireProblem(http.StatusConflict, api.ErrorCodeBazaarNotClosed)

	f.Get(apitest.BuildPath(targetID)).RequireStatus(http.StatusNotFound)
}

func TestCarryOverRequiresCompleteRegisters(t *testing.T) {
	f := newFixture(t, nil)
	f.NewRegister(f.source.ID).SendHeartbeat(nil)
	f.CloseBazaar(f.source.ID)

	f.postCopy(carryOverOptions).RequireProblem(http.StatusConflict, api.ErrorCodeRegistersIncomplete)
}

func TestItemsAreCarriedOverOnlyOnce(t *testing.T) {
	f := newFixture(t, nil)
	f.carryOver()

	f.postCopy(carryOverOptions).RequireProblem(http.StatusConflict, api.ErrorCodeItemsCarriedOver)
}

func TestDeletingCopyAllowsAnotherCarryOver(t *testing.T) {
	f := newFixture(t, nil)
	f.Delete(apitest.BuildPath(f.carryOver().ID)).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.ListItems(f.carryOver().ID, "").Data, 2)
}

func TestDeletingCopyRaisesVersionOfSource(t *testing.T) {
	f := newFixture(t, nil)
	target := f.carryOver()
	previous := apitest.Decode[api.Bazaar](f.Get(apitest.BuildPath(f.source.ID)), http.StatusOK)

	f.Delete(apitest.BuildPath(target.ID)).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.Bazaar](f.Get(apitest.BuildPath(f.source.ID)), http.StatusOK)
	assert.Greater(t, actual.Version, previous.Version)
}

func TestPickupOfCarriedItemIsRefusedInSource(t *testing.T) {
	f := newFixture(t, nil)
	f.carryOver()

	actual := f.Put(apitest.BuildPath(f.source.ID, "vendors", f.vendor.ID, "pickup"),
		JSON{"items": []JSON{{"itemId": f.items[0].ID, "pickupStatus": "returned"}}})

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeItemsCarriedOver)
}
