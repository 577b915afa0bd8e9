import { useMemo } from 'react';

import type { User } from '../api/generated';
import { useDevice } from '../context/DeviceContext';
import { setUser } from '../storage/sessionSlice';
import type { SessionManager } from '../sync/session';
import { useAppSelector } from './useAppSelector';

interface Auth extends Pick<SessionManager, 'signIn' | 'registerAccount' | 'signOut'> {
  user: User | null;
  storeUser: (user: User) => void;
}

export function useAuth(): Auth {
  const { session, store } = useDevice();
  const user = useAppSelector((state) => state.session.user);
  return useMemo<Auth>(
    () => ({
      user,
      signIn: session.signIn,
      registerAccount: session.registerAccount,
      signOut: session.signOut,
      storeUser: (changedUser) => store.dispatch(setUser(changedUser)),
    }),
    [user, session, store],
  );
}
