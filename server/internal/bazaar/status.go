package bazaar

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// OpenBazaar moves a bazaar from setup to open.
func (s *Service) OpenBazaar(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (database.Access, error) {
	return s.editBazaar(ctx, actor, bazaarID, func(tx *database.BazaarTx) (err error) {
		if err := checkTransition(tx.Bazaar, dbgen.BazaarStatusSetup, dbgen.BazaarStatusOpen); err != nil {
			return err
		}
		if tx.Bazaar, err = tx.OpenBazaar(ctx, bazaarID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.BazaarOpened, audit.Details{})
	})
}

// CloseBazaar moves a bazaar from open to closed.
func (s *Service) CloseBazaar(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (database.Access, error) {
	return s.editBazaar(ctx, actor, bazaarID, func(tx *database.BazaarTx) (err error) {
		if err := checkTransition(tx.Bazaar, dbgen.BazaarStatusOpen, dbgen.BazaarStatusClosed); err != nil {
			return err
		}
		if tx.Bazaar, err = tx.CloseBazaar(ctx, bazaarID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.BazaarClosed, audit.Details{})
	})
}

// ReopenBazaar moves a bazaar from closed to open, and discards its draft settlements.
func (s *Service) ReopenBazaar(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (database.Access, error) {
	return s.editBazaar(ctx, actor, bazaarID, func(tx *database.BazaarTx) (err error) {
		if err := checkTransition(tx.Bazaar, dbgen.BazaarStatusClosed, dbgen.BazaarStatusOpen); err != nil {
			return err
		}
		if err := CheckNotCarriedOver(tx.Bazaar); err != nil {
			return err
		}
		if tx.Bazaar, err = tx.OpenBazaar(ctx, bazaarID); err != nil {
			return err
		}
		if err := tx.DeleteDraftSettlements(ctx, bazaarID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.BazaarReopened, audit.Details{})
	})
}

// CheckNotCarriedOver refuses a bazaar whose unsold items were carried over.
func CheckNotCarriedOver(bazaar dbgen.Bazaar) error {
	if bazaar.NextBazaarID != nil {
		return apperror.Conflict(apperror.CodeItemsCarriedOver, "the unsold items were carried over to bazaar %s", bazaar.NextBazaarID)
	}
	return nil
}

func checkTransition(bazaar dbgen.Bazaar, source, target dbgen.BazaarStatus) error {
	switch bazaar.Status {
	case source:
		return nil
	case target:
		return database.ErrUnchanged
	default:
		return apperror.Conflict(apperror.CodeInvalidStatusTransition, "status must be %s, but is %s", source, bazaar.Status)
	}
}
