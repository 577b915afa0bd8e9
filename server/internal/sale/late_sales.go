package sale

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/settlement"
)

// lateSaleBatchSize bounds the time for which AcceptLateSales holds the bazaar lock at once.
const lateSaleBatchSize = 100

// AcceptLateSales replaces each bazaar_closed and bazaar_settled sale with all its lines, and returns
// the number of these sales. One with an already sold item becomes an item_already_sold conflict.
func (s *Service) AcceptLateSales(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (int, error) {
	acceptedCount := 0
	for {
		batchCount := 0
		err := s.db.WithBazaarLock(ctx, actor, bazaarID, authz.VoidSales, func(tx *database.BazaarTx) (err error) {
			batchCount, err = acceptLateSaleBatch(ctx, tx)
			return err
		})
		if err != nil {
			return 0, err
		}
		acceptedCount += batchCount
		if batchCount < lateSaleBatchSize {
			return acceptedCount, nil
		}
	}
}

func acceptLateSaleBatch(ctx context.Context, tx *database.BazaarTx) (int, error) {
	rows, err := tx.ListConflictingSales(ctx, tx.Bazaar.ID)
	if err != nil {
		return 0, err
	}
	rows = slices.DeleteFunc(rows, func(row dbgen.ListConflictingSalesRow) bool { return !row.IsLate })
	if len(rows) == 0 {
		return 0, database.ErrUnchanged
	}
	rows = rows[:min(len(rows), lateSaleBatchSize)]
	for _, row := range rows {
		sale, err := loadSale(ctx, tx, row.ID)
		if err != nil {
			return 0, err
		}
		if err := replaceSale(ctx, tx, sale, copyLines(sale.Lines)); err != nil {
			return 0, err
		}
	}
	return len(rows), settlement.UpdateOutstandingAmounts(ctx, tx)
}

func copyLines(lines []Line) []LineInput {
	inputs := make([]LineInput, len(lines))
	for index, line := range lines {
		inputs[index] = LineInput{
			ID: uuid.New(), ItemID: line.ItemID, VendorNumber: line.VendorNumber, PriceCents: line.PriceCents,
		}
	}
	return inputs
}
