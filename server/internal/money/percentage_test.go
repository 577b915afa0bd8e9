package money_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/money"
)

func TestEveryPercentageWithTwoDecimalsIsExact(t *testing.T) {
	for expected := range 10_001 {
		pct, err := strconv.ParseFloat(money.FormatDecimal(expected, "."), 64)
		require.NoError(t, err)

		actual, isExact := money.ConvertPctToBasisPoints(pct)

		require.True(t, isExact, pct)
		require.Equal(t, expected, actual)
	}
}

func TestPercentageWithThreeDecimalsIsNotExact(t *testing.T) {
	_, isExact := money.ConvertPctToBasisPoints(12.345)

	assert.False(t, isExact)
}
