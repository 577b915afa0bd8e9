package label

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/pdf"
	"tagtill/server/internal/pdf/pdftest"
)

const (
	tolerance            = 0.001
	minBarHeight         = 8.0
	quietZoneModuleCount = 10
)

var (
	englishBazaar = dbgen.Bazaar{Name: "Spring Kids Sale", Locale: "en-GB", Currency: "EUR"}
	swissBazaar   = dbgen.Bazaar{Name: strings.Repeat("W", 100), Locale: "de-CH", Currency: "CHF"}
	typicalItem   = labelItem{Code: "0042017", Description: "Rain jacket, yellow", Size: "104", PriceCents: 450}
	widestItem    = labelItem{Code: "9999999", Description: strings.Repeat("W", 60), Size: strings.Repeat("W", 20), PriceCents: 999_990}
)

func buildItems(itemCount int) []labelItem {
	random := rand.New(rand.NewPCG(1, uint64(itemCount)))
	items := []labelItem{typicalItem, {Code: "0001001", Description: "Hat", PriceCents: 10}, widestItem}
	for len(items) < itemCount {
		item := typicalItem
		item.Code = fmt.Sprintf("%04d%03d", 1+random.IntN(9999), 1+random.IntN(999))
		items = append(items, item)
	}
	return items
}

func renderDocument(t *testing.T, layoutID string, items []labelItem, request Request) []byte {
	t.Helper()
	layout, err := findLayout(layoutID)
	require.NoError(t, err)
	document, err := renderSheets(englishBazaar, layout, items, request)
	require.NoError(t, err)
	return document
}

func composeDrawing(t *testing.T, bazaar dbgen.Bazaar, layout Layout, item labelItem) Drawing {
	t.Helper()
	drawing, err := newComposer(bazaar, layout).composeLabel(item)
	require.NoError(t, err)
	return drawing
}

func listValues(drawing Drawing) []string {
	var values []string
	for _, text := range drawing.Texts {
		values = append(values, text.Value)
	}
	return values
}

// listBoxes returns the box of the barcode with its quiet zones, and the box of each text.
func listBoxes(drawing Drawing, layout Layout) []pdf.Rectangle {
	quietZoneWidth := quietZoneModuleCount * dimensionsByColumnCount[layout.ColumnCount].moduleWidth
	firstBar, lastBar := drawing.Bars[0], drawing.Bars[len(drawing.Bars)-1]
	boxes := []pdf.Rectangle{{
		X: firstBar.X - quietZoneWidth, Y: firstBar.Y,
		Width: lastBar.X + lastBar.Width - firstBar.X + 2*quietZoneWidth, Height: firstBar.Height,
	}}
	for _, text := range drawing.Texts {
		height := ascent * getEm(text.Style)
		boxes = append(boxes, pdf.Rectangle{X: text.X, Y: text.Y - height, Width: text.Width, Height: height})
	}
	return boxes
}

func isOverlapping(a, b pdf.Rectangle) bool {
	return a.X < b.X+b.Width && b.X < a.X+a.Width && a.Y < b.Y+b.Height && b.Y < a.Y+a.Height
}

func isInside(inner, outer pdf.Rectangle) bool {
	return inner.X > outer.X-tolerance && inner.X+inner.Width < outer.X+outer.Width+tolerance &&
		inner.Y > outer.Y-tolerance && inner.Y+inner.Height < outer.Y+outer.Height+tolerance
}

func runForEachLayout(t *testing.T, run func(t *testing.T, layout Layout)) {
	t.Helper()
	for _, layout := range layouts {
		t.Run(layout.ID, func(t *testing.T) {
			t.Parallel()
			run(t, layout)
		})
	}
}

func TestEveryLabelOfSheetDecodesToItsCode(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		items := buildItems(layout.countPositions())
		var expected []string
		for _, item := range items {
			expected = append(expected, item.Code)
		}

		actual := pdftest.DecodeBarcodes(t, renderDocument(t, layout.ID, items, Request{ShowCutLines: true}))

		assert.ElementsMatch(t, expected, actual)
	})
}

func TestNothingOverlapsTextOrQuietZone(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		boxes := listBoxes(composeDrawing(t, swissBazaar, layout, widestItem), layout)
		for index, box := range boxes {
			for _, otherBox := range boxes[:index] {
				assert.False(t, isOverlapping(box, otherBox), "%v overlaps %v", box, otherBox)
			}
		}
	})
}

