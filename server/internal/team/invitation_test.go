package team_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

const invitedEmail = "carl@example.org"

func postAcceptance(user *apitest.Client, code string) apitest.Response {
	return user.Post("/invitations/accept", api.InvitationAcceptance{Code: code})
}

func postInvitation(organizer *apitest.Client, bazaarID, membershipID uuid.UUID, email string) apitest.Response {
	return organizer.Post(apitest.BuildPath(bazaarID, "memberships"), api.MembershipCreate{ID: membershipID, InvitedEmail: email, Role: api.RoleCashier})
}

func TestMailedCodeMakesTheUserAMemberWithTheInvitedRole(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier)
	volunteer := server.CreateUser("Carl")

	postAcceptance(volunteer, server.WaitForMail(invitedEmail).FindCode()).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleCashier, apitest.Decode[api.Bazaar](volunteer.Get(apitest.BuildPath(bazaarID)), http.StatusOK).Role)
}

func TestMailedLinkLeadsToTheApp(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	invitation := organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier)
	link := server.WaitForMail(invitedEmail).FindLink()

	page := server.NewClient("").Get(strings.TrimPrefix(link, server.URL)).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="tagtill://join?code=`+*invitation.InvitationCode+`"`)
}

func TestMailIsInTheBazaarsLanguage(t *testing.T) {
	server, organizer, _ := setUpBazaar(t)
	bazaar := organizer.CreateBazaar(apitest.JSON{"name": "Frühlingsbasar", "locale": "de-DE"})

	organizer.InviteMember(bazaar.ID, invitedEmail, api.RoleHelper)

	assert.Equal(t, "Einladung ins Team von Frühlingsbasar", server.WaitForMail(invitedEmail).Subject)
}

func TestMatchingAddressGrantsNothing(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	volunteer := server.CreateUser("Carl")

	organizer.InviteMember(bazaarID, volunteer.User.Email, api.RoleCashier)

	volunteer.Get(apitest.BuildPath(bazaarID)).RequireStatus(http.StatusNotFound)
}

func TestRepeatedInvitationSendsOneMail(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	invitation := organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier)

	postInvitation(organizer, bazaarID, invitation.ID, invitedEmail).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, server.CountMail(invitedEmail))
}

func TestAddressOnTheTeamCannotBeInvited(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	organizer.InviteMember(bazaarID, invitedEmail, api.RoleHelper)

	for _, email := range []string{" Carl@Example.org", organizer.User.Email} {
		postInvitation(organizer, bazaarID, uuid.New(), email).RequireProblem(http.StatusConflict, api.ErrorCodeMembershipDuplicate)
	}
}

func TestCodeAdmitsOneOfTwoConcurrentUsers(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode
	first, second := server.CreateUser("Carl"), server.CreateUser("Dora")

	responses := server.RaceForLock(bazaarID,
		func() apitest.Response { return postAcceptance(first, code) },
		func() apitest.Response { return postAcceptance(second, code) })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, []int{responses[0].Status, responses[1].Status})
}

func TestRepeatedAcceptanceReturnsTheMembership(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode
	volunteer := server.CreateUser("Carl")
	expected := apitest.Decode[api.Membership](postAcceptance(volunteer, code), http.StatusOK)

	actual := apitest.Decode[api.Membership](postAcceptance(volunteer, code), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestExistingMemberDoesNotConsumeACode(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode

	postAcceptance(organizer, code).RequireProblem(http.StatusConflict, api.ErrorCodeMembershipDuplicate)

	postAcceptance(server.CreateUser("Carl"), code).RequireStatus(http.StatusOK)
}

func TestRemovedMemberRejoinsOnlyWithANewCode(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	volunteer := server.CreateUser("Carl")
	oldCode := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode
	postAcceptance(volunteer, oldCode).RequireStatus(http.StatusOK)
	organizer.Delete(organizer.FindMembershipPath(bazaarID, volunteer)).RequireStatus(http.StatusNoContent)

	postAcceptance(volunteer, oldCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
	postAcceptance(volunteer, *organizer.InviteMember(bazaarID, invitedEmail, api.RoleHelper).InvitationCode).RequireStatus(http.StatusOK)
}

func TestRemovingAnOrganizerExpiresTheCodesThatTheyIssued(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	issuer := organizer.AddMember(bazaarID, api.RoleOrganizer)
	code := *issuer.InviteMember(bazaarID, invitedEmail, api.RoleOrganizer).InvitationCode

	organizer.Delete(organizer.FindMembershipPath(bazaarID, issuer)).RequireStatus(http.StatusNoContent)

	postAcceptance(issuer, code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestDemotingAnOrganizerExpiresTheCodesThatTheyResent(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	issuer := organizer.AddMember(bazaarID, api.RoleOrganizer)
	resendPath := apitest.BuildPath(bazaarID, "memberships", organizer.InviteMember(bazaarID, invitedEmail, api.RoleOrganizer).ID, "resend")
	code := *apitest.Decode[api.Membership](issuer.Post(resendPath, nil), http.StatusOK).InvitationCode

	organizer.Patch(organizer.FindMembershipPath(bazaarID, issuer), api.MembershipUpdate{Role: api.RoleHelper}).RequireStatus(http.StatusOK)

	postAcceptance(server.CreateUser("Carl"), code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestRemovingAnOrganizerKeepsTheCodesOfOtherIssuers(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	otherOrganizer := organizer.AddMember(bazaarID, api.RoleOrganizer)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode

	organizer.Delete(organizer.FindMembershipPath(bazaarID, otherOrganizer)).RequireStatus(http.StatusNoContent)

	postAcceptance(server.CreateUser("Carl"), code).RequireStatus(http.StatusOK)
}

func TestWithdrawnInvitationAdmitsNobody(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	invitation := organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier)

	organizer.Delete(apitest.BuildPath(bazaarID, "memberships", invitation.ID)).RequireStatus(http.StatusNoContent)

	postAcceptance(server.CreateUser("Carl"), *invitation.InvitationCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfter30Days(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode

	server.ExecSQL("UPDATE memberships SET invitation_expires_at = invitation_expires_at - interval '720 hours'")

	postAcceptance(server.CreateUser("Carl"), code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestResendingReplacesTheCode(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	invitation := organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier)
	oldCode := server.WaitForMail(invitedEmail).FindCode()
	volunteer := server.CreateUser("Carl")

	organizer.Post(apitest.BuildPath(bazaarID, "memberships", invitation.ID, "resend"), nil).RequireStatus(http.StatusOK)

	postAcceptance(volunteer, oldCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
	postAcceptance(volunteer, server.WaitForMail(invitedEmail).FindCode()).RequireStatus(http.StatusOK)
}

func TestActiveMembershipGetsNoNewCode(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)

	response := organizer.Post(organizer.FindMembershipPath(bazaarID, organizer)+"/resend", nil)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeMembershipActive)
}

func TestTenIncorrectCodesBlockOnlyThatAccount(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	code := *organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).InvitationCode
	volunteer := server.CreateUser("Carl")
	for range 10 {
		postAcceptance(volunteer, "incorrect").RequireStatus(http.StatusUnprocessableEntity)
	}

	postAcceptance(volunteer, code).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	postAcceptance(server.CreateUser("Dora"), code).RequireStatus(http.StatusOK)
}

func TestRecipientGetsFiveInvitationsAnHour(t *testing.T) {
	server, organizer, bazaarID := setUpBazaar(t)
	resendPath := apitest.BuildPath(bazaarID, "memberships", organizer.InviteMember(bazaarID, invitedEmail, api.RoleCashier).ID, "resend")
	for range 4 {
		organizer.Post(resendPath, nil).RequireStatus(http.StatusOK)
	}

	organizer.Post(resendPath, nil).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Equal(t, 5, server.CountMail(invitedEmail))
}

func TestUserSends200InvitationsADay(t *testing.T) {
	_, organizer, bazaarID := setUpBazaar(t)
	for index := range 200 {
		organizer.InviteMember(bazaarID, fmt.Sprintf("volunteer%d@example.org", index), api.RoleHelper)
	}

	postInvitation(organizer, bazaarID, uuid.New(), invitedEmail).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
