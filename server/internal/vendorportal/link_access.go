package vendorportal

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// requireShareAccess is requireLatestBazaarAccess, and also checks ViewSlips in each bazaar whose
// final slip the link with token shows.
func requireShareAccess(ctx context.Context, tx *database.BazaarTx, token string) error {
	linkedBazaars, err := tx.ListLinkedBazaars(ctx, token)
	if err != nil {
		return err
	}
	if err := requireLatestBazaarAccess(ctx, tx, linkedBazaars); err != nil {
		return err
	}
	for _, linked := range linkedBazaars {
		if linked.Bazaar.UseVendorPortal && linked.Bazaar.Status == dbgen.BazaarStatusSettled {
			if err := requireLinkedBazaarPermission(ctx, tx, linked.Bazaar.ID, authz.ViewSlips); err != nil {
				return err
			}
		}
	}
	return nil
}

// requireLatestBazaarAccess checks SharePortalLinks in the latest of linkedBazaars, where the link acts.
func requireLatestBazaarAccess(ctx context.Context, tx *database.BazaarTx, linkedBazaars []dbgen.ListLinkedBazaarsRow) error {
	if len(linkedBazaars) == 0 {
		// A concurrent request in another bazaar has revoked the token, so it grants nothing.
		return nil
	}
	return requireLinkedBazaarPermission(ctx, tx, linkedBazaars[0].Bazaar.ID, authz.SharePortalLinks)
}

// requireLinkedBazaarPermission returns Forbidden also to a non-member of bazaarID, because the
// requested vendor belongs to tx.Bazaar, of which the actor is a member.
func requireLinkedBazaarPermission(ctx context.Context, tx *database.BazaarTx, bazaarID uuid.UUID, permission authz.Permission) error {
	row, err := tx.GetBazaarAccess(ctx, dbgen.GetBazaarAccessParams{BazaarID: bazaarID, UserID: tx.Actor.UserID})
	if err != nil {
		return err
	}
	if !authz.Role(row.MemberRole).Can(permission) {
		return apperror.Forbidden("user lacks permission %s in a bazaar of this link", permission)
	}
	return nil
}
