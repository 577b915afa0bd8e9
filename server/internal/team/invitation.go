package team

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/i18n"
	"tagtill/server/internal/input"
	"tagtill/server/internal/mail"
	"tagtill/server/internal/onetimecode"
	"tagtill/server/internal/ratelimit"
)

// JoinPagePath is the page that an invitation mail links to, with the code as parameter "code".
const JoinPagePath = "/join"

const invitationLifetime = 30 * 24 * time.Hour

var invitationCodeLimit = ratelimit.Limit{Name: "incorrect invitation codes", MaxCount: 10, Window: 15 * time.Minute}

// Invitation is the input of InviteMember.
type Invitation struct {
	ID    uuid.UUID
	Email string
	Role  dbgen.MembershipRole
}

// InviteMember creates an invitation and mails its code. Repeating the call sends no mail, and
// returns the member without a code and with isCreated false.
func (s *Service) InviteMember(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, invitation Invitation,
) (member Member, isCreated bool, err error) {
	email, err := input.RequireEmail("invitedEmail", invitation.Email)
	if err != nil {
		return Member{}, false, err
	}
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageTeam, func(tx *database.BazaarTx) error {
		if member, err = getMember(ctx, tx, invitation.ID); err == nil {
			return database.ErrUnchanged
		}
		if apperror.GetCode(err) != apperror.CodeNotFound {
			return err
		}
		params := dbgen.InsertInvitationParams{ID: invitation.ID, BazaarID: bazaarID, InvitedEmail: email, Role: invitation.Role}
		if err := insertInvitation(ctx, tx, params); err != nil {
			return err
		}
		isCreated = true
		member, err = s.issueCode(ctx, tx, invitation.ID)
		return err
	})
	return member, isCreated, err
}

// ResendInvitation replaces the code of an open invitation and mails the new one.
func (s *Service) ResendInvitation(
	ctx context.Context, actor authz.Actor, bazaarID, membershipID uuid.UUID,
) (member Member, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageTeam, func(tx *database.BazaarTx) error {
		if member, err = getMember(ctx, tx, membershipID); err != nil {
			return err
		}
		if member.Status == dbgen.MembershipStatusActive {
			return apperror.Conflict(apperror.CodeMembershipActive, "membership %s is already active", membershipID)
		}
		member, err = s.issueCode(ctx, tx, membershipID)
		return err
	})
	return member, err
}

// AcceptInvitation makes the actor the member that code invites. Addresses are not verified, so
// the code alone grants access, whatever the actor's address.
func (s *Service) AcceptInvitation(ctx context.Context, actor authz.Actor, code string) (member Member, err error) {
	var invitation dbgen.Membership
	err = invitationCodeLimit.GuardAttempt(ctx, s.db, actor.UserID.String(), func() error {
		invitation, err = findInvitation(ctx, s.db.Queries, actor, code)
		return err
	})
	if err != nil {
		return Member{}, err
	}
	err = s.db.WithBazaarLock(ctx, authz.NewSystemActor(), invitation.BazaarID, authz.ManageTeam, func(tx *database.BazaarTx) error {
		// The code may have been used or replaced before the lock was acquired.
		if _, err := findInvitation(ctx, tx.Queries, actor, code); err != nil {
			return err
		}
		err := tx.ActivateMembership(ctx, dbgen.ActivateMembershipParams{ID: invitation.ID, UserID: actor.UserID})
		if database.IsUniqueViolation(err) {
			return apperror.Conflict(apperror.CodeMembershipDuplicate, "user is already a member of bazaar %s", tx.Bazaar.ID)
		}
		if err != nil {
			return err
		}
		member, err = getMember(ctx, tx, invitation.ID)
		return err
	})
	return member, err
}

func insertInvitation(ctx context.Context, tx *database.BazaarTx, params dbgen.InsertInvitationParams) error {
	isDuplicate, err := tx.HasMembershipWithEmail(ctx, dbgen.HasMembershipWithEmailParams{BazaarID: params.BazaarID, Email: params.InvitedEmail})
	if err != nil {
		return err
	}
	if isDuplicate {
		return apperror.Conflict(apperror.CodeMembershipDuplicate, "invitedEmail is already a member or invited")
	}
	err = tx.InsertInvitation(ctx, params)
	if database.IsUniqueViolation(err) {
		return apperror.Unprocessable(apperror.CodeIDReused, "id %s belongs to another membership", params.ID)
	}
	return err
}

func findInvitation(ctx context.Context, queries *dbgen.Queries, actor authz.Actor, code string) (dbgen.Membership, error) {
	invitation, err := queries.GetMembershipByCode(ctx, dbgen.GetMembershipByCodeParams{CodeHash: onetimecode.Hash(code), UserID: actor.UserID})
	if database.IsNoRows(err) {
		return invitation, apperror.Unprocessable(apperror.CodeInvalidCode, "code is incorrect, used or expired")
	}
	return invitation, err
}

func (s *Service) issueCode(ctx context.Context, tx *database.BazaarTx, membershipID uuid.UUID) (Member, error) {
	code := onetimecode.Generate()
	invitation, err := tx.UpdateInvitationCode(ctx, dbgen.UpdateInvitationCodeParams{
		ID:        membershipID,
		CodeHash:  onetimecode.Hash(code),
		ExpiresAt: time.Now().Add(invitationLifetime),
		IssuedBy:  tx.Actor.UserID,
	})
	if err != nil {
		return Member{}, err
	}
	return Member{Membership: invitation, InvitationCode: &code}, s.mailInvitation(ctx, tx, invitation, code)
}

// expireIssuedInvitations invalidates the codes that member has seen, with which they could regain
// their role. ResendInvitation makes such an invitation usable again.
func expireIssuedInvitations(ctx context.Context, tx *database.BazaarTx, member Member) error {
	if member.UserID == nil {
		return nil
	}
	return tx.ExpireIssuedInvitations(ctx, dbgen.ExpireIssuedInvitationsParams{BazaarID: tx.Bazaar.ID, IssuedBy: *member.UserID})
}

func (s *Service) mailInvitation(ctx context.Context, tx *database.BazaarTx, invitation dbgen.Membership, code string) error {
	if err := mail.SenderLimit.RecordHit(ctx, tx.Queries, tx.Actor.UserID.String()); err != nil {
		return err
	}
	if err := mail.RecipientLimit.RecordHit(ctx, tx.Queries, invitation.InvitedEmail); err != nil {
		return err
	}
	inviter, err := tx.GetUser(ctx, tx.Actor.UserID)
	if err != nil {
		return err
	}
	translator := i18n.NewTranslator(tx.Bazaar.Locale)
	values := i18n.Values{
		"InviterName":     inviter.DisplayName,
		"BazaarName":      tx.Bazaar.Name,
		"RoleDescription": translator.Translate("invitation.roles."+string(invitation.Role), nil),
		"Code":            code,
		"Link":            s.publicURL + JoinPagePath + "?code=" + code,
	}
	return s.outbox.AddMessages(ctx, tx.Tx, mail.Message{
		Recipient: invitation.InvitedEmail,
		ReplyTo:   inviter.Email,
		Subject:   translator.Translate("invitation.subject", values),
		Body:      translator.Translate("invitation.body", values),
	})
}
