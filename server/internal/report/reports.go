package report

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

// Reports holds the five reports of one day or of the whole bazaar.
type Reports struct {
	// SaleDates lists every day that has sales, as midnight in UTC.
	SaleDates    []time.Time
	SaleCount    int
	RevenueCents int
	// ItemCount leaves out withdrawn items. SoldItemCount leaves out manual lines.
	ItemCount         int
	SoldItemCount     int
	RevenueByHour     []HourlyRevenue
	ItemsSoldByVendor []VendorSales
	RevenueByCashier  []dbgen.SumRevenueByCashierRow
}

// VendorSales sums a vendor's sale lines, manual ones included.
type VendorSales struct {
	Vendor       dbgen.ListReportVendorsRow
	SoldCount    int
	RevenueCents int
}

// LineCount is the number of sale lines.
func (r Reports) LineCount() (lineCount int) {
	for _, sales := range r.ItemsSoldByVendor {
		lineCount += sales.SoldCount
	}
	return lineCount
}

// SellThroughBasisPoints is SoldItemCount as a share of ItemCount.
func (r Reports) SellThroughBasisPoints() int {
	return money.DivideHalfUp(r.SoldItemCount*money.BasisPointsPerUnit, r.ItemCount)
}

// AverageBasketCents is the mean total of a sale.
func (r Reports) AverageBasketCents() int {
	return money.DivideHalfUp(r.RevenueCents, r.SaleCount)
}

// GetReports computes the reports. A date that is not nil selects one day in the bazaar's time zone.
func (s *Service) GetReports(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, date *time.Time,
) (reports Reports, err error) {
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewReports, func(tx *database.BazaarTx) error {
		reports, err = computeReports(ctx, tx, date)
		return err
	})
	return reports, err
}

func computeReports(ctx context.Context, tx *database.BazaarTx, date *time.Time) (Reports, error) {
	hours, _, err := sumRevenueByHour(ctx, tx, unboundedPeriod)
	if err != nil {
		return Reports{}, err
	}
	reports := Reports{SaleDates: listDates(hours), RevenueByHour: hours}
	if date != nil {
		reports.RevenueByHour = selectDay(hours, *date)
	}
	reports.SaleCount, reports.RevenueCents = sumHours(reports.RevenueByHour)

	bounds := getCoveredPeriod(reports.RevenueByHour)
	if reports.ItemsSoldByVendor, err = sumSalesByVendor(ctx, tx, bounds); err != nil {
		return Reports{}, err
	}
	reports.RevenueByCashier, err = tx.SumRevenueByCashier(ctx, dbgen.SumRevenueByCashierParams{
		BazaarID: tx.Bazaar.ID, StartsAt: bounds.startsAt, EndsAt: bounds.endsAt,
	})
	if err != nil {
		return Reports{}, err
	}
	items, err := tx.CountSellThrough(ctx, dbgen.CountSellThroughParams{
		BazaarID: tx.Bazaar.ID, StartsAt: bounds.startsAt, EndsAt: bounds.endsAt,
	})
	reports.ItemCount, reports.SoldItemCount = items.ItemCount, items.SoldCount
	return reports, err
}

// sumSalesByVendor joins in Go: with outdated statistics, as after an import, PostgreSQL would
// compute the sums again for each vendor.
func sumSalesByVendor(ctx context.Context, tx *database.BazaarTx, bounds period) ([]VendorSales, error) {
	sums, err := tx.SumRevenueByVendor(ctx, dbgen.SumRevenueByVendorParams{
		BazaarID: tx.Bazaar.ID, StartsAt: bounds.startsAt, EndsAt: bounds.endsAt,
	})
	if err != nil {
		return nil, err
	}
	sumsByVendorID := make(map[uuid.UUID]dbgen.SumRevenueByVendorRow, len(sums))
	for _, sum := range sums {
		sumsByVendorID[sum.VendorID] = sum
	}
	vendors, err := tx.ListReportVendors(ctx, tx.Bazaar.ID)
	rows := make([]VendorSales, 0, len(vendors))
	for _, vendor := range vendors {
		if sum, hasSales := sumsByVendorID[vendor.ID]; hasSales || !vendor.IsDeleted {
			rows = append(rows, VendorSales{Vendor: vendor, SoldCount: sum.LineCount, RevenueCents: sum.RevenueCents})
		}
	}
	slices.SortFunc(rows, func(a, b VendorSales) int {
		return cmp.Or(b.SoldCount-a.SoldCount, b.RevenueCents-a.RevenueCents, a.Vendor.Number-b.Vendor.Number)
	})
	return rows, err
}
