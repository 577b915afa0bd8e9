package authz_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

type caller string

const (
	anonymous caller = "anonymous"
	nonMember caller = "non-member"
	helper    caller = "helper"
	cashier   caller = "cashier"
	organizer caller = "organizer"
)

var (
	everyone      = []caller{anonymous, nonMember, helper, cashier, organizer}
	users         = []caller{nonMember, helper, cashier, organizer}
	members       = []caller{helper, cashier, organizer}
	editors       = []caller{helper, organizer}
	registerUsers = []caller{cashier, organizer}
	organizers    = []caller{organizer}
)

// operationCase is a valid call of an operation, and the callers for whom it succeeds.
type operationCase struct {
	operationID    string
	allowedCallers []caller
	// buildArguments runs before each call, and may be nil.
	buildArguments func(s *scenario) arguments
}

// arguments fills the operation's path. id replaces the parameter other than {bazaarId}.
type arguments struct {
	id    any
	query string
	body  any
}

// operationCases lists every operation but streamEvents, whose callers the httpapi tests cover.
var operationCases = []operationCase{
	{"getHealth", everyone, nil},
	{"headHealth", everyone, nil},
	{"getReadiness", everyone, nil},

	{"registerAccount", everyone, func(*scenario) arguments {
		return arguments{body: api.AccountCreate{Email: generateEmail(), Password: apitest.Password, DisplayName: "Anna"}}
	}},
	{"logIn", everyone, func(s *scenario) arguments {
		return arguments{body: api.Credentials{Email: s.owner.User.Email, Password: apitest.Password}}
	}},
	{"logOut", users, nil},
	{"requestPasswordReset", everyone, func(*scenario) arguments { return arguments{body: apitest.JSON{"email": generateEmail()}} }},
	{"confirmPasswordReset", everyone, func(s *scenario) arguments {
		email := s.server.CreateUser("Anna").User.Email
		s.owner.Post("/auth/password-reset", apitest.JSON{"email": email})
		return arguments{body: apitest.JSON{"email": email, "code": s.server.WaitForMail(email).FindCode(), "password": apitest.Password}}
	}},
	{"getCurrentUser", users, nil},
	{"updateCurrentUser", users, useBody(apitest.JSON{"displayName": "Anna"})},
	{"deleteCurrentUser", users, useBody(apitest.JSON{"password": apitest.Password})},

	{"listBazaars", users, nil},
	{"createBazaar", users, useNewRecord(apitest.JSON{"name": "Autumn"})},
	{"getBazaar", members, nil},
	{"updateBazaar", organizers, useBody(apitest.JSON{"name": "Autumn"})},
	{"deleteBazaar", organizers, nil},
	{"openBazaar", organizers, nil},
	{"closeBazaar", organizers, (*scenario).useOpenBazaar},
	{"reopenBazaar", organizers, (*scenario).useDraftSettlement},
	{"copyBazaar", organizers, useNewRecord(apitest.JSON{"name": "Autumn", "startsAt": "2030-01-01T09:00:00Z", "endsAt": "2030-01-01T15:00:00Z"})},
	{"getSummary", members, nil},
	{"listAuditEvents", organizers, nil},

	{"listMemberships", organizers, nil},
	{"createMembership", organizers, func(*scenario) arguments {
		return arguments{body: api.MembershipCreate{ID: uuid.New(), InvitedEmail: generateEmail(), Role: api.RoleOrganizer}}
	}},
	{"updateMembership", organizers, addBody((*scenario).useInvitation, apitest.JSON{"role": "organizer"})},
	{"deleteMembership", organizers, (*scenario).useInvitation},
	{"resendInvitation", organizers, (*scenario).useInvitation},
	{"acceptInvitation", users, func(s *scenario) arguments {
		invitation := s.owner.InviteMember(s.owner.CreateBazaar(nil).ID, generateEmail(), api.RoleHelper)
		return arguments{body: apitest.JSON{"code": invitation.InvitationCode}}
	}},

	{"listVendors", members, nil},
	{"createVendor", editors, useNewRecord(apitest.JSON{"name": "Anna"})},
	{"importVendors", editors, useImportFile("name\nAnna\n")},
	{"getVendor", members, (*scenario).useVendor},
	{"updateVendor", editors, addBody((*scenario).useVendor, apitest.JSON{"name": "Anna"})},
	{"updateVendor", organizers, addBody((*scenario).useVendor, apitest.JSON{"commissionPct": 5})},
	{"deleteVendor", editors, func(s *scenario) arguments { return arguments{id: s.owner.CreateVendor(s.bazaarID, nil).ID} }},
	{"recordPickup", editors, func(s *scenario) arguments {
		s.useDraftSettlement()
		return arguments{id: s.vendor.ID, body: apitest.JSON{"items": []apitest.JSON{{"itemId": s.item.ID, "pickupStatus": "returned"}}}}
	}},
	{"listItems", members, nil},
	{"createItem", editors, func(s *scenario) arguments { return arguments{body: apitest.BuildItemBody(s.vendor, nil)} }},
	{"createItems", editors, func(s *scenario) arguments {
		return arguments{body: apitest.JSON{"items": []any{apitest.BuildItemBody(s.vendor, nil)}}}
	}},
	{"importItems", editors, useImportFile("vendor,description,price\n1,Hat,2.00\n")},
	{"getItemCounts", members, nil},
	{"getItem", members, (*scenario).useNewItem},
	{"updateItem", editors, addBody((*scenario).useNewItem, apitest.JSON{"priceCents": 500})},
	{"deleteItem", editors, (*scenario).useNewItem},
	{"withdrawItem", editors, (*scenario).useNewItem},
	{"restoreItem", editors, (*scenario).useNewItem},
	{"getCatalog", members, nil},

	{"listLabelLayouts", users, nil},
	{"generateLabels", editors, useBody(apitest.JSON{"layoutId": "a4-70x36"})},
	{"previewLabels", editors, useBody(apitest.JSON{"layoutId": "a4-70x36"})},

	{"listRegisters", organizers, nil},
	{"sendHeartbeat", registerUsers, func(*scenario) arguments {
		return arguments{id: uuid.New(), body: api.Heartbeat{DeviceName: "Entrance", Sequence: 1}}
	}},
	{"uploadSale", registerUsers, func(s *scenario) arguments {
		s.useOpenBazaar()
		return arguments{body: s.register.BuildSale(apitest.BuildManualLine(s.vendor.Number, 300))}
	}},
	{"getSale", registerUsers, (*scenario).useNewSale},
	{"voidSale", organizers, (*scenario).useNewSale},
	{"listSales", organizers, nil},
	{"listSales", registerUsers, func(s *scenario) arguments {
		s.useNewSale()
		return arguments{query: "registerId=" + s.register.ID.String()}
	}},
	{"listConflicts", organizers, nil},
	{"acceptLateSales", organizers, (*scenario).useDraftSettlement},

	{"listSettlements", organizers, (*scenario).useDraftSettlement},
	{"generateSettlements", organizers, (*scenario).useDraftSettlement},
	{"finalizeSettlements", organizers, (*scenario).useDraftSettlement},
	{"getAllSlips", organizers, (*scenario).useDraftSettlement},
	{"getCashBreakdown", organizers, (*scenario).useDraftSettlement},
	{"getSettlement", organizers, (*scenario).useFinalSettlement},
	{"getSlip", organizers, (*scenario).useFinalSettlement},
	{"recordPayment", organizers, addBody((*scenario).useFinalSettlement, apitest.JSON{"paidCents": 0})},
	{"deletePayment", organizers, (*scenario).useFinalSettlement},

	{"getReports", organizers, nil},
	{"getExport", editors, useID("vendors")},
	{"getExport", editors, useID("items")},
	{"getExport", editors, useID("vendors-template")},
	{"getExport", editors, useID("items-template")},
	{"getExport", organizers, useID("sales")},
	{"getExport", organizers, useID("settlements")},
	{"getExport", organizers, useID("revenue-by-cashier")},

	{"createPortalLink", editors, (*scenario).useVendor},
	{"revokePortalLink", editors, (*scenario).useVendor},
	{"getSignUpLink", editors, nil},
	{"createVendorMailing", organizers, useNewRecord(apitest.JSON{"kind": "links"})},

	{"listSupportMessages", users, nil},
	{"createSupportMessage", users, useBody(supportMessage)},
	{"deleteSupportMessage", users, (*scenario).useSupportMessage},
}

type route struct{ method, pattern string }

func loadRoutesByOperationID(t *testing.T) map[string]route {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	routes := map[string]route{}
	for pattern, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = route{method, pattern}
		}
	}
	return routes
}

func (r route) buildURL(bazaarID uuid.UUID, args arguments) string {
	id := fmt.Sprint(args.id)
	return strings.NewReplacer("{bazaarId}", bazaarID.String(), "{id}", id, "{name}", id).Replace(r.pattern) + "?" + args.query
}
