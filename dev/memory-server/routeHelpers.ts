import type { Bazaar, Role } from '../../src/api/generated';
import { ProblemError } from './problems';
import { commitChange, findRecord, listRecords } from './records';
import type { Reply, RouteCall, RouteTable } from './types';

export const ORGANIZERS: Role[] = ['organizer'];
export const REGISTER_ROLES: Role[] = ['organizer', 'cashier'];
export const EDITORS: Role[] = ['organizer', 'helper'];

/** Returns the bazaar with the caller's role. Without `roles`, every member is allowed. */
export function authorizeCall(
  call: RouteCall,
  roles?: Role[],
  bazaarId = call.params.bazaarId,
): Bazaar {
  const { records } = call;
  const user = call.getUser();
  const membership = listRecords(records, records.memberships, bazaarId).find(
    ({ userId }) => userId === user.id,
  );
  if (!membership) {
    throw new ProblemError(404, 'not_found');
  }
  if (roles && !roles.includes(membership.role)) {
    throw new ProblemError(403, 'forbidden');
  }
  return { ...findRecord(records, records.bazaars, bazaarId), role: membership.role };
}

/** The cursor is the index of the page's first entry. */
export function getPage<Entry>(
  { query }: RouteCall,
  entries: Entry[],
  defaultLimit = 50,
): { data: Entry[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? defaultLimit);
  return {
    data: entries.slice(startIndex, endIndex),
    nextCursor: endIndex < entries.length ? String(endIndex) : null,
  };
}

/** Keeps the entries that equal the query in each of `fields` that the query has. */
export function filterByQuery<Entry>(
  { query }: RouteCall,
  entries: Entry[],
  fields: (keyof Entry & string)[],
): Entry[] {
  return entries.filter((entry) =>
    fields.every((field) => query[field] === undefined || query[field] === entry[field]),
  );
}

export function matchesSearch({ query }: RouteCall, text: string): boolean {
  return text.toLowerCase().includes(query.search?.toLowerCase() ?? '');
}

/** Answers a repeated `id` with the stored record. */
export function findOrCreateRecord<Entry extends { id: string }>(
  entries: Entry[],
  id: string,
  createEntry: () => Entry,
): Reply {
  const storedEntry = entries.find((entry) => entry.id === id);
  return storedEntry ? { body: storedEntry } : { status: 201, body: createEntry() };
}

type Resource = 'memberships' | 'vendors' | 'items';

export function updateRecord(
  call: RouteCall,
  resource: Resource,
  roles: Role[],
  changes: unknown,
): Reply {
  const { records, params } = call;
  const bazaar = authorizeCall(call, roles);
  const entry = Object.assign(
    findRecord<{ id: string }>(records, records[resource], params.id),
    changes,
  );
  commitChange(records, bazaar.id, [entry.id]);
  return { body: entry };
}

export function createEditRoutes(resource: Resource, roles: Role[]): RouteTable {
  return {
    [`PATCH /bazaars/:bazaarId/${resource}/:id`]: (call) =>
      updateRecord(call, resource, roles, call.body),
    [`DELETE /bazaars/:bazaarId/${resource}/:id`]: (call): Reply => {
      updateRecord(call, resource, roles, {});
      call.records.deletedIds.add(call.params.id);
      return {};
    },
  };
}
