import type { ArmFault } from './schemas/devices';
import type { FieldIssue } from './validation/fieldIssues';

/** Every stable error code, with its HTTP status. */
export const HTTP_STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_code: 400,
  incorrect_password: 400,
  name_required: 400,
  panel_serial_required: 400,
  invalid_bind_token: 400,
  invalid_session: 401,
  invalid_credentials: 401,
  forbidden: 403,
  owner_protected: 403,
  not_found: 404,
  panel_not_found: 404,
  email_taken: 409,
  phone_taken: 409,
  sms_sign_in_required: 409,
  owns_systems: 409,
  already_member: 409,
  member_not_active: 409,
  member_limit_reached: 409,
  device_limit_reached: 409,
  schedule_limit_reached: 409,
  panel_claimed: 409,
  panel_offline: 409,
  arm_blocked: 409,
  alarm_in_progress: 409,
  disarm_required: 409,
  learn_in_progress: 409,
  sensor_test_inactive: 409,
  idempotency_key_reused: 409,
  camera_bound: 409,
  camera_offline: 409,
  push_not_registered: 409,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  code_not_sent: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

export interface ErrorDetails {
  /** Set for `validation_failed`. */
  fields?: FieldIssue[];
  /** Set for `arm_blocked`. */
  faults?: ArmFault[];
  /** Set for `rate_limited`. */
  retryAfterSec?: number;
}

export interface ErrorResponse {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}

/** An expected refusal. Callers branch on `code`; `message` is for developers. */
export class VaktaError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'VaktaError';
    this.code = code;
    this.details = details;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}
