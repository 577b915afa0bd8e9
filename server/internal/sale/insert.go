package sale

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

var errSaleIDExists = errors.New("a sale with this id exists")

// lineRecord has the columns of sale_lines as its JSON keys.
type lineRecord struct {
	LineIndex  int        `json:"line_index"`
	ID         uuid.UUID  `json:"id"`
	VendorID   uuid.UUID  `json:"vendor_id"`
	ItemID     *uuid.UUID `json:"item_id"`
	PriceCents int        `json:"price_cents"`
}

// insertSale stores row as a completed sale of the locked bazaar, and makes it the owner of
// soldItemIDs. It returns errSaleIDExists, and stores nothing, if row.ID is taken.
func insertSale(
	ctx context.Context, tx *database.BazaarTx, row dbgen.Sale, lines []Line, soldItemIDs []uuid.UUID,
) (Sale, error) {
	row.BazaarID = tx.Bazaar.ID
	row.Version = tx.Bazaar.Version
	row.Status = dbgen.SaleStatusCompleted
	row.IsAfterFinalization = tx.Bazaar.Status == dbgen.BazaarStatusSettled

	records := make([]lineRecord, len(lines))
	for index, line := range lines {
		records[index] = lineRecord{
			LineIndex: index, ID: line.ID, VendorID: line.VendorID, ItemID: line.ItemID, PriceCents: line.PriceCents,
		}
	}
	encodedLines, err := json.Marshal(records)
	if err != nil {
		return Sale{}, fmt.Errorf("encode lines of sale %s: %w", row.ID, err)
	}

	names, err := tx.InsertSale(ctx, dbgen.InsertSaleParams{
		ID:                  row.ID,
		BazaarID:            row.BazaarID,
		RegisterID:          row.RegisterID,
		CashierID:           row.CashierID,
		CreatedAt:           row.CreatedAt,
		TotalCents:          row.TotalCents,
		TenderedCents:       row.TenderedCents,
		ConflictReason:      row.ConflictReason,
		IsAfterFinalization: row.IsAfterFinalization,
		ReplacesSaleID:      row.ReplacesSaleID,
		ArrivalVersion:      row.ArrivalVersion,
		Version:             row.Version,
		Lines:               encodedLines,
		SoldItemIds:         soldItemIDs,
	})
	if database.IsNoRows(err) {
		return Sale{}, errSaleIDExists
	}
	return Sale{Sale: row, DeviceName: names.DeviceName, CashierName: names.CashierName, Lines: lines}, err
}
