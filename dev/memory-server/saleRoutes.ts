import type {
  ConflictList,
  Heartbeat,
  Register,
  SaleCreate,
  SaleVoid,
} from '../../src/api/generated';
import { createProblemReply } from './problems';
import { findRecord, listRecords } from './records';
import { authorizeCall, filterByQuery, getPage, ORGANIZERS, REGISTER_ROLES } from './routeHelpers';
import { insertSale, voidSale } from './saleRecords';
import type { Reply, RouteCall, RouteTable } from './types';

function receiveHeartbeat(call: RouteCall): Register {
  const { records, params } = call;
  const bazaarId = authorizeCall(call, REGISTER_ROLES).id;
  const heartbeat = call.body as Heartbeat;
  const stored = listRecords(records, records.registers, bazaarId).find(
    ({ id }) => id === params.id,
  );
  const latest =
    stored && stored.sequence >= heartbeat.sequence
      ? stored
      : { ...heartbeat, lastHeartbeatAt: new Date().toISOString() };
  const receivedSaleCount = listRecords(records, records.sales, bazaarId).filter(
    ({ registerId, replacesSaleId }) => registerId === params.id && !replacesSaleId,
  ).length;
  const isSyncComplete = !latest.isSelling && receivedSaleCount >= latest.saleCount;
  const register = { ...latest, id: params.id, bazaarId, receivedSaleCount, isSyncComplete };
  records.registers = [...records.registers.filter((other) => other !== stored), register];
  return register;
}

function receiveSale(call: RouteCall): Reply {
  const upload = call.body as SaleCreate;
  if (authorizeCall(call, REGISTER_ROLES, upload.bazaarId).status === 'setup') {
    return createProblemReply(422, 'bazaar_not_open');
  }
  const stored = call.records.sales.find(({ id }) => id === upload.id);
  if (stored && stored.totalCents !== upload.totalCents) {
    return createProblemReply(422, 'sale_id_reused');
  }
  const sale = stored ?? insertSale(call.records, upload);
  return sale.conflictReason
    ? createProblemReply(409, sale.conflictReason, { sale })
    : { status: stored ? 200 : 201, body: sale };
}

export const saleRoutes: RouteTable = {
  'PUT /bazaars/:bazaarId/registers/:id': (call) => ({ body: receiveHeartbeat(call) }),
  'POST /sales': receiveSale,
  'GET /sales/:id': (call) => {
    const sale = findRecord(call.records, call.records.sales, call.params.id);
    authorizeCall(call, REGISTER_ROLES, sale.bazaarId);
    return { body: sale };
  },
  'POST /sales/:id/void': (call) => {
    const { records, params } = call;
    authorizeCall(call, ORGANIZERS, findRecord(records, records.sales, params.id).bazaarId);
    return { body: voidSale(records, params.id, (call.body as SaleVoid).replacementLines) };
  },
  'GET /bazaars/:bazaarId/sales': (call) => {
    const { records, query } = call;
    const sales = listRecords(records, records.sales, authorizeCall(call, REGISTER_ROLES).id)
      .filter(({ version }) => version > Number(query.sinceVersion ?? 0))
      .reverse();
    return {
      body: getPage(call, filterByQuery(call, sales, ['registerId', 'status', 'syncState'])),
    };
  },

  // These two lists hold the Go server's arithmetic, so they are empty until a test seeds them.
  'GET /bazaars/:bazaarId/registers': (call) => ({ body: getPage(call, []) }),
  'GET /bazaars/:bazaarId/conflicts': (call) => {
    const body: ConflictList = {
      ...getPage(call, []),
      totalCount: 0,
      lateSaleCount: 0,
      lateSaleTotalCents: 0,
    };
    return { body };
  },
};
