package catalog

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database/dbgen"
)

// ItemCounts holds the number of items in each status.
type ItemCounts struct {
	Registered, Labeled, Sold, Withdrawn int
}

// CountActive returns the number of items that count towards maxItemsPerVendor.
func (c ItemCounts) CountActive() int {
	return c.Registered + c.Labeled + c.Sold
}

func (c *ItemCounts) setCount(status dbgen.ItemStatus, itemCount int) {
	switch status {
	case dbgen.ItemStatusRegistered:
		c.Registered = itemCount
	case dbgen.ItemStatusLabeled:
		c.Labeled = itemCount
	case dbgen.ItemStatusSold:
		c.Sold = itemCount
	case dbgen.ItemStatusWithdrawn:
		c.Withdrawn = itemCount
	}
}

// CountItems counts the items of a vendor, or of the bazaar if vendorID is nil.
func (s *Service) CountItems(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, vendorID *uuid.UUID) (ItemCounts, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ViewItems)
	if err != nil {
		return ItemCounts{}, err
	}
	vendor, err := LoadVendorScope(ctx, s.db.Queries, access, vendorID)
	if err != nil {
		return ItemCounts{}, err
	}
	if vendor != nil {
		countsByVendor, err := countVendorItems(ctx, s.db.Queries, []uuid.UUID{vendor.ID})
		return countsByVendor[vendor.ID], err
	}
	rows, err := s.db.CountItemsByStatus(ctx, bazaarID)
	var counts ItemCounts
	for _, row := range rows {
		counts.setCount(row.Status, row.ItemCount)
	}
	return counts, err
}

func countVendorItems(ctx context.Context, queries *dbgen.Queries, vendorIDs []uuid.UUID) (map[uuid.UUID]ItemCounts, error) {
	rows, err := queries.CountVendorItemsByStatus(ctx, vendorIDs)
	countsByVendor := make(map[uuid.UUID]ItemCounts, len(vendorIDs))
	for _, row := range rows {
		counts := countsByVendor[row.VendorID]
		counts.setCount(row.Status, row.ItemCount)
		countsByVendor[row.VendorID] = counts
	}
	return countsByVendor, err
}
