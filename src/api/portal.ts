import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../hooks/useApiClient';
import { useBazaarId } from '../hooks/useBazaar';
import {
  createPortalLink,
  createVendorMailing,
  getSignUpLink,
  revokePortalLink,
  type PortalLink,
  type VendorMailing,
  type VendorMailingCreate,
} from './generated';
import { getBazaarQueryKey } from './queryKeys';

/** Returns the vendor's active link, which the server creates if there is none. */
export function useCreatePortalLink(vendorId: string): UseMutationResult<PortalLink, Error, void> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id: vendorId };
  return useMutation({ mutationFn: async () => (await createPortalLink({ client, path })).data });
}

export function useRevokePortalLink(vendorId: string): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId(), id: vendorId };
  return useMutation({ mutationFn: () => revokePortalLink({ client, path }) });
}

export function useSignUpLink(): UseQueryResult<PortalLink> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useQuery({
    queryKey: getBazaarQueryKey(bazaarId, 'signUpLink'),
    queryFn: async ({ signal }) =>
      (await getSignUpLink({ client, path: { bazaarId }, signal })).data,
  });
}

export function useCreateVendorMailing(): UseMutationResult<
  VendorMailing,
  Error,
  VendorMailingCreate
> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };
  return useMutation({
    mutationFn: async (body) => (await createVendorMailing({ client, path, body })).data,
  });
}
