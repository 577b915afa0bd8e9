package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/database/dbgen"
)

func (h *handler) CreatePortalLink(ctx context.Context, request api.CreatePortalLinkRequestObject) (api.CreatePortalLinkResponseObject, error) {
	url, err := h.VendorPortal.CreateLink(ctx, getActor(ctx), request.BazaarID, request.ID)
	return api.CreatePortalLink200JSONResponse{URL: url}, err
}

func (h *handler) RevokePortalLink(ctx context.Context, request api.RevokePortalLinkRequestObject) (api.RevokePortalLinkResponseObject, error) {
	return api.RevokePortalLink204Response{}, h.VendorPortal.RevokeLink(ctx, getActor(ctx), request.BazaarID, request.ID)
}

func (h *handler) GetSignUpLink(ctx context.Context, request api.GetSignUpLinkRequestObject) (api.GetSignUpLinkResponseObject, error) {
	url, err := h.VendorPortal.GetSignUpLink(ctx, getActor(ctx), request.BazaarID)
	return api.GetSignUpLink200JSONResponse{URL: url}, err
}

func (h *handler) CreateVendorMailing(ctx context.Context, request api.CreateVendorMailingRequestObject) (api.CreateVendorMailingResponseObject, error) {
	kind := dbgen.VendorMailingKind(request.Body.Kind)
	row, isCreated, err := h.VendorPortal.CreateMailing(ctx, getActor(ctx), request.BazaarID, request.Body.ID, kind)
	if err != nil {
		return nil, err
	}
	mailing := api.VendorMailing{ID: row.ID, Kind: api.VendorMailingKind(row.Kind), RecipientCount: row.RecipientCount, SkippedCount: row.SkippedCount}
	if !isCreated {
		return api.CreateVendorMailing200JSONResponse(mailing), nil
	}
	return api.CreateVendorMailing201JSONResponse(mailing), nil
}
