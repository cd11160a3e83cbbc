"""A clock that only moves when it is told to."""

from dataclasses import dataclass
from datetime import datetime


@dataclass
class FakeClock:
    current_time: datetime

    def get_current_time(self) -> datetime:
        return self.current_time
