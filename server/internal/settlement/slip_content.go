package settlement

import (
	"fmt"
	"strings"
	"time"

	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/money"
)

// slipContent is all the text of one slip.
type slipContent struct {
	title, bazaarName, dates  string
	vendorLabel, vendorName   string
	draftNotice               string
	amounts                   []amountRow
	cashHeading               string
	cash                      []string
	signatureLabel, emptyText string
	tables                    []slipTable
	formatPageNumber          func(pageNumber int) string
}

type amountRow struct {
	label, amount string
	isTotal       bool
}

// tableRow holds code, description, size, label price or status, and price.
type tableRow [5]string

type slipTable struct {
	heading string
	header  tableRow
	rows    []tableRow
	total   tableRow
}

// slipFormatter builds slips in a bazaar's language, currency and time zone.
type slipFormatter struct {
	i18n.Translator
	money.Formatter
	bazaar      dbgen.Bazaar
	location    *time.Location
	decimalMark string
}

func newSlipFormatter(bazaar dbgen.Bazaar) (*slipFormatter, error) {
	location, err := time.LoadLocation(bazaar.TimeZone)
	if err != nil {
		return nil, err
	}
	return &slipFormatter{
		Translator:  i18n.NewTranslator(bazaar.Locale),
		Formatter:   money.NewFormatter(bazaar.Locale, bazaar.Currency),
		bazaar:      bazaar,
		location:    location,
		decimalMark: money.GetDecimalMark(bazaar.Locale),
	}, nil
}

func (f *slipFormatter) formatDocumentTitle() string {
	return f.Translate("slip.title", nil) + ": " + f.bazaar.Name
}

func (f *slipFormatter) formatSlip(detail Detail) slipContent {
	return slipContent{
		title:          f.Translate("slip.title", nil),
		bazaarName:     f.bazaar.Name,
		dates:          f.formatDates(),
		vendorLabel:    f.Translate("slip.vendor", i18n.Values{"Number": detail.VendorNumber}),
		vendorName:     detail.Vendor.Name,
		draftNotice:    f.formatDraftNotice(detail),
		amounts:        append(f.formatFigures(detail.Settlement), f.formatBalance(detail.Settlement)...),
		cashHeading:    f.Translate("slip.cash", nil),
		cash:           f.formatCash(detail.CashBreakdown),
		signatureLabel: f.Translate("slip.signature", nil),
		emptyText:      f.Translate("slip.noItems", nil),
		tables:         f.formatTables(detail),
		formatPageNumber: func(pageNumber int) string {
			return f.Translate("slip.page", i18n.Values{"Number": pageNumber})
		},
	}
}

func (f *slipFormatter) formatDates() string {
	startDate, endDate := f.FormatDate(f.bazaar.StartsAt.In(f.location)), f.FormatDate(f.bazaar.EndsAt.In(f.location))
	if startDate == endDate {
		return startDate
	}
	return startDate + " – " + endDate
}

func (f *slipFormatter) formatDraftNotice(detail Detail) string {
	switch {
	case detail.Status != dbgen.SettlementStatusDraft:
		return ""
	case detail.CurrentPayoutCents != detail.PayoutCents || sumPrices(detail.SoldLines) != detail.GrossCents:
		return f.Translate("slip.outdatedDraft", nil)
	default:
		return f.Translate("slip.draft", nil)
	}
}

// formatFigures returns rows that add up to the last one, the payout.
func (f *slipFormatter) formatFigures(settlement Settlement) []amountRow {
	commissionLabel := f.Translate("slip.commission", i18n.Values{"Percent": f.formatPercent(settlement.CommissionBasisPoints)})
	rows := []amountRow{
		f.formatRow(f.Translate("slip.gross", nil), settlement.GrossCents),
		f.formatRow(commissionLabel, -settlement.CommissionCents),
	}
	if settlement.LabelFeesCents > 0 {
		label := f.TranslatePlural("slip.labelFees", settlement.LabelFeeItemCount, nil)
		rows = append(rows, f.formatRow(label, -settlement.LabelFeesCents))
	}
	if settlement.ParticipationFeeCents > 0 || f.bazaar.ParticipationFeeCents > 0 {
		label := f.Translate("slip.participationFee."+string(settlement.ParticipationFeeStatus), nil)
		rows = append(rows, f.formatRow(label, -settlement.ParticipationFeeCents))
	}
	if settlement.WaivedCents > 0 {
		rows = append(rows, f.formatRow(f.Translate("slip.waived", nil), settlement.WaivedCents))
	}
	if settlement.RoundingCents != 0 {
		rows = append(rows, f.formatRow(f.Translate("slip.rounding", nil), settlement.RoundingCents))
	}
	return append(rows, f.formatTotalRow("slip.payout", settlement.PayoutCents))
}

