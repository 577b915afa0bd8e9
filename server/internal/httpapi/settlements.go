package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"tagtill/server/api"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
	"tagtill/server/internal/settlement"
)

func (h *handler) ListSettlements(ctx context.Context, request api.ListSettlementsRequestObject) (api.ListSettlementsResponseObject, error) {
	list, err := h.loadSettlementList(ctx, request.BazaarID, request.Params)
	return api.ListSettlements200JSONResponse(list), err
}

func (h *handler) GenerateSettlements(ctx context.Context, request api.GenerateSettlementsRequestObject) (api.GenerateSettlementsResponseObject, error) {
	if err := h.Settlements.GenerateSettlements(ctx, getActor(ctx), request.BazaarID); err != nil {
		return nil, err
	}
	list, err := h.loadSettlementList(ctx, request.BazaarID, api.ListSettlementsParams{})
	return api.GenerateSettlements200JSONResponse(list), err
}

func (h *handler) FinalizeSettlements(ctx context.Context, request api.FinalizeSettlementsRequestObject) (api.FinalizeSettlementsResponseObject, error) {
	ignoredRegisterIDs := getOrZero(getOrZero(request.Body).IgnoredRegisterIds)
	if err := h.Settlements.FinalizeSettlements(ctx, getActor(ctx), request.BazaarID, ignoredRegisterIDs); err != nil {
		return nil, err
	}
	list, err := h.loadSettlementList(ctx, request.BazaarID, api.ListSettlementsParams{})
	return api.FinalizeSettlements200JSONResponse(list), err
}

