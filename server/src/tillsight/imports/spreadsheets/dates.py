"""Dates and times in the spellings that tills and spreadsheets write."""

import re
import unicodedata
from collections.abc import Mapping
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone
from decimal import Decimal
from enum import StrEnum
from functools import cache, lru_cache

from babel.dates import get_day_names, get_month_names

from tillsight.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP
from tillsight.imports.spreadsheets.cells import CACHE_SIZE, Cell, CellError, fold_text


class DateOrder(StrEnum):
    DMY = "dmy"
    MDY = "mdy"


DateReadings = Mapping[DateOrder, date]

LOCALES = ("en", "en_GB", "de", "es", "fr", "it", "nl", "pt", "tr")
SECONDS_PER_DAY = 86_400
SERIAL_EPOCH = datetime.fromisoformat("1899-12-30")
SERIAL_DATE = re.compile(r"[0-9]{5}([.,][0-9]+)?")
DAY_FRACTION = re.compile(r"0[.,]([0-9]|[0-9]{3,})")
COMPACT_DATE = re.compile(r"([0-9]{4})([0-9]{2})([0-9]{2})")
DATE_TOKEN = re.compile(r"[0-9]+|[^\s0-9]+")
FILLER_WORDS = frozenset(["st", "nd", "rd", "th", "of", "at", "de", "年", "月", "日"])
CLOCK_TIME = re.compile(
    r"T?(?<!\d)(?P<hour>\d{1,2}):(?P<minute>\d{2})(:(?P<second>\d{2})([.,]\d+)?)?(?!\d)"
    r"\s*((?P<meridiem>[AaPp])\.? ?[Mm]\b\.?)?\s*(?P<zone>Z|UTC|[A-Z]{1,3}T\b)?"
    r"\s*((?P<sign>[+-])(?P<offset_hours>\d{1,2}):?(?P<offset_minutes>\d{2})?$)?",
    re.ASCII,
)
# 13.08, 13h08, 13 and 1 PM, which are unambiguous only in a column of times.
SHORT_TIME = re.compile(r"([0-9]{1,2})(?:[.h]([0-9]{2})(?:\.([0-9]{2}))?)?( ?[AaPp][Mm])?")


@lru_cache(CACHE_SIZE)
def split_timestamp(cell: Cell) -> tuple[DateReadings, time | None]:
    """Return the date of `cell` under each order with which it is valid, and its time."""
    if isinstance(cell, datetime):
        return dict.fromkeys(DateOrder, cell.date()), cell.time()
    text = unicodedata.normalize("NFKC", str(cell))
    if SERIAL_DATE.fullmatch(text):
        return split_timestamp(convert_serial_date(float(text.replace(",", "."))))
    match = CLOCK_TIME.search(text)
    if match and (clock_time := _build_time(match)):
        return _list_date_readings(f"{text[: match.start()]} {text[match.end() :]}"), clock_time
    return _list_date_readings(text), None


@lru_cache(CACHE_SIZE)
def parse_timestamp(cell: Cell, order: DateOrder | None) -> tuple[date, time | None]:
    readings, clock_time = split_timestamp(cell)
    dates = {day for reading_order, day in readings.items() if order in (None, reading_order)}
    if not dates:
        raise CellError(f"is not a date in {order} order" if readings else "is not a date")
    if len(dates) > 1:
        raise CellError(
            "is ambiguous: no date in the column shows whether the day or the month is first; "
            "pass --date-order dmy or --date-order mdy"
        )
    day = dates.pop()
    if not MIN_TIMESTAMP.year <= day.year < MAX_TIMESTAMP.year:
        raise CellError(f"is not between the years {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}")
    return day, clock_time


@lru_cache(CACHE_SIZE)
def parse_time(cell: Cell) -> time:
    if isinstance(cell, time):
        return cell
    text = str(cell)
    if (isinstance(cell, Decimal) and 0 <= cell < 1) or DAY_FRACTION.fullmatch(text):
        return convert_serial_date(float(text.replace(",", "."))).time()
    if match := SHORT_TIME.fullmatch(text):
        cell = f"{match[1]}:{match[2] or '00'}:{match[3] or '00'}{match[4] or ''}"
    _, clock_time = split_timestamp(cell)
    if clock_time is None:
        raise CellError("is not a time")
    return clock_time


def convert_serial_date(day_count: float) -> datetime:
    """Convert a spreadsheet's serial date, rounded to the second."""
    return SERIAL_EPOCH + timedelta(seconds=round(day_count * SECONDS_PER_DAY))


def _build_time(match: re.Match[str]) -> time | None:
    hour = int(match["hour"])
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] in "Pp" else 0)
    try:
        zone = UTC if match["zone"] in ("Z", "UTC", "GMT") else None
        if match["sign"]:
            minutes = int(match["offset_hours"]) * 60 + int(match["offset_minutes"] or 0)
            zone = timezone(timedelta(minutes=-minutes if match["sign"] == "-" else minutes))
        return time(hour, int(match["minute"]), int(match["second"] or 0), tzinfo=zone)
    except ValueError:
        return None


@lru_cache(CACHE_SIZE)
def _list_date_readings(text: str) -> DateReadings:
    text = fold_text(text)
    match = COMPACT_DATE.fullmatch(text)
    tokens = match.groups() if match else DATE_TOKEN.findall(text)
    month_numbers = _load_month_numbers()
    numbers = [token for token in tokens if token.isdecimal()]
    months = [month_numbers[token] for token in tokens if token in month_numbers]
    if not _load_ignored_words().issuperset(set(tokens).difference(numbers, month_numbers)):
        return {}

    if len(numbers) == 2 and months:
        day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
        # A weekday precedes the month, and can have the same abbreviation as one.
        candidates = dict.fromkeys(DateOrder, (year, months[-1], day))
    elif len(numbers) != 3 or months:
        return {}
    elif len(numbers[0]) == 4:
        candidates = dict.fromkeys(DateOrder, (numbers[0], numbers[1], numbers[2]))
    else:
        first, second, year = numbers
        candidates = {DateOrder.DMY: (year, second, first), DateOrder.MDY: (year, first, second)}

    readings = {}
    for order, (year, month, day) in candidates.items():
        century = "" if len(year) != 2 else "20" if year < "70" else "19"
        with suppress(ValueError, OverflowError):
            readings[order] = date(int(century + year), int(month), int(day))
    return readings


@cache
def _load_month_numbers() -> dict[str, str]:
    return {
        fold_text(name): str(number)
        for locale in LOCALES
        for names in (
            get_month_names("wide", locale=locale),
            get_month_names("abbreviated", locale=locale),
        )
        for number, name in names.items()
    }


@cache
def _load_ignored_words() -> frozenset[str]:
    return FILLER_WORDS.union(
        fold_text(name)
        for locale in LOCALES
        for names in (
            get_day_names("wide", locale=locale),
            get_day_names("abbreviated", locale=locale),
        )
        for name in names.values()
    )
