package settlement

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
)

// DenominationCount is the number of notes or coins of one value.
type DenominationCount struct {
	ValueCents int
	Count      int
	IsNote     bool
}

// CashBreakdown is the notes and coins for one or more payouts.
type CashBreakdown struct {
	TotalCents int
	// Denominations is sorted by descending value, and empty for an unsupported currency.
	Denominations []DenominationCount
	// RemainderCents is the part of TotalCents that no note or coin covers.
	RemainderCents int
}

type denominationSet struct {
	valuesCents       []int
	smallestNoteCents int
}

// denominationsByCurrency omits large notes, which customers rarely pay with, and denominations that
// hardly circulate, because payouts are made from the registers' cash.
var denominationsByCurrency = map[string]denominationSet{
	"EUR": {valuesCents: []int{5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1}, smallestNoteCents: 500},
	"CHF": {valuesCents: []int{10000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5}, smallestNoteCents: 1000},
	"GBP": {valuesCents: []int{2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1}, smallestNoteCents: 500},
	"USD": {valuesCents: []int{2000, 1000, 500, 100, 25, 10, 5, 1}, smallestNoteCents: 100},
}

// GetCashBreakdown returns the notes and coins for all outstanding payouts.
func (s *Service) GetCashBreakdown(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID,
) (breakdown CashBreakdown, err error) {
	err = s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		rows, err := tx.ListAllSettlements(ctx, bazaarID)
		if err != nil {
			return err
		}
		payoutsCents := make([]int, len(rows))
		for index, row := range rows {
			payoutsCents[index] = row.OutstandingCents
		}
		breakdown = computeCashBreakdown(tx.Bazaar.Currency, payoutsCents...)
		return nil
	})
	return breakdown, err
}

// computeCashBreakdown splits each payout on its own and sums the counts, because each vendor is
// paid separately. Negative payouts are ignored.
func computeCashBreakdown(currency string, payoutsCents ...int) CashBreakdown {
	denominations := denominationsByCurrency[currency]
	counts := make([]int, len(denominations.valuesCents))
	var breakdown CashBreakdown
	for _, payoutCents := range payoutsCents {
		remainderCents := max(0, payoutCents)
		breakdown.TotalCents += remainderCents
		for index, valueCents := range denominations.valuesCents {
			counts[index] += remainderCents / valueCents
			remainderCents %= valueCents
		}
		breakdown.RemainderCents += remainderCents
	}
	for index, valueCents := range denominations.valuesCents {
		if counts[index] > 0 {
			breakdown.Denominations = append(breakdown.Denominations, DenominationCount{
				ValueCents: valueCents,
				Count:      counts[index],
				IsNote:     valueCents >= denominations.smallestNoteCents,
			})
		}
	}
	return breakdown
}
