package audit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type entry struct {
	Action    api.AuditAction
	ActorName string
	Details   api.AuditDetails
}

func setUpBazaar(t *testing.T) (organizer *apitest.Client, bazaarID uuid.UUID) {
	t.Parallel()
	organizer = apitest.NewServer(t).CreateUser("Olga")
	return organizer, organizer.CreateBazaar(nil).ID
}

// readLog follows the cursor through pages of two events.
func readLog(organizer *apitest.Client, bazaarID uuid.UUID) (entries []entry) {
	for cursor := ""; ; {
		page := apitest.Decode[api.AuditEventList](organizer.Get(apitest.BuildPath(bazaarID, "audit-events?limit=2&cursor="+cursor)), http.StatusOK)
		for _, event := range page.Data {
			entries = append(entries, entry{event.Action, *event.ActorName, event.Details})
		}
		if page.NextCursor.IsNull() {
			return entries
		}
		cursor = page.NextCursor.MustGet()
	}
}

func TestStatusChangesAreListedNewestFirst(t *testing.T) {
	organizer, bazaarID := setUpBazaar(t)

	for _, action := range []string{"open", "close", "close", "reopen"} {
		organizer.Post(apitest.BuildPath(bazaarID, action), nil).RequireStatus(http.StatusOK)
	}

	expected := []entry{
		{Action: api.AuditActionBazaarReopened, ActorName: "Olga"},
		{Action: api.AuditActionBazaarClosed, ActorName: "Olga"},
		{Action: api.AuditActionBazaarOpened, ActorName: "Olga"},
	}
	assert.Equal(t, expected, readLog(organizer, bazaarID))
}

func TestOnlyChangedFeesAreLogged(t *testing.T) {
	organizer, bazaarID := setUpBazaar(t)

	organizer.Patch(apitest.BuildPath(bazaarID), apitest.JSON{"name": "Autumn", "commissionPct": 17.5, "labelFeeCents": 0})

	expected := []entry{
		{api.AuditActionFeeChanged, "Olga", api.AuditDetails{Field: new("commissionPct"), PreviousValue: new("15"), NewValue: new("17.5")}},
	}
	assert.Equal(t, expected, readLog(organizer, bazaarID))
}

func TestRefusedChangeIsNotLogged(t *testing.T) {
	organizer, bazaarID := setUpBazaar(t)

	organizer.Patch(apitest.BuildPath(bazaarID), apitest.JSON{"name": " ", "commissionPct": 20}).RequireStatus(http.StatusUnprocessableEntity)

	assert.Empty(t, readLog(organizer, bazaarID))
}

func TestTeamChangesNameTheMember(t *testing.T) {
	organizer, bazaarID := setUpBazaar(t)
	member := organizer.AddMember(bazaarID, api.RoleHelper)
	member.Patch("/me", api.UserUpdate{DisplayName: "Hanna"})
	path := organizer.FindMembershipPath(bazaarID, member)

	organizer.Patch(path, api.MembershipUpdate{Role: api.RoleCashier})
	organizer.Delete(path)

	expected := []entry{
		{api.AuditActionMemberRemoved, "Olga", api.AuditDetails{MemberName: new("Hanna"), PreviousValue: new("cashier")}},
		{api.AuditActionRoleChanged, "Olga", api.AuditDetails{MemberName: new("Hanna"), PreviousValue: new("helper"), NewValue: new("cashier")}},
	}
	assert.Equal(t, expected, readLog(organizer, bazaarID))
}
