import { getErrorKind } from '../api/apiError';
import { headHealth } from '../api/generated';
import { addNotice, setOnline } from '../storage/syncStatusSlice';
import { refreshAllBazaars, refreshSelectedBazaar } from './bazaarRefresh';
import { downloadCatalog } from './catalogDownload';
import { sendDueHeartbeats } from './heartbeat';
import { downloadHistory } from './historyDownload';
import { RetryingTask } from './retryingTask';
import { uploadNextSale } from './saleUpload';
import type { SyncContext } from './types';

type TaskName =
  | 'saleUpload'
  | 'heartbeat'
  | 'bazaarRefresh'
  | 'bazaarListRefresh'
  | 'download'
  | 'reachabilityCheck';

export type SyncTasks = Record<TaskName, RetryingTask>;

const REFRESH_INTERVAL_MS = 1000;

/** Separate tasks, so that a long download delays neither an upload nor learning of a close. */
export function createSyncTasks(context: SyncContext): SyncTasks {
  const { client, clock, store, errorReporter } = context;

  function createTask(
    name: TaskName,
    minIntervalMs: number,
    runAttempt: () => Promise<void>,
  ): RetryingTask {
    function handleError(error: unknown, failureCount: number): void {
      if (failureCount > 1) {
        return;
      }
      if (name === 'saleUpload') {
        store.dispatch(addNotice('uploadFailed'));
      }
      if (name === 'saleUpload' || getErrorKind(error) !== 'network') {
        errorReporter.reportError(error, name);
      }
    }
    return new RetryingTask({ clock, minIntervalMs, runAttempt, onError: handleError });
  }

  async function downloadChanges(): Promise<void> {
    const { session, registers } = store.getState();
    const bazaar = session.selectedBazaar;
    // The heartbeat comes first, so that the server knows every register that has a catalog.
    if (bazaar && (bazaar.role === 'helper' || registers[bazaar.id]?.acknowledgedHeartbeat)) {
      await downloadCatalog(context, bazaar);
      await downloadHistory(context, bazaar);
    }
  }

  async function checkReachability(): Promise<void> {
    try {
      await headHealth({ client });
    } catch (error) {
      store.dispatch(setOnline(false));
      throw error;
    }
  }

  return {
    saleUpload: createTask('saleUpload', 0, () => uploadNextSale(context)),
    heartbeat: createTask('heartbeat', 0, () => sendDueHeartbeats(context)),
    bazaarRefresh: createTask('bazaarRefresh', REFRESH_INTERVAL_MS, () =>
      refreshSelectedBazaar(context),
    ),
    bazaarListRefresh: createTask('bazaarListRefresh', 0, () => refreshAllBazaars(context)),
    download: createTask('download', 0, downloadChanges),
    reachabilityCheck: createTask('reachabilityCheck', REFRESH_INTERVAL_MS, checkReachability),
  };
}
