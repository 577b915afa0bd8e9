package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

func setUpBazaar(t *testing.T) (server *apitest.Server, organizer *apitest.Client, bazaarID uuid.UUID) {
	t.Parallel()
	server = apitest.NewServer(t)
	organizer = server.CreateUser("Olga")
	return server, organizer, organizer.CreateBazaar(nil).ID
}

func TestListPagesThroughMembersAndInvitations(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	organizer.AddMember(bazaarID, api.RoleHelper)
	invitation := organizer.InviteMember(bazaarID, "carl@example.org", api.RoleCashier)
	path := apitest.BuildPath(bazaarID, "memberships?limit=2")

	firstPage := apitest.Decode[api.MembershipList](organizer.Get(path), http.StatusOK)
	lastPage := apitest.Decode[api.MembershipList](organizer.Get(path+"&cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)

	assert.Equal(t, []string{"Olga", "helper"}, []string{*firstPage.Data[0].DisplayName, *firstPage.Data[1].DisplayName})
	invitation.InvitationCode = nil
	assert.Equal(t, []api.Membership{invitation}, lastPage.Data)
}

func TestRoleChangeAppliesToTheNextCall(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	member := organizer.AddMember(bazaarID, api.RoleOrganizer)

	organizer.Patch(member.FindMembershipPath(bazaarID, member), api.MembershipUpdate{Role: api.RoleHelper}).RequireStatus(http.StatusOK)

	member.Get(apitest.BuildPath(bazaarID, "memberships")).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRemovalAppliesToTheNextCall(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	member := organizer.AddMember(bazaarID, api.RoleCashier)

	organizer.Delete(organizer.FindMembershipPath(bazaarID, member)).RequireStatus(http.StatusNoContent)

	member.Get(apitest.BuildPath(bazaarID)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, apitest.Decode[api.BazaarList](member.Get("/bazaars"), http.StatusOK).Data)
}

func TestLastActiveOrganizerIsNeitherRemovedNorDemoted(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	organizer.InviteMember(bazaarID, "successor@example.org", api.RoleOrganizer)
	path := organizer.FindMembershipPath(bazaarID, organizer)

	organizer.Delete(path).RequireProblem(http.StatusConflict, api.ErrorCodeLastOrganizer)
	organizer.Patch(path, api.MembershipUpdate{Role: api.RoleCashier}).RequireProblem(http.StatusConflict, api.ErrorCodeLastOrganizer)
}

func TestTwoOrganizersWhoRemoveEachOtherAtOnceLeaveOne(t *testing.T) {
	server, first, bazaarID := setUpBazaar(t)
	second := first.AddMember(bazaarID, api.RoleOrganizer)
	firstPath, secondPath := first.FindMembershipPath(bazaarID, first), first.FindMembershipPath(bazaarID, second)

	responses := server.RaceForLock(bazaarID,
		func() apitest.Response { return first.Delete(secondPath) },
		func() apitest.Response { return second.Delete(firstPath) })

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusNotFound}, []int{responses[0].Status, responses[1].Status})
	teamPath := apitest.BuildPath(bazaarID, "memberships")
	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusNotFound}, []int{first.Get(teamPath).Status, second.Get(teamPath).Status})
}

func TestTwoOrganizersWhoDemoteThemselvesAtOnceLeaveOne(t *testing.T) {
	server, first, bazaarID := setUpBazaar(t)
	second := first.AddMember(bazaarID, api.RoleOrganizer)
	firstPath, secondPath := first.FindMembershipPath(bazaarID, first), first.FindMembershipPath(bazaarID, second)
	demotion := api.MembershipUpdate{Role: api.RoleHelper}

	responses := server.RaceForLock(bazaarID,
		func() apitest.Response { return first.Patch(firstPath, demotion) },
		func() apitest.Response { return second.Patch(secondPath, demotion) })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
}
