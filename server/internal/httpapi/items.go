package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
)

func (h *handler) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
	params := request.Params
	pageRequest, err := parsePageRequest[catalog.ItemKey](params.Limit, params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Catalog.ListItems(ctx, getActor(ctx), request.BazaarID, catalog.ItemFilter{
		VendorID: params.VendorID,
		Status:   (*dbgen.ItemStatus)(params.Status),
		Code:     getOrZero(params.Code),
		Search:   getOrZero(params.Search),
	}, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListItems200JSONResponse{Data: mapSlice(page.Rows, mapItem), NextCursor: encodeCursor(page.Next)}, nil
}

func (h *handler) GetItemCounts(ctx context.Context, request api.GetItemCountsRequestObject) (api.GetItemCountsResponseObject, error) {
	counts, err := h.Catalog.CountItems(ctx, getActor(ctx), request.BazaarID, request.Params.VendorID)
	if err != nil {
		return nil, err
	}
	return api.GetItemCounts200JSONResponse(mapItemCounts(counts)), nil
}

func (h *handler) CreateItem(ctx context.Context, request api.CreateItemRequestObject) (api.CreateItemResponseObject, error) {
	item, isCreated, err := h.Catalog.CreateItem(ctx, getActor(ctx), request.BazaarID, parseNewItem(*request.Body))
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateItem200JSONResponse(mapItem(item)), nil
	}
	return api.CreateItem201JSONResponse(mapItem(item)), nil
}

func (h *handler) CreateItems(ctx context.Context, request api.CreateItemsRequestObject) (api.CreateItemsResponseObject, error) {
	items, isCreated, err := h.Catalog.CreateItems(ctx, getActor(ctx), request.BazaarID, mapSlice(request.Body.Items, parseNewItem))
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateItems200JSONResponse{Data: mapSlice(items, mapItem)}, nil
	}
	return api.CreateItems201JSONResponse{Data: mapSlice(items, mapItem)}, nil
}

func (h *handler) GetItem(ctx context.Context, request api.GetItemRequestObject) (api.GetItemResponseObject, error) {
	item, err := h.Catalog.GetItem(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetItem200JSONResponse(mapItem(item)), nil
}

func (h *handler) UpdateItem(ctx context.Context, request api.UpdateItemRequestObject) (api.UpdateItemResponseObject, error) {
	item, err := h.Catalog.UpdateItem(ctx, getActor(ctx), request.BazaarID, request.ID, catalog.ItemChange{
		Description: request.Body.Description, Size: request.Body.Size, PriceCents: request.Body.PriceCents,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateItem200JSONResponse(mapItem(item)), nil
}

func (h *handler) DeleteItem(ctx context.Context, request api.DeleteItemRequestObject) (api.DeleteItemResponseObject, error) {
	return api.DeleteItem204Response{}, h.Catalog.DeleteItem(ctx, getActor(ctx), request.BazaarID, request.ID)
}

func (h *handler) WithdrawItem(ctx context.Context, request api.WithdrawItemRequestObject) (api.WithdrawItemResponseObject, error) {
	item, err := h.Catalog.WithdrawItem(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.WithdrawItem200JSONResponse(mapItem(item)), nil
}

func (h *handler) RestoreItem(ctx context.Context, request api.RestoreItemRequestObject) (api.RestoreItemResponseObject, error) {
	item, err := h.Catalog.RestoreItem(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RestoreItem200JSONResponse(mapItem(item)), nil
}

func (h *handler) RecordPickup(ctx context.Context, request api.RecordPickupRequestObject) (api.RecordPickupResponseObject, error) {
	entries := mapSlice(request.Body.Items, func(entry api.PickupEntry) catalog.PickupEntry {
		return catalog.PickupEntry{ItemID: entry.ItemID, Status: dbgen.PickupStatus(getOrZero(entry.PickupStatus))}
	})
	items, err := h.Catalog.RecordPickup(ctx, getActor(ctx), request.BazaarID, request.ID, entries)
	if err != nil {
		return nil, err
	}
	return api.RecordPickup200JSONResponse{Data: mapSlice(items, mapItem)}, nil
}

func parseNewItem(body api.ItemCreate) catalog.NewItem {
	return catalog.NewItem{
		ID:         body.ID,
		VendorID:   body.VendorID,
		ItemFields: catalog.ItemFields{Description: body.Description, Size: getOrZero(body.Size), PriceCents: body.PriceCents},
	}
}

func mapItem(item catalog.Item) api.Item {
	return api.Item{
		ID:             item.ID,
		BazaarID:       item.BazaarID,
		VendorID:       item.VendorID,
		VendorNumber:   item.VendorNumber,
		VendorName:     item.VendorName,
		ItemNo:         item.ItemNo,
		Code:           item.Code,
		Description:    item.Description,
		Size:           omitZero(item.Size),
		PriceCents:     item.PriceCents,
		Status:         api.ItemStatus(item.Status),
		SaleID:         item.SaleID,
		SoldAt:         item.SoldAt,
		SoldDeviceName: omitZero(item.SoldDeviceName),
		PickupStatus:   (*api.PickupStatus)(item.PickupStatus),
		UpdatedAt:      item.UpdatedAt,
	}
}

func mapItemCounts(counts catalog.ItemCounts) api.ItemCounts {
	return api.ItemCounts{Registered: counts.Registered, Labeled: counts.Labeled, Sold: counts.Sold, Withdrawn: counts.Withdrawn}
}
