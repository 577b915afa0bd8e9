import type { ErrorCode, Problem } from '../../src/api/generated';
import { createProblemReply } from './problems';
import { matchRoute } from './routing';
import type { ReceivedRequest, Reply } from './types';

/** Returns the reply to send, or `null` to close the connection without one. */
type Fault = (handleRequest: () => Reply) => Promise<Reply | null> | Reply | null;

/** `route` is a method and a path pattern, such as `POST /sales`, or `*`. The latest fault wins. */
export interface FaultSwitches {
  /** Holds each call until `release` settles. */
  delayCalls: (route: string, release: Promise<unknown>) => void;
  /** Closes the connection before the call has any effect. */
  dropRequests: (route: string) => void;
  /** Closes the connection after the call took effect. */
  dropResponses: (route: string) => void;
  refuseCalls: (route: string, status: number, code: ErrorCode, fields?: Partial<Problem>) => void;
  /** Answers with a page of another server, as a Wi-Fi login does. */
  interceptCalls: (route: string, reply: Reply) => void;
  clearFaults: () => void;
}

interface Faults {
  switches: FaultSwitches;
  findFault: (request: ReceivedRequest) => Fault | undefined;
}

export function createFaults(): Faults {
  let entries: { route: string; fault: Fault }[] = [];

  function addFault(route: string, fault: Fault): void {
    entries.unshift({ route, fault });
  }

  return {
    findFault: (request) => entries.find(({ route }) => matchRoute(route, request))?.fault,
    switches: {
      delayCalls: (route, release): void => {
        addFault(route, (handleRequest) => release.then(handleRequest));
      },
      dropRequests: (route): void => {
        addFault(route, () => null);
      },
      dropResponses: (route): void => {
        addFault(route, (handleRequest) => {
          handleRequest();
          return null;
        });
      },
      refuseCalls: (route, status, code, fields): void => {
        addFault(route, () => createProblemReply(status, code, fields));
      },
      interceptCalls: (route, reply): void => {
        addFault(route, () => reply);
      },
      clearFaults: (): void => {
        entries = [];
      },
    },
  };
}
