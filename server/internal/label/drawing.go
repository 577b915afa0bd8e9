package label

import (
	"fmt"
	"image/color"
	"strconv"
	"strings"

	"github.com/boombuler/barcode/code128"

	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/money"
	"tagtill/server/internal/pdf"
)

// The vertical metrics of Inter, in em.
const (
	ascent     = 0.78
	descent    = 0.22
	lineHeight = 1.15
)

// textGap is the blank space between two texts in a line, in millimeters.
const textGap = 1.5

// Drawing is the content of one label, in millimeters from its top left corner. Every text is left-aligned.
type Drawing struct {
	Code  string
	Texts []pdf.Text
	Bars  []pdf.Rectangle
}

// dimensions holds lengths in millimeters and font sizes in points.
type dimensions struct {
	// moduleWidth is a whole number of dots at 300 and 600 dpi.
	moduleWidth, padding, rowGap                         float64
	headlineSize, bodySize, wrappedBodySize, captionSize float64
}

var dimensionsByColumnCount = map[int]dimensions{
	3: {moduleWidth: 0.423, padding: 3, rowGap: 1, headlineSize: 16, bodySize: 9.5, wrappedBodySize: 8, captionSize: 7.5},
	4: {moduleWidth: 0.339, padding: 2.2, rowGap: 0.5, headlineSize: 11, bodySize: 7, wrappedBodySize: 5.8, captionSize: 5.8},
}

// composer lays out the labels of one bazaar on one layout.
type composer struct {
	dimensions
	area       pdf.Rectangle
	bazaarName string
	sizePrefix string
	formatter  money.Formatter
}

func newComposer(bazaar dbgen.Bazaar, layout Layout) composer {
	dimensions := dimensionsByColumnCount[layout.ColumnCount]
	return composer{
		dimensions: dimensions,
		area:       layout.getContentArea(dimensions.padding),
		bazaarName: bazaar.Name,
		sizePrefix: i18n.NewTranslator(bazaar.Locale).Translate("label.sizePrefix", nil),
		formatter:  money.NewFormatter(bazaar.Locale, bazaar.Currency),
	}
}

// composeLabel gives the bars all the height that the texts leave. Nothing is drawn beside them, so
// the quiet zones are the rest of the label's width.
func (c composer) composeLabel(item labelItem) (Drawing, error) {
	drawing := Drawing{Code: item.Code}
	headlineBottom := c.addHeadline(&drawing, item)
	bodyBottom := c.addBody(&drawing, item, headlineBottom)
	captionTop := c.addCaption(&drawing)
	err := c.addBars(&drawing, bodyBottom+c.rowGap, captionTop-c.rowGap)
	return drawing, err
}

// addHeadline adds "42 / 17" and the price, and returns their baseline. It shrinks them instead of cutting them.
func (c composer) addHeadline(drawing *Drawing, item labelItem) float64 {
	vendorNumber, itemNo, _ := catalog.ParseCode(item.Code)
	vendorText, itemText := strconv.Itoa(vendorNumber), "/ "+strconv.Itoa(itemNo)
	priceText := c.formatter.FormatAmount(item.PriceCents)

	style := pdf.Style{Size: c.headlineSize, IsBold: true}
	baseline := c.area.Y + ascent*getEm(style)
	style.Size *= min(1, (c.area.Width-2*textGap)/pdf.MeasureText(vendorText+itemText+priceText, style))
	vendorWidth := drawing.addText(vendorText, style, c.area.X, baseline, c.area.Width)
	drawing.addText(itemText, pdf.Style{Size: style.Size}, c.area.X+vendorWidth+getEm(style)/5, baseline, c.area.Width)
	c.addRightAlignedText(drawing, priceText, style, baseline)
	return baseline
}

