package httpapi

import (
	"cmp"
	"context"
	"time"

	"tagtill/server/api"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
)

const defaultCatalogPageSize = 5000

func (h *handler) GetCatalog(ctx context.Context, request api.GetCatalogRequestObject) (api.GetCatalogResponseObject, error) {
	params := request.Params
	pageRequest, err := parsePageRequest[catalog.ChangeKey](cmp.Or(params.Limit, new(defaultCatalogPageSize)), params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Catalog.ListChanges(ctx, getActor(ctx), request.BazaarID, getOrZero(params.SinceVersion), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.GetCatalog200JSONResponse{
		Version:        page.Version,
		TotalItemCount: page.TotalItemCount,
		Vendors:        mapSlice(page.Vendors, mapCatalogVendor),
		Items:          mapSlice(page.Items.Rows, mapCatalogItem),
		NextCursor:     encodeCursor(page.Items.Next),
	}, nil
}

func mapCatalogVendor(vendor dbgen.ListChangedVendorsRow) api.CatalogVendor {
	return api.CatalogVendor{ID: vendor.ID, Number: vendor.Number, Name: vendor.Name, IsDeleted: omitZero(vendor.IsDeleted)}
}

func mapCatalogItem(item catalog.ChangedItem) api.CatalogItem {
	response := api.CatalogItem{
		ID:             item.ID,
		Code:           item.Code,
		Description:    item.Description,
		Size:           omitZero(item.Size),
		PriceCents:     item.PriceCents,
		Status:         api.ItemStatus(item.Status),
		SoldDeviceName: omitZero(item.SoldDeviceName),
		IsDeleted:      omitZero(item.IsDeleted),
	}
	if item.SoldAt != nil {
		response.SoldAt = new(item.SoldAt.Truncate(time.Second))
	}
	return response
}
