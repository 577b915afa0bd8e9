package pdf

import (
	_ "embed"
	"fmt"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

// Inter is licensed under the SIL Open Font License 1.1; see fonts/OFL.txt.
var (
	// RegularFont is the TrueType file of Inter Regular. Callers must not modify it.
	//go:embed fonts/Inter-Regular.ttf
	RegularFont []byte
	// BoldFont is the TrueType file of Inter Bold. Callers must not modify it.
	//go:embed fonts/Inter-Bold.ttf
	BoldFont []byte
)

// maxCodePoint is the highest character that fpdf accepts. It panics on a higher one.
const maxCodePoint = 0xFFFF

// glyphWidths maps each character of a font to its advance width in em.
type glyphWidths map[rune]float64

var (
	getRegularWidths = sync.OnceValue(func() glyphWidths { return mustReadGlyphWidths(RegularFont) })
	getBoldWidths    = sync.OnceValue(func() glyphWidths { return mustReadGlyphWidths(BoldFont) })
)

func mustReadGlyphWidths(fontFile []byte) glyphWidths {
	parsedFont, err := sfnt.Parse(fontFile)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	unitsPerEm := fixed.Int26_6(parsedFont.UnitsPerEm())
	widths := glyphWidths{}
	var buffer sfnt.Buffer
	for character := ' '; character <= maxCodePoint; character++ {
		glyphIndex, err := parsedFont.GlyphIndex(&buffer, character)
		if err != nil || glyphIndex == 0 {
			continue
		}
		if advance, err := parsedFont.GlyphAdvance(&buffer, glyphIndex, unitsPerEm, font.HintingNone); err == nil {
			widths[character] = float64(advance) / float64(unitsPerEm)
		}
	}
	return widths
}
