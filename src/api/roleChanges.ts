import { hashKey, type QueryClient } from '@tanstack/react-query';

import type { Bazaar, Role } from './generated';
import { BAZAAR_LIST_QUERY_KEY, getBazaarQueryPrefix } from './queryKeys';

export interface RoleWatcher {
  /** Takes a role that did not come through the list query. `undefined` ends the membership. */
  setRole: (bazaarId: string, role: Role | undefined) => void;
  stopWatching: () => void;
}

/** Discards a bazaar's cached records when the role changes or ends, since their fields depend on it. */
export function watchRoleChanges(queryClient: QueryClient): RoleWatcher {
  const rolesByBazaarId = new Map<string, Role | undefined>();

  function setRole(bazaarId: string, role: Role | undefined): void {
    const previousRole = rolesByBazaarId.get(bazaarId);
    rolesByBazaarId.set(bazaarId, role);
    if (previousRole !== undefined && previousRole !== role) {
      const queryKey = getBazaarQueryPrefix(bazaarId);
      void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
      // `resetQueries` would return a query that was restored from storage to its restored data.
      for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
        query.setState({
          data: undefined,
          dataUpdatedAt: 0,
          error: null,
          status: 'pending',
          fetchStatus: 'idle',
        });
      }
      void queryClient.refetchQueries({ queryKey, type: 'active' });
    }
  }

  function readListedRoles(): void {
    const bazaars = queryClient.getQueryData<Bazaar[]>(BAZAAR_LIST_QUERY_KEY) ?? [];
    for (const bazaarId of new Set([...rolesByBazaarId.keys(), ...bazaars.map(({ id }) => id)])) {
      setRole(bazaarId, bazaars.find(({ id }) => id === bazaarId)?.role);
    }
  }

  readListedRoles();
  const stopWatching = queryClient.getQueryCache().subscribe((event) => {
    const isListEvent = event.query.queryHash === hashKey(BAZAAR_LIST_QUERY_KEY);
    if (isListEvent && event.type === 'updated' && event.action.type === 'success') {
      readListedRoles();
    }
  });

  return { setRole, stopWatching };
}
