// Package money parses and formats amounts. An amount is always an integer number of cents.
package money

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
)

var (
	// ErrAmountInvalid reports text that is not an amount with at most two decimals.
	ErrAmountInvalid = errors.New("text is not an amount")
	// ErrAmountAmbiguous reports text such as "1.200", which is 1.20 or 1200.00 depending on the locale.
	ErrAmountAmbiguous = errors.New("separator can be a decimal mark or a group separator")
)

// currencyPattern lists units instead of accepting any word, so that "50 ct" is not read as 50.00.
const currencyPattern = `(?:[A-Z]{0,2}[€$£¥₹₺₴₪]|[A-Z]{3}|(?i:eur|euros?|chf|s?fr\.?|franken|kr\.?|zł|kč|lei))`

const maxUnitDigitCount = 9

var (
	amountPattern = regexp.MustCompile(
		`^([-−+]?)(?:` + currencyPattern + ` ?)?([\d.,][\d.,'’ ]*?)([.,][-–—]{1,2})?(?: ?` + currencyPattern + `)?$`)
	ambiguousNumberPattern = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	// Each number pattern captures the units and the decimals.
	numberPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d*)(?:[.,](\d{0,2})0*)?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2})0*)?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2})0*)?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:['’ ]\d{3})+)(?:[.,](\d{0,2})0*)?$`),
	}
	groupSeparatorRemover = strings.NewReplacer(".", "", ",", "", "'", "", "’", "", " ", "")
)

// ParseAmount returns the cents of text such as "4,50 €", "Fr 4.-" or "1,200.00". The result does not depend
// on a locale. The error is ErrAmountInvalid or ErrAmountAmbiguous.
func ParseAmount(text string) (int, error) {
	match := amountPattern.FindStringSubmatch(strings.Join(strings.Fields(text), " "))
	if match == nil {
		return 0, ErrAmountInvalid
	}
	sign, number, dashDecimals := match[1], match[2], match[3]
	if dashDecimals != "" {
		number += dashDecimals[:1]
	}
	cents, err := parseNumber(number)
	if sign == "-" || sign == "−" {
		cents = -cents
	}
	return cents, err
}

func parseNumber(number string) (int, error) {
	if ambiguousNumberPattern.MatchString(number) {
		return 0, ErrAmountAmbiguous
	}
	for _, pattern := range numberPatterns {
		match := pattern.FindStringSubmatch(number)
		if match == nil {
			continue
		}
		units, decimals := groupSeparatorRemover.Replace(match[1]), match[2]
		if units+decimals == "" || len(units) > maxUnitDigitCount {
			break
		}
		return strconv.Atoi(units + (decimals + "00")[:2])
	}
	return 0, ErrAmountInvalid
}