func (h *handler) GetSettlement(ctx context.Context, request api.GetSettlementRequestObject) (api.GetSettlementResponseObject, error) {
	detail, err := h.Settlements.GetSettlement(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSettlement200JSONResponse{
		Settlement:    mapSettlement(detail.Settlement),
		SoldLines:     mapSlice(detail.SoldLines, mapSettlementLine),
		UnsoldItems:   mapSlice(detail.UnsoldItems, mapUnsoldItem),
		CashBreakdown: mapCashBreakdown(detail.CashBreakdown),
		PayoutNote:    omitZero(detail.Vendor.PayoutNote),
		Iban:          omitZero(detail.Vendor.Iban),
		EpcPayload:    omitZero(detail.EPCPayload),
	}, nil
}

func (h *handler) GetSlip(ctx context.Context, request api.GetSlipRequestObject) (api.GetSlipResponseObject, error) {
	document, err := h.Settlements.RenderSlip(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSlip200ApplicationPdfResponse{Body: bytes.NewReader(document), ContentLength: int64(len(document))}, nil
}

func (h *handler) GetAllSlips(ctx context.Context, request api.GetAllSlipsRequestObject) (api.GetAllSlipsResponseObject, error) {
	document, err := h.Settlements.RenderAllSlips(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.GetAllSlips200ApplicationPdfResponse{Body: bytes.NewReader(document), ContentLength: int64(len(document))}, nil
}

func (h *handler) GetCashBreakdown(ctx context.Context, request api.GetCashBreakdownRequestObject) (api.GetCashBreakdownResponseObject, error) {
	breakdown, err := h.Settlements.GetCashBreakdown(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.GetCashBreakdown200JSONResponse(mapCashBreakdown(breakdown)), nil
}

func (h *handler) RecordPayment(ctx context.Context, request api.RecordPaymentRequestObject) (api.RecordPaymentResponseObject, error) {
	paidSettlement, err := h.Settlements.RecordPayment(ctx, getActor(ctx), request.BazaarID, request.ID, request.Body.PaidCents)
	if err != nil {
		return nil, err
	}
	return api.RecordPayment200JSONResponse(mapSettlement(paidSettlement)), nil
}

func (h *handler) DeletePayment(ctx context.Context, request api.DeletePaymentRequestObject) (api.DeletePaymentResponseObject, error) {
	unpaidSettlement, err := h.Settlements.UndoPayment(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeletePayment200JSONResponse(mapSettlement(unpaidSettlement)), nil
}

func (h *handler) loadSettlementList(ctx context.Context, bazaarID uuid.UUID, params api.ListSettlementsParams) (api.SettlementList, error) {
	pageRequest, err := parsePageRequest[int](params.Limit, params.Cursor)
	if err != nil {
		return api.SettlementList{}, err
	}
	filter := settlement.Filter{Search: getOrZero(params.Search), Payment: settlement.PaymentFilter(getOrZero(params.Payment))}
	list, err := h.Settlements.ListSettlements(ctx, getActor(ctx), bazaarID, filter, pageRequest)
	if err != nil {
		return api.SettlementList{}, err
	}
	return api.SettlementList{
		Data:          mapSlice(list.Rows, mapSettlement),
		NextCursor:    encodeCursor(list.Next),
		Totals:        mapSettlementTotals(list.Totals),
		IsOutdated:    list.IsOutdated,
		ConflictCount: list.ConflictCount,
		PlaceholderVendors: mapSlice(list.PlaceholderVendors, func(vendor dbgen.ListPlaceholderVendorsRow) api.PlaceholderVendor {
			return api.PlaceholderVendor(vendor)
		}),
	}, nil
}

func mapSettlement(source settlement.Settlement) api.Settlement {
	return api.Settlement{
		ID:                     source.ID,
		BazaarID:               source.BazaarID,
		VendorID:               source.VendorID,
		VendorNumber:           source.VendorNumber,
		VendorName:             source.Vendor.Name,
		IsPlaceholder:          source.Vendor.IsPlaceholder,
		GrossCents:             source.GrossCents,
		CommissionPct:          money.ConvertBasisPointsToPct(source.CommissionBasisPoints),
		CommissionCents:        source.CommissionCents,
		FeesCents:              source.FeesCents,
		LabelFeesCents:         source.LabelFeesCents,
		LabelFeeItemCount:      source.LabelFeeItemCount,
		ParticipationFeeCents:  source.ParticipationFeeCents,
		ParticipationFeeStatus: api.ParticipationFeeStatus(source.ParticipationFeeStatus),
		WaivedCents:            source.WaivedCents,
		RoundingCents:          source.RoundingCents,
		PayoutCents:            source.PayoutCents,
		PaidCents:              source.PaidCents,
		OutstandingCents:       source.OutstandingCents,
		Status:                 api.SettlementStatus(source.Status),
		GeneratedAt:            source.GeneratedAt,
		PaidAt:                 source.PaidAt,
	}
}

func mapSettlementTotals(totals dbgen.GetSettlementTotalsRow) api.SettlementTotals {
	return api.SettlementTotals{
		VendorCount:          totals.VendorCount,
		PaidCount:            totals.PaidCount,
		UnpaidCount:          totals.UnpaidCount,
		GrossCents:           totals.GrossCents,
		CommissionCents:      totals.CommissionCents,
		FeesCents:            totals.FeesCents,
		WaivedCents:          totals.WaivedCents,
		RoundingCents:        totals.RoundingCents,
		PayoutCents:          totals.PayoutCents,
		PaidCents:            totals.PaidCents,
		OutstandingCents:     totals.OutstandingCents,
		UnpaidCents:          totals.UnpaidCents,
		RegisterRevenueCents: totals.RegisterRevenueCents,
	}
}

func mapSettlementLine(line settlement.SoldLine) api.SettlementLine {
	item := getOrZero(line.Item)
	return api.SettlementLine{
		ID:              line.ID,
		Manual:          line.Item == nil,
		Code:            omitZero(item.Code),
		Description:     omitZero(item.Description),
		Size:            omitZero(item.Size),
		PriceCents:      line.PriceCents,
		LabelPriceCents: line.GetLabelPriceCents(),
		SoldAt:          line.SoldAt,
		IsLate:          line.IsAfterFinalization,
	}
}

func mapUnsoldItem(item settlement.Item) api.UnsoldItem {
	return api.UnsoldItem{
		ID:           item.ID,
		Code:         item.Code,
		Description:  item.Description,
		Size:         omitZero(item.Size),
		PriceCents:   item.PriceCents,
		Status:       api.ItemStatus(item.Status),
		PickupStatus: (*api.PickupStatus)(item.PickupStatus),
	}
}

func mapCashBreakdown(breakdown settlement.CashBreakdown) api.CashBreakdown {
	return api.CashBreakdown{
		TotalCents:     breakdown.TotalCents,
		RemainderCents: breakdown.RemainderCents,
		Denominations: mapSlice(breakdown.Denominations, func(denomination settlement.DenominationCount) api.DenominationCount {
			return api.DenominationCount{ValueCents: denomination.ValueCents, Count: denomination.Count, IsNote: denomination.IsNote}
		}),
	}
}
