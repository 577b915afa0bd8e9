package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func (f fixture) putPickup(entries ...api.PickupEntry) apitest.Response {
	return f.Put(f.buildPath("vendors", f.vendor.ID, "pickup"), api.PickupUpdate{Items: entries})
}

func buildReturnEntry(item api.Item) api.PickupEntry {
	return api.PickupEntry{ItemID: item.ID, PickupStatus: new(api.PickupStatusReturned)}
}

func TestPickupRecordsStatusOfEachItem(t *testing.T) {
	f := newFixture(t, nil)
	items := f.CreateItems(f.vendor, 3)
	expected := []api.PickupEntry{
		{ItemID: items[2].ID, PickupStatus: new(api.PickupStatusMissing)},
		{ItemID: items[0].ID, PickupStatus: new(api.PickupStatusDonated)},
		{ItemID: items[1].ID, PickupStatus: new(api.PickupStatusReturned)},
	}

	var actual []api.PickupEntry
	for _, item := range apitest.Decode[api.ItemBatch](f.putPickup(expected...), http.StatusOK).Data {
		actual = append(actual, api.PickupEntry{ItemID: item.ID, PickupStatus: item.PickupStatus})
	}

	assert.Equal(t, expected, actual)
}

func TestEntryWithoutStatusClearsPickup(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.putPickup(buildReturnEntry(item)).RequireStatus(http.StatusOK)

	f.putPickup(api.PickupEntry{ItemID: item.ID}).RequireStatus(http.StatusOK)

	assert.Nil(t, f.ReloadItem(item).PickupStatus)
}

func TestPickupWithItemOfOtherVendorRecordsNothing(t *testing.T) {
	f := newFixture(t, nil)
	ownItem, otherItem := f.CreateItem(f.vendor, nil), f.CreateItem(f.CreateVendor(f.bazaar.ID, nil), nil)

	actual := f.putPickup(buildReturnEntry(ownItem), buildReturnEntry(otherItem))

	actual.RequireProblem(http.StatusConflict, api.ErrorCodeItemOfOtherVendor)
	assert.Nil(t, f.ReloadItem(ownItem).PickupStatus)
}

func TestSoldItemCannotBePickedUp(t *testing.T) {
	f := newFixture(t, nil)
	item := f.CreateItem(f.vendor, nil)
	f.sellLine(apitest.BuildItemLine(item))

	f.putPickup(buildReturnEntry(item)).RequireProblem(http.StatusConflict, api.ErrorCodeItemSold)
}

func TestPickupLeavesSettlementsUnchanged(t *testing.T) {
	f := newFixture(t, JSON{"labelFeeCents": 20})
	items := f.CreateItems(f.vendor, 2)
	f.sellLine(apitest.BuildItemLine(items[0]))
	expected := f.GenerateSettlements(f.bazaar.ID)

	f.putPickup(buildReturnEntry(items[1])).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.SettlementList](f.Get(f.buildPath("settlements")), http.StatusOK))
}
