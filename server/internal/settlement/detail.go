package settlement

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
)

// Item is an item as a settlement lists it.
type Item = dbgen.ListSettlementItemsRow

// SoldLine is a line of a completed sale that is not in conflict.
type SoldLine struct {
	dbgen.ListCountedLinesRow
	// Item is nil in a manual line.
	Item *Item
}

// GetLabelPriceCents returns the item's price if the customer paid another one, or else nil.
func (l SoldLine) GetLabelPriceCents() *int {
	if l.Item == nil || l.Item.PriceCents == l.PriceCents {
		return nil
	}
	return &l.Item.PriceCents
}

// Detail is a settlement with its lines and the means to pay its outstanding amount.
type Detail struct {
	Settlement
	// SoldLines has the item lines by code, then the manual lines by time.
	SoldLines []SoldLine
	// UnsoldItems has every other item, also a withdrawn one and one whose sale is in conflict.
	UnsoldItems   []Item
	CashBreakdown CashBreakdown
	// EPCPayload is empty unless euros are owed to a named vendor with an IBAN.
	EPCPayload string
}

// GetSettlement returns a settlement's detail. A vendor can read their own, once it is final.
func (s *Service) GetSettlement(
	ctx context.Context, actor authz.Actor, bazaarID, settlementID uuid.UUID,
) (detail Detail, err error) {
	err = s.withCheckedSnapshot(ctx, actor, bazaarID, authz.ViewSlips, func(tx *database.BazaarTx) error {
		detail, err = loadDetail(ctx, tx, settlementID)
		return err
	})
	return detail, err
}

func loadDetail(ctx context.Context, tx *database.BazaarTx, settlementID uuid.UUID) (Detail, error) {
	settlement, err := loadSettlement(ctx, tx, settlementID)
	if err != nil {
		return Detail{}, err
	}
	details, err := attachLines(ctx, tx, []Settlement{settlement})
	if err != nil {
		return Detail{}, err
	}
	return details[0], nil
}

func attachLines(ctx context.Context, tx *database.BazaarTx, settlements []Settlement) ([]Detail, error) {
	vendorIDs := collectVendorIDs(settlements)
	lines, err := tx.ListCountedLines(ctx, vendorIDs)
	if err != nil {
		return nil, err
	}
	items, err := tx.ListSettlementItems(ctx, vendorIDs)
	if err != nil {
		return nil, err
	}
	linesByVendorID := make(map[uuid.UUID][]SoldLine)
	for _, line := range lines {
		linesByVendorID[line.VendorID] = append(linesByVendorID[line.VendorID], SoldLine{ListCountedLinesRow: line})
	}
	itemsByVendorID := make(map[uuid.UUID][]Item)
	for _, item := range items {
		itemsByVendorID[item.VendorID] = append(itemsByVendorID[item.VendorID], item)
	}

	details := make([]Detail, len(settlements))
	for index, settlement := range settlements {
		soldLines, unsoldItems := matchItems(linesByVendorID[settlement.VendorID], itemsByVendorID[settlement.VendorID])
		details[index] = Detail{
			Settlement:    settlement,
			SoldLines:     soldLines,
			UnsoldItems:   unsoldItems,
			CashBreakdown: computeCashBreakdown(tx.Bazaar.Currency, settlement.OutstandingCents),
			EPCPayload:    buildPayoutEPCPayload(tx.Bazaar, settlement),
		}
	}
	return details, nil
}

// matchItems pairs one vendor's lines with their items, and returns the items without a line.
func matchItems(lines []SoldLine, items []Item) (soldLines []SoldLine, unsoldItems []Item) {
	var manualLines []SoldLine
	linesByItemID := make(map[uuid.UUID]SoldLine, len(lines))
	for _, line := range lines {
		if line.ItemID == nil {
			manualLines = append(manualLines, line)
		} else {
			linesByItemID[*line.ItemID] = line
		}
	}
	for index, item := range items {
		if line, isSold := linesByItemID[item.ID]; isSold {
			line.Item = &items[index]
			soldLines = append(soldLines, line)
		} else {
			unsoldItems = append(unsoldItems, item)
		}
	}
	return append(soldLines, manualLines...), unsoldItems
}

func buildPayoutEPCPayload(bazaar dbgen.Bazaar, settlement Settlement) string {
	vendor := settlement.Vendor
	if bazaar.Currency != "EUR" || vendor.Iban == "" || vendor.Name == "" || settlement.OutstandingCents <= 0 {
		return ""
	}
	remittance := i18n.NewTranslator(bazaar.Locale).Translate("settlement.remittance", i18n.Values{
		"Number": settlement.VendorNumber, "Bazaar": bazaar.Name,
	})
	return buildEPCPayload(vendor.Name, vendor.Iban, settlement.OutstandingCents, remittance)
}
