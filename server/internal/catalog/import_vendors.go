package catalog

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/spreadsheet"
)

type vendorImporter struct {
	request     ImportRequest
	plannedRows []dbgen.InsertVendorsParams
}

// vendorIdentity is what a row shares with the vendor that it duplicates. number is 0 for a row without one.
type vendorIdentity struct {
	number        int
	lowercaseName string
}

func (*vendorImporter) parseRows(sourceRows []spreadsheet.Row) []ImportRow {
	rows := make([]ImportRow, 0, len(sourceRows))
	for _, source := range sourceRows {
		row := newImportRow(source)
		row.Vendor = VendorFields{
			Name:       strings.TrimSpace(source.GetCell("firstName") + " " + source.GetCell("name")),
			Phone:      source.GetCell("phone"),
			Email:      source.GetCell("email"),
			PayoutNote: source.GetCell("payoutNote"),
			IBAN:       source.GetCell("iban"),
		}
		row.VendorNumber = row.parseNumber("number", maxVendorNumber, ImportVendorNumberInvalid)
		if isUnusedLine := (row.Vendor == VendorFields{} && row.ErrorCode == ""); isUnusedLine {
			continue
		}
		row.setFieldError(row.Vendor.Normalize())
		rows = append(rows, row)
	}
	return rows
}

func (i *vendorImporter) planRows(ctx context.Context, tx *database.BazaarTx, rows []ImportRow) (int, error) {
	if err := checkNotSettled(tx.Bazaar); err != nil {
		return 0, err
	}
	vendors, err := tx.ListVendorsHoldingNumber(ctx, tx.Bazaar.ID)
	if err != nil {
		return 0, err
	}
	isStored := map[vendorIdentity]bool{}
	for _, vendor := range vendors {
		if !vendor.IsDeleted {
			isStored[vendorIdentity{vendor.Number, strings.ToLower(vendor.Name)}] = true
			isStored[vendorIdentity{0, strings.ToLower(vendor.Name)}] = true
		}
	}

	numbering := newVendorNumbering(vendors)
	for row := range iterateValidRows(rows, func(row *ImportRow) bool { return row.VendorNumber != 0 }) {
		row.IsDuplicate = isStored[vendorIdentity{row.VendorNumber, strings.ToLower(row.Vendor.Name)}]
		if row.IsDuplicate && i.request.SkipDuplicates {
			continue
		}
		switch number, err := numbering.issueNumber(row.VendorNumber); {
		case apperror.GetCode(err) == apperror.CodeVendorNumbersExhausted:
			row.setError(ImportVendorNumbersExhausted, "number")
		case err != nil:
			row.setError(ImportVendorNumberDuplicate, "number")
		default:
			row.VendorNumber = number
			newVendor := NewVendor{ID: uuid.New(), Number: number, VendorFields: row.Vendor}
			i.plannedRows = append(i.plannedRows, newVendor.buildRow(tx.Bazaar))
		}
	}
	return len(i.plannedRows), nil
}

func (i *vendorImporter) insertPlannedRows(ctx context.Context, tx *database.BazaarTx) error {
	_, err := tx.InsertVendors(ctx, i.plannedRows)
	return err
}
