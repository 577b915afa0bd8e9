package catalog_test

import (
	"net/http"
	"testing"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type JSON = apitest.JSON

// fixture is a bazaar in setup with vendor 42. Its requests are the organizer's.
type fixture struct {
	*apitest.Client
	server *apitest.Server
	bazaar api.Bazaar
	vendor api.Vendor
}

func newEmptyFixture(t *testing.T, settings JSON) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.CreateUser("Olga")
	return fixture{Client: organizer, server: server, bazaar: organizer.CreateBazaar(settings)}
}

func newFixture(t *testing.T, settings JSON) fixture {
	t.Helper()
	f := newEmptyFixture(t, settings)
	f.vendor = f.CreateVendor(f.bazaar.ID, JSON{"number": 42})
	return f
}

func (f fixture) buildPath(segments ...any) string {
	return apitest.BuildPath(f.bazaar.ID, segments...)
}

func (f fixture) postItem(fields JSON) apitest.Response {
	return f.Post(f.buildPath("items"), apitest.BuildItemBody(f.vendor, fields))
}

func (f fixture) updateItem(item api.Item, change JSON) api.Item {
	return apitest.Decode[api.Item](f.Patch(f.buildPath("items", item.ID), change), http.StatusOK)
}

func (f fixture) withdrawItem(item api.Item) api.Item {
	return apitest.Decode[api.Item](f.Post(f.buildPath("items", item.ID, "withdraw"), nil), http.StatusOK)
}

func (f fixture) deleteItem(item api.Item) {
	f.Delete(f.buildPath("items", item.ID)).RequireStatus(http.StatusNoContent)
}

func (f fixture) updateVendor(change JSON) api.Vendor {
	return apitest.Decode[api.Vendor](f.Patch(f.buildPath("vendors", f.vendor.ID), change), http.StatusOK)
}

func (f fixture) deleteVendor(vendor api.Vendor) {
	f.Delete(f.buildPath("vendors", vendor.ID)).RequireStatus(http.StatusNoContent)
}

func (f fixture) printLabels() {
	f.Post(f.buildPath("labels"), JSON{"layoutId": "a4-70x36"}).RequireStatus(http.StatusOK)
}

func listNumbers(vendors []api.Vendor) []int {
	numbers := make([]int, len(vendors))
	for index, vendor := range vendors {
		numbers[index] = vendor.Number
	}
	return numbers
}
