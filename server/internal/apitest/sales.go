package apitest

import (
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
)

// Register builds and uploads sales as one device of a client.
type Register struct {
	ID uuid.UUID

	client    *Client
	bazaarID  uuid.UUID
	sequence  int
	saleCount int
}

// NewRegister returns a register of which the server has not heard yet.
func (c *Client) NewRegister(bazaarID uuid.UUID) *Register {
	return &Register{ID: uuid.New(), client: c, bazaarID: bazaarID}
}

// BuildItemLine returns a line for item at its price.
func BuildItemLine(item api.Item) api.SaleLineCreate {
	return api.SaleLineCreate{ID: uuid.New(), ItemID: &item.ID, VendorNumber: item.VendorNumber, PriceCents: item.PriceCents}
}

// BuildManualLine returns a line without an item.
func BuildManualLine(vendorNumber, priceCents int) api.SaleLineCreate {
	return api.SaleLineCreate{ID: uuid.New(), VendorNumber: vendorNumber, PriceCents: priceCents}
}

// BuildSale returns a sale that was paid now with the exact amount, and is not uploaded.
func (r *Register) BuildSale(lines ...api.SaleLineCreate) api.SaleCreate {
	r.saleCount++
	sale := api.SaleCreate{
		ID: uuid.New(), BazaarID: r.bazaarID, RegisterID: r.ID, CashierID: r.client.User.ID, CreatedAt: time.Now(), Lines: lines,
	}
	for _, line := range lines {
		sale.TotalCents += line.PriceCents
	}
	sale.TenderedCents = sale.TotalCents
	return sale
}

// UploadSale uploads a new sale and requires that it is synced.
func (r *Register) UploadSale(lines ...api.SaleLineCreate) api.Sale {
	r.client.server.t.Helper()
	return Decode[api.Sale](r.client.Post("/sales", r.BuildSale(lines...)), http.StatusCreated)
}

// UploadConflict uploads a new sale and requires that it is stored with expectedReason.
func (r *Register) UploadConflict(expectedReason api.ConflictReason, lines ...api.SaleLineCreate) api.Sale {
	t := r.client.server.t
	t.Helper()
	problem := r.client.Post("/sales", r.BuildSale(lines...)).RequireProblem(http.StatusConflict, api.ErrorCode(expectedReason))
	require.NotNil(t, problem.Sale)
	return *problem.Sale
}

// SendHeartbeat reports a selling register with all sales built so far. fields overrides that, and may be nil.
func (r *Register) SendHeartbeat(fields JSON) api.Register {
	r.client.server.t.Helper()
	r.sequence++
	body := JSON{"deviceName": "Entrance", "sequence": r.sequence, "saleCount": r.saleCount, "isSelling": true}
	maps.Copy(body, fields)
	return Decode[api.Register](r.client.Put(BuildPath(r.bazaarID, "registers", r.ID), body), http.StatusOK)
}

// VoidSale returns the voided sale.
func (c *Client) VoidSale(saleID uuid.UUID, replacementLines ...api.SaleLineCreate) api.Sale {
	c.server.t.Helper()
	return Decode[api.Sale](c.PostVoid(saleID, replacementLines...), http.StatusOK)
}

// PostVoid requests a void, with no body unless there are replacementLines.
func (c *Client) PostVoid(saleID uuid.UUID, replacementLines ...api.SaleLineCreate) Response {
	c.server.t.Helper()
	var body any
	if len(replacementLines) > 0 {
		body = api.SaleVoid{ReplacementLines: &replacementLines}
	}
	return c.Post("/sales/"+saleID.String()+"/void", body)
}

// AcceptLateSales returns the number of accepted sales.
func (c *Client) AcceptLateSales(bazaarID uuid.UUID) int {
	c.server.t.Helper()
	response := c.Post(BuildPath(bazaarID, "conflicts/accept-late-sales"), nil)
	return Decode[api.LateSaleAcceptance](response, http.StatusOK).AcceptedCount
}

// GenerateSettlements closes an open bazaar if necessary, and generates its drafts.
func (c *Client) GenerateSettlements(bazaarID uuid.UUID) api.SettlementList {
	c.server.t.Helper()
	c.CloseBazaar(bazaarID)
	return Decode[api.SettlementList](c.Post(BuildPath(bazaarID, "settlements/generate"), nil), http.StatusOK)
}

// SettleBazaar is GenerateSettlements followed by finalizing with all registers ignored.
func (c *Client) SettleBazaar(bazaarID uuid.UUID) api.SettlementList {
	c.server.t.Helper()
	c.GenerateSettlements(bazaarID)
	body := JSON{"ignoredRegisterIds": c.ListRegisterIDs(bazaarID)}
	return Decode[api.SettlementList](c.Post(BuildPath(bazaarID, "settlements/finalize"), body), http.StatusOK)
}

// ListRegisters returns the first page of registers.
func (c *Client) ListRegisters(bazaarID uuid.UUID) []api.RegisterDetail {
	c.server.t.Helper()
	return Decode[api.RegisterDetailList](c.Get(BuildPath(bazaarID, "registers")), http.StatusOK).Data
}

// ListRegisterIDs returns the ids of ListRegisters.
func (c *Client) ListRegisterIDs(bazaarID uuid.UUID) []uuid.UUID {
	c.server.t.Helper()
	registerIDs := []uuid.UUID{}
	for _, register := range c.ListRegisters(bazaarID) {
		registerIDs = append(registerIDs, register.ID)
	}
	return registerIDs
}
