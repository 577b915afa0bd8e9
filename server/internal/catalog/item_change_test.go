package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) restoreItem(item api.Item) api.Item {
	return apitest.Decode[api.Item](f.Post(f.buildPath("items", item.ID, "restore"), nil), http.StatusOK)
}

func (f fixture) sendEveryChange(item api.Item) []apitest.Response {
	return []apitest.Response{
		f.Patch(f.buildPath("items", item.ID), JSON{"description": "Coat"}),
		f.Post(f.buildPath("items", item.ID, "withdraw"), nil),
		f.Post(f.buildPath("items", item.ID, "restore"), nil),
		f.Delete(f.buildPath("items", item.ID)),
	}
}

func TestItemUpdateChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.CreateItem(f.vendor, JSON{"size": "104"})

	actual := f.updateItem(expected, JSON{"description": "Coat", "size": ""})

	expected.Description, expected.Size, expected.UpdatedAt = "Coat", nil, actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestNewPriceReturnsLabeledItemToRegistered(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.printLabels()

	assert.Equal(t, api.ItemStatusRegistered, f.updateItem(item, JSON{"priceCents": 500}).Status)
}

func TestSamePriceKeepsItemLabeled(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.printLabels()

	assert.Equal(t, api.ItemStatusLabeled, f.updateItem(item, JSON{"description": "Coat", "priceCents": item.PriceCents}).Status)
}

func TestLaterPriceStepAppliesOnlyToNewPrice(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, JSON{"priceCents": 420})
	f.Patch(f.buildPath(), JSON{"priceStepCents": 50}).RequireStatus(http.StatusOK)

	f.Patch(f.buildPath("items", item.ID), JSON{"description": "Coat", "priceCents": 420}).RequireStatus(http.StatusOK)
	f.Patch(f.buildPath("items", item.ID), JSON{"priceCents": 430}).RequireFieldError("priceCents", api.FieldErrorCodeInvalidStep)
}

func TestRestoreReturnsStatusBeforeWithdrawal(t *testing.T) {
	f := newFixture(t, nil)
	labeledItem := f.CreateItem(f.vendor, nil)
	f.printLabels()
	registeredItem := f.CreateItem(f.vendor, nil)

	assert.Equal(t, api.ItemStatusLabeled, f.restoreItem(f.withdrawItem(labeledItem)).Status)
	assert.Equal(t, api.ItemStatusRegistered, f.restoreItem(f.withdrawItem(registeredItem)).Status)
}

func TestItemRepricedWhileWithdrawnNeedsNewLabel(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.printLabels()
	f.updateItem(f.withdrawItem(item), JSON{"priceCents": 500})

	assert.Equal(t, api.ItemStatusRegistered, f.restoreItem(item).Status)
}

func TestRepeatedWithdrawalHasOneEffect(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.withdrawItem(f.CreateItem(f.vendor, nil))

	actual := f.withdrawItem(expected)

	assert.Equal(t, api.ItemStatusWithdrawn, actual.Status)
	assert.Equal(t, expected, actual)
}

func TestRestorePastVendorLimitIsRefused(t *testing.T) {
	f := newFixture(t, JSON{"maxItemsPerVendor": 1})
	item := f.withdrawItem(f.CreateItem(f.vendor, nil))
	f.CreateItem(f.vendor, nil)

	f.Post(f.buildPath("items", item.ID, "restore"), nil).RequireProblem(http.StatusConflict, api.ErrorCodeItemLimitReached)
}

func TestDeletedItemIsNotFound(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)

	f.deleteItem(item)

	f.Get(f.buildPath("items", item.ID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestItemDeletionCanBeRepeated(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.deleteItem(item)

	f.Delete(f.buildPath("items", item.ID)).RequireStatus(http.StatusNoContent)
}

func TestItemsCannotChangeOnceClosed(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.OpenBazaar(f.bazaar.ID)
	f.CloseBazaar(f.bazaar.ID)

	for _, actual := range append(f.sendEveryChange(item), f.postItem(nil)) {
		actual.RequireProblem(http.StatusConflict, api.ErrorCodeBazaarClosed)
	}
}
