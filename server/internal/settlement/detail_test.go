package settlement_test

import (
	"bytes"
	"image"
	"image/draw"
	"image/png"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
)

func getDetail(scenario *apitest.SaleScenario, settlement api.Settlement) api.SettlementDetail {
	return apitest.Decode[api.SettlementDetail](scenario.Organizer.Get(scenario.BuildPath("settlements", settlement.ID)), http.StatusOK)
}

// decodeAsQRCode draws payload at the error correction level of EPC codes, and reads it with zbarimg.
func decodeAsQRCode(t *testing.T, payload string) string {
	code, err := qr.Encode(payload, qr.M, qr.Unicode)
	require.NoError(t, err)
	code, err = barcode.Scale(code, 400, 400)
	require.NoError(t, err)
	canvas := image.NewGray(code.Bounds().Inset(-40))
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, code.Bounds(), code, image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, canvas))
	path := filepath.Join(t.TempDir(), "code.png")
	require.NoError(t, os.WriteFile(path, content.Bytes(), 0o600))

	output, err := exec.CommandContext(t.Context(), "zbarimg", "--quiet", "--raw", "--nodbus", "-Sbinary", path).Output()
	require.NoError(t, err)
	return strings.TrimSpace(string(output))
}

func TestDetailListsSoldManualLateAndUnsoldLines(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	discountedLine, manualLine := apitest.BuildItemLine(scenario.Jacket), apitest.BuildManualLine(42, 200)
	discountedLine.PriceCents = 400
	soldAt := scenario.Register.UploadSale(manualLine, discountedLine, apitest.BuildItemLine(scenario.Bicycle)).CreatedAt
	settlement := findSettlement(t, scenario.Organizer.SettleBazaar(scenario.Bazaar.ID), 42)
	countLateSale(scenario, apitest.BuildManualLine(42, 100))

	actual := getDetail(scenario, settlement)

	require.Len(t, actual.SoldLines, 3)
	expectedLines := []api.SettlementLine{
		{
			ID: discountedLine.ID, Code: new("0042001"), Description: new("Jacket"), Size: new("98"),
			PriceCents: 400, LabelPriceCents: new(450), SoldAt: soldAt,
		},
		{ID: manualLine.ID, Manual: true, PriceCents: 200, SoldAt: soldAt},
		{ID: actual.SoldLines[2].ID, Manual: true, PriceCents: 100, SoldAt: actual.SoldLines[2].SoldAt, IsLate: true},
	}
	expectedItems := []api.UnsoldItem{
		{ID: scenario.Boots.ID, Code: "0042002", Description: "Boots", PriceCents: 300, Status: api.ItemStatusRegistered},
	}
	assert.Equal(t, expectedLines, actual.SoldLines)
	assert.Equal(t, expectedItems, actual.UnsoldItems)
}

func TestEPCCodeDecodesToThePayoutAndTheNormalizedIBAN(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"labelFeeCents": 100})
	scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor42.ID), apitest.JSON{"iban": "de89 3704 0044 0532 0130 00"})
	scenario.Register.UploadSale(apitest.BuildManualLine(42, 5000))
	detail := getDetail(scenario, findSettlement(t, scenario.Organizer.SettleBazaar(scenario.Bazaar.ID), 42))
	require.NotNil(t, detail.EpcPayload)

	actual := decodeAsQRCode(t, *detail.EpcPayload)

	expected := "BCD\n002\n1\nSCT\n\nAnna Müller\nDE89370400440532013000\nEUR38.00\n\n\nVendor 42, Spring Kids Sale"
	assert.Equal(t, expected, actual)
}

func TestEPCCodeNeedsAnOutstandingEuroAmountAndAnIBAN(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		currency, iban string
		paidCents      int
	}{
		"other currency": {currency: "CHF", iban: "DE89370400440532013000"},
		"no IBAN":        {currency: "EUR"},
		"paid":           {currency: "EUR", iban: "DE89370400440532013000", paidCents: 360},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			scenario := apitest.NewSaleScenario(t, apitest.JSON{"currency": testCase.currency})
			scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor42.ID), apitest.JSON{"iban": testCase.iban}).RequireStatus(http.StatusOK)

			actual := getDetail(scenario, recordPayment(scenario, settleJacketSale(t, scenario), testCase.paidCents))

			assert.Nil(t, actual.EpcPayload)
		})
	}
}

func TestVendorReadsOnlyTheirOwnFinalSettlement(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	service, actor := scenario.Server.Services.Settlements, authz.NewVendorActor(scenario.Bazaar.ID, scenario.Vendor42.ID)
	readDetailAndSlip := func(settlement api.Settlement) []error {
		_, detailErr := service.GetSettlement(t.Context(), actor, scenario.Bazaar.ID, settlement.ID)
		_, slipErr := service.RenderSlip(t.Context(), actor, scenario.Bazaar.ID, settlement.ID)
		return []error{detailErr, slipErr}
	}

	draftErrors := readDetailAndSlip(findSettlement(t, scenario.Organizer.GenerateSettlements(scenario.Bazaar.ID), 42))
	finalList := scenario.Organizer.SettleBazaar(scenario.Bazaar.ID)

	for _, err := range append(draftErrors, readDetailAndSlip(findSettlement(t, finalList, 9))...) {
		assert.Equal(t, apperror.CodeNotFound, apperror.GetCode(err))
	}
	assert.Equal(t, []error{nil, nil}, readDetailAndSlip(findSettlement(t, finalList, 42)))
}
