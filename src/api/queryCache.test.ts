import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { POLL_DELAY_MS, setUpTestRegisters } from '../../dev/testing/testRegister';
import { selectBazaar } from '../sync/bazaarSelection';
import { fetchBazaarList } from './bazaarList';
import { createVendor, listMemberships, listVendors } from './generated';
import { openQueryCache } from './queryCache';
import { BAZAAR_LIST_QUERY_KEY, getBazaarQueryKey } from './queryKeys';

const startRegister = setUpTestRegisters();
const PHONE_NUMBER = '+49 170 1234567';
const MEMBER_EMAIL = 'member@example.com';
const PRIVATE_DATA = /1234567|member@|payoutCents/;

/** An organizer's device that has loaded the vendors, the team and a settlement. */
async function startOrganizer() {
  const register = await startRegister({ role: 'organizer' });
  const { server, services, bazaar, device } = register;
  server.seedVendor(bazaar.id, { phone: PHONE_NUMBER });
  server.setRole(bazaar.id, 'helper', server.seedUser({ email: MEMBER_EMAIL }).user);
  const { queryClient, closeQueryCache } = await openQueryCache(device, services);
  const options = { client: device.client, path: { bazaarId: bazaar.id } };
  const getKey = (resource) => getBazaarQueryKey(bazaar.id, resource);
  const vendorQuery = {
    queryKey: getKey('vendors'),
    queryFn: async () => (await listVendors(options)).data,
  };

  await queryClient.fetchQuery(vendorQuery);
  queryClient.setQueryData(BAZAAR_LIST_QUERY_KEY, await fetchBazaarList(device.client));
  queryClient.setQueryData(getKey('settlements'), [{ payoutCents: 3800 }]);
  queryClient.setQueryData(getKey('team'), (await listMemberships(options)).data);
  await register.waitUntil(() => readStorage(register).includes(MEMBER_EMAIL));
  return { register, queryClient, closeQueryCache, getKey, vendorQuery };
}

function readStorage(register) {
  return [...register.services.keyValueStorage.entries.values()].join();
}

function readCache(queryClient) {
  return JSON.stringify(queryClient.getQueriesData({}));
}

async function restartCache({ register, closeQueryCache }) {
  closeQueryCache();
  await register.restartApp();
  return (await openQueryCache(register.device, register.services)).queryClient;
}

it('restores the bazaars and the team after a restart, but no vendors or payouts', async () => {
  const organizer = await startOrganizer();

  const queryClient = await restartCache(organizer);

  const actual = queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
  expect(actual).toEqual([BAZAAR_LIST_QUERY_KEY, organizer.getKey('team')]);
});

it('refetches a visible query after a live event', async () => {
  const { register, queryClient, vendorQuery } = await startOrganizer();
  const observer = new QueryObserver(queryClient, { ...vendorQuery, refetchOnMount: false });
  observer.subscribe(jest.fn());

  register.server.seedVendor(register.bazaar.id, { name: 'New vendor' });
  await register.waitUntil(() => observer.getCurrentResult().data.totalCount === 3);

  expect(readCache(queryClient)).toContain('New vendor');
});

describe('payouts and contact details', () => {
  it.each(['cashier', null])(
    'are removed from memory and storage when the role becomes %s',
    async (role) => {
      const { register, queryClient } = await startOrganizer();

      register.server.setRole(register.bazaar.id, role);
      await register.waitUntil(() => !PRIVATE_DATA.test(readStorage(register)));

      expect(readCache(queryClient)).not.toMatch(PRIVATE_DATA);
    },
  );

  it('are removed from a visible query, which is fetched again for the new role', async () => {
    const { register, queryClient, vendorQuery } = await startOrganizer();
    const observer = new QueryObserver(queryClient, vendorQuery);
    observer.subscribe(jest.fn());

    register.server.setRole(register.bazaar.id, 'cashier');
    await register.waitUntil(() => register.state.session.selectedBazaar.role === 'cashier');
    await register.waitUntil(() => observer.getCurrentResult().isSuccess);

    expect(JSON.stringify(observer.getCurrentResult().data)).not.toMatch(PRIVATE_DATA);
  });

  it('are removed from a cache that was restored from storage', async () => {
    const organizer = await startOrganizer();
    const { register } = organizer;
    const queryClient = await restartCache(organizer);

    register.server.setRole(register.bazaar.id, 'cashier');
    await register.waitUntil(() => !PRIVATE_DATA.test(readStorage(register)));

    expect(readCache(queryClient)).not.toMatch(PRIVATE_DATA);
  });

  it('are removed from the cache of a bazaar that is not selected', async () => {
    const { register, queryClient } = await startOrganizer();
    selectBazaar(register.device, null);

    register.server.setRole(register.bazaar.id, 'cashier');
    await register.waitUntil(() => !PRIVATE_DATA.test(readCache(queryClient)), POLL_DELAY_MS);

    expect(queryClient.getQueryData(BAZAAR_LIST_QUERY_KEY)).toMatchObject([{ role: 'cashier' }]);
  });

  it('are removed from memory and storage on signing out', async () => {
    const { register, queryClient } = await startOrganizer();

    await register.device.session.signOut();
    await register.waitUntil(() => !PRIVATE_DATA.test(readStorage(register)));

    expect(queryClient.getQueriesData({})).toEqual([]);
  });
});

describe('a write', () => {
  const VENDOR_ROUTE = 'POST /bazaars/:bazaarId/vendors';

  it.each([
    [503, 'service_unavailable', 3, ['writeRetrying']],
    [409, 'vendor_number_duplicate', 1, []],
    [422, 'validation_failed', 1, []],
  ])('that gets %d %s is sent %d times', async (status, code, expectedCount, expectedNotices) => {
    const register = await startRegister({ role: 'organizer' });
    const { server, device, services, bazaar } = register;
    const { queryClient } = await openQueryCache(device, services);
    server.refuseCalls(VENDOR_ROUTE, status, code);
    const mutation = new MutationObserver(queryClient, {
      mutationFn: (body) =>
        createVendor({ client: device.client, path: { bazaarId: bazaar.id }, body }),
      retryDelay: 0,
    });

    await expect(mutation.mutate({ id: 'vendor-1', name: 'Mia' })).rejects.toMatchObject({ code });

    expect(server.getRequests(VENDOR_ROUTE)).toHaveLength(expectedCount);
    expect(register.state.syncStatus.notices).toEqual(expectedNotices);
  });
});
