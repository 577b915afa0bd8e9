package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/audit"
)

func (h *handler) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	pageRequest, err := parsePageRequest[int](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Audit.ListEvents(ctx, getActor(ctx), request.BazaarID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListAuditEvents200JSONResponse{Data: mapSlice(page.Rows, mapAuditEvent), NextCursor: encodeCursor(page.Next)}, nil
}

func mapAuditEvent(event audit.Event) api.AuditEvent {
	return api.AuditEvent{
		ID:        event.ID,
		Action:    api.AuditAction(event.Action),
		ActorName: omitZero(event.ActorName),
		CreatedAt: event.CreatedAt,
		Details: api.AuditDetails{
			VendorNumber:  event.Details.VendorNumber,
			DeviceName:    event.Details.DeviceName,
			MemberName:    omitZero(event.MemberName),
			SaleID:        event.Details.SaleID,
			AmountCents:   event.Details.AmountCents,
			Field:         event.Details.Field,
			PreviousValue: event.Details.PreviousValue,
			NewValue:      event.Details.NewValue,
		},
	}
}