// addBody adds the description in one or two lines, and the size at the end of the last. It returns their bottom.
func (c composer) addBody(drawing *Drawing, item labelItem, top float64) float64 {
	style, sizeStyle := pdf.Style{Size: c.bodySize}, pdf.Style{Size: c.bodySize, IsBold: true}
	sizeText, lastLineWidth := "", c.area.Width
	if item.Size != "" {
		sizeText = c.sizePrefix + " " + item.Size
		if pdf.MeasureText(sizeText, sizeStyle) > c.area.Width/2 {
			sizeText = pdf.FitText(item.Size, sizeStyle, c.area.Width*2/3)
		}
		lastLineWidth -= pdf.MeasureText(sizeText, sizeStyle) + textGap
	}

	baseline := top + c.rowGap + lineHeight*getEm(style)
	lastLine := item.Description
	if pdf.MeasureText(item.Description, style) > lastLineWidth {
		style.Size = c.wrappedBodySize
	}
	if pdf.MeasureText(item.Description, style) > lastLineWidth {
		lines := append(pdf.WrapText(item.Description, style, c.area.Width, 2), "")
		baseline = top + c.rowGap/2 + lineHeight*getEm(style)
		drawing.addText(lines[0], style, c.area.X, baseline, c.area.Width)
		lastLine = lines[1]
		baseline += lineHeight * getEm(style)
	}
	drawing.addText(lastLine, style, c.area.X, baseline, lastLineWidth)
	c.addRightAlignedText(drawing, sizeText, sizeStyle, baseline)
	return baseline + descent*getEm(sizeStyle)
}

// addCaption adds the bazaar's name and the code in digits, and returns their top.
func (c composer) addCaption(drawing *Drawing) float64 {
	style := pdf.Style{Size: c.captionSize}
	baseline := c.area.Y + c.area.Height - descent*getEm(style)
	codeWidth := c.addRightAlignedText(drawing, drawing.Code, style, baseline)
	nameWidth := c.area.Width - codeWidth - 2*textGap
	drawing.addText(shortenName(c.bazaarName, style, nameWidth), style, c.area.X, baseline, nameWidth)
	return baseline - ascent*getEm(style)
}

// shortenName cuts a bazaar's name before its last word, which usually tells the seasons apart.
func shortenName(name string, style pdf.Style, width float64) string {
	spaceIndex := strings.LastIndexByte(name, ' ')
	if spaceIndex < 0 || pdf.MeasureText(name, style) <= width {
		return name
	}
	lastWordWidth := pdf.MeasureText(name[spaceIndex:], style) + getEm(style)/2
	if lastWordWidth > width/2 {
		return name
	}
	return pdf.FitText(name[:spaceIndex], style, width-lastWordWidth) + name[spaceIndex:]
}

func (c composer) addBars(drawing *Drawing, top, bottom float64) error {
	symbol, err := code128.Encode(drawing.Code)
	if err != nil {
		return fmt.Errorf("encode code %q: %w", drawing.Code, err)
	}
	moduleCount := symbol.Bounds().Dx()
	left := c.area.X + (c.area.Width-float64(moduleCount)*c.moduleWidth)/2
	for index := range moduleCount {
		if symbol.At(index, 0) != color.Black {
			continue
		}
		if index == 0 || symbol.At(index-1, 0) != color.Black {
			drawing.Bars = append(drawing.Bars, pdf.Rectangle{X: left + float64(index)*c.moduleWidth, Y: top, Height: bottom - top})
		}
		drawing.Bars[len(drawing.Bars)-1].Width += c.moduleWidth
	}
	return nil
}

func (c composer) addRightAlignedText(drawing *Drawing, value string, style pdf.Style, baseline float64) float64 {
	width := pdf.MeasureText(value, style)
	return drawing.addText(value, style, c.area.X+c.area.Width-width, baseline, width)
}

// addText returns the width of the added text.
func (d *Drawing) addText(value string, style pdf.Style, x, baseline, maxWidth float64) float64 {
	value = pdf.FitText(value, style, maxWidth)
	width := pdf.MeasureText(value, style)
	if value != "" {
		d.Texts = append(d.Texts, pdf.Text{Value: value, X: x, Y: baseline, Width: width, Style: style})
	}
	return width
}

// getEm returns the font size in millimeters.
func getEm(style pdf.Style) float64 {
	return style.Size * pdf.MillimetersPerPoint
}
