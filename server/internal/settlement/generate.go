package settlement

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// GenerateSettlements writes one draft per vendor. A regenerated draft keeps its id.
func (s *Service) GenerateSettlements(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		if tx.Bazaar.Status == dbgen.BazaarStatusSettled {
			return apperror.Conflict(apperror.CodeBazaarSettled, "the settlements of bazaar %s are final", bazaarID)
		}
		if err := requireClosedBazaar(tx.Bazaar); err != nil {
			return err
		}
		if err := requireNoConflicts(ctx, tx); err != nil {
			return err
		}
		return writeDrafts(ctx, tx)
	})
}

// GenerateIfOutdated is the job of the automatic mode. It does nothing unless the bazaar is closed,
// in automatic mode and free of conflicts, and its drafts are missing or outdated.
func (s *Service) GenerateIfOutdated(ctx context.Context, bazaarID uuid.UUID) error {
	actor := authz.NewSystemActor()
	access, err := s.db.Authorize(ctx, actor, bazaarID, authz.ManageSettlements)
	if err != nil {
		return err
	}
	if err := s.checkDrafts(ctx, access.Bazaar); err != nil {
		return err
	}
	outdatedBazaarIDs, err := s.db.ListOutdatedAutomaticBazaars(ctx, &bazaarID)
	if err != nil || len(outdatedBazaarIDs) == 0 {
		return err
	}
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageSettlements, func(tx *database.BazaarTx) error {
		// The lock has raised the version, so this rechecks only status, mode and conflicts.
		outdatedBazaarIDs, err := tx.ListOutdatedAutomaticBazaars(ctx, &bazaarID)
		if err != nil {
			return err
		}
		if len(outdatedBazaarIDs) == 0 {
			return database.ErrUnchanged
		}
		return writeDrafts(ctx, tx)
	})
}

// ListOutdatedAutomaticBazaars returns the bazaars for which GenerateIfOutdated has yet to run.
func (s *Service) ListOutdatedAutomaticBazaars(ctx context.Context) ([]uuid.UUID, error) {
	return s.db.ListOutdatedAutomaticBazaars(ctx, nil)
}

func writeDrafts(ctx context.Context, tx *database.BazaarTx) error {
	current, err := computeCurrentFigures(ctx, tx.Tx, tx.Bazaar)
	if err != nil {
		return err
	}
	if err := markSettlementsCurrent(ctx, tx); err != nil {
		return err
	}
	if err := tx.DeleteDraftsOfDeletedVendors(ctx, tx.Bazaar.ID); err != nil {
		return err
	}
	return storeSettlements(ctx, tx, dbgen.SettlementStatusDraft, current)
}

// markSettlementsCurrent must precede any write to drafts: it waits for a running checkDrafts, and
// makes one that started at an earlier version do nothing.
func markSettlementsCurrent(ctx context.Context, tx *database.BazaarTx) error {
	return tx.MarkSettlementsCurrent(ctx, dbgen.MarkSettlementsCurrentParams{
		BazaarID: tx.Bazaar.ID, Version: tx.Bazaar.Version,
	})
}

func requireClosedBazaar(bazaar dbgen.Bazaar) error {
	if bazaar.Status != dbgen.BazaarStatusClosed {
		return apperror.Conflict(apperror.CodeBazaarNotClosed,
			"bazaar %s must have status closed, but has %s", bazaar.ID, bazaar.Status)
	}
	return nil
}

func requireNoConflicts(ctx context.Context, tx *database.BazaarTx) error {
	conflictCount, err := tx.CountConflicts(ctx, tx.Bazaar.ID)
	if err != nil || conflictCount == 0 {
		return err
	}
	return apperror.Conflict(apperror.CodeConflictsUnresolved,
		"conflictCount of bazaar %s must be 0, but is %d", tx.Bazaar.ID, conflictCount)
}
