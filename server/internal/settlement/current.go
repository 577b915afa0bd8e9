package settlement

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// vendorFigures has columns of the settlements table as its JSON keys.
type vendorFigures struct {
	VendorID     uuid.UUID `json:"vendor_id"`
	VendorNumber int       `json:"vendor_number"`
	figures
}

// computeCurrentFigures applies the formula to every vendor. Sales in conflict are not counted.
func computeCurrentFigures(ctx context.Context, tx *database.Tx, bazaar dbgen.Bazaar) ([]vendorFigures, error) {
	vendors, err := tx.ListVendorFeeTerms(ctx, bazaar.ID)
	if err != nil {
		return nil, err
	}
	grossRows, err := tx.SumGrossByVendor(ctx, bazaar.ID)
	if err != nil {
		return nil, err
	}
	itemRows, err := tx.CountLabelFeeItemsByVendor(ctx, bazaar.ID)
	if err != nil {
		return nil, err
	}
	grossCentsByVendorID := make(map[uuid.UUID]int, len(grossRows))
	for _, row := range grossRows {
		grossCentsByVendorID[row.VendorID] = row.GrossCents
	}
	itemCountsByVendorID := make(map[uuid.UUID]int, len(itemRows))
	for _, row := range itemRows {
		itemCountsByVendorID[row.VendorID] = row.ItemCount
	}

	current := make([]vendorFigures, len(vendors))
	for index, vendor := range vendors {
		input := formulaInput{
			grossCents:             grossCentsByVendorID[vendor.ID],
			commissionBasisPoints:  bazaar.CommissionBasisPoints,
			labelFeeCents:          bazaar.LabelFeeCents,
			labelFeeItemCount:      itemCountsByVendorID[vendor.ID],
			participationFeeCents:  bazaar.ParticipationFeeCents,
			participationFeeStatus: vendor.ParticipationFeeStatus,
			payoutRoundingCents:    bazaar.PayoutRoundingCents,
		}
		if vendor.CommissionBasisPoints != nil {
			input.commissionBasisPoints = *vendor.CommissionBasisPoints
		}
		current[index] = vendorFigures{VendorID: vendor.ID, VendorNumber: vendor.Number, figures: computeFigures(input)}
	}
	return current, nil
}

// compareDrafts returns the current figures, and whether regenerating would change the drafts.
func compareDrafts(
	ctx context.Context, tx *database.Tx, bazaar dbgen.Bazaar,
) (current []vendorFigures, isOutdated bool, err error) {
	if current, err = computeCurrentFigures(ctx, tx, bazaar); err != nil {
		return nil, false, err
	}
	drafts, err := tx.ListAllSettlements(ctx, bazaar.ID)
	if err != nil {
		return nil, false, err
	}
	storedByVendorID := make(map[uuid.UUID]figures, len(drafts))
	for _, draft := range drafts {
		storedByVendorID[draft.VendorID] = extractFigures(draft)
	}
	isChanged := func(vendor vendorFigures) bool { return vendor.figures != storedByVendorID[vendor.VendorID] }
	return current, len(drafts) != len(current) || slices.ContainsFunc(current, isChanged), nil
}

func extractFigures(row dbgen.Settlement) figures {
	return figures{
		GrossCents:             row.GrossCents,
		CommissionBasisPoints:  row.CommissionBasisPoints,
		CommissionCents:        row.CommissionCents,
		LabelFeeItemCount:      row.LabelFeeItemCount,
		LabelFeesCents:         row.LabelFeesCents,
		ParticipationFeeStatus: row.ParticipationFeeStatus,
		ParticipationFeeCents:  row.ParticipationFeeCents,
		WaivedCents:            row.WaivedCents,
		RoundingCents:          row.RoundingCents,
		PayoutCents:            row.PayoutCents,
	}
}

