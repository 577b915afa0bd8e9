import type { Membership } from '../../api/generated';

function isActiveOrganizer({ role, status }: Membership): boolean {
  return role === 'organizer' && status === 'active';
}

/** The last active organizer can be neither removed nor demoted. */
export function isLastOrganizer(member: Membership, team: readonly Membership[]): boolean {
  return isActiveOrganizer(member) && team.filter(isActiveOrganizer).length === 1;
}

export function getMemberName({ displayName, invitedEmail }: Membership): string {
  return displayName ?? invitedEmail;
}

export function isInvitationExpired(member: Membership, nowMs: number): boolean {
  return member.status === 'invited' && Date.parse(member.invitationExpiresAt ?? '') <= nowMs;
}
