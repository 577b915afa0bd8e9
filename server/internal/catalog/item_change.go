package catalog

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

// ItemChange holds the fields to change. nil keeps a field, and an empty Size clears it.
type ItemChange struct {
	Description *string
	Size        *string
	PriceCents  *int
}

// itemMutation changes row in memory, or refuses the change.
type itemMutation func(tx *database.BazaarTx, row *dbgen.Item) error

// UpdateItem changes an item. A new price makes its label invalid, so it returns to registered.
func (s *Service) UpdateItem(
	ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID, change ItemChange,
) (Item, error) {
	return s.changeItem(ctx, actor, bazaarID, itemID, authz.EditItems, func(tx *database.BazaarTx, row *dbgen.Item) error {
		fields := ItemFields{Description: row.Description, Size: row.Size, PriceCents: row.PriceCents}
		assignIfPresent(&fields.Description, change.Description)
		assignIfPresent(&fields.Size, change.Size)
		assignIfPresent(&fields.PriceCents, change.PriceCents)
		// A price that was entered before the bazaar got its price step stays valid.
		priceStepCents := money.DefaultPriceStepCents
		if fields.PriceCents != row.PriceCents {
			priceStepCents = tx.Bazaar.PriceStepCents
			row.WasLabeled = false
			if row.Status == dbgen.ItemStatusLabeled {
				row.Status = dbgen.ItemStatusRegistered
			}
		}
		err := fields.normalize(priceStepCents)
		row.Description, row.Size, row.PriceCents = fields.Description, fields.Size, fields.PriceCents
		return err
	})
}

// WithdrawItem marks an item as taken back by its vendor.
func (s *Service) WithdrawItem(ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID) (Item, error) {
	return s.changeItem(ctx, actor, bazaarID, itemID, authz.WithdrawItems, func(_ *database.BazaarTx, row *dbgen.Item) error {
		if row.Status != dbgen.ItemStatusWithdrawn {
			row.WasLabeled = row.Status == dbgen.ItemStatusLabeled
			row.Status = dbgen.ItemStatusWithdrawn
		}
		return nil
	})
}

// RestoreItem undoes a withdrawal.
func (s *Service) RestoreItem(ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID) (Item, error) {
	return s.changeItem(ctx, actor, bazaarID, itemID, authz.WithdrawItems, func(tx *database.BazaarTx, row *dbgen.Item) error {
		if row.Status != dbgen.ItemStatusWithdrawn {
			return nil
		}
		countsByVendor, err := countVendorItems(ctx, tx.Queries, []uuid.UUID{row.VendorID})
		if err != nil {
			return err
		}
		row.Status, row.PickupStatus = dbgen.ItemStatusRegistered, nil
		if row.WasLabeled {
			row.Status = dbgen.ItemStatusLabeled
		}
		vendorNumber, _, _ := ParseCode(row.Code)
		return checkItemLimit(tx.Bazaar, vendorNumber, countsByVendor[row.VendorID].CountActive())
	})
}

// DeleteItem turns an item into a tombstone. Repeating it has no effect.
func (s *Service) DeleteItem(ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditItems, func(tx *database.BazaarTx) error {
		rowsByID, err := findItems(ctx, tx.Queries, []uuid.UUID{itemID})
		if err != nil {
			return err
		}
		if row := rowsByID[itemID]; isItemAccessible(tx.Access, row) && row.DeletedAt != nil {
			return database.ErrUnchanged
		}
		_, _, err = mutateItem(ctx, tx, itemID, func(_ *database.BazaarTx, row *dbgen.Item) error {
			row.DeletedAt = new(time.Now())
			return nil
		})
		return err
	})
}

func (s *Service) changeItem(
	ctx context.Context, actor authz.Actor, bazaarID, itemID uuid.UUID, permission authz.Permission, mutate itemMutation,
) (item Item, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, permission, func(tx *database.BazaarTx) error {
		row, isChanged, err := mutateItem(ctx, tx, itemID, mutate)
		if err != nil {
			return err
		}
		if item, err = buildItem(ctx, tx.Queries, row); err != nil || isChanged {
			return err
		}
		return database.ErrUnchanged
	})
	return item, err
}

func mutateItem(
	ctx context.Context, tx *database.BazaarTx, itemID uuid.UUID, mutate itemMutation,
) (row dbgen.Item, isChanged bool, err error) {
	rows, err := LoadItems(ctx, tx.Queries, tx.Access, []uuid.UUID{itemID})
	if err != nil {
		return row, false, err
	}
	row = rows[0]
	if err := cmp.Or(checkNotSold(row), CheckItemChange(tx.Bazaar, tx.Actor)); err != nil {
		return row, false, err
	}
	if err := mutate(tx, &row); err != nil || row == rows[0] {
		return row, false, err
	}
	row, err = tx.UpdateItem(ctx, dbgen.UpdateItemParams{
		ID: row.ID, Version: tx.Bazaar.Version,
		Description: row.Description, Size: row.Size, PriceCents: row.PriceCents,
		Status: row.Status, WasLabeled: row.WasLabeled, PickupStatus: row.PickupStatus, DeletedAt: row.DeletedAt,
	})
	return row, true, err
}
