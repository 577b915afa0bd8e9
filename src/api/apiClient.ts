import { create, isCancel, type AxiosError, type AxiosResponse } from 'axios';

import type { Network } from '../services/types';
import { ApiError } from './apiError';
import type { Problem } from './generated';
import { createClient, type Client } from './generated/client';

export type ApiClient = Client;

interface ApiClientOptions {
  network: Pick<Network, 'apiUrl' | 'httpAdapter'>;
  getToken: () => string | null;
  /** The server refused the current token. */
  onUnauthorized?: () => void;
  /** Called after each request, with whether this API answered it. */
  onRequestSettled?: (hasApiResponse: boolean) => void;
}

/** Android's HTTP client has no default timeout. */
const REQUEST_TIMEOUT_MS = 10_000;
const PROBLEM_MEDIA_TYPE = 'application/problem+json';
const FILE_MEDIA_TYPES = ['application/pdf', 'text/csv'];

export function getMediaType(response: AxiosResponse): string {
  const contentType: unknown = response.headers['content-type'];
  return typeof contentType === 'string' ? contentType.replace(/;.*/, '') : '';
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** axios leaves a body that is not valid JSON as a string. */
function isApiSuccess(response: AxiosResponse): boolean {
  if (response.status >= 300) {
    return false;
  }
  if (response.config.responseType === 'arraybuffer') {
    return FILE_MEDIA_TYPES.includes(getMediaType(response));
  }
  return response.status === 204 || isObject(response.data);
}

function readProblem(response: AxiosResponse): Problem | undefined {
  if (getMediaType(response) !== PROBLEM_MEDIA_TYPE) {
    return undefined;
  }
  const body: unknown =
    response.config.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer))
      : response.data;
  return isObject(body) && 'code' in body ? (body as Problem) : undefined;
}

/** Creates the client that the generated functions take. Its calls reject with `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { network, getToken, onUnauthorized, onRequestSettled } = options;
  const instance = create({
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function getAuthorization(): string | undefined {
    const token = getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  function handleResponse(response: AxiosResponse): AxiosResponse {
    const { method = '', url = '', headers } = response.config;
    // The query string is left out, because a search term can be personal data.
    const route = `${method.toUpperCase()} ${url.replace(/\?.*/, '')}`;
    const isSuccess = isApiSuccess(response);
    const problem = readProblem(response);
    onRequestSettled?.(isSuccess || problem !== undefined);

    if (headers.Authorization !== undefined && headers.Authorization !== getAuthorization()) {
      throw new ApiError(`${route} returned a response after its session ended`);
    }
    if (isSuccess) {
      return response;
    }
    if (problem?.status === 401 && headers.Authorization !== undefined) {
      onUnauthorized?.();
    }
    const cause = problem?.code ?? 'an unrecognized body';
    throw new ApiError(`${route} returned status ${response.status} with ${cause}`, problem);
  }

  function handleMissingResponse(error: AxiosError): never {
    const { message } = error;
    if (!isCancel(error)) {
      onRequestSettled?.(false);
    }
    throw new ApiError(`The request received no response: ${message}`);
  }

  instance.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  instance.interceptors.response.use(handleResponse, handleMissingResponse);

  return createClient({ axios: instance, baseURL: network.apiUrl, throwOnError: true });
}
