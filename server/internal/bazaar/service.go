// Package bazaar holds the use cases for a bazaar's settings and status.
package bazaar

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

const defaultDuration = 6 * time.Hour

// Service implements the bazaar use cases. Each returns the bazaar with the actor's role in it.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListBazaars lists the bazaars of which the actor is a member, latest start first.
func (s *Service) ListBazaars(
	ctx context.Context, actor authz.Actor, page database.PageRequest[database.TimeKey],
) (database.Page[database.Access, database.TimeKey], error) {
	params := dbgen.ListUserBazaarsParams{UserID: actor.UserID, RowLimit: page.RowLimit()}
	if page.After != nil {
		params.AfterTime, params.AfterID = &page.After.Time, &page.After.ID
	}
	rows, err := s.db.ListUserBazaars(ctx, params)
	bazaars := make([]database.Access, len(rows))
	for index, row := range rows {
		bazaars[index] = database.Access{Bazaar: row.Bazaar, Actor: actor, Role: authz.Role(row.Role)}
	}
	return database.NewPage(page, bazaars, func(access database.Access) database.TimeKey {
		return database.TimeKey{Time: access.Bazaar.StartsAt, ID: access.Bazaar.ID}
	}), err
}

// GetBazaar reads one bazaar.
func (s *Service) GetBazaar(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (database.Access, error) {
	return s.db.Authorize(ctx, actor, bazaarID, authz.ViewBazaar)
}

// CreateBazaar applies patch to the default settings, and makes the actor the organizer. Repeating
// the call returns the stored bazaar with isCreated false.
func (s *Service) CreateBazaar(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, patch SettingsPatch,
) (access database.Access, isCreated bool, err error) {
	err = s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		err := InsertBazaar(ctx, tx, actor, bazaarID, patch)
		isCreated = err == nil
		return err
	})
	if err != nil {
		return database.Access{}, false, err
	}
	access, err = s.GetBazaar(ctx, actor, bazaarID)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return database.Access{}, false, apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another bazaar", bazaarID)
	}
	return access, isCreated, err
}

// InsertBazaar is CreateBazaar within the caller's transaction. It returns database.ErrUnchanged if
// bazaarID exists.
func InsertBazaar(ctx context.Context, tx *database.Tx, actor authz.Actor, bazaarID uuid.UUID, patch SettingsPatch) error {
	now := time.Now().Truncate(time.Minute)
	bazaar, err := tx.InsertBazaar(ctx, dbgen.InsertBazaarParams{ID: bazaarID, StartsAt: now, EndsAt: now, CreatedBy: actor.UserID})
	if database.IsNoRows(err) {
		return database.ErrUnchanged
	}
	if err != nil {
		return err
	}
	// The default end depends on the patched start.
	bazaar.EndsAt = time.Time{}
	patch(&bazaar)
	if bazaar.EndsAt.IsZero() {
		bazaar.EndsAt = bazaar.StartsAt.Add(defaultDuration)
	}
	if _, err := saveSettings(ctx, tx, bazaar); err != nil {
		return err
	}
	return tx.InsertCreatorMembership(ctx, dbgen.InsertCreatorMembershipParams{BazaarID: bazaarID, UserID: actor.UserID})
}

// UpdateBazaar applies patch to the current settings.
func (s *Service) UpdateBazaar(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, patch SettingsPatch,
) (database.Access, error) {
	return s.editBazaar(ctx, actor, bazaarID, func(tx *database.BazaarTx) (err error) {
		patched := tx.Bazaar
		patch(&patched)
		if patched.Currency != tx.Bazaar.Currency && tx.Bazaar.Status != dbgen.BazaarStatusSetup {
			return apperror.Conflict(apperror.CodeBazaarNotInSetup, "currency can change only in setup, status is %s", tx.Bazaar.Status)
		}
		if err := recordFeeChanges(ctx, tx, patched); err != nil {
			return err
		}
		tx.Bazaar, err = saveSettings(ctx, tx.Tx, patched)
		return err
	})
}

// DeleteBazaar deletes a bazaar in setup with all its records.
func (s *Service) DeleteBazaar(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) error {
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		if err := lockSourceBazaars(ctx, tx, bazaarID); err != nil {
			return err
		}
		locked, err := tx.AcquireBazaarLock(ctx, actor, bazaarID, authz.EditBazaar)
		if err != nil {
			return err
		}
		if locked.Bazaar.Status != dbgen.BazaarStatusSetup {
			return apperror.Conflict(apperror.CodeBazaarNotInSetup, "a bazaar can be deleted only in setup, status is %s", locked.Bazaar.Status)
		}
		return tx.DeleteBazaar(ctx, bazaarID)
	})
}

// lockSourceBazaars locks the bazaars whose NextBazaarID is cleared by deleting bazaarID. They are
// older, so their locks come first. The actor need not be a member of them.
func lockSourceBazaars(ctx context.Context, tx *database.Tx, bazaarID uuid.UUID) error {
	sourceIDs, err := tx.ListSourceBazaarIDs(ctx, bazaarID)
	if err != nil {
		return err
	}
	for _, sourceID := range sourceIDs {
		if _, err := tx.AcquireBazaarLock(ctx, authz.NewSystemActor(), sourceID, authz.EditBazaar); err != nil {
			return err
		}
	}
	return nil
}

// editBazaar calls edit under the bazaar lock and returns the bazaar as it was committed.
func (s *Service) editBazaar(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, edit func(tx *database.BazaarTx) error,
) (database.Access, error) {
	if err := s.db.WithBazaarLock(ctx, actor, bazaarID, authz.EditBazaar, edit); err != nil {
		return database.Access{}, err
	}
	return s.GetBazaar(ctx, actor, bazaarID)
}
