package httpapi

import (
	"bytes"
	"context"
	"io"

	"tagtill/server/api"
)

// GetExport buffers the file, so that a failure is an error response instead of a truncated file,
// and a slow download holds no database connection.
func (h *handler) GetExport(ctx context.Context, request api.GetExportRequestObject) (api.GetExportResponseObject, error) {
	var file bytes.Buffer
	if err := h.writeExport(ctx, request, &file); err != nil {
		return nil, err
	}
	return api.GetExport200TextCsvResponse{Body: &file, ContentLength: int64(file.Len())}, nil
}

func (h *handler) writeExport(ctx context.Context, request api.GetExportRequestObject, output io.Writer) error {
	actor, bazaarID := getActor(ctx), request.BazaarID
	switch request.Name {
	case api.ExportNameVendors:
		return h.Catalog.ExportVendors(ctx, actor, bazaarID, output)
	case api.ExportNameItems:
		return h.Catalog.ExportItems(ctx, actor, bazaarID, output)
	case api.ExportNameVendorsTemplate:
		return h.Catalog.ExportVendorTemplate(ctx, actor, bazaarID, output)
	case api.ExportNameItemsTemplate:
		return h.Catalog.ExportItemTemplate(ctx, actor, bazaarID, output)
	case api.ExportNameSales:
		return h.Sales.ExportSaleLines(ctx, actor, bazaarID, output)
	case api.ExportNameSettlements:
		return h.Settlements.ExportSettlements(ctx, actor, bazaarID, output)
	default:
		return h.Reports.ExportReport(ctx, actor, bazaarID, string(request.Name), parseDate(request.Params.Date), output)
	}
}
