package sale

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/settlement"
)

// VoidSale voids a sale and, if there are replacementLines, records them as its replacement. This
// is also how a sale is corrected and how a conflict is resolved. It returns the voided sale.
func (s *Service) VoidSale(
	ctx context.Context, actor authz.Actor, saleID uuid.UUID, replacementLines []LineInput,
) (sale Sale, err error) {
	bazaarID, err := s.db.GetSaleBazaarID(ctx, saleID)
	if err != nil {
		return Sale{}, database.MapNotFound(err, "sale", saleID)
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.VoidSales, func(tx *database.BazaarTx) error {
		if err := validateLines("replacementLines", replacementLines); err != nil {
			return err
		}
		if sale, err = loadSale(ctx, tx, saleID); err != nil {
			return err
		}
		if sale.Status == dbgen.SaleStatusVoided {
			return checkRepeatedVoid(ctx, tx, sale, replacementLines)
		}
		if sale.IsSettled {
			return apperror.Conflict(apperror.CodeSaleSettled, "sale %s is counted in a final settlement", saleID)
		}
		if err := replaceSale(ctx, tx, sale, replacementLines); err != nil {
			return err
		}
		if err := settlement.UpdateOutstandingAmounts(ctx, tx); err != nil {
			return err
		}
		sale, err = loadSale(ctx, tx, saleID)
		return err
	})
	return sale, mapBazaarNotFound(err, saleID)
}

// checkRepeatedVoid returns database.ErrUnchanged if sale was voided with these replacementLines.
func checkRepeatedVoid(ctx context.Context, tx *database.BazaarTx, sale Sale, replacementLines []LineInput) (err error) {
	var replacement Sale
	if sale.ReplacedBySaleID != nil {
		if replacement, err = loadSale(ctx, tx, *sale.ReplacedBySaleID); err != nil {
			return err
		}
	}
	if areLinesEqual(replacement.Lines, replacementLines) {
		return database.ErrUnchanged
	}
	return apperror.Conflict(apperror.CodeSaleAlreadyVoided, "sale %s was voided with other replacementLines", sale.ID)
}

// replaceSale voids a completed sale. Its items go to the replacement first, and only the remaining
// ones to other sales that have them.
func replaceSale(ctx context.Context, tx *database.BazaarTx, sale Sale, replacementLines []LineInput) error {
	releasedItemIDs, err := releaseItems(ctx, tx, sale)
	if err != nil {
		return err
	}
	void := dbgen.MarkSaleVoidedParams{
		ID: sale.ID, VoidedCents: sale.TotalCents - sumPrices(replacementLines), Version: tx.Bazaar.Version,
	}
	if len(replacementLines) > 0 {
		void.ReplacedBySaleID = new(uuid.New())
		if err := recordReplacement(ctx, tx, *void.ReplacedBySaleID, sale, replacementLines); err != nil {
			return err
		}
	}
	if err := tx.MarkSaleVoided(ctx, void); err != nil {
		return err
	}
	if err := reassignItems(ctx, tx, releasedItemIDs); err != nil {
		return err
	}
	return audit.RecordEvent(ctx, tx, audit.SaleVoided, audit.Details{
		SaleID: &sale.ID, DeviceName: &sale.DeviceName, AmountCents: &void.VoidedCents,
	})
}

// releaseItems returns the ids of the items that sale owned.
func releaseItems(ctx context.Context, tx *database.BazaarTx, sale Sale) ([]uuid.UUID, error) {
	status := dbgen.ItemStatusRegistered
	if tx.Bazaar.UseLabels {
		status = dbgen.ItemStatusLabeled
	}
	return tx.ReleaseItems(ctx, dbgen.ReleaseItemsParams{
		SaleID: sale.ID, ItemIds: collectItemIDs(sale.Lines), Status: status, Version: tx.Bazaar.Version,
	})
}

func reassignItems(ctx context.Context, tx *database.BazaarTx, releasedItemIDs []uuid.UUID) error {
	newOwnerIDs, err := tx.ReassignItems(ctx, releasedItemIDs)
	if err != nil || len(newOwnerIDs) == 0 {
		return err
	}
	return tx.ResolveUndisputedSales(ctx, dbgen.ResolveUndisputedSalesParams{
		SaleIds: newOwnerIDs, Version: tx.Bazaar.Version,
	})
}
