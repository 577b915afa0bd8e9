import { Agent, createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer as readBody } from 'node:stream/consumers';

import type { Random } from '../demo/random';
import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from '../stack/ports';
import { countFault, type FaultCounts } from './faultCounts';
import { replaceSaleIds } from './idempotencyDefect';
import { joinSockets } from './joinSockets';

/** Of the requests, and again of the responses. */
const DROP_PERCENTAGE = 2;

interface LoadBalancerOptions {
  serverPorts: number[];
  random: Random;
  faultCounts: FaultCounts;
  isIdempotencyBroken: boolean;
}

export interface LoadBalancer {
  url: string;
  stop: () => Promise<void>;
}

/** Sends each request and WebSocket to a random server, and drops some requests and responses. */
export async function startLoadBalancer(options: LoadBalancerOptions): Promise<LoadBalancer> {
  const { serverPorts, random, faultCounts, isIdempotencyBroken } = options;
  const agent = new Agent({ keepAlive: true });

  function injectRandomDrop(kind: 'droppedRequest' | 'droppedResponse'): void {
    if (random.drawInteger(1, 100) <= DROP_PERCENTAGE) {
      countFault(faultCounts, kind);
      throw new Error(kind);
    }
  }

  async function forwardRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method, url: path, headers } = message;
    const body = await readBody(message);
    const defect = isIdempotencyBroken && path === '/sales' ? replaceSaleIds(body) : undefined;
    injectRandomDrop('droppedRequest');

    const serverResponse = await new Promise<IncomingMessage>((resolve, reject) => {
      const target = { host: LOOPBACK_HOST, port: random.drawElement(serverPorts), agent };
      const sentHeaders = { ...headers, 'accept-encoding': 'identity' };
      request({ ...target, method, path, headers: sentHeaders }, resolve)
        .on('error', reject)
        .end(defect?.requestBody ?? body);
    });
    const responseBody = await readBody(serverResponse);
    injectRandomDrop('droppedResponse');

    response.writeHead(Number(serverResponse.statusCode), serverResponse.headers);
    response.end(defect?.restoreIds(responseBody) ?? responseBody);
  }

  function forwardUpgrade({ url, headers }: IncomingMessage, socket: Duplex): void {
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    const serverSocket = connect(random.drawElement(serverPorts), LOOPBACK_HOST);
    serverSocket.write(`GET ${String(url)} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    joinSockets(socket, serverSocket);
  }

  const server = createServer((message, response) => {
    forwardRequest(message, response).catch(() => response.destroy());
  }).on('upgrade', forwardUpgrade);

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    stop: async (): Promise<void> => {
      agent.destroy();
      await closeHttpServer(server);
    },
  };
}
