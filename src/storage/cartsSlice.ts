import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordSale, revertSale } from './actions';
import type { CartLine } from './types';

export interface Cart {
  lines: CartLine[];
  /** The last removed line and its former index in `lines`. */
  removal: { line: CartLine; index: number } | null;
}

/** Carts by bazaar id. */
type CartsState = Partial<Record<string, Cart>>;
type CartAction<Fields = object> = PayloadAction<{ bazaarId: string } & Fields>;

const initialState: CartsState = {};

function ensureCart(state: CartsState, bazaarId: string): Cart {
  state[bazaarId] ??= { lines: [], removal: null };
  return state[bazaarId];
}

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    addLine(state, { payload }: CartAction<{ line: CartLine }>) {
      const cart = ensureCart(state, payload.bazaarId);
      cart.lines.push(payload.line);
      if (payload.line.item && payload.line.item.id === cart.removal?.line.item?.id) {
        cart.removal = null;
      }
    },
    removeLine(state, { payload }: CartAction<{ lineId: string }>) {
      const cart = ensureCart(state, payload.bazaarId);
      const index = cart.lines.findIndex(({ id }) => id === payload.lineId);
      if (index >= 0) {
        cart.removal = { line: cart.lines[index], index };
        cart.lines.splice(index, 1);
      }
    },
    restoreRemovedLine(state, { payload }: CartAction) {
      const cart = ensureCart(state, payload.bazaarId);
      if (cart.removal) {
        cart.lines.splice(cart.removal.index, 0, cart.removal.line);
        cart.removal = null;
      }
    },
    setLinePrice(state, { payload }: CartAction<{ lineId: string; priceCents: number }>) {
      const line = state[payload.bazaarId]?.lines.find(({ id }) => id === payload.lineId);
      if (line) {
        line.priceCents = payload.priceCents;
      }
    },
    clearCart(state, { payload }: CartAction) {
      state[payload.bazaarId] = undefined;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordSale, (state, { payload: sale }) => {
        state[sale.bazaarId] = undefined;
      })
      .addCase(revertSale, (state, { payload: sale }) => {
        state[sale.bazaarId] = { lines: sale.lines, removal: null };
      });
  },
});
