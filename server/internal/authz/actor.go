// Package authz says who acts and what each role may do.
package authz

import (
	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
)

// Actor is the caller of a use case: a signed-in user, one vendor through the portal, or the
// server itself. The zero Actor may do nothing.
type Actor struct {
	// UserID and SessionID are set for a user.
	UserID    uuid.UUID
	SessionID uuid.UUID
	// BazaarID and VendorID are set for a vendor.
	BazaarID uuid.UUID
	VendorID uuid.UUID

	isSystem bool
}

// NewUserActor returns a user, whose role in a bazaar is that of their membership.
func NewUserActor(userID, sessionID uuid.UUID) Actor {
	return Actor{UserID: userID, SessionID: sessionID}
}

// NewVendorActor returns a vendor, who has RoleVendor in one bazaar.
func NewVendorActor(bazaarID, vendorID uuid.UUID) Actor {
	return Actor{BazaarID: bazaarID, VendorID: vendorID}
}

// NewSystemActor returns the actor of background jobs, which has RoleSystem in every bazaar.
func NewSystemActor() Actor {
	return Actor{isSystem: true}
}

// IsUser reports whether the actor is a signed-in user.
func (a Actor) IsUser() bool {
	return a.UserID != uuid.Nil
}

// IsVendor reports whether the actor is a vendor.
func (a Actor) IsVendor() bool {
	return a.VendorID != uuid.Nil
}

// ResolveRole returns the actor's role in a bazaar. memberRole is the role of the user's active
// membership, or "" without one. To an actor with no role the bazaar does not exist.
func (a Actor) ResolveRole(bazaarID uuid.UUID, memberRole Role) (Role, error) {
	switch {
	case a.isSystem:
		return RoleSystem, nil
	case a.IsVendor() && a.BazaarID == bazaarID:
		return RoleVendor, nil
	case a.IsUser() && memberRole != "":
		return memberRole, nil
	default:
		return "", apperror.NotFound("bazaar %s does not exist", bazaarID)
	}
}

// RequireVendorAccess refuses a vendor access to the records of another vendor. Every use case
// whose permission RoleVendor holds calls it with the owner of the records.
func (a Actor) RequireVendorAccess(vendorID uuid.UUID) error {
	if a.IsVendor() && a.VendorID != vendorID {
		return apperror.NotFound("vendor %s has no such record", a.VendorID)
	}
	return nil
}
