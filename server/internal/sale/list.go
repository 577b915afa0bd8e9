package sale

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Filter selects sales. The zero Filter selects all.
type Filter struct {
	RegisterID *uuid.UUID
	Status     *dbgen.SaleStatus
	SyncState  *SyncState
	// SinceVersion selects the sales that changed after this bazaar version.
	SinceVersion int
}

// ListSales returns sales, newest first. A cashier must filter by register.
func (s *Service) ListSales(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, filter Filter,
	request database.PageRequest[database.TimeKey],
) (page database.Page[Sale, database.TimeKey], err error) {
	permission := authz.ViewAllSales
	if filter.RegisterID != nil {
		permission = authz.UseRegister
	}
	err = s.db.WithBazaarSnapshot(ctx, actor, bazaarID, permission, func(tx *database.BazaarTx) error {
		page, err = loadSalePage(ctx, tx, filter, request)
		return err
	})
	return page, err
}

func loadSalePage(
	ctx context.Context, tx *database.BazaarTx, filter Filter, request database.PageRequest[database.TimeKey],
) (page database.Page[Sale, database.TimeKey], err error) {
	params := dbgen.ListSaleKeysParams{
		BazaarID:         tx.Bazaar.ID,
		RegisterID:       filter.RegisterID,
		Status:           filter.Status,
		SinceVersion:     filter.SinceVersion,
		IncludeSynced:    filter.SyncState == nil || *filter.SyncState == SyncStateSynced,
		IncludeConflicts: filter.SyncState == nil || *filter.SyncState == SyncStateConflict,
		RowLimit:         request.RowLimit(),
	}
	if request.After != nil {
		params.AfterCreatedAt, params.AfterID = &request.After.Time, request.After.ID
	}
	keys, err := tx.ListSaleKeys(ctx, params)
	if err != nil || len(keys) == 0 {
		return page, err
	}
	keyPage := database.NewPage(request, keys, func(key dbgen.ListSaleKeysRow) database.TimeKey {
		return database.TimeKey{Time: key.CreatedAt, ID: key.ID}
	})
	saleIDs := make([]uuid.UUID, len(keyPage.Rows))
	for index, key := range keyPage.Rows {
		saleIDs[index] = key.ID
	}
	salesByID, err := loadSales(ctx, tx, saleIDs)
	if err != nil {
		return page, err
	}
	page.Next = keyPage.Next
	for _, saleID := range saleIDs {
		page.Rows = append(page.Rows, salesByID[saleID])
	}
	return page, nil
}
