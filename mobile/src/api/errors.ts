import type { ErrorCode, Schemas } from './types';

type ErrorBody = Schemas['ErrorBody'];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
  }
}

/** No answer arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {
  constructor(cause: unknown) {
    super('The request got no response', { cause });
    this.name = 'NetworkError';
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** A body without a code comes from a proxy or a captive portal, and is never a final refusal. */
export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) return new ApiError(status, body);
  const message = `The response with status ${status} is not from the API`;
  return new ApiError(status, { code: 'service_unavailable', message });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
