"""Days, weeks and months as ranges of business dates."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

ONE_DAY = timedelta(days=1)


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class DateRange:
    """Both bounds are inclusive."""

    start: date
    end: date

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    def list_dates(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range(self.day_count)]


def calculate_period_range(period: Period, day: date) -> DateRange:
    """Return the period that contains `day`. Weeks run Monday to Sunday."""
    match period:
        case Period.DAY:
            return DateRange(day, day)
        case Period.WEEK:
            monday = day - timedelta(days=day.weekday())
            return DateRange(monday, monday + timedelta(days=6))
        case Period.MONTH:
            _, day_count = monthrange(day.year, day.month)
            return DateRange(day.replace(day=1), day.replace(day=day_count))


def calculate_previous_range(period: Period, current_range: DateRange) -> DateRange:
    return calculate_period_range(period, current_range.start - ONE_DAY)


def split_by_whole_months(date_range: DateRange) -> tuple[DateRange | None, list[DateRange]]:
    """Return the whole calendar months in `date_range`, and the ranges before and after them."""
    start = calculate_period_range(Period.MONTH, date_range.start - ONE_DAY).end + ONE_DAY
    end = (date_range.end + ONE_DAY).replace(day=1) - ONE_DAY
    if start > end:
        return None, [date_range]
    edges = [DateRange(date_range.start, start - ONE_DAY), DateRange(end + ONE_DAY, date_range.end)]
    return DateRange(start, end), [edge for edge in edges if edge.start <= edge.end]
