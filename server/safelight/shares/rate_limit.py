import ipaddress
import math
import time

from limits import RateLimitItemPerHour
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from safelight.errors import RateLimitedError


def get_client_key(client_address: str) -> str:
    """Group IPv6 addresses by /64, the subnet within which one client can choose freely."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ipaddress.AddressValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


class CreationRateLimiter:
    """Limits new shares per client address. Addresses stay in this process's memory."""

    def __init__(self, max_shares_per_hour: int) -> None:
        self._limit = RateLimitItemPerHour(max_shares_per_hour)
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    def count_request(self, client_address: str) -> None:
        client_key = get_client_key(client_address)
        if self._limiter.hit(self._limit, client_key):
            return
        reset_time = self._limiter.get_window_stats(self._limit, client_key).reset_time
        retry_after_s = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(
            f"this address reached max_shares_per_hour={self._limit.amount}",
            headers={"Retry-After": str(retry_after_s)},
        )
