from collections.abc import AsyncIterator
from contextlib import closing

from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from safelight.storage.interface import StoredObject

CHUNK_BYTES = 1024 * 1024


class ObjectResponse(StreamingResponse):
    """Streams a stored object and closes it, also when the client disconnects."""

    media_type = "application/octet-stream"

    def __init__(self, stored_object: StoredObject) -> None:
        self._stored_object = stored_object
        super().__init__(
            self._read_chunks(), headers={"Content-Length": str(stored_object.size_bytes)}
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with closing(self._stored_object.stream):
            await super().__call__(scope, receive, send)

    async def _read_chunks(self) -> AsyncIterator[bytes]:
        while chunk := await run_in_threadpool(self._stored_object.stream.read, CHUNK_BYTES):
            yield chunk
