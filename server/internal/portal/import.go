package portal

import (
	"bytes"
	"encoding/base64"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
)

const maxErrorRowCount = 100

type importView struct {
	*Page
	EntryRefusal error
	// Preview is nil before a list is sent. If it has errors, its Rows are the first invalid ones.
	Preview *catalog.ImportResult
	// NewItemCount is the number of items that confirming the preview adds.
	NewItemCount int
	// EncodedContent carries the list from the preview to its confirmation, so no instance stores it.
	EncodedContent string
}

func newImportView(r *request) importView {
	return importView{Page: r.page, EntryRefusal: catalog.CheckItemEntry(r.session.Bazaar, r.session.Actor)}
}

func showImport(r *request) error {
	return r.renderPage("import", newImportView(r))
}

// submitImport previews a file or pasted rows, and imports the content that a preview posts back.
func (h *handler) submitImport(r *request) error {
	content, err := h.acceptImportForm(r)
	if err != nil {
		return r.refuseForm(err, showImport)
	}
	importRequest := catalog.ImportRequest{
		ID:             r.deriveRecordID(),
		Content:        content,
		IsDryRun:       !r.page.Values.Has("content"),
		SkipDuplicates: !r.page.Values.Has("keepDuplicates"),
	}
	result, err := h.Catalog.ImportItems(r.Context(), r.session.Actor, r.session.Bazaar.ID, importRequest)
	if err != nil && apperror.GetCode(err) != apperror.CodeImportRowsInvalid {
		return r.refuseForm(err, showImport)
	}
	if err == nil && !importRequest.IsDryRun {
		r.redirectTo(r.page.HomePath + "?imported=" + strconv.Itoa(result.ImportedCount))
		return nil
	}
	return renderPreview(r, importRequest, result)
}

func renderPreview(r *request, importRequest catalog.ImportRequest, result catalog.ImportResult) error {
	view := newImportView(r)
	view.Preview = &result
	if result.ErrorCount > 0 {
		r.page.status = http.StatusUnprocessableEntity
		result.Rows = slices.DeleteFunc(result.Rows, func(row catalog.ImportRow) bool { return row.ErrorCode == "" })
		result.Rows = result.Rows[:min(len(result.Rows), maxErrorRowCount)]
		return r.renderPage("import", view)
	}
	view.EncodedContent = base64.RawURLEncoding.EncodeToString(importRequest.Content)
	view.NewItemCount = len(result.Rows)
	if importRequest.SkipDuplicates {
		view.NewItemCount -= result.DuplicateCount
	}
	return r.renderPage("import", view)
}

// DescribeRowError returns the message for an invalid row.
func (v importView) DescribeRowError(row catalog.ImportRow) string {
	values := v.buildRuleValues()
	values["Value"] = row.ErrorValue
	return v.translateFirstMessage(values, "import.rowError."+string(row.ErrorCode))
}

func (h *handler) acceptImportForm(r *request) (content []byte, err error) {
	if err := r.parseForm(maxImportFormBytes); err != nil {
		return nil, err
	}
	if err := h.VendorPortal.LimitFileForm(r.Context(), r.session); err != nil {
		return nil, err
	}
	if file, _, err := r.FormFile("file"); err == nil {
		defer file.Close()
		return io.ReadAll(file)
	}
	if content, err := base64.RawURLEncoding.DecodeString(r.page.Values.Get("content")); err == nil && len(content) > 0 {
		return content, nil
	}
	if rows := r.page.Values.Get("rows"); strings.TrimSpace(rows) != "" {
		return []byte(rows), nil
	}
	return nil, apperror.Invalid("rows", apperror.FieldRequired, "file or rows is required")
}

func (h *handler) downloadTemplate(r *request) error {
	var file bytes.Buffer
	if err := h.Catalog.ExportItemTemplate(r.Context(), r.session.Actor, r.session.Bazaar.ID, &file); err != nil {
		return err
	}
	r.sendFile("text/csv; charset=utf-8", r.page.T("import.templateFileName"), file.Bytes())
	return nil
}
