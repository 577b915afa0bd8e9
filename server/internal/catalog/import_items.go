package catalog

import (
	"context"
	"errors"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
	"tagtill/server/internal/spreadsheet"
)

var totalPattern = regexp.MustCompile(`(?i)^((grand |sub)?total|sum|(gesamt|zwischen)?summe|gesamt(preis|betrag|wert)?):?$`)

type itemImporter struct {
	request     ImportRequest
	plannedRows []dbgen.InsertItemsParams
}

// vendorStock holds the stored items of one vendor, against which their rows are checked.
type vendorStock struct {
	*itemNumbering
	isIssued map[int]bool
	// unmatchedItemNos holds the numbers of the items that no row has matched yet, by lowercase fields.
	unmatchedItemNos map[ItemFields][]int
}

func (*itemImporter) parseRows(sourceRows []spreadsheet.Row) []ImportRow {
	rows := make([]ImportRow, 0, len(sourceRows))
	for _, source := range sourceRows {
		row := newImportRow(source)
		row.Item = ItemFields{Description: source.GetCell("description"), Size: source.GetCell("size")}
		row.parseItemNumbers()
		isUnusedLine := row.Item == ItemFields{} && source.GetCell("priceCents") == "" && row.ErrorCode == ""
		labelText := source.GetCell("vendorNumber") + source.GetCell("itemNo") + row.Item.Description + row.Item.Size
		if isUnusedLine || totalPattern.MatchString(labelText) {
			continue
		}
		row.parsePrice()
		rows = append(rows, row)
	}
	return rows
}

// parseItemNumbers also accepts a whole code, such as "42/17", as the item number.
func (r *ImportRow) parseItemNumbers() {
	r.VendorNumber = r.parseNumber("vendorNumber", maxVendorNumber, ImportVendorNumberInvalid)
	switch vendorNumber, itemNo, isCode := ParseCode(r.source.GetCell("itemNo")); {
	case !isCode:
		r.ItemNo = r.parseNumber("itemNo", MaxItemNo, ImportItemNumberInvalid)
	case vendorNumber == 0 || itemNo == 0:
		r.setError(ImportItemNumberInvalid, "itemNo")
	case r.VendorNumber != 0 && r.VendorNumber != vendorNumber:
		r.setError(ImportVendorMismatch, "itemNo")
	default:
		r.VendorNumber, r.ItemNo = vendorNumber, itemNo
	}
}

func (r *ImportRow) parsePrice() {
	cell := r.source.GetCell("priceCents")
	switch priceCents, err := money.ParseAmount(cell); {
	case cell == "":
		r.setError(ImportPriceMissing, "priceCents")
	case errors.Is(err, money.ErrAmountAmbiguous):
		r.setError(ImportPriceAmbiguous, "priceCents")
	case err != nil:
		r.setError(ImportPriceInvalid, "priceCents")
	default:
		r.Item.PriceCents = priceCents
	}
}

func (i *itemImporter) planRows(ctx context.Context, tx *database.BazaarTx, rows []ImportRow) (int, error) {
	if err := CheckItemEntry(tx.Bazaar, tx.Actor); err != nil {
		return 0, err
	}
	owner, err := LoadVendorScope(ctx, tx.Queries, tx.Access, i.request.VendorID)
	if err != nil {
		return 0, err
	}
	for index := range rows {
		rows[index].setFieldError(rows[index].Item.normalize(tx.Bazaar.PriceStepCents))
		rows[index].assignOwner(owner)
	}
	stocksByNumber, err := loadVendorStocks(ctx, tx, rows)
	if err != nil {
		return 0, err
	}
	for row := range iterateValidRows(rows, func(row *ImportRow) bool { return row.ItemNo != 0 }) {
		if stock, isKnown := stocksByNumber[row.VendorNumber]; isKnown {
			stock.planRow(row, i.request.SkipDuplicates)
		} else {
			row.setError(ImportVendorUnknown, "vendorNumber")
		}
	}

	i.plannedRows = make([]dbgen.InsertItemsParams, 0, len(rows))
	for _, row := range rows {
		if row.ErrorCode != "" || row.IsDuplicate && i.request.SkipDuplicates {
			continue
		}
		// Time-ordered ids are appended to the indexes, which is faster than random insertion.
		id, err := uuid.NewV7()
		if err != nil {
			return 0, err
		}
		i.plannedRows = append(i.plannedRows, stocksByNumber[row.VendorNumber].buildItem(id, row.ItemNo, row.Item))
	}
	return len(i.plannedRows), nil
}

