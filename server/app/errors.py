"""The error catalogue. The app translates `ErrorCode`; messages are for developers."""

from enum import StrEnum
from typing import Any


class ErrorCode(StrEnum):
    INVALID_INPUT = "invalid_input"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    TOO_LARGE = "too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    TRIAL_EXPIRED = "trial_expired"
    MEDIA_INVALID = "media_invalid"
    MEDIA_MISSING = "media_missing"
    EARLIER_CHANGE_DEFERRED = "earlier_change_deferred"
    INSPECTION_COMPLETED = "inspection_completed"
    INSPECTION_DISCARDED = "inspection_discarded"
    TASK_STATUS_CHANGED = "task_status_changed"
    REPORT_NOT_READY = "report_not_ready"
    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    LINK_INVALID = "link_invalid"
    PIN_INVALID = "pin_invalid"
    ACCOUNT_LOCKED = "account_locked"
    PIN_RESET_REQUIRED = "pin_reset_required"
    EMAIL_TAKEN = "email_taken"
    LAST_ADMIN = "last_admin"
    DUPLICATE = "duplicate"
    LIMIT_EXCEEDED = "limit_exceeded"
    CONFIRMATION_MISMATCH = "confirmation_mismatch"


STATUS_BY_CODE = {
    ErrorCode.INVALID_INPUT: 422,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.TRIAL_EXPIRED: 402,
    ErrorCode.MEDIA_INVALID: 422,
    ErrorCode.MEDIA_MISSING: 409,
    ErrorCode.EARLIER_CHANGE_DEFERRED: 409,
    ErrorCode.INSPECTION_COMPLETED: 409,
    ErrorCode.INSPECTION_DISCARDED: 409,
    ErrorCode.TASK_STATUS_CHANGED: 409,
    ErrorCode.REPORT_NOT_READY: 409,
    ErrorCode.CODE_INVALID: 400,
    ErrorCode.CODE_EXPIRED: 410,
    ErrorCode.LINK_INVALID: 404,
    ErrorCode.PIN_INVALID: 400,
    ErrorCode.ACCOUNT_LOCKED: 423,
    ErrorCode.PIN_RESET_REQUIRED: 423,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.DUPLICATE: 409,
    ErrorCode.LIMIT_EXCEEDED: 409,
    ErrorCode.CONFIRMATION_MISMATCH: 422,
}


class ApiError(Exception):
    """A refusal. `details` are optional fields of `ErrorBody` or `ChangeResult`."""

    def __init__(self, code: ErrorCode, message: str, **details: Any) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UpstreamError(Exception):
    """The SMTP server or the object store failed. The operation can be retried."""
