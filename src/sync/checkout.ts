import { v4 as generateUuid } from 'uuid';

import { recordSale, revertSale } from '../storage/actions';
import { selectCartLines } from '../storage/selectors';
import { confirmSale } from '../storage/syncStatusSlice';
import type { RecordedSale } from '../storage/types';
import { sumLinePrices } from '../utils/amount';
import { assertWithinLimits } from './saleLimits';
import { selectSellingBlock } from './sellingBlock';
import type { CompleteSaleResult, SyncContext } from './types';

/** Moves the cart into the queue and waits for the storage write. Needs `registerMutex`. */
export async function completeSale(
  context: SyncContext,
  bazaarId: string,
  tenderedCents: number,
): Promise<CompleteSaleResult> {
  assertWithinLimits('tenderedCents', tenderedCents);
  const { store, clock } = context;
  const state = store.getState();
  const cashier = state.session.user;
  const register = state.registers[bazaarId];
  const lines = selectCartLines(state, bazaarId);
  const totalCents = sumLinePrices(lines);

  const reason = selectSellingBlock(state, bazaarId, clock.now());
  if (reason || !cashier || !register) {
    return { outcome: 'blocked', reason: reason ?? 'awaitingServer' };
  }
  if (lines.length === 0) {
    return { outcome: 'emptyCart' };
  }
  if (tenderedCents < totalCents) {
    return { outcome: 'insufficientAmount' };
  }

  const sale: RecordedSale = {
    id: generateUuid(),
    bazaarId,
    registerId: register.id,
    cashierId: cashier.id,
    createdAt: new Date(clock.now()).toISOString(),
    totalCents,
    tenderedCents,
    changeCents: tenderedCents - totalCents,
    lines,
  };
  store.dispatch(recordSale(sale));
  try {
    await context.confirmWrite();
  } catch (error) {
    store.dispatch(revertSale(sale));
    context.errorReporter.reportError(error, 'saleWrite');
    return { outcome: 'storageFailed' };
  }
  store.dispatch(confirmSale());
  context.events.emit('salesChanged');
  return { outcome: 'completed', saleId: sale.id };
}