func TestContentStaysOnItsLabel(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		for _, box := range listBoxes(composeDrawing(t, swissBazaar, layout, widestItem), layout) {
			assert.True(t, isInside(box, pdf.Rectangle{X: 2, Y: 2, Width: layout.Width - 4, Height: layout.Height - 4}), box)
		}
	})
}

func TestContentKeepsFiveMillimetersFromPaperEdge(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		printableArea := pdf.Rectangle{X: 5, Y: 5, Width: layout.Paper.Width - 10, Height: layout.Paper.Height - 10}
		for _, area := range []pdf.Rectangle{layout.locateLabel(0), layout.locateLabel(layout.countPositions() - 1)} {
			for _, box := range listBoxes(composeDrawing(t, swissBazaar, layout, widestItem), layout) {
				box.X, box.Y = area.X+box.X, area.Y+box.Y
				assert.True(t, isInside(box, printableArea), box)
			}
		}
	})
}

func TestBarsKeepMinimumHeightBesideLongestTexts(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		assert.GreaterOrEqual(t, composeDrawing(t, swissBazaar, layout, widestItem).Bars[0].Height, minBarHeight)
	})
}

func TestNumbersAndPriceAreNeverTruncated(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		actual := listValues(composeDrawing(t, swissBazaar, layout, widestItem))

		assert.Subset(t, actual, []string{"9999", "/ 999", "CHF 9'999.90", "9999999"})
	})
}

func TestLabelHasEveryField(t *testing.T) {
	runForEachLayout(t, func(t *testing.T, layout Layout) {
		actual := listValues(composeDrawing(t, englishBazaar, layout, typicalItem))

		assert.ElementsMatch(t, []string{"42", "/ 17", "€4.50", "Rain jacket, yellow", "Size 104", "Spring Kids Sale", "0042017"}, actual)
	})
}

func TestLongBazaarNameKeepsItsYear(t *testing.T) {
	bazaar := englishBazaar
	bazaar.Name = "Spring sale of the Sunshine Nursery parents 2027"

	actual := strings.Join(listValues(composeDrawing(t, bazaar, layouts[0], typicalItem)), "\n")

	assert.Regexp(t, "Spring sale.*… 2027", actual)
}

func TestDescriptionIsPrintedWithItsLetters(t *testing.T) {
	item := labelItem{Code: "0042017", Description: "Größe 98 Jäckchen Łódź 🧸", PriceCents: 450}

	actual := pdftest.ExtractPages(t, renderDocument(t, "a4-48x25", []labelItem{item}, Request{}))

	assert.Contains(t, actual[0], "Größe 98 Jäckchen Łódź\n")
}

func TestLabel25StartsSecondPage(t *testing.T) {
	assert.Len(t, pdftest.ExtractPages(t, renderDocument(t, "a4-70x36", buildItems(24), Request{})), 1)
	assert.Len(t, pdftest.ExtractPages(t, renderDocument(t, "a4-70x36", buildItems(25), Request{})), 2)
}

func TestLabel24IsInLastCornerOfSheet(t *testing.T) {
	layout, err := findLayout("a4-70x36")
	require.NoError(t, err)

	assert.Equal(t, pdf.Rectangle{X: 140, Y: 256.5, Width: 70, Height: 36}, layout.locateLabel(23))
}

func TestStartIndexSkipsUsedPositions(t *testing.T) {
	pages := pdftest.ExtractPages(t, renderDocument(t, "a4-70x36", buildItems(3), Request{StartIndex: 22}))

	require.Len(t, pages, 2)
	assert.Equal(t, []int{2, 1}, []int{strings.Count(pages[0], "€"), strings.Count(pages[1], "€")})
}

func TestOffsetMovesContentOnPage(t *testing.T) {
	items := []labelItem{typicalItem}
	x, y := pdftest.LocateWord(t, renderDocument(t, "a4-70x36", items, Request{}), "0042017")

	actualX, actualY := pdftest.LocateWord(t, renderDocument(t, "a4-70x36", items, Request{OffsetX: 1.5, OffsetY: -2}), "0042017")

	assert.InDeltaSlice(t, []float64{x + 1.5, y - 2}, []float64{actualX, actualY}, 0.01)
}
