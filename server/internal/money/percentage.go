package money

import (
	"math"
	"strconv"
)

// BasisPointsPerUnit is 100% in basis points.
const BasisPointsPerUnit = 10_000

// ConvertPctToBasisPoints converts a JSON percentage. isExact is false if pct has more than two decimals.
func ConvertPctToBasisPoints(pct float64) (basisPoints int, isExact bool) {
	basisPoints = int(math.Round(pct * 100))
	return basisPoints, ConvertBasisPointsToPct(basisPoints) == pct
}

// ConvertBasisPointsToPct returns the percentage for a JSON response.
func ConvertBasisPointsToPct(basisPoints int) float64 {
	return float64(basisPoints) / 100
}

// FormatPct returns basisPoints as the JSON text of a percentage, such as "12.5".
func FormatPct(basisPoints int) string {
	return strconv.FormatFloat(ConvertBasisPointsToPct(basisPoints), 'f', -1, 64)
}
