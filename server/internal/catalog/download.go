package catalog

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// ChangeKey is the position of an item in the order of changes.
type ChangeKey struct {
	Version int
	ID      uuid.UUID
}

// ChangedItem is an item as a device stores it.
type ChangedItem struct {
	dbgen.ListChangedItemsRow
	SoldDeviceName string
}

// ChangePage is a page of a catalog download. Only the first page has Vendors and TotalItemCount.
type ChangePage struct {
	Version        int
	Vendors        []dbgen.ListChangedVendorsRow
	Items          database.Page[ChangedItem, ChangeKey]
	TotalItemCount *int
}

// ListChanges returns the vendors and items that changed after sinceVersion, with tombstones.
// Version is read before the rows, so a download that starts from the first page's Version misses
// nothing. An item that changes during a download moves to a later page.
func (s *Service) ListChanges(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, sinceVersion int, request database.PageRequest[ChangeKey],
) (ChangePage, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewCatalog)
	if err != nil {
		return ChangePage{}, err
	}
	page := ChangePage{Version: access.Bazaar.Version}
	if page.Items, err = s.listChangedItems(ctx, bazaarID, sinceVersion, request); err != nil || request.After != nil {
		return page, err
	}
	page.Vendors, err = s.db.ListChangedVendors(ctx, dbgen.ListChangedVendorsParams{BazaarID: bazaarID, SinceVersion: sinceVersion})
	if err != nil {
		return ChangePage{}, err
	}
	totalItemCount := len(page.Items.Rows)
	if page.Items.Next != nil {
		totalItemCount, err = s.db.CountChangedItems(ctx, dbgen.CountChangedItemsParams{BazaarID: bazaarID, SinceVersion: sinceVersion})
	}
	page.TotalItemCount = &totalItemCount
	return page, err
}

func (s *Service) listChangedItems(
	ctx context.Context, bazaarID uuid.UUID, sinceVersion int, request database.PageRequest[ChangeKey],
) (database.Page[ChangedItem, ChangeKey], error) {
	after := ChangeKey{Version: sinceVersion, ID: uuid.Max}
	assignIfPresent(&after, request.After)
	rows, err := s.db.ListChangedItems(ctx, dbgen.ListChangedItemsParams{
		BazaarID: bazaarID, AfterVersion: after.Version, AfterID: after.ID, RowLimit: request.RowLimit(),
	})
	if err != nil || len(rows) == 0 {
		return database.Page[ChangedItem, ChangeKey]{}, err
	}
	names, err := loadDeviceNames(ctx, s.db.Queries, bazaarID)
	items := make([]ChangedItem, len(rows))
	for index, row := range rows {
		items[index] = ChangedItem{ListChangedItemsRow: row, SoldDeviceName: names.getName(row.SoldRegisterID)}
	}
	return database.NewPage(request, items, func(item ChangedItem) ChangeKey {
		return ChangeKey{Version: item.Version, ID: item.ID}
	}), err
}
