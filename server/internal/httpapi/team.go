package httpapi

import (
	"context"

	"tagtill/server/api"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/team"
)

func (h *handler) ListMemberships(ctx context.Context, request api.ListMembershipsRequestObject) (api.ListMembershipsResponseObject, error) {
	pageRequest, err := parsePageRequest[database.TimeKey](request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Team.ListMembers(ctx, getActor(ctx), request.BazaarID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListMemberships200JSONResponse{Data: mapSlice(page.Rows, mapMembership), NextCursor: encodeCursor(page.Next)}, nil
}

func (h *handler) CreateMembership(ctx context.Context, request api.CreateMembershipRequestObject) (api.CreateMembershipResponseObject, error) {
	member, isCreated, err := h.Team.InviteMember(ctx, getActor(ctx), request.BazaarID, team.Invitation{
		ID:    request.Body.ID,
		Email: request.Body.InvitedEmail,
		Role:  dbgen.MembershipRole(request.Body.Role),
	})
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return api.CreateMembership200JSONResponse(mapMembership(member)), nil
	}
	return api.CreateMembership201JSONResponse(mapMembership(member)), nil
}

func (h *handler) UpdateMembership(ctx context.Context, request api.UpdateMembershipRequestObject) (api.UpdateMembershipResponseObject, error) {
	member, err := h.Team.ChangeRole(ctx, getActor(ctx), request.BazaarID, request.ID, dbgen.MembershipRole(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.UpdateMembership200JSONResponse(mapMembership(member)), nil
}

func (h *handler) DeleteMembership(ctx context.Context, request api.DeleteMembershipRequestObject) (api.DeleteMembershipResponseObject, error) {
	return api.DeleteMembership204Response{}, h.Team.RemoveMember(ctx, getActor(ctx), request.BazaarID, request.ID)
}

func (h *handler) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	member, err := h.Team.ResendInvitation(ctx, getActor(ctx), request.BazaarID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ResendInvitation200JSONResponse(mapMembership(member)), nil
}

func (h *handler) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	member, err := h.Team.AcceptInvitation(ctx, getActor(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.AcceptInvitation200JSONResponse(mapMembership(member)), nil
}

func mapMembership(member team.Member) api.Membership {
	return api.Membership{
		ID:                  member.ID,
		BazaarID:            member.BazaarID,
		UserID:              member.UserID,
		DisplayName:         member.DisplayName,
		InvitedEmail:        member.InvitedEmail,
		Role:                api.Role(member.Role),
		Status:              api.MembershipStatus(member.Status),
		InvitationExpiresAt: member.InvitationExpiresAt,
		InvitationCode:      member.InvitationCode,
	}
}
