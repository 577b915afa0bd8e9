// Package bazaarcopy creates a bazaar from an earlier one.
package bazaarcopy

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/bazaar"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/settlement"
)

// Service runs the use case that copies a bazaar.
type Service struct {
	db     *database.DB
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(db *database.DB, logger *slog.Logger) *Service {
	return &Service{db: db, logger: logger}
}

// Request describes the new bazaar. It takes all other settings from the source.
type Request struct {
	ID               uuid.UUID
	Name             string
	StartsAt, EndsAt time.Time
	IncludeTeam      bool
	IncludeVendors   bool
	// IncludeUnsoldItems carries them over with their codes. A bazaar can do that once.
	IncludeUnsoldItems bool
	IgnoredRegisterIDs []uuid.UUID
	OpenImmediately    bool
}

// CopyBazaar makes the actor an organizer of the copy. Repeating the call returns the stored copy
// with isCreated false.
func (s *Service) CopyBazaar(
	ctx context.Context, actor authz.Actor, sourceID uuid.UUID, request Request,
) (access database.Access, isCreated bool, err error) {
	copiedRowCount := 0
	err = s.db.WithBazaarLock(ctx, actor, sourceID, authz.EditBazaar, func(source *database.BazaarTx) error {
		if request.IncludeUnsoldItems && !request.IncludeVendors {
			return apperror.Invalid("includeVendors", apperror.FieldRequired, "includeUnsoldItems requires includeVendors")
		}
		if err := bazaar.InsertBazaar(ctx, source.Tx, actor, request.ID, request.buildPatch(source.Bazaar)); err != nil {
			return err
		}
		// No other transaction can see the new row, so the order of the two locks cannot deadlock.
		target, err := source.AcquireBazaarLock(ctx, actor, request.ID, authz.EditBazaar)
		if err != nil {
			return err
		}
		isCreated = true
		if copiedRowCount, err = copyRecords(ctx, source, target, request); err != nil || !request.OpenImmediately {
			return err
		}
		if target.Bazaar, err = target.OpenBazaar(ctx, request.ID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, target, audit.BazaarOpened, audit.Details{})
	})
	if err != nil {
		return database.Access{}, false, err
	}
	catalog.RefreshStatistics(ctx, s.db, s.logger, copiedRowCount)
	access, err = s.db.Authorize(ctx, actor, request.ID, authz.ViewBazaar)
	if request.ID == sourceID || apperror.GetCode(err) == apperror.CodeNotFound {
		return database.Access{}, false, apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another bazaar", request.ID)
	}
	return access, isCreated, err
}

func (r Request) buildPatch(source dbgen.Bazaar) bazaar.SettingsPatch {
	return func(target *dbgen.Bazaar) {
		*target = source
		target.ID, target.Name, target.StartsAt, target.EndsAt = r.ID, r.Name, r.StartsAt, r.EndsAt
		// The deadline keeps its distance from the start.
		if source.ItemEntryEndsAt != nil {
			target.ItemEntryEndsAt = new(r.StartsAt.Add(source.ItemEntryEndsAt.Sub(source.StartsAt)))
		}
	}
}

// copyRecords returns the number of copied vendors and items.
func copyRecords(ctx context.Context, source, target *database.BazaarTx, request Request) (int, error) {
	sourceID, targetID := source.Bazaar.ID, target.Bazaar.ID
	if request.IncludeTeam {
		params := dbgen.CopyMembershipsParams{SourceID: sourceID, TargetID: targetID, CreatorID: target.Actor.UserID}
		if err := target.CopyMemberships(ctx, params); err != nil {
			return 0, err
		}
	}
	if !request.IncludeVendors {
		return 0, nil
	}
	vendorCount, err := target.CopyVendors(ctx, dbgen.CopyVendorsParams{
		SourceID: sourceID, TargetID: targetID, Version: target.Bazaar.Version, CarriesItems: request.IncludeUnsoldItems,
	})
	if err != nil || !request.IncludeUnsoldItems {
		return int(vendorCount), err
	}
	itemCount, err := carryItems(ctx, source, targetID, request.IgnoredRegisterIDs)
	return int(vendorCount) + itemCount, err
}

func carryItems(ctx context.Context, source *database.BazaarTx, targetID uuid.UUID, ignoredRegisterIDs []uuid.UUID) (int, error) {
	if status := source.Bazaar.Status; status != dbgen.BazaarStatusClosed && status != dbgen.BazaarStatusSettled {
		return 0, apperror.Conflict(apperror.CodeBazaarNotClosed, "includeUnsoldItems requires a closed bazaar, status is %s", status)
	}
	if err := bazaar.CheckNotCarriedOver(source.Bazaar); err != nil {
		return 0, err
	}
	if err := settlement.RequireCompleteSales(ctx, source, ignoredRegisterIDs); err != nil {
		return 0, err
	}
	itemCount, err := source.CopyUnsoldItems(ctx, targetID)
	if err != nil {
		return 0, err
	}
	source.Bazaar, err = source.SetNextBazaar(ctx, dbgen.SetNextBazaarParams{ID: source.Bazaar.ID, NextBazaarID: targetID})
	if err != nil {
		return 0, err
	}
	return int(itemCount), audit.RecordEvent(ctx, source, audit.ItemsCarriedOver, audit.Details{})
}
