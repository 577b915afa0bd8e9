package spreadsheet

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tagtill/server/internal/apperror"
)

const (
	// maxHeaderRowNumber allows rows with a title, instructions and an address above the header.
	maxHeaderRowNumber = 50
	maxTitleBytes      = 200
	maxColumnCount     = 256
)

// Column is a column to look for in a header. A title that matches several goes to the first.
type Column struct {
	// Name is the field's name in the API.
	Name string
	// TitlePatterns match a normalized title, the most specific pattern first. A normalized title
	// has only lowercase letters without accents, and no parenthesized part: "Größe (cm)" is "grosse".
	TitlePatterns []*regexp.Regexp
	IsRequired    bool
}

// CompileTitlePatterns returns patterns that each match a whole normalized title.
func CompileTitlePatterns(expressions ...string) []*regexp.Regexp {
	patterns := make([]*regexp.Regexp, len(expressions))
	for index, expression := range expressions {
		patterns[index] = regexp.MustCompile(`^(?:` + expression + `)$`)
	}
	return patterns
}

type header struct {
	rowNumber int
	titles    []string
	// matches has one entry per Column.
	matches []columnMatch
	// score ranks the candidates for the header. It is 0 if no title was recognized.
	score int
	// hasFixedWidth is set where no row may have more cells than the header.
	hasFixedWidth bool
}

// columnMatch holds the indexes of the titles that match a Column best.
type columnMatch []int

func (m columnMatch) getCell(cells []string) string {
	if len(m) == 0 || m[0] >= len(cells) {
		return ""
	}
	return strings.TrimSpace(cells[m[0]])
}

// findHeader returns the first of the top rows that names the most columns.
func findHeader(source records, columns []Column) (header, error) {
	var best header
	for record, err := range source {
		if err != nil {
			return header{}, err
		}
		if record.rowNumber > maxHeaderRowNumber {
			break
		}
		if candidate := matchHeader(record, columns); candidate.score > best.score {
			best = candidate
			best.titles = slices.Clone(record.cells)
		}
	}
	return best, nil
}

func matchHeader(record record, columns []Column) header {
	titles := make([]string, min(len(record.cells), maxColumnCount))
	for index := range titles {
		titles[index] = normalizeTitle(record.cells[index])
	}
	result := header{rowNumber: record.rowNumber, matches: make([]columnMatch, len(columns))}
	for columnIndex, column := range columns {
		result.matches[columnIndex] = matchColumn(titles, column)
		switch {
		case len(result.matches[columnIndex]) == 0:
		case column.IsRequired:
			result.score += len(columns)
		default:
			result.score++
		}
	}
	return result
}

// matchColumn clears the titles that it returns, so that a title names only one column.
func matchColumn(normalizedTitles []string, column Column) columnMatch {
	var match columnMatch
	for _, pattern := range column.TitlePatterns {
		for index, title := range normalizedTitles {
			if title != "" && pattern.MatchString(title) {
				match = append(match, index)
				normalizedTitles[index] = ""
			}
		}
		if len(match) > 0 {
			break
		}
	}
	return match
}

var (
	parenthesizedPattern = regexp.MustCompile(`\([^)]*\)|\[[^\]]*\]`)
	minorUnitPattern     = regexp.MustCompile(`\b(cents?|ct|rappen|rp|pence)\b`)
	titleSymbolReplacer  = strings.NewReplacer("ß", "ss", "#", "no")
)

func normalizeTitle(title string) string {
	if title == "" || len(title) > maxTitleBytes {
		return ""
	}
	title = strings.ToLower(norm.NFKD.String(title))
	// "Price (cents)" must not match "price", whose values are 100 times smaller.
	if !minorUnitPattern.MatchString(title) {
		title = parenthesizedPattern.ReplaceAllString(title, "")
	}
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) {
			return character
		}
		return -1
	}, titleSymbolReplacer.Replace(title))
}

func (h header) validate(columns []Column) error {
	if h.score == 0 {
		return apperror.Unprocessable(apperror.CodeFileHeaderMissing,
			"none of the first %d rows has a known column title", maxHeaderRowNumber)
	}
	for index, column := range columns {
		match := h.matches[index]
		if len(match) == 0 && column.IsRequired {
			err := apperror.Unprocessable(apperror.CodeFileColumnMissing,
				"header in row %d has no column for %s", h.rowNumber, column.Name)
			err.Fields = []apperror.FieldError{{Field: column.Name, Code: apperror.FieldRequired}}
			return err
		}
		if len(match) > 1 {
			err := apperror.Unprocessable(apperror.CodeFileColumnAmbiguous,
				"columns %q and %q both name %s", h.titles[match[0]], h.titles[match[1]], column.Name)
			err.Fields = []apperror.FieldError{{Field: column.Name, Code: apperror.FieldDuplicate}}
			return err
		}
	}
	return nil
}

func (h header) listIgnoredTitles() []string {
	ignoredTitles := []string{}
	for index, title := range h.titles {
		isMatched := slices.ContainsFunc(h.matches, func(match columnMatch) bool { return slices.Contains(match, index) })
		if hasText(title) && !isMatched {
			ignoredTitles = append(ignoredTitles, strings.TrimSpace(title))
		}
	}
	return ignoredTitles
}
