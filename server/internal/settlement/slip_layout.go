package settlement

import (
	"golang.org/x/text/language"

	"tagtill/server/internal/pdf"
)

// Lengths are in millimeters.
const (
	contentWidth    = 174.0
	topMargin       = 16.0
	bottomMargin    = 22.0
	footerOffset    = 12.0
	columnGap       = 12.0
	leftWidth       = 98.0
	rightOffset     = leftWidth + columnGap
	rightWidth      = contentWidth - rightOffset
	cellPadding     = 2.5
	textLineHeight  = 5.0
	amountRowHeight = 6.2
	totalRowHeight  = 9.5
	tableRowHeight  = 5.0
	headingHeight   = 12.0
	signatureHeight = 18.0
	ruleThickness   = 0.2
)

const (
	secondaryGray pdf.Gray = 90
	ruleGray      pdf.Gray = 170
	tintGray      pdf.Gray = 238
)

var (
	titleStyle     = pdf.Style{Size: 20, IsBold: true}
	totalStyle     = pdf.Style{Size: 13, IsBold: true}
	headingStyle   = pdf.Style{Size: 11, IsBold: true}
	bodyStyle      = pdf.Style{Size: 10}
	secondaryStyle = pdf.Style{Size: 10, Gray: secondaryGray}
	cellStyle      = pdf.Style{Size: 8}
	boldCellStyle  = pdf.Style{Size: 8, IsBold: true}
	captionStyle   = pdf.Style{Size: 8, Gray: secondaryGray}
)

// column is a horizontal range, measured from the left margin.
type column struct {
	offset, width float64
	alignment     pdf.Alignment
}

var (
	fullColumn        = column{width: contentWidth}
	noticeColumn      = column{width: contentWidth, alignment: pdf.AlignCenter}
	bazaarColumn      = column{width: 84}
	vendorColumn      = column{offset: 90, width: 84, alignment: pdf.AlignRight}
	leftColumn        = column{width: leftWidth}
	rightColumn       = column{offset: rightOffset, width: rightWidth}
	footerColumn      = column{width: 150}
	pageNumberColumn  = column{offset: 150, width: 24, alignment: pdf.AlignRight}
	amountLabelColumn = column{offset: cellPadding, width: 62}
	amountColumn      = column{offset: cellPadding, width: leftWidth - 2*cellPadding, alignment: pdf.AlignRight}
	cashColumns       = [2]column{{offset: rightOffset, width: 30}, {offset: rightOffset + 32, width: 32}}
	tableColumns      = [len(tableRow{})]column{
		{offset: 0, width: 15},
		{offset: 16, width: 90},
		{offset: 108, width: 19},
		{offset: 127, width: 23, alignment: pdf.AlignRight},
		{offset: 150, width: 24, alignment: pdf.AlignRight},
	}
)

// slipLayout draws slips from top to bottom, and breaks their pages.
type slipLayout struct {
	document *pdf.Document
	pageSize pdf.PageSize
	// slip is the one being drawn, and pageNumber counts its pages.
	slip       slipContent
	pageNumber int
	// y is the baseline of the last line.
	y float64
}

func newSlipLayout(locale, title string) *slipLayout {
	pageSize := pdf.A4
	if _, _, region := language.Make(locale).Raw(); region.String() == "US" || region.String() == "CA" {
		pageSize = pdf.Letter
	}
	return &slipLayout{document: pdf.NewDocument(pageSize, title), pageSize: pageSize}
}

// drawSlip puts the amounts and the signature line first, so that paying out needs only one page.
func (l *slipLayout) drawSlip(slip slipContent) {
	l.slip, l.pageNumber = slip, 0
	l.startPage()
	l.drawSideBySide(l.drawBazaar, l.drawVendor)
	l.y += textLineHeight
	l.drawRule(fullColumn)
	l.drawDraftNotice()
	l.y += cellPadding
	l.drawSideBySide(l.drawAmounts, func() {
		l.drawCash()
		l.y += signatureHeight
	})
	l.drawRule(rightColumn)
	l.drawLine(rightColumn, captionStyle, slip.signatureLabel, 4)
	for _, table := range slip.tables {
		l.drawTable(table)
	}
	if len(slip.tables) == 0 {
		l.drawLine(fullColumn, secondaryStyle, slip.emptyText, headingHeight)
	}
}

func (l *slipLayout) startPage() {
	l.document.AddPage()
	l.pageNumber++
	l.y = l.pageSize.Height - footerOffset
	l.drawText(footerColumn, captionStyle, l.slip.vendorLabel+" · "+l.slip.bazaarName)
	l.drawText(pageNumberColumn, captionStyle, l.slip.formatPageNumber(l.pageNumber))
	l.y = topMargin
}

