package label

import (
	"slices"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/pdf"
)

// unprintableMargin is the distance from the paper's edge that office printers leave blank.
const unprintableMargin = 5

// Paper is a named page size.
type Paper struct {
	Name string
	pdf.PageSize
}

// Layout is the geometry of a label sheet in millimeters.
type Layout struct {
	ID                    string
	Paper                 Paper
	ColumnCount, RowCount int
	Width, Height         float64
	Left, Top             float64
	PitchX, PitchY        float64
	// IsDefault marks the default among the layouts with the same grid.
	IsDefault bool
}

var (
	a4     = Paper{"A4", pdf.A4}
	letter = Paper{"Letter", pdf.Letter}
)

// The measurements are those of the product templates of gLabels (https://github.com/jimevins/glabels-qt).
var layouts = []Layout{
	{"a4-70x36", a4, 3, 8, 70, 36, 0, 4.5, 70, 36, true},
	{"a4-70x37", a4, 3, 8, 70, 37, 0, 0.5, 70, 37, false},
	{"a4-63x34", a4, 3, 8, 63.5, 33.9, 7.21, 12.9, 66.04, 33.9, false},
	{"a4-48x25", a4, 4, 10, 48.5, 25.4, 8, 21.5, 48.5, 25.4, true},
	{"a4-52x30", a4, 4, 10, 52.5, 29.7, 0, 0, 52.5, 29.7, false},
	{"letter-51x25", letter, 4, 10, 50.8, 25.4, 6.35, 12.7, 50.8, 25.4, false},
}

// ListLayouts returns all layouts.
func ListLayouts() []Layout {
	return slices.Clone(layouts)
}

func findLayout(layoutID string) (Layout, error) {
	index := slices.IndexFunc(layouts, func(layout Layout) bool { return layout.ID == layoutID })
	if index < 0 {
		return Layout{}, apperror.Invalid("layoutId", apperror.FieldNotFound, "layoutId %q does not exist", layoutID)
	}
	return layouts[index], nil
}

// countPositions returns the number of labels on one sheet.
func (l Layout) countPositions() int {
	return l.ColumnCount * l.RowCount
}

func (l Layout) countPages(startIndex, labelCount int) int {
	if labelCount == 0 {
		return 0
	}
	return (startIndex+labelCount-1)/l.countPositions() + 1
}

// locateLabel returns a label's area on its page. positionIndex counts row by row, across pages.
func (l Layout) locateLabel(positionIndex int) pdf.Rectangle {
	indexOnPage := positionIndex % l.countPositions()
	return pdf.Rectangle{
		X:      l.Left + float64(indexOnPage%l.ColumnCount)*l.PitchX,
		Y:      l.Top + float64(indexOnPage/l.ColumnCount)*l.PitchY,
		Width:  l.Width,
		Height: l.Height,
	}
}

// getContentArea returns the part of a label that is printable in every position of the sheet.
func (l Layout) getContentArea(minPadding float64) pdf.Rectangle {
	paddingX := max(minPadding, unprintableMargin-l.Left)
	paddingY := max(minPadding, unprintableMargin-l.Top)
	return pdf.Rectangle{X: paddingX, Y: paddingY, Width: l.Width - 2*paddingX, Height: l.Height - 2*paddingY}
}
