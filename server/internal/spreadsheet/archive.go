package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"regexp"

	"golang.org/x/net/html/charset"
)

const zipSignature = "PK\x03\x04"

// excelize limits only the unpacked size. It holds a whole row, a whole shared string and every
// index part in memory, at up to 40 times the size of their XML, so these have limits of their own.
const (
	maxPartCount         = 1000
	maxIndexPartBytes    = 256 << 10
	maxRowXMLBytes       = 512 << 10
	maxSharedStringCount = 500_000
	maxXMLDepth          = 32
)

var (
	indexPartPattern = regexp.MustCompile(`(?i)^(\[content_types\]\.xml|_rels.\.rels|xl.(_rels.)?workbook\d*\.xml(\.rels)?)$`)
	cellPartPattern  = regexp.MustCompile(`(?i)^xl.(sharedstrings|worksheets.[^/\\]+)\.xml$`)
)

// extractCellParts checks the limits of an XLSX archive, and returns an archive with only the parts
// that hold cell values. Without styles, excelize returns a number's value instead of its display,
// which can be rounded or grouped.
func extractCellParts(content []byte) ([]byte, error) {
	source, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newWorkbookError(err)
	}
	if err := checkDirectory(source.File); err != nil {
		return nil, err
	}
	var output bytes.Buffer
	target := zip.NewWriter(&output)
	for _, part := range source.File {
		if cellPartPattern.MatchString(part.Name) {
			if err := checkCellPart(part); err != nil {
				return nil, err
			}
		} else if !indexPartPattern.MatchString(part.Name) {
			continue
		}
		if err := target.Copy(part); err != nil {
			return nil, newWorkbookError(err)
		}
	}
	if err := target.Close(); err != nil {
		return nil, newWorkbookError(err)
	}
	return output.Bytes(), nil
}

// checkDirectory relies on archive/zip, which refuses a part that is larger than its declared size.
func checkDirectory(parts []*zip.File) error {
	if len(parts) > maxPartCount {
		return newFileTooLargeError("workbook must have at most %d parts, received %d", maxPartCount, len(parts))
	}
	remainingBytes := uint64(MaxUnpackedBytes)
	hasCells := false
	for _, part := range parts {
		if part.UncompressedSize64 > remainingBytes {
			return newFileTooLargeError("workbook must unpack to at most %d bytes", MaxUnpackedBytes)
		}
		if part.UncompressedSize64 > maxIndexPartBytes && indexPartPattern.MatchString(part.Name) {
			return newFileTooLargeError("%s must have at most %d bytes", part.Name, maxIndexPartBytes)
		}
		remainingBytes -= part.UncompressedSize64
		hasCells = hasCells || cellPartPattern.MatchString(part.Name)
	}
	if !hasCells {
		return newWorkbookError(errors.New("archive has no worksheet"))
	}
	return nil
}

// checkCellPart also refuses malformed XML, which excelize would read as the end of the sheet.
func checkCellPart(part *zip.File) error {
	content, err := part.Open()
	if err != nil {
		return newWorkbookError(err)
	}
	defer content.Close()

	input := &io.LimitedReader{R: content}
	decoder := xml.NewDecoder(input)
	decoder.CharsetReader = charset.NewReaderLabel
	var counter elementCounter
	for {
		// The tokens of one row or shared string share one byte limit.
		isOutsideRecord := counter.recordDepth == 0
		if isOutsideRecord {
			input.N = maxRowBytes
		}
		token, err := decoder.Token()
		switch {
		case input.N == 0:
			return newFileTooLargeError("%s must have at most %d bytes in a row and %d in a text",
				part.Name, maxRowXMLBytes, maxRowBytes)
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return newWorkbookError(err)
		}
		switch element := token.(type) {
		case xml.StartElement:
			if isOutsideRecord && element.Name.Local == "row" {
				input.N = maxRowXMLBytes
			}
			counter.openElement(element.Name.Local)
		case xml.EndElement:
			counter.closeElement()
		}
		if err := counter.checkLimits(part.Name); err != nil {
			return err
		}
	}
}

// elementCounter measures the XML of a sheet or of the shared strings.
type elementCounter struct {
	depth int
	// recordDepth is the depth of the open row or shared string, or 0.
	recordDepth       int
	rowValueCount     int
	filledRowCount    int
	sharedStringCount int
}

func (c *elementCounter) openElement(name string) {
	c.depth++
	switch {
	case name == "row" && c.recordDepth == 0:
		c.recordDepth, c.rowValueCount = c.depth, 0
	case name == "si" && c.recordDepth == 0:
		c.recordDepth = c.depth
	// excelize adds a cell outside any row to the previous row.
	case name == "v" || name == "is" || name == "c" && c.recordDepth == 0:
		if c.rowValueCount++; c.rowValueCount == 1 {
			c.filledRowCount++
		}
	}
	if name == "si" {
		c.sharedStringCount++
	}
}

func (c *elementCounter) closeElement() {
	if c.depth == c.recordDepth {
		c.recordDepth = 0
	}
	c.depth--
}

func (c *elementCounter) checkLimits(partName string) error {
	switch {
	case c.filledRowCount > maxHeaderRowNumber+MaxRowCount:
		return newTooManyRowsError()
	case c.rowValueCount > maxColumnCount:
		return newFileTooLargeError("%s must have at most %d values in a row", partName, maxColumnCount)
	case c.sharedStringCount > maxSharedStringCount:
		return newFileTooLargeError("%s must have at most %d texts", partName, maxSharedStringCount)
	case c.depth > maxXMLDepth:
		return newFileTooLargeError("%s must nest at most %d elements", partName, maxXMLDepth)
	default:
		return nil
	}
}
