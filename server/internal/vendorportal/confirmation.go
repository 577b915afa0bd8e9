package vendorportal

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// Confirmation is a sign-up whose mail has been opened. Refusal is nil if its address has a vendor.
type Confirmation struct {
	Admission
	SignUp dbgen.VendorSignUp

	vendors []dbgen.Vendor
}

// HasVendor reports whether the address of the sign-up has a vendor number.
func (c Confirmation) HasVendor() bool {
	return len(c.vendors) > 0
}

// GetConfirmation resolves the token of a confirmation link.
func (s *Service) GetConfirmation(ctx context.Context, token string) (Confirmation, error) {
	return loadConfirmation(ctx, s.db.Queries, token)
}

// ConfirmSignUp creates the vendor, mails their link, and returns that link's token. An address
// that has a vendor gets that vendor's token, so repeating the call takes no second number.
func (s *Service) ConfirmSignUp(ctx context.Context, token string) (linkToken string, err error) {
	initialConfirmation, err := s.GetConfirmation(ctx, token)
	if err != nil {
		return "", err
	}
	err = s.db.WithBazaarLock(ctx, authz.NewSystemActor(), initialConfirmation.Bazaar.ID, authz.EditVendors, func(tx *database.BazaarTx) error {
		// Only under the lock is the vendor count exact.
		confirmation, err := loadConfirmation(ctx, tx.Queries, token)
		if err != nil {
			return err
		}
		vendor, err := s.admitVendor(ctx, tx, confirmation)
		if err != nil {
			return err
		}
		linkToken = *vendor.PortalToken
		return tx.ConfirmVendorSignUp(ctx, confirmation.SignUp.ID)
	})
	return linkToken, err
}

func loadConfirmation(ctx context.Context, queries *dbgen.Queries, token string) (Confirmation, error) {
	row, err := queries.GetVendorSignUp(ctx, hashToken(token))
	if database.IsNoRows(err) {
		return Confirmation{}, errUnknownLink
	}
	if err != nil {
		return Confirmation{}, err
	}
	confirmation := Confirmation{SignUp: row.VendorSignUp}
	if confirmation.Admission, err = checkAdmission(ctx, queries, row.Bazaar); err != nil {
		return Confirmation{}, err
	}
	confirmation.vendors, err = queries.ListVendorsWithEmail(ctx, dbgen.ListVendorsWithEmailParams{BazaarID: row.Bazaar.ID, Email: row.VendorSignUp.Email})
	switch {
	case err != nil:
		return Confirmation{}, err
	case confirmation.HasVendor():
		confirmation.Refusal = nil
	case row.VendorSignUp.IsConfirmed:
		// The team has since deleted the vendor or changed their address.
		return Confirmation{}, errUnknownLink
	}
	return confirmation, nil
}

// admitVendor returns the vendor of a confirmation, with a link.
func (s *Service) admitVendor(ctx context.Context, tx *database.BazaarTx, confirmation Confirmation) (dbgen.Vendor, error) {
	if confirmation.Refusal != nil {
		return dbgen.Vendor{}, confirmation.Refusal
	}
	if confirmation.HasVendor() {
		return issueLink(ctx, tx, confirmation.vendors[0].ID)
	}
	signUp := confirmation.SignUp
	newVendor := catalog.NewVendor{ID: uuid.New(), VendorFields: catalog.VendorFields{Name: signUp.Name, Email: signUp.Email, Phone: signUp.Phone}}
	if _, err := catalog.InsertVendor(ctx, tx, newVendor); err != nil {
		return dbgen.Vendor{}, err
	}
	vendor, err := issueLink(ctx, tx, newVendor.ID)
	if err != nil {
		return dbgen.Vendor{}, err
	}
	composer, err := s.newComposer(tx.Bazaar)
	if err != nil {
		return dbgen.Vendor{}, err
	}
	return vendor, s.outbox.AddMessages(ctx, tx.Tx, composer.composeLinkMail(vendor))
}
