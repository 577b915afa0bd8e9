package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/sale"
)

func (h *handler) ListConflicts(ctx context.Context, request api.ListConflictsRequestObject) (api.ListConflictsResponseObject, error) {
	pageRequest, err := parsePageRequest[int](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	list, err := h.Sales.ListConflicts(ctx, getActor(ctx), request.BazaarID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListConflicts200JSONResponse{
		Data:               mapSlice(list.Rows, mapConflict),
		NextCursor:         encodeCursor(list.Next),
		TotalCount:         list.TotalCount,
		LateSaleCount:      list.LateSaleCount,
		LateSaleTotalCents: list.LateSaleTotalCents,
	}, nil
}

func (h *handler) AcceptLateSales(ctx context.Context, request api.AcceptLateSalesRequestObject) (api.AcceptLateSalesResponseObject, error) {
	acceptedCount, err := h.Sales.AcceptLateSales(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.AcceptLateSales200JSONResponse{AcceptedCount: acceptedCount}, nil
}

func mapConflict(conflict sale.Conflict) api.Conflict {
	return api.Conflict{Sale: mapSale(conflict.Sale), DisputedLines: mapSlice(conflict.DisputedLines, mapDisputedLine)}
}

func mapDisputedLine(line sale.DisputedLine) api.DisputedLine {
	disputedLine := api.DisputedLine{LineID: line.LineID, Reason: api.DisputeReason(line.Reason)}
	if line.OtherSale != nil {
		disputedLine.OtherSale = new(mapSale(*line.OtherSale))
	}
	return disputedLine
}
