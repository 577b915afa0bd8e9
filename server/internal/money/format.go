package money

import (
	"fmt"
	"strings"

	"github.com/bojanz/currency"
)

// IsSupportedCurrency reports whether currencyCode is an ISO 4217 code of a currency with two decimals.
func IsSupportedCurrency(currencyCode string) bool {
	digitCount, isKnown := currency.GetDigits(currencyCode)
	return isKnown && digitCount == 2
}

// Formatter formats amounts of one currency for one locale. It is safe for concurrent use.
type Formatter struct {
	currencyCode string
	formatter    *currency.Formatter
}

// NewFormatter returns a Formatter for a BCP 47 locale, such as "de-CH", and a supported currency.
func NewFormatter(locale, currencyCode string) Formatter {
	return Formatter{currencyCode: currencyCode, formatter: currency.NewFormatter(currency.NewLocale(locale))}
}

// FormatAmount returns cents with group separators and the currency symbol, such as "1.200,00 €".
func (f Formatter) FormatAmount(cents int) string {
	number := FormatDecimal(cents, ".")
	amount, err := currency.NewAmount(number, f.currencyCode)
	if err != nil {
		// A stored bazaar can outlive its currency's entry in ISO 4217.
		return number + " " + f.currencyCode
	}
	return f.formatter.Format(amount)
}

// FormatDecimal returns hundredths with two decimals and no group separator, such as "1200,00".
func FormatDecimal(hundredths int, decimalMark string) string {
	sign := ""
	if hundredths < 0 {
		sign, hundredths = "-", -hundredths
	}
	return fmt.Sprintf("%s%d%s%02d", sign, hundredths/100, decimalMark, hundredths%100)
}

// GetDecimalMark returns "," or "." for a BCP 47 locale.
func GetDecimalMark(locale string) string {
	if strings.Contains(NewFormatter(locale, "EUR").FormatAmount(0), ",") {
		return ","
	}
	return "."
}
