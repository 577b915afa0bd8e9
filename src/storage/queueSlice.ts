import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '../api/generated';
import { recordSale, revertSale } from './actions';
import type { QueueEntry, RecordedSale } from './types';

/** The unsynced sales of all bazaars, in upload order. */
const initialState: QueueEntry[] = [];

function removeEntry(queue: QueueEntry[], saleId: string): void {
  const index = queue.findIndex(({ sale }) => sale.id === saleId);
  if (index >= 0) {
    queue.splice(index, 1);
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    dequeueSale(queue, { payload: saleId }: PayloadAction<string>) {
      removeEntry(queue, saleId);
    },
    setRejectionCode(
      queue,
      { payload }: PayloadAction<{ saleId: string; code: ErrorCode | null }>,
    ) {
      const entry = queue.find(({ sale }) => sale.id === payload.saleId);
      if (entry) {
        entry.rejectionCode = payload.code;
      }
    },
    /** Puts sales from the history before the queued ones, which are newer. */
    requeueSales(queue, { payload: sales }: PayloadAction<RecordedSale[]>) {
      const requeuedIds = new Set(sales.map(({ id }) => id));
      const newerSales = queue.map(({ sale }) => sale).filter(({ id }) => !requeuedIds.has(id));
      return [...sales, ...newerSales].map((sale) => ({ sale, rejectionCode: null }));
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordSale, (queue, { payload: sale }) => {
        queue.push({ sale, rejectionCode: null });
      })
      .addCase(revertSale, (queue, { payload: sale }) => {
        removeEntry(queue, sale.id);
      });
  },
});

export const { dequeueSale, setRejectionCode, requeueSales } = queueSlice.actions;
