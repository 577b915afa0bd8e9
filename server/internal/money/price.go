package money

import "errors"

// The range and the step of an item's price.
const (
	MinPriceCents         = 10
	MaxPriceCents         = 999_999
	DefaultPriceStepCents = 10
)

var (
	// ErrPriceRange reports a price outside MinPriceCents to MaxPriceCents.
	ErrPriceRange = errors.New("price is out of range")
	// ErrPriceStep reports a price that is not a multiple of the step.
	ErrPriceStep = errors.New("price is not a multiple of the step")
)

// ValidatePrice returns ErrPriceRange, ErrPriceStep or nil. stepCents must be positive.
func ValidatePrice(priceCents, stepCents int) error {
	if priceCents < MinPriceCents || priceCents > MaxPriceCents {
		return ErrPriceRange
	}
	if priceCents%stepCents != 0 {
		return ErrPriceStep
	}
	return nil
}
