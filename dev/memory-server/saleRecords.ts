import { randomUUID } from 'node:crypto';

import type {
  ConflictReason,
  Item,
  Sale,
  SaleCreate,
  SaleLineCreate,
} from '../../src/api/generated';
import { sumLinePrices } from '../../src/utils/amount';
import { ensureVendor } from './inserts';
import { commitChange, findRecord, listRecords, type Records } from './records';

function listSaleItems(records: Records, sale: SaleCreate): Item[] {
  return records.items.filter(({ id }) => sale.lines.some(({ itemId }) => itemId === id));
}

function findConflictReason(records: Records, sale: Sale): ConflictReason | undefined {
  const { status, closedAt } = findRecord(records, records.bazaars, sale.bazaarId);
  const items = listSaleItems(records, sale);
  if (sale.replacesSaleId === undefined) {
    if (status === 'settled') {
      return 'bazaar_settled';
    }
    if (closedAt !== undefined && Date.parse(sale.createdAt) > Date.parse(closedAt)) {
      return 'bazaar_closed';
    }
    if (items.some((item) => item.status === 'withdrawn' || records.deletedIds.has(item.id))) {
      return 'item_unavailable';
    }
  }
  return items.some((item) => item.status === 'sold' && item.saleId !== sale.id)
    ? 'item_already_sold'
    : undefined;
}

/** Marks the sale's available items as sold, and sets its sync state. */
function claimItems(records: Records, sale: Sale): void {
  sale.conflictReason = findConflictReason(records, sale);
  sale.syncState = sale.conflictReason ? 'conflict' : 'synced';
  const items = listSaleItems(records, sale).filter(
    ({ status }) =>
      status !== 'sold' && (status !== 'withdrawn' || sale.replacesSaleId !== undefined),
  );
  for (const item of items) {
    Object.assign(item, {
      status: 'sold',
      saleId: sale.id,
      soldAt: sale.createdAt,
      soldDeviceName: sale.deviceName,
    });
  }
  sale.version = commitChange(
    records,
    sale.bazaarId,
    items.map(({ id }) => id),
  );
}

export function insertSale(records: Records, upload: SaleCreate, replacesSaleId?: string): Sale {
  const { id: saleId, bazaarId, registerId, cashierId } = upload;
  const sale: Sale = {
    ...upload,
    replacesSaleId,
    deviceName: records.registers.find(({ id }) => id === registerId)?.deviceName ?? '',
    cashierName: records.accounts.find(({ user }) => user.id === cashierId)?.user.displayName ?? '',
    status: 'completed',
    syncState: 'synced',
    isSettled: false,
    version: 0,
    lines: upload.lines.map((line) => {
      const {
        id: itemId,
        code,
        description,
        size,
      } = records.items.find(({ id }) => id === line.itemId) ?? {};
      const vendor = ensureVendor(records, bazaarId, {
        number: line.vendorNumber,
        name: '',
        isPlaceholder: true,
      });
      return {
        ...line,
        saleId,
        vendorId: vendor.id,
        itemId,
        manual: !itemId,
        code,
        description,
        size,
      };
    }),
  };
  records.sales.push(sale);
  claimItems(records, sale);
  return sale;
}

export function voidSale(
  records: Records,
  saleId: string,
  replacementLines: SaleLineCreate[] = [],
): Sale {
  const sale = findRecord(records, records.sales, saleId);
  if (sale.status === 'voided') {
    return sale;
  }
  const { useLabels } = findRecord(records, records.bazaars, sale.bazaarId);
  const items = records.items.filter((item) => item.saleId === saleId);
  for (const item of items) {
    Object.assign(item, {
      status: useLabels ? 'labeled' : 'registered',
      saleId: undefined,
      soldAt: undefined,
      soldDeviceName: undefined,
    });
  }
  if (replacementLines.length > 0) {
    const totalCents = sumLinePrices(replacementLines);
    const replacement = { ...sale, id: randomUUID(), totalCents, lines: replacementLines };
    sale.replacedBySaleId = insertSale(records, replacement, saleId).id;
  }
  Object.assign(sale, {
    status: 'voided',
    syncState: 'synced',
    conflictReason: undefined,
    voidedAt: new Date().toISOString(),
  });
  sale.version = commitChange(
    records,
    sale.bazaarId,
    items.map(({ id }) => id),
  );
  for (const otherSale of listRecords(records, records.sales, sale.bazaarId)) {
    if (otherSale.conflictReason === 'item_already_sold') {
      claimItems(records, otherSale);
    }
  }
  return sale;
}
