package sale

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
)

// DisputedLine is a line that needs the organizer's decision.
type DisputedLine struct {
	LineID uuid.UUID
	Reason DisputeReason
	// OtherSale owns the item. It is nil unless Reason is DisputeAlreadySold.
	OtherSale *Sale
}

// Conflict is a sale in conflict. A late sale can have no disputed line.
type Conflict struct {
	Sale          Sale
	DisputedLines []DisputedLine
}

// ConflictList is a page of conflicts, keyed by arrival version, with the counts of all pages.
type ConflictList struct {
	database.Page[Conflict, int]
	TotalCount         int
	LateSaleCount      int
	LateSaleTotalCents int
}

// ListConflicts returns the unresolved conflicts in order of arrival.
func (s *Service) ListConflicts(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request database.PageRequest[int],
) (list ConflictList, err error) {
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, authz.ViewAllSales, func(tx *database.BazaarTx) error {
		rows, err := tx.ListConflictingSales(ctx, bazaarID)
		if err != nil {
			return err
		}
		list.TotalCount = len(rows)
		var saleIDs []uuid.UUID
		for _, row := range rows {
			if row.IsLate {
				list.LateSaleCount++
				list.LateSaleTotalCents += row.TotalCents
			}
			if len(saleIDs) < request.RowLimit() && (request.After == nil || row.ArrivalVersion > *request.After) {
				saleIDs = append(saleIDs, row.ID)
			}
		}
		conflicts, err := loadConflicts(ctx, tx, saleIDs)
		list.Page = database.NewPage(request, conflicts, func(conflict Conflict) int { return conflict.Sale.ArrivalVersion })
		return err
	})
	return list, err
}

func loadConflicts(ctx context.Context, tx *database.BazaarTx, saleIDs []uuid.UUID) ([]Conflict, error) {
	salesByID, err := loadSales(ctx, tx, saleIDs)
	if err != nil {
		return nil, err
	}
	var itemIDs []uuid.UUID
	for _, sale := range salesByID {
		itemIDs = append(itemIDs, collectItemIDs(sale.Lines)...)
	}
	items, err := loadItemStates(ctx, tx, itemIDs)
	if err != nil {
		return nil, err
	}
	var ownerIDs []uuid.UUID
	for _, item := range items {
		if item.SaleID != nil && !slices.Contains(ownerIDs, *item.SaleID) {
			ownerIDs = append(ownerIDs, *item.SaleID)
		}
	}
	ownersByID, err := loadSales(ctx, tx, ownerIDs)
	if err != nil {
		return nil, err
	}
	conflicts := make([]Conflict, len(saleIDs))
	for index, saleID := range saleIDs {
		conflicts[index] = buildConflict(salesByID[saleID], items, ownersByID)
	}
	return conflicts, nil
}

func buildConflict(sale Sale, items itemStates, ownersByID map[uuid.UUID]Sale) Conflict {
	conflict := Conflict{Sale: sale}
	for _, line := range sale.Lines {
		disputedLine := DisputedLine{LineID: line.ID, Reason: items.findDispute(line)}
		if disputedLine.Reason == DisputeAlreadySold {
			disputedLine.OtherSale = new(ownersByID[*items.findItem(line).SaleID])
		}
		if disputedLine.Reason != "" {
			conflict.DisputedLines = append(conflict.DisputedLines, disputedLine)
		}
	}
	return conflict
}
