package catalog

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/money"
	"tagtill/server/internal/spreadsheet"
)

// parseFile returns no rows for a file that is refused with a code.
func parseFile(t *testing.T, content []byte, columns []spreadsheet.Column, importer importer) []ImportRow {
	table, err := spreadsheet.ReadTable(content, columns)
	require.True(t, err == nil || apperror.GetCode(err) != "", err)
	return importer.parseRows(table.Rows)
}

func FuzzValidImportRowCanBeStored(f *testing.F) {
	samplePaths, err := filepath.Glob("testdata/*-*.*")
	require.NoError(f, err)
	for _, samplePath := range samplePaths {
		content, err := os.ReadFile(samplePath)
		require.NoError(f, err)
		f.Add(content)
	}
	f.Add([]byte("no,name,price,iban,payout note\n42/17,\"a\nb\",\"1.200,-\",de89 3704 0044 0532 0130 00,x\x00"))

	f.Fuzz(func(t *testing.T, content []byte) {
		rows := parseFile(t, content, buildItemColumns(false), &itemImporter{})
		for index := range rows {
			rows[index].setFieldError(rows[index].Item.normalize(money.DefaultPriceStepCents))
		}
		for _, row := range append(rows, parseFile(t, content, vendorColumns, &vendorImporter{})...) {
			if row.ErrorCode != "" {
				continue
			}
			text := row.Item.Description + row.Item.Size + row.Vendor.Name + row.Vendor.Phone + row.Vendor.Email + row.Vendor.PayoutNote
			require.True(t, utf8.ValidString(text) && !strings.Contains(text, "\x00"), "PostgreSQL refuses %q", text)
			require.NotEmpty(t, row.Item.Description+row.Vendor.Name)
			require.LessOrEqual(t, row.VendorNumber, maxVendorNumber)
			require.LessOrEqual(t, row.ItemNo, MaxItemNo)
		}
	})
}
