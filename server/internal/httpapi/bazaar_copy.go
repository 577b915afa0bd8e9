package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/bazaarcopy"
)

func (h *handler) CopyBazaar(ctx context.Context, request api.CopyBazaarRequestObject) (api.CopyBazaarResponseObject, error) {
	body := request.Body
	access, isCreated, err := h.BazaarCopies.CopyBazaar(ctx, getActor(ctx), request.BazaarID, bazaarcopy.Request{
		ID:                 body.ID,
		Name:               body.Name,
		StartsAt:           body.StartsAt,
		EndsAt:             body.EndsAt,
		IncludeTeam:        getOrZero(body.IncludeTeam),
		IncludeVendors:     getOrZero(body.IncludeVendors),
		IncludeUnsoldItems: getOrZero(body.IncludeUnsoldItems),
		IgnoredRegisterIDs: getOrZero(body.IgnoredRegisterIds),
		OpenImmediately:    getOrZero(body.OpenImmediately),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CopyBazaar200JSONResponse(mapBazaar(access)), nil
	}
	return api.CopyBazaar201JSONResponse(mapBazaar(access)), nil
}
