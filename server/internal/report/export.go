package report

import (
	"cmp"
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/spreadsheet"
)

type csvFile struct {
	*spreadsheet.Writer
	translator i18n.Translator
}

var writersByReportName = map[string]func(csvFile, Reports){
	"revenue-by-hour":      csvFile.writeRevenueByHour,
	"items-sold-by-vendor": csvFile.writeItemsSoldByVendor,
	"sell-through":         csvFile.writeSellThrough,
	"revenue-by-cashier":   csvFile.writeRevenueByCashier,
	"average-basket":       csvFile.writeAverageBasket,
}

// ExportReport writes one of the reports of GetReports as CSV in the bazaar's locale.
func (s *Service) ExportReport(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, name string, date *time.Time, output io.Writer,
) error {
	writeReport, isKnown := writersByReportName[name]
	if !isKnown {
		return apperror.NotFound("report %q does not exist", name)
	}
	return s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewReports, func(tx *database.BazaarTx) error {
		reports, err := computeReports(ctx, tx, date)
		if err != nil {
			return err
		}
		file := csvFile{Writer: spreadsheet.NewWriter(output, tx.Bazaar.Locale), translator: i18n.NewTranslator(tx.Bazaar.Locale)}
		writeReport(file, reports)
		return file.Flush()
	})
}

func (f csvFile) writeColumnTitles(columnNames ...string) {
	f.WriteHeader(f.translator.TranslateAll("report.column.", columnNames)...)
}

func (f csvFile) writeRevenueByHour(reports Reports) {
	f.writeColumnTitles("hour", "saleCount", "revenue")
	for _, hour := range reports.RevenueByHour {
		f.WriteRow(spreadsheet.Time(hour.StartsAt), spreadsheet.Integer(hour.SaleCount), spreadsheet.Decimal(hour.RevenueCents))
	}
}

func (f csvFile) writeItemsSoldByVendor(reports Reports) {
	f.writeColumnTitles("vendorNumber", "vendorName", "soldCount", "revenue")
	for _, sales := range reports.ItemsSoldByVendor {
		f.WriteRow(spreadsheet.Integer(sales.Vendor.Number), spreadsheet.Text(sales.Vendor.Name),
			spreadsheet.Integer(sales.SoldCount), spreadsheet.Decimal(sales.RevenueCents))
	}
}

func (f csvFile) writeSellThrough(reports Reports) {
	f.writeColumnTitles("itemCount", "soldCount", "sellThrough")
	f.WriteRow(spreadsheet.Integer(reports.ItemCount), spreadsheet.Integer(reports.SoldItemCount),
		spreadsheet.Decimal(reports.SellThroughBasisPoints()))
}

func (f csvFile) writeRevenueByCashier(reports Reports) {
	f.writeColumnTitles("cashier", "saleCount", "revenue")
	for _, cashier := range reports.RevenueByCashier {
		name := cmp.Or(cashier.DisplayName, f.translator.Translate("report.deletedAccount", nil))
		f.WriteRow(spreadsheet.Text(name), spreadsheet.Integer(cashier.SaleCount), spreadsheet.Decimal(cashier.RevenueCents))
	}
}

func (f csvFile) writeAverageBasket(reports Reports) {
	f.writeColumnTitles("saleCount", "soldCount", "revenue", "averageBasket")
	f.WriteRow(spreadsheet.Integer(reports.SaleCount), spreadsheet.Integer(reports.LineCount()),
		spreadsheet.Decimal(reports.RevenueCents), spreadsheet.Decimal(reports.AverageBasketCents()))
}
