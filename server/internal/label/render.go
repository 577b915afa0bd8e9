package label

import (
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/pdf"
)

const (
	cutLineWidth          = 0.1
	cutLineGray  pdf.Gray = 150
)

func renderSheets(bazaar dbgen.Bazaar, layout Layout, items []labelItem, request Request) ([]byte, error) {
	title := i18n.NewTranslator(bazaar.Locale).Translate("label.documentTitle", i18n.Values{"BazaarName": bazaar.Name})
	document := pdf.NewDocument(layout.Paper.PageSize, title)
	composer := newComposer(bazaar, layout)
	for index, item := range items {
		positionIndex := request.StartIndex + index
		if index == 0 || positionIndex%layout.countPositions() == 0 {
			document.AddPage()
		}
		drawing, err := composer.composeLabel(item)
		if err != nil {
			return nil, err
		}
		area := layout.locateLabel(positionIndex)
		area.X += request.OffsetX
		area.Y += request.OffsetY
		drawLabel(document, drawing, area)
		if request.ShowCutLines {
			drawCutLines(document, area)
		}
	}
	return document.EncodeBytes()
}

func drawLabel(document *pdf.Document, drawing Drawing, area pdf.Rectangle) {
	bars := make([]pdf.Rectangle, len(drawing.Bars))
	for index, bar := range drawing.Bars {
		bars[index] = pdf.Rectangle{X: area.X + bar.X, Y: area.Y + bar.Y, Width: bar.Width, Height: bar.Height}
	}
	document.FillRectangles(0, bars...)
	for _, text := range drawing.Texts {
		text.X += area.X
		text.Y += area.Y
		document.DrawText(text)
	}
}

func drawCutLines(document *pdf.Document, area pdf.Rectangle) {
	left, top := area.X-cutLineWidth/2, area.Y-cutLineWidth/2
	document.FillRectangles(cutLineGray,
		pdf.Rectangle{X: left, Y: top, Width: area.Width, Height: cutLineWidth},
		pdf.Rectangle{X: left, Y: top + area.Height, Width: area.Width, Height: cutLineWidth},
		pdf.Rectangle{X: left, Y: top, Width: cutLineWidth, Height: area.Height},
		pdf.Rectangle{X: left + area.Width, Y: top, Width: cutLineWidth, Height: area.Height},
	)
}
