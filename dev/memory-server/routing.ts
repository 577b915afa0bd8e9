import { match } from 'path-to-regexp';

import type { User } from '../../src/api/generated';
import { accountRoutes } from './accountRoutes';
import { bazaarRoutes } from './bazaarRoutes';
import { catalogRoutes } from './catalogRoutes';
import { createProblemReply, ProblemError } from './problems';
import type { Records } from './records';
import { saleRoutes } from './saleRoutes';
import type { ReceivedRequest, Reply, RouteCall } from './types';

const ROUTES = { ...accountRoutes, ...bazaarRoutes, ...catalogRoutes, ...saleRoutes };

/** Returns the path parameters if the request is for `route`. The route `*` matches any request. */
export function matchRoute(route: string, request: ReceivedRequest): object | undefined {
  if (route === '*') {
    return {};
  }
  const [method, pattern = ''] = route.split(' ');
  const result = method === request.method && match(pattern)(request.path);
  return result ? result.params : undefined;
}

export function routeRequest(records: Records, request: ReceivedRequest): Reply {
  function getUser(): User {
    const user = records.usersByToken.get(request.token ?? '');
    if (!user) {
      throw new ProblemError(401, 'unauthenticated');
    }
    return user;
  }

  try {
    for (const [route, handleCall] of Object.entries(ROUTES)) {
      const params = matchRoute(route, request) as RouteCall['params'] | undefined;
      if (params) {
        return handleCall({ ...request, records, params, getUser });
      }
    }
    return createProblemReply(404, 'not_found');
  } catch (error) {
    if (error instanceof ProblemError) {
      return error.reply;
    }
    throw error;
  }
}
