package settlement

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCashBreakdownStartsWithTheLargestDenomination(t *testing.T) {
	actual := computeCashBreakdown("EUR", 16280)

	expected := CashBreakdown{TotalCents: 16280, Denominations: []DenominationCount{
		{ValueCents: 5000, Count: 3, IsNote: true},
		{ValueCents: 1000, Count: 1, IsNote: true},
		{ValueCents: 200, Count: 1},
		{ValueCents: 50, Count: 1},
		{ValueCents: 20, Count: 1},
		{ValueCents: 10, Count: 1},
	}}
	assert.Equal(t, expected, actual)
}

func TestCashBreakdownSplitsEachPayoutOnItsOwn(t *testing.T) {
	actual := computeCashBreakdown("EUR", 2500, 2500)

	expected := []DenominationCount{{ValueCents: 2000, Count: 2, IsNote: true}, {ValueCents: 500, Count: 2, IsNote: true}}
	assert.Equal(t, expected, actual.Denominations)
}

func TestCashBreakdownUsesTheCurrencyDenominations(t *testing.T) {
	cases := map[string]CashBreakdown{
		"CHF": {TotalCents: 526, RemainderCents: 1, Denominations: []DenominationCount{{500, 1, false}, {20, 1, false}, {5, 1, false}}},
		"GBP": {TotalCents: 526, Denominations: []DenominationCount{{500, 1, true}, {20, 1, false}, {5, 1, false}, {1, 1, false}}},
		"USD": {TotalCents: 526, Denominations: []DenominationCount{{500, 1, true}, {25, 1, false}, {1, 1, false}}},
		"SEK": {TotalCents: 526, RemainderCents: 526},
	}
	for currency, expected := range cases {
		t.Run(currency, func(t *testing.T) {
			assert.Equal(t, expected, computeCashBreakdown(currency, 526))
		})
	}
}

func TestCashBreakdownIgnoresAnOverpayment(t *testing.T) {
	actual := computeCashBreakdown("EUR", 1000, -300)

	assert.Equal(t, 1000, actual.TotalCents)
}
