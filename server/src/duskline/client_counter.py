import hashlib
import math
import secrets
import time
from collections.abc import Callable

MAX_CLIENT_COUNT = 100_000


class ClientCounter:
    """Counts per client in a fixed window, in one process's memory.

    It holds no address: a client is a salted digest, and each window has a new salt.
    """

    def __init__(self, window_seconds: int, clock: Callable[[], float] = time.monotonic) -> None:
        self._window_seconds = window_seconds
        self._clock = clock
        self._window_end = -math.inf
        self._salt = b""
        self._counts: dict[bytes, int] = {}

    def add_count(self, client_key: str, amount: int) -> int:
        """Add `amount`, which may be negative, and return the client's count in this window."""
        now = self._clock()
        if now >= self._window_end or len(self._counts) >= MAX_CLIENT_COUNT:
            self._counts.clear()
            self._salt = secrets.token_bytes(16)
            self._window_end = now + self._window_seconds
        digest = hashlib.blake2b(client_key.encode(), digest_size=8, salt=self._salt).digest()
        count = self._counts[digest] = max(0, self._counts.get(digest, 0) + amount)
        return count

    def get_remaining_seconds(self) -> int:
        return max(1, math.ceil(self._window_end - self._clock()))
