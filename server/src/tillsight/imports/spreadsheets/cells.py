"""Cell values and their conversion to text. Parsers raise CellError with the cause."""

import re
import unicodedata
from datetime import datetime, time
from decimal import Decimal
from functools import lru_cache

Cell = str | Decimal | datetime | time
"""CSV cells are always text. An empty cell is the empty string."""

CACHE_SIZE = 8192
MAX_TEXT_LENGTH = 200
NULL_MARKERS = frozenset(["", "-", "–", "—", "N/A", "n/a", "NA", "NULL", "null", "NaN", "nan"])
CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u200b\ufeff\ud800-\udfff]")
LATIN_ACCENTS = re.compile("[\u0300-\u036f]")
ASCII_PUNCTUATION = re.compile(r"[!-/:-@\[-`{-~]")
PLAIN_IDENTIFIER = re.compile(r"[0-9]{1,20}")
FLOAT_IDENTIFIER = re.compile(r"([0-9]+)[.,]00?")
# Points and plain spaces are not removed: real article numbers contain them.
GROUPED_IDENTIFIER = re.compile("[0-9]{1,3}([,\u00a0\u202f][0-9]{3})+")
EXPONENT_IDENTIFIER = re.compile(r"([0-9])(?:[.,]([0-9]+))?[Ee]\+([0-9]{1,2})")


class CellError(Exception):
    """The message continues the sentence that starts with the cell's value."""


@lru_cache(CACHE_SIZE)
def format_cell(cell: Cell) -> str:
    """Return `cell` as NFC text with single spaces and no control characters."""
    text = f"{cell:f}" if isinstance(cell, Decimal) else str(cell)
    return " ".join(CONTROL_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text)).split())


@lru_cache(CACHE_SIZE)
def fold_text(text: str) -> str:
    """Return a comparison key that ignores case, width, accents and punctuation."""
    unaccented_text = LATIN_ACCENTS.sub("", unicodedata.normalize("NFKD", text))
    # upper() also maps the Turkish dotless i to I.
    return " ".join(ASCII_PUNCTUATION.sub(" ", unaccented_text).upper().casefold().split())


@lru_cache(CACHE_SIZE)
def parse_identifier(cell: Cell) -> str:
    """Return an identifier without the number formatting that a spreadsheet applied to it."""
    if PLAIN_IDENTIFIER.fullmatch(text := str(cell)):
        return text
    text = format_cell(cell)
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(f"is longer than {MAX_TEXT_LENGTH} characters")
    if GROUPED_IDENTIFIER.fullmatch(str(cell)):
        return re.sub("[, ]", "", text)
    if match := FLOAT_IDENTIFIER.fullmatch(text):
        return match[1]
    if match := EXPONENT_IDENTIFIER.fullmatch(text):
        first_digit, other_digits, exponent = match.groups("")
        if len(other_digits) != int(exponent):
            raise CellError("has lost digits to exponent notation; export the column as text")
        return first_digit + other_digits
    return text
