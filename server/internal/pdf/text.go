package pdf

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// MillimetersPerPoint converts a font size to millimeters.
const MillimetersPerPoint = 25.4 / 72

const (
	ellipsis = "…"
	// widthTolerance keeps text that was sized to fit exactly from being cut by a rounding error.
	widthTolerance = 1e-6
)

// Alignment positions text horizontally within its width.
type Alignment int

// The alignments of a Text.
const (
	AlignLeft Alignment = iota
	AlignCenter
	AlignRight
)

// Style is a font. Size is in points.
type Style struct {
	Size   float64
	IsBold bool
	Gray   Gray
}

// Text is one line. It lies between X and X+Width, and Y is its baseline.
type Text struct {
	Value     string
	X, Y      float64
	Width     float64
	Style     Style
	Alignment Alignment
}

// MeasureText returns the width of value in millimeters.
func MeasureText(value string, style Style) float64 {
	widths := style.getGlyphWidths()
	total := 0.0
	for _, character := range sanitizeText(value, style) {
		total += widths[character]
	}
	return total * style.Size * MillimetersPerPoint
}

// FitText returns value as DrawText prints it: sanitized, and cut with an ellipsis if it exceeds width.
func FitText(value string, style Style, width float64) string {
	value = sanitizeText(value, style)
	if findOverflowIndex(value, style, width) == len(value) {
		return value
	}
	overflowIndex := findOverflowIndex(value, style, width-MeasureText(ellipsis, style))
	return strings.TrimSpace(value[:overflowIndex]) + ellipsis
}

// WrapText breaks value into at most maxLineCount lines of the given width, at spaces where possible.
// The last line is cut with an ellipsis if text remains.
func WrapText(value string, style Style, width float64, maxLineCount int) []string {
	remainder := sanitizeText(value, style)
	var lines []string
	for len(lines) < maxLineCount-1 {
		breakIndex := findOverflowIndex(remainder, style, width)
		if breakIndex == len(remainder) {
			break
		}
		if spaceIndex := strings.LastIndexByte(remainder[:breakIndex+1], ' '); spaceIndex > 0 {
			breakIndex = spaceIndex
		}
		lines = append(lines, remainder[:breakIndex])
		remainder = strings.TrimSpace(remainder[breakIndex:])
	}
	return append(lines, FitText(remainder, style, width))
}

// findOverflowIndex returns the byte index of the first character past width, or len(value).
func findOverflowIndex(value string, style Style, width float64) int {
	widths := style.getGlyphWidths()
	remainingWidth := width + widthTolerance
	for index, character := range value {
		remainingWidth -= widths[character] * style.Size * MillimetersPerPoint
		if remainingWidth < 0 {
			return index
		}
	}
	return len(value)
}

// sanitizeText returns value in NFC with only characters of the font. A missing letter or digit becomes "?",
// and any other missing character, such as an emoji, is dropped.
func sanitizeText(value string, style Style) string {
	widths := style.getGlyphWidths()
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		_, hasGlyph := widths[character]
		switch {
		case unicode.IsSpace(character):
			return ' '
		case hasGlyph && unicode.IsGraphic(character):
			return character
		case unicode.IsLetter(character) || unicode.IsNumber(character):
			return '?'
		default:
			return -1
		}
	}, norm.NFC.String(value)))
}

func (s Style) getGlyphWidths() glyphWidths {
	if s.IsBold {
		return getBoldWidths()
	}
	return getRegularWidths()
}
