"""Streams the file of an upload. FastAPI's `UploadFile` would read it before any check ran."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from safelight.errors import LengthRequiredError, MalformedUploadError, UploadTimeoutError

SINGLE_FIELD_MESSAGE = "the body must be multipart/form-data with exactly one field, named file"


class FileFieldParser:
    """Extracts the content of a multipart body whose only part is named `file`."""

    def __init__(self, content_type: str | None) -> None:
        media_type, options = parse_options_header(content_type)
        if media_type != b"multipart/form-data" or not options.get(b"boundary"):
            raise MalformedUploadError(SINGLE_FIELD_MESSAGE)
        self._is_complete = False
        self._part_count = 0
        self._field_name: bytes | None = None
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._content: list[bytes] = []
        self._parser = MultipartParser(
            options[b"boundary"],
            {
                "on_header_field": lambda data, start, end: self._header_name.extend(
                    data[start:end]
                ),
                "on_header_value": lambda data, start, end: self._header_value.extend(
                    data[start:end]
                ),
                "on_header_end": self._handle_header_end,
                "on_headers_finished": self._handle_headers_finished,
                "on_part_data": lambda data, start, end: self._content.append(data[start:end]),
                "on_end": self._handle_end,
            },
        )

    def parse_chunk(self, chunk: bytes) -> bytes:
        """Return the file content that `chunk` completes."""
        self._parser.write(chunk)
        content = b"".join(self._content)
        self._content.clear()
        return content

    def require_complete_body(self) -> None:
        if self._part_count == 0:
            raise MalformedUploadError(SINGLE_FIELD_MESSAGE)
        if not self._is_complete:
            raise MalformedUploadError("the field file ends before its closing boundary")

    def _handle_header_end(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(bytes(self._header_value))
            self._field_name = options.get(b"name")
        self._header_name.clear()
        self._header_value.clear()

    def _handle_headers_finished(self) -> None:
        self._part_count += 1
        if self._part_count > 1 or self._field_name != b"file":
            raise MalformedUploadError(SINGLE_FIELD_MESSAGE)

    def _handle_end(self) -> None:
        self._is_complete = True


def get_content_length(request: Request) -> int:
    if "content-length" not in request.headers or "transfer-encoding" in request.headers:
        raise LengthRequiredError("an upload requires Content-Length and no Transfer-Encoding")
    return int(request.headers["content-length"])


async def read_chunk(body: AsyncIterator[bytes], timeout_s: float) -> bytes:
    async with asyncio.timeout(timeout_s):
        return await anext(body)


async def read_file_field(request: Request, idle_timeout_s: float) -> AsyncIterator[bytes]:
    """Yield the content of the field `file`. The body is not read before the first iteration."""
    body = request.stream()
    try:
        parser = FileFieldParser(request.headers.get("content-type"))
        while chunk := await read_chunk(body, idle_timeout_s):
            yield parser.parse_chunk(chunk)
        parser.require_complete_body()
    except FormParserError as error:
        raise MalformedUploadError(f"{SINGLE_FIELD_MESSAGE}: {error}") from error
    except ClientDisconnect as error:
        raise MalformedUploadError("the client disconnected before the body ended") from error
    except TimeoutError as error:
        raise UploadTimeoutError(f"no data for upload_idle_timeout_s={idle_timeout_s}") from error
