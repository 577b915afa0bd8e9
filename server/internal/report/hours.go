package report

import (
	"context"
	"slices"
	"time"

	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// maxDayLength is the length of the day on which daylight saving time ends.
const maxDayLength = 25 * time.Hour

// period is the half-open interval from startsAt to endsAt.
type period struct{ startsAt, endsAt time.Time }

var unboundedPeriod = period{endsAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// HourlyRevenue sums one hour of the bazaar's local time. StartsAt is in the bazaar's time zone.
type HourlyRevenue struct {
	StartsAt     time.Time
	SaleCount    int
	RevenueCents int
}

// sumRevenueByHour returns the hours that have sales, in time order. Time zones are applied here,
// because PostgreSQL does not know every name that Go accepts.
func sumRevenueByHour(ctx context.Context, tx *database.BazaarTx, bounds period) ([]HourlyRevenue, *time.Location, error) {
	location, err := time.LoadLocation(tx.Bazaar.TimeZone)
	if err != nil {
		return nil, nil, err
	}
	quarters, err := tx.SumRevenueByQuarterHour(ctx, dbgen.SumRevenueByQuarterHourParams{
		BazaarID: tx.Bazaar.ID, StartsAt: bounds.startsAt, EndsAt: bounds.endsAt,
	})
	var hours []HourlyRevenue
	for _, quarter := range quarters {
		localTime := quarter.StartsAt.In(location)
		startsAt := localTime.Add(-time.Duration(localTime.Minute()) * time.Minute)
		if len(hours) == 0 || !hours[len(hours)-1].StartsAt.Equal(startsAt) {
			hours = append(hours, HourlyRevenue{StartsAt: startsAt})
		}
		hour := &hours[len(hours)-1]
		hour.SaleCount += quarter.SaleCount
		hour.RevenueCents += quarter.RevenueCents
	}
	return hours, location, err
}

// truncateToDate returns the calendar date of value in its own location, as midnight in UTC.
func truncateToDate(value time.Time) time.Time {
	year, month, day := value.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

func selectDay(hours []HourlyRevenue, day time.Time) []HourlyRevenue {
	return slices.DeleteFunc(slices.Clone(hours), func(hour HourlyRevenue) bool {
		return !truncateToDate(hour.StartsAt).Equal(truncateToDate(day))
	})
}

func listDates(hours []HourlyRevenue) []time.Time {
	dates := make([]time.Time, len(hours))
	for index, hour := range hours {
		dates[index] = truncateToDate(hour.StartsAt)
	}
	return slices.CompactFunc(dates, time.Time.Equal)
}

func getCoveredPeriod(hours []HourlyRevenue) period {
	if len(hours) == 0 {
		return period{}
	}
	return period{hours[0].StartsAt, hours[len(hours)-1].StartsAt.Add(time.Hour)}
}

func sumHours(hours []HourlyRevenue) (saleCount, revenueCents int) {
	for _, hour := range hours {
		saleCount += hour.SaleCount
		revenueCents += hour.RevenueCents
	}
	return saleCount, revenueCents
}
