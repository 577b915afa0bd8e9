package catalog_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/apitest"
)

// listCodes follows the cursor through pages of two items.
func (f fixture) listCodes(query string) []string {
	codes := []string{}
	for cursor := ""; ; {
		page := f.ListItems(f.bazaar.ID, query+"&limit=2&cursor="+cursor)
		codes = append(codes, apitest.ListCodes(page.Data)...)
		if page.NextCursor.IsNull() {
			return codes
		}
		cursor = page.NextCursor.MustGet()
	}
}

// createMixedItems creates 0042001, 0007001, 0042002 (withdrawn), 0007002 and 0042003, in that order.
func (f fixture) createMixedItems() {
	otherVendor := f.CreateVendor(f.bazaar.ID, JSON{"number": 7})
	f.CreateItem(f.vendor, JSON{"description": "Regenjacke grün", "size": "104"})
	f.CreateItem(otherVendor, JSON{"description": "Jacke", "size": "98"})
	f.withdrawItem(f.CreateItem(f.vendor, JSON{"description": "MÜTZE"}))
	f.CreateItem(otherVendor, JSON{"description": "Pullover, 100% Wolle"})
	f.CreateItem(f.vendor, JSON{"description": "Hose", "size": "104"})
}

func TestItemsAreListedNewestFirst(t *testing.T) {
	f := newFixture(t, nil)
	f.createMixedItems()

	assert.Equal(t, []string{"0042003", "0007002", "0042002", "0007001", "0042001"}, f.listCodes(""))
}

func TestPreSortedBazaarListsItemsInCodeOrder(t *testing.T) {
	f := newFixture(t, JSON{"preSorted": true})
	f.createMixedItems()

	assert.Equal(t, []string{"0007001", "0007002", "0042001", "0042002", "0042003"}, f.listCodes(""))
}

func TestItemFiltersApplyInBothOrders(t *testing.T) {
	f := newFixture(t, nil)
	f.createMixedItems()
	vendorFilter := "vendorId=" + f.vendor.ID.String()
	cases := map[string][]string{
		vendorFilter:                        {"0042001", "0042002", "0042003"},
		vendorFilter + "&search=jacke":      {"0042001"},
		vendorFilter + "&status=withdrawn":  {"0042002"},
		vendorFilter + "&code=0007001":      {},
		"status=withdrawn":                  {"0042002"},
		"code=0007002":                      {"0007002"},
		"code=0007003":                      {},
		"search=jacke":                      {"0007001", "0042001"},
		"search=104+jacke":                  {"0042001"},
		"search=" + url.QueryEscape("mütz"): {"0042002"},
		"search=mutze":                      {"0042002"},
		"search=0007":                       {"0007001", "0007002"},
		"search=42/3":                       {"0042003"},
		"search=%25":                        {"0007002"},
	}
	for _, isPreSorted := range []bool{false, true} {
		f.Patch(f.buildPath(), JSON{"preSorted": isPreSorted}).RequireStatus(http.StatusOK)
		for query, expected := range cases {
			assert.ElementsMatch(t, expected, f.listCodes(query), "%s with preSorted %t", query, isPreSorted)
		}
	}
}
