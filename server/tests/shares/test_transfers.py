from contextlib import ExitStack

import pytest

from safelight.shares.transfers import MAX_CHUNK_BYTES, TransferBudget

KIB = 1024


@pytest.mark.parametrize(
    ("transfer_count", "expected_bytes"), [(1, 1024 * KIB), (32, 256 * KIB), (500, 128 * KIB)]
)
def test_chunks_shrink_as_transfers_increase(transfer_count, expected_bytes):
    budget = TransferBudget()

    with ExitStack() as transfers:
        for _ in range(transfer_count):
            transfers.enter_context(budget.count_transfer())

        assert budget.chunk_bytes == expected_bytes


def test_failed_transfers_return_their_budget():
    budget = TransferBudget()

    for _ in range(100):
        with pytest.raises(ConnectionResetError), budget.count_transfer():
            raise ConnectionResetError

    assert budget.chunk_bytes == MAX_CHUNK_BYTES


async def test_small_chunks_are_merged():
    async def generate_chunks():
        for _ in range(5):
            yield bytes(256 * KIB)

    sizes = [len(chunk) async for chunk in TransferBudget().merge_chunks(generate_chunks())]

    assert sizes == [1024 * KIB, 256 * KIB]
