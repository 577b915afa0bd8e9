import { isRegisterSelling, type RegisterState } from '../storage/registersSlice';
import type { RootState } from '../storage/store';
import { setOnline } from '../storage/syncStatusSlice';
import { subscribeToLiveEvents } from './liveEvents';
import { selectNextUpload } from './saleUpload';
import { createSyncTasks } from './syncTasks';
import type { SyncContext } from './types';

const POLL_INTERVAL_MS = 30_000;

export interface SyncEngine {
  /** Runs every task now, as the poll does. */
  requestSync: () => void;
  /** Fetches the selected bazaar, and its changes if its version differs. */
  requestRefresh: () => void;
  stopSync: () => void;
}

function selectCurrentRegister({ session, registers }: RootState): RegisterState | undefined {
  return session.selectedBazaar ? registers[session.selectedBazaar.id] : undefined;
}

/** Decides when each sync task runs: on state changes, live events, connectivity and the poll. */
export function startSyncEngine(context: SyncContext, getToken: () => string | null): SyncEngine {
  const { clock, network, store, events } = context;
  const tasks = createSyncTasks(context);
  let closeLiveEvents: (() => void) | undefined;
  let cancelPollTimer: (() => void) | undefined;

  function requestRefresh(): void {
    tasks.bazaarRefresh.requestRun();
  }

  function requestSync(): void {
    tasks.saleUpload.requestRun();
    tasks.heartbeat.requestRun();
    tasks.bazaarRefresh.requestRun();
    tasks.bazaarListRefresh.requestRun();
    tasks.download.requestRun();
    events.emit('serverDataChanged', null);
  }

  function runPoll(): void {
    cancelPollTimer = clock.startTimer(runPoll, POLL_INTERVAL_MS);
    requestSync();
  }

  function reopenLiveEvents(): void {
    closeLiveEvents?.();
    const bazaarId = store.getState().session.selectedBazaar?.id;
    const token = getToken();
    closeLiveEvents =
      bazaarId && token
        ? subscribeToLiveEvents({ network, clock, bazaarId, token, onChange: requestRefresh })
        : undefined;
  }

  let previousState = store.getState();

  function handleStateChange(): void {
    const [before, after] = [previousState, store.getState()];
    previousState = after;

    function hasChanged(selectValue: (state: RootState) => unknown): boolean {
      return selectValue(before) !== selectValue(after);
    }
    function hasRegisterChanged(selectValue: (register: RegisterState) => unknown): boolean {
      return hasChanged((state) => {
        const register = selectCurrentRegister(state);
        return register && selectValue(register);
      });
    }

    const hasReconnected = after.syncStatus.isOnline && !before.syncStatus.isOnline;
    if (hasReconnected || hasChanged(({ session }) => session.selectedBazaar?.id)) {
      reopenLiveEvents();
      requestSync();
      return;
    }
    if (hasChanged(selectNextUpload)) {
      tasks.saleUpload.requestRun();
    }
    if (
      hasChanged(({ session }) => session.user?.id) ||
      hasChanged(({ settings }) => settings.registerName) ||
      hasRegisterChanged(isRegisterSelling) ||
      hasRegisterChanged(({ floatCents }) => floatCents) ||
      hasRegisterChanged(({ countedCents }) => countedCents)
    ) {
      tasks.heartbeat.requestRun();
    }
    if (
      hasChanged(({ session }) => session.selectedBazaar) ||
      hasRegisterChanged(({ acknowledgedHeartbeat }) => acknowledgedHeartbeat === null)
    ) {
      tasks.download.requestRun();
    }
  }

  const unsubscribeFromStore = store.subscribe(handleStateChange);
  const unsubscribeFromConnectivity = network.subscribeToConnectivity((isOnline) => {
    store.dispatch(setOnline(isOnline));
  });
  events.on('requestSettled', (hasApiResponse) => {
    if (hasApiResponse) {
      store.dispatch(setOnline(true));
    } else if (store.getState().syncStatus.isOnline) {
      // One unanswered request can be a slow route, so the health check decides.
      tasks.reachabilityCheck.requestRun();
    }
  });
  events.on('resyncStarted', () => {
    tasks.download.requestRun();
  });
  reopenLiveEvents();
  runPoll();

  return {
    requestSync,
    requestRefresh,
    stopSync: (): void => {
      unsubscribeFromStore();
      unsubscribeFromConnectivity();
      closeLiveEvents?.();
      cancelPollTimer?.();
      for (const task of Object.values(tasks)) {
        task.stopRunning();
      }
    },
  };
}
