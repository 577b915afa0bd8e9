package apitest

import (
	"fmt"
	"maps"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
)

// Password is the password of every user from CreateUser.
const Password = "correct horse battery"

// BuildPath returns "/bazaars/<bazaarID>" followed by "/<segment>" for each segment.
func BuildPath(bazaarID uuid.UUID, segments ...any) string {
	path := "/bazaars/" + bazaarID.String()
	for _, segment := range segments {
		path += fmt.Sprintf("/%v", segment)
	}
	return path
}

// CreateUser registers an account with a unique address and returns its client.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	body := api.AccountCreate{Email: uuid.NewString() + "@example.org", Password: Password, DisplayName: displayName}
	session := Decode[api.Session](s.NewClient("").Post("/auth/register", body), http.StatusCreated)
	actor, err := s.Services.Accounts.Authenticate(s.t.Context(), session.Token)
	require.NoError(s.t, err)
	client := s.NewClient(session.Token)
	client.User, client.Actor = session.User, actor
	return client
}

// CreateBazaar creates a bazaar in setup. settings overrides the defaults, and may be nil.
func (c *Client) CreateBazaar(settings JSON) api.Bazaar {
	c.server.t.Helper()
	body := JSON{"id": uuid.New(), "name": "Spring Kids Sale"}
	maps.Copy(body, settings)
	return Decode[api.Bazaar](c.Post("/bazaars", body), http.StatusCreated)
}

// OpenBazaar moves a bazaar from setup to open.
func (c *Client) OpenBazaar(bazaarID uuid.UUID) api.Bazaar {
	c.server.t.Helper()
	return Decode[api.Bazaar](c.Post(BuildPath(bazaarID, "open"), nil), http.StatusOK)
}

// CloseBazaar moves a bazaar from open to closed.
func (c *Client) CloseBazaar(bazaarID uuid.UUID) api.Bazaar {
	c.server.t.Helper()
	return Decode[api.Bazaar](c.Post(BuildPath(bazaarID, "close"), nil), http.StatusOK)
}

// InviteMember creates an invitation and returns it with its code.
func (c *Client) InviteMember(bazaarID uuid.UUID, email string, role api.Role) api.Membership {
	c.server.t.Helper()
	body := api.MembershipCreate{ID: uuid.New(), InvitedEmail: email, Role: role}
	return Decode[api.Membership](c.Post(BuildPath(bazaarID, "memberships"), body), http.StatusCreated)
}

// AddMember returns a new user, named after role, who has accepted an invitation to the bazaar.
func (c *Client) AddMember(bazaarID uuid.UUID, role api.Role) *Client {
	c.server.t.Helper()
	member := c.server.CreateUser(string(role))
	invitation := c.InviteMember(bazaarID, member.User.Email, role)
	member.Post("/invitations/accept", JSON{"code": invitation.InvitationCode}).RequireStatus(http.StatusOK)
	return member
}

// ListMemberships returns the first page of the team.
func (c *Client) ListMemberships(bazaarID uuid.UUID) []api.Membership {
	c.server.t.Helper()
	return Decode[api.MembershipList](c.Get(BuildPath(bazaarID, "memberships")), http.StatusOK).Data
}

// FindMembershipPath returns the path of member's active membership.
func (c *Client) FindMembershipPath(bazaarID uuid.UUID, member *Client) string {
	c.server.t.Helper()
	memberships := c.ListMemberships(bazaarID)
	index := slices.IndexFunc(memberships, func(m api.Membership) bool { return m.UserID != nil && *m.UserID == member.User.ID })
	require.NotEqual(c.server.t, -1, index, "%s is not a member", member.User.DisplayName)
	return BuildPath(bazaarID, "memberships", memberships[index].ID)
}
