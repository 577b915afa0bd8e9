import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import type { ImportTarget } from '../types/catalogRoutes';
import { getUploadOptions } from './files';
import { importItems, importVendors, type ImportResult } from './generated';

export interface ImportRequest {
  importId: string;
  bytes: Uint8Array;
  skipDuplicates: boolean;
}

export function useImport(
  { kind, vendorId }: ImportTarget,
  { dryRun }: { dryRun: boolean },
): UseMutationResult<ImportResult, Error, ImportRequest> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };

  return useMutation({
    mutationFn: async ({ importId, bytes, skipDuplicates }) => {
      const options = { client, path, ...getUploadOptions(bytes) };
      const query = { importId, skipDuplicates, dryRun };
      const response = await (kind === 'vendors'
        ? importVendors({ ...options, query })
        : importItems({ ...options, query: { ...query, vendorId } }));
      return response.data;
    },
    meta: { isReadOnly: dryRun },
  });
}
