package bazaar_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func TestTransitionRequiresItsSourceOrTargetStatus(t *testing.T) {
	server, organizer := setUpOrganizer(t)
	const refused = "invalid_status_transition"
	expected := map[string]map[string]string{
		"setup":   {"open": "open", "close": refused, "reopen": refused},
		"open":    {"open": "open", "close": "closed", "reopen": "open"},
		"closed":  {"open": refused, "close": "closed", "reopen": "open"},
		"settled": {"open": refused, "close": refused, "reopen": refused},
	}
	bazaar := organizer.CreateBazaar(nil)

	actual := map[string]map[string]string{}
	for status, resultsByAction := range expected {
		actual[status] = map[string]string{}
		for action := range resultsByAction {
			server.ExecSQL("UPDATE bazaars SET status = $1", status)
			if response := organizer.Post(apitest.BuildPath(bazaar.ID, action), nil); response.Status == http.StatusOK {
				actual[status][action] = string(apitest.Decode[api.Bazaar](response, http.StatusOK).Status)
			} else {
				actual[status][action] = string(apitest.Decode[api.Problem](response, http.StatusConflict).Code)
			}
		}
	}

	assert.Equal(t, expected, actual)
}

func TestRepeatedCloseKeepsClosedAtAndVersion(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)
	expected := organizer.CloseBazaar(bazaar.ID)
	require.NotNil(t, expected.ClosedAt)

	assert.Equal(t, expected, organizer.CloseBazaar(bazaar.ID))
}

func TestReopeningClearsClosedAt(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.CloseBazaar(organizer.OpenBazaar(organizer.CreateBazaar(nil).ID).ID)

	actual := apitest.Decode[api.Bazaar](organizer.Post(apitest.BuildPath(bazaar.ID, "reopen"), nil), http.StatusOK)

	assert.Nil(t, actual.ClosedAt)
}

func TestReopeningDiscardsDraftSettlements(t *testing.T) {
	_, organizer := setUpOrganizer(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)
	organizer.CreateVendor(bazaar.ID, nil)
	require.Len(t, organizer.GenerateSettlements(bazaar.ID).Data, 1)

	organizer.Post(apitest.BuildPath(bazaar.ID, "reopen"), nil).RequireStatus(http.StatusOK)

	assert.Empty(t, apitest.Decode[api.SettlementList](organizer.Get(apitest.BuildPath(bazaar.ID, "settlements")), http.StatusOK).Data)
}

func TestBazaarWhoseItemsWereCarriedOverCannotReopen(t *testing.T) {
	server, organizer := setUpOrganizer(t)
	bazaar := organizer.CloseBazaar(organizer.OpenBazaar(organizer.CreateBazaar(nil).ID).ID)
	server.ExecSQL("UPDATE bazaars SET next_bazaar_id = $1 WHERE id = $2", organizer.CreateBazaar(nil).ID, bazaar.ID)

	organizer.Post(apitest.BuildPath(bazaar.ID, "reopen"), nil).RequireProblem(http.StatusConflict, api.ErrorCodeItemsCarriedOver)
}
