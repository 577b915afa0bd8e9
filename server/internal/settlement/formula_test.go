package settlement

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/database/dbgen"
)

func TestPayoutIsGrossMinusCommissionAndLabelFees(t *testing.T) {
	actual := computeFigures(formulaInput{grossCents: 5000, commissionBasisPoints: 2000, labelFeeCents: 20, labelFeeItemCount: 10})

	expected := figures{
		GrossCents: 5000, CommissionBasisPoints: 2000, CommissionCents: 1000,
		LabelFeeItemCount: 10, LabelFeesCents: 200, PayoutCents: 3800,
	}
	assert.Equal(t, expected, actual)
}

func TestCommissionIsRoundedHalfUp(t *testing.T) {
	cases := map[string]struct{ grossCents, basisPoints, expected int }{
		"half a cent":                        {grossCents: 19150, basisPoints: 1500, expected: 2873},
		"just under half a cent":             {grossCents: 10, basisPoints: 499, expected: 0},
		"half a cent that a float64 misses":  {grossCents: 3000, basisPoints: 115, expected: 35},
		"a product above the range of int32": {grossCents: 998_990_010, basisPoints: 5000, expected: 499_495_005},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := computeFigures(formulaInput{grossCents: testCase.grossCents, commissionBasisPoints: testCase.basisPoints})

			assert.Equal(t, testCase.expected, actual.CommissionCents)
		})
	}
}

func TestPayoutIsRoundedToTheNearestStep(t *testing.T) {
	cases := map[string]struct{ grossCents, stepCents, expectedPayout, expectedRounding int }{
		"no rounding":      {grossCents: 19150, stepCents: 0, expectedPayout: 16277, expectedRounding: 0},
		"up to 0.10":       {grossCents: 19150, stepCents: 10, expectedPayout: 16280, expectedRounding: 3},
		"down to 0.50":     {grossCents: 19140, stepCents: 50, expectedPayout: 16250, expectedRounding: -19},
		"a tie rounded up": {grossCents: 500, stepCents: 50, expectedPayout: 450, expectedRounding: 25},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := computeFigures(formulaInput{
				grossCents: testCase.grossCents, commissionBasisPoints: 1500, payoutRoundingCents: testCase.stepCents,
			})

			assert.Equal(t, testCase.expectedPayout, actual.PayoutCents)
			assert.Equal(t, testCase.expectedRounding, actual.RoundingCents)
		})
	}
}

func TestParticipationFeeIsDeductedOnlyWhenDue(t *testing.T) {
	cases := map[dbgen.ParticipationFeeStatus]int{
		dbgen.ParticipationFeeStatusDue:     3700,
		dbgen.ParticipationFeeStatusWaived:  4000,
		dbgen.ParticipationFeeStatusPrepaid: 4000,
	}
	for status, expected := range cases {
		t.Run(string(status), func(t *testing.T) {
			actual := computeFigures(formulaInput{
				grossCents: 5000, commissionBasisPoints: 2000, participationFeeCents: 300, participationFeeStatus: status,
			})

			assert.Equal(t, expected, actual.PayoutCents)
		})
	}
}

func TestDeductionsAboveGrossAreWaived(t *testing.T) {
	actual := computeFigures(formulaInput{grossCents: 100, commissionBasisPoints: 2000, labelFeeCents: 20, labelFeeItemCount: 10})

	assert.Equal(t, 120, actual.WaivedCents)
	assert.Zero(t, actual.PayoutCents)
}
