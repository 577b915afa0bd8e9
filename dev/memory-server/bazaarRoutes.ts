import type {
  Bazaar,
  BazaarStatus,
  InvitationAcceptance,
  Membership,
  MembershipCreate,
  Summary,
} from '../../src/api/generated';
import { insertBazaar } from './inserts';
import { createProblemReply } from './problems';
import { commitChange, findRecord, listRecords, type Records } from './records';
import {
  authorizeCall,
  createEditRoutes,
  findOrCreateRecord,
  getPage,
  ORGANIZERS,
} from './routeHelpers';
import type { Reply, RouteCall, RouteTable } from './types';

export function changeBazaar(records: Records, bazaarId: string, changes: Partial<Bazaar>): void {
  Object.assign(findRecord(records, records.bazaars, bazaarId), changes);
  commitChange(records, bazaarId);
}

function updateBazaar(call: RouteCall, changes: Partial<Bazaar>): Reply {
  changeBazaar(call.records, authorizeCall(call, ORGANIZERS).id, changes);
  return { body: authorizeCall(call) };
}

function setStatus(call: RouteCall, status: BazaarStatus): Reply {
  return updateBazaar(call, {
    status,
    closedAt: status === 'closed' ? new Date().toISOString() : undefined,
  });
}

/** Counts records. A test that needs revenue seeds the response. */
function getSummary(records: Records, bazaarId: string): Summary {
  const statuses = listRecords(records, records.items, bazaarId).map(({ status }) => status);
  const sales = listRecords(records, records.sales, bazaarId);
  return {
    vendorCount: listRecords(records, records.vendors, bazaarId).length,
    itemCount: statuses.filter((status) => status !== 'withdrawn').length,
    soldCount: statuses.filter((status) => status === 'sold').length,
    unlabeledCount: statuses.filter((status) => status === 'registered').length,
    memberCount: listRecords(records, records.memberships, bazaarId).length,
    conflictCount: sales.filter(({ syncState }) => syncState === 'conflict').length,
    todayRevenueCents: 0,
    totalRevenueCents: 0,
    todayRevenueByHour: [],
  };
}

function getInvitationCode({ id }: Membership): string {
  return id.slice(9, 23).toUpperCase();
}

export const bazaarRoutes: RouteTable = {
  'GET /bazaars': (call) => {
    const { memberships, deletedIds } = call.records;
    const user = call.getUser();
    const bazaars = memberships
      .filter(
        ({ id, userId, bazaarId }) =>
          userId === user.id && !deletedIds.has(id) && !deletedIds.has(bazaarId),
      )
      .map(({ bazaarId }) => authorizeCall(call, undefined, bazaarId));
    return { body: getPage(call, bazaars) };
  },
  'POST /bazaars': ({ records, body, getUser }) => {
    const fields = body as Bazaar;
    return findOrCreateRecord(records.bazaars, fields.id, () =>
      insertBazaar(records, getUser(), fields),
    );
  },
  'GET /bazaars/:bazaarId': (call) => ({ body: authorizeCall(call) }),
  'PATCH /bazaars/:bazaarId': (call) => updateBazaar(call, call.body as Partial<Bazaar>),
  'DELETE /bazaars/:bazaarId': (call) => {
    call.records.deletedIds.add(authorizeCall(call, ORGANIZERS).id);
    return {};
  },
  'POST /bazaars/:bazaarId/open': (call) => setStatus(call, 'open'),
  'POST /bazaars/:bazaarId/close': (call) => setStatus(call, 'closed'),
  'POST /bazaars/:bazaarId/reopen': (call) => setStatus(call, 'open'),
  'GET /bazaars/:bazaarId/summary': (call) => ({
    body: getSummary(call.records, authorizeCall(call).id),
  }),

  'GET /bazaars/:bazaarId/memberships': (call) => {
    const { records } = call;
    const bazaar = authorizeCall(call, ORGANIZERS);
    return { body: getPage(call, listRecords(records, records.memberships, bazaar.id)) };
  },
  'POST /bazaars/:bazaarId/memberships': (call) => {
    const { memberships } = call.records;
    const bazaarId = authorizeCall(call, ORGANIZERS).id;
    const membership: Membership = {
      ...(call.body as MembershipCreate),
      bazaarId,
      status: 'invited',
    };
    return findOrCreateRecord(memberships, membership.id, () => {
      memberships.push(membership);
      return { ...membership, invitationCode: getInvitationCode(membership) };
    });
  },
  'POST /invitations/accept': ({ records, body, getUser }) => {
    const { id: userId, displayName } = getUser();
    const membership = records.memberships.find(
      (candidate) => getInvitationCode(candidate) === (body as InvitationAcceptance).code,
    );
    return membership?.status === 'invited'
      ? { body: Object.assign(membership, { userId, displayName, status: 'active' }) }
      : createProblemReply(422, 'invalid_code');
  },
  ...createEditRoutes('memberships', ORGANIZERS),
};
