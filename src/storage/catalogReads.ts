import type { ItemCounts, ItemStatus } from '../api/generated';
import type { SqlDatabase } from '../services/types';
import { splitSearchTerms } from './searchText';
import type { LocalItem, LocalVendor } from './types';

export interface ItemFilter {
  code?: string;
  vendorId?: string;
  vendorNumber?: number;
  status?: ItemStatus;
  /** Every word must occur in the code, the description or the size. */
  search?: string;
}

export interface PageRange {
  offset: number;
  limit: number;
}

/** A bazaar's catalog, with the sales of this register that it does not reflect yet. */
export interface CatalogScope {
  bazaarId: string;
  /** The time of sale by item id. */
  ownSaleTimes: Map<string, string>;
  registerName: string;
}

const ITEM_STATUS = `
  iif(items.id IN (SELECT value FROM json_each($ownSoldItemIds)), 'sold', items.status)`;

function buildSearchCondition(table: string): string {
  return `NOT EXISTS (
    SELECT 1 FROM json_each($searchTerms) WHERE instr(${table}.search_text, value) = 0)`;
}

/** A code starts with its vendor number, so both filters are ranges of the code index. */
function getCodeRange({ code, vendorNumber }: ItemFilter): [string, string] {
  if (code !== undefined) {
    return [code, code];
  }
  const prefix = vendorNumber?.toString().padStart(4, '0') ?? '';
  return [prefix.padEnd(7, '0'), prefix.padEnd(7, '9')];
}

export async function queryItems(
  database: SqlDatabase,
  scope: CatalogScope,
  filter: ItemFilter,
  range: PageRange,
): Promise<LocalItem[]> {
  const [firstCode, lastCode] = getCodeRange(filter);
  // CROSS JOIN makes SQLite scan `items` first, in index order.
  const items = await database.queryRows<LocalItem>(
    `SELECT items.id, code, description, size, price_cents AS priceCents, ${ITEM_STATUS} AS status,
       sold_at AS soldAt, sold_device_name AS soldDeviceName,
       vendors.id AS vendorId, number AS vendorNumber, name AS vendorName
     FROM items CROSS JOIN vendors
       ON vendors.bazaar_id = items.bazaar_id AND number = code / 1000 AND NOT vendors.is_deleted
     WHERE items.bazaar_id = $bazaarId AND code BETWEEN $firstCode AND $lastCode
       AND NOT items.is_deleted
       AND ($vendorId IS NULL OR vendors.id = $vendorId)
       AND ($status IS NULL OR ${ITEM_STATUS} = $status)
       AND ${buildSearchCondition('items')}
     ORDER BY code, items.generation DESC
     LIMIT $limit OFFSET $offset`,
    {
      $bazaarId: scope.bazaarId,
      $ownSoldItemIds: JSON.stringify([...scope.ownSaleTimes.keys()]),
      $firstCode: firstCode,
      $lastCode: lastCode,
      $vendorId: filter.vendorId ?? null,
      $status: filter.status ?? null,
      $searchTerms: JSON.stringify(splitSearchTerms(filter.search ?? '')),
      $limit: range.limit,
      $offset: range.offset,
    },
  );
  return items.map((item) => {
    const ownSaleTime = scope.ownSaleTimes.get(item.id);
    return ownSaleTime !== undefined && item.soldAt === null
      ? { ...item, soldAt: ownSaleTime, soldDeviceName: scope.registerName }
      : item;
  });
}

export async function queryVendors(
  database: SqlDatabase,
  scope: CatalogScope,
  search: string,
): Promise<LocalVendor[]> {
  const rows = await database.queryRows<Omit<LocalVendor, 'itemCounts'> & ItemCounts>(
    `SELECT vendors.id, number, name,
       count(items.id) FILTER (WHERE ${ITEM_STATUS} = 'registered') AS registered,
       count(items.id) FILTER (WHERE ${ITEM_STATUS} = 'labeled') AS labeled,
       count(items.id) FILTER (WHERE ${ITEM_STATUS} = 'withdrawn') AS withdrawn,
       count(items.id) FILTER (WHERE ${ITEM_STATUS} = 'sold') AS sold
     FROM vendors LEFT JOIN items
       ON items.bazaar_id = vendors.bazaar_id AND NOT items.is_deleted
       AND code BETWEEN printf('%04d000', number) AND printf('%04d999', number)
     WHERE vendors.bazaar_id = $bazaarId AND NOT vendors.is_deleted
       AND ${buildSearchCondition('vendors')}
     GROUP BY number
     ORDER BY number`,
    {
      $bazaarId: scope.bazaarId,
      $ownSoldItemIds: JSON.stringify([...scope.ownSaleTimes.keys()]),
      $searchTerms: JSON.stringify(splitSearchTerms(search)),
    },
  );
  return rows.map(({ id, number, name, ...itemCounts }) => ({ id, number, name, itemCounts }));
}

export async function hasVendor(
  database: SqlDatabase,
  bazaarId: string,
  vendorNumber: number,
): Promise<boolean> {
  const rows = await database.queryRows(
    'SELECT 1 FROM vendors WHERE bazaar_id = $bazaarId AND number = $number AND NOT is_deleted',
    { $bazaarId: bazaarId, $number: vendorNumber },
  );
  return rows.length > 0;
}
