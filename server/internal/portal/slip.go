package portal

import (
	"slices"

	"tagtill/server/internal/vendorportal"
)

func (h *handler) downloadSlip(r *request) error {
	results, err := h.VendorPortal.ListResults(r.Context(), r.session)
	if err != nil {
		return err
	}
	settlementID := r.getRecordID()
	index := slices.IndexFunc(results, func(result vendorportal.Result) bool { return result.ID == settlementID })
	if index < 0 {
		return errPageNotFound
	}
	result := results[index]
	document, err := h.Settlements.RenderSlip(r.Context(), result.Actor, result.BazaarID, settlementID)
	if err != nil {
		return err
	}
	r.sendFile("application/pdf", r.page.T("result.fileName", "Number", result.VendorNumber), document)
	return nil
}
