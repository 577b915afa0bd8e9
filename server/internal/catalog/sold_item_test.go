package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

// sellLine opens the bazaar and sells line on the register "Entrance".
func (f fixture) sellLine(line api.SaleLineCreate) api.Sale {
	f.OpenBazaar(f.bazaar.ID)
	register := f.NewRegister(f.bazaar.ID)
	register.SendHeartbeat(nil)
	return register.UploadSale(line)
}

func TestSoldItemNamesItsSale(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.CreateItem(f.vendor, nil)
	sale := f.sellLine(apitest.BuildItemLine(expected))

	actual := f.ReloadItem(expected)

	expected.Status, expected.UpdatedAt = api.ItemStatusSold, actual.UpdatedAt
	expected.SaleID, expected.SoldAt, expected.SoldDeviceName = &sale.ID, &sale.CreatedAt, new("Entrance")
	assert.Equal(t, expected, actual)
}

func TestCatalogChangesHoldSoldItem(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItems(f.vendor, 2)[0]
	download := f.getCatalog("")
	sale := f.sellLine(apitest.BuildItemLine(item))

	actual := f.getChangesSince(download).Items

	assert.Equal(t, []api.CatalogItem{{
		ID: item.ID, Code: item.Code, Description: item.Description, PriceCents: item.PriceCents,
		Status: api.ItemStatusSold, SoldAt: new(sale.CreatedAt.Truncate(time.Second)), SoldDeviceName: new("Entrance"),
	}}, actual)
}

func TestSoldItemCannotChange(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.sellLine(apitest.BuildItemLine(item))

	for _, actual := range f.sendEveryChange(item) {
		actual.RequireProblem(http.StatusConflict, api.ErrorCodeItemSold)
	}
}

func TestVendorWithManualSaleLineCannotBeDeleted(t *testing.T) {
	f := newFixture(t, nil)
	f.sellLine(apitest.BuildManualLine(42, 300))

	f.Delete(f.buildPath("vendors", f.vendor.ID)).RequireProblem(http.StatusConflict, api.ErrorCodeVendorHasSales)
}

func TestVendorWithOnlyVoidedSalesCanBeDeleted(t *testing.T) {
	f := newFixture(t, nil)
	f.VoidSale(f.sellLine(apitest.BuildManualLine(42, 300)).ID)

	f.Delete(f.buildPath("vendors", f.vendor.ID)).RequireStatus(http.StatusNoContent)
}

func TestDeletedVendorWithSaleInConflictKeepsNumber(t *testing.T) {
	f := newFixture(t, nil)
	f.OpenBazaar(f.bazaar.ID)
	f.deleteVendor(f.vendor)
	f.NewRegister(f.bazaar.ID).UploadConflict(api.ConflictReasonItemUnavailable, apitest.BuildManualLine(42, 300))

	actual := f.Post(f.buildPath("vendors"), JSON{"id": uuid.New(), "name": "Otto", "number": 42})

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeVendorNumberDuplicate)
}

func TestOnlyANameClearsIsPlaceholder(t *testing.T) {
	f := newEmptyFixture(t, nil)
	f.sellLine(apitest.BuildManualLine(9, 300))
	f.vendor = f.ListVendors(f.bazaar.ID, "").Data[0]

	assert.True(t, f.updateVendor(JSON{"phone": "0171"}).IsPlaceholder)
	assert.False(t, f.updateVendor(JSON{"name": "Nina"}).IsPlaceholder)
}
