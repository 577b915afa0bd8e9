import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';
import { WebSocketServer } from 'ws';

import type { BazaarEvent } from '../../src/api/generated';
import type { Records } from './records';
import type { ReceivedRequest, Reply } from './types';

const INVALID_SESSION_CLOSE_CODE = 4401;

export async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const { pathname, searchParams } = new URL(message.url ?? '/', 'http://localhost');
  const bytes = await buffer(message);
  const isJson = bytes.length > 0 && message.headers['content-type'] === 'application/json';
  return {
    method: message.method ?? 'GET',
    path: pathname,
    query: Object.fromEntries(searchParams),
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
    token: message.headers.authorization?.replace('Bearer ', ''),
  };
}

/** A request clears a field with `null`, and a response leaves such a field out. */
function omitClearedField(key: string, value: unknown): unknown {
  return value === null && key !== 'nextCursor' ? undefined : value;
}

export function writeReply(response: ServerResponse, reply: Reply): void {
  const { body, contentType, status = body === undefined ? 204 : 200 } = reply;
  const jsonType = status < 400 ? 'application/json' : 'application/problem+json';
  response.writeHead(status, { 'Content-Type': contentType ?? jsonType, Connection: 'close' });
  response.end(contentType ? body : JSON.stringify(body, omitClearedField));
}

/** Serves `/bazaars/{bazaarId}/events`. Returns the function that closes every socket. */
export function serveLiveEvents(server: Server, records: Records): () => void {
  const socketServer = new WebSocketServer({ server });
  socketServer.on('connection', (socket, request) => {
    const bazaar = records.bazaars.find(({ id }) => request.url?.includes(id));
    function sendEvent(event: BazaarEvent): void {
      if (event.bazaarId === bazaar?.id) {
        socket.send(JSON.stringify(event));
      }
    }
    socket.once('message', (message: Buffer) => {
      const { token } = JSON.parse(message.toString()) as { token: string };
      if (!bazaar || !records.usersByToken.has(token)) {
        socket.close(INVALID_SESSION_CLOSE_CODE);
        return;
      }
      sendEvent({ bazaarId: bazaar.id, version: bazaar.version });
      records.events.on('change', sendEvent);
    });
    socket.on('close', () => {
      records.events.off('change', sendEvent);
    });
  });

  return () => {
    for (const socket of socketServer.clients) {
      socket.terminate();
    }
  };
}
