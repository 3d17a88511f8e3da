from collections.abc import AsyncIterator
from contextlib import closing

from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from safelight.shares.transfers import TransferBudget
from safelight.storage.interface import StoredObject


class ObjectResponse(StreamingResponse):
    """Streams a stored object and closes it, also when the client disconnects."""

    media_type = "application/octet-stream"

    def __init__(self, stored_object: StoredObject, budget: TransferBudget) -> None:
        self._stream = stored_object.stream
        self._budget = budget
        super().__init__(
            self._read_chunks(stored_object.size_bytes),
            headers={"Content-Length": str(stored_object.size_bytes)},
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with closing(self._stream), self._budget.count_transfer():
            await super().__call__(scope, receive, send)

    async def _read_chunks(self, remaining_bytes: int) -> AsyncIterator[memoryview | bytes]:
        while remaining_bytes > 0:
            # Allocated here: memory from a worker thread would stay in that thread's malloc arena.
            buffer = bytearray(min(remaining_bytes, self._budget.chunk_bytes))
            byte_count = await run_in_threadpool(self._stream.readinto, buffer)
            if byte_count == 0:
                raise EOFError(f"the stored object ended with {remaining_bytes=}")
            remaining_bytes -= byte_count
            yield memoryview(buffer)[:byte_count]
            # Sending waits for the previous chunk to drain. Without this empty chunk, a slow
            # client would occupy two buffers.
            yield b""
