package sale

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// DisputeReason says why a line needs the organizer. It is empty for an undisputed line.
type DisputeReason string

// The values are those of DisputeReason in the OpenAPI file.
const (
	DisputeAlreadySold      DisputeReason = "already_sold"
	DisputeSoldInNextBazaar DisputeReason = "sold_in_next_bazaar"
	DisputeVendorDeleted    DisputeReason = "vendor_deleted"
	DisputeDeleted          DisputeReason = "deleted"
	DisputeWithdrawn        DisputeReason = "withdrawn"
	DisputeCarriedOver      DisputeReason = "carried_over"
)

// isDoubleSale reports whether another sale owns the item. Keeping the line cannot override that.
func (r DisputeReason) isDoubleSale() bool {
	return r == DisputeAlreadySold || r == DisputeSoldInNextBazaar
}

type itemState struct {
	dbgen.ListItemStatesRow
	// copies are the same physical item in the bazaars that it was carried over to.
	copies []dbgen.ListCarriedCopiesRow
}

type itemStates map[uuid.UUID]*itemState

// loadItemStates omits the ids that name no item of the transaction's bazaar.
func loadItemStates(ctx context.Context, tx *database.BazaarTx, itemIDs []uuid.UUID) (itemStates, error) {
	items := make(itemStates, len(itemIDs))
	if len(itemIDs) == 0 {
		return items, nil
	}
	rows, err := tx.ListItemStates(ctx, itemIDs)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		if row.BazaarID == tx.Bazaar.ID {
			items[row.ID] = &itemState{ListItemStatesRow: row}
		}
	}
	if tx.Bazaar.NextBazaarID == nil {
		return items, nil
	}
	copies, err := tx.ListCarriedCopies(ctx, itemIDs)
	if err != nil {
		return nil, err
	}
	for _, carriedCopy := range copies {
		if item := items[carriedCopy.OriginalID]; item != nil {
			item.copies = append(item.copies, carriedCopy)
		}
	}
	return items, nil
}

// findItem returns nil for a manual line and for an unknown item.
func (items itemStates) findItem(line Line) *itemState {
	if line.ItemID == nil {
		return nil
	}
	return items[*line.ItemID]
}

func (items itemStates) findDispute(line Line) DisputeReason {
	item := items.findItem(line)
	switch {
	case item == nil && line.IsVendorDeleted:
		return DisputeVendorDeleted
	case item == nil, item.SaleID != nil && *item.SaleID == line.SaleID:
		return ""
	case item.SaleID != nil:
		return DisputeAlreadySold
	case slices.ContainsFunc(item.copies, isCopySold):
		return DisputeSoldInNextBazaar
	case line.IsVendorDeleted:
		return DisputeVendorDeleted
	case item.IsDeleted:
		return DisputeDeleted
	case item.Status == dbgen.ItemStatusWithdrawn:
		return DisputeWithdrawn
	case len(item.copies) > 0:
		return DisputeCarriedOver
	default:
		return ""
	}
}

func isCopySold(carriedCopy dbgen.ListCarriedCopiesRow) bool {
	return carriedCopy.Status == dbgen.ItemStatusSold
}
