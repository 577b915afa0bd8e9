package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// PickupEntry says what became of an unsold item. An empty Status clears an earlier entry.
type PickupEntry struct {
	ItemID uuid.UUID
	Status dbgen.PickupStatus
}

// RecordPickup records all entries or none, and returns their items in the same order. It changes
// no item's status, and so no fee or payout.
func (s *Service) RecordPickup(
	ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID, entries []PickupEntry,
) (items []Item, err error) {
	var params dbgen.UpdatePickupStatusesParams
	for index, entry := range entries {
		if slices.Contains(params.Ids, entry.ItemID) {
			return nil, apperror.Invalid(fmt.Sprintf("items.%d.itemId", index), apperror.FieldDuplicate,
				"itemId %s occurs twice", entry.ItemID)
		}
		params.Ids = append(params.Ids, entry.ItemID)
		params.PickupStatuses = append(params.PickupStatuses, string(entry.Status))
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.RecordPickup, func(tx *database.BazaarTx) error {
		if err := checkPickup(ctx, tx, vendorID, params.Ids); err != nil {
			return err
		}
		params.Version = tx.Bazaar.Version
		if err := tx.UpdatePickupStatuses(ctx, params); err != nil {
			return err
		}
		rows, err := LoadItems(ctx, tx.Queries, tx.Access, params.Ids)
		if err != nil {
			return err
		}
		items, err = buildItems(ctx, tx.Queries, rows)
		return err
	})
	return items, err
}

func checkPickup(ctx context.Context, tx *database.BazaarTx, vendorID uuid.UUID, itemIDs []uuid.UUID) error {
	vendor, err := loadVendor(ctx, tx.Queries, tx.Access, vendorID)
	if err != nil {
		return err
	}
	rows, err := LoadItems(ctx, tx.Queries, tx.Access, itemIDs)
	if err != nil {
		return err
	}
	var carriedCodes []string
	if tx.Bazaar.NextBazaarID != nil {
		params := dbgen.ListCarriedCodesParams{BazaarID: *tx.Bazaar.NextBazaarID, SourceVendorID: &vendorID}
		if carriedCodes, err = tx.ListCarriedCodes(ctx, params); err != nil {
			return err
		}
	}
	for _, row := range rows {
		if row.VendorID != vendorID {
			return apperror.Conflict(apperror.CodeItemOfOtherVendor, "item %s does not belong to vendor %d", row.Code, vendor.Number)
		}
		if err := checkNotSold(row); err != nil {
			return err
		}
		if slices.Contains(carriedCodes, row.Code) {
			return apperror.Conflict(apperror.CodeItemsCarriedOver,
				"item %s was carried over to bazaar %s", row.Code, tx.Bazaar.NextBazaarID)
		}
	}
	return nil
}
