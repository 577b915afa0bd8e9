package catalog

import (
	"cmp"
	"context"
	"io"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/spreadsheet"
)

// exportPageSize bounds the rows that an export holds in memory.
const exportPageSize = 5000

// The message ids of the column titles. The import recognizes each title or ignores its column.
var (
	vendorTitleIDs       = []string{"vendorNumber", "name", "phone", "email", "payoutNote", "iban"}
	itemTemplateTitleIDs = []string{"vendorNumber", "itemNo", "itemDescription", "size", "price"}
	itemTitleIDs         = []string{"vendorNumber", "itemNo", "code", "itemDescription", "size", "price", "status", "pickup"}
)

type rowWriter func(tx *database.BazaarTx, writer *spreadsheet.Writer, translator i18n.Translator) error

// ExportVendors writes the vendors as a CSV file that ImportVendors reads.
func (s *Service) ExportVendors(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	writeRows := func(tx *database.BazaarTx, writer *spreadsheet.Writer, translator i18n.Translator) error {
		vendors, err := tx.ListVendors(ctx, dbgen.ListVendorsParams{BazaarID: bazaarID, RowLimit: maxVendorNumber})
		placeholderName := translator.Translate("catalog.placeholderName", nil)
		for _, vendor := range vendors {
			writer.WriteRow(
				spreadsheet.Integer(vendor.Number), spreadsheet.Text(cmp.Or(vendor.Name, placeholderName)),
				spreadsheet.Text(vendor.Phone), spreadsheet.Text(vendor.Email),
				spreadsheet.Text(vendor.PayoutNote), spreadsheet.Text(vendor.Iban),
			)
		}
		return err
	}
	return s.exportCSV(ctx, actor, bazaarID, authz.ExportCatalog, vendorTitleIDs, writeRows, output)
}

// ExportItems writes the items, in the order of ListItems, as a CSV file that ImportItems reads.
func (s *Service) ExportItems(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	writeRows := func(tx *database.BazaarTx, writer *spreadsheet.Writer, translator i18n.Translator) error {
		statusCells := translateStatuses(translator)
		request := database.PageRequest[ItemKey]{Size: exportPageSize}
		for {
			page, err := listItems(ctx, tx.Queries, tx.Access, ItemFilter{}, request)
			for _, item := range page.Rows {
				var pickupStatus dbgen.PickupStatus
				assignIfPresent(&pickupStatus, item.PickupStatus)
				writer.WriteRow(
					spreadsheet.Integer(item.VendorNumber), spreadsheet.Integer(item.ItemNo), spreadsheet.Text(item.Code),
					spreadsheet.Text(item.Description), spreadsheet.Text(item.Size), spreadsheet.Decimal(item.PriceCents),
					statusCells[string(item.Status)], statusCells[string(pickupStatus)],
				)
			}
			if request.After = page.Next; err != nil || page.Next == nil {
				return err
			}
		}
	}
	return s.exportCSV(ctx, actor, bazaarID, authz.ExportCatalog, itemTitleIDs, writeRows, output)
}

// ExportVendorTemplate writes a CSV file with only the header of a vendor list.
func (s *Service) ExportVendorTemplate(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	return s.exportCSV(ctx, actor, bazaarID, authz.EditVendors, vendorTitleIDs, writeNoRows, output)
}

// ExportItemTemplate writes a CSV file with only the header of an item list. A vendor's template has
// no column for the vendor number.
func (s *Service) ExportItemTemplate(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, output io.Writer) error {
	titleIDs := itemTemplateTitleIDs
	if actor.IsVendor() {
		titleIDs = titleIDs[1:]
	}
	return s.exportCSV(ctx, actor, bazaarID, authz.EditItems, titleIDs, writeNoRows, output)
}

func writeNoRows(*database.BazaarTx, *spreadsheet.Writer, i18n.Translator) error {
	return nil
}

func (s *Service) exportCSV(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
	titleIDs []string, writeRows rowWriter, output io.Writer,
) error {
	return s.db.WithBazaarSnapshot(ctx, actor, bazaarID, permission, func(tx *database.BazaarTx) error {
		translator := i18n.NewTranslator(tx.Bazaar.Locale)
		writer := spreadsheet.NewWriter(output, tx.Bazaar.Locale)
		writer.WriteHeader(translator.TranslateAll("catalog.column.", titleIDs)...)
		return cmp.Or(writeRows(tx, writer, translator), writer.Flush())
	})
}

// translateStatuses returns a cell for each item status and each pickup status.
func translateStatuses(translator i18n.Translator) map[string]spreadsheet.Cell {
	cells := map[string]spreadsheet.Cell{}
	for _, status := range []string{"registered", "labeled", "sold", "withdrawn", "returned", "donated", "missing"} {
		cells[status] = spreadsheet.Text(translator.Translate("catalog.status."+status, nil))
	}
	return cells
}
