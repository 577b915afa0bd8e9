import { sendHeartbeat, type Heartbeat } from '../api/generated';
import {
  acknowledgeHeartbeat,
  changeRegister,
  isRegisterSelling,
  type RegisterState,
} from '../storage/registersSlice';
import { selectBazaarQueue, selectRegisterName } from '../storage/selectors';
import { setPauseReason } from '../storage/syncStatusSlice';
import { startResync } from './resync';
import type { SyncContext } from './types';
import { getPauseReason } from './uploadPause';

const MAX_DEVICE_NAME_LENGTH = 100;

function buildHeartbeat(context: SyncContext, register: RegisterState): Heartbeat {
  const name = selectRegisterName(context.store.getState(), context.deviceInfo.suggestedName);
  return {
    deviceName: name.slice(0, MAX_DEVICE_NAME_LENGTH),
    sequence: register.sequence,
    saleCount: register.saleCount,
    isSelling: isRegisterSelling(register),
    floatCents: register.floatCents ?? undefined,
    countedCents: register.countedCents ?? undefined,
  };
}

/** The selected bazaar's register always reports; another one only an unacknowledged state. */
function isHeartbeatDue(context: SyncContext, bazaarId: string, register: RegisterState): boolean {
  const { session, syncStatus } = context.store.getState();
  const pauseReason = syncStatus.pauseReasons[bazaarId];
  if (!session.user) {
    return false;
  }
  if (session.selectedBazaar?.id === bazaarId) {
    return session.selectedBazaar.role !== 'helper';
  }
  const isAcknowledged =
    JSON.stringify(buildHeartbeat(context, register)) ===
    JSON.stringify(register.acknowledgedHeartbeat);
  return !isAcknowledged && pauseReason !== 'forbidden' && pauseReason !== 'notFound';
}

interface PreparedHeartbeat {
  registerId: string;
  heartbeat: Heartbeat;
  /** The sales that the server had confirmed before this heartbeat. */
  uploadedSaleCount: number;
}

function prepareHeartbeat(context: SyncContext, bazaarId: string): PreparedHeartbeat | null {
  const state = context.store.getState();
  const register = state.registers[bazaarId];
  if (!register || !isHeartbeatDue(context, bazaarId, register)) {
    return null;
  }
  const sequence = register.sequence + 1;
  context.store.dispatch(changeRegister({ bazaarId, changes: { sequence } }));
  return {
    registerId: register.id,
    heartbeat: buildHeartbeat(context, { ...register, sequence }),
    uploadedSaleCount: register.saleCount - selectBazaarQueue(state, bazaarId).length,
  };
}

async function sendRegisterHeartbeat(context: SyncContext, bazaarId: string): Promise<void> {
  const { client, store, registerMutex } = context;
  const prepared = await registerMutex.runExclusive(() => prepareHeartbeat(context, bazaarId));
  if (!prepared) {
    return;
  }
  const { registerId, heartbeat, uploadedSaleCount } = prepared;
  // Once the server has `isSelling: false`, a restart must not bring back a register that sells.
  await context.confirmWrite();
  const { data: serverRegister } = await sendHeartbeat({
    client,
    path: { bazaarId, id: registerId },
    body: heartbeat,
  });

  const { sequence } = serverRegister;
  if (sequence > (store.getState().registers[bazaarId]?.sequence ?? 0)) {
    store.dispatch(changeRegister({ bazaarId, changes: { sequence } }));
    throw new Error(`sequence must exceed the stored ${sequence}, sent ${heartbeat.sequence}`);
  }
  if (sequence !== heartbeat.sequence) {
    // A later heartbeat of this register arrived first.
    return;
  }
  store.dispatch(acknowledgeHeartbeat({ bazaarId, heartbeat }));
  if (serverRegister.receivedSaleCount < uploadedSaleCount) {
    await startResync(context, bazaarId);
  }
}

/** Rejects if a heartbeat can succeed on a retry. One bazaar's failure delays no other bazaar. */
export async function sendDueHeartbeats(context: SyncContext): Promise<void> {
  const { store } = context;
  const results = await Promise.allSettled(
    Object.keys(store.getState().registers).map(async (bazaarId) => {
      try {
        await sendRegisterHeartbeat(context, bazaarId);
      } catch (error) {
        const reason = getPauseReason(error);
        if (!reason) {
          throw error;
        }
        store.dispatch(setPauseReason({ bazaarId, reason }));
      }
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
