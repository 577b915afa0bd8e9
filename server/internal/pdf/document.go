// Package pdf draws documents in the font Inter. All lengths are millimeters from the page's top left corner.
package pdf

import (
	"bytes"
	"fmt"

	"codeberg.org/go-pdf/fpdf"
)

const fontFamily = "Inter"

// PageSize is the size of a portrait page.
type PageSize struct {
	Width, Height float64
}

// The supported paper sizes.
var (
	A4     = PageSize{Width: 210, Height: 297}
	Letter = PageSize{Width: 215.9, Height: 279.4}
)

// Gray is a gray level from 0 (black) to 255 (white).
type Gray uint8

// Rectangle is an area whose top left corner is X, Y.
type Rectangle struct {
	X, Y, Width, Height float64
}

// Document is a PDF under construction. It never starts a page by itself.
type Document struct {
	fpdf         *fpdf.Fpdf
	currentStyle Style
}

// NewDocument returns a Document without pages.
func NewDocument(pageSize PageSize, title string) *Document {
	document := fpdf.NewCustom(&fpdf.InitType{
		UnitStr: fpdf.UnitMillimeter,
		Size:    fpdf.SizeType{Wd: pageSize.Width, Ht: pageSize.Height},
	})
	document.SetAutoPageBreak(false, 0)
	// Subsetting writes to the font's bytes, so each document needs a copy.
	document.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(RegularFont))
	document.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(BoldFont))
	document.SetTitle(sanitizeText(title, Style{}), true)
	document.SetCreator("Tagtill", true)
	return &Document{fpdf: document}
}

// AddPage starts a new page.
func (d *Document) AddPage() {
	d.fpdf.AddPage()
}

// DrawText draws one line of any text, as FitText returns it for text.Width.
func (d *Document) DrawText(text Text) {
	value := FitText(text.Value, text.Style, text.Width)
	x := text.X
	switch text.Alignment {
	case AlignLeft:
	case AlignCenter:
		x += (text.Width - MeasureText(value, text.Style)) / 2
	case AlignRight:
		x += text.Width - MeasureText(value, text.Style)
	}
	d.setStyle(text.Style)
	d.fpdf.Text(x, text.Y, value)
}

// setStyle skips an unchanged style: fpdf adds a command on every SetFont, and keeps all pages in memory.
func (d *Document) setStyle(style Style) {
	if style == d.currentStyle {
		return
	}
	d.currentStyle = style
	fontStyle := ""
	if style.IsBold {
		fontStyle = "B"
	}
	d.fpdf.SetFont(fontFamily, fontStyle, style.Size)
	d.fpdf.SetTextColor(int(style.Gray), int(style.Gray), int(style.Gray))
}

// FillRectangles fills rectangles with one gray level. A rule is a thin rectangle.
func (d *Document) FillRectangles(gray Gray, rectangles ...Rectangle) {
	d.fpdf.SetFillColor(int(gray), int(gray), int(gray))
	for _, rectangle := range rectangles {
		d.fpdf.Rect(rectangle.X, rectangle.Y, rectangle.Width, rectangle.Height, "F")
	}
}

// EncodeBytes finishes the document and returns its content.
func (d *Document) EncodeBytes() ([]byte, error) {
	var output bytes.Buffer
	if err := d.fpdf.Output(&output); err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return output.Bytes(), nil
}
