package apitest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"tagtill/server/api"
)

// SaleScenario is an open euro bazaar with 20% commission, two vendors and three items.
type SaleScenario struct {
	Server    *Server
	Organizer *Client
	Bazaar    api.Bazaar
	// Register belongs to the organizer.
	Register *Register
	// Vendor42 has Jacket (4.50) and Boots (3.00). Vendor9 has Bicycle (20.00).
	Vendor42, Vendor9      api.Vendor
	Jacket, Boots, Bicycle api.Item
}

// NewSaleScenario starts a server. settings overrides the bazaar's settings, and may be nil.
func NewSaleScenario(t testing.TB, settings JSON) *SaleScenario {
	t.Helper()
	server := NewServer(t)
	organizer := server.CreateUser("Olga")
	body := JSON{"commissionPct": 20, "currency": "EUR", "locale": "en-GB", "timeZone": "Europe/Berlin"}
	maps.Copy(body, settings)
	bazaarID := organizer.CreateBazaar(body).ID

	s := &SaleScenario{Server: server, Organizer: organizer, Register: organizer.NewRegister(bazaarID)}
	s.Vendor42 = organizer.CreateVendor(bazaarID, JSON{"number": 42, "name": "Anna Müller"})
	s.Vendor9 = organizer.CreateVendor(bazaarID, JSON{"number": 9, "name": "Ben Carter"})
	s.Jacket = organizer.CreateItem(s.Vendor42, JSON{"description": "Jacket", "size": "98", "priceCents": 450})
	s.Boots = organizer.CreateItem(s.Vendor42, JSON{"description": "Boots", "priceCents": 300})
	s.Bicycle = organizer.CreateItem(s.Vendor9, JSON{"description": "Bicycle", "priceCents": 2000})
	s.Bazaar = organizer.OpenBazaar(bazaarID)
	return s
}

// BuildPath returns a path below the scenario's bazaar.
func (s *SaleScenario) BuildPath(segments ...any) string {
	return BuildPath(s.Bazaar.ID, segments...)
}

// GetSale returns the current state of a sale.
func (s *SaleScenario) GetSale(saleID uuid.UUID) api.Sale {
	s.Server.t.Helper()
	return Decode[api.Sale](s.Organizer.Get("/sales/"+saleID.String()), http.StatusOK)
}

// ListSales returns one page. query is a query string without "?", and may be empty.
func (s *SaleScenario) ListSales(query string) api.SaleList {
	s.Server.t.Helper()
	return Decode[api.SaleList](s.Organizer.Get(s.BuildPath("sales?"+query)), http.StatusOK)
}

// ListConflicts returns one page, like ListSales.
func (s *SaleScenario) ListConflicts(query string) api.ConflictList {
	s.Server.t.Helper()
	return Decode[api.ConflictList](s.Organizer.Get(s.BuildPath("conflicts?"+query)), http.StatusOK)
}

// ListSettlements returns one page, like ListSales.
func (s *SaleScenario) ListSettlements(query string) api.SettlementList {
	s.Server.t.Helper()
	return Decode[api.SettlementList](s.Organizer.Get(s.BuildPath("settlements?"+query)), http.StatusOK)
}

// ListAuditDetails returns the details of the audit events with action, newest first.
func (s *SaleScenario) ListAuditDetails(action api.AuditAction) (details []api.AuditDetails) {
	s.Server.t.Helper()
	for _, event := range Decode[api.AuditEventList](s.Organizer.Get(s.BuildPath("audit-events")), http.StatusOK).Data {
		if event.Action == action {
			details = append(details, event.Details)
		}
	}
	return details
}

// GenerateGrossByVendor closes the bazaar, generates, and returns grossCents by vendor number.
func (s *SaleScenario) GenerateGrossByVendor() map[int]int {
	s.Server.t.Helper()
	grossCentsByNumber := map[int]int{}
	for _, settlement := range s.Organizer.GenerateSettlements(s.Bazaar.ID).Data {
		grossCentsByNumber[settlement.VendorNumber] = settlement.GrossCents
	}
	return grossCentsByNumber
}
