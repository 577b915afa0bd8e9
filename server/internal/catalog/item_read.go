package catalog

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
)

// Item is an item with the names that a list shows beside it.
type Item struct {
	dbgen.Item
	VendorNumber   int
	VendorName     string
	SoldDeviceName string
}

// ItemFilter selects the items that match all of its non-zero fields.
type ItemFilter struct {
	VendorID *uuid.UUID
	Status   *dbgen.ItemStatus
	Code     string
	// Search holds words that must all occur in the code, the description or the size.
	// "42/17" also finds the code 0042017.
	Search string
}

// ItemKey is the position of an item in either order of the list.
type ItemKey struct {
	Code     string
	Sequence int
}

// GetItem returns an item.
func (s *Service) GetItem(ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID) (Item, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewItems)
	if err != nil {
		return Item{}, err
	}
	rows, err := LoadItems(ctx, s.db.Queries, access, []uuid.UUID{itemID})
	if err != nil {
		return Item{}, err
	}
	return buildItem(ctx, s.db.Queries, rows[0])
}

// ListItems returns items in code order for a pre-sorted bazaar, and otherwise newest first.
func (s *Service) ListItems(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, filter ItemFilter, request database.PageRequest[ItemKey],
) (database.Page[Item, ItemKey], error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewItems)
	if err != nil {
		return database.Page[Item, ItemKey]{}, err
	}
	return listItems(ctx, s.db.Queries, access, filter, request)
}

func listItems(
	ctx context.Context, queries *dbgen.Queries, access database.Access, filter ItemFilter, request database.PageRequest[ItemKey],
) (database.Page[Item, ItemKey], error) {
	rows, err := queryItems(ctx, queries, access, filter, request)
	if err != nil {
		return database.Page[Item, ItemKey]{}, err
	}
	items, err := buildItems(ctx, queries, rows)
	return database.NewPage(request, items, func(item Item) ItemKey {
		return ItemKey{Code: item.Code, Sequence: item.Sequence}
	}), err
}

func queryItems(
	ctx context.Context, queries *dbgen.Queries, access database.Access, filter ItemFilter, request database.PageRequest[ItemKey],
) ([]dbgen.Item, error) {
	vendor, err := LoadVendorScope(ctx, queries, access, filter.VendorID)
	if err != nil {
		return nil, err
	}
	bazaar, search := access.Bazaar, input.NormalizeLine(filter.Search)
	searchCode := ""
	if vendorNumber, itemNo, isCode := ParseCode(search); isCode {
		searchCode = formatCode(vendorNumber, itemNo)
	}
	after := ItemKey{Sequence: math.MaxInt}
	assignIfPresent(&after, request.After)

	switch {
	case vendor != nil || filter.Code != "":
		vendorNumber, _, _ := ParseCode(filter.Code)
		if vendor != nil {
			vendorNumber = vendor.Number
		}
		return queries.SearchVendorItems(ctx, dbgen.SearchVendorItemsParams{
			BazaarID: bazaar.ID, VendorNumber: vendorNumber, Code: filter.Code, Status: filter.Status, Search: search, SearchCode: searchCode,
			IsCodeOrder: bazaar.PreSorted, AfterCode: after.Code, BeforeSequence: after.Sequence, RowLimit: request.RowLimit(),
		})
	case search != "":
		return queries.SearchItems(ctx, dbgen.SearchItemsParams{
			BazaarID: bazaar.ID, Status: filter.Status, Search: search, SearchCode: searchCode,
			IsCodeOrder: bazaar.PreSorted, AfterCode: after.Code, BeforeSequence: after.Sequence, RowLimit: request.RowLimit(),
		})
	case bazaar.PreSorted:
		return queries.ListItemsInCodeOrder(ctx, dbgen.ListItemsInCodeOrderParams{
			BazaarID: bazaar.ID, Status: filter.Status, AfterCode: after.Code, RowLimit: request.RowLimit(),
		})
	default:
		return queries.ListNewestItems(ctx, dbgen.ListNewestItemsParams{
			BazaarID: bazaar.ID, Status: filter.Status, BeforeSequence: after.Sequence, RowLimit: request.RowLimit(),
		})
	}
}

// LoadItems returns the rows of itemIDs in that order, or NotFound if one is deleted or outside access.
func LoadItems(ctx context.Context, queries *dbgen.Queries, access database.Access, itemIDs []uuid.UUID) ([]dbgen.Item, error) {
	rowsByID, err := findItems(ctx, queries, itemIDs)
	if err != nil {
		return nil, err
	}
	rows := make([]dbgen.Item, len(itemIDs))
	for index, itemID := range itemIDs {
		rows[index] = rowsByID[itemID]
		if !isItemAccessible(access, rows[index]) || rows[index].DeletedAt != nil {
			return nil, apperror.NotFound("item %s does not exist", itemID)
		}
	}
	return rows, nil
}

// findItems returns rows of any bazaar, tombstones included.
func findItems(ctx context.Context, queries *dbgen.Queries, itemIDs []uuid.UUID) (map[uuid.UUID]dbgen.Item, error) {
	rows, err := queries.ListItemsByID(ctx, itemIDs)
	rowsByID := make(map[uuid.UUID]dbgen.Item, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	return rowsByID, err
}

func isItemAccessible(access database.Access, row dbgen.Item) bool {
	return row.BazaarID == access.Bazaar.ID && access.Actor.RequireVendorAccess(row.VendorID) == nil
}

func buildItem(ctx context.Context, queries *dbgen.Queries, row dbgen.Item) (Item, error) {
	items, err := buildItems(ctx, queries, []dbgen.Item{row})
	if err != nil {
		return Item{}, err
	}
	return items[0], nil
}

// buildItems adds the names to rows, which are all of one bazaar.
func buildItems(ctx context.Context, queries *dbgen.Queries, rows []dbgen.Item) ([]Item, error) {
	vendors, err := queries.ListVendorsByID(ctx, collectIDs(rows, func(row dbgen.Item) uuid.UUID { return row.VendorID }))
	if err != nil {
		return nil, err
	}
	vendorsByID := make(map[uuid.UUID]dbgen.Vendor, len(vendors))
	for _, vendor := range vendors {
		vendorsByID[vendor.ID] = vendor
	}
	var names deviceNames
	if slices.ContainsFunc(rows, func(row dbgen.Item) bool { return row.SoldRegisterID != nil }) {
		if names, err = loadDeviceNames(ctx, queries, rows[0].BazaarID); err != nil {
			return nil, err
		}
	}
	items := make([]Item, len(rows))
	for index, row := range rows {
		vendor := vendorsByID[row.VendorID]
		items[index] = Item{
			Item: row, VendorNumber: vendor.Number, VendorName: vendor.Name, SoldDeviceName: names.getName(row.SoldRegisterID),
		}
	}
	return items, nil
}

// deviceNames maps the ids of a bazaar's registers to their names.
type deviceNames map[uuid.UUID]string

func loadDeviceNames(ctx context.Context, queries *dbgen.Queries, bazaarID uuid.UUID) (deviceNames, error) {
	registers, err := queries.ListDeviceNames(ctx, bazaarID)
	names := make(deviceNames, len(registers))
	for _, register := range registers {
		names[register.ID] = register.DeviceName
	}
	return names, err
}

func (n deviceNames) getName(registerID *uuid.UUID) string {
	if registerID == nil {
		return ""
	}
	return n[*registerID]
}
