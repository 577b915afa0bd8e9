import type { RootState } from './store';
import type { CartLine, PauseReason, QueueEntry } from './types';

const NO_LINES: CartLine[] = [];

/** The cart keeps showing a sale's lines until the storage write of that sale is confirmed. */
export function selectCartLines(state: RootState, bazaarId: string): CartLine[] {
  const { unconfirmedSale } = state.syncStatus;
  if (unconfirmedSale?.bazaarId === bazaarId) {
    return unconfirmedSale.lines;
  }
  return state.carts[bazaarId]?.lines ?? NO_LINES;
}

/** Leaves out a sale whose storage write can still fail. */
export function selectConfirmedQueue(state: RootState): QueueEntry[] {
  return state.queue.filter(({ sale }) => sale.id !== state.syncStatus.unconfirmedSale?.id);
}

export function selectBazaarQueue(state: RootState, bazaarId: string): QueueEntry[] {
  return selectConfirmedQueue(state).filter(({ sale }) => sale.bazaarId === bazaarId);
}

/** All fields but `totalUnsyncedCount` describe the selected bazaar. */
export interface QueueStatus {
  unsyncedCount: number;
  totalUnsyncedCount: number;
  rejectedCount: number;
  pauseReason: PauseReason | null;
}

export function selectQueueStatus(state: RootState): QueueStatus {
  const bazaarId = state.session.selectedBazaar?.id ?? '';
  const queue = selectBazaarQueue(state, bazaarId);
  return {
    unsyncedCount: queue.length,
    totalUnsyncedCount: selectConfirmedQueue(state).length,
    rejectedCount: queue.filter(({ rejectionCode }) => rejectionCode !== null).length,
    pauseReason: queue.length > 0 ? (state.syncStatus.pauseReasons[bazaarId] ?? null) : null,
  };
}

export function selectDraftJson({ session, drafts }: RootState, key: string): string | undefined {
  return session.user ? drafts[session.user.id]?.[key] : undefined;
}

export function selectRegisterName(state: RootState, suggestedName: string): string {
  const chosenName = state.settings.registerName?.trim() ?? '';
  return chosenName === '' ? suggestedName : chosenName;
}
