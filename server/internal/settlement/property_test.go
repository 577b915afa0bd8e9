package settlement_test

import (
	"cmp"
	"flag"
	"math/big"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
)

var feeStatuses = []string{"due", "waived", "prepaid"}

// TestMain sets defaults that the command line overrides, as in -rapid.seed=7 -rapid.checks=500.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "25", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

type feeTerms struct {
	basisPoints int
	feeStatus   string
}

// bazaarModel sends random requests to one bazaar, and keeps its own record of the completed sales.
type bazaarModel struct {
	apitest.SaleScenario
	t *rapid.T

	basisPoints, labelFeeCents, participationFeeCents, roundingCents int

	termsByNumber    map[int]feeTerms
	items            []api.Item
	withdrawnItemIDs map[uuid.UUID]bool
	registers        []*apitest.Register
	uploads          []api.SaleCreate
	// settledSales are counted in the final settlements, and voidableSales are the other completed ones.
	settledSales, voidableSales []api.SaleCreate
}

func drawBazaarModel(t *rapid.T, server *apitest.Server, organizer *apitest.Client) *bazaarModel {
	m := &bazaarModel{
		t:                     t,
		basisPoints:           rapid.IntRange(0, 5000).Draw(t, "basisPoints"),
		labelFeeCents:         rapid.IntRange(0, 99).Draw(t, "labelFeeCents"),
		participationFeeCents: rapid.IntRange(0, 999).Draw(t, "participationFeeCents"),
		roundingCents:         rapid.SampledFrom([]int{0, 10, 50}).Draw(t, "roundingCents"),
		termsByNumber:         map[int]feeTerms{},
		withdrawnItemIDs:      map[uuid.UUID]bool{},
	}
	m.Server, m.Organizer = server, organizer
	m.Bazaar = organizer.OpenBazaar(organizer.CreateBazaar(apitest.JSON{
		"commissionPct": float64(m.basisPoints) / 100, "labelFeeCents": m.labelFeeCents,
		"participationFeeCents": m.participationFeeCents, "payoutRoundingCents": m.roundingCents,
	}).ID)
	m.registers = []*apitest.Register{organizer.NewRegister(m.Bazaar.ID), organizer.NewRegister(m.Bazaar.ID)}
	for number := 1; number <= 3; number++ {
		m.addVendor(number)
	}
	return m
}

func (m *bazaarModel) addVendor(number int) {
	terms := feeTerms{basisPoints: m.basisPoints, feeStatus: rapid.SampledFrom(feeStatuses).Draw(m.t, "feeStatus")}
	fields := apitest.JSON{"number": number, "participationFeeStatus": terms.feeStatus}
	if rapid.Bool().Draw(m.t, "hasOwnCommission") {
		terms.basisPoints = rapid.IntRange(0, 5000).Draw(m.t, "vendorBasisPoints")
		fields["commissionPct"] = float64(terms.basisPoints) / 100
	}
	m.termsByNumber[number] = terms
	items := m.Organizer.CreateItems(m.Organizer.CreateVendor(m.Bazaar.ID, fields), 6)
	m.Organizer.Post(m.BuildPath("items", items[5].ID, "withdraw"), nil).RequireStatus(http.StatusOK)
	m.withdrawnItemIDs[items[5].ID] = true
	m.items = append(m.items, items...)
}

// drawLines returns item lines at any price, and manual lines for known and unknown vendors.
func (m *bazaarModel) drawLines() (lines []api.SaleLineCreate) {
	getID := func(item api.Item) uuid.UUID { return item.ID }
	for _, item := range rapid.SliceOfNDistinct(rapid.SampledFrom(m.items), 0, 3, getID).Draw(m.t, "items") {
		lines = append(lines, apitest.BuildItemLine(item))
	}
	if len(lines) == 0 || rapid.Bool().Draw(m.t, "hasManualLine") {
		lines = append(lines, apitest.BuildManualLine(rapid.IntRange(1, 8).Draw(m.t, "vendorNumber"), 0))
	}
	for index := range lines {
		lines[index].PriceCents = 10 * rapid.IntRange(1, 2000).Draw(m.t, "priceSteps")
	}
	return lines
}

func (m *bazaarModel) sendRandomRequests() {
	for range rapid.IntRange(3, 12).Draw(m.t, "requestCount") {
		kind := rapid.SampledFrom([]string{"sale", "correction", "offline sale", "void", "retry"}).Draw(m.t, "kind")
		if kind == "sale" || kind == "offline sale" || len(m.voidableSales) == 0 {
			sale := rapid.SampledFrom(m.registers).Draw(m.t, "register").BuildSale(m.drawLines()...)
			if kind == "offline sale" {
				sale.CreatedAt = sale.CreatedAt.Add(-time.Hour)
			}
			m.voidableSales = append(m.voidableSales, sale)
			m.uploads = append(m.uploads, sale)
			m.uploadSale(sale)
			continue
		}
		saleID := rapid.SampledFrom(m.voidableSales).Draw(m.t, "sale").ID
		switch kind {
		case "correction":
			m.voidSale(saleID, m.drawLines())
		case "void":
			m.voidSale(saleID, nil)
		case "retry":
			m.uploadSale(rapid.SampledFrom(m.uploads).Draw(m.t, "upload"))
		}
	}
}

