// Package sale records the registers' sales, and lets the organizer void them and resolve their
// conflicts. A sale id has one effect, and an item belongs to at most one completed sale.
package sale

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Service holds the use cases for sales and registers.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// SyncState says whether a stored sale needs the organizer.
type SyncState string

// The states of a stored sale.
const (
	SyncStateSynced   SyncState = "synced"
	SyncStateConflict SyncState = "conflict"
)

// Line is a sale line. ItemID, Code, Description and Size are nil in a manual line.
type Line = dbgen.ListSaleLinesRow

// Sale is a stored sale with its lines.
type Sale struct {
	dbgen.Sale
	DeviceName  string
	CashierName string
	// IsSettled means that a final settlement counts the sale.
	IsSettled bool
	Lines     []Line
}

// GetSyncState returns SyncStateConflict while the sale has an unresolved conflict.
func (s Sale) GetSyncState() SyncState {
	if s.ConflictReason != nil {
		return SyncStateConflict
	}
	return SyncStateSynced
}

// GetSale returns a sale of any bazaar in which the actor may use a register.
func (s *Service) GetSale(ctx context.Context, actor authz.Actor, saleID uuid.UUID) (sale Sale, err error) {
	bazaarID, err := s.db.GetSaleBazaarID(ctx, saleID)
	if err != nil {
		return Sale{}, database.MapNotFound(err, "sale", saleID)
	}
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.UseRegister, func(tx *database.BazaarTx) error {
		sale, err = loadSale(ctx, tx, saleID)
		return err
	})
	return sale, mapBazaarNotFound(err, saleID)
}

// mapBazaarNotFound gives a non-member the error of an unknown saleID, which omits the bazaar's id.
func mapBazaarNotFound(err error, saleID uuid.UUID) error {
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return apperror.NotFound("sale %s does not exist", saleID)
	}
	return err
}

func loadSale(ctx context.Context, tx *database.BazaarTx, saleID uuid.UUID) (Sale, error) {
	salesByID, err := loadSales(ctx, tx, []uuid.UUID{saleID})
	return salesByID[saleID], err
}

// loadSales reads sales that are known to exist.
func loadSales(ctx context.Context, tx *database.BazaarTx, saleIDs []uuid.UUID) (map[uuid.UUID]Sale, error) {
	rows, err := tx.ListSalesByID(ctx, saleIDs)
	if err != nil {
		return nil, err
	}
	lines, err := tx.ListSaleLines(ctx, saleIDs)
	if err != nil {
		return nil, err
	}
	linesBySaleID := make(map[uuid.UUID][]Line, len(rows))
	for _, line := range lines {
		linesBySaleID[line.SaleID] = append(linesBySaleID[line.SaleID], line)
	}
	salesByID := make(map[uuid.UUID]Sale, len(rows))
	for _, row := range rows {
		salesByID[row.Sale.ID] = Sale{
			Sale:        row.Sale,
			DeviceName:  row.DeviceName,
			CashierName: row.CashierName,
			IsSettled: tx.Bazaar.Status == dbgen.BazaarStatusSettled &&
				row.Sale.Status == dbgen.SaleStatusCompleted && !row.Sale.IsAfterFinalization,
			Lines: linesBySaleID[row.Sale.ID],
		}
	}
	return salesByID, nil
}
