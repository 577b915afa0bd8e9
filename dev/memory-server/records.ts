import mitt, { type Emitter } from 'mitt';

import type {
  Bazaar,
  BazaarEvent,
  Item,
  Membership,
  Register,
  Sale,
  SupportMessage,
  User,
  Vendor,
} from '../../src/api/generated';
import { ProblemError } from './problems';

export interface Records {
  accounts: { user: User; password: string }[];
  usersByToken: Map<string, User>;
  /** A response replaces `role` with the caller's. */
  bazaars: Bazaar[];
  memberships: Membership[];
  vendors: Vendor[];
  items: Item[];
  /** The bazaar version of the last change, by vendor or item id. */
  catalogVersions: Map<string, number>;
  deletedIds: Set<string>;
  registers: Register[];
  sales: Sale[];
  supportMessages: SupportMessage[];
  events: Emitter<{ change: BazaarEvent }>;
}

export function createRecords(): Records {
  return {
    accounts: [],
    usersByToken: new Map(),
    bazaars: [],
    memberships: [],
    vendors: [],
    items: [],
    catalogVersions: new Map(),
    deletedIds: new Set(),
    registers: [],
    sales: [],
    supportMessages: [],
    events: mitt(),
  };
}

/** Raises the bazaar's version, stamps the changed vendors and items with it, and publishes it. */
export function commitChange(
  records: Records,
  bazaarId: string,
  changedIds: string[] = [],
): number {
  const bazaar = findRecord(records, records.bazaars, bazaarId);
  bazaar.version += 1;
  for (const id of changedIds) {
    records.catalogVersions.set(id, bazaar.version);
  }
  records.events.emit('change', { bazaarId, version: bazaar.version });
  return bazaar.version;
}

export function findRecord<Entry extends { id: string }>(
  records: Records,
  entries: Entry[],
  id: string,
): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry || records.deletedIds.has(id)) {
    throw new ProblemError(404, 'not_found');
  }
  return entry;
}

/** Returns the bazaar's entries that are not deleted. */
export function listRecords<Entry extends { id: string; bazaarId: string }>(
  records: Records,
  entries: Entry[],
  bazaarId: string,
): Entry[] {
  return entries.filter(
    (entry) => entry.bazaarId === bazaarId && !records.deletedIds.has(entry.id),
  );
}
