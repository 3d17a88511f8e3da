import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from safelight.errors import SafelightError, ServiceUnavailableError
from safelight.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def create_error_response(error: SafelightError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(SafelightError)
    async def handle_expected_error(_: Request, error: SafelightError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database request failed", exc_info=error)
        return create_error_response(ServiceUnavailableError("the database is unavailable"))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, and fails to serialize a NaN.
        detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
        return JSONResponse({"detail": detail}, HTTPStatus.UNPROCESSABLE_ENTITY)
