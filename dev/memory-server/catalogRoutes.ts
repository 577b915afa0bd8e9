import type {
  CatalogPage,
  Item,
  ItemBatchCreate,
  ItemCounts,
  ItemCreate,
  Vendor,
} from '../../src/api/generated';
import { insertItem, insertVendor } from './inserts';
import { ProblemError } from './problems';
import { findRecord, listRecords } from './records';
import {
  authorizeCall,
  createEditRoutes,
  EDITORS,
  filterByQuery,
  findOrCreateRecord,
  getPage,
  matchesSearch,
  updateRecord,
} from './routeHelpers';
import type { Reply, RouteCall, RouteTable } from './types';

const CATALOG_PAGE_SIZE = 5000;

function countItems(items: Item[]): ItemCounts {
  const counts = { registered: 0, labeled: 0, sold: 0, withdrawn: 0 };
  for (const { status } of items) {
    counts[status] += 1;
  }
  return counts;
}

function listVendors(call: RouteCall): Vendor[] {
  const { records } = call;
  const { id: bazaarId, role } = authorizeCall(call);
  return listRecords(records, records.vendors, bazaarId)
    .filter(({ number, name }) => matchesSearch(call, `${number} ${name}`))
    .sort((first, second) => first.number - second.number)
    .map(({ id, number, name, isPlaceholder, createdAt, ...details }) => ({
      ...(role === 'cashier' ? {} : details),
      id,
      bazaarId,
      number,
      name,
      isPlaceholder,
      createdAt,
      itemCounts: countItems(
        listRecords(records, records.items, bazaarId).filter(({ vendorId }) => vendorId === id),
      ),
    }));
}

function listItems(call: RouteCall): Item[] {
  const items = listRecords(call.records, call.records.items, authorizeCall(call).id);
  return filterByQuery(call, items, ['vendorId', 'status', 'code'])
    .filter(({ code, description }) => matchesSearch(call, `${code} ${description}`))
    .reverse();
}

function createItem(call: RouteCall, fields: ItemCreate): Reply {
  const bazaar = authorizeCall(call, EDITORS);
  return findOrCreateRecord(call.records.items, fields.id, () =>
    insertItem(call.records, bazaar.id, fields),
  );
}

function getCatalogPage(call: RouteCall): CatalogPage {
  const { records, query } = call;
  const { id: bazaarId, version } = authorizeCall(call);
  const isChanged = (entry: Item | Vendor): boolean =>
    entry.bazaarId === bazaarId &&
    (records.catalogVersions.get(entry.id) ?? 0) > Number(query.sinceVersion ?? 0);
  const vendors = query.cursor === undefined ? records.vendors.filter(isChanged) : [];
  const items = records.items.filter(isChanged);
  const { data, nextCursor } = getPage(call, items, CATALOG_PAGE_SIZE);
  return {
    version,
    nextCursor,
    totalItemCount: items.length,
    vendors: vendors.map(({ id, number, name }) => ({
      id,
      number,
      name,
      isDeleted: records.deletedIds.has(id) || undefined,
    })),
    items: data.map(
      ({ id, code, description, size, priceCents, status, soldAt, soldDeviceName }) => ({
        id,
        code,
        description,
        size,
        priceCents,
        status,
        soldAt,
        soldDeviceName,
        isDeleted: records.deletedIds.has(id) || undefined,
      }),
    ),
  };
}

export const catalogRoutes: RouteTable = {
  'GET /bazaars/:bazaarId/catalog': (call) => ({ body: getCatalogPage(call) }),

  'GET /bazaars/:bazaarId/vendors': (call) => {
    const vendors = listVendors(call);
    return { body: { ...getPage(call, vendors), totalCount: vendors.length } };
  },
  'POST /bazaars/:bazaarId/vendors': (call) => {
    const bazaar = authorizeCall(call, EDITORS);
    const fields = call.body as Vendor;
    return findOrCreateRecord(call.records.vendors, fields.id, () => {
      if (listVendors(call).some(({ number }) => number === fields.number)) {
        throw new ProblemError(409, 'vendor_number_duplicate');
      }
      return insertVendor(call.records, bazaar.id, fields);
    });
  },
  'GET /bazaars/:bazaarId/vendors/:id': (call) => ({
    body: findRecord(call.records, listVendors(call), call.params.id),
  }),
  ...createEditRoutes('vendors', EDITORS),

  'GET /bazaars/:bazaarId/items': (call) => ({ body: getPage(call, listItems(call)) }),
  'GET /bazaars/:bazaarId/items/counts': (call) => ({ body: countItems(listItems(call)) }),
  'POST /bazaars/:bazaarId/items': (call) => createItem(call, call.body as ItemCreate),
  'POST /bazaars/:bazaarId/items/batch': (call) => {
    const replies = (call.body as ItemBatchCreate).items.map((fields) => createItem(call, fields));
    return { status: replies[0]?.status, body: { data: replies.map(({ body }) => body) } };
  },
  'GET /bazaars/:bazaarId/items/:id': (call) => ({
    body: findRecord(call.records, listItems(call), call.params.id),
  }),
  'POST /bazaars/:bazaarId/items/:id/withdraw': (call) =>
    updateRecord(call, 'items', EDITORS, { status: 'withdrawn' }),
  'POST /bazaars/:bazaarId/items/:id/restore': (call) =>
    updateRecord(call, 'items', EDITORS, { status: 'registered' }),
  ...createEditRoutes('items', EDITORS),
};
