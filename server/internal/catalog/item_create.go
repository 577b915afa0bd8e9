package catalog

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// NewItem is an item to create.
type NewItem struct {
	ID       uuid.UUID
	VendorID uuid.UUID
	ItemFields
}

// batchError is the error of the item at index in a batch.
type batchError struct {
	index int
	cause error
}

func (e *batchError) Error() string { return fmt.Sprintf("item at index %d: %v", e.index, e.cause) }
func (e *batchError) Unwrap() error { return e.cause }

// CreateItem adds an item. If the id exists, it returns that item with isCreated false.
func (s *Service) CreateItem(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, newItem NewItem,
) (item Item, isCreated bool, err error) {
	items, isCreated, err := s.createItems(ctx, actor, bazaarID, []NewItem{newItem})
	if err != nil {
		return Item{}, false, err
	}
	return items[0], isCreated, nil
}

// CreateItems adds all of newItems or none, and numbers them in the given order. An item whose id
// exists is returned unchanged. isCreated is false if that applies to all.
func (s *Service) CreateItems(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, newItems []NewItem,
) (items []Item, isCreated bool, err error) {
	items, isCreated, err = s.createItems(ctx, actor, bazaarID, newItems)
	itemError, isItemError := errors.AsType[*batchError](err)
	if appError, isAppError := errors.AsType[*apperror.Error](err); isItemError && isAppError {
		for index, fieldError := range appError.Fields {
			appError.Fields[index].Field = fmt.Sprintf("items.%d.%s", itemError.index, fieldError.Field)
		}
	}
	return items, isCreated, err
}

func (s *Service) createItems(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, newItems []NewItem,
) (items []Item, isCreated bool, err error) {
	itemIDs := make([]uuid.UUID, len(newItems))
	for index, newItem := range newItems {
		itemIDs[index] = newItem.ID
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditItems, func(tx *database.BazaarTx) error {
		newRows, err := buildNewRows(ctx, tx, newItems, itemIDs)
		if err != nil {
			return err
		}
		if isCreated = len(newRows) > 0; isCreated {
			if err := insertItems(ctx, tx, newRows); err != nil {
				return err
			}
		}
		rows, err := LoadItems(ctx, tx.Queries, tx.Access, itemIDs)
		if err != nil {
			return err
		}
		if items, err = buildItems(ctx, tx.Queries, rows); err != nil || isCreated {
			return err
		}
		return database.ErrUnchanged
	})
	return items, isCreated, err
}

// buildNewRows validates and numbers the items that do not exist yet.
func buildNewRows(
	ctx context.Context, tx *database.BazaarTx, newItems []NewItem, itemIDs []uuid.UUID,
) ([]dbgen.InsertItemsParams, error) {
	existingRows, err := findItems(ctx, tx.Queries, itemIDs)
	if err != nil {
		return nil, err
	}
	numberings, err := loadItemNumberings(ctx, tx, collectIDs(newItems, func(item NewItem) uuid.UUID { return item.VendorID }))
	if err != nil {
		return nil, err
	}
	var newRows []dbgen.InsertItemsParams
	isListed := make(map[uuid.UUID]bool, len(newItems))
	for index, newItem := range newItems {
		existingRow, exists := existingRows[newItem.ID]
		switch {
		case isListed[newItem.ID]:
			err = apperror.Invalid("id", apperror.FieldDuplicate, "id %s occurs twice", newItem.ID)
		case !exists:
			var newRow dbgen.InsertItemsParams
			newRow, err = buildNewRow(tx.Access, newItem, numberings[newItem.VendorID])
			newRows = append(newRows, newRow)
		case !isItemAccessible(tx.Access, existingRow) || existingRow.VendorID != newItem.VendorID || existingRow.DeletedAt != nil:
			err = apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another item", newItem.ID)
		}
		if err != nil {
			return nil, &batchError{index: index, cause: err}
		}
		isListed[newItem.ID] = true
	}
	return newRows, nil
}

func buildNewRow(access database.Access, newItem NewItem, numbering *itemNumbering) (dbgen.InsertItemsParams, error) {
	if err := CheckItemEntry(access.Bazaar, access.Actor); err != nil {
		return dbgen.InsertItemsParams{}, err
	}
	if numbering == nil {
		return dbgen.InsertItemsParams{}, apperror.Invalid("vendorId", apperror.FieldNotFound,
			"vendor %s does not exist", newItem.VendorID)
	}
	if err := newItem.normalize(access.Bazaar.PriceStepCents); err != nil {
		return dbgen.InsertItemsParams{}, err
	}
	itemNo, err := numbering.issueNumber(0)
	return numbering.buildItem(newItem.ID, itemNo, newItem.ItemFields), err
}

func insertItems(ctx context.Context, tx *database.BazaarTx, items []dbgen.InsertItemsParams) error {
	if _, err := tx.InsertItems(ctx, items); err != nil {
		return err
	}
	return tx.RaiseLastItemNumbers(ctx, collectIDs(items, func(item dbgen.InsertItemsParams) uuid.UUID { return item.VendorID }))
}
