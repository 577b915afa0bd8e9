package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/money"
)

func TestFormatAmountFollowsLocale(t *testing.T) {
	cases := []struct {
		locale, currencyCode string
		cents                int
		expected             string
	}{
		{"en-US", "USD", 120000, "$1,200.00"},
		{"en-GB", "EUR", 450, "€4.50"},
		{"de-DE", "EUR", 120000, "1.200,00\u00a0€"},
		{"de-DE", "EUR", -3, "-0,03\u00a0€"},
		{"de-CH", "CHF", 450, "CHF\u00a04.50"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := money.NewFormatter(testCase.locale, testCase.currencyCode).FormatAmount(testCase.cents)

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFormatAmountShowsCodeOfRetiredCurrency(t *testing.T) {
	actual := money.NewFormatter("de-DE", "DEM").FormatAmount(450)

	assert.Equal(t, "4.50 DEM", actual)
}

func TestOnlyCurrenciesWithTwoDecimalsAreSupported(t *testing.T) {
	cases := map[string]bool{"EUR": true, "CHF": true, "JPY": false, "KWD": false, "XYZ": false, "eur": false, "": false}
	for currencyCode, expected := range cases {
		assert.Equal(t, expected, money.IsSupportedCurrency(currencyCode), currencyCode)
	}
}
