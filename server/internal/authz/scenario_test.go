package authz_test

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

var (
	vendorContacts = apitest.JSON{
		"phone": "+49 30 5550123", "email": "vera.private@example.org", "payoutNote": "Pay her sister", "iban": "DE89370400440532013000",
	}
	portalSettings = apitest.JSON{"useVendorPortal": true, "allowVendorSignUp": true}
	supportMessage = api.SupportMessageCreate{Subject: "Scanner", Body: "It beeps.", AppVersion: "1.0.0"}
)

// scenario is a bazaar in setup with one vendor and one item. Each use method brings it into the
// state that an operation needs, and returns that operation's arguments.
type scenario struct {
	server   *apitest.Server
	owner    *apitest.Client
	bazaarID uuid.UUID
	vendor   api.Vendor
	item     api.Item
	register *apitest.Register
	// client makes the call whose arguments are being built.
	client            *apitest.Client
	finalSettlementID uuid.UUID
}

func newScenario(server *apitest.Server, owner *apitest.Client) *scenario {
	s := &scenario{server: server, owner: owner, client: owner, bazaarID: owner.CreateBazaar(portalSettings).ID}
	s.vendor = owner.CreateVendor(s.bazaarID, vendorContacts)
	s.item = owner.CreateItem(s.vendor, nil)
	s.register = owner.NewRegister(s.bazaarID)
	return s
}

func generateEmail() string {
	return uuid.NewString() + "@example.org"
}

func (s *scenario) createClient(kind caller) *apitest.Client {
	switch kind {
	case anonymous:
		return s.server.NewClient("")
	case nonMember:
		return s.server.CreateUser("Nora")
	default:
		return s.owner.AddMember(s.bazaarID, api.Role(kind))
	}
}

func (s *scenario) callOperation(kind caller, route route, testCase operationCase) apitest.Response {
	s.client = s.createClient(kind)
	var args arguments
	if testCase.buildArguments != nil {
		args = testCase.buildArguments(s)
	}
	return s.client.SendRequest(route.method, route.buildURL(s.bazaarID, args), args.body)
}

func (s *scenario) useVendor() arguments {
	return arguments{id: s.vendor.ID}
}

func (s *scenario) useNewItem() arguments {
	return arguments{id: s.owner.CreateItem(s.vendor, nil).ID}
}

func (s *scenario) useInvitation() arguments {
	return arguments{id: s.owner.InviteMember(s.bazaarID, generateEmail(), api.RoleHelper).ID}
}

func (s *scenario) useOpenBazaar() arguments {
	s.owner.OpenBazaar(s.bazaarID)
	return arguments{}
}

func (s *scenario) useNewSale() arguments {
	s.useOpenBazaar()
	return arguments{id: s.register.UploadSale(apitest.BuildItemLine(s.owner.CreateItem(s.vendor, nil))).ID}
}

func (s *scenario) useDraftSettlement() arguments {
	// Refused, and not needed, once the bazaar is closed.
	s.owner.Post(apitest.BuildPath(s.bazaarID, "open"), nil)
	return arguments{id: s.owner.GenerateSettlements(s.bazaarID).Data[0].ID}
}

func (s *scenario) useFinalSettlement() arguments {
	if s.finalSettlementID == uuid.Nil {
		s.useOpenBazaar()
		s.finalSettlementID = s.owner.SettleBazaar(s.bazaarID).Data[0].ID
	}
	return arguments{id: s.finalSettlementID}
}

func (s *scenario) useSupportMessage() arguments {
	if s.client.Token == "" {
		return arguments{id: uuid.New()}
	}
	return arguments{id: apitest.Decode[api.SupportMessage](s.client.Post("/support", supportMessage), http.StatusCreated).ID}
}

func useID(id string) func(*scenario) arguments {
	return func(*scenario) arguments { return arguments{id: id} }
}

func useBody(body any) func(*scenario) arguments {
	return func(*scenario) arguments { return arguments{body: body} }
}

func useNewRecord(fields apitest.JSON) func(*scenario) arguments {
	return func(*scenario) arguments {
		body := maps.Clone(fields)
		body["id"] = uuid.New()
		return arguments{body: body}
	}
}

func useImportFile(content string) func(*scenario) arguments {
	return func(*scenario) arguments {
		return arguments{query: "importId=" + uuid.NewString(), body: []byte(content)}
	}
}

func addBody(buildArguments func(*scenario) arguments, body any) func(*scenario) arguments {
	return func(s *scenario) arguments { return arguments{id: buildArguments(s).id, body: body} }
}
