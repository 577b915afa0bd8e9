import { ApiError, isTransientError } from '../api/apiError';
import { uploadSale, type Sale, type SaleCreate } from '../api/generated';
import { dequeueSale, setRejectionCode } from '../storage/queueSlice';
import { saveHistoryEntries } from '../storage/saleHistory';
import type { RootState } from '../storage/store';
import { addNotice, setPauseReason } from '../storage/syncStatusSlice';
import type { RecordedSale } from '../storage/types';
import type { SyncContext } from './types';
import { getPauseReason } from './uploadPause';

/** Runs on every state change, so it stops at the first match instead of filtering the queue. */
export function selectNextUpload({
  session,
  queue,
  syncStatus,
}: RootState): RecordedSale | undefined {
  const nextSale = queue.find(
    ({ sale, rejectionCode }) => !rejectionCode && !syncStatus.pauseReasons[sale.bazaarId],
  )?.sale;
  return session.user && nextSale?.id !== syncStatus.unconfirmedSale?.id ? nextSale : undefined;
}

function buildSaleBody(sale: RecordedSale): SaleCreate {
  return {
    ...sale,
    lines: sale.lines.map(({ item, ...line }) => ({ ...line, itemId: item?.id })),
  };
}

/** Returns the server's record of the sale. A conflict is such a record too. */
async function sendSale(context: SyncContext, sale: RecordedSale): Promise<Sale> {
  try {
    const response = await uploadSale({ client: context.client, body: buildSaleBody(sale) });
    if (response.data.id !== sale.id) {
      throw new ApiError(`POST /sales returned status ${response.status} without sale ${sale.id}`);
    }
    return response.data;
  } catch (error) {
    if (error instanceof ApiError && error.problem?.sale) {
      return error.problem.sale;
    }
    throw error;
  }
}

/** Keeps the sale in the queue, and makes `selectNextUpload` skip it. */
function deferSale(context: SyncContext, sale: RecordedSale, error: ApiError): void {
  const { store, errorReporter } = context;
  const reason = getPauseReason(error);
  errorReporter.reportError(error, 'saleUpload');
  if (!reason) {
    store.dispatch(setRejectionCode({ saleId: sale.id, code: error.code ?? 'validation_failed' }));
    store.dispatch(addNotice('saleRejected'));
    return;
  }
  store.dispatch(setPauseReason({ bazaarId: sale.bazaarId, reason }));
  if (reason !== 'unauthorized') {
    store.dispatch(
      addNotice(reason === 'bazaarNotOpen' ? 'uploadBeforeOpening' : 'uploadForbidden'),
    );
  }
}

/** Rejects on a transient failure, and leaves the sale first in the queue for the retry. */
export async function uploadNextSale(context: SyncContext): Promise<void> {
  const sale = selectNextUpload(context.store.getState());
  if (!sale) {
    return;
  }
  try {
    const serverSale = await sendSale(context, sale);
    await saveHistoryEntries(context.database, [{ recordedSale: sale, serverSale }]);
    context.store.dispatch(dequeueSale(sale.id));
    if (serverSale.status === 'completed' && serverSale.syncState === 'conflict') {
      context.store.dispatch(addNotice('saleInConflict'));
    }
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) {
      throw error;
    }
    deferSale(context, sale, error);
  }
  context.events.emit('salesChanged');
}

/** Offers a sale that the server rejected to the uploader again. */
export function retrySale(context: SyncContext, saleId: string): void {
  context.store.dispatch(setRejectionCode({ saleId, code: null }));
  context.events.emit('salesChanged');
}
