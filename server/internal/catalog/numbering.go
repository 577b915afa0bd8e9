package catalog

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

const (
	maxVendorNumber = 9999
	// MaxItemNo is the highest item number, and so the limit of one vendor's item count.
	MaxItemNo = 999
)

// codePattern matches a code as it is printed, "0042017", or handwritten, "42/17" or "42-17".
var codePattern = regexp.MustCompile(`^(?:(\d{4})(\d{3})|(\d{1,4}) ?[/-] ?(\d{1,3}))$`)

func formatCode(vendorNumber, itemNo int) string {
	return fmt.Sprintf("%04d%03d", vendorNumber, itemNo)
}

// ParseCode returns the two numbers of a printed or handwritten code.
func ParseCode(text string) (vendorNumber, itemNo int, isCode bool) {
	match := codePattern.FindStringSubmatch(text)
	if match == nil {
		return 0, 0, false
	}
	vendorNumber, _ = strconv.Atoi(match[1] + match[3])
	itemNo, _ = strconv.Atoi(match[2] + match[4])
	return vendorNumber, itemNo, true
}

// vendorNumbering issues the vendor numbers of one bazaar.
type vendorNumbering struct {
	isUsed           [maxVendorNumber + 1]bool
	lowestFreeNumber int
}

func newVendorNumbering(vendors []dbgen.ListVendorsHoldingNumberRow) *vendorNumbering {
	numbering := &vendorNumbering{lowestFreeNumber: 1}
	for _, vendor := range vendors {
		numbering.isUsed[vendor.Number] = true
	}
	return numbering
}

// issueNumber takes requestedNumber, or the lowest free number if that is 0.
func (n *vendorNumbering) issueNumber(requestedNumber int) (int, error) {
	number := requestedNumber
	if number == 0 {
		offset := slices.Index(n.isUsed[n.lowestFreeNumber:], false)
		if offset < 0 {
			return 0, apperror.Conflict(apperror.CodeVendorNumbersExhausted, "all %d vendor numbers are in use", maxVendorNumber)
		}
		n.lowestFreeNumber += offset
		number = n.lowestFreeNumber
	}
	if number < 1 || number > maxVendorNumber {
		return 0, apperror.Invalid("number", apperror.FieldOutOfRange,
			"number must be between 1 and %d, received %d", maxVendorNumber, number)
	}
	if n.isUsed[number] {
		err := apperror.Conflict(apperror.CodeVendorNumberDuplicate, "vendor number %d is in use", number)
		err.Fields = []apperror.FieldError{{Field: "number", Code: apperror.FieldDuplicate}}
		return 0, err
	}
	n.isUsed[number] = true
	return number, nil
}

// itemNumbering issues the item numbers of one vendor.
type itemNumbering struct {
	bazaar      *dbgen.Bazaar
	vendor      dbgen.Vendor
	activeCount int
}

// loadItemNumberings omits each id that names no vendor of the bazaar.
func loadItemNumberings(
	ctx context.Context, tx *database.BazaarTx, vendorIDs []uuid.UUID,
) (map[uuid.UUID]*itemNumbering, error) {
	vendors, err := tx.ListVendorsByID(ctx, vendorIDs)
	if err != nil {
		return nil, err
	}
	countsByVendor, err := countVendorItems(ctx, tx.Queries, vendorIDs)
	if err != nil {
		return nil, err
	}
	numberings := make(map[uuid.UUID]*itemNumbering, len(vendors))
	for _, vendor := range vendors {
		if isVendorVisible(tx.Access, vendor) {
			numberings[vendor.ID] = &itemNumbering{
				bazaar: &tx.Bazaar, vendor: vendor, activeCount: countsByVendor[vendor.ID].CountActive(),
			}
		}
	}
	return numberings, nil
}

// issueNumber takes requestedItemNo, which must be unused, or the next number if that is 0.
func (n *itemNumbering) issueNumber(requestedItemNo int) (int, error) {
	if err := checkItemLimit(*n.bazaar, n.vendor.Number, n.activeCount); err != nil {
		return 0, err
	}
	itemNo := requestedItemNo
	if itemNo == 0 {
		itemNo = n.vendor.LastItemNo + 1
	}
	if itemNo > MaxItemNo {
		return 0, apperror.Conflict(apperror.CodeItemNumbersExhausted,
			"vendor %d has used item number %d", n.vendor.Number, MaxItemNo)
	}
	n.vendor.LastItemNo = max(n.vendor.LastItemNo, itemNo)
	n.activeCount++
	return itemNo, nil
}

func (n *itemNumbering) buildItem(id uuid.UUID, itemNo int, fields ItemFields) dbgen.InsertItemsParams {
	return dbgen.InsertItemsParams{
		ID:          id,
		BazaarID:    n.bazaar.ID,
		VendorID:    n.vendor.ID,
		ItemNo:      itemNo,
		Code:        formatCode(n.vendor.Number, itemNo),
		Description: fields.Description,
		Size:        fields.Size,
		PriceCents:  fields.PriceCents,
		Version:     n.bazaar.Version,
	}
}
