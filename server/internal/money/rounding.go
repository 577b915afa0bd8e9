package money

// DivideHalfUp rounds the quotient of two non-negative integers half up. It returns 0 for a divisor of 0.
func DivideHalfUp(dividend, divisor int) int {
	if divisor == 0 {
		return 0
	}
	return (2*dividend + divisor) / (2 * divisor)
}
