import { randomUUID } from 'node:crypto';

import type { AccountCreate, Credentials, SupportMessageCreate } from '../../src/api/generated';
import { insertAccount, insertSession } from './inserts';
import { createProblemReply } from './problems';
import type { Records } from './records';
import { findOrCreateRecord, getPage } from './routeHelpers';
import type { RouteTable } from './types';

function findAccount(records: Records, email: string): Records['accounts'][number] | undefined {
  return records.accounts.find(
    ({ user }) => user.email.toLowerCase() === email.trim().toLowerCase(),
  );
}

export const accountRoutes: RouteTable = {
  'GET /healthz': () => ({}),
  'HEAD /healthz': () => ({}),

  'POST /auth/register': ({ records, body }) => {
    const account = body as AccountCreate;
    return findAccount(records, account.email)
      ? createProblemReply(409, 'email_duplicate')
      : { status: 201, body: insertAccount(records, account) };
  },
  'POST /auth/login': ({ records, body }) => {
    const { email, password } = body as Credentials;
    const account = findAccount(records, email);
    return account?.password === password
      ? { body: insertSession(records, account.user) }
      : createProblemReply(401, 'invalid_credentials');
  },
  'POST /auth/logout': ({ records, token = '' }) => {
    records.usersByToken.delete(token);
    return {};
  },
  'GET /me': ({ getUser }) => ({ body: getUser() }),
  'PATCH /me': ({ getUser, body }) => ({ body: Object.assign(getUser(), body) }),

  'GET /support': (call) => {
    const user = call.getUser();
    const messages = call.records.supportMessages.filter(({ userId }) => userId === user.id);
    return { body: getPage(call, messages) };
  },
  'POST /support': ({ records, body, getUser }) => {
    const { id = randomUUID(), ...fields } = body as SupportMessageCreate;
    const message = { id, ...fields, userId: getUser().id, sentAt: new Date().toISOString() };
    return findOrCreateRecord(records.supportMessages, id, () => {
      records.supportMessages.unshift(message);
      return message;
    });
  },
  'DELETE /support/:id': ({ records, params }) => {
    records.supportMessages = records.supportMessages.filter(({ id }) => id !== params.id);
    return {};
  },
};
