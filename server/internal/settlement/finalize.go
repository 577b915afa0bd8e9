package settlement

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// FinalizeSettlements makes all drafts final and the bazaar settled. Repeating it has no effect.
func (s *Service) FinalizeSettlements(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, ignoredRegisterIDs []uuid.UUID,
) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) (err error) {
		if tx.Bazaar.Status == dbgen.BazaarStatusSettled {
			return database.ErrUnchanged
		}
		if err := requireClosedBazaar(tx.Bazaar); err != nil {
			return err
		}
		if err := requireNoConflicts(ctx, tx); err != nil {
			return err
		}
		if err := requireCurrentDrafts(ctx, tx); err != nil {
			return err
		}
		if err := requireCompleteRegisters(ctx, tx, ignoredRegisterIDs); err != nil {
			return err
		}
		if err := markSettlementsCurrent(ctx, tx); err != nil {
			return err
		}
		if err := tx.FinalizeSettlements(ctx, bazaarID); err != nil {
			return err
		}
		if tx.Bazaar, err = tx.MarkBazaarSettled(ctx, bazaarID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.BazaarSettled, audit.Details{})
	})
}

// RequireCompleteSales returns an error while a conflict remains, or a register other than
// ignoredRegisterIDs may still hold sales. It adds each ignored register to the audit log.
func RequireCompleteSales(ctx context.Context, tx *database.BazaarTx, ignoredRegisterIDs []uuid.UUID) error {
	if err := requireNoConflicts(ctx, tx); err != nil {
		return err
	}
	return requireCompleteRegisters(ctx, tx, ignoredRegisterIDs)
}

func requireCurrentDrafts(ctx context.Context, tx *database.BazaarTx) error {
	_, isOutdated, err := compareDrafts(ctx, tx.Tx, tx.Bazaar)
	if err != nil || !isOutdated {
		return err
	}
	return apperror.Conflict(apperror.CodeSettlementsOutdated,
		"the drafts of bazaar %s are missing or outdated", tx.Bazaar.ID)
}

func requireCompleteRegisters(ctx context.Context, tx *database.BazaarTx, ignoredRegisterIDs []uuid.UUID) error {
	registers, err := tx.ListIncompleteRegisters(ctx, tx.Bazaar.ID)
	if err != nil {
		return err
	}
	for _, register := range registers {
		if !slices.Contains(ignoredRegisterIDs, register.ID) {
			return apperror.Conflict(apperror.CodeRegistersIncomplete,
				"register %s may hold unsynced sales: isSelling is %t, saleCount is %d, receivedSaleCount is %d",
				register.ID, register.IsSelling, register.SaleCount, register.ReceivedSaleCount)
		}
		err := audit.RecordEvent(ctx, tx, audit.RegisterIgnored, audit.Details{DeviceName: &register.DeviceName})
		if err != nil {
			return err
		}
	}
	return nil
}
