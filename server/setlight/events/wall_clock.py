"""Moves instants by wall-clock time, so that 23:00 stays 23:00 across a daylight-saving change."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def get_wall_clock_time(instant: datetime, time_zone: str) -> datetime:
    """Return the naive time that clocks in `time_zone` show at `instant`."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


@dataclass(frozen=True)
class WallClockShift:
    source_time_zone: str
    target_time_zone: str
    offset: timedelta

    def move_instant(self, instant: datetime) -> datetime:
        """A result that the clocks skip moves forward with them: 02:30 becomes 03:30."""
        wall_clock_time = get_wall_clock_time(instant, self.source_time_zone)
        # An addition resets `fold`, which tells the two readings of a repeated hour apart.
        if self.offset:
            wall_clock_time += self.offset
        return wall_clock_time.replace(tzinfo=ZoneInfo(self.target_time_zone)).astimezone(UTC)
