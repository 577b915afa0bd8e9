// Package vendorportal holds the use cases of the vendor portal: links, sign-up and mailings. With a
// link, a vendor becomes an actor of the same use cases that the API calls.
package vendorportal

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/mail"
)

// The paths of the pages that links lead to. A token follows each.
const (
	RootPath         = "/portal"
	SignUpPath       = RootPath + "/sign-up"
	ConfirmationPath = RootPath + "/confirm"
)

// Service implements the portal's use cases.
type Service struct {
	db        *database.DB
	outbox    *mail.Outbox
	publicURL string
}

// NewService returns a Service whose links start with publicURL.
func NewService(db *database.DB, outbox *mail.Outbox, publicURL string) *Service {
	return &Service{db: db, outbox: outbox, publicURL: publicURL}
}

func (s *Service) buildURL(path, token string) string {
	return s.publicURL + path + "/" + token
}

// authorize is database.DB.Authorize for a use case that needs the portal module.
func (s *Service) authorize(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, permission authz.Permission,
) (database.Access, error) {
	access, err := s.db.Authorize(ctx, actor, bazaarID, permission)
	if err == nil && !access.Bazaar.UseVendorPortal {
		return access, apperror.Conflict(apperror.CodePortalDisabled, "useVendorPortal is false in bazaar %s", bazaarID)
	}
	return access, err
}
