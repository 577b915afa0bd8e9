package money_test

import (
	"encoding/json"
	"errors"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/money"
)

type amountCase struct {
	Input     string `json:"input"`
	StepCents int    `json:"stepCents"`
	Cents     int    `json:"cents"`
	Error     string `json:"error"`
}

type amountCases struct {
	Amounts []amountCase `json:"amounts"`
	Prices  []amountCase `json:"prices"`
}

var errorsByName = map[string]error{
	"invalid":   money.ErrAmountInvalid,
	"ambiguous": money.ErrAmountAmbiguous,
	"step":      money.ErrPriceStep,
	"range":     money.ErrPriceRange,
}

// readCases reads the file that the app's amount parser is tested against too.
func readCases(tb testing.TB) amountCases {
	tb.Helper()
	content, err := os.ReadFile("testdata/amounts.json")
	require.NoError(tb, err)
	var cases amountCases
	require.NoError(tb, json.Unmarshal(content, &cases))
	return cases
}

func TestParseAmountMatchesSharedCases(t *testing.T) {
	for _, expected := range readCases(t).Amounts {
		t.Run(expected.Input, func(t *testing.T) {
			actual, err := money.ParseAmount(expected.Input)

			require.ErrorIs(t, err, errorsByName[expected.Error])
			assert.Equal(t, expected.Cents, actual)
		})
	}
}

func TestValidatePriceMatchesSharedCases(t *testing.T) {
	for _, expected := range readCases(t).Prices {
		t.Run(expected.Input, func(t *testing.T) {
			priceCents, err := money.ParseAmount(expected.Input)
			require.NoError(t, err)

			actual := money.ValidatePrice(priceCents, expected.StepCents)

			assert.ErrorIs(t, actual, errorsByName[expected.Error])
		})
	}
}

func FuzzParseAmount(f *testing.F) {
	for _, seed := range readCases(f).Amounts {
		f.Add(seed.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := money.ParseAmount(input)
		if err != nil {
			require.True(t, errors.Is(err, money.ErrAmountInvalid) || errors.Is(err, money.ErrAmountAmbiguous), err)
			return
		}

		actual, err := money.ParseAmount(money.FormatDecimal(expected, ","))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
