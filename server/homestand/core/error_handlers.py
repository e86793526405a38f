"""Converts exceptions to the API's error format."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from homestand.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.INVALID_TOKEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}
EXPECTED_EXCEPTIONS = (
    ApiError,
    RequestValidationError,
    HTTPException,
    OperationalError,
    PoolTimeoutError,
)


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        first_error = exception.errors()[0]
        field = ".".join(map(str, first_error["loc"]))
        return ApiError(ErrorCode.INVALID_REQUEST, f"{field}: {first_error['msg']}", field=field)
    if isinstance(exception, HTTPException):
        code = ERROR_CODES_BY_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, exception.detail)
    if isinstance(exception, OperationalError | PoolTimeoutError):
        logger.error("Database unavailable: %s", exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")
    return ApiError(ErrorCode.INTERNAL_ERROR, "unhandled server error")


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    return JSONResponse(error.response.model_dump(mode="json"), error.code.status_code)


def register_error_handlers(app: FastAPI) -> None:
    for exception_class in (*EXPECTED_EXCEPTIONS, Exception):
        app.add_exception_handler(exception_class, handle_exception)
