import { headHealth } from '../api/generated';
import { changeRegister, isRegisterSelling, type RegisterChanges } from '../storage/registersSlice';
import { sendDueHeartbeats } from './heartbeat';
import { assertWithinLimits } from './saleLimits';
import type { SyncContext } from './types';

/** Each action resolves when it is stored. The next heartbeat reports it to the server. */
export interface RegisterActions {
  setFloat: (floatCents: number | null) => Promise<void>;
  closeRegister: (countedCents: number | null) => Promise<void>;
  reopenRegister: () => Promise<void>;
}

export function createRegisterActions(context: SyncContext, bazaarId: string): RegisterActions {
  async function saveChanges(changes: RegisterChanges): Promise<void> {
    assertWithinLimits('floatCents', changes.floatCents ?? 0);
    assertWithinLimits('countedCents', changes.countedCents ?? 0);
    context.store.dispatch(changeRegister({ bazaarId, changes }));
    await context.confirmWrite();
  }

  return {
    setFloat: (floatCents) => saveChanges({ floatCents }),
    closeRegister: (countedCents) => saveChanges({ isClosedByUser: true, countedCents }),
    reopenRegister: () => saveChanges({ isClosedByUser: false, countedCents: null }),
  };
}

/**
 * Reports `isSelling: false` for `bazaarIds` and then runs `revokeAccess`, after which the server
 * refuses their heartbeats. If that rejects, the registers sell again.
 */
export async function withClosedRegisters(
  context: SyncContext,
  bazaarIds: string[],
  revokeAccess: () => Promise<void>,
): Promise<void> {
  const { client, store } = context;
  // An offline register must not close, because reopening it needs the server.
  await headHealth({ client });
  const sellingBazaarIds = bazaarIds.filter((bazaarId) => {
    const register = store.getState().registers[bazaarId];
    return register && isRegisterSelling(register);
  });

  function changeRegisters(changes: RegisterChanges): void {
    for (const bazaarId of sellingBazaarIds) {
      store.dispatch(changeRegister({ bazaarId, changes }));
    }
  }

  // A refresh of the selected bazaar would undo `isActive: false` during the request.
  changeRegisters({ isClosedByUser: true });
  try {
    await sendDueHeartbeats(context);
    await revokeAccess();
    changeRegisters({ isActive: false });
  } finally {
    changeRegisters({ isClosedByUser: false });
  }
}
