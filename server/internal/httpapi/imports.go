package httpapi

import (
	"context"
	"errors"
	"io"

	"tagtill/server/api"
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
)

func (h *handler) ImportVendors(ctx context.Context, request api.ImportVendorsRequestObject) (api.ImportVendorsResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Catalog.ImportVendors(ctx, getActor(ctx), request.BazaarID, catalog.ImportRequest{
		ID:             request.Params.ImportID,
		Content:        content,
		IsDryRun:       getOrZero(request.Params.DryRun),
		SkipDuplicates: getOrZero(request.Params.SkipDuplicates),
	})
	if problem, hasInvalidRows := mapInvalidRows(result, err, mapVendorImportRow); hasInvalidRows {
		return api.ImportVendorsdefaultApplicationProblemPlusJSONResponse{Body: problem, StatusCode: problem.Status}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.ImportVendors200JSONResponse(mapImportResult(result, mapVendorImportRow)), nil
}

func (h *handler) ImportItems(ctx context.Context, request api.ImportItemsRequestObject) (api.ImportItemsResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Catalog.ImportItems(ctx, getActor(ctx), request.BazaarID, catalog.ImportRequest{
		ID:             request.Params.ImportID,
		Content:        content,
		VendorID:       request.Params.VendorID,
		IsDryRun:       getOrZero(request.Params.DryRun),
		SkipDuplicates: getOrZero(request.Params.SkipDuplicates),
	})
	if problem, hasInvalidRows := mapInvalidRows(result, err, mapItemImportRow); hasInvalidRows {
		return api.ImportItemsdefaultApplicationProblemPlusJSONResponse{Body: problem, StatusCode: problem.Status}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.ImportItems200JSONResponse(mapImportResult(result, mapItemImportRow)), nil
}

type importRowMapper = func(catalog.ImportRow) api.ImportRow

func mapInvalidRows(result catalog.ImportResult, err error, mapRow importRowMapper) (problem api.Problem, hasInvalidRows bool) {
	appError, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal || appError.Code != apperror.CodeImportRowsInvalid {
		return api.Problem{}, false
	}
	problem = mapProblem(appError)
	problem.Rows = new(mapSlice(result.Rows, mapRow))
	return problem, true
}

func mapImportResult(result catalog.ImportResult, mapRow importRowMapper) api.ImportResult {
	return api.ImportResult{
		Rows:           mapSlice(result.Rows, mapRow),
		ImportedCount:  result.ImportedCount,
		ErrorCount:     result.ErrorCount,
		DuplicateCount: result.DuplicateCount,
		IgnoredColumns: result.IgnoredColumns,
	}
}

func mapImportRowState(row catalog.ImportRow) api.ImportRow {
	return api.ImportRow{
		RowNumber:   row.RowNumber,
		IsDuplicate: omitZero(row.IsDuplicate),
		ErrorCode:   omitZero(api.ImportErrorCode(row.ErrorCode)),
		ErrorValue:  omitZero(row.ErrorValue),
	}
}

func mapVendorImportRow(row catalog.ImportRow) api.ImportRow {
	response := mapImportRowState(row)
	response.Number = omitZero(row.VendorNumber)
	response.Name = omitZero(row.Vendor.Name)
	response.Phone = omitZero(row.Vendor.Phone)
	response.Email = omitZero(row.Vendor.Email)
	response.PayoutNote = omitZero(row.Vendor.PayoutNote)
	response.Iban = omitZero(row.Vendor.IBAN)
	return response
}

func mapItemImportRow(row catalog.ImportRow) api.ImportRow {
	response := mapImportRowState(row)
	response.VendorNumber = omitZero(row.VendorNumber)
	response.ItemNo = omitZero(row.ItemNo)
	response.Description = omitZero(row.Item.Description)
	response.Size = omitZero(row.Item.Size)
	response.PriceCents = omitZero(row.Item.PriceCents)
	return response
}
