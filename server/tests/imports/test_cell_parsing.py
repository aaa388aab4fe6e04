from datetime import date, time
from decimal import Decimal

import pytest

from tillsight.imports.sales.keywords import classify_payment
from tillsight.imports.spreadsheets.cells import CellError, parse_identifier
from tillsight.imports.spreadsheets.dates import parse_time, parse_timestamp
from tillsight.imports.spreadsheets.numbers import parse_number


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("$1,234.50", "1234.50"),
        ("1.234,50 €", "1234.50"),
        ("1\u202f234,5 kr.", "1234.5"),
        ("CHF 1'234.50", "1234.50"),
        ("Rs.1,23,456.00", "123456"),
        ("R$ 0,125", "0.125"),
        ("-$6.00", "-6"),
        ("($6.00)", "-6"),
        ("6,00-", "-6"),
        ("−6", "-6"),
        ("$ -", "0"),
        ("1.25e+02", "125"),
        ("2.6749999999999998", "2.675"),
    ],
)
def test_number_is_parsed(text, expected):
    assert parse_number(text, None) == Decimal(expected)


@pytest.mark.parametrize("text", ["", "NaN", "about 5", "5k", "1,23,4", "1.250", "10%", "1e30"])
def test_invalid_or_ambiguous_number_is_rejected(text):
    with pytest.raises(CellError):
        parse_number(text, None)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("2026-03-14", None),
        ("20260314", None),
        ("14.03.26", None),
        ("14-Mar-26", None),
        ("14. März 2026", None),
        ("2026年3月14日", None),
        ("Saturday, March 14th, 2026 at 12:05 a.m.", time(0, 5)),
        ("3/14/2026 1:05 PM", time(13, 5)),
        ("2026-03-14T13:05:09.250", time(13, 5, 9)),
        ("46095.75", time(18)),
    ],
)
def test_timestamp_is_parsed(text, expected_time):
    assert parse_timestamp(text, None) == (date(2026, 3, 14), expected_time)


@pytest.mark.parametrize("text", ["2026-02-30", "March 2026", "2026-03-14 25:00", "0026-03-14"])
def test_invalid_timestamp_is_rejected(text):
    with pytest.raises(CellError):
        parse_timestamp(text, None)


@pytest.mark.parametrize("cell", ["18:00", "6:00:00 PM", "6pm", "18.00", "18h00", Decimal("0.75")])
def test_time_is_parsed(cell):
    assert parse_time(cell) == time(18)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("17850.0", "17850"), ("17,850", "17850"), ("0042", "0042"), ("12E4", "12E4")],
)
def test_identifier_is_parsed(text, expected):
    assert parse_identifier(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("CASH", "cash"),
        ("Espèces", "cash"),
        ("Mastercard - Debit", "card"),
        ("Kredi Kart\u0131", "card"),
        ("Gift card", "other"),
        ("Cash App", "other"),
        ("Cash, Card", "other"),
    ],
)
def test_payment_type_is_classified(text, expected):
    assert classify_payment(text) == expected
