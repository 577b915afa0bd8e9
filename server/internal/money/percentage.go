package money

import "math"

// ConvertPctToBasisPoints converts a JSON percentage. isExact is false if pct has more than two decimals.
func ConvertPctToBasisPoints(pct float64) (basisPoints int, isExact bool) {
	basisPoints = int(math.Round(pct * 100))
	return basisPoints, ConvertBasisPointsToPct(basisPoints) == pct
}

// ConvertBasisPointsToPct returns the percentage for a JSON response.
func ConvertBasisPointsToPct(basisPoints int) float64 {
	return float64(basisPoints) / 100
}
