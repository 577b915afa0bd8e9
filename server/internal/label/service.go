// Package label renders sheets of barcode labels, and describes a label for the app's preview.
package label

import (
	"cmp"
	"context"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

const (
	// MaxLabelCount is the number of labels that one PDF can hold.
	MaxLabelCount = 10_000
	// maxOffset is the largest printer offset in either direction, in millimeters.
	maxOffset = 10
)

// Service runs the use cases for labels.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// Request selects ItemIDs, or else the registered and labeled items of VendorID or of the bazaar.
type Request struct {
	LayoutID      string
	ItemIDs       []uuid.UUID
	VendorID      *uuid.UUID
	OnlyUnlabeled bool
	// StartIndex is the first position on the first sheet, from 0.
	StartIndex int
	// OffsetX and OffsetY move the whole sheet right and down, in millimeters.
	OffsetX, OffsetY float64
	ShowCutLines     bool
}

// Preview describes the result of a Request.
type Preview struct {
	// LabelCount can exceed MaxLabelCount. ItemIDs and PageCount cover only the labels up to it.
	LabelCount int
	PageCount  int
	ItemIDs    []uuid.UUID
	FirstLabel *Drawing
}

type labelItem = dbgen.ListLabelItemsRow

// selection is a valid Request with at most MaxLabelCount of its items, in code order.
type selection struct {
	bazaar     dbgen.Bazaar
	layout     Layout
	items      []labelItem
	totalCount int
}

// PreviewLabels changes nothing, and accepts any number of labels.
func (s *Service) PreviewLabels(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request Request) (Preview, error) {
	selection, err := s.selectItems(ctx, actor, bazaarID, request)
	if err != nil {
		return Preview{}, err
	}
	preview := Preview{
		LabelCount: selection.totalCount,
		PageCount:  selection.layout.countPages(request.StartIndex, len(selection.items)),
		ItemIDs:    selection.listItemIDs(),
	}
	if len(selection.items) == 0 {
		return preview, nil
	}
	firstLabel, err := newComposer(selection.bazaar, selection.layout).composeLabel(selection.items[0])
	preview.FirstLabel = &firstLabel
	return preview, err
}

// GenerateLabels returns the PDF, and marks its registered items as labeled unless the sale has closed.
func (s *Service) GenerateLabels(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request Request) ([]byte, error) {
	selection, err := s.selectItems(ctx, actor, bazaarID, request)
	switch {
	case err != nil:
		return nil, err
	case selection.totalCount == 0:
		return nil, apperror.Unprocessable(apperror.CodeLabelSelectionEmpty, "request selects no item")
	case selection.totalCount > MaxLabelCount:
		return nil, apperror.Unprocessable(apperror.CodeTooManyLabels,
			"request must select at most %d items, received %d", MaxLabelCount, selection.totalCount)
	}
	document, err := renderSheets(selection.bazaar, selection.layout, selection.items, request)
	if err != nil {
		return nil, err
	}
	return document, s.db.WithBazaarLock(ctx, actor, bazaarID, authz.PrintLabels, func(tx *database.BazaarTx) error {
		if tx.Bazaar.Status != dbgen.BazaarStatusSetup && tx.Bazaar.Status != dbgen.BazaarStatusOpen {
			return database.ErrUnchanged
		}
		markedCount, err := tx.MarkItemsLabeled(ctx, dbgen.MarkItemsLabeledParams{
			Ids: selection.listItemIDs(), RenderedVersion: selection.bazaar.Version, Version: tx.Bazaar.Version,
		})
		if err == nil && markedCount == 0 {
			return database.ErrUnchanged
		}
		return err
	})
}

func (s *Service) selectItems(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request Request) (selection, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.PrintLabels)
	if err != nil {
		return selection{}, err
	}
	if !access.Bazaar.UseLabels {
		return selection{}, apperror.Conflict(apperror.CodeLabelsDisabled, "useLabels is false in bazaar %s", bazaarID)
	}
	layout, err := request.validate()
	if err != nil {
		return selection{}, err
	}
	loadItems := s.loadFilteredItems
	if len(request.ItemIDs) > 0 {
		loadItems = s.loadItemsByID
	}
	items, totalCount, err := loadItems(ctx, access, request)
	return selection{bazaar: access.Bazaar, layout: layout, items: items, totalCount: totalCount}, err
}

func (r Request) validate() (Layout, error) {
	layout, err := findLayout(r.LayoutID)
	if err != nil {
		return Layout{}, err
	}
	if r.StartIndex < 0 || r.StartIndex >= layout.countPositions() {
		return Layout{}, apperror.Invalid("startIndex", apperror.FieldOutOfRange,
			"startIndex must be between 0 and %d, received %d", layout.countPositions()-1, r.StartIndex)
	}
	return layout, cmp.Or(checkOffset("offsetXMm", r.OffsetX), checkOffset("offsetYMm", r.OffsetY))
}

func checkOffset(field string, offset float64) error {
	if math.IsNaN(offset) || math.Abs(offset) > maxOffset {
		return apperror.Invalid(field, apperror.FieldOutOfRange,
			"%s must be between %d and %d, received %g", field, -maxOffset, maxOffset, offset)
	}
	return nil
}

func (s *Service) loadItemsByID(ctx context.Context, access database.Access, request Request) ([]labelItem, int, error) {
	rows, err := catalog.LoadItems(ctx, s.db.Queries, access, request.ItemIDs)
	items := make([]labelItem, len(rows))
	for index, row := range rows {
		items[index] = labelItem{ID: row.ID, Code: row.Code, Description: row.Description, Size: row.Size, PriceCents: row.PriceCents}
	}
	slices.SortFunc(items, func(a, b labelItem) int { return strings.Compare(a.Code, b.Code) })
	items = slices.Compact(items)
	return items[:min(len(items), MaxLabelCount)], len(items), err
}

func (s *Service) loadFilteredItems(ctx context.Context, access database.Access, request Request) ([]labelItem, int, error) {
	vendor, err := catalog.LoadVendorScope(ctx, s.db.Queries, access, request.VendorID)
	if err != nil {
		return nil, 0, err
	}
	params := dbgen.ListLabelItemsParams{
		BazaarID: access.Bazaar.ID, LastVendorNumber: math.MaxInt32, OnlyUnlabeled: request.OnlyUnlabeled, RowLimit: MaxLabelCount,
	}
	if vendor != nil {
		params.FirstVendorNumber, params.LastVendorNumber = vendor.Number, vendor.Number
	}
	items, err := s.db.ListLabelItems(ctx, params)
	if len(items) == 0 {
		return nil, 0, err
	}
	return items, items[0].TotalCount, err
}

func (s selection) listItemIDs() []uuid.UUID {
	itemIDs := make([]uuid.UUID, len(s.items))
	for index, item := range s.items {
		itemIDs[index] = item.ID
	}
	return itemIDs
}
