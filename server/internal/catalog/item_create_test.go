package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) postBatch(itemFields ...JSON) apitest.Response {
	items := make([]JSON, len(itemFields))
	for index, fields := range itemFields {
		items[index] = apitest.BuildItemBody(f.vendor, fields)
	}
	return f.Post(f.buildPath("items", "batch"), JSON{"items": items})
}

func TestItemCodeJoinsVendorNumberAndNextItemNumber(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 16)

	actual := f.CreateItem(f.vendor, nil)

	assert.Equal(t, "0042017", actual.Code)
	assert.Equal(t, api.ItemStatusRegistered, actual.Status)
}

func TestNumberOfDeletedItemIsNotIssuedAgain(t *testing.T) {
	f := newFixture(t, nil)
	f.deleteItem(f.CreateItem(f.vendor, nil))

	assert.Equal(t, 2, f.CreateItem(f.vendor, nil).ItemNo)
}

func TestItemAfterNumber999IsRefused(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 999)

	f.postItem(nil).RequireProblem(http.StatusConflict, api.ErrorCodeItemNumbersExhausted)
}

func TestConcurrentItemsGetDistinctCodes(t *testing.T) {
	f := newFixture(t, nil)
	postItem := func() apitest.Response { return f.postItem(nil) }

	f.server.RaceForLock(f.bazaar.ID, postItem, postItem, postItem)

	assert.Equal(t, []string{"0042003", "0042002", "0042001"}, f.listCodes(""))
}

func TestRepeatedItemCreationHasOneEffect(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.CreateItem(f.vendor, nil)

	actual := apitest.Decode[api.Item](f.postItem(JSON{"id": expected.ID}), http.StatusOK)

	assert.Equal(t, expected, actual)
	assert.Len(t, f.listCodes(""), 1)
}

func TestBatchIsNumberedInGivenOrder(t *testing.T) {
	f := newFixture(t, nil)
	otherVendor := f.CreateVendor(f.bazaar.ID, nil)

	actual := apitest.Decode[api.ItemBatch](f.postBatch(nil, JSON{"vendorId": otherVendor.ID}, nil), http.StatusCreated)

	assert.Equal(t, []string{"0042001", "0001001", "0042002"}, apitest.ListCodes(actual.Data))
}

func TestExtendedBatchAddsOnlyNewItems(t *testing.T) {
	f := newFixture(t, nil)
	savedItem := f.CreateItem(f.vendor, nil)

	actual := apitest.Decode[api.ItemBatch](f.postBatch(JSON{"id": savedItem.ID}, nil), http.StatusCreated)

	assert.Equal(t, []string{"0042001", "0042002"}, apitest.ListCodes(actual.Data))
}

func TestBatchWithInvalidItemAddsNothing(t *testing.T) {
	f := newFixture(t, nil)

	f.postBatch(nil, JSON{"description": " "}).RequireFieldError("items.1.description", api.FieldErrorCodeRequired)

	assert.Empty(t, f.listCodes(""))
}

func TestBatchWithRepeatedIDIsRefused(t *testing.T) {
	f := newFixture(t, nil)
	body := apitest.BuildItemBody(f.vendor, nil)

	f.postBatch(body, body).RequireFieldError("items.1.id", api.FieldErrorCodeDuplicate)
}

func TestItemOfDeletedVendorIsRefused(t *testing.T) {
	f := newFixture(t, nil)
	f.deleteVendor(f.vendor)

	f.postItem(nil).RequireFieldError("vendorId", api.FieldErrorCodeNotFound)
}

func TestPriceMustBeMultipleOfBazaarStep(t *testing.T) {
	f := newFixture(t, JSON{"priceStepCents": 50})

	actual := f.postItem(JSON{"priceCents": 420}).RequireFieldError("priceCents", api.FieldErrorCodeInvalidStep)

	assert.Equal(t, "priceCents must be a multiple of 50, received 420", actual.Detail)
}

func TestItemPastVendorLimitIsRefused(t *testing.T) {
	f := newFixture(t, JSON{"maxItemsPerVendor": 2})
	f.CreateItem(f.vendor, nil)

	f.postBatch(nil, nil).RequireProblem(http.StatusConflict, api.ErrorCodeItemLimitReached)
}

func TestVendorLimitExcludesWithdrawnAndDeletedItems(t *testing.T) {
	f := newFixture(t, JSON{"maxItemsPerVendor": 2})
	items := f.CreateItems(f.vendor, 2)
	f.withdrawItem(items[0])
	f.deleteItem(items[1])

	f.postBatch(nil, nil).RequireStatus(http.StatusCreated)
}
