import { changeRegister, type RegisterChanges } from '../storage/registersSlice';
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
