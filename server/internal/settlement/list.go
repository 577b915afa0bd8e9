package settlement

import (
	"context"
	"math"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
)

// PaymentFilter selects settlements by what is still owed. The empty value selects all.
type PaymentFilter string

const (
	// FilterUnpaid selects settlements with an outstanding amount above 0, in any status.
	FilterUnpaid PaymentFilter = "unpaid"
	// FilterPaid selects the other settlements in status paid.
	FilterPaid PaymentFilter = "paid"
)

// Filter selects settlements. The zero Filter selects all.
type Filter struct {
	// Search is a vendor number or a part of a vendor name.
	Search  string
	Payment PaymentFilter
}

// List is a page of settlements, keyed by vendor number. Its other fields describe the whole bazaar.
type List struct {
	database.Page[Settlement, int]
	Totals             dbgen.GetSettlementTotalsRow
	IsOutdated         bool
	ConflictCount      int
	PlaceholderVendors []dbgen.ListPlaceholderVendorsRow
}

// ListSettlements returns settlements by vendor number.
func (s *Service) ListSettlements(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, filter Filter, request database.PageRequest[int],
) (list List, err error) {
	err = s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		if list.Page, err = loadSettlementPage(ctx, tx, filter, request); err != nil {
			return err
		}
		if list.Totals, err = tx.GetSettlementTotals(ctx, bazaarID); err != nil {
			return err
		}
		if list.IsOutdated, err = tx.AreDraftsOutdated(ctx, bazaarID); err != nil {
			return err
		}
		if list.ConflictCount, err = tx.CountConflicts(ctx, bazaarID); err != nil {
			return err
		}
		list.PlaceholderVendors, err = tx.ListPlaceholderVendors(ctx, bazaarID)
		return err
	})
	return list, err
}

func loadSettlementPage(
	ctx context.Context, tx *database.BazaarTx, filter Filter, request database.PageRequest[int],
) (page database.Page[Settlement, int], err error) {
	params := dbgen.ListSettlementsParams{
		BazaarID:   tx.Bazaar.ID,
		Search:     input.NormalizeLine(filter.Search),
		OnlyPaid:   filter.Payment == FilterPaid,
		OnlyUnpaid: filter.Payment == FilterUnpaid,
		RowLimit:   request.RowLimit(),
	}
	if request.After != nil {
		params.AfterVendorNumber = min(max(*request.After, 0), math.MaxInt32)
	}
	rows, err := tx.ListSettlements(ctx, params)
	if err != nil {
		return page, err
	}
	settlements, err := attachVendors(ctx, tx, rows)
	if err != nil {
		return page, err
	}
	return database.NewPage(request, settlements, func(settlement Settlement) int { return settlement.VendorNumber }), nil
}
