package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) countItems(query string) api.ItemCounts {
	return apitest.Decode[api.ItemCounts](f.Get(f.buildPath("items", "counts?"+query)), http.StatusOK)
}

func TestItemsAreCountedByStatus(t *testing.T) {
	f := newFixture(t, nil)
	f.createMixedItems()
	f.printLabels()
	f.deleteItem(f.CreateItems(f.vendor, 2)[0])
	cases := map[string]api.ItemCounts{
		"":                                 {Registered: 1, Labeled: 4, Withdrawn: 1},
		"vendorId=" + f.vendor.ID.String(): {Registered: 1, Labeled: 2, Withdrawn: 1},
	}
	for query, expected := range cases {
		assert.Equal(t, expected, f.countItems(query), query)
	}
}

func TestVendorListHasItemCounts(t *testing.T) {
	f := newFixture(t, nil)
	f.createMixedItems()

	actual := f.ListVendors(f.bazaar.ID, "").Data

	assert.Equal(t, api.ItemCounts{Registered: 2}, actual[0].ItemCounts)
	assert.Equal(t, api.ItemCounts{Registered: 2, Withdrawn: 1}, actual[1].ItemCounts)
}

func TestSaleMovesItsItemToTheSoldCount(t *testing.T) {
	f := newFixture(t, nil)

	f.sellLine(apitest.BuildItemLine(f.CreateItems(f.vendor, 2)[0]))

	assert.Equal(t, api.ItemCounts{Registered: 1, Sold: 1}, f.countItems(""))
}

func TestVoidMovesItsItemToTheLabeledCount(t *testing.T) {
	f := newFixture(t, nil)
	sale := f.sellLine(apitest.BuildItemLine(f.CreateItem(f.vendor, nil)))

	f.VoidSale(sale.ID)

	assert.Equal(t, api.ItemCounts{Labeled: 1}, f.countItems(""))
}

func TestItemsOfADeletedVendorAreNotCounted(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 2)

	f.deleteVendor(f.vendor)

	assert.Equal(t, api.ItemCounts{}, f.countItems(""))
}
