import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { closeHttpServer, listenOnLoopback, LOOPBACK_HOST } from '../stack/ports';
import { createFaults, type FaultSwitches } from './faults';
import { createRecords, type Records } from './records';
import { matchRoute, routeRequest } from './routing';
import { createSeeds, type Seeds } from './seeds';
import { readRequest, serveLiveEvents, writeReply } from './transport';
import type { ReceivedRequest, Reply } from './types';

type SeededReply = Reply | ((request: ReceivedRequest) => Reply);

/** A stand-in for the Go server that stores and returns records. It computes no settlement or report. */
export interface MemoryServer extends Seeds, FaultSwitches {
  url: string;
  records: Records;
  /** Sets the answer to a route, such as `GET /bazaars/:bazaarId/reports`. The latest one wins. */
  seedResponse: (route: string, reply: SeededReply) => void;
  getRequests: (route: string) => ReceivedRequest[];
  stop: () => Promise<void>;
}

export async function startMemoryServer(): Promise<MemoryServer> {
  const records = createRecords();
  const { switches, findFault } = createFaults();
  const seededReplies: { route: string; reply: SeededReply }[] = [];
  const requests: ReceivedRequest[] = [];

  function handleRequest(request: ReceivedRequest): Reply {
    const reply = seededReplies.find(({ route }) => matchRoute(route, request))?.reply;
    return typeof reply === 'function' ? reply(request) : (reply ?? routeRequest(records, request));
  }

  async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message);
    requests.push(request);
    const fault = findFault(request);
    const reply = fault ? await fault(() => handleRequest(request)) : handleRequest(request);
    if (reply) {
      writeReply(response, reply);
    } else {
      response.destroy();
    }
  }

  const server = createServer((message, response) => {
    serveRequest(message, response).catch((error: unknown) => {
      // Reading the body fails when the client disconnects; any other error is a defect.
      if (message.complete) {
        throw error;
      }
    });
  });
  const closeSockets = serveLiveEvents(server, records);
  const port = await listenOnLoopback(server);

  return {
    ...createSeeds(records),
    ...switches,
    url: `http://${LOOPBACK_HOST}:${port}`,
    records,
    seedResponse: (route, reply): void => {
      seededReplies.unshift({ route, reply });
    },
    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),
    stop: async (): Promise<void> => {
      closeSockets();
      await closeHttpServer(server);
    },
  };
}
