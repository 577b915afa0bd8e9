package vendorportal

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/ratelimit"
)

var (
	itemFormLimit = ratelimit.Limit{Name: "item forms per vendor", MaxCount: 300, Window: 10 * time.Minute}
	fileFormLimit = ratelimit.Limit{Name: "imports and label files per vendor", MaxCount: 60, Window: 10 * time.Minute}

	// errUnknownLink is the same for every cause, and omits the token.
	errUnknownLink = apperror.NotFound("link is unknown, revoked, expired or disabled")
)

// Session is the access that a vendor's link grants. A link follows carried items from bazaar to
// bazaar, and Actor and Bazaar are those of the latest.
type Session struct {
	Actor  authz.Actor
	Bazaar dbgen.Bazaar

	linkedBazaars []dbgen.ListLinkedBazaarsRow
}

// Result is a vendor's settlement in a settled bazaar.
type Result struct {
	dbgen.Settlement
	Bazaar dbgen.Bazaar
	// Actor is the vendor in Bazaar.
	Actor authz.Actor
}

// Authenticate returns the session of a link's token.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	linkedBazaars, err := s.db.ListLinkedBazaars(ctx, token)
	if err != nil {
		return Session{}, err
	}
	linkedBazaars = slices.DeleteFunc(linkedBazaars, func(linked dbgen.ListLinkedBazaarsRow) bool { return !linked.Bazaar.UseVendorPortal })
	if len(linkedBazaars) == 0 {
		return Session{}, errUnknownLink
	}
	latest := linkedBazaars[0]
	return Session{Actor: authz.NewVendorActor(latest.Bazaar.ID, latest.VendorID), Bazaar: latest.Bazaar, linkedBazaars: linkedBazaars}, nil
}

// ListSoldLines returns the sale lines that the vendor's settlement counts, or would count now.
func (s *Service) ListSoldLines(ctx context.Context, session Session) ([]dbgen.ListCountedLinesRow, error) {
	return s.db.ListCountedLines(ctx, []uuid.UUID{session.Actor.VendorID})
}

// ListResults returns the vendor's results in all bazaars of the link, latest first.
func (s *Service) ListResults(ctx context.Context, session Session) ([]Result, error) {
	var vendorIDs []uuid.UUID
	for _, linked := range session.linkedBazaars {
		if linked.Bazaar.Status == dbgen.BazaarStatusSettled {
			vendorIDs = append(vendorIDs, linked.VendorID)
		}
	}
	settlements, err := s.db.ListSettlementsByVendorID(ctx, vendorIDs)
	var results []Result
	for _, linked := range session.linkedBazaars {
		index := slices.IndexFunc(settlements, func(row dbgen.Settlement) bool { return row.VendorID == linked.VendorID })
		if index >= 0 {
			actor := authz.NewVendorActor(linked.Bazaar.ID, linked.VendorID)
			results = append(results, Result{Settlement: settlements[index], Bazaar: linked.Bazaar, Actor: actor})
		}
	}
	return results, err
}

// LimitItemForm counts a form that adds, changes or deletes one item, and refuses it past the limit.
func (s *Service) LimitItemForm(ctx context.Context, session Session) error {
	return itemFormLimit.RecordHit(ctx, s.db.Queries, session.Actor.VendorID.String())
}

// LimitFileForm counts a form that imports a list or renders labels, and refuses it past the limit.
func (s *Service) LimitFileForm(ctx context.Context, session Session) error {
	return fileFormLimit.RecordHit(ctx, s.db.Queries, session.Actor.VendorID.String())
}
