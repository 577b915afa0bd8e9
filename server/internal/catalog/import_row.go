package catalog

import (
	"errors"
	"iter"
	"regexp"
	"strconv"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/spreadsheet"
)

// ImportErrorCode says why a row is invalid. The values are those of ImportErrorCode in the OpenAPI file.
type ImportErrorCode string

const (
	ImportColumnCountMismatch    ImportErrorCode = "column_count_mismatch"
	ImportDescriptionMissing     ImportErrorCode = "description_missing"
	ImportDescriptionTooLong     ImportErrorCode = "description_too_long"
	ImportSizeTooLong            ImportErrorCode = "size_too_long"
	ImportPriceMissing           ImportErrorCode = "price_missing"
	ImportPriceInvalid           ImportErrorCode = "price_invalid"
	ImportPriceAmbiguous         ImportErrorCode = "price_ambiguous"
	ImportPriceOutOfRange        ImportErrorCode = "price_out_of_range"
	ImportPriceInvalidStep       ImportErrorCode = "price_invalid_step"
	ImportVendorMissing          ImportErrorCode = "vendor_missing"
	ImportVendorUnknown          ImportErrorCode = "vendor_unknown"
	ImportVendorMismatch         ImportErrorCode = "vendor_mismatch"
	ImportVendorNumberInvalid    ImportErrorCode = "vendor_number_invalid"
	ImportVendorNumberDuplicate  ImportErrorCode = "vendor_number_duplicate"
	ImportVendorNumbersExhausted ImportErrorCode = "vendor_numbers_exhausted"
	ImportItemNumberInvalid      ImportErrorCode = "item_number_invalid"
	ImportItemNumberDuplicate    ImportErrorCode = "item_number_duplicate"
	ImportItemNumbersExhausted   ImportErrorCode = "item_numbers_exhausted"
	ImportItemLimitReached       ImportErrorCode = "item_limit_reached"
	ImportNameMissing            ImportErrorCode = "name_missing"
	ImportNameTooLong            ImportErrorCode = "name_too_long"
	ImportPhoneTooLong           ImportErrorCode = "phone_too_long"
	ImportEmailInvalid           ImportErrorCode = "email_invalid"
	ImportPayoutNoteTooLong      ImportErrorCode = "payout_note_too_long"
	ImportIBANInvalid            ImportErrorCode = "iban_invalid"
)

// importCodesByFieldError has an entry for every error of ItemFields and VendorFields.
var importCodesByFieldError = map[apperror.FieldError]ImportErrorCode{
	{Field: "description", Code: apperror.FieldRequired}:   ImportDescriptionMissing,
	{Field: "description", Code: apperror.FieldTooLong}:    ImportDescriptionTooLong,
	{Field: "size", Code: apperror.FieldTooLong}:           ImportSizeTooLong,
	{Field: "priceCents", Code: apperror.FieldOutOfRange}:  ImportPriceOutOfRange,
	{Field: "priceCents", Code: apperror.FieldInvalidStep}: ImportPriceInvalidStep,
	{Field: "name", Code: apperror.FieldRequired}:          ImportNameMissing,
	{Field: "name", Code: apperror.FieldTooLong}:           ImportNameTooLong,
	{Field: "phone", Code: apperror.FieldTooLong}:          ImportPhoneTooLong,
	{Field: "email", Code: apperror.FieldInvalid}:          ImportEmailInvalid,
	{Field: "email", Code: apperror.FieldTooLong}:          ImportEmailInvalid,
	{Field: "payoutNote", Code: apperror.FieldTooLong}:     ImportPayoutNoteTooLong,
	{Field: "iban", Code: apperror.FieldInvalid}:           ImportIBANInvalid,
}

// numberPattern matches "42", "042", "42.", "42.0" and "Nr. 42".
var numberPattern = regexp.MustCompile(`(?i)^(?:(?:#|n[or]\.?) ?)?(\d{1,7})(?:[.,]0{0,2})?$`)

// ImportRow is a row of an item list or of a vendor list. A number that is not known is 0.
type ImportRow struct {
	RowNumber    int
	VendorNumber int
	ItemNo       int
	Item         ItemFields
	Vendor       VendorFields
	// IsDuplicate is set if the row matches a stored record.
	IsDuplicate bool
	ErrorCode   ImportErrorCode
	// ErrorValue is the cell that caused ErrorCode.
	ErrorValue string

	source spreadsheet.Row
}

func newImportRow(source spreadsheet.Row) ImportRow {
	row := ImportRow{RowNumber: source.Number, source: source}
	if source.ExtraCell != "" {
		row.ErrorCode, row.ErrorValue = ImportColumnCountMismatch, source.ExtraCell
	}
	return row
}

// setError keeps the first error of a row.
func (r *ImportRow) setError(code ImportErrorCode, columnName string) {
	if r.ErrorCode == "" {
		r.ErrorCode, r.ErrorValue = code, r.source.GetCell(columnName)
	}
}

// setFieldError takes the result of normalizing the row's fields, which have the names of their columns.
func (r *ImportRow) setFieldError(err error) {
	if appError, isInvalid := errors.AsType[*apperror.Error](err); isInvalid {
		r.setError(importCodesByFieldError[appError.Fields[0]], appError.Fields[0].Field)
	}
}

// parseNumber returns the number from 1 to maxNumber in a column. For any other text it sets code.
func (r *ImportRow) parseNumber(columnName string, maxNumber int, code ImportErrorCode) int {
	cell := r.source.GetCell(columnName)
	if match := numberPattern.FindStringSubmatch(cell); match != nil {
		if number, _ := strconv.Atoi(match[1]); number >= 1 && number <= maxNumber {
			return number
		}
	}
	if cell != "" {
		r.setError(code, columnName)
	}
	return 0
}

// iterateValidRows yields the rows that state their own number first, so that no other row takes it.
func iterateValidRows(rows []ImportRow, hasNumber func(*ImportRow) bool) iter.Seq[*ImportRow] {
	return func(yield func(*ImportRow) bool) {
		for _, isNumberedPass := range []bool{true, false} {
			for index := range rows {
				row := &rows[index]
				if row.ErrorCode == "" && hasNumber(row) == isNumberedPass && !yield(row) {
					return
				}
			}
		}
	}
}
