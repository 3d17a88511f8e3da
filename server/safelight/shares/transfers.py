from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager

MIN_CHUNK_BYTES = 128 * 1024
MAX_CHUNK_BYTES = 1024 * 1024
TOTAL_CHUNK_BYTES = 8 * 1024 * 1024


class TransferBudget:
    """Divides a fixed amount of buffer memory among the uploads and downloads in progress.

    Each chunk costs a thread switch, so large chunks are faster, but each transfer holds one.
    """

    def __init__(self) -> None:
        self._transfer_count = 0

    @property
    def chunk_bytes(self) -> int:
        share_bytes = TOTAL_CHUNK_BYTES // max(self._transfer_count, 1)
        return min(max(share_bytes, MIN_CHUNK_BYTES), MAX_CHUNK_BYTES)

    @contextmanager
    def count_transfer(self) -> Iterator[None]:
        self._transfer_count += 1
        try:
            yield
        finally:
            self._transfer_count -= 1

    async def merge_chunks(self, chunks: AsyncIterator[bytes]) -> AsyncIterator[bytes]:
        """Concatenate consecutive chunks until they reach `chunk_bytes`."""
        pending: list[bytes] = []
        pending_bytes = 0
        async for chunk in chunks:
            pending.append(chunk)
            pending_bytes += len(chunk)
            if pending_bytes >= self.chunk_bytes:
                merged, pending, pending_bytes = b"".join(pending), [], 0
                yield merged
        if pending:
            yield b"".join(pending)