// drawSideBySide starts both functions at the same height, and continues below the longer part.
func (l *slipLayout) drawSideBySide(drawLeft, drawRight func()) {
	top := l.y
	drawLeft()
	leftBottom := l.y
	l.y = top
	drawRight()
	l.y = max(l.y, leftBottom)
}

func (l *slipLayout) drawBazaar() {
	l.drawTitle(bazaarColumn, l.slip.title, l.slip.bazaarName)
	l.drawLine(bazaarColumn, secondaryStyle, l.slip.dates, textLineHeight)
}

func (l *slipLayout) drawVendor() {
	l.drawTitle(vendorColumn, l.slip.vendorLabel, l.slip.vendorName)
}

func (l *slipLayout) drawTitle(target column, title, name string) {
	const maxNameLineCount = 4
	l.drawLine(target, titleStyle, title, 8)
	l.y += cellPadding
	for _, line := range pdf.WrapText(name, bodyStyle, target.width, maxNameLineCount) {
		l.drawLine(target, bodyStyle, line, textLineHeight)
	}
}

func (l *slipLayout) drawDraftNotice() {
	if l.slip.draftNotice != "" {
		l.drawTintedRow(fullColumn, func() { l.drawText(noticeColumn, headingStyle, l.slip.draftNotice) })
	}
}

func (l *slipLayout) drawAmounts() {
	for _, row := range l.slip.amounts {
		if row.isTotal {
			l.drawTintedRow(leftColumn, func() { l.drawAmount(row, totalStyle) })
		} else {
			l.y += amountRowHeight
			l.drawAmount(row, bodyStyle)
		}
	}
}

func (l *slipLayout) drawAmount(row amountRow, style pdf.Style) {
	l.drawText(amountLabelColumn, style, row.label)
	l.drawText(amountColumn, style, row.amount)
}

func (l *slipLayout) drawCash() {
	entries := l.slip.cash
	if len(entries) == 0 {
		return
	}
	l.drawLine(rightColumn, captionStyle, l.slip.cashHeading, amountRowHeight)
	rowCount := (len(entries) + 1) / 2
	for index := range rowCount {
		l.drawLine(cashColumns[0], cellStyle, entries[index], tableRowHeight)
		if index+rowCount < len(entries) {
			l.drawText(cashColumns[1], cellStyle, entries[index+rowCount])
		}
	}
}

// drawTable repeats the header on each page, and keeps the last row on the page of the total.
func (l *slipLayout) drawTable(table slipTable) {
	if !l.hasRemainingHeight(headingHeight + 4*tableRowHeight) {
		l.startPage()
	}
	l.drawTableHeader(table)
	for _, row := range table.rows {
		if !l.hasRemainingHeight(2 * tableRowHeight) {
			l.startPage()
			l.drawTableHeader(table)
		}
		l.drawTableRow(row, cellStyle)
	}
	l.y += cellPadding
	l.drawRule(fullColumn)
	l.drawTableRow(table.total, boldCellStyle)
}

func (l *slipLayout) drawTableHeader(table slipTable) {
	l.drawLine(fullColumn, headingStyle, table.heading, headingHeight-cellPadding)
	l.y += 1
	l.drawTableRow(table.header, captionStyle)
	l.y += 1.8
	l.drawRule(fullColumn)
}

func (l *slipLayout) drawTableRow(row tableRow, style pdf.Style) {
	l.y += tableRowHeight
	for index, cell := range row {
		l.drawText(tableColumns[index], style, cell)
	}
}

func (l *slipLayout) hasRemainingHeight(height float64) bool {
	return l.y+height <= l.pageSize.Height-bottomMargin
}

func (l *slipLayout) drawTintedRow(target column, drawContent func()) {
	const baselineOffset = 6.3
	top := l.y + 3
	l.document.FillRectangles(tintGray, pdf.Rectangle{X: l.getX(target), Y: top, Width: target.width, Height: totalRowHeight})
	l.y = top + baselineOffset
	drawContent()
	l.y = top + totalRowHeight
}

func (l *slipLayout) drawRule(target column) {
	l.document.FillRectangles(ruleGray, pdf.Rectangle{X: l.getX(target), Y: l.y, Width: target.width, Height: ruleThickness})
}

func (l *slipLayout) drawLine(target column, style pdf.Style, value string, lineHeight float64) {
	l.y += lineHeight
	l.drawText(target, style, value)
}

func (l *slipLayout) drawText(target column, style pdf.Style, value string) {
	if value != "" {
		l.document.DrawText(pdf.Text{
			Value: value, X: l.getX(target), Y: l.y, Width: target.width, Style: style, Alignment: target.alignment,
		})
	}
}

func (l *slipLayout) getX(target column) float64 {
	return (l.pageSize.Width-contentWidth)/2 + target.offset
}
