package catalog

import (
	"cmp"
	"context"
	"strconv"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
)

// Vendor is a vendor as one actor may see them: a field that the actor's role may not read is zero.
type Vendor struct {
	dbgen.Vendor
	ItemCounts ItemCounts
	// HasPortalLink replaces PortalToken, which is always nil.
	HasPortalLink *bool
}

// VendorPage is a page of vendors, keyed by number.
type VendorPage struct {
	database.Page[Vendor, int]
	TotalCount int
}

// GetVendor returns a vendor. A vendor can read only their own record.
func (s *Service) GetVendor(ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID) (Vendor, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewItems)
	if err != nil {
		return Vendor{}, err
	}
	row, err := loadVendor(ctx, s.db.Queries, access, vendorID)
	if err != nil {
		return Vendor{}, err
	}
	return buildVendor(ctx, s.db.Queries, access, row)
}

// ListVendors returns the vendors whose name contains every word of search, or whose number starts with it.
func (s *Service) ListVendors(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, search string, request database.PageRequest[int],
) (VendorPage, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewCatalog)
	if err != nil {
		return VendorPage{}, err
	}
	params := dbgen.ListVendorsParams{BazaarID: bazaarID, Search: input.NormalizeLine(search), RowLimit: request.RowLimit()}
	if request.After != nil {
		params.AfterNumber = min(max(*request.After, 0), maxVendorNumber)
	}
	if number, err := strconv.Atoi(params.Search); err == nil {
		params.NumberPattern = strconv.Itoa(number) + "%"
	}
	rows, err := s.db.ListVendors(ctx, params)
	if err != nil {
		return VendorPage{}, err
	}
	totalCount, err := s.db.CountMatchingVendors(ctx, dbgen.CountMatchingVendorsParams{
		BazaarID: bazaarID, Search: params.Search, NumberPattern: params.NumberPattern,
	})
	if err != nil {
		return VendorPage{}, err
	}
	vendors, err := buildVendors(ctx, s.db.Queries, access, rows)
	if err != nil {
		return VendorPage{}, err
	}
	page := database.NewPage(request, vendors, func(vendor Vendor) int { return vendor.Number })
	return VendorPage{Page: page, TotalCount: totalCount}, nil
}

// LoadVendorScope returns the vendor to whom a request is restricted, or nil for the whole bazaar.
// The request of a vendor is always restricted to that vendor.
func LoadVendorScope(
	ctx context.Context, queries *dbgen.Queries, access database.Access, vendorID *uuid.UUID,
) (*dbgen.Vendor, error) {
	if vendorID == nil && !access.Actor.IsVendor() {
		return nil, nil
	}
	vendor, err := loadVendor(ctx, queries, access, *cmp.Or(vendorID, &access.Actor.VendorID))
	return &vendor, err
}

// loadVendor returns a vendor's row, or NotFound if it is deleted or outside access.
func loadVendor(ctx context.Context, queries *dbgen.Queries, access database.Access, vendorID uuid.UUID) (dbgen.Vendor, error) {
	row, err := queries.GetVendorByID(ctx, vendorID)
	if database.IsNoRows(err) || err == nil && !isVendorVisible(access, row) {
		return dbgen.Vendor{}, apperror.NotFound("vendor %s does not exist", vendorID)
	}
	return row, err
}

func isVendorVisible(access database.Access, row dbgen.Vendor) bool {
	return row.BazaarID == access.Bazaar.ID && row.DeletedAt == nil && access.Actor.RequireVendorAccess(row.ID) == nil
}

func buildVendor(ctx context.Context, queries *dbgen.Queries, access database.Access, row dbgen.Vendor) (Vendor, error) {
	vendors, err := buildVendors(ctx, queries, access, []dbgen.Vendor{row})
	if err != nil {
		return Vendor{}, err
	}
	return vendors[0], nil
}

func buildVendors(ctx context.Context, queries *dbgen.Queries, access database.Access, rows []dbgen.Vendor) ([]Vendor, error) {
	countsByVendor, err := countVendorItems(ctx, queries, collectIDs(rows, func(row dbgen.Vendor) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	vendors := make([]Vendor, len(rows))
	for index, row := range rows {
		vendors[index] = redactVendor(access, row)
		vendors[index].ItemCounts = countsByVendor[row.ID]
	}
	return vendors, nil
}

func redactVendor(access database.Access, row dbgen.Vendor) Vendor {
	vendor := Vendor{Vendor: row}
	vendor.PortalToken = nil
	if access.Role.Can(authz.ViewVendorContacts) {
		vendor.HasPortalLink = new(row.PortalToken != nil)
	} else {
		vendor.Phone, vendor.Email, vendor.PayoutNote, vendor.Iban = "", "", "", ""
	}
	if !access.Role.Can(authz.EditVendorFees) && !access.Actor.IsVendor() {
		vendor.CommissionBasisPoints, vendor.ParticipationFeeStatus = nil, ""
	}
	return vendor
}
