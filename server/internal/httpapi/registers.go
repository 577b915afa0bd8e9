package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/sale"
)

func (h *handler) SendHeartbeat(ctx context.Context, request api.SendHeartbeatRequestObject) (api.SendHeartbeatResponseObject, error) {
	register, err := h.Sales.RecordHeartbeat(ctx, getActor(ctx), sale.Heartbeat{
		BazaarID:     request.BazaarID,
		ID:           request.ID,
		DeviceName:   request.Body.DeviceName,
		Sequence:     request.Body.Sequence,
		SaleCount:    request.Body.SaleCount,
		IsSelling:    request.Body.IsSelling,
		FloatCents:   request.Body.FloatCents,
		CountedCents: request.Body.CountedCents,
	})
	if err != nil {
		return nil, err
	}
	return api.SendHeartbeat200JSONResponse(mapRegister(register)), nil
}

func (h *handler) ListRegisters(ctx context.Context, request api.ListRegistersRequestObject) (api.ListRegistersResponseObject, error) {
	pageRequest, err := parsePageRequest[database.TimeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Sales.ListRegisters(ctx, getActor(ctx), request.BazaarID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListRegisters200JSONResponse{Data: mapSlice(page.Rows, mapRegisterDetail), NextCursor: encodeCursor(page.Next)}, nil
}

func mapRegister(register dbgen.Register) api.Register {
	return api.Register{
		ID:                register.ID,
		BazaarID:          register.BazaarID,
		DeviceName:        register.DeviceName,
		Sequence:          getOrZero(register.Sequence),
		SaleCount:         register.SaleCount,
		ReceivedSaleCount: register.ReceivedSaleCount,
		IsSelling:         register.IsSelling,
		IsSyncComplete:    register.IsSyncComplete,
		LastHeartbeatAt:   register.LastHeartbeatAt,
		FloatCents:        register.FloatCents,
		CountedCents:      register.CountedCents,
	}
}

func mapRegisterDetail(detail sale.RegisterDetail) api.RegisterDetail {
	return api.RegisterDetail{
		Register:           mapRegister(detail.Register),
		CompletedSaleCount: detail.CompletedSaleCount,
		RevenueCents:       detail.RevenueCents,
		VoidedCents:        detail.VoidedCents,
		ExpectedCents:      detail.ExpectedCents,
		DifferenceCents:    detail.DifferenceCents,
		Voids: mapSlice(detail.Voids, func(void dbgen.ListVoidsRow) api.RegisterVoid {
			return api.RegisterVoid{SaleID: void.SaleID, AmountCents: void.VoidedCents, VoidedAt: void.VoidedAt}
		}),
	}
}
