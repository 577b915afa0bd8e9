package catalog

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/spreadsheet"
)

// ImportRequest is a file of vendors or items: CSV, XLSX or pasted rows.
type ImportRequest struct {
	// ID makes a repeated request add nothing.
	ID      uuid.UUID
	Content []byte
	// VendorID is the owner of all items. If it is nil, each row needs a vendor number.
	VendorID       *uuid.UUID
	IsDryRun       bool
	SkipDuplicates bool
}

// ImportResult reports how each row was understood.
type ImportResult struct {
	Rows           []ImportRow
	IgnoredColumns []string
	ImportedCount  int
	ErrorCount     int
	DuplicateCount int
}

// importer is the part of an import that differs between vendors and items.
type importer interface {
	// parseRows makes the checks that need no stored record. It runs outside the bazaar lock.
	parseRows(sourceRows []spreadsheet.Row) []ImportRow
	// planRows numbers rows, checks them against the stored records, and returns the number to insert.
	planRows(ctx context.Context, tx *database.BazaarTx, rows []ImportRow) (int, error)
	insertPlannedRows(ctx context.Context, tx *database.BazaarTx) error
}

// ImportVendors adds all vendors of a file or none. An import_rows_invalid error comes with the result.
func (s *Service) ImportVendors(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request ImportRequest,
) (ImportResult, error) {
	return s.runImport(ctx, actor, bazaarID, authz.EditVendors, request, vendorColumns, &vendorImporter{request: request})
}

// ImportItems adds all items of a file or none. An import_rows_invalid error comes with the result.
func (s *Service) ImportItems(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, request ImportRequest,
) (ImportResult, error) {
	columns := buildItemColumns(request.VendorID == nil && !actor.IsVendor())
	return s.runImport(ctx, actor, bazaarID, authz.EditItems, request, columns, &itemImporter{request: request})
}

func (s *Service) runImport(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
	request ImportRequest, columns []spreadsheet.Column, importer importer,
) (ImportResult, error) {
	if _, err := s.db.Authorize(ctx, actor, bazaarID, permission); err != nil {
		return ImportResult{}, err
	}
	table, err := spreadsheet.ReadTable(request.Content, columns)
	if err != nil {
		return ImportResult{}, err
	}
	result := ImportResult{Rows: importer.parseRows(table.Rows), IgnoredColumns: table.IgnoredTitles}
	if len(result.Rows) == 0 {
		return ImportResult{}, apperror.Unprocessable(apperror.CodeFileHasNoRows, "file has only numbers below its header")
	}

	runTransaction := s.db.WithBazaarLock
	if request.IsDryRun {
		runTransaction = s.db.WithBazaarSnapshot
	}
	err = runTransaction(ctx, actor, bazaarID, permission, func(tx *database.BazaarTx) error {
		if request.IsDryRun {
			_, err := result.planImport(ctx, tx, importer)
			return err
		}
		return result.storeImport(ctx, tx, request, importer)
	})
	if err == nil {
		RefreshStatistics(ctx, s.db, s.logger, result.ImportedCount)
	}
	return result, err
}

func (r *ImportResult) planImport(ctx context.Context, tx *database.BazaarTx, importer importer) (int, error) {
	plannedCount, err := importer.planRows(ctx, tx, r.Rows)
	for _, row := range r.Rows {
		if row.ErrorCode != "" {
			r.ErrorCount++
		}
		if row.IsDuplicate {
			r.DuplicateCount++
		}
	}
	return plannedCount, err
}

func (r *ImportResult) storeImport(ctx context.Context, tx *database.BazaarTx, request ImportRequest, importer importer) error {
	requestHash := request.computeHash()
	previous, err := tx.GetImport(ctx, dbgen.GetImportParams{BazaarID: tx.Bazaar.ID, ID: request.ID})
	switch {
	case database.IsNoRows(err):
	case err != nil:
		return err
	case bytes.Equal(previous.RequestHash, requestHash):
		r.ImportedCount = previous.ImportedCount
		return database.ErrUnchanged
	default:
		return apperror.Unprocessable(apperror.CodeIDReused, "importId %s belongs to another import", request.ID)
	}

	plannedCount, err := r.planImport(ctx, tx, importer)
	if err != nil {
		return err
	}
	if r.ErrorCount > 0 {
		return apperror.Unprocessable(apperror.CodeImportRowsInvalid, "%d of %d rows are invalid", r.ErrorCount, len(r.Rows))
	}
	if err := importer.insertPlannedRows(ctx, tx); err != nil {
		return err
	}
	r.ImportedCount = plannedCount
	return tx.InsertImport(ctx, dbgen.InsertImportParams{
		BazaarID: tx.Bazaar.ID, ID: request.ID, RequestHash: requestHash, ImportedCount: plannedCount,
	})
}

func (r ImportRequest) computeHash() []byte {
	hash := sha256.New()
	fmt.Fprintln(hash, r.VendorID)
	hash.Write(r.Content)
	return hash.Sum(nil)
}
