"""Conversions between instants and business dates."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tillsight.core.clock import get_current_time

HOURS_PER_DAY = 24


@dataclass(frozen=True)
class BusinessCalendar:
    time_zone: ZoneInfo
    day_start_hour: int

    def get_business_date(self, instant: datetime) -> date:
        # Arithmetic on an aware datetime uses wall-clock time, also across a DST transition.
        return (instant.astimezone(self.time_zone) - timedelta(hours=self.day_start_hour)).date()

    def get_current_date(self) -> date:
        return self.get_business_date(get_current_time())

    def get_local_time(self, instant: datetime) -> time:
        return instant.astimezone(self.time_zone).time()

    def get_instant(self, business_date: date, local_time: time) -> datetime:
        """Return the UTC instant at which `business_date` reaches `local_time`."""
        is_after_midnight = local_time.hour < self.day_start_hour
        calendar_date = business_date + timedelta(days=1) if is_after_midnight else business_date
        return datetime.combine(calendar_date, local_time, self.time_zone).astimezone(UTC)

    def get_day_start(self, business_date: date) -> datetime:
        return self.get_instant(business_date, time(self.day_start_hour))

    def list_hours(self) -> list[int]:
        """Return the 24 local hours in the order in which a business day passes them."""
        return [(self.day_start_hour + offset) % HOURS_PER_DAY for offset in range(HOURS_PER_DAY)]
