package settlement

import (
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

// formulaInput is everything that one vendor's payout depends on.
type formulaInput struct {
	grossCents             int
	commissionBasisPoints  int
	labelFeeCents          int
	labelFeeItemCount      int
	participationFeeCents  int
	participationFeeStatus dbgen.ParticipationFeeStatus
	// payoutRoundingCents is 0 for no rounding.
	payoutRoundingCents int
}

// figures is the result of the formula. The JSON keys are columns of the settlements table.
type figures struct {
	GrossCents             int                          `json:"gross_cents"`
	CommissionBasisPoints  int                          `json:"commission_basis_points"`
	CommissionCents        int                          `json:"commission_cents"`
	LabelFeeItemCount      int                          `json:"label_fee_item_count"`
	LabelFeesCents         int                          `json:"label_fees_cents"`
	ParticipationFeeStatus dbgen.ParticipationFeeStatus `json:"participation_fee_status"`
	ParticipationFeeCents  int                          `json:"participation_fee_cents"`
	WaivedCents            int                          `json:"waived_cents"`
	RoundingCents          int                          `json:"rounding_cents"`
	PayoutCents            int                          `json:"payout_cents"`
}

// computeFigures is the settlement formula:
// payout = gross - commission - label fees - participation fee + waived + rounding.
func computeFigures(input formulaInput) figures {
	result := figures{
		GrossCents:             input.grossCents,
		CommissionBasisPoints:  input.commissionBasisPoints,
		CommissionCents:        money.DivideHalfUp(input.grossCents*input.commissionBasisPoints, money.BasisPointsPerUnit),
		LabelFeeItemCount:      input.labelFeeItemCount,
		LabelFeesCents:         input.labelFeeCents * input.labelFeeItemCount,
		ParticipationFeeStatus: input.participationFeeStatus,
	}
	if input.participationFeeStatus == dbgen.ParticipationFeeStatusDue {
		result.ParticipationFeeCents = input.participationFeeCents
	}

	netCents := result.GrossCents - result.CommissionCents - result.LabelFeesCents - result.ParticipationFeeCents
	result.WaivedCents = max(0, -netCents)

	unroundedCents := max(0, netCents)
	stepCents := max(1, input.payoutRoundingCents)
	result.PayoutCents = money.DivideHalfUp(unroundedCents, stepCents) * stepCents
	result.RoundingCents = result.PayoutCents - unroundedCents
	return result
}
