package sale

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/spreadsheet"
)

// exportPageSize bounds the number of sales that an export holds in memory.
const exportPageSize = 1000

var exportColumns = []string{
	"time", "saleId", "register", "cashier", "status", "vendorNumber", "code", "item", "size", "price", "credited",
}

// ExportSaleLines writes every sale line as CSV, newest first. The last column repeats the price
// unless the sale is voided or in conflict, so that its sum is the vendors' gross.
func (s *Service) ExportSaleLines(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	return s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewAllSales, func(tx *database.BazaarTx) error {
		location, err := time.LoadLocation(tx.Bazaar.TimeZone)
		if err != nil {
			return err
		}
		translator := i18n.NewTranslator(tx.Bazaar.Locale)
		writer := spreadsheet.NewWriter(output, tx.Bazaar.Locale)
		writer.WriteHeader(translator.TranslateAll("sale.column.", exportColumns)...)

		request := database.PageRequest[database.TimeKey]{Size: exportPageSize}
		for {
			page, err := loadSalePage(ctx, tx, Filter{}, request)
			if err != nil {
				return err
			}
			for _, sale := range page.Rows {
				writeSaleRows(writer, translator, location, sale)
			}
			if page.Next == nil {
				return writer.Flush()
			}
			request.After = page.Next
		}
	})
}

func writeSaleRows(writer *spreadsheet.Writer, translator i18n.Translator, location *time.Location, sale Sale) {
	status := string(sale.Status)
	if sale.ConflictReason != nil {
		status = string(SyncStateConflict)
	}
	statusText := translator.Translate("sale.status."+status, nil)
	for _, line := range sale.Lines {
		creditedCents := 0
		if status == string(dbgen.SaleStatusCompleted) {
			creditedCents = line.PriceCents
		}
		writer.WriteRow(
			spreadsheet.Time(sale.CreatedAt.In(location)),
			spreadsheet.Text(sale.ID.String()),
			spreadsheet.Text(sale.DeviceName),
			spreadsheet.Text(sale.CashierName),
			spreadsheet.Text(statusText),
			spreadsheet.Integer(line.VendorNumber),
			spreadsheet.OptionalText(line.Code),
			spreadsheet.OptionalText(line.Description),
			spreadsheet.OptionalText(line.Size),
			spreadsheet.Decimal(line.PriceCents),
			spreadsheet.Decimal(creditedCents),
		)
	}
}