func (i *itemImporter) insertPlannedRows(ctx context.Context, tx *database.BazaarTx) error {
	return insertItems(ctx, tx, i.plannedRows)
}

// assignOwner applies the vendor that the whole import is for, if there is one.
func (r *ImportRow) assignOwner(owner *dbgen.Vendor) {
	switch {
	case owner == nil && r.VendorNumber == 0:
		r.setError(ImportVendorMissing, "vendorNumber")
	case owner == nil:
	case r.VendorNumber == 0:
		r.VendorNumber = owner.Number
	case r.VendorNumber != owner.Number:
		r.setError(ImportVendorMismatch, "vendorNumber")
	}
}

// loadVendorStocks returns the stock of each vendor that a valid row names, by vendor number.
func loadVendorStocks(ctx context.Context, tx *database.BazaarTx, rows []ImportRow) (map[int]vendorStock, error) {
	isNamed := map[int]bool{}
	for _, row := range rows {
		isNamed[row.VendorNumber] = isNamed[row.VendorNumber] || row.ErrorCode == ""
	}
	vendors, err := tx.ListVendorsHoldingNumber(ctx, tx.Bazaar.ID)
	if err != nil {
		return nil, err
	}
	var vendorIDs []uuid.UUID
	for _, vendor := range vendors {
		if isNamed[vendor.Number] && !vendor.IsDeleted {
			vendorIDs = append(vendorIDs, vendor.ID)
		}
	}
	numberings, err := loadItemNumberings(ctx, tx, vendorIDs)
	if err != nil {
		return nil, err
	}
	stocksByNumber := make(map[int]vendorStock, len(numberings))
	for _, numbering := range numberings {
		stocksByNumber[numbering.vendor.Number] = vendorStock{numbering, map[int]bool{}, map[ItemFields][]int{}}
	}
	items, err := tx.ListIssuedItems(ctx, vendorIDs)
	for _, item := range items {
		stocksByNumber[numberings[item.VendorID].vendor.Number].addStoredItem(item)
	}
	return stocksByNumber, err
}

func (s vendorStock) addStoredItem(item dbgen.ListIssuedItemsRow) {
	s.isIssued[item.ItemNo] = true
	if !item.IsDeleted {
		key := ItemFields{Description: item.Description, Size: item.Size, PriceCents: item.PriceCents}.toLower()
		s.unmatchedItemNos[key] = append(s.unmatchedItemNos[key], item.ItemNo)
	}
}

// matchStoredItem reports whether a stored item has the row's fields, and its number if it states one.
// A stored item matches only one of several identical rows.
func (s vendorStock) matchStoredItem(row *ImportRow) bool {
	key := row.Item.toLower()
	index := slices.IndexFunc(s.unmatchedItemNos[key], func(itemNo int) bool { return row.ItemNo == 0 || row.ItemNo == itemNo })
	if index >= 0 {
		s.unmatchedItemNos[key] = slices.Delete(s.unmatchedItemNos[key], index, index+1)
	}
	return index >= 0
}

func (s vendorStock) planRow(row *ImportRow, skipDuplicates bool) {
	if row.IsDuplicate = s.matchStoredItem(row); row.IsDuplicate && skipDuplicates {
		return
	}
	if row.ItemNo != 0 && (s.isIssued[row.ItemNo] || row.ItemNo <= s.vendor.LastInheritedItemNo) {
		row.setError(ImportItemNumberDuplicate, "itemNo")
		return
	}
	switch itemNo, err := s.issueNumber(row.ItemNo); {
	case apperror.GetCode(err) == apperror.CodeItemLimitReached:
		row.setError(ImportItemLimitReached, "itemNo")
	case err != nil:
		row.setError(ImportItemNumbersExhausted, "itemNo")
	default:
		row.ItemNo = itemNo
		s.isIssued[itemNo] = true
	}
}

func (f ItemFields) toLower() ItemFields {
	return ItemFields{Description: strings.ToLower(f.Description), Size: strings.ToLower(f.Size), PriceCents: f.PriceCents}
}