// checkDrafts updates the outdated flag and the outstanding amounts of a closed bazaar's drafts. It
// computes at most once per bazaar version, and takes no bazaar lock.
func (s *Service) checkDrafts(ctx context.Context, bazaar dbgen.Bazaar) error {
	if bazaar.Status != dbgen.BazaarStatusClosed {
		return nil
	}
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		rowCount, err := tx.ClaimDraftCheck(ctx, dbgen.ClaimDraftCheckParams{BazaarID: bazaar.ID, Version: bazaar.Version})
		if err != nil || rowCount == 0 {
			return err
		}
		current, isOutdated, err := compareDrafts(ctx, tx, bazaar)
		if err != nil {
			return err
		}
		if err := storeCurrentPayouts(ctx, tx, bazaar.ID, current); err != nil {
			return err
		}
		return tx.SetDraftsOutdated(ctx, dbgen.SetDraftsOutdatedParams{BazaarID: bazaar.ID, IsOutdated: isOutdated})
	})
}

// withCheckedSnapshot is database.DB.WithBazaarSnapshot after checkDrafts.
func (s *Service) withCheckedSnapshot(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
	run func(tx *database.BazaarTx) error,
) error {
	access, err := s.db.Authorize(ctx, actor, bazaarID, permission)
	if err != nil {
		return err
	}
	// A vendor cannot read drafts.
	if !actor.IsVendor() {
		if err := s.checkDrafts(ctx, access.Bazaar); err != nil {
			return err
		}
	}
	return s.db.WithBazaarSnapshot(ctx, actor, bazaarID, permission, run)
}

// UpdateOutstandingAmounts must follow every change to the counted sales of a settled bazaar, in
// the same transaction. It leaves the final figures unchanged, and does nothing in another status.
func UpdateOutstandingAmounts(ctx context.Context, tx *database.BazaarTx) error {
	if tx.Bazaar.Status != dbgen.BazaarStatusSettled {
		return nil
	}
	current, err := computeCurrentFigures(ctx, tx.Tx, tx.Bazaar)
	if err != nil {
		return err
	}
	// A vendor who was created or restored after finalizing gets a final settlement of zero, so
	// that their whole payout is outstanding.
	zeroFigures := slices.Clone(current)
	for index, vendor := range current {
		zeroFigures[index].figures = figures{
			CommissionBasisPoints:  vendor.CommissionBasisPoints,
			ParticipationFeeStatus: vendor.ParticipationFeeStatus,
		}
	}
	if err := storeSettlements(ctx, tx, dbgen.SettlementStatusFinal, zeroFigures); err != nil {
		return err
	}
	return storeCurrentPayouts(ctx, tx.Tx, tx.Bazaar.ID, current)
}

// storeSettlements inserts missing settlements with status, and overwrites existing drafts.
func storeSettlements(
	ctx context.Context, tx *database.BazaarTx, status dbgen.SettlementStatus, vendors []vendorFigures,
) error {
	encodedFigures, err := json.Marshal(vendors)
	if err != nil {
		return fmt.Errorf("encode figures of bazaar %s: %w", tx.Bazaar.ID, err)
	}
	return tx.UpsertSettlements(ctx, dbgen.UpsertSettlementsParams{
		BazaarID: tx.Bazaar.ID, Status: status, VendorFigures: encodedFigures,
	})
}

func storeCurrentPayouts(ctx context.Context, tx *database.Tx, bazaarID uuid.UUID, current []vendorFigures) error {
	payoutsByVendorID := make(map[uuid.UUID]int, len(current))
	for _, vendor := range current {
		payoutsByVendorID[vendor.VendorID] = vendor.PayoutCents
	}
	encodedPayouts, err := json.Marshal(payoutsByVendorID)
	if err != nil {
		return fmt.Errorf("encode payouts of bazaar %s: %w", bazaarID, err)
	}
	return tx.UpdateCurrentPayouts(ctx, dbgen.UpdateCurrentPayoutsParams{BazaarID: bazaarID, Payouts: encodedPayouts})
}
