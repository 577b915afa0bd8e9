import type { ErrorCode, FieldError, Problem } from './generated';

export type ApiErrorKind =
  | 'network'
  | 'server'
  | 'rateLimited'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'invalid';

const KINDS_BY_STATUS: Partial<Record<number, ApiErrorKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  408: 'network',
  409: 'conflict',
  429: 'rateLimited',
};

function classifyStatus(status: number): ApiErrorKind {
  return KINDS_BY_STATUS[status] ?? (status >= 500 ? 'server' : 'invalid');
}

/** The rejection value of every API call. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: ErrorCode | undefined;
  /** Absent without a response, and for a response that is not this API's (a Wi-Fi login page). */
  readonly problem: Problem | undefined;

  constructor(message: string, problem?: Problem) {
    super(message);
    this.name = 'ApiError';
    this.kind = problem ? classifyStatus(problem.status) : 'network';
    this.status = problem?.status;
    this.code = problem?.code;
    this.problem = problem;
  }
}

export function getErrorKind(error: unknown): ApiErrorKind | undefined {
  return error instanceof ApiError ? error.kind : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function getFieldErrors(error: unknown): FieldError[] {
  return error instanceof ApiError ? (error.problem?.errors ?? []) : [];
}

export function isServerUnreachable(error: unknown): boolean {
  const kind = getErrorKind(error);
  return kind === 'network' || kind === 'server';
}

/** Whether repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return isServerUnreachable(error) || getErrorKind(error) === 'rateLimited';
}