func (m *bazaarModel) uploadSale(sale api.SaleCreate) {
	require.Contains(m.t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, m.Organizer.Post("/sales", sale).Status)
}

func (m *bazaarModel) voidSale(saleID uuid.UUID, lines []api.SaleLineCreate) {
	voided := m.Organizer.VoidSale(saleID, lines...)
	m.voidableSales = slices.DeleteFunc(m.voidableSales, func(sale api.SaleCreate) bool { return sale.ID == saleID })
	if len(lines) > 0 {
		m.voidableSales = append(m.voidableSales, api.SaleCreate{ID: *voided.ReplacedBySaleID, Lines: lines})
	}
	for _, line := range lines {
		if line.ItemID != nil {
			delete(m.withdrawnItemIDs, *line.ItemID)
		}
	}
}

// resolveConflicts keeps every line, except that an already sold item is removed or made manual.
func (m *bazaarModel) resolveConflicts() {
	for list := m.ListConflicts("limit=1"); list.TotalCount > 0; list = m.ListConflicts("limit=1") {
		conflict := list.Data[0]
		var lines []api.SaleLineCreate
		for _, line := range conflict.Sale.Lines {
			keptLine := apitest.BuildManualLine(line.VendorNumber, line.PriceCents)
			isAlreadySold := slices.ContainsFunc(conflict.DisputedLines, func(disputed api.DisputedLine) bool {
				return disputed.LineID == line.ID && disputed.Reason == api.DisputeReasonAlreadySold
			})
			if !isAlreadySold {
				keptLine.ItemID = line.ItemID
			}
			if !isAlreadySold || rapid.Bool().Draw(m.t, "isKeptAsManual") {
				lines = append(lines, keptLine)
			}
		}
		m.voidSale(conflict.Sale.ID, lines)
	}
}

// sumGrossByVendor also requires that no item is in two completed sales.
func (m *bazaarModel) sumGrossByVendor() (grossCentsByNumber map[int]int, totalCents int) {
	grossCentsByNumber = map[int]int{}
	var soldItemIDs []uuid.UUID
	for _, sale := range slices.Concat(m.settledSales, m.voidableSales) {
		for _, line := range sale.Lines {
			grossCentsByNumber[line.VendorNumber] += line.PriceCents
			totalCents += line.PriceCents
			if line.ItemID != nil {
				require.NotContains(m.t, soldItemIDs, *line.ItemID)
				soldItemIDs = append(soldItemIDs, *line.ItemID)
			}
		}
	}
	return grossCentsByNumber, totalCents
}

// computePayout rounds with math/big, independently of the server's integer arithmetic.
func (m *bazaarModel) computePayout(vendorNumber, grossCents int) int {
	roundQuotient := func(dividend, divisor int) int {
		quotient, err := strconv.Atoi(big.NewRat(int64(dividend), int64(divisor)).FloatString(0))
		require.NoError(m.t, err)
		return quotient
	}
	terms := cmp.Or(m.termsByNumber[vendorNumber], feeTerms{basisPoints: m.basisPoints, feeStatus: "due"})
	netCents := grossCents - roundQuotient(grossCents*terms.basisPoints, 10_000)
	for _, item := range m.items {
		if item.VendorNumber == vendorNumber && !m.withdrawnItemIDs[item.ID] {
			netCents -= m.labelFeeCents
		}
	}
	if terms.feeStatus == "due" {
		netCents -= m.participationFeeCents
	}
	stepCents := cmp.Or(m.roundingCents, 1)
	return roundQuotient(max(0, netCents), stepCents) * stepCents
}

func TestRandomHistoryIsSettledToTheCentAndFinalFiguresNeverChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.CreateUser("Olga")

	rapid.Check(t, func(t *rapid.T) {
		model := drawBazaarModel(t, server, organizer)
		model.sendRandomRequests()
		organizer.CloseBazaar(model.Bazaar.ID)
		model.sendRandomRequests()
		model.resolveConflicts()

		finalList := organizer.SettleBazaar(model.Bazaar.ID)

		grossCentsByNumber, totalCents := model.sumGrossByVendor()
		require.Equal(t, totalCents, finalList.Totals.GrossCents)
		for _, actual := range finalList.Data {
			require.Equal(t, grossCentsByNumber[actual.VendorNumber], actual.GrossCents)
			require.Equal(t, model.computePayout(actual.VendorNumber, actual.GrossCents), actual.PayoutCents)
			require.Equal(t, actual.GrossCents-actual.CommissionCents-actual.FeesCents+actual.WaivedCents+actual.RoundingCents, actual.PayoutCents)
		}

		model.settledSales, model.voidableSales = model.voidableSales, nil
		model.sendRandomRequests()
		model.resolveConflicts()

		lateList := model.ListSettlements("")
		grossCentsByNumber, totalCents = model.sumGrossByVendor()
		require.Equal(t, totalCents, lateList.Totals.RegisterRevenueCents)
		for number, grossCents := range grossCentsByNumber {
			require.Equal(t, model.computePayout(number, grossCents), findSettlement(t, lateList, number).OutstandingCents)
		}
		for _, expected := range finalList.Data {
			expected.OutstandingCents = model.computePayout(expected.VendorNumber, grossCentsByNumber[expected.VendorNumber])
			require.Equal(t, expected, findSettlement(t, lateList, expected.VendorNumber))
		}
	})
}
