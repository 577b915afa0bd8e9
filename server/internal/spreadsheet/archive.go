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
	// recordDepth is the depth of the open row or shared string, whose tokens share one byte limit.
	var depth, recordDepth, valueCount, sharedStringCount int
	for {
		if recordDepth == 0 {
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
			depth++
			switch name := element.Name.Local; {
			case name == "row" && recordDepth == 0:
				recordDepth, valueCount, input.N = depth, 0, maxRowXMLBytes
			case name == "si" && recordDepth == 0:
				recordDepth = depth
				sharedStringCount++
			case name == "v" || name == "is" || name == "c" && recordDepth == 0:
				valueCount++
			}
		case xml.EndElement:
			if depth == recordDepth {
				recordDepth = 0
			}
			depth--
		}
		if depth > maxXMLDepth || valueCount > maxColumnCount || sharedStringCount > maxSharedStringCount {
			return newFileTooLargeError("%s must have at most %d values in a row, %d texts and %d levels",
				part.Name, maxColumnCount, maxSharedStringCount, maxXMLDepth)
		}
	}
}
