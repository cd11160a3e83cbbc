"""Keeps a stalled Redis from adding its timeout to every call of every request."""

import time

_OPEN_SECONDS = 2


class CircuitBreaker:
    """Open for `_OPEN_SECONDS` after each failure. Callers skip optional work while it is open."""

    def __init__(self) -> None:
        self._closes_at = 0.0

    @property
    def is_open(self) -> bool:
        return time.monotonic() < self._closes_at

    def record_failure(self) -> None:
        self._closes_at = time.monotonic() + _OPEN_SECONDS
