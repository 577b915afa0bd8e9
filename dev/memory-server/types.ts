import type { User } from '../../src/api/generated';
import type { Records } from './records';

export interface ReceivedRequest {
  method: string;
  path: string;
  query: Partial<Record<string, string>>;
  /** Parsed for JSON; else the bytes. */
  body: unknown;
  token: string | undefined;
}

export interface Reply {
  /** 200 by default, or 204 without a body. */
  status?: number;
  /** Sent as JSON, unless `contentType` is set. */
  body?: unknown;
  contentType?: string;
}

export interface RouteCall extends ReceivedRequest {
  records: Records;
  params: { bazaarId: string; id: string };
  /** Throws the 401 problem without a valid session. */
  getUser: () => User;
}

/** Each key is a route: a method and a path pattern, such as `GET /bazaars/:bazaarId`. */
export type RouteTable = Record<string, (call: RouteCall) => Reply>;
