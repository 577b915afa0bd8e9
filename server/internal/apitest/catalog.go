package apitest

import (
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"

	"tagtill/server/api"
)

// CreateVendor creates a vendor. fields overrides the defaults, and may be nil.
func (c *Client) CreateVendor(bazaarID uuid.UUID, fields JSON) api.Vendor {
	c.server.t.Helper()
	body := JSON{"id": uuid.New(), "name": "Vera Vendor"}
	maps.Copy(body, fields)
	return Decode[api.Vendor](c.Post(BuildPath(bazaarID, "vendors"), body), http.StatusCreated)
}

// BuildItemBody returns the request body for an item at 4.50. fields overrides the defaults, and may be nil.
func BuildItemBody(vendor api.Vendor, fields JSON) JSON {
	body := JSON{"id": uuid.New(), "vendorId": vendor.ID, "description": "Rain jacket", "priceCents": 450}
	maps.Copy(body, fields)
	return body
}

// CreateItem creates an item from BuildItemBody.
func (c *Client) CreateItem(vendor api.Vendor, fields JSON) api.Item {
	c.server.t.Helper()
	return Decode[api.Item](c.Post(BuildPath(vendor.BazaarID, "items"), BuildItemBody(vendor, fields)), http.StatusCreated)
}

// CreateItems creates itemCount items at 4.50 in one batch, named "Item 1" and so on.
func (c *Client) CreateItems(vendor api.Vendor, itemCount int) []api.Item {
	c.server.t.Helper()
	items := make([]JSON, itemCount)
	for index := range items {
		items[index] = BuildItemBody(vendor, JSON{"description": fmt.Sprint("Item ", index+1)})
	}
	return Decode[api.ItemBatch](c.Post(BuildPath(vendor.BazaarID, "items", "batch"), JSON{"items": items}), http.StatusCreated).Data
}

// ReloadItem returns the current state of item.
func (c *Client) ReloadItem(item api.Item) api.Item {
	c.server.t.Helper()
	return Decode[api.Item](c.Get(BuildPath(item.BazaarID, "items", item.ID)), http.StatusOK)
}

// ListVendors returns one page of vendors. query is a query string without "?", and may be empty.
func (c *Client) ListVendors(bazaarID uuid.UUID, query string) api.VendorList {
	c.server.t.Helper()
	return Decode[api.VendorList](c.Get(BuildPath(bazaarID, "vendors?"+query)), http.StatusOK)
}

// ListItems returns one page of items. query is a query string without "?", and may be empty.
func (c *Client) ListItems(bazaarID uuid.UUID, query string) api.ItemList {
	c.server.t.Helper()
	return Decode[api.ItemList](c.Get(BuildPath(bazaarID, "items?"+query)), http.StatusOK)
}

// ListCodes returns the codes of items.
func ListCodes(items []api.Item) []string {
	codes := make([]string, len(items))
	for index, item := range items {
		codes[index] = item.Code
	}
	return codes
}
