package vendorportal

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/input"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/ratelimit"
)

const signUpLifetime = 48 * time.Hour

// signUpLimit allows 300 sign-ups an hour, because many vendors can share one IP address.
var signUpLimit = ratelimit.Limit{Name: "sign-ups per IP address", MaxCount: 300, Window: time.Hour}

// Admission says whether a bazaar takes new vendors.
type Admission struct {
	Bazaar dbgen.Bazaar
	// Refusal is the reason why it does not, or nil.
	Refusal error
}

// SignUp is the input of RequestSignUp.
type SignUp struct {
	// ID makes a repeated request send no further mail.
	ID       uuid.UUID
	Fields   catalog.VendorFields
	ClientIP string
}

// GetSignUpLink returns the URL of a bazaar's public sign-up page.
func (s *Service) GetSignUpLink(ctx context.Context, actor authz.Actor, bazaarID uuid.UUID) (string, error) {
	access, err := s.authorize(ctx, actor, bazaarID, authz.SharePortalLinks)
	if err != nil {
		return "", err
	}
	if !access.Bazaar.AllowVendorSignUp {
		return "", apperror.Conflict(apperror.CodePortalDisabled, "allowVendorSignUp is false in bazaar %s", bazaarID)
	}
	return s.buildURL(SignUpPath, access.Bazaar.SignUpToken.String()), nil
}

// GetAdmission resolves the token of a sign-up link. It follows NextBazaarID, so a published link
// stays valid after a carry-over.
func (s *Service) GetAdmission(ctx context.Context, token string) (Admission, error) {
	signUpToken, err := uuid.Parse(token)
	if err != nil {
		return Admission{}, errUnknownLink
	}
	bazaar, err := s.db.GetSignUpBazaar(ctx, signUpToken)
	for err == nil && isSignUpEnabled(bazaar) && bazaar.NextBazaarID != nil {
		var next database.Access
		next, err = s.db.Authorize(ctx, authz.NewSystemActor(), *bazaar.NextBazaarID, authz.ViewBazaar)
		bazaar = next.Bazaar
	}
	if err != nil && !database.IsNoRows(err) {
		return Admission{}, err
	}
	return checkAdmission(ctx, s.db.Queries, bazaar)
}

// RequestSignUp mails a known address its links, and any other a link that confirms the sign-up.
// The result does not tell them apart. If admission refuses new vendors, only the address is read,
// and only a known one gets mail.
func (s *Service) RequestSignUp(ctx context.Context, admission Admission, signUp SignUp) error {
	fields, err := normalizeSignUpFields(admission, signUp.Fields)
	if err != nil {
		return err
	}
	if err := signUpLimit.RecordHit(ctx, s.db.Queries, signUp.ClientIP); err != nil {
		return err
	}
	token := rand.Text()
	messages, err := s.composeSignUpMail(ctx, admission, fields.Email, token)
	if err != nil {
		return err
	}
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		insertedCount, err := tx.InsertVendorSignUp(ctx, dbgen.InsertVendorSignUpParams{
			ID: signUp.ID, BazaarID: admission.Bazaar.ID, TokenHash: hashToken(token), ExpiresAt: time.Now().Add(signUpLifetime),
			Name: fields.Name, Email: fields.Email, Phone: fields.Phone,
		})
		if err != nil || insertedCount == 0 {
			return err
		}
		if err := mail.RecipientLimit.RecordHit(ctx, tx.Queries, fields.Email); err != nil {
			return err
		}
		return s.outbox.AddMessages(ctx, tx, messages...)
	})
}

func normalizeSignUpFields(admission Admission, fields catalog.VendorFields) (catalog.VendorFields, error) {
	if admission.Refusal != nil {
		email, err := input.RequireEmail("email", fields.Email)
		return catalog.VendorFields{Email: email}, err
	}
	if err := fields.Normalize(); err != nil {
		return fields, err
	}
	_, err := input.RequireText("email", fields.Email)
	return fields, err
}

func (s *Service) composeSignUpMail(ctx context.Context, admission Admission, email, token string) ([]mail.Message, error) {
	bazaar := admission.Bazaar
	composer, err := s.newComposer(bazaar)
	if err != nil {
		return nil, err
	}
	vendors, err := s.db.ListVendorsWithEmail(ctx, dbgen.ListVendorsWithEmailParams{BazaarID: bazaar.ID, Email: email})
	if err != nil {
		return nil, err
	}
	if len(vendors) == 0 && admission.Refusal == nil {
		return []mail.Message{composer.composeConfirmationMail(email, token)}, nil
	}
	vendors, err = s.ensureLinks(ctx, authz.NewSystemActor(), bazaar.ID, vendors)
	messages := make([]mail.Message, len(vendors))
	for index, vendor := range vendors {
		messages[index] = composer.composeLinkMail(vendor)
	}
	// Several vendors can share one address. One request sends at most RecipientLimit.MaxCount messages.
	return messages[:min(len(messages), mail.RecipientLimit.MaxCount)], err
}

func isSignUpEnabled(bazaar dbgen.Bazaar) bool {
	return bazaar.UseVendorPortal && bazaar.AllowVendorSignUp
}

// checkAdmission admits vendors while they could still enter items, up to MaxVendorCount.
func checkAdmission(ctx context.Context, queries *dbgen.Queries, bazaar dbgen.Bazaar) (Admission, error) {
	if !isSignUpEnabled(bazaar) {
		return Admission{}, errUnknownLink
	}
	vendorCount, err := queries.CountMatchingVendors(ctx, dbgen.CountMatchingVendorsParams{BazaarID: bazaar.ID})
	newVendor := authz.NewVendorActor(bazaar.ID, uuid.New())
	return Admission{Bazaar: bazaar, Refusal: cmp.Or(catalog.CheckItemEntry(bazaar, newVendor), checkVendorLimit(bazaar, vendorCount))}, err
}

func checkVendorLimit(bazaar dbgen.Bazaar, vendorCount int) error {
	if limit := bazaar.MaxVendorCount; limit != nil && vendorCount >= *limit {
		return apperror.Conflict(apperror.CodeVendorLimitReached, "maxVendorCount of %d is reached", *limit)
	}
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
