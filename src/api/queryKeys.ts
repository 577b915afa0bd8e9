import type { QueryKey } from '@tanstack/react-query';

export const BAZAAR_LIST_QUERY_KEY: QueryKey = ['bazaars'];
/** The prefix of the queries that read the device's catalog. */
export const LOCAL_QUERY_PREFIX: QueryKey = ['local'];
/** The prefix of the queries that read only the device's queue and sale history. */
export const LOCAL_SALES_QUERY_PREFIX: QueryKey = ['localSales'];

/** Live events refetch the queries under this prefix, and a role change resets them. */
export function getBazaarQueryPrefix(bazaarId: string): QueryKey {
  return ['bazaar', bazaarId];
}

export function getBazaarQueryKey(
  bazaarId: string,
  resource: string,
  ...parameters: unknown[]
): QueryKey {
  return [...getBazaarQueryPrefix(bazaarId), resource, ...parameters];
}

/** For the queries of `isPersistedQueryKey`, since collecting one also deletes it from storage. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity };

/** Only these queries are written to storage, which keeps vendors' details and payouts off it. */
export function isPersistedQueryKey([scope, , resource]: QueryKey): boolean {
  return (
    scope === BAZAAR_LIST_QUERY_KEY[0] ||
    (scope === 'bazaar' && (resource === 'summary' || resource === 'team'))
  );
}
