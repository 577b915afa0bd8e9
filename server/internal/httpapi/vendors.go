package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/money"
)

func (h *handler) ListVendors(ctx context.Context, request api.ListVendorsRequestObject) (api.ListVendorsResponseObject, error) {
	pageRequest, err := parsePageRequest[int](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Catalog.ListVendors(ctx, getActor(ctx), request.BazaarID, getOrZero(request.Params.Search), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListVendors200JSONResponse{
		Data: mapSlice(page.Rows, mapVendor), NextCursor: encodeCursor(page.Next), TotalCount: page.TotalCount,
	}, nil
}

func (h *handler) CreateVendor(ctx context.Context, request api.CreateVendorRequestObject) (api.CreateVendorResponseObject, error) {
	body := request.Body
	fees, err := parseFeeChange(body.VendorSettings)
	if err != nil {
		return nil, err
	}
	vendor, isCreated, err := h.Catalog.CreateVendor(ctx, getActor(ctx), request.BazaarID, catalog.NewVendor{
		ID:     body.ID,
		Number: getOrZero(body.Number),
		Fees:   fees,
		VendorFields: catalog.VendorFields{
			Name:       body.Name,
			Phone:      getOrZero(body.Phone),
			Email:      getOrZero(body.Email),
			PayoutNote: getOrZero(body.PayoutNote),
			IBAN:       getOrZero(body.Iban),
		},
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateVendor200JSONResponse(mapVendor(vendor)), nil
	}
	return api.CreateVendor201JSONResponse(mapVendor(vendor)), nil
}

func (h *handler) GetVendor(ctx context.Context, request api.GetVendorRequestObject) (api.GetVendorResponseObject, error) {
	vendor, err := h.Catalog.GetVendor(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetVendor200JSONResponse(mapVendor(vendor)), nil
}

func (h *handler) UpdateVendor(ctx context.Context, request api.UpdateVendorRequestObject) (api.UpdateVendorResponseObject, error) {
	body := request.Body
	fees, err := parseFeeChange(body.VendorSettings)
	if err != nil {
		return nil, err
	}
	vendor, err := h.Catalog.UpdateVendor(ctx, getActor(ctx), request.BazaarID, request.ID, catalog.VendorChange{
		Name: body.Name, Phone: body.Phone, Email: body.Email, PayoutNote: body.PayoutNote, IBAN: body.Iban, Fees: fees,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateVendor200JSONResponse(mapVendor(vendor)), nil
}

func (h *handler) DeleteVendor(ctx context.Context, request api.DeleteVendorRequestObject) (api.DeleteVendorResponseObject, error) {
	return api.DeleteVendor204Response{}, h.Catalog.DeleteVendor(ctx, getActor(ctx), request.BazaarID, request.ID)
}

func parseFeeChange(settings api.VendorSettings) (catalog.FeeChange, error) {
	var commissionPct *float64
	assignIfSpecified(&commissionPct, settings.CommissionPct)
	commissionBasisPoints, err := parseCommissionPct(commissionPct)
	return catalog.FeeChange{
		HasCommission:          settings.CommissionPct.IsSpecified(),
		CommissionBasisPoints:  commissionBasisPoints,
		ParticipationFeeStatus: (*dbgen.ParticipationFeeStatus)(settings.ParticipationFeeStatus),
	}, err
}

func mapVendor(vendor catalog.Vendor) api.Vendor {
	response := api.Vendor{
		ID:                     vendor.ID,
		BazaarID:               vendor.BazaarID,
		Number:                 vendor.Number,
		Name:                   vendor.Name,
		IsPlaceholder:          vendor.IsPlaceholder,
		ItemCounts:             mapItemCounts(vendor.ItemCounts),
		CreatedAt:              vendor.CreatedAt,
		Phone:                  omitZero(vendor.Phone),
		Email:                  omitZero(vendor.Email),
		PayoutNote:             omitZero(vendor.PayoutNote),
		Iban:                   omitZero(vendor.Iban),
		HasPortalLink:          vendor.HasPortalLink,
		ParticipationFeeStatus: omitZero(api.ParticipationFeeStatus(vendor.ParticipationFeeStatus)),
	}
	if vendor.CommissionBasisPoints != nil {
		response.CommissionPct = new(money.ConvertBasisPointsToPct(*vendor.CommissionBasisPoints))
	}
	return response
}
