package sale

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Upload is a sale as a register recorded it.
type Upload struct {
	ID            uuid.UUID
	BazaarID      uuid.UUID
	RegisterID    uuid.UUID
	CashierID     uuid.UUID
	CreatedAt     time.Time
	TotalCents    int
	TenderedCents int
	ChangeCents   int
	Lines         []LineInput
}

// UploadSale stores a sale once; a repeated upload returns the sale's current state. The cash has
// already been taken, so a sale that needs the organizer is not an error: it is stored with a
// ConflictReason.
func (s *Service) UploadSale(
	ctx context.Context, actor authz.Actor, upload Upload,
) (sale Sale, isCreated bool, err error) {
	// PostgreSQL stores microseconds.
	upload.CreatedAt = upload.CreatedAt.UTC().Truncate(time.Microsecond)

	err = s.db.WithBazaarLock(ctx, actor, upload.BazaarID, authz.UseRegister, func(tx *database.BazaarTx) error {
		sale, err = recordUpload(ctx, tx, upload)
		if !errors.Is(err, errSaleIDExists) {
			isCreated = true
			return err
		}
		if sale, err = loadSale(ctx, tx, upload.ID); err != nil {
			return err
		}
		return checkRepeatedUpload(ctx, tx, sale, upload)
	})
	if err != nil {
		return Sale{}, false, err
	}
	return sale, isCreated, nil
}

func recordUpload(ctx context.Context, tx *database.BazaarTx, upload Upload) (Sale, error) {
	if tx.Bazaar.Status == dbgen.BazaarStatusSetup {
		return Sale{}, apperror.Unprocessable(apperror.CodeBazaarNotOpen, "bazaar %s has status setup", tx.Bazaar.ID)
	}
	if err := validateUpload(upload); err != nil {
		return Sale{}, err
	}
	cashierID, err := resolveCashier(ctx, tx, upload.CashierID)
	if err != nil {
		return Sale{}, err
	}
	lines, items, err := resolveLines(ctx, tx, upload.ID, upload.Lines)
	if err != nil {
		return Sale{}, err
	}
	// Undisputed items are sold even if the sale is in conflict, since they have left the hall.
	var undisputedLines []Line
	var disputes []DisputeReason
	for _, line := range lines {
		if dispute := items.findDispute(line); dispute != "" {
			disputes = append(disputes, dispute)
		} else {
			undisputedLines = append(undisputedLines, line)
		}
	}
	row := dbgen.Sale{
		ID:             upload.ID,
		RegisterID:     upload.RegisterID,
		CashierID:      cashierID,
		CreatedAt:      upload.CreatedAt,
		TotalCents:     upload.TotalCents,
		TenderedCents:  upload.TenderedCents,
		ConflictReason: findConflictReason(tx.Bazaar, upload.CreatedAt, disputes),
		ArrivalVersion: tx.Bazaar.Version,
	}
	return insertSale(ctx, tx, row, lines, collectItemIDs(undisputedLines))
}

// findConflictReason returns the first reason that applies, or nil.
func findConflictReason(bazaar dbgen.Bazaar, createdAt time.Time, disputes []DisputeReason) *dbgen.ConflictReason {
	if bazaar.Status == dbgen.BazaarStatusSettled {
		return new(dbgen.ConflictReasonBazaarSettled)
	}
	if bazaar.Status == dbgen.BazaarStatusClosed && createdAt.After(*bazaar.ClosedAt) {
		return new(dbgen.ConflictReasonBazaarClosed)
	}
	for _, dispute := range disputes {
		if !dispute.isDoubleSale() {
			return new(dbgen.ConflictReasonItemUnavailable)
		}
	}
	if len(disputes) > 0 {
		return new(dbgen.ConflictReasonItemAlreadySold)
	}
	return nil
}

func validateUpload(upload Upload) error {
	if totalCents := sumPrices(upload.Lines); upload.TotalCents != totalCents {
		return apperror.Invalid("totalCents", apperror.FieldMismatch,
			"totalCents must equal the sum of the lines, %d, received %d", totalCents, upload.TotalCents)
	}
	if upload.TenderedCents < upload.TotalCents {
		return apperror.Invalid("tenderedCents", apperror.FieldOutOfRange,
			"tenderedCents must be at least totalCents, %d, received %d", upload.TotalCents, upload.TenderedCents)
	}
	if changeCents := upload.TenderedCents - upload.TotalCents; upload.ChangeCents != changeCents {
		return apperror.Invalid("changeCents", apperror.FieldMismatch,
			"changeCents must equal tenderedCents minus totalCents, %d, received %d", changeCents, upload.ChangeCents)
	}
	return validateLines("lines", upload.Lines)
}

// resolveCashier returns the user under whom a sale is recorded. It admits former members, whose
// sales another user can upload from the same device. If cashierID names no user, it returns the
// uploader, because a restored backup lacks the accounts that were created after it.
func resolveCashier(ctx context.Context, tx *database.BazaarTx, cashierID uuid.UUID) (uuid.UUID, error) {
	if cashierID == tx.Actor.UserID {
		return cashierID, nil
	}
	isMember, err := tx.HasEverBeenMember(ctx, dbgen.HasEverBeenMemberParams{BazaarID: tx.Bazaar.ID, UserID: cashierID})
	if err != nil || isMember {
		return cashierID, err
	}
	isKnownUser, err := tx.IsKnownUser(ctx, cashierID)
	if err != nil {
		return uuid.Nil, err
	}
	if isKnownUser {
		return uuid.Nil, apperror.Invalid("cashierId", apperror.FieldNotFound,
			"cashierId must name a current or former member of bazaar %s, received %s", tx.Bazaar.ID, cashierID)
	}
	return tx.Actor.UserID, nil
}

// checkRepeatedUpload returns database.ErrUnchanged if sale was recorded from upload.
func checkRepeatedUpload(ctx context.Context, tx *database.BazaarTx, sale Sale, upload Upload) error {
	if upload.CashierID != sale.CashierID {
		isKnownUser, err := tx.IsKnownUser(ctx, upload.CashierID)
		if err != nil {
			return err
		}
		if !isKnownUser {
			// The sale was recorded under its first uploader, who need not be the actor.
			upload.CashierID = sale.CashierID
		}
	}
	if !isSameSale(sale, upload) {
		return apperror.Unprocessable(apperror.CodeSaleIDReused, "id %s belongs to a different sale", upload.ID)
	}
	return database.ErrUnchanged
}

func isSameSale(sale Sale, upload Upload) bool {
	return sale.BazaarID == upload.BazaarID &&
		sale.RegisterID == upload.RegisterID &&
		sale.CashierID == upload.CashierID &&
		sale.CreatedAt.Equal(upload.CreatedAt) &&
		sale.TenderedCents == upload.TenderedCents &&
		areLinesEqual(sale.Lines, upload.Lines)
}
