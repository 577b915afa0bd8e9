import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Heartbeat } from '../api/generated';
import { beginSignOut, endSession, recordSale, revertSale } from './actions';

export interface RegisterState {
  id: string;
  /** Every sale that this device recorded for the bazaar. */
  saleCount: number;
  /** The `sequence` of the last heartbeat. */
  sequence: number;
  /** The bazaar was opened in this session with a selling role, and has not closed since. */
  isActive: boolean;
  isClosedByUser: boolean;
  /** The server has acknowledged `isSelling: true` since the register last stopped selling. */
  isSellingAcknowledged: boolean;
  acknowledgedHeartbeat: Heartbeat | null;
  floatCents: number | null;
  countedCents: number | null;
}

export type RegisterChanges = Partial<
  Pick<
    RegisterState,
    | 'sequence'
    | 'isActive'
    | 'isClosedByUser'
    | 'acknowledgedHeartbeat'
    | 'floatCents'
    | 'countedCents'
  >
>;

type RegisterAction<Fields> = PayloadAction<{ bazaarId: string } & Fields>;

/** This device's registers by bazaar id. */
const initialState: Partial<Record<string, RegisterState>> = {};

export function isRegisterSelling(register: RegisterState): boolean {
  return register.isActive && !register.isClosedByUser;
}

function applyChanges(register: RegisterState | undefined, changes: RegisterChanges): void {
  if (register) {
    Object.assign(register, changes);
    register.isSellingAcknowledged &&= isRegisterSelling(register);
  }
}

function addToSaleCount(register: RegisterState | undefined, difference: number): void {
  if (register) {
    register.saleCount += difference;
  }
}

export const registersSlice = createSlice({
  name: 'registers',
  initialState,
  reducers: {
    ensureRegister(registers, { payload }: RegisterAction<{ id: string }>) {
      registers[payload.bazaarId] ??= {
        id: payload.id,
        saleCount: 0,
        sequence: 0,
        isActive: false,
        isClosedByUser: false,
        isSellingAcknowledged: false,
        acknowledgedHeartbeat: null,
        floatCents: null,
        countedCents: null,
      };
    },
    changeRegister(registers, { payload }: RegisterAction<{ changes: RegisterChanges }>) {
      applyChanges(registers[payload.bazaarId], payload.changes);
    },
    acknowledgeHeartbeat(registers, { payload }: RegisterAction<{ heartbeat: Heartbeat }>) {
      const register = registers[payload.bazaarId];
      if (register?.sequence === payload.heartbeat.sequence) {
        register.acknowledgedHeartbeat = payload.heartbeat;
        register.isSellingAcknowledged = payload.heartbeat.isSelling && isRegisterSelling(register);
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(recordSale, (registers, { payload: sale }) => {
        addToSaleCount(registers[sale.bazaarId], 1);
      })
      .addCase(revertSale, (registers, { payload: sale }) => {
        addToSaleCount(registers[sale.bazaarId], -1);
      })
      .addMatcher(isAnyOf(beginSignOut, endSession), (registers) => {
        for (const register of Object.values(registers)) {
          applyChanges(register, { isActive: false });
        }
      });
  },
});

export const { ensureRegister, changeRegister, acknowledgeHeartbeat } = registersSlice.actions;
