import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import type { DeviceFile } from '../services/types';
import { downloadFile } from './files';
import {
  generateLabels,
  listLabelLayouts,
  previewLabels,
  type LabelLayout,
  type LabelPreview,
  type LabelRequest,
} from './generated';
import { getBazaarQueryKey } from './queryKeys';

export function useLabelLayouts(): UseQueryResult<LabelLayout[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['labelLayouts'],
    queryFn: async ({ signal }) => (await listLabelLayouts({ client, signal })).data.data,
  });
}

/** Disabled while `body` is `undefined`. */
export function useLabelPreview(body: LabelRequest | undefined): UseQueryResult<LabelPreview> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'labelPreview', body),
    queryFn: body
      ? async ({ signal }): Promise<LabelPreview> =>
          (await previewLabels({ client, path: { bazaarId }, body, signal })).data
      : skipToken,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useGenerateLabels(): UseMutationResult<
  DeviceFile,
  Error,
  { body: LabelRequest; fileName: string }
> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };
  return useMutation({
    mutationFn: ({ body, fileName }) =>
      downloadFile(fileName, (options) => generateLabels({ client, path, body, ...options })),
  });
}
