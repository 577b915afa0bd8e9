package authz_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

// newScenarioPair returns two bazaars of one organizer, so that only the bazaar's id separates them.
func newScenarioPair(t *testing.T) (own, foreign *scenario) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateUser("Olga")
	return newScenario(server, owner), newScenario(server, owner)
}

func TestIDOfAnotherBazaarInAPathIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateUser("Olga")
	routes := loadRoutesByOperationID(t)

	for _, testCase := range operationCases {
		route := routes[testCase.operationID]
		isNestedRecord := strings.Contains(route.pattern, "{bazaarId}") && strings.Contains(route.pattern, "{id}")
		// A device uses one register id in all bazaars.
		if !isNestedRecord || testCase.operationID == "sendHeartbeat" {
			continue
		}
		own, foreign := newScenario(server, owner), newScenario(server, owner)
		args := testCase.buildArguments(own)
		args.id = testCase.buildArguments(foreign).id

		actual := owner.SendRequest(route.method, route.buildURL(own.bazaarID, args), args.body)

		assert.Equal(t, http.StatusNotFound, actual.Status, testCase.operationID)
	}
}

func TestIDOfAnotherBazaarInABodyIsRefused(t *testing.T) {
	own, foreign := newScenarioPair(t)
	own.useOpenBazaar()
	postToOwn := func(segment string, body any) apitest.Response {
		return own.owner.Post(apitest.BuildPath(own.bazaarID, segment), body)
	}
	saleWithForeignID := own.register.BuildSale(apitest.BuildManualLine(1, 300))
	saleWithForeignID.ID = foreign.useNewSale().id.(uuid.UUID)
	saleOfForeignCashier := own.register.BuildSale(apitest.BuildManualLine(1, 300))
	saleOfForeignCashier.CashierID = foreign.createClient(cashier).User.ID
	otherUsersBazaar := own.createClient(nonMember).CreateBazaar(nil)
	pickup := apitest.JSON{"items": []apitest.JSON{{"itemId": foreign.item.ID, "pickupStatus": "donated"}}}
	importPath := "items/import?importId=" + uuid.NewString() + "&vendorId=" + foreign.vendor.ID.String()

	for name, actual := range map[string]apitest.Response{
		"membership id":   postToOwn("memberships", apitest.JSON{"id": foreign.useInvitation().id, "invitedEmail": generateEmail(), "role": "helper"}),
		"vendor id":       postToOwn("vendors", apitest.JSON{"id": foreign.vendor.ID, "name": "Anna"}),
		"item id":         postToOwn("items", apitest.BuildItemBody(own.vendor, apitest.JSON{"id": foreign.item.ID})),
		"item vendorId":   postToOwn("items", apitest.BuildItemBody(foreign.vendor, nil)),
		"batch vendorId":  postToOwn("items/batch", apitest.JSON{"items": []any{apitest.BuildItemBody(foreign.vendor, nil)}}),
		"import vendorId": postToOwn(importPath, []byte("description,price\nHat,2.00\n")),
		"labels vendorId": postToOwn("labels", apitest.JSON{"layoutId": "a4-70x36", "vendorId": foreign.vendor.ID}),
		"labels itemIds":  postToOwn("labels", apitest.JSON{"layoutId": "a4-70x36", "itemIds": []any{foreign.item.ID}}),
		"copy id":         postToOwn("copy", apitest.JSON{"id": otherUsersBazaar.ID, "name": "Copy", "startsAt": "2030-01-01T09:00:00Z", "endsAt": "2030-01-01T15:00:00Z"}),
		"pickup itemId":   own.owner.Put(apitest.BuildPath(own.bazaarID, "vendors", own.vendor.ID, "pickup"), pickup),
		"sale id":         own.owner.Post("/sales", saleWithForeignID),
		"sale cashierId":  own.owner.Post("/sales", saleOfForeignCashier),
		"void itemId":     own.owner.PostVoid(own.useNewSale().id.(uuid.UUID), apitest.BuildItemLine(foreign.item)),
	} {
		assert.Contains(t, []int{http.StatusNotFound, http.StatusConflict, http.StatusUnprocessableEntity}, actual.Status, name)
	}
	assert.Equal(t, foreign.item, foreign.owner.ReloadItem(foreign.item))
}

func TestIDOfAnotherBazaarInAFilterMatchesNothing(t *testing.T) {
	own, foreign := newScenarioPair(t)
	foreignSaleID := foreign.useNewSale().id.(uuid.UUID)
	vendorFilter := "?vendorId=" + foreign.vendor.ID.String()
	previewPath := apitest.BuildPath(own.bazaarID, "labels/preview")

	for name, actual := range map[string]apitest.Response{
		"items":             own.owner.Get(apitest.BuildPath(own.bazaarID, "items"+vendorFilter)),
		"item counts":       own.owner.Get(apitest.BuildPath(own.bazaarID, "items/counts"+vendorFilter)),
		"sales":             own.owner.Get(apitest.BuildPath(own.bazaarID, "sales?registerId="+foreign.register.ID.String())),
		"preview by vendor": own.owner.Post(previewPath, apitest.JSON{"layoutId": "a4-70x36", "vendorId": foreign.vendor.ID}),
		"preview by item":   own.owner.Post(previewPath, apitest.JSON{"layoutId": "a4-70x36", "itemIds": []any{foreign.item.ID}}),
	} {
		for _, foreignText := range []string{foreign.item.Description, foreignSaleID.String(), `"sold":1`} {
			assert.NotContains(t, string(actual.Body), foreignText, name)
		}
	}
}

func TestNotFoundErrorOfASaleOmitsItsBazaarID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	scenario := newScenario(server, server.CreateUser("Olga"))
	saleID := scenario.useNewSale().id.(uuid.UUID)
	client := scenario.createClient(nonMember)

	for _, response := range []apitest.Response{client.Get("/sales/" + saleID.String()), client.PostVoid(saleID)} {
		actual := response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

		assert.NotContains(t, actual.Detail, scenario.bazaarID.String())
	}
}
