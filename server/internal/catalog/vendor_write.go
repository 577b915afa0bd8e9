package catalog

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// NewVendor is a vendor to create. A Number of 0 takes the lowest free number.
type NewVendor struct {
	ID     uuid.UUID
	Number int
	VendorFields
	Fees FeeChange
}

// VendorChange holds the fields to change. nil keeps a field, and an empty string clears it.
type VendorChange struct {
	Name       *string
	Phone      *string
	Email      *string
	PayoutNote *string
	IBAN       *string
	Fees       FeeChange
}

// CreateVendor adds a vendor. If the id exists, it returns that vendor with isCreated false.
func (s *Service) CreateVendor(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, newVendor NewVendor,
) (vendor Vendor, isCreated bool, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditVendors, func(tx *database.BazaarTx) error {
		row, err := tx.GetVendorByID(ctx, newVendor.ID)
		if isCreated = database.IsNoRows(err); isCreated {
			row, err = InsertVendor(ctx, tx, newVendor)
		}
		if err != nil {
			return err
		}
		if !isVendorVisible(tx.Access, row) {
			return apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another vendor", newVendor.ID)
		}
		if vendor, err = buildVendor(ctx, tx.Queries, tx.Access, row); err != nil || isCreated {
			return err
		}
		return database.ErrUnchanged
	})
	return vendor, isCreated, err
}

// InsertVendor adds a vendor in a transaction that holds the bazaar lock with authz.EditVendors.
func InsertVendor(ctx context.Context, tx *database.BazaarTx, newVendor NewVendor) (dbgen.Vendor, error) {
	if err := checkNotSettled(tx.Bazaar); err != nil {
		return dbgen.Vendor{}, err
	}
	if err := newVendor.Normalize(); err != nil {
		return dbgen.Vendor{}, err
	}
	vendors, err := tx.ListVendorsHoldingNumber(ctx, tx.Bazaar.ID)
	if err != nil {
		return dbgen.Vendor{}, err
	}
	if newVendor.Number, err = newVendorNumbering(vendors).issueNumber(newVendor.Number); err != nil {
		return dbgen.Vendor{}, err
	}
	if _, err := tx.InsertVendors(ctx, []dbgen.InsertVendorsParams{newVendor.buildRow(tx.Bazaar)}); err != nil {
		return dbgen.Vendor{}, err
	}
	return updateVendor(ctx, tx, newVendor.ID, VendorChange{Fees: newVendor.Fees})
}

func (v NewVendor) buildRow(bazaar dbgen.Bazaar) dbgen.InsertVendorsParams {
	return dbgen.InsertVendorsParams{
		ID: v.ID, BazaarID: bazaar.ID, Number: v.Number, Version: bazaar.Version,
		Name: v.Name, Phone: v.Phone, Email: v.Email, PayoutNote: v.PayoutNote, Iban: v.IBAN,
	}
}

// UpdateVendor changes a vendor. A name turns a placeholder into a regular vendor. All but the fees
// can change in a settled bazaar too, because the payouts follow the settlement.
func (s *Service) UpdateVendor(
	ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID, change VendorChange,
) (vendor Vendor, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditVendors, func(tx *database.BazaarTx) error {
		row, err := updateVendor(ctx, tx, vendorID, change)
		if err != nil {
			return err
		}
		vendor, err = buildVendor(ctx, tx.Queries, tx.Access, row)
		return err
	})
	return vendor, err
}

func updateVendor(ctx context.Context, tx *database.BazaarTx, vendorID uuid.UUID, change VendorChange) (dbgen.Vendor, error) {
	row, err := loadVendor(ctx, tx.Queries, tx.Access, vendorID)
	if err != nil {
		return dbgen.Vendor{}, err
	}
	if err := applyFeeChange(ctx, tx, &row, change.Fees); err != nil {
		return dbgen.Vendor{}, err
	}
	fields := VendorFields{Name: row.Name, Phone: row.Phone, Email: row.Email, PayoutNote: row.PayoutNote, IBAN: row.Iban}
	assignIfPresent(&fields.Name, change.Name)
	assignIfPresent(&fields.Phone, change.Phone)
	assignIfPresent(&fields.Email, change.Email)
	assignIfPresent(&fields.PayoutNote, change.PayoutNote)
	assignIfPresent(&fields.IBAN, change.IBAN)
	normalizeFields := fields.Normalize
	if row.IsPlaceholder && change.Name == nil {
		normalizeFields = fields.normalizeContact
	}
	if err := normalizeFields(); err != nil {
		return dbgen.Vendor{}, err
	}
	return tx.UpdateVendor(ctx, dbgen.UpdateVendorParams{
		ID: row.ID, Version: tx.Bazaar.Version,
		Name: fields.Name, Phone: fields.Phone, Email: fields.Email, PayoutNote: fields.PayoutNote, Iban: fields.IBAN,
		CommissionBasisPoints: row.CommissionBasisPoints, ParticipationFeeStatus: row.ParticipationFeeStatus,
	})
}

// DeleteVendor turns a vendor and their items into tombstones. Repeating it has no effect.
func (s *Service) DeleteVendor(ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditVendors, func(tx *database.BazaarTx) error {
		row, err := tx.GetVendorByID(ctx, vendorID)
		switch {
		case database.IsNoRows(err) || err == nil && row.BazaarID != bazaarID:
			return apperror.NotFound("vendor %s does not exist", vendorID)
		case err != nil:
			return err
		case row.DeletedAt != nil:
			return database.ErrUnchanged
		}
		hasSales, err := tx.HasCompletedSaleLines(ctx, vendorID)
		if err != nil {
			return err
		}
		if hasSales {
			return apperror.Conflict(apperror.CodeVendorHasSales, "vendor %d has completed sale lines", row.Number)
		}
		if err := checkNotSettled(tx.Bazaar); err != nil {
			return err
		}
		return tx.DeleteVendor(ctx, dbgen.DeleteVendorParams{ID: vendorID, Version: tx.Bazaar.Version})
	})
}
