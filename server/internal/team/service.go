// Package team holds the use cases for a bazaar's members and invitations.
package team

import (
	"context"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/audit"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/mail"
)

// Service implements the team use cases.
type Service struct {
	db        *database.DB
	outbox    *mail.Outbox
	publicURL string
}

// NewService returns a Service whose invitations link to publicURL.
func NewService(db *database.DB, outbox *mail.Outbox, publicURL string) *Service {
	return &Service{db: db, outbox: outbox, publicURL: publicURL}
}

// Member is an active membership or an open invitation.
type Member struct {
	dbgen.Membership
	// DisplayName is nil for an open invitation.
	DisplayName *string
	// InvitationCode is set only by the call that generates it, because only its hash is stored.
	InvitationCode *string
}

// ListMembers lists the team in the order of invitation.
func (s *Service) ListMembers(
	ctx context.Context, actor authz.Actor, bazaarID uuid.UUID, page database.PageRequest[database.TimeKey],
) (database.Page[Member, database.TimeKey], error) {
	if _, err := s.db.Authorize(ctx, actor, bazaarID, authz.ManageTeam); err != nil {
		return database.Page[Member, database.TimeKey]{}, err
	}
	params := dbgen.ListMembershipsParams{BazaarID: bazaarID, RowLimit: page.RowLimit()}
	if page.After != nil {
		params.AfterTime, params.AfterID = &page.After.Time, &page.After.ID
	}
	rows, err := s.db.ListMemberships(ctx, params)
	members := make([]Member, len(rows))
	for index, row := range rows {
		members[index] = Member{Membership: row.Membership, DisplayName: row.DisplayName}
	}
	return database.NewPage(page, members, func(member Member) database.TimeKey {
		return database.TimeKey{Time: member.CreatedAt, ID: member.ID}
	}), err
}

// ChangeRole sets the role of a member or an invitation.
func (s *Service) ChangeRole(
	ctx context.Context, actor authz.Actor, bazaarID, membershipID uuid.UUID, role dbgen.MembershipRole,
) (member Member, err error) {
	err = s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageTeam, func(tx *database.BazaarTx) error {
		if member, err = getMember(ctx, tx, membershipID); err != nil {
			return err
		}
		previousRole := member.Role
		if role == previousRole {
			return database.ErrUnchanged
		}
		if err := refuseLastOrganizer(ctx, tx, member); err != nil {
			return err
		}
		if err := expireIssuedInvitations(ctx, tx, member); err != nil {
			return err
		}
		member.Membership, err = tx.UpdateMembershipRole(ctx, dbgen.UpdateMembershipRoleParams{ID: membershipID, Role: role})
		if err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.RoleChanged, audit.Details{
			MembershipID:  &membershipID,
			PreviousValue: new(string(previousRole)),
			NewValue:      new(string(role)),
		})
	})
	return member, err
}

// RemoveMember ends a membership or withdraws an invitation.
func (s *Service) RemoveMember(ctx context.Context, actor authz.Actor, bazaarID, membershipID uuid.UUID) error {
	return s.db.WithBazaarLock(ctx, actor, bazaarID, authz.ManageTeam, func(tx *database.BazaarTx) error {
		member, err := getMember(ctx, tx, membershipID)
		if err != nil {
			return err
		}
		if err := refuseLastOrganizer(ctx, tx, member); err != nil {
			return err
		}
		if err := expireIssuedInvitations(ctx, tx, member); err != nil {
			return err
		}
		if err := tx.RemoveMembership(ctx, membershipID); err != nil {
			return err
		}
		return audit.RecordEvent(ctx, tx, audit.MemberRemoved, audit.Details{
			MembershipID:  &membershipID,
			PreviousValue: new(string(member.Role)),
		})
	})
}

func getMember(ctx context.Context, tx *database.BazaarTx, membershipID uuid.UUID) (Member, error) {
	row, err := tx.GetMembership(ctx, dbgen.GetMembershipParams{ID: membershipID, BazaarID: tx.Bazaar.ID})
	return Member{Membership: row.Membership, DisplayName: row.DisplayName}, database.MapNotFound(err, "membership", membershipID)
}

func refuseLastOrganizer(ctx context.Context, tx *database.BazaarTx, member Member) error {
	if member.Role != dbgen.MembershipRoleOrganizer || member.Status != dbgen.MembershipStatusActive {
		return nil
	}
	team, err := tx.CountTeam(ctx, tx.Bazaar.ID)
	if err != nil {
		return err
	}
	if team.OrganizerCount == 1 {
		return apperror.Conflict(apperror.CodeLastOrganizer, "membership %s is the last active organizer", member.ID)
	}
	return nil
}
