import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '../context/ToastContext';
import { useServices } from '../context/ServicesContext';
import { useApiClient } from '../hooks/useApiClient';
import { useBazaar } from '../hooks/useBazaar';
import type { DeviceFile } from '../services/types';
import { buildFileName } from '../utils/fileName';
import { downloadFile } from './files';
import { getExport, type ExportName } from './generated';

export interface ExportRequest {
  name: ExportName;
  /** In the user's language. The bazaar's name and the extension are added. */
  fileName: string;
  /** Limits a report to one day, as `YYYY-MM-DD`. */
  date?: string;
}

/** Passes the result of `loadFile` to the share sheet, and shows a failure as a toast. */
export function useShareFile<Request>(
  loadFile: (request: Request) => Promise<DeviceFile>,
): UseMutationResult<void, Error, Request> {
  const { sharing } = useServices();
  const { showError } = useToast();
  return useMutation({
    mutationFn: async (request: Request) => sharing.shareFile(await loadFile(request)),
    onError: (error) => {
      showError(error);
    },
    meta: { isReadOnly: true },
  });
}

export function useShareExport(): UseMutationResult<void, Error, ExportRequest> {
  const client = useApiClient();
  const bazaar = useBazaar();
  return useShareFile(({ name, fileName, date }: ExportRequest) =>
    downloadFile(buildFileName([bazaar.name, fileName], 'csv'), (options) =>
      getExport({ client, path: { bazaarId: bazaar.id, name }, query: { date }, ...options }),
    ),
  );
}
