package vendorportal

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"tagtill/server/internal/authz"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// CreateLink returns the URL of a vendor's link, and creates the link if none is active. Whoever
// has the URL can open it, so the actor needs access to everything that the link shows.
func (s *Service) CreateLink(ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID) (url string, err error) {
	if _, err := s.authorize(ctx, actor, bazaarID, authz.SharePortalLinks); err != nil {
		return "", err
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.SharePortalLinks, func(tx *database.BazaarTx) error {
		vendor, err := catalog.LoadVendorScope(ctx, tx.Queries, tx.Access, &vendorID)
		if err != nil {
			return err
		}
		linkedVendor, err := issueLink(ctx, tx, vendorID)
		if err != nil {
			return err
		}
		if err := requireShareAccess(ctx, tx, *linkedVendor.PortalToken); err != nil {
			return err
		}
		url = s.buildVendorURL(linkedVendor)
		if vendor.PortalToken != nil {
			return database.ErrUnchanged
		}
		return nil
	})
	return url, err
}

// RevokeLink ends a vendor's link in every bazaar that shares it. It also works while the module is
// off, so that a link does not return with the module.
func (s *Service) RevokeLink(ctx context.Context, actor authz.Actor, bazaarID, vendorID uuid.UUID) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.SharePortalLinks, func(tx *database.BazaarTx) error {
		vendor, err := catalog.LoadVendorScope(ctx, tx.Queries, tx.Access, &vendorID)
		if err != nil {
			return err
		}
		if vendor.PortalToken == nil {
			return database.ErrUnchanged
		}
		linkedBazaars, err := tx.ListLinkedBazaars(ctx, *vendor.PortalToken)
		if err != nil {
			return err
		}
		if err := requireLatestBazaarAccess(ctx, tx, linkedBazaars); err != nil {
			return err
		}
		return tx.RevokePortalToken(ctx, *vendor.PortalToken)
	})
}

func (s *Service) buildVendorURL(vendor dbgen.Vendor) string {
	return s.buildURL(RootPath, *vendor.PortalToken)
}

// issueLink returns a vendor who is not deleted, with a PortalToken.
func issueLink(ctx context.Context, tx *database.BazaarTx, vendorID uuid.UUID) (dbgen.Vendor, error) {
	if err := tx.IssuePortalTokens(ctx, []uuid.UUID{vendorID}); err != nil {
		return dbgen.Vendor{}, err
	}
	return tx.GetVendorByID(ctx, vendorID)
}

// ensureLinks returns vendors with a PortalToken each, in any order, without those deleted meanwhile.
// It takes the bazaar lock only if a token is missing.
func (s *Service) ensureLinks(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, vendors []dbgen.Vendor,
) (linkedVendors []dbgen.Vendor, err error) {
	lacksLink := func(vendor dbgen.Vendor) bool { return vendor.PortalToken == nil }
	if !slices.ContainsFunc(vendors, lacksLink) {
		return vendors, nil
	}
	vendorIDs := make([]uuid.UUID, len(vendors))
	for index, vendor := range vendors {
		vendorIDs[index] = vendor.ID
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.SharePortalLinks, func(tx *database.BazaarTx) error {
		if err := tx.IssuePortalTokens(ctx, vendorIDs); err != nil {
			return err
		}
		linkedVendors, err = tx.ListVendorsByID(ctx, vendorIDs)
		return err
	})
	return slices.DeleteFunc(linkedVendors, lacksLink), err
}
