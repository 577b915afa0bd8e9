package report

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Summary holds the dashboard's figures. "Today" is the current day in the bazaar's time zone.
type Summary struct {
	dbgen.GetSummaryCountsRow
	TodayRevenueCents  int
	TodayRevenueByHour []HourlyRevenue
}

// GetSummary computes the dashboard's figures.
func (s *Service) GetSummary(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (summary Summary, err error) {
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewSummary, func(tx *database.BazaarTx) error {
		now := time.Now()
		hours, location, err := sumRevenueByHour(ctx, tx, period{now.Add(-maxDayLength), now.Add(maxDayLength)})
		if err != nil {
			return err
		}
		summary.TodayRevenueByHour = selectDay(hours, now.In(location))
		_, summary.TodayRevenueCents = sumHours(summary.TodayRevenueByHour)
		summary.GetSummaryCountsRow, err = tx.GetSummaryCounts(ctx, bazaarID)
		return err
	})
	return summary, err
}
