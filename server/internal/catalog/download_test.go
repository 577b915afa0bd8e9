package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) getCatalog(query string) api.CatalogPage {
	return apitest.Decode[api.CatalogPage](f.Get(f.buildPath("catalog?"+query)), http.StatusOK)
}

func (f fixture) getChangesSince(page api.CatalogPage) api.CatalogPage {
	return f.getCatalog(fmt.Sprint("sinceVersion=", page.Version))
}

// mergePrices applies pages in order, as a device does.
func mergePrices(pages ...api.CatalogPage) map[string]int {
	pricesByCode := map[string]int{}
	for _, page := range pages {
		for _, item := range page.Items {
			pricesByCode[item.Code] = item.PriceCents
		}
	}
	return pricesByCode
}

func TestFirstCatalogPageHasVendorsAndTotalItemCount(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 3)

	actual := f.getCatalog("limit=2")

	assert.Equal(t, []api.CatalogVendor{{ID: f.vendor.ID, Number: 42, Name: f.vendor.Name}}, actual.Vendors)
	assert.Equal(t, new(3), actual.TotalItemCount)
}

func TestCatalogPagesHoldEachItemOnce(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItems(f.vendor, 3)

	firstPage := f.getCatalog("limit=2")
	lastPage := f.getCatalog("limit=2&cursor=" + firstPage.NextCursor.MustGet())

	assert.Len(t, mergePrices(firstPage, lastPage), 3)
	assert.Len(t, lastPage.Items, 1)
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestCatalogChangesOmitUnchangedRecords(t *testing.T) {
	f := newFixture(t, nil)
	items := f.CreateItems(f.vendor, 3)
	download := f.getCatalog("")
	f.updateItem(items[1], JSON{"priceCents": 500})

	actual := f.getChangesSince(download)

	assert.Equal(t, map[string]int{"0042002": 500}, mergePrices(actual))
	assert.Empty(t, actual.Vendors)
}

func TestCatalogChangesHoldTombstones(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateItem(f.vendor, nil)
	download := f.getCatalog("")
	f.deleteVendor(f.vendor)

	actual := f.getChangesSince(download)

	require.Len(t, actual.Items, 1)
	assert.Equal(t, new(true), actual.Items[0].IsDeleted)
	assert.Equal(t, new(true), actual.Vendors[0].IsDeleted)
}

func TestChangeBetweenCatalogPagesIsNotMissed(t *testing.T) {
	f := newFixture(t, nil)
	items := f.CreateItems(f.vendor, 3)
	firstPage := f.getCatalog("limit=2")
	for _, item := range items {
		f.updateItem(item, JSON{"priceCents": 500})
	}

	actual := mergePrices(firstPage, f.getCatalog("cursor="+firstPage.NextCursor.MustGet()))

	assert.Equal(t, map[string]int{"0042001": 500, "0042002": 500, "0042003": 500}, actual)
}
