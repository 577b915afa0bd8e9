import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';

import { parseInvitationLink } from '../utils/invitationLink';

interface InvitationLink {
  /** The code of the link that opened the app. It is retained until the user has signed in. */
  pendingCode: string | null;
  clearPendingCode: () => void;
}

const InvitationLinkContext = createContext<InvitationLink | null>(null);

export function InvitationLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const [pendingCode, setPendingCode] = useState<string | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const code = parseInvitationLink(url ?? '');
      if (code !== null) {
        setPendingCode(code);
      }
    }

    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      receiveUrl(url);
    });
    return (): void => {
      subscription.remove();
    };
  }, []);

  const invitationLink = useMemo(
    (): InvitationLink => ({
      pendingCode,
      clearPendingCode: (): void => {
        setPendingCode(null);
      },
    }),
    [pendingCode],
  );

  return <InvitationLinkContext value={invitationLink}>{children}</InvitationLinkContext>;
}

export function useInvitationLink(): InvitationLink {
  const invitationLink = useContext(InvitationLinkContext);
  if (!invitationLink) {
    throw new Error('useInvitationLink requires an InvitationLinkProvider ancestor');
  }
  return invitationLink;
}
