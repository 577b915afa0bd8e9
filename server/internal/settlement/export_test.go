package settlement_test

import (
	"encoding/csv"
	"fmt"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/apitest"
	"tagtill/server/internal/money"
)

// readExport returns the rows of a CSV export, keyed by column title.
func readExport(t *testing.T, scenario *apitest.SaleScenario, name string, separator rune) (rows []map[string]string) {
	content := scenario.Organizer.Get(scenario.BuildPath("exports", name)).RequireStatus(http.StatusOK).Body
	reader := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(content), "\ufeff")))
	reader.Comma = separator
	records, err := reader.ReadAll()
	require.NoError(t, err)
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, title := range records[0] {
			row[title] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func parseCents(t *testing.T, text string) int {
	cents, err := strconv.Atoi(strings.Replace(text, ".", "", 1))
	require.NoError(t, err)
	return cents
}

// addVendorsWithSales varies the fees, prices and voids by vendor number.
func addVendorsWithSales(scenario *apitest.SaleScenario) {
	for number := 100; number < 120; number++ {
		vendor := scenario.Organizer.CreateVendor(scenario.Bazaar.ID, apitest.JSON{
			"number": number, "commissionPct": float64(number%7) * 3.25, "participationFeeStatus": feeStatuses[number%3],
		})
		lines := []api.SaleLineCreate{apitest.BuildManualLine(number, number%6*730+10)}
		for _, item := range scenario.Organizer.CreateItems(vendor, 5)[:number%5] {
			lines = append(lines, apitest.BuildItemLine(item))
		}
		sale := scenario.Register.UploadSale(lines...)
		if number%4 == 0 {
			scenario.Organizer.VoidSale(sale.ID, lines[1:]...)
		}
	}
}

func TestListSlipAndExportsAgreeForEveryVendor(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"labelFeeCents": 15, "participationFeeCents": 300, "payoutRoundingCents": 50})
	addVendorsWithSales(scenario)
	settlements := scenario.Organizer.SettleBazaar(scenario.Bazaar.ID).Data

	slips := readSlipPages(t, scenario, "settlements/slips")
	rows := readExport(t, scenario, "settlements", ',')
	creditedCentsByNumber := map[string]int{}
	for _, row := range readExport(t, scenario, "sales", ',') {
		creditedCentsByNumber[row["Vendor number"]] += parseCents(t, row["Credited to vendor"])
	}

	require.Equal(t, []int{22, 22, 22}, []int{len(settlements), len(slips), len(rows)})
	formatter := money.NewFormatter("en-GB", "EUR")
	for index, settlement := range settlements {
		number := strconv.Itoa(settlement.VendorNumber)
		assert.Equal(t, number, rows[index]["Vendor number"])
		assert.Contains(t, slips[index], "Vendor "+number+" ")
		assert.Equal(t, settlement.GrossCents, creditedCentsByNumber[number])
		figures := []struct {
			column, slipLabel  string
			expected, slipSign int
		}{
			{"Gross", "Sales", settlement.GrossCents, 1},
			{"Commission", fmt.Sprintf("Commission %v%%", settlement.CommissionPct), settlement.CommissionCents, -1},
			{"Label fees", "Label fees?, \\d+ items?", settlement.LabelFeesCents, -1},
			{"Participation fee", "Participation fee", settlement.ParticipationFeeCents, -1},
			{"Waived remainder", "Waived remainder", settlement.WaivedCents, 1},
			{"Rounding", "Rounding", settlement.RoundingCents, 1},
			{"Payout", "Payout", settlement.PayoutCents, 1},
		}
		for _, figure := range figures {
			assert.Equal(t, figure.expected, parseCents(t, rows[index][figure.column]), "%s of vendor %s", figure.column, number)
			if figure.expected != 0 {
				assert.Regexp(t, figure.slipLabel+" "+regexp.QuoteMeta(formatter.FormatAmount(figure.slipSign*figure.expected)), slips[index])
			}
		}
	}
}

func TestSettlementExportUsesTheLocale(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, apitest.JSON{"locale": "de-DE"})
	settleJacketSale(t, scenario)

	actual := readExport(t, scenario, "settlements", ';')[1]

	assert.Equal(t, "3,60", actual["Auszahlung"])
}

func TestSettlementExportEscapesAFormula(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Organizer.Patch(scenario.BuildPath("vendors", scenario.Vendor42.ID), apitest.JSON{"name": "=1+1"}).RequireStatus(http.StatusOK)
	settleJacketSale(t, scenario)

	actual := readExport(t, scenario, "settlements", ',')[1]

	assert.Equal(t, "'=1+1", actual["Name"])
}

func TestSaleExportListsAVoidedLineWithoutCreditingIt(t *testing.T) {
	t.Parallel()
	scenario := apitest.NewSaleScenario(t, nil)
	scenario.Register.SendHeartbeat(nil)
	body := scenario.Register.BuildSale(apitest.BuildItemLine(scenario.Jacket))
	body.CreatedAt = time.Date(2026, time.March, 14, 9, 30, 0, 0, time.UTC)
	scenario.Organizer.Post("/sales", body).RequireStatus(http.StatusCreated)
	scenario.Organizer.VoidSale(body.ID)

	actual := readExport(t, scenario, "sales", ',')

	expected := []map[string]string{{
		"Time": "2026-03-14 10:30:00", "Sale ID": body.ID.String(), "Register": "Entrance", "Cashier": "Olga",
		"Status": "Voided", "Vendor number": "42", "Code": "\t0042001", "Description": "Jacket", "Size": "98",
		"Price": "4.50", "Credited to vendor": "0.00",
	}}
	assert.Equal(t, expected, actual)
}
