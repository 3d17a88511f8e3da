import math
import time

from limits import RateLimitItemPerHour
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from safelight.errors import RateLimitedError


class CreationRateLimiter:
    """Limits new shares per client address. Addresses stay in this process's memory."""

    def __init__(self, max_shares_per_hour: int) -> None:
        self._limit = RateLimitItemPerHour(max_shares_per_hour)
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    def count_request(self, client_address: str) -> None:
        if self._limiter.hit(self._limit, client_address):
            return
        reset_time = self._limiter.get_window_stats(self._limit, client_address).reset_time
        retry_after_s = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(
            f"this address reached max_shares_per_hour={self._limit.amount}",
            headers={"Retry-After": str(retry_after_s)},
        )
