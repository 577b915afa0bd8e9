package catalog

import (
	"context"

	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

// FeeChange holds the fees of one vendor to change. The zero FeeChange changes nothing.
type FeeChange struct {
	// HasCommission applies CommissionBasisPoints, whose nil means the bazaar's commission.
	HasCommission          bool
	CommissionBasisPoints  *int
	ParticipationFeeStatus *dbgen.ParticipationFeeStatus
}

// applyFeeChange changes the fees in vendor, and records each new value in the audit log.
func applyFeeChange(ctx context.Context, tx *database.BazaarTx, vendor *dbgen.Vendor, change FeeChange) error {
	if !change.HasCommission && change.ParticipationFeeStatus == nil {
		return nil
	}
	if err := tx.Role.Require(authz.EditVendorFees); err != nil {
		return err
	}
	previous := *vendor
	if change.HasCommission {
		vendor.CommissionBasisPoints = change.CommissionBasisPoints
	}
	assignIfPresent(&vendor.ParticipationFeeStatus, change.ParticipationFeeStatus)

	fees := []struct{ field, previousValue, newValue string }{
		{"commissionPct", formatCommission(previous.CommissionBasisPoints), formatCommission(vendor.CommissionBasisPoints)},
		{"participationFeeStatus", string(previous.ParticipationFeeStatus), string(vendor.ParticipationFeeStatus)},
	}
	for _, fee := range fees {
		if fee.newValue == fee.previousValue {
			continue
		}
		if err := checkNotSettled(tx.Bazaar); err != nil {
			return err
		}
		details := audit.Details{
			VendorNumber: &vendor.Number, Field: &fee.field, PreviousValue: &fee.previousValue, NewValue: &fee.newValue,
		}
		if err := audit.RecordEvent(ctx, tx, audit.FeeChanged, details); err != nil {
			return err
		}
	}
	return nil
}

// formatCommission spells a commission as the JSON value of commissionPct.
func formatCommission(basisPoints *int) string {
	if basisPoints == nil {
		return "null"
	}
	return money.FormatPct(*basisPoints)
}
