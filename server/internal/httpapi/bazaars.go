package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/bazaar"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

func (h *handler) ListBazaars(ctx context.Context, request api.ListBazaarsRequestObject) (api.ListBazaarsResponseObject, error) {
	pageRequest, err := parsePageRequest[database.TimeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Bazaars.ListBazaars(ctx, getActor(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListBazaars200JSONResponse{Data: mapSlice(page.Rows, mapBazaar), NextCursor: encodeCursor(page.Next)}, nil
}

func (h *handler) CreateBazaar(ctx context.Context, request api.CreateBazaarRequestObject) (api.CreateBazaarResponseObject, error) {
	patch, err := parseSettingsPatch(&request.Body.Name, request.Body.BazaarSettings)
	if err != nil {
		return nil, err
	}
	access, isCreated, err := h.Bazaars.CreateBazaar(ctx, getActor(ctx), request.Body.ID, patch)
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateBazaar200JSONResponse(mapBazaar(access)), nil
	}
	return api.CreateBazaar201JSONResponse(mapBazaar(access)), nil
}

func (h *handler) GetBazaar(ctx context.Context, request api.GetBazaarRequestObject) (api.GetBazaarResponseObject, error) {
	access, err := h.Bazaars.GetBazaar(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.GetBazaar200JSONResponse(mapBazaar(access)), nil
}

func (h *handler) UpdateBazaar(ctx context.Context, request api.UpdateBazaarRequestObject) (api.UpdateBazaarResponseObject, error) {
	patch, err := parseSettingsPatch(request.Body.Name, request.Body.BazaarSettings)
	if err != nil {
		return nil, err
	}
	access, err := h.Bazaars.UpdateBazaar(ctx, getActor(ctx), request.BazaarID, patch)
	if err != nil {
		return nil, err
	}
	return api.UpdateBazaar200JSONResponse(mapBazaar(access)), nil
}

func (h *handler) DeleteBazaar(ctx context.Context, request api.DeleteBazaarRequestObject) (api.DeleteBazaarResponseObject, error) {
	return api.DeleteBazaar204Response{}, h.Bazaars.DeleteBazaar(ctx, getActor(ctx), request.BazaarID)
}

func (h *handler) OpenBazaar(ctx context.Context, request api.OpenBazaarRequestObject) (api.OpenBazaarResponseObject, error) {
	access, err := h.Bazaars.OpenBazaar(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.OpenBazaar200JSONResponse(mapBazaar(access)), nil
}

func (h *handler) CloseBazaar(ctx context.Context, request api.CloseBazaarRequestObject) (api.CloseBazaarResponseObject, error) {
	access, err := h.Bazaars.CloseBazaar(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.CloseBazaar200JSONResponse(mapBazaar(access)), nil
}

func (h *handler) ReopenBazaar(ctx context.Context, request api.ReopenBazaarRequestObject) (api.ReopenBazaarResponseObject, error) {
	access, err := h.Bazaars.ReopenBazaar(ctx, getActor(ctx), request.BazaarID)
	if err != nil {
		return nil, err
	}
	return api.ReopenBazaar200JSONResponse(mapBazaar(access)), nil
}

func parseSettingsPatch(name *string, settings api.BazaarSettings) (bazaar.SettingsPatch, error) {
	commissionBasisPoints, err := parseCommissionPct(settings.CommissionPct)
	if err != nil {
		return nil, err
	}
	return func(row *dbgen.Bazaar) {
		assignIfPresent(&row.Name, name)
		assignIfPresent(&row.Type, (*dbgen.BazaarType)(settings.Type))
		assignIfPresent(&row.StartsAt, settings.StartsAt)
		assignIfPresent(&row.EndsAt, settings.EndsAt)
		assignIfPresent(&row.TimeZone, settings.TimeZone)
		assignIfPresent(&row.Locale, settings.Locale)
		assignIfPresent(&row.Currency, settings.Currency)
		assignIfPresent(&row.CommissionBasisPoints, commissionBasisPoints)
		assignIfPresent(&row.LabelFeeCents, settings.LabelFeeCents)
		assignIfPresent(&row.ParticipationFeeCents, settings.ParticipationFeeCents)
		assignIfPresent(&row.PayoutRoundingCents, (*int)(settings.PayoutRoundingCents))
		assignIfPresent(&row.UseLabels, settings.UseLabels)
		assignIfPresent(&row.ScanMode, (*dbgen.ScanMode)(settings.ScanMode))
		assignIfPresent(&row.SettlementMode, (*dbgen.SettlementMode)(settings.SettlementMode))
		assignIfPresent(&row.PreSorted, settings.PreSorted)
		assignIfPresent(&row.AllowPriceOverride, settings.AllowPriceOverride)
		assignIfPresent(&row.PriceStepCents, settings.PriceStepCents)
		assignIfPresent(&row.UseVendorPortal, settings.UseVendorPortal)
		assignIfPresent(&row.AllowVendorSignUp, settings.AllowVendorSignUp)
		assignIfPresent(&row.VendorNotes, settings.VendorNotes)
		assignIfSpecified(&row.MaxItemsPerVendor, settings.MaxItemsPerVendor)
		assignIfSpecified(&row.MaxVendorCount, settings.MaxVendorCount)
		assignIfSpecified(&row.ItemEntryEndsAt, settings.ItemEntryEndsAt)
	}, nil
}

// parseCommissionPct converts an optional percentage into basis points.
func parseCommissionPct(pct *float64) (*int, error) {
	if pct == nil {
		return nil, nil
	}
	basisPoints, isExact := money.ConvertPctToBasisPoints(*pct)
	if !isExact {
		return nil, apperror.Invalid("commissionPct", apperror.FieldInvalidStep, "commissionPct must have at most two decimals, received %v", *pct)
	}
	return &basisPoints, nil
}

func mapBazaar(access database.Access) api.Bazaar {
	row := access.Bazaar
	return api.Bazaar{
		ID:                    row.ID,
		Name:                  row.Name,
		Type:                  api.BazaarType(row.Type),
		StartsAt:              row.StartsAt,
		EndsAt:                row.EndsAt,
		TimeZone:              row.TimeZone,
		Locale:                row.Locale,
		Currency:              row.Currency,
		CommissionPct:         money.ConvertBasisPointsToPct(row.CommissionBasisPoints),
		LabelFeeCents:         row.LabelFeeCents,
		ParticipationFeeCents: row.ParticipationFeeCents,
		PayoutRoundingCents:   api.PayoutRoundingCents(row.PayoutRoundingCents),
		UseLabels:             row.UseLabels,
		ScanMode:              api.ScanMode(row.ScanMode),
		SettlementMode:        api.SettlementMode(row.SettlementMode),
		PreSorted:             row.PreSorted,
		AllowPriceOverride:    row.AllowPriceOverride,
		PriceStepCents:        row.PriceStepCents,
		MaxItemsPerVendor:     row.MaxItemsPerVendor,
		UseVendorPortal:       row.UseVendorPortal,
		AllowVendorSignUp:     row.AllowVendorSignUp,
		MaxVendorCount:        row.MaxVendorCount,
		ItemEntryEndsAt:       row.ItemEntryEndsAt,
		VendorNotes:           row.VendorNotes,
		Status:                api.BazaarStatus(row.Status),
		ClosedAt:              row.ClosedAt,
		NextBazaarID:          row.NextBazaarID,
		CreatedBy:             row.CreatedBy,
		Role:                  api.Role(access.Role),
		Version:               row.Version,
	}
}
