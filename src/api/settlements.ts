import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useApiClient } from '../hooks/useApiClient';
import { useBazaar, useBazaarId } from '../hooks/useBazaar';
import { buildFileName } from '../utils/fileName';
import { downloadFile } from './files';
import {
  deletePayment,
  finalizeSettlements,
  generateSettlements,
  getAllSlips,
  getCashBreakdown,
  getSettlement,
  getSlip,
  listSettlements,
  recordPayment,
  type CashBreakdown,
  type PaymentFilter,
  type SettlementDetail,
  type SettlementList,
} from './generated';
import { usePagedQuery } from './pagedQuery';
import { getBazaarQueryKey } from './queryKeys';

export interface SettlementFilters {
  search?: string;
  payment?: PaymentFilter;
}

interface SlipRequest {
  /** Without it, the file holds every vendor's slip. */
  settlementId?: string;
  fileName: string;
  output: 'print' | 'share';
}

export function useSettlementList(
  filters: SettlementFilters = {},
): UseInfiniteQueryResult<SettlementList> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return usePagedQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'settlements', filters),
    fetchPage: (cursor, signal) =>
      listSettlements({ client, path: { bazaarId }, query: { ...filters, cursor }, signal }),
  });
}

export function useSettlement(id: string): UseQueryResult<SettlementDetail> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'settlement', id),
    queryFn: async ({ signal }) =>
      (await getSettlement({ client, path: { bazaarId, id }, signal })).data,
    // A cached record could show as unpaid a vendor whom another organizer has paid since.
    gcTime: 0,
  });
}

export function useCashBreakdown(): UseQueryResult<CashBreakdown> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'cashBreakdown'),
    queryFn: async ({ signal }) =>
      (await getCashBreakdown({ client, path: { bazaarId }, signal })).data,
  });
}

export function useGenerateSettlements(): UseMutationResult<SettlementList, Error, void> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async () => (await generateSettlements({ client, path: { bazaarId } })).data,
    onError: (error) => {
      showError(error);
    },
  });
}

/** The variable is the list of register ids whose incomplete sync is ignored. */
export function useFinalizeSettlements(): UseMutationResult<unknown, Error, string[]> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  const { showError } = useToast();
  return useMutation({
    mutationFn: (ignoredRegisterIds: string[]) =>
      finalizeSettlements({ client, path: { bazaarId }, body: { ignoredRegisterIds } }),
    onError: (error) => {
      showError(error);
    },
  });
}

/** The variable is the total handed over in cents, or `null` to undo the payment. */
export function useSetPayment(id: string): UseMutationResult<unknown, Error, number | null> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id };
  return useMutation({
    mutationFn: (paidCents: number | null) =>
      paidCents === null
        ? deletePayment({ client, path })
        : recordPayment({ client, path, body: { paidCents } }),
  });
}

export function useOutputSlip(): UseMutationResult<void, Error, SlipRequest> {
  const client = useApiClient();
  const { id: bazaarId, name } = useBazaar();
  const { printer, sharing } = useServices();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async ({ settlementId, fileName, output }: SlipRequest) => {
      const file = await downloadFile(buildFileName([name, fileName], 'pdf'), (options) =>
        settlementId === undefined
          ? getAllSlips({ client, path: { bazaarId }, ...options })
          : getSlip({ client, path: { bazaarId, id: settlementId }, ...options }),
      );
      await (output === 'print' ? printer.printPdf(file) : sharing.shareFile(file));
    },
    onError: (error) => {
      showError(error);
    },
    meta: { isReadOnly: true },
  });
}
