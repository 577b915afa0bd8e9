package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/sale"
)

func (h *handler) UploadSale(ctx context.Context, request api.UploadSaleRequestObject) (api.UploadSaleResponseObject, error) {
	storedSale, isCreated, err := h.Sales.UploadSale(ctx, getActor(ctx), sale.Upload{
		ID:            request.Body.ID,
		BazaarID:      request.Body.BazaarID,
		RegisterID:    request.Body.RegisterID,
		CashierID:     request.Body.CashierID,
		CreatedAt:     request.Body.CreatedAt,
		TotalCents:    request.Body.TotalCents,
		TenderedCents: request.Body.TenderedCents,
		ChangeCents:   request.Body.ChangeCents,
		Lines:         mapSlice(request.Body.Lines, parseSaleLine),
	})
	switch {
	case err != nil:
		return nil, err
	case storedSale.ConflictReason != nil:
		code := apperror.Code(*storedSale.ConflictReason)
		problem := mapProblem(apperror.Conflict(code, "sale %s is stored with syncState conflict", storedSale.ID))
		problem.Sale = new(mapSale(storedSale))
		return api.UploadSaledefaultApplicationProblemPlusJSONResponse{StatusCode: problem.Status, Body: problem}, nil
	case isCreated:
		return api.UploadSale201JSONResponse(mapSale(storedSale)), nil
	default:
		return api.UploadSale200JSONResponse(mapSale(storedSale)), nil
	}
}

func (h *handler) GetSale(ctx context.Context, request api.GetSaleRequestObject) (api.GetSaleResponseObject, error) {
	storedSale, err := h.Sales.GetSale(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSale200JSONResponse(mapSale(storedSale)), nil
}

func (h *handler) VoidSale(ctx context.Context, request api.VoidSaleRequestObject) (api.VoidSaleResponseObject, error) {
	replacementLines := mapSlice(getOrZero(getOrZero(request.Body).ReplacementLines), parseSaleLine)
	voidedSale, err := h.Sales.VoidSale(ctx, getActor(ctx), request.ID, replacementLines)
	if err != nil {
		return nil, err
	}
	return api.VoidSale200JSONResponse(mapSale(voidedSale)), nil
}

func (h *handler) ListSales(ctx context.Context, request api.ListSalesRequestObject) (api.ListSalesResponseObject, error) {
	pageRequest, err := parsePageRequest[database.TimeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	filter := sale.Filter{
		RegisterID:   request.Params.RegisterID,
		Status:       (*dbgen.SaleStatus)(request.Params.Status),
		SyncState:    (*sale.SyncState)(request.Params.SyncState),
		SinceVersion: getOrZero(request.Params.SinceVersion),
	}
	page, err := h.Sales.ListSales(ctx, getActor(ctx), request.BazaarID, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListSales200JSONResponse{Data: mapSlice(page.Rows, mapSale), NextCursor: encodeCursor(page.Next)}, nil
}

func parseSaleLine(line api.SaleLineCreate) sale.LineInput {
	return sale.LineInput{ID: line.ID, ItemID: line.ItemID, VendorNumber: line.VendorNumber, PriceCents: line.PriceCents}
}

func mapSale(storedSale sale.Sale) api.Sale {
	return api.Sale{
		ID:               storedSale.ID,
		BazaarID:         storedSale.BazaarID,
		RegisterID:       storedSale.RegisterID,
		DeviceName:       storedSale.DeviceName,
		CashierID:        storedSale.CashierID,
		CashierName:      storedSale.CashierName,
		CreatedAt:        storedSale.CreatedAt,
		TotalCents:       storedSale.TotalCents,
		TenderedCents:    storedSale.TenderedCents,
		ChangeCents:      storedSale.TenderedCents - storedSale.TotalCents,
		Status:           api.SaleStatus(storedSale.Status),
		SyncState:        api.SyncState(storedSale.GetSyncState()),
		ConflictReason:   (*api.ConflictReason)(storedSale.ConflictReason),
		ReplacesSaleID:   storedSale.ReplacesSaleID,
		ReplacedBySaleID: storedSale.ReplacedBySaleID,
		VoidedAt:         storedSale.VoidedAt,
		IsSettled:        storedSale.IsSettled,
		Version:          storedSale.Version,
		Lines:            mapSlice(storedSale.Lines, mapSaleLine),
	}
}

func mapSaleLine(line sale.Line) api.SaleLine {
	return api.SaleLine{
		ID:           line.ID,
		SaleID:       line.SaleID,
		ItemID:       line.ItemID,
		VendorID:     line.VendorID,
		VendorNumber: line.VendorNumber,
		PriceCents:   line.PriceCents,
		Manual:       line.ItemID == nil,
		Code:         line.Code,
		Description:  line.Description,
		Size:         omitZero(getOrZero(line.Size)),
	}
}
