import { randomUUID } from 'node:crypto';

import type { SaleCreate } from '../../src/api/generated';

interface RewrittenUpload {
  requestBody: string;
  restoreIds: (responseBody: Buffer) => string;
}

/**
 * Gives an upload new ids, so that the server cannot recognize a retry. To the registers this is a
 * server without idempotency, which the simulation must detect.
 */
export function replaceSaleIds(requestBody: Buffer): RewrittenUpload {
  const sale = JSON.parse(requestBody.toString()) as SaleCreate;
  const id = randomUUID();
  const lines = sale.lines.map((line) => ({ ...line, id: randomUUID() }));
  return {
    requestBody: JSON.stringify({ ...sale, id, lines }),
    restoreIds: (responseBody) => responseBody.toString().replaceAll(id, sale.id),
  };
}
