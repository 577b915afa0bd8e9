package account

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

// A 401 would send the app to its sign-in screen.
var errInvalidPassword = apperror.Unprocessable(apperror.CodeInvalidPassword, "password is incorrect")

// DeleteAccount anonymizes the actor's user, ends their memberships and sessions, and keeps their
// sales. It refuses the sole organizer of an open or closed bazaar.
func (s *Service) DeleteAccount(ctx context.Context, actor authz.Actor, password string) error {
	user, err := s.GetUser(ctx, actor)
	if err != nil {
		return err
	}
	err = signInLimit.GuardAttempt(ctx, s.db, user.ID.String(), func() error {
		return s.verifyPassword(ctx, user, password, errInvalidPassword)
	})
	if err != nil {
		return err
	}
	return s.db.WithTransaction(ctx, func(tx *database.Tx) error {
		bazaarIDs, err := tx.ListMemberBazaarIDs(ctx, user.ID)
		if err != nil {
			return err
		}
		for _, bazaarID := range bazaarIDs {
			if err := prepareBazaarForAccountDeletion(ctx, tx, actor, bazaarID); err != nil {
				return err
			}
		}
		if err := erasePersonalData(ctx, tx, user.ID); err != nil {
			return err
		}
		return s.revokeSessions(ctx, tx, user.ID)
	})
}

// prepareBazaarForAccountDeletion locks a bazaar and refuses the sole organizer of an open or
// closed one. A bazaar in setup with no other active member is deleted, because nobody could reach
// its vendors' data afterwards.
func prepareBazaarForAccountDeletion(ctx context.Context, tx *database.Tx, actor authz.Actor, bazaarID uuid.UUID) error {
	locked, err := tx.AcquireBazaarLock(ctx, actor, bazaarID, authz.ViewBazaar)
	if err != nil {
		return err
	}
	team, err := tx.CountTeam(ctx, bazaarID)
	if err != nil {
		return err
	}
	status := locked.Bazaar.Status
	needsOrganizer := status == dbgen.BazaarStatusOpen || status == dbgen.BazaarStatusClosed
	if needsOrganizer && locked.Role == authz.RoleOrganizer && team.OrganizerCount == 1 {
		return apperror.Conflict(apperror.CodeLastOrganizer, "user is the sole organizer of bazaar %s, which is %s", bazaarID, status)
	}
	if status == dbgen.BazaarStatusSetup && team.MemberCount == 1 {
		return tx.DeleteBazaar(ctx, bazaarID)
	}
	return nil
}

func erasePersonalData(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := tx.AnonymizeUser(ctx, userID); err != nil {
		return err
	}
	if err := tx.AnonymizeUserMemberships(ctx, userID); err != nil {
		return err
	}
	if _, err := tx.DeleteUserPasswordResets(ctx, userID); err != nil {
		return err
	}
	return tx.DeleteUserSupportMessages(ctx, userID)
}
