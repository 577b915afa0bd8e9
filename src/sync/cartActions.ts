import type { UnknownAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

import { cartsSlice } from '../storage/cartsSlice';
import { hasVendor } from '../storage/catalogReads';
import { selectCartLines } from '../storage/selectors';
import type { CartLine, LocalItem } from '../storage/types';
import { completeSale } from './checkout';
import { fetchServerItem, findCatalogItem } from './itemLookup';
import { assertWithinLimits, MAX_LINE_COUNT } from './saleLimits';
import { selectSellingBlock } from './sellingBlock';
import type {
  AddItemResult,
  AddLineResult,
  AddManualLineResult,
  BlockedResult,
  CompleteSaleResult,
  SyncContext,
} from './types';

interface ManualLineInput {
  vendorNumber: number;
  priceCents: number;
  /** Adds the line although the catalog lacks `vendorNumber`. */
  isVendorConfirmed?: boolean;
}

/** The actions run in the order of their calls, so a caller need not wait between two. */
export interface CartActions {
  /** `code` has seven ASCII digits. */
  addItem: (code: string) => Promise<AddItemResult>;
  addManualLine: (input: ManualLineInput) => Promise<AddManualLineResult>;
  removeLine: (lineId: string) => Promise<void>;
  restoreRemovedLine: () => Promise<void>;
  setLinePrice: (lineId: string, priceCents: number) => Promise<void>;
  clearCart: () => Promise<void>;
  completeSale: (tenderedCents: number) => Promise<CompleteSaleResult>;
}

export function createCartActions(context: SyncContext, bazaarId: string): CartActions {
  const { store, clock, database, registerMutex } = context;
  const { actions } = cartsSlice;

  function getLines(): CartLine[] {
    return selectCartLines(store.getState(), bazaarId);
  }

  function getSaleCount(): number | undefined {
    return store.getState().registers[bazaarId]?.saleCount;
  }

  function getBlockedResult(): BlockedResult | null {
    const reason = selectSellingBlock(store.getState(), bazaarId, clock.now());
    return reason && { outcome: 'blocked', reason };
  }

  function dispatchInOrder(action: UnknownAction): Promise<void> {
    return registerMutex.runExclusive(() => {
      store.dispatch(action);
    });
  }

  function appendLine(fields: Omit<CartLine, 'id'>): AddLineResult {
    if (getLines().length >= MAX_LINE_COUNT) {
      return { outcome: 'cartFull' };
    }
    const line = { id: generateUuid(), ...fields };
    store.dispatch(actions.addLine({ bazaarId, line }));
    return { outcome: 'added', line };
  }

  function appendItem(item: LocalItem): AddItemResult {
    const { id, code, description, size, priceCents, vendorNumber, status } = item;
    if (getLines().some((line) => line.item?.id === id)) {
      return { outcome: 'alreadyInCart', item };
    }
    if (status === 'sold' || status === 'withdrawn') {
      return { outcome: status, item };
    }
    return appendLine({
      vendorNumber,
      priceCents,
      item: { id, code, description, size, priceCents },
    });
  }

  /** The request runs outside the mutex, so that later scans and the payment do not wait for it. */
  async function addServerItem(code: string): Promise<AddItemResult> {
    const saleCountAtScan = getSaleCount();
    const { item, isServerChecked } = await fetchServerItem(context, bazaarId, code);
    return registerMutex.runExclusive((): AddItemResult => {
      if (getSaleCount() !== saleCountAtScan) {
        // The cart now belongs to the next customer.
        return { outcome: 'unknownCode', isServerChecked: false };
      }
      return item ? appendItem(item) : { outcome: 'unknownCode', isServerChecked };
    });
  }

  async function addItem(code: string): Promise<AddItemResult> {
    const releaseMutex = await registerMutex.acquire();
    let serverResult: Promise<AddItemResult>;
    try {
      const blockedResult = getBlockedResult();
      if (blockedResult) {
        return blockedResult;
      }
      const item = await findCatalogItem(context, bazaarId, code);
      if (item) {
        return appendItem(item);
      }
      serverResult = addServerItem(code);
    } finally {
      releaseMutex();
    }
    return serverResult;
  }

  async function addManualLine(input: ManualLineInput): Promise<AddManualLineResult> {
    const { vendorNumber, priceCents, isVendorConfirmed = false } = input;
    assertWithinLimits('vendorNumber', vendorNumber);
    assertWithinLimits('priceCents', priceCents);
    const blockedResult = getBlockedResult();
    if (blockedResult) {
      return blockedResult;
    }
    if (!isVendorConfirmed && !(await hasVendor(database, bazaarId, vendorNumber))) {
      return { outcome: 'unknownVendor' };
    }
    return appendLine({ vendorNumber, priceCents, item: null });
  }

  return {
    addItem,
    addManualLine: (input) => registerMutex.runExclusive(() => addManualLine(input)),
    removeLine: (lineId) => dispatchInOrder(actions.removeLine({ bazaarId, lineId })),
    restoreRemovedLine: () =>
      registerMutex.runExclusive(() => {
        if (getLines().length < MAX_LINE_COUNT) {
          store.dispatch(actions.restoreRemovedLine({ bazaarId }));
        }
      }),
    setLinePrice: async (lineId, priceCents): Promise<void> => {
      assertWithinLimits('priceCents', priceCents);
      await dispatchInOrder(actions.setLinePrice({ bazaarId, lineId, priceCents }));
    },
    clearCart: () => dispatchInOrder(actions.clearCart({ bazaarId })),
    completeSale: (tenderedCents) =>
      registerMutex.runExclusive(() => completeSale(context, bazaarId, tenderedCents)),
  };
}
