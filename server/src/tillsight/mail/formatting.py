"""Figures and dates as the app shows them."""

from datetime import date
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_currency

LOCALE = "en_US"
MISSING_VALUE = "—"


def format_amount(amount: Decimal | None, currency: str) -> str:
    return MISSING_VALUE if amount is None else format_currency(amount, currency, locale=LOCALE)


def format_change(percent: Decimal | None) -> str:
    return MISSING_VALUE if percent is None else f"{percent:+}%"


def format_day(day: date) -> str:
    return format_date(day, "EEEE d MMMM", locale=LOCALE)
