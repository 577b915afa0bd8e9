package portal

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/label"
)

type labelsView struct {
	*Page
	// Items holds the items that can get a label, first those without one.
	Items   []catalog.Item
	Layouts []label.Layout
}

func canPrintLabels(bazaar dbgen.Bazaar) bool {
	return bazaar.UseLabels && bazaar.ClosedAt == nil
}

func (h *handler) showLabels(r *request) error {
	if !canPrintLabels(r.session.Bazaar) {
		return errPageNotFound
	}
	items, err := h.listItems(r)
	if err != nil {
		return err
	}
	unlabeledItems, labeledItems := filterItems(items, dbgen.ItemStatusRegistered), filterItems(items, dbgen.ItemStatusLabeled)
	if len(r.page.Values) == 0 {
		r.page.Values.Set("startPosition", "1")
		if len(unlabeledItems) > 0 && len(labeledItems) > 0 {
			r.page.selectItems(unlabeledItems)
		}
	}
	return r.renderPage("labels", labelsView{Page: r.page, Items: slices.Concat(unlabeledItems, labeledItems), Layouts: label.ListLayouts()})
}

func filterItems(items []catalog.Item, status dbgen.ItemStatus) []catalog.Item {
	return slices.DeleteFunc(slices.Clone(items), func(item catalog.Item) bool { return item.Status != status })
}

// selectItems selects by id, not by status, so that submitting the form again gives the same file.
func (p *Page) selectItems(items []catalog.Item) {
	p.Values.Set("scope", "selected")
	for _, item := range items {
		p.Values.Add("itemId", item.ID.String())
	}
}

// IsSelected reports whether the checkbox of item is checked.
func (v labelsView) IsSelected(item catalog.Item) bool {
	return slices.Contains(v.Values["itemId"], item.ID.String())
}

// DescribeLayout returns the name of a layout in the list of sheets.
func (v labelsView) DescribeLayout(layout label.Layout) string {
	return v.T("labels.layout", "Columns", layout.ColumnCount, "Rows", layout.RowCount, "Paper", layout.Paper.Name,
		"Width", v.formatNumber(layout.Width), "Height", v.formatNumber(layout.Height))
}

func (h *handler) submitLabels(r *request) error {
	if !canPrintLabels(r.session.Bazaar) {
		return errPageNotFound
	}
	document, err := h.generateLabels(r)
	if err != nil {
		return r.refuseForm(err, h.showLabels)
	}
	r.sendFile("application/pdf", r.page.T("labels.fileName"), document)
	return nil
}

func (h *handler) generateLabels(r *request) ([]byte, error) {
	if err := r.parseForm(maxFormBytes); err != nil {
		return nil, err
	}
	if err := h.VendorPortal.LimitFileForm(r.Context(), r.session); err != nil {
		return nil, err
	}
	itemIDs, selectionErr := r.page.parseSelection()
	startPosition, startErr := r.page.parseNumber("startIndex", "1")
	offsetX, offsetXErr := r.page.parseNumber("offsetXMm", "0")
	offsetY, offsetYErr := r.page.parseNumber("offsetYMm", "0")
	if err := cmp.Or(selectionErr, startErr, offsetXErr, offsetYErr); err != nil {
		return nil, err
	}
	return h.Labels.GenerateLabels(r.Context(), r.session.Actor, r.session.Bazaar.ID, label.Request{
		LayoutID:     r.page.Values.Get("layoutId"),
		ItemIDs:      itemIDs,
		StartIndex:   int(startPosition) - 1,
		OffsetX:      offsetX,
		OffsetY:      offsetY,
		ShowCutLines: r.page.Values.Has("showCutLines"),
	})
}

// parseSelection returns nil for all items.
func (p *Page) parseSelection() (itemIDs []uuid.UUID, err error) {
	if p.Values.Get("scope") != "selected" {
		return nil, nil
	}
	for _, value := range p.Values["itemId"] {
		if itemID, err := uuid.Parse(value); err == nil {
			itemIDs = append(itemIDs, itemID)
		}
	}
	if len(itemIDs) == 0 {
		return nil, apperror.Unprocessable(apperror.CodeLabelSelectionEmpty, "scope selected requires an itemId")
	}
	return itemIDs, nil
}

func (p *Page) parseNumber(field, defaultText string) (float64, error) {
	text := cmp.Or(strings.TrimSpace(p.Values.Get(inputNamesByField[field])), defaultText)
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return 0, apperror.Invalid(field, apperror.FieldOutOfRange, "%s must be a number, received %q", field, text)
	}
	return number, nil
}
