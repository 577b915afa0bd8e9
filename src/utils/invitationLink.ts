const invitationLinkPattern = /\/join\/?[?#]code=([\w-]{1,100})(?:[&#]|$)/;

/** Links to the server's join page, which also opens on a phone without the app. */
export function createInvitationLink(apiUrl: string, code: string): string {
  return `${apiUrl}/join?code=${code}`;
}

/** Returns the code of an invitation link, or `null` for any other text. */
export function parseInvitationLink(url: string): string | null {
  return invitationLinkPattern.exec(url.trim())?.[1] ?? null;
}
