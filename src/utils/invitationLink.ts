const invitationLinkPattern = /\/join\/?[?#]code=([\w-]{1,100})(?:[&#]|$)/;

export function createInvitationLink(code: string): string {
  return `tagtill://join?code=${code}`;
}

/** Returns the code of an invitation link, or `null` for any other text. */
export function parseInvitationLink(url: string): string | null {
  return invitationLinkPattern.exec(url.trim())?.[1] ?? null;
}
