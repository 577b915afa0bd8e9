import { randomUUID } from 'node:crypto';

import type {
  AccountCreate,
  Bazaar,
  Item,
  Role,
  Session,
  User,
  Vendor,
} from '../../src/api/generated';
import { commitChange, findRecord, listRecords, type Records } from './records';

export const DEFAULT_PASSWORD = 'correct-password';
const SIX_HOURS_MS = 6 * 3_600_000;

export function insertSession(records: Records, user: User): Session {
  const token = randomUUID();
  records.usersByToken.set(token, user);
  return { token, user };
}

export function insertAccount(records: Records, fields: Partial<AccountCreate>): Session {
  const {
    email = `user${records.accounts.length + 1}@example.com`,
    displayName = 'Anna Berger',
    password = DEFAULT_PASSWORD,
  } = fields;
  const user = { id: randomUUID(), email, displayName };
  records.accounts.push({ user, password });
  return insertSession(records, user);
}

/** Adds the user to the bazaar, or changes their role in it. `null` removes them. */
export function setMemberRole(
  records: Records,
  bazaarId: string,
  user: User,
  role: Role | null,
): void {
  records.memberships = records.memberships.filter(
    (membership) => membership.bazaarId !== bazaarId || membership.userId !== user.id,
  );
  if (role) {
    const { id: userId, email: invitedEmail, displayName } = user;
    records.memberships.push({
      id: randomUUID(),
      bazaarId,
      userId,
      invitedEmail,
      displayName,
      role,
      status: 'active',
    });
  }
  commitChange(records, bazaarId);
}

export function insertBazaar(records: Records, user: User, fields: Partial<Bazaar>): Bazaar {
  const bazaar: Bazaar = {
    id: randomUUID(),
    name: 'Spring Kids Sale',
    type: 'children',
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + SIX_HOURS_MS).toISOString(),
    timeZone: 'Europe/Berlin',
    locale: 'en-US',
    currency: 'EUR',
    commissionPct: 15,
    labelFeeCents: 0,
    participationFeeCents: 0,
    payoutRoundingCents: 0,
    useLabels: true,
    scanMode: 'camera',
    settlementMode: 'manual',
    preSorted: false,
    allowPriceOverride: false,
    priceStepCents: 10,
    useVendorPortal: false,
    allowVendorSignUp: false,
    vendorNotes: '',
    status: 'setup',
    createdBy: user.id,
    role: 'organizer',
    version: 0,
    ...fields,
  };
  records.bazaars.push(bazaar);
  setMemberRole(records, bazaar.id, user, bazaar.role);
  return bazaar;
}

function findLowestFreeNumber(usedNumbers: number[]): number {
  let number = 1;
  while (usedNumbers.includes(number)) {
    number += 1;
  }
  return number;
}

export function insertVendor(records: Records, bazaarId: string, fields: Partial<Vendor>): Vendor {
  const usedNumbers = listRecords(records, records.vendors, bazaarId).map(
    (vendor) => vendor.number,
  );
  const number = fields.number ?? findLowestFreeNumber(usedNumbers);
  const vendor: Vendor = {
    id: randomUUID(),
    bazaarId,
    name: `Vendor ${number}`,
    isPlaceholder: false,
    itemCounts: { registered: 0, labeled: 0, sold: 0, withdrawn: 0 },
    createdAt: new Date().toISOString(),
    ...fields,
    number,
  };
  records.vendors.push(vendor);
  commitChange(records, bazaarId, [vendor.id]);
  return vendor;
}

export function ensureVendor(records: Records, bazaarId: string, fields: Partial<Vendor>): Vendor {
  return (
    listRecords(records, records.vendors, bazaarId).find(
      ({ number }) => number === fields.number,
    ) ?? insertVendor(records, bazaarId, fields)
  );
}

/** The vendor is `vendorId`, or else the one that `code` names, which is created when missing. */
export function insertItem(records: Records, bazaarId: string, fields: Partial<Item>): Item {
  const vendor = fields.vendorId
    ? findRecord(records, records.vendors, fields.vendorId)
    : ensureVendor(records, bazaarId, { number: Number(fields.code?.slice(0, 4) ?? 1) });
  const usedNumbers = records.items
    .filter(({ vendorId }) => vendorId === vendor.id)
    .map((item) => item.itemNo);
  const itemNo = fields.code ? Number(fields.code.slice(4)) : Math.max(0, ...usedNumbers) + 1;
  const item: Item = {
    id: randomUUID(),
    bazaarId,
    vendorId: vendor.id,
    vendorNumber: vendor.number,
    vendorName: vendor.name,
    itemNo,
    code: String(vendor.number * 1000 + itemNo).padStart(7, '0'),
    description: `Item ${itemNo}`,
    priceCents: 450,
    status: 'registered',
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  records.items.push(item);
  commitChange(records, bazaarId, [item.id]);
  return item;
}
