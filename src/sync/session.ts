import {
  logIn,
  logOut,
  registerAccount,
  type AccountCreate,
  type Credentials,
  type Session,
} from '../api/generated';
import type { TokenStore } from '../services/types';
import { beginSignOut, endSession, startSession } from '../storage/actions';
import { deleteAllCatalogs } from '../storage/catalogWrites';
import { addNotice } from '../storage/syncStatusSlice';
import { sendDueHeartbeats } from './heartbeat';
import type { SyncContext } from './types';

/** Signing out waits this long for each request, and then ends the session on the device alone. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export interface SessionManager {
  getToken: () => string | null;
  signIn: (credentials: Credentials) => Promise<void>;
  registerAccount: (account: AccountCreate) => Promise<void>;
  signOut: () => Promise<void>;
  expireSession: () => void;
}

/** No way of ending a session touches the carts, the queue, the sale history or a register's id. */
export async function restoreSession(
  context: SyncContext,
  tokenStore: TokenStore,
  storedToken: string | null,
): Promise<SessionManager> {
  const { client, clock, store, database, events, errorReporter } = context;
  const storedUser = store.getState().session.user;
  // The iOS keychain outlasts an uninstall, so a token counts only together with its user.
  let token = storedUser ? storedToken : null;

  async function openSession(session: Session): Promise<void> {
    await tokenStore.writeToken(session.token);
    token = session.token;
    errorReporter.setUserId(session.user.id);
    store.dispatch(startSession(session.user));
  }

  async function closeSession(): Promise<void> {
    token = null;
    store.dispatch(endSession());
    events.emit('sessionEnded');
    errorReporter.setUserId(null);
    try {
      await Promise.all([
        tokenStore.deleteToken(),
        deleteAllCatalogs(database),
        context.confirmWrite(),
      ]);
    } catch (error) {
      errorReporter.reportError(error, 'signOut');
    }
  }

  async function signOut(): Promise<void> {
    store.dispatch(beginSignOut());
    await waitForRequest(sendDueHeartbeats(context));
    await waitForRequest(logOut({ client }));
    await closeSession();
  }

  /** Resolves when `request` settles in either way, or after `SIGN_OUT_TIMEOUT_MS`. */
  function waitForRequest(request: Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(resolve, SIGN_OUT_TIMEOUT_MS);
      void Promise.allSettled([request]).then(() => {
        cancelTimer();
        resolve();
      });
    });
  }

  if (storedUser && token === null) {
    await closeSession();
  }
  errorReporter.setUserId(store.getState().session.user?.id ?? null);

  return {
    getToken: () => token,
    signIn: async (body) => openSession((await logIn({ client, body })).data),
    registerAccount: async (body) => openSession((await registerAccount({ client, body })).data),
    signOut,
    expireSession: (): void => {
      if (!store.getState().syncStatus.isSigningOut) {
        void closeSession();
        store.dispatch(addNotice('sessionExpired'));
      }
    },
  };
}