// formatBalance returns the rows that lead from a final payout to the outstanding amount.
func (f *slipFormatter) formatBalance(settlement Settlement) (rows []amountRow) {
	if settlement.Status == dbgen.SettlementStatusDraft {
		return nil
	}
	if lateCents := settlement.CurrentPayoutCents - settlement.PayoutCents; lateCents != 0 {
		rows = append(rows, f.formatRow(f.Translate("slip.lateAdjustment", nil), lateCents))
	}
	if settlement.PaidAt != nil {
		label := f.Translate("slip.paid", i18n.Values{"Date": f.FormatDate(settlement.PaidAt.In(f.location))})
		rows = append(rows, f.formatRow(label, -settlement.PaidCents))
	}
	switch {
	case len(rows) == 0:
		return nil
	case settlement.OutstandingCents < 0:
		return append(rows, f.formatTotalRow("slip.overpaid", -settlement.OutstandingCents))
	default:
		return append(rows, f.formatTotalRow("slip.outstanding", settlement.OutstandingCents))
	}
}

func (f *slipFormatter) formatRow(label string, cents int) amountRow {
	return amountRow{label: label, amount: f.FormatAmount(cents)}
}

func (f *slipFormatter) formatTotalRow(messageID string, cents int) amountRow {
	return amountRow{label: f.Translate(messageID, nil), amount: f.FormatAmount(cents), isTotal: true}
}

func (f *slipFormatter) formatPercent(basisPoints int) string {
	return strings.TrimSuffix(strings.TrimRight(money.FormatDecimal(basisPoints, f.decimalMark), "0"), f.decimalMark)
}

func (f *slipFormatter) formatCash(breakdown CashBreakdown) (entries []string) {
	for _, denomination := range breakdown.Denominations {
		entries = append(entries, fmt.Sprintf("%d × %s", denomination.Count, f.FormatAmount(denomination.ValueCents)))
	}
	if len(entries) > 0 && breakdown.RemainderCents > 0 {
		entries = append(entries, f.Translate("slip.cashRemainder", nil)+" "+f.FormatAmount(breakdown.RemainderCents))
	}
	return entries
}

func (f *slipFormatter) formatTables(detail Detail) (tables []slipTable) {
	var settledLines, lateLines []SoldLine
	for _, line := range detail.SoldLines {
		if line.IsAfterFinalization {
			lateLines = append(lateLines, line)
		} else {
			settledLines = append(settledLines, line)
		}
	}
	if len(settledLines) > 0 {
		tables = append(tables, f.formatSoldTable("slip.soldHeading", settledLines))
	}
	if len(lateLines) > 0 {
		tables = append(tables, f.formatSoldTable("slip.lateHeading", lateLines))
	}
	if len(detail.UnsoldItems) > 0 {
		tables = append(tables, f.formatUnsoldTable(detail.UnsoldItems))
	}
	return tables
}

func (f *slipFormatter) formatSoldTable(headingID string, lines []SoldLine) slipTable {
	rows := make([]tableRow, len(lines))
	for index, line := range lines {
		item := line.Item
		if item == nil {
			item = &Item{Description: f.Translate("slip.manualLine", nil) + ", " + f.FormatDateTime(line.SoldAt.In(f.location))}
		}
		labelPrice := ""
		if labelPriceCents := line.GetLabelPriceCents(); labelPriceCents != nil {
			labelPrice = f.FormatAmount(*labelPriceCents)
		}
		rows[index] = tableRow{item.Code, item.Description, item.Size, labelPrice, f.FormatAmount(line.PriceCents)}
	}
	return f.formatTable(headingID, "slip.labelPriceColumn", rows, sumPrices(lines))
}

func (f *slipFormatter) formatUnsoldTable(items []Item) slipTable {
	rows := make([]tableRow, len(items))
	totalCents := 0
	for index, item := range items {
		rows[index] = tableRow{item.Code, item.Description, item.Size, f.formatItemStatus(item), f.FormatAmount(item.PriceCents)}
		totalCents += item.PriceCents
	}
	return f.formatTable("slip.unsoldHeading", "slip.statusColumn", rows, totalCents)
}

// formatTable gives a title only to the columns that have a value.
func (f *slipFormatter) formatTable(headingID, fourthColumnID string, rows []tableRow, totalCents int) slipTable {
	table := slipTable{
		heading: f.Translate(headingID, i18n.Values{"Count": len(rows)}),
		rows:    rows,
		total:   tableRow{3: f.Translate("slip.total", nil), 4: f.FormatAmount(totalCents)},
	}
	titleIDs := tableRow{"slip.codeColumn", "slip.itemColumn", "slip.sizeColumn", fourthColumnID, "slip.priceColumn"}
	for _, row := range rows {
		for index, cell := range row {
			if cell != "" && table.header[index] == "" {
				table.header[index] = f.Translate(titleIDs[index], nil)
			}
		}
	}
	return table
}

func (f *slipFormatter) formatItemStatus(item Item) string {
	switch {
	case item.PickupStatus != nil:
		return f.Translate("slip.pickup."+string(*item.PickupStatus), nil)
	case item.Status == dbgen.ItemStatusWithdrawn:
		return f.Translate("slip.withdrawn", nil)
	case item.Status == dbgen.ItemStatusSold:
		return f.Translate("slip.underReview", nil)
	default:
		return ""
	}
}

func sumPrices(lines []SoldLine) (totalCents int) {
	for _, line := range lines {
		totalCents += line.PriceCents
	}
	return totalCents
}
