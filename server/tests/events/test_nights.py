from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from setlight.events.nights import get_night_date

instants = st.integers(0, 365 * 24 * 60).map(
    lambda minutes: datetime(2027, 1, 1, tzinfo=UTC) + timedelta(minutes=minutes)
)
time_zones = st.sampled_from(["Europe/Berlin", "America/New_York", "Asia/Kolkata", "Pacific/Apia"])


@given(instants, time_zones)
def test_instant_lies_between_six_on_its_night_date_and_six_on_the_next(instant, time_zone):
    night_date = get_night_date(instant, time_zone)

    night_start = datetime.combine(night_date, time(6), ZoneInfo(time_zone))

    assert night_start <= instant < night_start + timedelta(days=1)
