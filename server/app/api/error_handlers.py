"""Turns every failure into an `ErrorBody`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from app.errors import STATUS_BY_CODE, ApiError, ErrorCode, UpstreamError
from app.schemas.errors import ErrorBody

logger = logging.getLogger(__name__)

CODE_BY_HTTP_STATUS = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.NOT_FOUND, 413: ErrorCode.TOO_LARGE}


def create_error_response(error: ApiError, status_code: int | None = None) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, **error.details)
    retry_after = body.retry_after_seconds
    return JSONResponse(
        body.model_dump(mode="json", exclude_none=True),
        status_code or STATUS_BY_CODE[error.code],
        {"Retry-After": str(retry_after)} if retry_after else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input values are left out: they can be a PIN or a code.
        problems = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field}: {text}" for field, text in problems.items())
        return create_error_response(
            ApiError(ErrorCode.INVALID_INPUT, message, fields=list(problems))
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        return create_error_response(ApiError(code, error.detail), error.status_code)

    @app.exception_handler(UpstreamError)
    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("a backing service failed: %s", error)
        return create_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "a backing service is unavailable")
        )
