package database_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

func setUpBazaar(t *testing.T) (*apitest.Server, *apitest.Client, api.Bazaar) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.CreateUser("Olga")
	return server, organizer, organizer.CreateBazaar(nil)
}

func readVersion(client *apitest.Client, bazaarID uuid.UUID) int {
	return apitest.Decode[api.Bazaar](client.Get(apitest.BuildPath(bazaarID)), http.StatusOK).Version
}

func TestListenerRunsAfterTheNewVersionIsCommitted(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	var actual []int
	server.DB.OnBazaarChange(func(changed dbgen.Bazaar) {
		actual = append(actual, changed.Version, readVersion(organizer, bazaar.ID))
	})

	err := server.DB.WithBazaarLock(t.Context(), organizer.Actor, bazaar.ID, authz.EditBazaar, func(*database.BazaarTx) error { return nil })

	require.NoError(t, err)
	assert.Equal(t, []int{bazaar.Version + 1, bazaar.Version + 1}, actual)
}

func TestRolledBackTransactionKeepsTheVersionAndNotifiesNobody(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	server.DB.OnBazaarChange(func(dbgen.Bazaar) { t.Error("listener was called") })
	failure := errors.New("failure")

	for result, expected := range map[error]error{failure: failure, database.ErrUnchanged: nil} {
		actual := server.DB.WithBazaarLock(t.Context(), organizer.Actor, bazaar.ID, authz.EditBazaar, func(*database.BazaarTx) error { return result })

		assert.Equal(t, expected, actual)
		assert.Equal(t, bazaar.Version, readVersion(organizer, bazaar.ID))
	}
}

func TestLockDoesNotDelayAnotherBazaar(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)
	otherBazaar := organizer.CreateBazaar(nil)

	err := server.DB.WithBazaarLock(t.Context(), organizer.Actor, bazaar.ID, authz.EditBazaar, func(*database.BazaarTx) error {
		assert.Equal(t, api.BazaarStatusOpen, organizer.OpenBazaar(otherBazaar.ID).Status)
		return nil
	})

	require.NoError(t, err)
}

func TestLockTimeoutCountsAsUnavailable(t *testing.T) {
	server, organizer, bazaar := setUpBazaar(t)

	err := server.DB.WithBazaarLock(t.Context(), organizer.Actor, bazaar.ID, authz.EditBazaar, func(*database.BazaarTx) error {
		_, err := server.ConnectSQL().Exec(t.Context(), "SET lock_timeout = '1ms'; UPDATE bazaars SET version = version + 1")
		return err
	})

	assert.True(t, database.IsUnavailable(err), err)
}

func TestAuthorizeResolvesActorsThatAreNotUsers(t *testing.T) {
	server, _, bazaar := setUpBazaar(t)
	cases := map[string]struct {
		actor      authz.Actor
		permission authz.Permission
		expected   apperror.Code
	}{
		"system":                    {authz.NewSystemActor(), authz.ManageSettlements, ""},
		"vendor with permission":    {authz.NewVendorActor(bazaar.ID, uuid.New()), authz.EditItems, ""},
		"vendor without permission": {authz.NewVendorActor(bazaar.ID, uuid.New()), authz.ViewCatalog, apperror.CodeForbidden},
		"vendor of another bazaar":  {authz.NewVendorActor(uuid.New(), uuid.New()), authz.ViewBazaar, apperror.CodeNotFound},
		"zero actor":                {authz.Actor{}, authz.ViewBazaar, apperror.CodeNotFound},
	}

	for name, testCase := range cases {
		_, err := server.DB.Authorize(t.Context(), testCase.actor, bazaar.ID, testCase.permission)

		assert.Equal(t, testCase.expected, apperror.GetCode(err), name)
	}
}
