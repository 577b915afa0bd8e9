package account_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func sendDeletion(user *apitest.Client, password string) apitest.Response {
	return user.SendRequest(http.MethodDelete, "/me", api.AccountDeletion{Password: password})
}

func findTablesContaining(t *testing.T, server *apitest.Server, text string) []string {
	rows, _ := server.ConnectSQL().Query(t.Context(), `
		WITH own_tables AS MATERIALIZED (SELECT tablename::text FROM pg_tables WHERE schemaname = 'public')
		SELECT tablename FROM own_tables WHERE strpos(table_to_xml(tablename::regclass, false, false, '')::text, $1) > 0`, text)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return tableNames
}

func TestDeletionNeedsThePassword(t *testing.T) {
	_, user := setUpUser(t)

	sendDeletion(user, "incorrect").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidPassword)

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionLimitsIncorrectPasswords(t *testing.T) {
	_, user := setUpUser(t)
	for range 10 {
		sendDeletion(user, "incorrect")
	}

	sendDeletion(user, apitest.Password).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestDeletionEndsAllAccess(t *testing.T) {
	server, user := setUpUser(t)

	sendDeletion(user, apitest.Password).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	postLogin(server, user.User.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestDeletionFreesTheAddress(t *testing.T) {
	server, user := setUpUser(t)

	sendDeletion(user, apitest.Password).RequireStatus(http.StatusNoContent)

	postRegistration(server, user.User.Email, apitest.Password).RequireStatus(http.StatusCreated)
}

func TestDeletionLeavesNoNameOrAddressInAnyTable(t *testing.T) {
	server, organizer := setUpUser(t)
	bazaar := organizer.CreateBazaar(nil)
	member := organizer.AddMember(bazaar.ID, api.RoleHelper)
	member.Patch("/me", api.UserUpdate{DisplayName: "Wilhelmine"})
	member.Post("/support", api.SupportMessageCreate{Subject: "Hello", Body: "From Wilhelmine", AppVersion: "1.0.0"})
	organizer.Patch(organizer.FindMembershipPath(bazaar.ID, member), api.MembershipUpdate{Role: api.RoleCashier})
	require.Equal(t, 1, server.CountMail(server.Config.SupportEmail))
	require.NotEmpty(t, findTablesContaining(t, server, "Wilhelmine"))

	sendDeletion(member, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Empty(t, findTablesContaining(t, server, "Wilhelmine"))
	assert.Empty(t, findTablesContaining(t, server, member.User.Email))
}

func TestDeletionKeepsTheCashiersSales(t *testing.T) {
	_, organizer := setUpUser(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)
	cashier := organizer.AddMember(bazaar.ID, api.RoleCashier)
	sale := cashier.NewRegister(bazaar.ID).UploadSale(apitest.BuildManualLine(7, 300))

	sendDeletion(cashier, apitest.Password).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.Sale](organizer.Get("/sales/"+sale.ID.String()), http.StatusOK)
	assert.Equal(t, api.SaleStatusCompleted, actual.Status)
}

func TestSoleOrganizerMustSettleBeforeDeletion(t *testing.T) {
	_, organizer := setUpUser(t)
	bazaar := organizer.OpenBazaar(organizer.CreateBazaar(nil).ID)

	sendDeletion(organizer, apitest.Password).RequireProblem(http.StatusConflict, api.ErrorCodeLastOrganizer)
	organizer.CloseBazaar(bazaar.ID)
	sendDeletion(organizer, apitest.Password).RequireProblem(http.StatusConflict, api.ErrorCodeLastOrganizer)
	organizer.SettleBazaar(bazaar.ID)
	sendDeletion(organizer, apitest.Password).RequireStatus(http.StatusNoContent)
}

func TestOneOfTwoOrganizersWhoDeleteAtOnceRemains(t *testing.T) {
	server, first := setUpUser(t)
	bazaar := first.OpenBazaar(first.CreateBazaar(nil).ID)
	second := first.AddMember(bazaar.ID, api.RoleOrganizer)

	responses := server.RaceForLock(bazaar.ID,
		func() apitest.Response { return sendDeletion(first, apitest.Password) },
		func() apitest.Response { return sendDeletion(second, apitest.Password) })

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
}

func TestDeletionRemovesABazaarInSetupThatHasNoOtherMember(t *testing.T) {
	server, organizer := setUpUser(t)
	organizer.CreateBazaar(apitest.JSON{"name": "Private draft"})
	sharedBazaar := organizer.CreateBazaar(nil)
	helper := organizer.AddMember(sharedBazaar.ID, api.RoleHelper)

	sendDeletion(organizer, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Empty(t, findTablesContaining(t, server, "Private draft"))
	helper.Get(apitest.BuildPath(sharedBazaar.ID)).RequireStatus(http.StatusOK)
}

func TestDeletionRemovesABazaarInSetupDespiteAnOpenInvitation(t *testing.T) {
	server, organizer := setUpUser(t)
	bazaar := organizer.CreateBazaar(nil)
	organizer.CreateVendor(bazaar.ID, apitest.JSON{"name": "Wilhelmine"})
	organizer.InviteMember(bazaar.ID, "carl@example.org", api.RoleHelper)

	sendDeletion(organizer, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Empty(t, findTablesContaining(t, server, "Wilhelmine"))
}
