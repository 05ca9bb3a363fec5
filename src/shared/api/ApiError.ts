import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode, FieldError } from './generated/api.schemas';

/** `network_error` covers timeouts, and any response that is not the API's own, such as a proxy's. */
export type ApiErrorCode = ErrorCode | 'network_error';

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network_error',
  'request_timeout',
  'unauthenticated',
  'rate_limited',
  'internal',
  'service_unavailable',
];

/** The only error that request functions throw. Unlike an `AxiosError`, it holds no token. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? [];
    this.retryAfterSeconds = body.retryAfterSeconds ?? 0;
  }
}

export function convertToApiError(error: unknown): ApiError {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  const isApiResponse = typeof body?.code === 'string';
  return new ApiError(isApiResponse ? body : { code: 'network_error', message: String(error) });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}
