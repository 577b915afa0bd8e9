package sale

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// recordReplacement stores inputs as the successor of original. The organizer has reviewed them, so
// the only possible conflict is an item that another sale owns.
func recordReplacement(
	ctx context.Context, tx *database.BazaarTx, replacementID uuid.UUID, original Sale, inputs []LineInput,
) error {
	if err := lockLaterBazaars(ctx, tx); err != nil {
		return err
	}
	totalCents := sumPrices(inputs)
	row := dbgen.Sale{
		ID:             replacementID,
		RegisterID:     original.RegisterID,
		CashierID:      original.CashierID,
		CreatedAt:      original.CreatedAt,
		TotalCents:     totalCents,
		TenderedCents:  max(original.TenderedCents, totalCents),
		ReplacesSaleID: &original.ID,
		ArrivalVersion: original.ArrivalVersion,
	}
	lines, items, err := resolveLines(ctx, tx, row.ID, inputs)
	if err != nil {
		return err
	}
	var keptLines []Line
	for index, line := range lines {
		// Unlike an offline register, the organizer can correct an unknown item.
		if itemID := inputs[index].ItemID; itemID != nil && line.ItemID == nil {
			field := fmt.Sprintf("replacementLines.%d.itemId", index)
			return apperror.Invalid(field, apperror.FieldNotFound, "%s must name an item of the bazaar, received %s", field, itemID)
		}
		if items.findDispute(line).isDoubleSale() {
			row.ConflictReason = new(dbgen.ConflictReasonItemAlreadySold)
			continue
		}
		keptLines = append(keptLines, line)
		if err := restoreVendor(ctx, tx, line); err != nil {
			return err
		}
		if err := deleteCarriedCopies(ctx, tx, items.findItem(line)); err != nil {
			return err
		}
	}
	_, err = insertSale(ctx, tx, row, lines, collectItemIDs(keptLines))
	return err
}

// lockLaterBazaars locks the bazaars that items were carried over to, so that no copy of an item is
// sold between reading and deleting it. The organizer need not be a member of those bazaars.
func lockLaterBazaars(ctx context.Context, tx *database.BazaarTx) error {
	for bazaarID := tx.Bazaar.NextBazaarID; bazaarID != nil; {
		laterTx, err := tx.AcquireBazaarLock(ctx, authz.NewSystemActor(), *bazaarID, authz.EditItems)
		if err != nil {
			return err
		}
		bazaarID = laterTx.Bazaar.NextBazaarID
	}
	return nil
}

func restoreVendor(ctx context.Context, tx *database.BazaarTx, line Line) error {
	if !line.IsVendorDeleted {
		return nil
	}
	return tx.RestoreDeletedVendor(ctx, dbgen.RestoreDeletedVendorParams{ID: line.VendorID, Version: tx.Bazaar.Version})
}

// deleteCarriedCopies removes an item from later bazaars, where it could be credited again.
func deleteCarriedCopies(ctx context.Context, tx *database.BazaarTx, item *itemState) error {
	if item == nil {
		return nil
	}
	for _, carriedCopy := range item.copies {
		if err := tx.DeleteCarriedCopy(ctx, carriedCopy.ID); err != nil {
			return err
		}
	}
	return nil
}
