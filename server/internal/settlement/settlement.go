// Package settlement computes what each vendor is owed, makes it final, and records the payouts.
package settlement

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Service holds the use cases for settlements.
type Service struct {
	db *database.DB
	// allSlipsSemaphore bounds memory: fpdf keeps every page of a document until it is written.
	allSlipsSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db, allSlipsSemaphore: semaphore.NewWeighted(1)}
}

// Settlement is a stored settlement with its vendor.
type Settlement struct {
	dbgen.Settlement
	Vendor dbgen.ListPayeesRow
}

// loadSettlement reads a settlement of the transaction's bazaar. For a vendor, only their own exists,
// and only once it is final.
func loadSettlement(ctx context.Context, tx *database.BazaarTx, settlementID uuid.UUID) (Settlement, error) {
	row, err := tx.GetSettlement(ctx, settlementID)
	if err != nil {
		return Settlement{}, database.MapNotFound(err, "settlement", settlementID)
	}
	if row.BazaarID != tx.Bazaar.ID || (tx.Actor.IsVendor() && row.Status == dbgen.SettlementStatusDraft) {
		return Settlement{}, apperror.NotFound("settlement %s does not exist", settlementID)
	}
	if err := tx.Actor.RequireVendorAccess(row.VendorID); err != nil {
		return Settlement{}, err
	}
	settlements, err := attachVendors(ctx, tx, []dbgen.Settlement{row})
	if err != nil {
		return Settlement{}, err
	}
	return settlements[0], nil
}

// loadAllSettlements returns the bazaar's settlements by vendor number.
func loadAllSettlements(ctx context.Context, tx *database.BazaarTx) ([]Settlement, error) {
	rows, err := tx.ListAllSettlements(ctx, tx.Bazaar.ID)
	if err != nil {
		return nil, err
	}
	return attachVendors(ctx, tx, rows)
}

func attachVendors(ctx context.Context, tx *database.BazaarTx, rows []dbgen.Settlement) ([]Settlement, error) {
	settlements := make([]Settlement, len(rows))
	for index, row := range rows {
		settlements[index].Settlement = row
	}
	vendors, err := tx.ListPayees(ctx, collectVendorIDs(settlements))
	if err != nil {
		return nil, err
	}
	vendorsByID := make(map[uuid.UUID]dbgen.ListPayeesRow, len(vendors))
	for _, vendor := range vendors {
		vendorsByID[vendor.ID] = vendor
	}
	for index, row := range rows {
		settlements[index].Vendor = vendorsByID[row.VendorID]
	}
	return settlements, nil
}

func collectVendorIDs(settlements []Settlement) []uuid.UUID {
	vendorIDs := make([]uuid.UUID, len(settlements))
	for index, settlement := range settlements {
		vendorIDs[index] = settlement.VendorID
	}
	return vendorIDs
}
