import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import { useApiClient } from '../hooks/useApiClient';
import { useAuth } from '../hooks/useAuth';
import { useBazaarId } from '../hooks/useBazaar';
import { useBazaarSelection } from '../hooks/useBazaarSelection';
import { withClosedRegisters } from '../sync/registerActions';
import {
  acceptInvitation,
  createMembership,
  deleteMembership,
  getBazaar,
  listMemberships,
  resendInvitation,
  updateMembership,
} from './generated';
import type { Bazaar, Membership, MembershipCreate, Role } from './generated';
import { fetchAllPages, MAX_PAGE_SIZE } from './pagination';
import { getBazaarQueryKey, PERSISTED_QUERY_OPTIONS } from './queryKeys';

export function useTeam(): UseQueryResult<Membership[]> {
  const client = useApiClient();
  const path = { bazaarId: useBazaarId() };
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getBazaarQueryKey(path.bazaarId, 'team'),
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        listMemberships({ client, path, query: { cursor, limit: MAX_PAGE_SIZE }, signal }),
      ),
  });
}

export function useInviteMember(): UseMutationResult<Membership, Error, MembershipCreate> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: async (body) => {
      const { data: membership } = await createMembership({ client, path: { bazaarId }, body });
      if (membership.invitationCode !== undefined) {
        return membership;
      }
      // The code is stored hashed, so a retry after a lost response needs a new one.
      return (await resendInvitation({ client, path: { bazaarId, id: membership.id } })).data;
    },
  });
}

export function useResendInvitation(): UseMutationResult<Membership, Error, string> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: async (id) => (await resendInvitation({ client, path: { bazaarId, id } })).data,
  });
}

export function useChangeRole(): UseMutationResult<unknown, Error, { id: string; role: Role }> {
  const client = useApiClient();
  const bazaarId = useBazaarId();
  return useMutation({
    mutationFn: ({ id, role }) =>
      updateMembership({ client, path: { bazaarId, id }, body: { role } }),
  });
}

/** Removing the user's own membership also closes the register and deselects the bazaar. */
export function useRemoveMember(): UseMutationResult<void, Error, Membership> {
  const client = useApiClient();
  const device = useDevice();
  const { user } = useAuth();
  const { selectBazaar } = useBazaarSelection();
  return useMutation({
    mutationFn: async ({ id, bazaarId, userId }) => {
      const options = { client, path: { bazaarId, id } };
      if (userId !== undefined && userId === user?.id) {
        await withClosedRegisters(device, [bazaarId], async () => {
          await deleteMembership(options);
          selectBazaar(null);
        });
      } else {
        await deleteMembership(options);
      }
    },
  });
}

/** Accepts an invitation code, and resolves to the bazaar that was joined. */
export function useJoinBazaar(): UseMutationResult<Bazaar, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (code) => {
      const { bazaarId } = (await acceptInvitation({ client, body: { code } })).data;
      return (await getBazaar({ client, path: { bazaarId } })).data;
    },
  });
}
