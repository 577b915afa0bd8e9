package sale

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// LineInput is a sale line as a register or the organizer sends it.
type LineInput struct {
	ID     uuid.UUID
	ItemID *uuid.UUID
	// PriceCents is what the customer paid, which can differ from the item's price.
	PriceCents int
	// VendorNumber applies unless ItemID names an item of the bazaar, whose vendor is credited.
	VendorNumber int
}

func validateLines(field string, inputs []LineInput) error {
	lineIDs := make(map[uuid.UUID]bool, len(inputs))
	itemIDs := make(map[uuid.UUID]bool, len(inputs))
	for index, input := range inputs {
		if lineIDs[input.ID] {
			return newDuplicateError(fmt.Sprintf("%s.%d.id", field, index), input.ID)
		}
		lineIDs[input.ID] = true
		if input.ItemID == nil {
			continue
		}
		if itemIDs[*input.ItemID] {
			return newDuplicateError(fmt.Sprintf("%s.%d.itemId", field, index), *input.ItemID)
		}
		itemIDs[*input.ItemID] = true
	}
	return nil
}

func newDuplicateError(field string, id uuid.UUID) error {
	return apperror.Invalid(field, apperror.FieldDuplicate, "%s must be unique in a sale, received %s twice", field, id)
}

func sumPrices(inputs []LineInput) (totalCents int) {
	for _, input := range inputs {
		totalCents += input.PriceCents
	}
	return totalCents
}

// areLinesEqual reports whether lines is what storing inputs has produced.
func areLinesEqual(lines []Line, inputs []LineInput) bool {
	return slices.EqualFunc(lines, inputs, func(line Line, input LineInput) bool {
		if line.ID != input.ID || line.PriceCents != input.PriceCents {
			return false
		}
		if line.ItemID == nil {
			return line.VendorNumber == input.VendorNumber
		}
		return input.ItemID != nil && *line.ItemID == *input.ItemID
	})
}

func collectItemIDs(lines []Line) (itemIDs []uuid.UUID) {
	for _, line := range lines {
		if line.ItemID != nil {
			itemIDs = append(itemIDs, *line.ItemID)
		}
	}
	return itemIDs
}

// resolveLines finds the item and the vendor of each input. An input whose item is unknown becomes
// a manual line, and an unknown vendor number gets a placeholder vendor.
func resolveLines(
	ctx context.Context, tx *database.BazaarTx, saleID uuid.UUID, inputs []LineInput,
) ([]Line, itemStates, error) {
	lines := make([]Line, len(inputs))
	for index, input := range inputs {
		lines[index] = Line{
			ID: input.ID, SaleID: saleID, ItemID: input.ItemID,
			VendorNumber: input.VendorNumber, PriceCents: input.PriceCents,
		}
	}
	items, err := loadItemStates(ctx, tx, collectItemIDs(lines))
	if err != nil {
		return nil, nil, err
	}
	var manualLines []*Line
	for index := range lines {
		line := &lines[index]
		item := items.findItem(*line)
		if item == nil {
			line.ItemID = nil
			manualLines = append(manualLines, line)
			continue
		}
		line.VendorID, line.VendorNumber, line.IsVendorDeleted = item.VendorID, item.VendorNumber, item.IsVendorDeleted
		line.Code, line.Description, line.Size = &item.Code, &item.Description, &item.Size
	}
	return lines, items, assignVendors(ctx, tx, manualLines)
}

func assignVendors(ctx context.Context, tx *database.BazaarTx, manualLines []*Line) error {
	if len(manualLines) == 0 {
		return nil
	}
	params := dbgen.ListLineVendorsParams{BazaarID: tx.Bazaar.ID}
	for _, line := range manualLines {
		params.Numbers = append(params.Numbers, line.VendorNumber)
	}
	vendors, err := tx.ListLineVendors(ctx, params)
	if err != nil {
		return err
	}
	vendorsByNumber := make(map[int]dbgen.ListLineVendorsRow, len(vendors))
	for _, vendor := range vendors {
		vendorsByNumber[vendor.Number] = vendor
	}
	for _, line := range manualLines {
		vendor, isKnown := vendorsByNumber[line.VendorNumber]
		if !isKnown {
			vendor.ID, err = tx.InsertPlaceholderVendor(ctx, dbgen.InsertPlaceholderVendorParams{
				BazaarID: tx.Bazaar.ID, Number: line.VendorNumber, Version: tx.Bazaar.Version,
			})
			if err != nil {
				return err
			}
			vendorsByNumber[line.VendorNumber] = vendor
		}
		line.VendorID, line.IsVendorDeleted = vendor.ID, vendor.IsDeleted
	}
	return nil
}
