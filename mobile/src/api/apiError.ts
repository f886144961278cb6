import { HTTP_STATUS_BY_CODE, type ErrorCode, type ErrorDetails } from '@vakta/core';

const CLIENT_ERROR_CODES = [
  'network_error',
  'command_timeout',
  'command_failed',
  'command_superseded',
  'command_unconfirmed',
] as const;

export type ApiErrorCode = ErrorCode | (typeof CLIENT_ERROR_CODES)[number];

/** A refusal by the backend, or a failure to get its answer. Serializable. */
export interface ApiError {
  code: ApiErrorCode;
  details?: ErrorDetails;
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network_error',
  'service_unavailable',
  'internal_error',
  'command_unconfirmed',
];

const KNOWN_CODES = new Set<unknown>([...Object.keys(HTTP_STATUS_BY_CODE), ...CLIENT_ERROR_CODES]);

/** Reads any rejection value. One without a known code gets `fallbackCode`. */
export function toApiError(
  error: unknown,
  fallbackCode: ApiErrorCode = 'internal_error',
): ApiError {
  const { code, details } = (error ?? {}) as ApiError;
  return KNOWN_CODES.has(code) ? { code, details } : { code: fallbackCode };
}

/** True if the request may or may not have been executed, and a retry may succeed. */
export function isTransientError({ code }: ApiError): boolean {
  return TRANSIENT_CODES.includes(code);
}
