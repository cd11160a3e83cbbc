"""A night runs from 06:00 local time to 06:00 on the next day."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

NIGHT_START_HOUR = 6


def get_night_date(instant: datetime, time_zone: str) -> date:
    """Return the date on which the night that contains `instant` began in `time_zone`."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    is_before_night_start = local_time.hour < NIGHT_START_HOUR
    return local_time.date() - timedelta(days=1 if is_before_night_start else 0)
