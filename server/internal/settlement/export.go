package settlement

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/spreadsheet"
)

var exportColumns = []string{
	"vendorNumber", "vendorName", "gross", "commissionPct", "commission", "labelFeeItemCount", "labelFees",
	"participationFee", "participationFeeStatus", "fees", "waived", "rounding", "payout", "paid", "outstanding",
	"status", "paidAt", "iban", "payoutNote",
}

// ExportSettlements writes all settlements as CSV, by vendor number.
func (s *Service) ExportSettlements(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	return s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		settlements, err := loadAllSettlements(ctx, tx)
		if err != nil {
			return err
		}
		location, err := time.LoadLocation(tx.Bazaar.TimeZone)
		if err != nil {
			return err
		}
		translator := i18n.NewTranslator(tx.Bazaar.Locale)
		writer := spreadsheet.NewWriter(output, tx.Bazaar.Locale)
		writer.WriteHeader(translator.TranslateAll("settlement.column.", exportColumns)...)
		for _, settlement := range settlements {
			writer.WriteRow(buildExportRow(translator, location, settlement)...)
		}
		return writer.Flush()
	})
}

func buildExportRow(translator i18n.Translator, location *time.Location, settlement Settlement) []spreadsheet.Cell {
	var paidAt spreadsheet.Cell
	if settlement.PaidAt != nil {
		paidAt = spreadsheet.Time(settlement.PaidAt.In(location))
	}
	return []spreadsheet.Cell{
		spreadsheet.Integer(settlement.VendorNumber),
		spreadsheet.Text(settlement.Vendor.Name),
		spreadsheet.Decimal(settlement.GrossCents),
		spreadsheet.Decimal(settlement.CommissionBasisPoints),
		spreadsheet.Decimal(settlement.CommissionCents),
		spreadsheet.Integer(settlement.LabelFeeItemCount),
		spreadsheet.Decimal(settlement.LabelFeesCents),
		spreadsheet.Decimal(settlement.ParticipationFeeCents),
		spreadsheet.Text(translator.Translate("settlement.feeStatus."+string(settlement.ParticipationFeeStatus), nil)),
		spreadsheet.Decimal(settlement.FeesCents),
		spreadsheet.Decimal(settlement.WaivedCents),
		spreadsheet.Decimal(settlement.RoundingCents),
		spreadsheet.Decimal(settlement.PayoutCents),
		spreadsheet.Decimal(settlement.PaidCents),
		spreadsheet.Decimal(settlement.OutstandingCents),
		spreadsheet.Text(translator.Translate("settlement.status."+string(settlement.Status), nil)),
		paidAt,
		spreadsheet.Text(settlement.Vendor.Iban),
		spreadsheet.Text(settlement.Vendor.PayoutNote),
	}
}
