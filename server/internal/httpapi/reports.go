package httpapi

import (
	"context"
	"time"

	"tagtill/server/api"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
	"tagtill/server/internal/report"
)

func (h *handler) GetSummary(ctx context.Context, request api.GetSummaryRequestObject) (api.GetSummaryResponseObject, error) {
	summary, err := h.Reports.GetSummary(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.GetSummary200JSONResponse{
		VendorCount:        summary.VendorCount,
		ItemCount:          summary.ItemCount,
		SoldCount:          summary.SoldCount,
		UnlabeledCount:     summary.UnlabeledCount,
		MemberCount:        summary.MemberCount,
		ConflictCount:      summary.ConflictCount,
		TotalRevenueCents:  summary.TotalRevenueCents,
		TodayRevenueCents:  summary.TodayRevenueCents,
		TodayRevenueByHour: mapSlice(summary.TodayRevenueByHour, mapHourlyRevenue),
	}, nil
}

func (h *handler) GetReports(ctx context.Context, request api.GetReportsRequestObject) (api.GetReportsResponseObject, error) {
	reports, err := h.Reports.GetReports(ctx, getActor(ctx), request.BazaarID, parseDate(request.Params.Date))
	if err != nil {
		return nil, err
	}
	return api.GetReports200JSONResponse{
		SaleDates:          mapSlice(reports.SaleDates, func(date time.Time) api.Date { return api.Date{Time: date} }),
		SaleCount:          reports.SaleCount,
		LineCount:          reports.LineCount(),
		RevenueCents:       reports.RevenueCents,
		ItemCount:          reports.ItemCount,
		SoldItemCount:      reports.SoldItemCount,
		RevenueByHour:      mapSlice(reports.RevenueByHour, mapHourlyRevenue),
		ItemsSoldByVendor:  mapSlice(reports.ItemsSoldByVendor, mapVendorSales),
		SellThroughPct:     money.ConvertBasisPointsToPct(reports.SellThroughBasisPoints()),
		RevenueByCashier:   mapSlice(reports.RevenueByCashier, mapCashierRevenue),
		AverageBasketCents: reports.AverageBasketCents(),
	}, nil
}

func parseDate(date *api.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}

func mapHourlyRevenue(hour report.HourlyRevenue) api.HourlyRevenue {
	return api.HourlyRevenue{StartsAt: hour.StartsAt.UTC(), SaleCount: hour.SaleCount, RevenueCents: hour.RevenueCents}
}

func mapVendorSales(sales report.VendorSales) api.VendorSales {
	return api.VendorSales{
		VendorID:     sales.Vendor.ID,
		VendorNumber: sales.Vendor.Number,
		VendorName:   sales.Vendor.Name,
		SoldCount:    sales.SoldCount,
		RevenueCents: sales.RevenueCents,
	}
}

func mapCashierRevenue(cashier dbgen.SumRevenueByCashierRow) api.CashierRevenue {
	return api.CashierRevenue{
		CashierID:    cashier.CashierID,
		DisplayName:  cashier.DisplayName,
		SaleCount:    cashier.SaleCount,
		RevenueCents: cashier.RevenueCents,
	}
}
