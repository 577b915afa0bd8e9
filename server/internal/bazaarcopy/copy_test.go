package bazaarcopy_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type JSON = apitest.JSON

var nextStart = time.Date(2030, 9, 14, 9, 0, 0, 0, time.UTC)

// fixture is an open bazaar whose vendor 42 has two items. Its requests are the organizer's.
type fixture struct {
	*apitest.Client
	source api.Bazaar
	vendor api.Vendor
	items  []api.Item
}

func newFixture(t *testing.T, settings JSON) fixture {
	t.Helper()
	t.Parallel()
	organizer := apitest.NewServer(t).CreateUser("Olga")
	source := organizer.OpenBazaar(organizer.CreateBazaar(settings).ID)
	vendor := organizer.CreateVendor(source.ID, JSON{"number": 42})
	return fixture{Client: organizer, source: source, vendor: vendor, items: organizer.CreateItems(vendor, 2)}
}

func (f fixture) postCopy(options ...JSON) apitest.Response {
	body := JSON{"id": uuid.New(), "name": "Autumn Kids Sale", "startsAt": nextStart, "endsAt": nextStart.Add(time.Hour)}
	for _, option := range options {
		maps.Copy(body, option)
	}
	return f.Post(apitest.BuildPath(f.source.ID, "copy"), body)
}

func (f fixture) copyBazaar(options ...JSON) api.Bazaar {
	return apitest.Decode[api.Bazaar](f.postCopy(options...), http.StatusCreated)
}

func TestCopyHasSettingsOfSource(t *testing.T) {
	f := newFixture(t, JSON{
		"type": "ski", "currency": "CHF", "locale": "de-CH", "commissionPct": 12.5, "priceStepCents": 50, "maxItemsPerVendor": 40,
	})

	actual := f.copyBazaar()

	expected := f.source
	expected.ID, expected.Version, expected.Status = actual.ID, actual.Version, api.BazaarStatusSetup
	expected.Name, expected.StartsAt, expected.EndsAt = "Autumn Kids Sale", nextStart, nextStart.Add(time.Hour)
	assert.Equal(t, expected, actual)
}

func TestEntryDeadlineMovesWithStart(t *testing.T) {
	f := newFixture(t, JSON{"startsAt": "2030-03-16T09:00:00Z", "itemEntryEndsAt": "2030-03-14T09:00:00Z"})

	actual := f.copyBazaar().ItemEntryEndsAt

	assert.Equal(t, new(nextStart.Add(-48*time.Hour)), actual)
}

func TestCopyHasNoTeamOrVendorsByDefault(t *testing.T) {
	f := newFixture(t, nil)
	cashier := f.AddMember(f.source.ID, api.RoleCashier)

	target := f.copyBazaar()

	assert.Empty(t, f.ListVendors(target.ID, "").Data)
	cashier.Get(apitest.BuildPath(target.ID)).RequireStatus(http.StatusNotFound)
}

func TestCopiedTeamKeepsRoles(t *testing.T) {
	f := newFixture(t, nil)
	cashier := f.AddMember(f.source.ID, api.RoleCashier)
	target := f.copyBazaar(JSON{"includeTeam": true})

	actual := apitest.Decode[api.Bazaar](cashier.Get(apitest.BuildPath(target.ID)), http.StatusOK)

	assert.Equal(t, api.RoleCashier, actual.Role)
}

func TestCopiedTeamOmitsInvitations(t *testing.T) {
	f := newFixture(t, nil)
	f.InviteMember(f.source.ID, "invited@example.org", api.RoleHelper)
	target := f.copyBazaar(JSON{"includeTeam": true})

	actual := apitest.Decode[api.MembershipList](f.Get(apitest.BuildPath(target.ID, "memberships")), http.StatusOK)

	assert.Len(t, actual.Data, 1)
}

func TestCopiedVendorKeepsNumberAndDetails(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.CreateVendor(f.source.ID, JSON{
		"number": 7, "phone": "030 5550107", "email": "vera@example.org", "payoutNote": "Transfer",
		"iban": "DE89370400440532013000", "commissionPct": 5, "participationFeeStatus": "waived",
	})
	target := f.copyBazaar(JSON{"includeVendors": true})

	actual := f.ListVendors(target.ID, "").Data[0]

	expected.ID, expected.BazaarID, expected.CreatedAt = actual.ID, target.ID, actual.CreatedAt
	assert.Equal(t, expected, actual)
}

func TestPrepaidFeeIsDueAgainInCopy(t *testing.T) {
	f := newFixture(t, nil)
	f.CreateVendor(f.source.ID, JSON{"participationFeeStatus": "prepaid"})
	target := f.copyBazaar(JSON{"includeVendors": true})

	actual := f.ListVendors(target.ID, "").Data[0].ParticipationFeeStatus

	assert.Equal(t, new(api.ParticipationFeeStatusDue), actual)
}

func TestItemNumbersRestartWithoutCarriedItems(t *testing.T) {
	f := newFixture(t, nil)
	target := f.copyBazaar(JSON{"includeVendors": true})

	f.CreateItem(f.ListVendors(target.ID, "").Data[0], nil)

	assert.Equal(t, []string{"0042001"}, apitest.ListCodes(f.ListItems(target.ID, "").Data))
}

func TestCopyCanOpenImmediately(t *testing.T) {
	f := newFixture(t, nil)

	assert.Equal(t, api.BazaarStatusOpen, f.copyBazaar(JSON{"openImmediately": true}).Status)
}

func TestCopyWithIDOfSourceIsRefused(t *testing.T) {
	f := newFixture(t, nil)

	f.postCopy(JSON{"id": f.source.ID}).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeIDReused)
}

func TestRepeatedCopyHasOneEffect(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.carryOver()

	actual := apitest.Decode[api.Bazaar](f.postCopy(carryOverOptions, JSON{"id": expected.ID}), http.StatusOK)

	require.Equal(t, expected, actual)
	assert.Len(t, f.ListItems(expected.ID, "").Data, 2)
}
