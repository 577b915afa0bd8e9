package sale_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func TestHeartbeatIsIgnoredUnlessItsSequenceRises(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	expected := scenario.Register.SendHeartbeat(apitest.JSON{"sequence": 5})

	for _, sequence := range []int{4, 5} {
		actual := scenario.Register.SendHeartbeat(apitest.JSON{"sequence": sequence, "isSelling": false})

		assert.Equal(t, expected, actual)
	}
}

func TestHeartbeatDoesNotRaiseTheBazaarVersion(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	scenario.Register.SendHeartbeat(nil)

	actual := apitest.Decode[api.Bazaar](scenario.Organizer.Get(scenario.BuildPath()), http.StatusOK)
	assert.Equal(t, scenario.Bazaar.Version, actual.Version)
}

func TestSaleBeforeAnyHeartbeatCreatesASellingRegister(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)

	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))

	actual := scenario.Organizer.ListRegisters(scenario.Bazaar.ID)[0]
	assert.True(t, actual.IsSelling)
	assert.False(t, actual.IsSyncComplete)
}

func TestFirstHeartbeatAfterASaleAppliesWithSequenceZero(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	sale := scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))

	scenario.Register.SendHeartbeat(apitest.JSON{"sequence": 0, "deviceName": "Hall"})

	assert.Equal(t, "Hall", scenario.GetSale(sale.ID).DeviceName)
}

func TestSyncOfAClosedRegisterIsCompleteWhenItsLastSaleArrives(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	require.False(t, scenario.Register.SendHeartbeat(apitest.JSON{"isSelling": false}).IsSyncComplete)

	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)

	assert.True(t, scenario.Organizer.ListRegisters(scenario.Bazaar.ID)[0].IsSyncComplete)
}

func TestReplacementIsNotCountedAsReceived(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.VoidSale(scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID, apitest.BuildItemLine(scenario.Boots))

	actual := scenario.Register.SendHeartbeat(apitest.JSON{"saleCount": 2, "isSelling": false})

	assert.Equal(t, 1, actual.ReceivedSaleCount)
	assert.False(t, actual.IsSyncComplete)
}

func TestRegisterIDHasSeparateStateInEachBazaar(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket))
	otherRegister := scenario.Organizer.NewRegister(scenario.Organizer.CreateBazaar(nil).ID)
	otherRegister.ID = scenario.Register.ID

	actual := otherRegister.SendHeartbeat(nil)

	assert.Zero(t, actual.ReceivedSaleCount)
}

func TestVoidThatWasNotRefundedIsASurplusInTheCashCount(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Bicycle))
	scenario.Organizer.VoidSale(scenario.Register.UploadSale(apitest.BuildItemLine(scenario.Jacket)).ID)

	scenario.Register.SendHeartbeat(apitest.JSON{"isSelling": false, "floatCents": 5000, "countedCents": 7450})

	actual := scenario.Organizer.ListRegisters(scenario.Bazaar.ID)[0]
	assert.Equal(t, 1, actual.CompletedSaleCount)
	assert.Equal(t, 7000, actual.ExpectedCents)
	assert.Equal(t, 450, actual.VoidedCents)
	assert.Equal(t, new(450), actual.DifferenceCents)
}

func TestRegistersArePagedInOrderOfFirstContact(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	first := scenario.Register.SendHeartbeat(nil)
	second := scenario.Organizer.NewRegister(scenario.Bazaar.ID).SendHeartbeat(nil)

	firstPage := apitest.Decode[api.RegisterDetailList](scenario.Organizer.Get(scenario.BuildPath("registers?limit=1")), http.StatusOK)
	secondPath := scenario.BuildPath("registers?cursor=" + firstPage.NextCursor.MustGet())
	secondPage := apitest.Decode[api.RegisterDetailList](scenario.Organizer.Get(secondPath), http.StatusOK)

	assert.Equal(t, first, firstPage.Data[0].Register)
	assert.Equal(t, second, secondPage.Data[0].Register)
}
