import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { TransferRequest } from '../adapters/types';
import { createApiError, hasErrorCode, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Its requests reject with `ApiError` or `NetworkError`. */
export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  apiUrl: string;
  /** Fixed, so that a client can never send one member's work with another member's token. */
  token?: string;
  /** Called when the server refuses `token`. */
  onUnauthenticated?(): void;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response } = error;
  return response ? createApiError(response.status, response.data) : new NetworkError(error);
}

export function createApiClient({ apiUrl, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A captive portal answers 200 with HTML, which must not pass as the API's answer.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = convertError(cause);
    if (token && hasErrorCode(error, 'unauthenticated')) onUnauthenticated?.();
    throw error;
  });
  return client;
}

/** Describes an authenticated request to `path` for the file store's native transfers. */
export function getTransferRequest(client: ApiClient, path: string): TransferRequest {
  return {
    url: client.getUri({ url: path }),
    headers: { Authorization: String(client.defaults.headers.Authorization) },
    timeoutMs: REQUEST_TIMEOUT_MS,
  };
}
